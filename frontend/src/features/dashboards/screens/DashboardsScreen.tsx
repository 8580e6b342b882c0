import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { dashboardText } from '../../../locales/dashboards';
import { DistributorFilterNotice } from '../components/DistributorFilterNotice';
import { RetailersTab } from '../components/RetailersTab';
import { SalesmenTab } from '../components/SalesmenTab';
import { StockistsTab } from '../components/StockistsTab';
import { useDashboardFilters } from '../hooks/useDashboardFilters';

const TABS = ['salesmen', 'stockists', 'retailers'] as const;
const TAB_OPTIONS = TABS.map((tab) => ({
  value: tab,
  label: dashboardText.tabs[tab],
}));

export function DashboardsScreen(): ReactElement {
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState(
    TABS.find((name) => name === params.tab) ?? TABS[0],
  );
  const filters = useDashboardFilters();
  const { distributorId } = filters.filter;

  return (
    <Screen
      title={dashboardText.title}
      search={{
        value: filters.searchText,
        onChangeText: filters.setSearchText,
        placeholder: dashboardText.searchPlaceholders[tab],
      }}
      toolbar={
        <>
          <SegmentedControl
            label={dashboardText.title}
            options={TAB_OPTIONS}
            value={tab}
            onChange={setTab}
          />
          {/* A stockist belongs to no distributor. */}
          {distributorId !== null && tab !== 'stockists' && (
            <DistributorFilterNotice
              distributorId={distributorId}
              onClear={() => filters.updateFilter({ distributorId: null })}
            />
          )}
        </>
      }
    >
      {tab === 'salesmen' && <SalesmenTab filters={filters} />}
      {tab === 'stockists' && <StockistsTab filters={filters} />}
      {tab === 'retailers' && <RetailersTab filters={filters} />}
    </Screen>
  );
}
