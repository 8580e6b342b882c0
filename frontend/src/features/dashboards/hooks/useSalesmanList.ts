import { useMemo } from 'react';
import { useWorkCalendar } from '../../../domain/attendance/useAttendance';
import { useToday } from '../../../domain/clock/useToday';
import { isSalesmanInactive } from '../../../domain/territory/activity';
import type { SalesmanDto } from '../../../services/api/generatedApi';
import { useSearchResults } from '../../../utils/useSearchResults';
import { sortSalesmen, type SalesmanSortKey } from '../lib/salesmen';
import type { DashboardFilters } from './useDashboardFilters';

interface SalesmanList {
  matches: readonly SalesmanDto[];
  inactiveIds: ReadonlySet<string>;
}

function getSearchText({ name, code, distributorName }: SalesmanDto): string {
  return `${name} ${code} ${distributorName}`;
}

export function useSalesmanList(
  allSalesmen: readonly SalesmanDto[] | undefined,
  sortKey: SalesmanSortKey,
  { searchText, filter: { distributorId, isInactive } }: DashboardFilters,
): SalesmanList {
  const today = useToday();
  const calendar = useWorkCalendar();
  const salesmen = useMemo(
    () =>
      sortSalesmen(allSalesmen ?? [], sortKey).filter(
        (salesman) =>
          !distributorId || salesman.distributorId === distributorId,
      ),
    [allSalesmen, sortKey, distributorId],
  );
  const inactiveIds = useMemo(
    () =>
      new Set(
        salesmen
          .filter((salesman) => isSalesmanInactive(salesman, today, calendar))
          .map(({ id }) => id),
      ),
    [salesmen, today, calendar],
  );
  const matches = useSearchResults(salesmen, getSearchText, searchText);
  return {
    matches: isInactive
      ? matches.filter(({ id }) => inactiveIds.has(id))
      : matches,
    inactiveIds,
  };
}
