import { useDistributors } from '../../../domain/credit/useDistributors';
import { useRecords } from '../../../domain/records/useRecords';
import type { TargetSummary } from '../../../domain/targets/targetSummary';
import { useTargetSummary } from '../../../domain/targets/useTargets';
import { useRoutes, useSalesmen } from '../../../domain/territory/useTerritory';
import {
  type DayVisits,
  useDayVisits,
} from '../../../domain/visits/useDayVisits';
import type {
  DistributorDto,
  RouteDto,
  SalesmanDto,
} from '../../../services/api/generatedApi';
import type { QueryResult } from '../../../services/api/queryResult';
import type {
  LocalAttendance,
  LocalInsight,
  LocalStore,
} from '../../../services/sync/recordTypes';
import { type BusinessDate, getMonth } from '../../../utils/dates';

interface HomeData {
  attendance: readonly LocalAttendance[];
  visits: DayVisits;
  targets: TargetSummary;
  routes: RouteDto[];
  insights: readonly LocalInsight[];
  salesmen: SalesmanDto[];
  distributors: DistributorDto[];
  stores: readonly LocalStore[];
}

export type HomeQueries = {
  [Name in keyof HomeData]: QueryResult<HomeData[Name]>;
};

/** The small reads of Home's first render. The retailers, which can be megabytes, are read after it. */
export function useHomeQueries(today: BusinessDate): HomeQueries {
  const month = getMonth(today);
  return {
    attendance: useRecords('attendance'),
    visits: useDayVisits(today),
    targets: useTargetSummary(month),
    routes: useRoutes(),
    insights: useRecords('insight'),
    salesmen: useSalesmen(month),
    distributors: useDistributors(),
    stores: useRecords('store'),
  };
}
