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

// Several short searches have a better worst case than one long search of the same cost.
const RESTART_COUNT = 10;
const PERTURBATIONS_PER_STOP = 1.5;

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

  const getRandom = createSeededRandom(RANDOM_SEED);
  let bestPath = createPath(nearestFirst);
  for (let restart = 0; restart < RESTART_COUNT; restart++) {
    const path = improvePath(shufflePath(bestPath, getRandom), getRandom);
    if (measurePathKm(path) < measurePathKm(bestPath) - MIN_GAIN_KM) {
      bestPath = path;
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

/** The first node keeps its position. */
function shufflePath<Stop>(
  path: Path<Stop>,
  getRandom: () => number,
): Path<Stop> {
  return path
    .map((node, index) => ({ node, sortKey: index === 0 ? 0 : getRandom() }))
    .sort((entryA, entryB) => entryA.sortKey - entryB.sortKey)
    .map((entry) => entry.node);
}

/** Applies 2-opt, then keeps every perturbation that shortens the path. */
function improvePath<Stop>(
  initialPath: Path<Stop>,
  getRandom: () => number,
): Path<Stop> {
  let bestPath = initialPath.slice();
  applyTwoOpt(bestPath, initialPath);
  let bestLengthKm = measurePathKm(bestPath);
  const perturbationCount = PERTURBATIONS_PER_STOP * bestPath.length;
  for (let iteration = 0; iteration < perturbationCount; iteration++) {
    const path = perturbPath(bestPath, getRandom);
    const lengthKm = measurePathKm(path);
    if (lengthKm < bestLengthKm) {
      bestPath = path;
      bestLengthKm = lengthKm;
    }
  }
  return bestPath;
}

/** Swaps two adjacent random segments (a double-bridge move) in a copy of `path`, then applies 2-opt. */
function perturbPath<Stop>(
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
