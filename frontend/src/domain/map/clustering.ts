import type { MapRegion } from '../../device/map';
import type { Coordinates } from '../../utils/geo';
import { fitRegion, getLngScale, type MapSize } from './camera';

/** Positioned at its first member. A cluster of one is drawn as a pin. */
export interface Cluster<Member> extends Coordinates {
  members: [Member, ...Member[]];
}

/** The minimum distance between two markers, in points: one touch target. */
const MARKER_SPACING = 44;

const STEPS_PER_ZOOM_LEVEL = 4;

/** A grid cell's key is `row * ROW_STRIDE + column`. */
const ROW_STRIDE = 2 ** 16;

/**
 * Returns MARKER_SPACING in degrees of latitude. It is rounded up to a zoom step,
 * so that panning, which changes `latDelta` slightly, does not regroup the pins.
 */
export function getClusterSpacing(region: MapRegion, size: MapSize): number {
  const zoomLevel = Math.log2((region.latDelta / size.height) * MARKER_SPACING);
  return (
    2 ** (Math.ceil(zoomLevel * STEPS_PER_ZOOM_LEVEL) / STEPS_PER_ZOOM_LEVEL)
  );
}

/**
 * Each item joins a cluster closer than `latSpacing` on both axes, or starts one. Markers therefore
 * never overlap, a grid cell holds at most one cluster, and the time is linear in the item count.
 */
export function clusterItems<Item extends Coordinates>(
  items: readonly Item[],
  latSpacing: number,
): Cluster<Item>[] {
  const origin = items[0];
  if (!origin) {
    return [];
  }
  const lngSpacing = latSpacing / getLngScale(origin.lat);
  const clusters: Cluster<Item>[] = [];
  const clusterByCellKey = new Map<number, Cluster<Item>>();

  function findCluster(item: Item, cellKey: number): Cluster<Item> | null {
    // A cluster in the item's own cell is always close enough.
    const ownCluster = clusterByCellKey.get(cellKey);
    if (ownCluster) {
      return ownCluster;
    }
    for (let rowOffset = -1; rowOffset <= 1; rowOffset++) {
      const middleKey = cellKey + rowOffset * ROW_STRIDE;
      for (let key = middleKey - 1; key <= middleKey + 1; key++) {
        const cluster = clusterByCellKey.get(key);
        if (
          cluster &&
          Math.abs(cluster.lat - item.lat) < latSpacing &&
          Math.abs(cluster.lng - item.lng) < lngSpacing
        ) {
          return cluster;
        }
      }
    }
    return null;
  }

  for (const item of items) {
    const row = Math.floor((item.lat - origin.lat) / latSpacing);
    const column = Math.floor((item.lng - origin.lng) / lngSpacing);
    const cellKey = row * ROW_STRIDE + column;
    const existingCluster = findCluster(item, cellKey);
    if (existingCluster) {
      existingCluster.members.push(item);
    } else {
      const cluster = createCluster(item);
      clusters.push(cluster);
      clusterByCellKey.set(cellKey, cluster);
    }
  }
  return clusters;
}

export function createCluster<Item extends Coordinates>(
  item: Item,
): Cluster<Item> {
  return { lat: item.lat, lng: item.lng, members: [item] };
}

/** Returns the region that splits `cluster`, or null when its members are too close for any zoom. */
export function findExpansionRegion(
  cluster: Cluster<Coordinates>,
  size: MapSize,
): MapRegion | null {
  const region = fitRegion(cluster.members, size);
  const parts = clusterItems(cluster.members, getClusterSpacing(region, size));
  return parts.length > 1 ? region : null;
}
