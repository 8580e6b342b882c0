import {
  listDayVisits,
  listStops,
  type Plan,
} from '../../../../domain/visits/plan';
import type { RetailerDto } from '../../../../services/api/generatedApi';
import { countDaysBetween, type BusinessDate } from '../../../../utils/dates';
import { hasCoordinates, type Coordinates } from '../../../../utils/geo';
import { getDayOffStatus } from '../../../../utils/workingDays';
import { findOutermostPosition } from '../centroid';
import { orderStops } from '../nearestOrder';
import { createCandidates, type StockReport } from './candidates';
import { getSuggestionReason, type SuggestionReason } from './priority';
import { groupCandidatesByRoute, selectDayCandidates } from './routeSelection';

export interface SuggestionRequest {
  plan: Plan;
  retailers: readonly RetailerDto[];
  stockReports: readonly StockReport[];
  dates: readonly BusinessDate[];
  /** Includes the visits that a day already has. */
  visitsPerDay: number;
  /** The user's position, from which today's stops start. */
  origin: Coordinates | null;
}

export interface SuggestedStop extends RetailerDto {
  reason: SuggestionReason;
}

export interface SuggestedDay {
  date: BusinessDate;
  stops: SuggestedStop[];
}

interface SuggestionOptions {
  onProgress?: (percent: number) => void;
  /** Once aborted, the promise resolves with the days drafted so far. */
  signal?: AbortSignal;
}

/** Whether `date` can take suggestions: it is not past, not a day off, and has fewer than `visitsPerDay`. */
export function isOpenDate(
  plan: Plan,
  date: BusinessDate,
  visitsPerDay: number,
): boolean {
  return (
    date >= plan.today &&
    !getDayOffStatus(date, plan.calendar) &&
    listStops(plan, date).length < visitsPerDay
  );
}

/** Drafts visits without saving any. It yields to the event loop between steps, so input stays responsive. */
export async function suggestVisits(
  request: SuggestionRequest,
  { onProgress, signal }: SuggestionOptions = {},
): Promise<SuggestedDay[]> {
  const { plan, retailers, stockReports, visitsPerDay } = request;
  const dates = request.dates.filter((date) =>
    isOpenDate(plan, date, visitsPerDay),
  );
  await yieldToEventLoop();
  const routes = groupCandidatesByRoute(
    createCandidates(plan, retailers, stockReports),
  );

  const days: SuggestedDay[] = [];
  for (const date of dates) {
    await yieldToEventLoop();
    if (signal?.aborted) {
      break;
    }
    const day = countDaysBetween(plan.today, date);
    const candidates = selectDayCandidates(routes, {
      day,
      visitCount: visitsPerDay - listStops(plan, date).length,
      existingPartyIds: new Set(
        listDayVisits(plan, date).map((visit) => visit.partyId),
      ),
    });
    const stops = candidates.map((candidate) => ({
      ...candidate.retailer,
      reason: getSuggestionReason(candidate, day),
    }));
    candidates.forEach((candidate) => candidate.plannedDays.push(day));

    await yieldToEventLoop();
    days.push({
      date,
      stops: orderStops(findStartPosition(request, date, stops), stops),
    });
    onProgress?.((100 * days.length) / dates.length);
  }
  return days.filter((day) => day.stops.length > 0);
}

/** Suggested stops follow the day's last existing stop. An empty day starts at the user today, and otherwise at the edge of the area. */
function findStartPosition(
  { plan, retailers, origin }: SuggestionRequest,
  date: BusinessDate,
  stops: readonly SuggestedStop[],
): Coordinates | null {
  const lastStop = listStops(plan, date).at(-1);
  const lastRetailer =
    lastStop && retailers.find((retailer) => retailer.id === lastStop.partyId);
  if (lastRetailer && hasCoordinates(lastRetailer)) {
    return lastRetailer;
  }
  return origin && date === plan.today ? origin : findOutermostPosition(stops);
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
