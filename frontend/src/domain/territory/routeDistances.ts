import {
  findDistanceKm,
  type Coordinates,
  type OptionalCoordinates,
} from '../../utils/geo';
import {
  compareNearestFirst,
  type WithDistance,
} from '../../utils/nearestFirst';

/** A route's distance is that of its nearest retailer. Routes without one go last, by name. */
export function sortRoutesNearestFirst<
  Route extends { id: string; name: string },
>(
  routes: readonly Route[],
  retailers: readonly (OptionalCoordinates & { routeId: string })[],
  origin: Coordinates | null,
): WithDistance<Route>[] {
  const distanceKmByRouteId = new Map<string, number>();
  for (const retailer of retailers) {
    const distanceKm = findDistanceKm(origin, retailer);
    const nearestKm = distanceKmByRouteId.get(retailer.routeId) ?? Infinity;
    if (distanceKm !== null && distanceKm < nearestKm) {
      distanceKmByRouteId.set(retailer.routeId, distanceKm);
    }
  }
  return routes
    .map((route) => ({
      item: route,
      distanceKm: distanceKmByRouteId.get(route.id) ?? null,
    }))
    .sort(compareNearestFirst);
}
