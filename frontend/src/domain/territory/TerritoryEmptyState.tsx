import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchesState } from '../../components/NoMatchesState';
import { territoryText } from '../../locales/territory';
import type { QueryResult } from '../../services/api/queryResult';

const ICONS = {
  routes: 'map-outline',
  retailers: 'storefront-outline',
  stockists: 'business-outline',
  salesmen: 'people-outline',
} as const;

interface TerritoryEmptyStateProps {
  listName: keyof typeof ICONS;
  /** The list before any search or filter. */
  query: QueryResult<readonly unknown[]>;
  onClearFilters: () => void;
}

/** Tells "nothing is assigned to you" from "nothing matches". */
export function TerritoryEmptyState({
  listName,
  query,
  onClearFilters,
}: TerritoryEmptyStateProps): ReactElement {
  if (query.data?.length) {
    return <NoMatchesState onClear={onClearFilters} />;
  }
  return (
    <EmptyState
      icon={ICONS[listName]}
      {...territoryText.empty[listName]}
      onRefresh={query.refresh}
    />
  );
}
