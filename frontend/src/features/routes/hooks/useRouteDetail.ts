import { useMemo } from 'react';
import { combineQueries } from '../../../domain/queries/combineQueries';
import {
  useRetailers,
  useRouteRetailers,
  useRoutes,
} from '../../../domain/territory/useTerritory';
import type { RetailerDto, RouteDto } from '../../../services/api/generatedApi';
import type { QueryResult } from '../../../services/api/queryResult';
import type { Coordinates } from '../../../utils/geo';
import {
  sortNearestFirst,
  type WithDistance,
} from '../../../utils/nearestFirst';

interface RouteDetail {
  query: QueryResult<unknown>;
  route: RouteDto | undefined;
  retailers: WithDistance<RetailerDto>[];
}

export function useRouteDetail(
  routeId: string,
  origin: Coordinates | null,
): RouteDetail {
  const routes = useRoutes();
  const allRetailers = useRetailers();
  const routeRetailers = useRouteRetailers(routeId);
  return {
    query: combineQueries({ routes, allRetailers }),
    route: routes.data?.find((route) => route.id === routeId),
    retailers: useMemo(
      () => sortNearestFirst(routeRetailers, origin),
      [routeRetailers, origin],
    ),
  };
}
