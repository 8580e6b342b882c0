import { randomUUID } from 'node:crypto';
import {
  Distributor,
  DistributorType,
} from '../../src/distributors/distributor.entity.js';
import { normalizeCode } from '../../src/masters/normalize-code.js';
import { Retailer } from '../../src/retailers/retailer.entity.js';
import { Route } from '../../src/routes/route.entity.js';
import { SalesmanActivity } from '../../src/salesmen/salesman-activity.entity.js';
import { Salesman } from '../../src/salesmen/salesman.entity.js';
import { Stockist } from '../../src/stockists/stockist.entity.js';
import { Target } from '../../src/targets/target.entity.js';
import type { TestServer } from './test-server.js';

/** Any of the entity's values, of which `Key` are required. */
export type Values<Entity, Key extends keyof Entity> = Partial<Entity> &
  Pick<Entity, Key>;

function buildCode(code: string = randomUUID()): {
  code: string;
  codeKey: string;
} {
  return { code, codeKey: normalizeCode(code) };
}

export function createRoute(
  server: TestServer,
  values: Values<Route, 'userId'>,
): Promise<Route> {
  return server.database.save(Route, {
    name: 'Adyar',
    ...buildCode(values.code),
    ...values,
  });
}

export function createRetailer(
  server: TestServer,
  values: Values<Retailer, 'routeId'>,
): Promise<Retailer> {
  return server.database.save(Retailer, {
    name: 'Lakshmi Provisions',
    ...buildCode(values.code),
    ...values,
  });
}

export function createStockist(
  server: TestServer,
  values: Values<Stockist, 'userId'>,
): Promise<Stockist> {
  return server.database.save(Stockist, {
    name: 'Velan Stockists',
    town: 'Tambaram',
    ...buildCode(values.code),
    ...values,
  });
}

export function createDistributor(
  server: TestServer,
  values: Values<Distributor, 'userId'>,
): Promise<Distributor> {
  return server.database.save(Distributor, {
    name: 'Kaveri Agencies',
    type: DistributorType.Distributor,
    ...buildCode(values.code),
    ...values,
  });
}

export function createSalesman(
  server: TestServer,
  values: Values<Salesman, 'distributorId'>,
): Promise<Salesman> {
  return server.database.save(Salesman, {
    name: 'Senthil Kumar',
    ...buildCode(values.code),
    ...values,
  });
}

export function createSalesmanActivity(
  server: TestServer,
  values: Values<SalesmanActivity, 'salesmanId' | 'userId' | 'month'>,
): Promise<SalesmanActivity> {
  return server.database.save(SalesmanActivity, {
    calls: 0,
    productiveCalls: 0,
    ...values,
  });
}

/** The target belongs to the distributor's supervisor. */
export function createTarget(
  server: TestServer,
  distributor: Distributor,
  values: Values<Target, 'month'>,
): Promise<Target> {
  const category = values.category ?? 'Foods';
  return server.database.save(Target, {
    distributorId: distributor.id,
    userId: distributor.userId,
    category,
    categoryKey: normalizeCode(category),
    ...values,
  });
}
