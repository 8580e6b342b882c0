import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { Screen } from '../../../components/Screen';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { TargetFilterBar } from '../../../domain/targets/components/TargetFilterBar';
import { TargetList } from '../../../domain/targets/components/TargetList';
import { useTargetFilter } from '../../../domain/targets/useTargetFilter';
import { usePaceDates, useTargets } from '../../../domain/targets/useTargets';

export function TargetsScreen(): ReactElement {
  const filter = useTargetFilter();
  const { month } = filter;
  const query = useTargets(month);
  const paceDates = usePaceDates(month);
  const openDistributor = useCallback(
    (distributorId: string) =>
      router.navigate({
        pathname: '/targets/[distributorId]',
        params: { distributorId, month },
      }),
    [month],
  );

  return (
    <Screen
      title={SCREEN_LINKS.targets.title}
      toolbar={<TargetFilterBar filter={filter} />}
    >
      <TargetList
        query={query}
        filter={filter}
        paceDates={paceDates}
        onDistributorPress={openDistributor}
      />
    </Screen>
  );
}
