import {
  buildDistributor,
  buildRetailer,
  buildRoute,
  buildSalesman,
} from '../../../../../dev/fakes/api/builders';
import { buildOrder } from '../../../../../dev/fakes/api/figureBuilders';
import { findTargetBlockers, type BlockerInputs } from './targetBlockers';

function findKaveriBlockers(inputs: Partial<BlockerInputs>) {
  return findTargetBlockers('kaveri', {
    distributors: [],
    routes: [
      buildRoute({ id: 'kaveri-route', distributorId: 'kaveri' }),
      buildRoute({ id: 'palar-route', distributorId: 'palar' }),
    ],
    retailers: [],
    salesmen: [],
    today: '2027-01-21',
    calendar: { weeklyOffDay: 'sunday', attendanceByDate: {} },
    ...inputs,
  });
}

describe('findTargetBlockers', () => {
  it('reports the excess over the credit limit with the open orders', () => {
    const distributor = buildDistributor({
      id: 'kaveri',
      creditLimit: 50000,
      outstanding: 60000,
      openOrders: [
        buildOrder('SO-1', { value: 82000 }),
        buildOrder('SO-2', { value: 58000 }),
      ],
    });

    expect(findKaveriBlockers({ distributors: [distributor] })).toEqual([
      {
        kind: 'overLimit',
        overLimitValue: 10000,
        openOrderCount: 2,
        openOrderValue: 140000,
      },
    ]);
  });

  it('reports nothing for a distributor exactly at its limit', () => {
    const distributor = buildDistributor({
      id: 'kaveri',
      creditLimit: 50000,
      outstanding: 50000,
    });

    expect(findKaveriBlockers({ distributors: [distributor] })).toEqual([]);
  });

  it('counts the retailers on its routes that have no order this month', () => {
    const retailers = [
      buildRetailer({
        routeId: 'kaveri-route',
        class: 'A',
        lastOrderAt: '2026-12-31T23:00:00',
      }),
      buildRetailer({ routeId: 'kaveri-route', class: 'C', lastOrderAt: null }),
      buildRetailer({
        routeId: 'kaveri-route',
        class: 'A',
        lastOrderAt: '2027-01-01T00:00:00',
      }),
    ];

    expect(findKaveriBlockers({ retailers })).toEqual([
      { kind: 'notBilled', retailerCount: 2, classACount: 1 },
    ]);
  });

  it('lists the salesmen inactive for two working days', () => {
    const salesmen = [
      buildSalesman({
        name: 'Arun',
        distributorId: 'kaveri',
        lastActiveAt: '2027-01-18T17:00:00',
      }),
      buildSalesman({
        name: 'Bala',
        distributorId: 'kaveri',
        lastActiveAt: '2027-01-19T17:00:00',
      }),
    ];

    expect(findKaveriBlockers({ salesmen })).toMatchObject([
      { kind: 'inactiveSalesmen', salesmen: [{ name: 'Arun' }] },
    ]);
  });

  it("ignores another distributor's credit, retailers and salesmen", () => {
    const targetBlockers = findKaveriBlockers({
      distributors: [
        buildDistributor({ id: 'palar', creditLimit: 0, outstanding: 100 }),
      ],
      retailers: [buildRetailer({ routeId: 'palar-route', lastOrderAt: null })],
      salesmen: [buildSalesman({ distributorId: 'palar', lastActiveAt: null })],
    });

    expect(targetBlockers).toEqual([]);
  });
});
