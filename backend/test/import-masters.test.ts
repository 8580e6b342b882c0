import { describe, expect, it } from 'vitest';
import { Retailer } from '../src/retailers/retailer.entity.js';
import { useBackOffice } from './support/back-office.js';
import { setClock } from './support/clock.js';
import { openEventStream } from './support/event-stream.js';
import { fetchJson } from './support/reads.js';
import { insertVisit } from './support/stored-records.js';
import { createRetailer, createTarget } from './support/territory.js';
import { createSupervisor } from './support/users.js';

const { server, company, importRows } = useBackOffice();

const RETAILER = { code: '000417', name: 'Anand Stores', routeCode: 'CHN-01' };

describe('master imports', () => {
  it.each([
    [
      'distributors',
      { type: 'Sub Distributor', supervisorEmail: 'MEERA@example.com' },
      { type: 'SD' },
    ],
    [
      'salesmen',
      { distributorCode: 'd-1042' },
      { distributorName: 'Kaveri Agencies' },
    ],
    [
      'routes',
      { supervisorEmail: 'meera@example.com', distributorCode: 'NA' },
      { distributorId: null },
    ],
    ['retailers', { routeCode: 'chn-01' }, { class: 'C' }],
    [
      'stockists',
      {
        town: 'Adyar',
        supervisorEmail: 'meera@example.com',
        stockValue: '4,86,000',
      },
      { stockValue: 486000 },
    ],
  ] as const)(
    'shows imported %s to their supervisor',
    async (type, values, expected) => {
      await importRows(type, [
        { code: 'X-1', name: 'Imported', ...values },
      ]).expect(200);

      expect(await fetchJson(company.supervisor, `/${type}`)).toContainEqual(
        expect.objectContaining({ name: 'Imported', ...expected }),
      );
    },
  );

  it('counts created, updated and unchanged rows', async () => {
    await importRows('retailers', [RETAILER, { ...RETAILER, code: 'R-2' }]);

    const { body } = await importRows('retailers', [
      RETAILER,
      { ...RETAILER, code: 'R-2', name: 'Renamed' },
      { ...RETAILER, code: 'R-3' },
    ]);

    expect(body).toMatchObject({
      createdCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
    });
  });

  it('changes nothing when the same rows are imported twice', async () => {
    const rows = [
      {
        ...RETAILER,
        lat: 12.7972564,
        lng: 80.0390679,
        lastOrderAt: '26/12/2026',
        address: null,
      },
    ];
    await importRows('retailers', rows);

    const { body } = await importRows('retailers', rows);

    expect(body).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 1,
    });
  });

  it.each([
    [
      'keeps the first spelling of a code',
      { code: 417, name: 'Renamed' },
      { code: '000417', name: 'Renamed' },
    ],
    [
      'keeps the values of absent columns',
      { name: 'Renamed' },
      { address: 'Adyar', class: 'A', lat: 13 },
    ],
    [
      'clears a nullable value for an empty cell',
      { address: '' },
      { address: null },
    ],
    ['keeps the class for an empty cell', { class: '' }, { class: 'A' }],
    ['deactivates the record', { status: 'Inactive' }, { isActive: false }],
  ])('on update, %s', async (_name, values, expected) => {
    await importRows('retailers', [
      { ...RETAILER, address: 'Adyar', class: 'A', lat: 13, lng: 80 },
    ]);

    await importRows('retailers', [{ ...RETAILER, ...values }]).expect(200);

    expect(await server.database.find(Retailer)).toMatchObject([expected]);
  });

  it('keeps a record that is absent from the file', async () => {
    await importRows('retailers', [RETAILER]);

    await importRows('retailers', [{ ...RETAILER, code: 'R-2' }]);

    expect(await server.database.countBy(Retailer, { isActive: true })).toBe(2);
  });

  it.each([
    [{ lat: 13 }, 'lng'],
    [{ lat: null }, 'lng'],
    [{ lat: '', lng: 80 }, 'lat'],
    [{ class: 'Gold' }, 'class'],
    [{ isActive: 'maybe' }, 'isActive'],
    [{ address: { street: 'Main Road' } }, 'address'],
  ])('refuses a retailer with %j', async (values, column) => {
    const { body } = await importRows('retailers', [
      { ...RETAILER, ...values },
    ]).expect(422);

    expect(body.rowErrors).toMatchObject([{ row: 1, column }]);
  });

  it('refuses to assign a route to a manager', async () => {
    const { body } = await importRows('routes', [
      { code: 'RT-2', name: 'Guindy', supervisorEmail: 'arjun@example.com' },
    ]);

    expect(body.rowErrors).toMatchObject([
      { cause: 'is not the email of a known supervisor' },
    ]);
  });
});

describe('reassignment by import', () => {
  it("moves a distributor's current targets and leaves a finished month's", async () => {
    setClock('2025-06-10T06:00:00Z');
    const successor = await createSupervisor(server);
    await createTarget(server, company.distributor, {
      month: '2025-05',
      targetValue: 500,
    });
    await createTarget(server, company.distributor, {
      month: '2025-06',
      targetValue: 600,
    });

    await importRows('distributors', [
      {
        code: 'D-1042',
        name: 'Kaveri',
        type: 'DD',
        supervisorEmail: successor.email,
      },
    ]).expect(200);

    expect(
      await fetchJson(company.supervisor, '/targets?month=2025-05'),
    ).toMatchObject([{ targetValue: 500 }]);
    expect(await fetchJson(successor, '/targets?month=2025-06')).toMatchObject([
      { targetValue: 600 },
    ]);
  });

  it("gives a finished month's late category to that month's supervisor", async () => {
    setClock('2025-06-10T06:00:00Z');
    const successor = await createSupervisor(server);
    await createTarget(server, company.distributor, {
      month: '2025-05',
      achievedValue: 400,
    });
    await importRows('distributors', [
      {
        code: 'D-1042',
        name: 'Kaveri',
        type: 'DD',
        supervisorEmail: successor.email,
      },
    ]).expect(200);

    await importRows('achievements', [
      {
        distributorCode: 'D-1042',
        month: '2025-05',
        category: 'Skin care',
        achievedValue: 50,
      },
    ]).expect(200);

    expect(
      await fetchJson(company.supervisor, '/targets?month=2025-05'),
    ).toMatchObject([{ achievedValue: 450 }]);
  });

  it("leaves a finished month's coverage unchanged when a route moves", async () => {
    setClock('2025-06-10T06:00:00Z');
    const successor = await createSupervisor(server);
    const retailer = await createRetailer(server, {
      routeId: company.route.id,
    });
    await createRetailer(server, { routeId: company.route.id });
    await insertVisit(server, {
      userId: company.supervisor.id,
      partyId: retailer.id,
      date: '2025-05-20',
    });

    await importRows('routes', [
      { code: 'CHN-01', name: 'Adyar', supervisorEmail: successor.email },
    ]).expect(200);

    expect(
      await fetchJson(company.supervisor, '/overview?month=2025-05'),
    ).toMatchObject({ own: { coverage: { numerator: 1, denominator: 2 } } });
  });

  it('notifies the previous and the new supervisor of a route', async () => {
    const successor = await createSupervisor(server);
    const streams = [
      await openEventStream(server, company.supervisor.token),
      await openEventStream(server, successor.token),
    ];

    await importRows('routes', [
      { code: 'CHN-01', name: 'Adyar', supervisorEmail: successor.email },
    ]).expect(200);

    await expect
      .poll(() => streams.map(({ events }) => events))
      .toEqual([[{ type: 'territory' }], [{ type: 'territory' }]]);
  });
});
