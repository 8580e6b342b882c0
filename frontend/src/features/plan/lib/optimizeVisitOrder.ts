import { calculateDistanceKm, type Coordinates } from '../../../utils/geo';
import { createSeededRandom } from '../../../utils/seededRandom';
import {
  applyTwoOpt,
  createPath,
  measurePathKm,
  MIN_GAIN_KM,
  type Path,
} from './twoOpt';

const RANDOM_SEED = 20_270_101;
const PERTURBATIONS_PER_STOP = 8;

/** The search continues from a path up to this much longer than the best, to leave local optima. */
const ACCEPTED_LENGTH_RATIO = 1.03;

/**
 * Returns `stops` with the one nearest to `origin` first and the rest ordered
 * for the shortest straight-line path, by iterated local search. The result
 * depends only on the coordinates, not on the order of `stops`.
 */
export function optimizeVisitOrder<Stop extends Coordinates>(
  origin: Coordinates,
  stops: readonly Stop[],
): Stop[] {
  const nearestFirst = sortByDistance(origin, stops);
  if (nearestFirst.length <= 2) {
    return nearestFirst;
  }

  let currentPath = createPath(nearestFirst);
  applyTwoOpt(currentPath, currentPath);
  let bestPath = currentPath;
  let bestLengthKm = measurePathKm(bestPath);

  const getRandom = createSeededRandom(RANDOM_SEED);
  const perturbationCount = PERTURBATIONS_PER_STOP * stops.length;
  for (let iteration = 0; iteration < perturbationCount; iteration++) {
    const path = perturbAndRepair(currentPath, getRandom);
    const lengthKm = measurePathKm(path);
    if (lengthKm < bestLengthKm * ACCEPTED_LENGTH_RATIO) {
      currentPath = path;
    }
    if (lengthKm < bestLengthKm - MIN_GAIN_KM) {
      bestPath = path;
      bestLengthKm = lengthKm;
    }
  }
  return bestPath.map((node) => node.stop);
}

function sortByDistance<Stop extends Coordinates>(
  origin: Coordinates,
  stops: readonly Stop[],
): Stop[] {
  return stops
    .slice()
    .sort(
      (stopA, stopB) =>
        calculateDistanceKm(origin, stopA) -
          calculateDistanceKm(origin, stopB) ||
        stopA.lat - stopB.lat ||
        stopA.lng - stopB.lng,
    );
}

/** Swaps two adjacent random segments (a double-bridge move) in a copy of `path`, then applies 2-opt. */
function perturbAndRepair<Stop>(
  path: Path<Stop>,
  getRandom: () => number,
): Path<Stop> {
  const pickIndex = (min: number, max: number): number =>
    min + Math.floor(getRandom() * (max - min + 1));
  const middle = pickIndex(2, path.length - 1);
  const start = pickIndex(1, middle - 1);
  const end = pickIndex(middle + 1, path.length);

  const perturbedPath = path
    .slice(0, start)
    .concat(
      path.slice(middle, end),
      path.slice(start, middle),
      path.slice(end),
    );
  applyTwoOpt(perturbedPath, [
    path[start - 1],
    path[start],
    path[middle - 1],
    path[middle],
    path[end - 1],
    path[end],
  ]);
  return perturbedPath;
}
