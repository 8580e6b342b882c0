import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SCREEN_LINKS, type ScreenLink } from '../../../components/screenLinks';
import { Tile, TileGrid } from '../../../components/Tile';
import { useWorkCalendar } from '../../../domain/attendance/useAttendance';
import { countOverLimit } from '../../../domain/credit/credit';
import { useLocationState } from '../../../domain/location/useCurrentLocation';
import { selectRecordsOnDate } from '../../../domain/records/recordSelectors';
import { getStoreStatus } from '../../../domain/stores/storeStatus';
import { isSalesmanInactive } from '../../../domain/territory/activity';
import { useRoutesNearestFirst } from '../../../domain/territory/useRoutesNearestFirst';
import { useAppSelector } from '../../../domain/useAppStore';
import { homeText } from '../../../locales/home';
import type { BusinessDate } from '../../../utils/dates';
import { formatDistance } from '../../../utils/geo';
import type { HomeQueries } from '../hooks/useHomeQueries';
import {
  getCalendarCaption,
  getCreditCaption,
  getDashboardsCaption,
  getPlanCaption,
  getStoresCaption,
  getTargetsCaption,
  type TileCaption,
} from '../lib/tileCaptions';
import { Deferred } from './Deferred';

interface HomeTilesProps {
  queries: HomeQueries;
  today: BusinessDate;
}

/** A tile has no caption until its data is known, so that it never shows a false zero. */
export function HomeTiles({ queries, today }: HomeTilesProps): ReactElement {
  const {
    attendance,
    visits,
    targets,
    routes,
    insights,
    salesmen,
    distributors,
    stores,
  } = queries;
  const calendar = useWorkCalendar();
  const insightCount = useAppSelector(
    (state) => selectRecordsOnDate(state, 'insight', today).length,
  );
  const activeSalesmen =
    salesmen.data?.filter(
      (salesman) => !isSalesmanInactive(salesman, today, calendar),
    ) ?? [];
  const routeCountCaption = routes.data && {
    text: homeText.tiles.routeCount(routes.data.length),
  };

  return (
    <TileGrid>
      <LinkTile
        link={SCREEN_LINKS.targets}
        caption={
          targets.data &&
          getTargetsCaption(
            targets.data.distributors.length,
            targets.data.behindPaceCount,
          )
        }
      />
      <LinkTile
        link={SCREEN_LINKS.plan}
        caption={visits.data && getPlanCaption(visits.data.progress)}
      />
      <Deferred
        fallback={
          <LinkTile link={SCREEN_LINKS.routes} caption={routeCountCaption} />
        }
      >
        <NearestRouteTile fallbackCaption={routeCountCaption} />
      </Deferred>
      <LinkTile
        link={SCREEN_LINKS.insights}
        caption={
          insights.data && { text: homeText.tiles.insightsToday(insightCount) }
        }
      />
      <LinkTile
        link={SCREEN_LINKS.dashboards}
        caption={
          salesmen.data &&
          getDashboardsCaption(activeSalesmen.length, salesmen.data.length)
        }
      />
      <LinkTile
        link={SCREEN_LINKS.credit}
        caption={
          distributors.data &&
          getCreditCaption(countOverLimit(distributors.data))
        }
      />
      <LinkTile
        link={SCREEN_LINKS.addStore}
        caption={
          stores.data && getStoresCaption(stores.data.map(getStoreStatus))
        }
      />
      <LinkTile
        link={SCREEN_LINKS.calendar}
        caption={attendance.data && getCalendarCaption(attendance.data, today)}
      />
      <LinkTile
        isWide
        link={SCREEN_LINKS.overview}
        caption={{ text: homeText.tiles.overview }}
      />
    </TileGrid>
  );
}

function NearestRouteTile({
  fallbackCaption,
}: {
  fallbackCaption: TileCaption | undefined;
}): ReactElement {
  const { fix } = useLocationState();
  const distanceKm = useRoutesNearestFirst(fix).data?.[0]?.distanceKm ?? null;
  const caption =
    distanceKm === null
      ? fallbackCaption
      : { text: homeText.tiles.nearestRoute(formatDistance(distanceKm)) };
  return <LinkTile link={SCREEN_LINKS.routes} caption={caption} />;
}

interface LinkTileProps {
  link: ScreenLink;
  caption: TileCaption | undefined;
  isWide?: boolean;
}

function LinkTile({ link, caption, isWide }: LinkTileProps): ReactElement {
  return (
    <Tile
      icon={link.icon}
      title={link.title}
      caption={caption?.text}
      captionTone={caption?.tone}
      isWide={isWide}
      onPress={() => router.navigate(link.href)}
    />
  );
}
