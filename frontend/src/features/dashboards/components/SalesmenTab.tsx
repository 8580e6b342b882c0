import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/CardList';
import { Chip } from '../../../components/Chip';
import { LastUpdated } from '../../../components/LastUpdated';
import { MonthPicker } from '../../../components/MonthPicker';
import { QueryView } from '../../../components/QueryView';
import { SplitRow } from '../../../components/SplitRow';
import { useSelectedMonth } from '../../../domain/clock/useSelectedMonth';
import { TerritoryEmptyState } from '../../../domain/territory/TerritoryEmptyState';
import { useSalesmen } from '../../../domain/territory/useTerritory';
import { dashboardText } from '../../../locales/dashboards';
import { spacing } from '../../../theme/metrics';
import type { DashboardFilters } from '../hooks/useDashboardFilters';
import { useSalesmanList } from '../hooks/useSalesmanList';
import type { SalesmanSortKey } from '../lib/salesmen';
import { SalesmanRow } from './SalesmanRow';
import { SalesmanSortChip } from './SalesmanSortChip';
import { SalesmanTotalsCard } from './SalesmanTotalsCard';

export function SalesmenTab({
  filters,
}: {
  filters: DashboardFilters;
}): ReactElement {
  const { month, setMonth, currentMonth } = useSelectedMonth();
  const [sortKey, setSortKey] = useState<SalesmanSortKey>('orderValue');
  const query = useSalesmen(month);
  const { matches, inactiveIds } = useSalesmanList(
    query.data,
    sortKey,
    filters,
  );
  const { isInactive } = filters.filter;

  const header = matches.length > 0 && (
    <>
      {filters.searchText === '' && (
        <SalesmanTotalsCard salesmen={matches} month={month} />
      )}
      <SplitRow>
        <Chip
          role="checkbox"
          label={dashboardText.salesmen.inactiveFilter(inactiveIds.size)}
          icon={isInactive ? 'checkmark' : 'time-outline'}
          isSelected={isInactive}
          onPress={() => filters.updateFilter({ isInactive: !isInactive })}
        />
        <LastUpdated query={query} />
      </SplitRow>
    </>
  );

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.sort}>
          <SalesmanSortChip sortKey={sortKey} onChange={setSortKey} />
        </View>
        <MonthPicker
          month={month}
          onChange={setMonth}
          maxMonth={currentMonth}
        />
      </View>
      <QueryView query={query}>
        {() => (
          <CardList
            // A new order starts again from the top.
            key={sortKey}
            items={matches}
            getKey={(salesman) => salesman.id}
            renderRow={(salesman) => (
              <SalesmanRow
                salesman={salesman}
                isInactive={inactiveIds.has(salesman.id)}
              />
            )}
            header={header}
            empty={
              <TerritoryEmptyState
                listName="salesmen"
                query={query}
                onClearFilters={filters.clearFilters}
              />
            }
            onRefresh={query.refresh}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  sort: { flexShrink: 1 },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
