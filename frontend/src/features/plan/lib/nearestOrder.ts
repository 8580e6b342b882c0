import {
  isPlanned,
  type VisitStatus,
} from '../../../domain/visits/visitStatus';
import {
  hasCoordinates,
  type Coordinates,
  type OptionalCoordinates,
} from '../../../utils/geo';
import { optimizeVisitOrder } from './optimizeVisitOrder';

/** Like `optimizeVisitOrder`, with the stops that have no coordinates last. */
export function orderStops<Stop extends OptionalCoordinates>(
  origin: Coordinates | null,
  stops: readonly Stop[],
): Stop[] {
  const locatedStops = stops.filter(hasCoordinates);
  const start = origin ?? locatedStops[0];
  return [
    ...(start ? optimizeVisitOrder(start, locatedStops) : []),
    ...stops.filter((stop) => !hasCoordinates(stop)),
  ];
}

/** Finished stops go first, in their current order. Without `origin` the first planned stop keeps its position. */
export function findNearestOrder<
  Stop extends OptionalCoordinates & { status: VisitStatus },
>(origin: Coordinates | null, stops: readonly Stop[]): Stop[] {
  const plannedStops = stops.filter(isPlanned);
  const orderedStops = origin
    ? orderStops(origin, plannedStops)
    : orderAfterFirstStop(plannedStops);
  return [...stops.filter((stop) => !isPlanned(stop)), ...orderedStops];
}

function orderAfterFirstStop<Stop extends OptionalCoordinates>([
  firstStop,
  ...otherStops
]: readonly Stop[]): Stop[] {
  return firstStop
    ? [
        firstStop,
        ...orderStops(hasCoordinates(firstStop) ? firstStop : null, otherStops),
      ]
    : [];
}
