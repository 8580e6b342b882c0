import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { Distributor } from '../src/distributors/distributor.entity.js';
import { Retailer } from '../src/retailers/retailer.entity.js';
import { Target } from '../src/targets/target.entity.js';
import { useBackOffice } from './support/back-office.js';
import { parseCompanyTime } from './support/stored-records.js';

const { server, importFile } = useBackOffice();

function readFixture(fileName: string): Buffer {
  return readFileSync(new URL(`fixtures/imports/${fileName}`, import.meta.url));
}

describe('files as accounting and distributor systems export them', () => {
  it.each(['credit-ledger.csv', 'credit-ledger.xlsx'])(
    'reads the limits and Dr/Cr balances of %s',
    async (fileName) => {
      await importFile('credit', readFixture(fileName)).expect(200);

      expect(
        await server.database.find(Distributor, { order: { code: 'ASC' } }),
      ).toMatchObject([
        { code: 'D-1042', creditLimit: 50000, outstanding: 60000 },
        { code: 'D-1057', creditLimit: 600000, outstanding: -12500.5 },
      ]);
    },
  );

  it('reads three targets of one month in two categories', async () => {
    await importFile('targets', readFixture('targets-semicolon.csv')).expect(
      200,
    );

    expect(
      await server.database.find(Target, { order: { targetValue: 'ASC' } }),
    ).toMatchObject([
      { month: '2027-01', category: 'Foods', targetValue: 350000.5 },
      { month: '2027-01', category: 'Hair oil', targetValue: 700000 },
      { month: '2027-01', category: 'Hair oil', targetValue: 1200000 },
    ]);
  });

  it('reads a party master', async () => {
    await importFile(
      'retailers',
      readFixture('retailers-party-master.csv'),
    ).expect(200);

    const withoutLocation = { address: null, lat: null, lng: null };
    expect(
      await server.database.find(Retailer, { order: { code: 'ASC' } }),
    ).toMatchObject([
      {
        code: '000417',
        class: 'A',
        address: '4, Market Road',
        lat: 12.9463,
        lng: 80.1383,
        lastOrderAt: parseCompanyTime('2026-12-26T00:00'),
      },
      {
        code: '000418',
        class: 'C',
        channel: 'Chemist',
        ...withoutLocation,
        lastOrderAt: parseCompanyTime('2027-01-02T00:00'),
      },
      {
        code: '000419',
        class: 'B',
        name: 'மாதிரி கடை',
        ...withoutLocation,
        lastOrderAt: parseCompanyTime('2027-01-05T00:00'),
      },
    ]);
  });

  it("reports a party master's regrading and ignored column", async () => {
    const { body } = await importFile(
      'retailers',
      readFixture('retailers-party-master.csv'),
    );

    expect(body.warnings).toEqual([
      'Ignored the column "Sr No"',
      '"A+" was regraded to class A (row 6)',
      '"D-" was regraded to class C (row 7)',
    ]);
  });
});
