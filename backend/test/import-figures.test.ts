import { describe, expect, it } from 'vitest';
import { SalesmanActivity } from '../src/salesmen/salesman-activity.entity.js';
import { Target } from '../src/targets/target.entity.js';
import { useBackOffice } from './support/back-office.js';
import { openEventStream } from './support/event-stream.js';
import { createSalesman } from './support/territory.js';

const { server, company, importRows, getBalances } = useBackOffice();

const EARLIER = '2025-06-09T12:00:00Z';
const LATER = '2025-06-10T12:00:00Z';

const TARGET_KEY = {
  distributorCode: 'D-1042',
  month: '2025-06',
  category: 'Foods',
};
const ACHIEVEMENT = { ...TARGET_KEY, achievedValue: 650 };
const ORDER = {
  number: 'SO-1',
  distributorCode: 'D-1042',
  value: 82000,
  status: 'Pending',
  date: '05/06/2025',
};
const ACTIVITY = {
  salesmanCode: 'SM-1',
  month: 'Jun-25',
  calls: 20,
  productiveCalls: 12,
  orderValue: 9000,
  lastActiveAt: '09/06/2025 17:30',
};
const BALANCES = [
  { distributorCode: 'D-1042', outstanding: 100 },
  { distributorCode: 'D-1057', outstanding: 200 },
];

async function createActivitySalesman(): Promise<void> {
  await createSalesman(server, {
    code: 'SM-1',
    distributorId: company.distributor.id,
  });
}

describe('targets and achievements', () => {
  it('keeps an achievement that arrives before its target', async () => {
    await importRows('achievements', [ACHIEVEMENT]).expect(200);

    await importRows('targets', [{ ...TARGET_KEY, targetValue: 1000 }]).expect(
      200,
    );

    expect(await server.database.find(Target)).toMatchObject([
      { userId: company.supervisor.id, targetValue: 1000, achievedValue: 650 },
    ]);
  });

  it('replaces an achievement instead of adding to it', async () => {
    await importRows('achievements', [ACHIEVEMENT]);

    await importRows('achievements', [
      { ...TARGET_KEY, achievedValue: '(50)' },
    ]);

    expect(await server.database.find(Target)).toMatchObject([
      { achievedValue: -50 },
    ]);
  });

  it("uses another distributor's stored spelling of a category", async () => {
    await importRows('achievements', [ACHIEVEMENT]);

    await importRows('achievements', [
      { ...ACHIEVEMENT, distributorCode: 'D-1057', category: 'FOODS' },
    ]);

    expect(await server.database.find(Target)).toMatchObject([
      { category: 'Foods' },
      { category: 'Foods' },
    ]);
  });

  it('counts an amount that rounds to the stored one as unchanged', async () => {
    await importRows('achievements', [ACHIEVEMENT]);

    const { body } = await importRows('achievements', [
      { ...TARGET_KEY, achievedValue: 650.001 },
    ]);

    expect(body.unchangedCount).toBe(1);
  });

  it('advances only the as-of time when the values are unchanged', async () => {
    await importRows('achievements', [ACHIEVEMENT], { asOf: EARLIER });
    const [target] = await server.database.find(Target);

    await importRows('achievements', [ACHIEVEMENT], { asOf: LATER });

    expect(await server.database.find(Target)).toEqual([
      { ...target, achievedAsOf: new Date(LATER) },
    ]);
  });

  it.each(['supervisor', 'manager'] as const)(
    'notifies the %s of an achievement',
    async (role) => {
      const stream = await openEventStream(server, company[role].token);

      await importRows('achievements', [ACHIEVEMENT]).expect(200);

      await expect.poll(() => stream.events).toEqual([{ type: 'targets' }]);
    },
  );
});

describe('credit and orders', () => {
  it.each([
    ['credit', BALANCES],
    ['orders', [ORDER]],
  ] as const)('notifies the supervisor of imported %s', async (type, rows) => {
    const stream = await openEventStream(server, company.supervisor.token);

    await importRows(type, rows).expect(200);

    await expect.poll(() => stream.events).toEqual([{ type: 'credit' }]);
  });
});

describe('salesman activity', () => {
  it("stores the counters for the distributor's supervisor", async () => {
    await createActivitySalesman();

    await importRows('salesman-activity', [ACTIVITY]).expect(200);

    expect(await server.database.find(SalesmanActivity)).toMatchObject([
      {
        userId: company.supervisor.id,
        month: '2025-06',
        calls: 20,
        productiveCalls: 12,
        orderValue: 9000,
        lastActiveAt: new Date('2025-06-09T12:00:00Z'),
      },
    ]);
  });

  it('refuses more productive calls than calls', async () => {
    await createActivitySalesman();

    const { body } = await importRows('salesman-activity', [
      { ...ACTIVITY, productiveCalls: 21 },
    ]).expect(422);

    expect(body.rowErrors).toEqual([
      {
        row: 1,
        column: 'productiveCalls',
        value: '21',
        cause: "exceeds the row's 20 calls",
      },
    ]);
  });
});

describe('asOf', () => {
  it.each([
    ['achievements', ACHIEVEMENT],
    ['credit', BALANCES[0]],
    ['orders', ORDER],
    ['salesman-activity', ACTIVITY],
  ] as const)('counts older %s as outdated', async (type, row) => {
    await createActivitySalesman();
    await importRows(type, [row], { asOf: LATER }).expect(200);

    const { body } = await importRows(type, [row], { asOf: EARLIER });

    expect(body).toMatchObject({
      outdatedCount: 1,
      updatedCount: 0,
      unchangedCount: 0,
    });
  });

  it('applies an older file only to records without newer figures', async () => {
    await importRows(
      'credit',
      [{ distributorCode: 'D-1042', outstanding: 900 }],
      { asOf: LATER },
    );

    await importRows('credit', BALANCES, { asOf: EARLIER });

    expect(await getBalances()).toEqual([900, 200]);
  });
});
