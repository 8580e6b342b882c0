import { useMemo } from 'react';
import type { RouteDto } from '../../services/api/generatedApi';
import type { QueryResult } from '../../services/api/queryResult';
import type { Coordinates } from '../../utils/geo';
import type { WithDistance } from '../../utils/nearestFirst';
import { combineQueries } from '../queries/combineQueries';
import { sortRoutesNearestFirst } from './routeDistances';
import { useRetailers, useRoutes } from './useTerritory';

/** Loads every retailer, because a route's distance is that of its nearest one. */
export function useRoutesNearestFirst(
  origin: Coordinates | null,
): QueryResult<WithDistance<RouteDto>[]> {
  const routes = useRoutes();
  const retailers = useRetailers();
  const data = useMemo(
    () =>
      routes.data &&
      retailers.data &&
      sortRoutesNearestFirst(routes.data, retailers.data, origin),
    [routes.data, retailers.data, origin],
  );
  return { ...combineQueries({ routes, retailers }), data };
}
