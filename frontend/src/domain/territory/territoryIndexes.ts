import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RetailerDto } from '../../services/api/generatedApi';
import { groupBy } from '../../utils/groupBy';

// Memoised on the array's identity, so all screens share one index per response.

export const indexById = weakMapMemoize(
  <Item extends { id: string }>(
    items: readonly Item[] = [],
  ): ReadonlyMap<string, Item> => new Map(items.map((item) => [item.id, item])),
);

export const groupRetailersByRoute = weakMapMemoize(
  (
    retailers: readonly RetailerDto[] = [],
  ): ReadonlyMap<string, readonly RetailerDto[]> =>
    groupBy(retailers, (retailer) => retailer.routeId),
);
