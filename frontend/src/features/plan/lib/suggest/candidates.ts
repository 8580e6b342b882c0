import { parseISO } from 'date-fns/parseISO';

import { isBilledThisMonth } from '../../../../domain/territory/activity';
import type { Plan } from '../../../../domain/visits/plan';
import { isPlanned } from '../../../../domain/visits/visitStatus';
import type { RetailerDto } from '../../../../services/api/generatedApi';
import type { InsightFields } from '../../../../services/sync/recordTypes';
import { countDaysBetween } from '../../../../utils/dates';

const MS_PER_DAY = 86_400_000;

export type StockReport = Pick<
  InsightFields,
  'retailerId' | 'stockLevel' | 'createdAt'
>;

/** Days are offsets from today, so that ranking thousands of retailers for each day parses no dates. */
export interface Candidate {
  retailer: RetailerDto;
  lastDoneDay: number | null;
  /** Grows as days are drafted. */
  plannedDays: number[];
  isBilled: boolean;
  isOutOfStock: boolean;
}

/** Combines the server's facts about each retailer with the phone's own, possibly unsynced, records. */
export function createCandidates(
  plan: Plan,
  retailers: readonly RetailerDto[],
  stockReports: readonly StockReport[],
): Candidate[] {
  const todayStartMs = parseISO(plan.today).getTime();
  const stockLevelByRetailerId = indexLatestStockLevels(stockReports);
  const candidatesById = new Map<string, Candidate>();
  for (const retailer of retailers) {
    const { id, lastVisitedAt, lastStockLevel } = retailer;
    candidatesById.set(id, {
      retailer,
      lastDoneDay:
        lastVisitedAt === null
          ? null
          : Math.floor((Date.parse(lastVisitedAt) - todayStartMs) / MS_PER_DAY),
      plannedDays: [],
      isBilled: isBilledThisMonth(retailer, plan.today),
      isOutOfStock:
        (stockLevelByRetailerId.get(id) ?? lastStockLevel) === 'out',
    });
  }

  for (const [date, visits] of plan.visitsByDate) {
    const day = countDaysBetween(plan.today, date);
    for (const visit of visits) {
      const candidate = candidatesById.get(visit.partyId);
      if (candidate && visit.status === 'done') {
        candidate.lastDoneDay = Math.max(candidate.lastDoneDay ?? day, day);
      } else if (candidate && isPlanned(visit) && day >= 0) {
        candidate.plannedDays.push(day);
      }
    }
  }
  return [...candidatesById.values()];
}

function indexLatestStockLevels(
  stockReports: readonly StockReport[],
): Map<string | null, StockReport['stockLevel']> {
  return new Map(
    stockReports
      .filter((report) => report.stockLevel !== null)
      .sort(
        (reportA, reportB) =>
          Date.parse(reportA.createdAt) - Date.parse(reportB.createdAt),
      )
      .map((report) => [report.retailerId, report.stockLevel]),
  );
}
