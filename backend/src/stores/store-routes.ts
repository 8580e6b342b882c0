import type { EntityManager } from 'typeorm';
import { restrictToEverAssigned } from '../assignments/restrict-to-ever-assigned.js';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import { Retailer } from '../retailers/retailer.entity.js';
import { Route } from '../routes/route.entity.js';
import type { Store } from './store.entity.js';

// In degrees on a flat projection, which ranks the retailers of one territory correctly.
const SQUARED_DISTANCE_SQL =
  '(retailer.lat - :lat) ^ 2 + ((retailer.lng - :lng) * cosd(:lat)) ^ 2';

const findEverAssignedRoute = defineQuery<
  Pick<Route, 'id'>,
  [userId: string, routeId: string]
>((manager) =>
  restrictToEverAssigned(
    selectProperties(manager, Route, 'route', ['id']).where('route.id = $2'),
    'route.userId',
  ),
);

/** A store captured offline stays valid after its route is reassigned or deactivated. */
export async function assertRouteEverAssigned(
  manager: EntityManager,
  { userId, routeId }: Store,
): Promise<void> {
  const [route] = await findEverAssignedRoute(manager, userId, routeId);
  if (!route) {
    throw new ApiException(
      ErrorCode.RouteNotFound,
      `Route ${routeId} was never assigned to the user`,
    );
  }
}

/** The user's active route that has the retailer nearest to the pin. */
export async function findNearestRouteId(
  manager: EntityManager,
  userId: string,
  { lat, lng }: Pick<Store, 'lat' | 'lng'>,
): Promise<string> {
  const route = await selectProperties(manager, Route, 'route', ['id'])
    .leftJoin(
      Retailer,
      'retailer',
      'retailer.routeId = route.id AND retailer.isActive',
    )
    .where({ userId, isActive: true })
    .orderBy(SQUARED_DISTANCE_SQL, 'ASC', 'NULLS LAST')
    .addOrderBy('route.codeKey')
    .setParameters({ lat, lng })
    .limit(1)
    .getRawOne<Pick<Route, 'id'>>();
  if (!route) {
    throw new ApiException(
      ErrorCode.RouteNotFound,
      'routeId is omitted and the user has no active route',
    );
  }
  return route.id;
}
