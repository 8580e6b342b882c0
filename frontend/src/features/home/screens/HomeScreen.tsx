import type { ReactElement } from 'react';

import { HomeFrame } from '../../../components/HomeFrame';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { StaleBanner } from '../../../components/StaleBanner';
import { useToday } from '../../../domain/clock/useToday';
import { useIsOnline } from '../../../domain/connectivity/useConnectivity';
import { useCameraRecovery } from '../../../domain/photos/useCameraRecovery';
import { combineQueries } from '../../../domain/queries/combineQueries';
import { selectUnsyncedCount } from '../../../domain/records/recordSelectors';
import { MonthTargetCard } from '../../../domain/targets/components/MonthTargetCard';
import { useAppSelector } from '../../../domain/useAppStore';
import { homeText } from '../../../locales/home';
import { getMonth } from '../../../utils/dates';
import { HomeTiles } from '../components/HomeTiles';
import { PillLink } from '../components/PillLink';
import { TodayCard } from '../components/TodayCard';
import { useHomeQueries } from '../hooks/useHomeQueries';

export function HomeScreen(): ReactElement {
  const today = useToday();
  const isOnline = useIsOnline();
  const queries = useHomeQueries(today);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  useCameraRecovery();

  const unsyncedBadge = (
    <PillLink
      href={SCREEN_LINKS.unsynced.href}
      tone="warning"
      icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
      label={homeText.unsynced(unsyncedCount)}
    />
  );

  return (
    <HomeFrame
      badge={unsyncedCount > 0 ? unsyncedBadge : null}
      onRefresh={combineQueries(queries).refresh}
    >
      <TodayCard
        attendance={queries.attendance}
        visits={queries.visits}
        today={today}
      />
      <MonthTargetCard month={getMonth(today)} query={queries.targets} />
      <HomeTiles queries={queries} today={today} />
      {queries.targets.data && <StaleBanner query={queries.targets} />}
    </HomeFrame>
  );
}
