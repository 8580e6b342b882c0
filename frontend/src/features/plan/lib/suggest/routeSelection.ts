import { calculateDistanceKm, type Coordinates } from '../../../../utils/geo';
import { groupBy } from '../../../../utils/groupBy';
import { sumBy } from '../../../../utils/sumBy';
import { calculateCentroid } from '../centroid';
import type { Candidate } from './candidates';
import { calculatePriority } from './priority';

/** Routes are neighbors when their centroids are at most this far apart. */
const MAX_NEIGHBOR_DISTANCE_KM = 5;
const MAX_NEIGHBOR_COUNT = 2;

interface CandidateRoute {
  centroid: Coordinates | null;
  candidates: Candidate[];
}

interface DayRequest {
  day: number;
  visitCount: number;
  /** The parties that already have a visit on that day. */
  existingPartyIds: ReadonlySet<string>;
}

interface RankedRoute {
  centroid: Coordinates | null;
  /** At most `visitCount`, highest priority first. */
  dueCandidates: Candidate[];
  totalPriority: number;
  existingVisitCount: number;
}

export function groupCandidatesByRoute(
  candidates: readonly Candidate[],
): CandidateRoute[] {
  return Array.from(
    groupBy(candidates, ({ retailer }) => retailer.routeId).values(),
    (routeCandidates) => ({
      centroid: calculateCentroid(
        routeCandidates.map(({ retailer }) => retailer),
      ),
      candidates: routeCandidates,
    }),
  );
}

/**
 * Picks the day's retailers from one route, and from its nearest neighbors if
 * too few are due on it. The route is the one that the day's existing visits are
 * on, or else the one whose due retailers have the highest total priority.
 */
export function selectDayCandidates(
  routes: readonly CandidateRoute[],
  request: DayRequest,
): Candidate[] {
  const [mainRoute, ...otherRoutes] = routes
    .map((route) => rankRoute(route, request))
    .sort(
      (routeA, routeB) =>
        routeB.existingVisitCount - routeA.existingVisitCount ||
        routeB.totalPriority - routeA.totalPriority,
    );
  if (!mainRoute) {
    return [];
  }
  const getDistanceKm = ({ centroid }: RankedRoute): number =>
    mainRoute.centroid && centroid
      ? calculateDistanceKm(mainRoute.centroid, centroid)
      : Infinity;
  const neighbors = otherRoutes
    .filter(
      (route) =>
        route.dueCandidates.length > 0 &&
        getDistanceKm(route) <= MAX_NEIGHBOR_DISTANCE_KM,
    )
    .sort((routeA, routeB) => getDistanceKm(routeA) - getDistanceKm(routeB))
    .slice(0, MAX_NEIGHBOR_COUNT);
  return [mainRoute, ...neighbors]
    .flatMap((route) => route.dueCandidates)
    .slice(0, request.visitCount);
}

function rankRoute(
  { centroid, candidates }: CandidateRoute,
  { day, visitCount, existingPartyIds }: DayRequest,
): RankedRoute {
  const dueEntries: { candidate: Candidate; priority: number }[] = [];
  let existingVisitCount = 0;
  for (const candidate of candidates) {
    if (existingPartyIds.has(candidate.retailer.id)) {
      existingVisitCount++;
      continue;
    }
    const priority = calculatePriority(candidate, day);
    if (priority > 0) {
      dueEntries.push({ candidate, priority });
    }
  }
  const topEntries = dueEntries
    .sort((entryA, entryB) => entryB.priority - entryA.priority)
    .slice(0, visitCount);
  return {
    centroid,
    existingVisitCount,
    dueCandidates: topEntries.map((entry) => entry.candidate),
    totalPriority: sumBy(topEntries, (entry) => entry.priority),
  };
}
