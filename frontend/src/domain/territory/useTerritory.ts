import {
  api,
  type RetailerDto,
  type RouteDto,
  type SalesmanDto,
  type StockistDto,
} from '../../services/api/generatedApi';
import type { QueryResult } from '../../services/api/queryResult';
import { ROUTE_LIST_ARGS } from '../../services/api/routeListArgs';
import type { Month } from '../../utils/dates';
import { useCachedQuery } from '../queries/useCachedQuery';
import { groupRetailersByRoute, indexById } from './territoryIndexes';

const NO_RETAILERS: readonly RetailerDto[] = [];

export function useRoutes(): QueryResult<RouteDto[]> {
  return useCachedQuery(api.endpoints.getRoutes, ROUTE_LIST_ARGS);
}

export function useRetailers(): QueryResult<RetailerDto[]> {
  return useCachedQuery(api.endpoints.getRetailers, undefined);
}

export function useStockists(): QueryResult<StockistDto[]> {
  return useCachedQuery(api.endpoints.getStockists, undefined);
}

export function useSalesmen(month: Month): QueryResult<SalesmanDto[]> {
  return useCachedQuery(api.endpoints.getSalesmen, { month });
}

// The lookups below are empty until their list has loaded.

export function useRoutesById(): ReadonlyMap<string, RouteDto> {
  return indexById(useRoutes().data);
}

export function useRetailersById(): ReadonlyMap<string, RetailerDto> {
  return indexById(useRetailers().data);
}

export function useStockistsById(): ReadonlyMap<string, StockistDto> {
  return indexById(useStockists().data);
}

export function useRetailersByRouteId(): ReadonlyMap<
  string,
  readonly RetailerDto[]
> {
  return groupRetailersByRoute(useRetailers().data);
}

export function useRouteRetailers(routeId: string): readonly RetailerDto[] {
  return useRetailersByRouteId().get(routeId) ?? NO_RETAILERS;
}
