import { calculateDistanceKm, type Coordinates } from '../../../utils/geo';

/** Smaller gains are floating-point noise and could make the search cycle. */
export const MIN_GAIN_KM = 1e-9;

interface PathNode<Stop> {
  stop: Stop;
  /** Index of this node in every `distancesKm`. */
  id: number;
  distancesKm: number[];
  /** The other nodes, nearest first. */
  neighbors: PathNode<Stop>[];
}

/** An open path: the first node is fixed and there is no leg back to it. */
export type Path<Stop> = PathNode<Stop>[];

export function createPath<Stop extends Coordinates>(
  stops: readonly Stop[],
): Path<Stop> {
  const path: Path<Stop> = stops.map((stop, id) => ({
    stop,
    id,
    distancesKm: stops.map((other) => calculateDistanceKm(stop, other)),
    neighbors: [],
  }));
  for (const node of path) {
    node.neighbors = path
      .filter((other) => other !== node)
      .sort((nodeA, nodeB) => getLegKm(node, nodeA) - getLegKm(node, nodeB));
  }
  return path;
}

export function measurePathKm<Stop>(path: Path<Stop>): number {
  let totalKm = 0;
  for (let index = 1; index < path.length; index++) {
    totalKm += getLegKm(path[index - 1], path[index]);
  }
  return totalKm;
}

/**
 * Shortens `path` in place with 2-opt moves. Only `changedNodes` and the
 * endpoints of legs that a move replaces are examined, so repairing a small
 * change costs a fraction of a full pass.
 */
export function applyTwoOpt<Stop>(
  path: Path<Stop>,
  changedNodes: readonly (PathNode<Stop> | undefined)[],
): void {
  // Iterating a Set also visits the entries added meanwhile, so this is a queue without duplicates.
  const pendingNodes = new Set(changedNodes);
  for (const node of pendingNodes) {
    pendingNodes.delete(node);
    const segment = node && findSegmentToReverse(path, node);
    if (segment) {
      const { start, end } = segment;
      pendingNodes
        .add(path[start - 1])
        .add(path[start])
        .add(path[end])
        .add(path[end + 1]);
      const reversedNodes = path.slice(start, end + 1).reverse();
      path.splice(start, reversedNodes.length, ...reversedNodes);
    }
  }
}

/** Returns the inclusive index range whose reversal shortens the path by joining `node` to a nearer neighbor. */
function findSegmentToReverse<Stop>(
  path: Path<Stop>,
  node: PathNode<Stop>,
): { start: number; end: number } | null {
  const index = path.indexOf(node);
  const longerLegKm = Math.max(
    getLegKm(node, path[index - 1]),
    getLegKm(node, path[index + 1]),
  );
  for (const neighbor of node.neighbors) {
    if (getLegKm(node, neighbor) >= longerLegKm) {
      break;
    }
    const neighborIndex = path.indexOf(neighbor);
    const low = Math.min(index, neighborIndex);
    const high = Math.max(index, neighborIndex);
    if (high - low === 1) {
      continue;
    }
    if (isReversalShorter(path, low + 1, high)) {
      return { start: low + 1, end: high };
    }
    if (low > 0 && isReversalShorter(path, low, high - 1)) {
      return { start: low, end: high - 1 };
    }
  }
  return null;
}

function isReversalShorter<Stop>(
  path: Path<Stop>,
  start: number,
  end: number,
): boolean {
  const previous = path[start - 1];
  const next = path[end + 1];
  const removedKm = getLegKm(previous, path[start]) + getLegKm(path[end], next);
  const addedKm = getLegKm(previous, path[end]) + getLegKm(path[start], next);
  return removedKm - addedKm > MIN_GAIN_KM;
}

/** A leg beyond either end of the path has no length. */
function getLegKm<Stop>(
  from: PathNode<Stop> | undefined,
  to: PathNode<Stop> | undefined,
): number {
  return from && to ? (from.distancesKm[to.id] ?? 0) : 0;
}
