import { describe, expect, it } from 'vitest';
import { Order } from '../src/distributors/order.entity.js';
import { useBackOffice } from './support/back-office.js';

const { server, importRows, importFile, getBalances } = useBackOffice();

const EARLIER = '2025-06-09T12:00:00Z';
const LATER = '2025-06-10T12:00:00Z';

const ORDER = {
  number: 'SO-1',
  distributorCode: 'D-1042',
  value: 82000,
  status: 'open',
  date: '2025-06-05',
};
const BALANCES = [
  { distributorCode: 'D-1042', outstanding: 100 },
  { distributorCode: 'D-1057', outstanding: 200 },
];

async function getOrderStatuses(): Promise<string[]> {
  const orders = await server.database.find(Order, {
    order: { number: 'ASC' },
  });
  return orders.map(({ status }) => status);
}

describe('snapshot', () => {
  it.each([
    ['sets an absent balance to zero', { snapshot: true }, [100, 0]],
    ['keeps an absent balance without the option', {}, [100, 200]],
    [
      'keeps an absent balance that is newer',
      { snapshot: true, asOf: EARLIER },
      [100, 200],
    ],
  ])('%s', async (_name, options, expected) => {
    await importRows('credit', BALANCES, { asOf: LATER });

    await importRows('credit', [BALANCES[0]], options).expect(200);

    expect(await getBalances()).toEqual(expected);
  });

  it('closes the open and dispatched orders that are absent', async () => {
    await importRows(
      'orders',
      ['open', 'open', 'dispatched', 'cancelled'].map((status, index) => ({
        ...ORDER,
        number: `SO-${index + 1}`,
        status,
      })),
    );

    await importRows('orders', [{ ...ORDER, number: 'so-1' }], {
      snapshot: true,
    }).expect(200);

    expect(await getOrderStatuses()).toEqual([
      'open',
      'delivered',
      'delivered',
      'cancelled',
    ]);
  });

  it('does not let an older file reopen a closed order', async () => {
    await importRows('orders', [ORDER], { asOf: EARLIER });
    await importRows('orders', [{ ...ORDER, number: 'SO-2' }], {
      snapshot: true,
      asOf: LATER,
    });

    await importRows('orders', [ORDER], {
      snapshot: true,
      asOf: EARLIER,
    }).expect(200);

    expect(await getOrderStatuses()).toEqual(['delivered', 'open']);
  });

  it('does not treat a skipped row as absent', async () => {
    await importRows('credit', BALANCES);

    await importRows(
      'credit',
      [BALANCES[0], { distributorCode: 'D-1057', outstanding: 'abc' }],
      { snapshot: true, skipInvalidRows: true },
    ).expect(200);

    expect(await getBalances()).toEqual([100, 200]);
  });

  it('clears an absent balance when a skipped row has an unknown code', async () => {
    await importRows('credit', BALANCES);

    await importRows(
      'credit',
      [BALANCES[0], { distributorCode: 'D-9', outstanding: 1 }],
      { snapshot: true, skipInvalidRows: true },
    ).expect(200);

    expect(await getBalances()).toEqual([100, 0]);
  });

  it.each([
    ['an empty code', '200,'],
    ['a spreadsheet error as its code', '200,#REF!'],
    ['a rounded code', '200,1.23457E+11'],
    ['shifted cells', '2,000,D-1057'],
  ])('clears nothing when a skipped row has %s', async (_name, row) => {
    await importRows('credit', BALANCES);

    const { body } = await importFile(
      'credit',
      `outstanding,distributorCode\n150,D-1042\n${row}`,
    ).query({ snapshot: true, skipInvalidRows: true });

    expect(await getBalances()).toEqual([150, 200]);
    expect(body.warnings).toEqual([
      'Cleared no absent record, because a skipped row has no readable key (row 3)',
    ]);
  });

  it('clears nothing when every row is skipped', async () => {
    await importRows('credit', BALANCES);

    await importRows('credit', [{ distributorCode: 'D-9', outstanding: 1 }], {
      snapshot: true,
      skipInvalidRows: true,
    }).expect(422);

    expect(await getBalances()).toEqual([100, 200]);
  });

  it('is refused for other types', async () => {
    const { body } = await importRows('achievements', BALANCES, {
      snapshot: true,
    }).expect(422);

    expect(body.message).toBe(
      'snapshot applies to orders and credit, not to achievements',
    );
  });
});
