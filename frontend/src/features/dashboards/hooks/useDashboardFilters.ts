import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NO_RETAILER_FILTER, type RetailerFilter } from '../lib/retailerFilter';

interface DashboardFilter extends RetailerFilter {
  isInactive: boolean;
}

export interface DashboardFilters {
  searchText: string;
  setSearchText: (searchText: string) => void;
  filter: DashboardFilter;
  updateFilter: (changes: Partial<DashboardFilter>) => void;
  clearFilters: () => void;
}

/** The search and filters of all three tabs. The URL sets their initial values. */
export function useDashboardFilters(): DashboardFilters {
  const params = useLocalSearchParams<{
    distributorId?: string;
    filter?: string;
  }>();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<DashboardFilter>({
    ...NO_RETAILER_FILTER,
    distributorId: params.distributorId ?? null,
    isNotVisited: params.filter === 'notVisited',
    isNotBilled: params.filter === 'notBilled',
    isInactive: params.filter === 'inactive',
  });
  return {
    searchText,
    setSearchText,
    filter,
    updateFilter: (changes) =>
      setFilter((current) => ({ ...current, ...changes })),
    clearFilters: () => {
      setSearchText('');
      setFilter({ ...NO_RETAILER_FILTER, isInactive: false });
    },
  };
}
