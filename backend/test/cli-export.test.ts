import { readFile } from 'node:fs/promises';
import ExcelJS from 'exceljs';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { VisitStatus } from '../src/visits/visit.entity.js';
import {
  createTemporaryPath,
  runAdminCommand,
  useBackOffice,
} from './support/back-office.js';
import {
  insertAttendance,
  insertInsight,
  insertVisit,
} from './support/stored-records.js';
import { createRetailer, createTarget } from './support/territory.js';

const { server, company } = useBackOffice();

const DATE = '2025-06-10';

/** Exports June 2025 and returns the file's path. */
async function exportFile(type: string, extension: string): Promise<string> {
  const path = await createTemporaryPath(`export.${extension}`);
  const result = await runAdminCommand(server.environment, [
    'export',
    type,
    '--from',
    '2025-06-01',
    '--to',
    '2025-06-30',
    '--output',
    path,
  ]);
  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  return path;
}

async function exportRows(type: string): Promise<unknown[]> {
  const text = await readFile(await exportFile(type, 'csv'), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

describe('export', () => {
  it("writes attendance times in the company's zone", async () => {
    await insertAttendance(server, {
      userId: company.supervisor.id,
      date: DATE,
      markedAt: new Date('2025-06-09T23:45:00Z'),
      locationMissing: true,
    });

    expect(await exportRows('attendance')).toMatchObject([
      {
        date: DATE,
        supervisorEmail: 'meera@example.com',
        status: 'present',
        markedAt: '2025-06-10 05:15:00',
        locationMissing: 'yes',
      },
    ]);
  });

  it('includes both ends of the period', async () => {
    for (const date of [
      '2025-07-01',
      '2025-06-30',
      '2025-06-01',
      '2025-05-31',
    ]) {
      await insertAttendance(server, { userId: company.supervisor.id, date });
    }

    expect(await exportRows('attendance')).toMatchObject([
      { date: '2025-06-01' },
      { date: '2025-06-30' },
    ]);
  });

  it("writes a visit with its party's code and its reason", async () => {
    const retailer = await createRetailer(server, {
      routeId: company.route.id,
      code: 'R-1',
    });
    await insertVisit(server, {
      userId: company.supervisor.id,
      date: DATE,
      partyId: retailer.id,
      status: VisitStatus.Skipped,
      reason: 'Closed, "back at 4"',
    });

    expect(await exportRows('visits')).toMatchObject([
      {
        partyCode: 'R-1',
        partyName: 'Lakshmi Provisions',
        status: 'skipped',
        reason: 'Closed, "back at 4"',
      },
    ]);
  });

  it('leaves out deleted records', async () => {
    await insertVisit(server, {
      userId: company.supervisor.id,
      date: DATE,
      deletedAt: new Date(),
    });

    expect(await exportRows('visits')).toEqual([]);
  });

  it.each([
    [10000, 515, { achievementPercent: '5.2', gap: '9485' }],
    [0, 300, { achievementPercent: '', gap: '0' }],
    [1000, -50, { achievedValue: '-50', gap: '1050' }],
  ])(
    'writes a target of %d with an achievement of %d',
    async (targetValue, achievedValue, expected) => {
      await createTarget(server, company.distributor, {
        month: '2025-06',
        targetValue,
        achievedValue,
      });
      await createTarget(server, company.distributor, { month: '2025-07' });

      expect(await exportRows('targets')).toMatchObject([
        { distributorCode: 'D-1042', ...expected },
      ]);
    },
  );

  it.each(['=1+1', '+91 98400', '-5 cases\nshort', '@owner'])(
    'keeps %j as text in a CSV file',
    async (text) => {
      await insertInsight(server, {
        userId: company.supervisor.id,
        date: DATE,
        text,
      });

      expect(await exportRows('insights')).toMatchObject([
        { text: `'${text}` },
      ]);
    },
  );

  it('writes Tamil as UTF-8 after a byte order mark', async () => {
    await insertInsight(server, {
      userId: company.supervisor.id,
      date: DATE,
      text: 'சரக்கு இல்லை',
    });

    expect(await readFile(await exportFile('insights', 'csv'), 'utf8')).toMatch(
      /^\ufeffcreatedAt,.*சரக்கு இல்லை/s,
    );
  });

  it('writes date, text and number cells to a workbook', async () => {
    await insertInsight(server, {
      userId: company.supervisor.id,
      date: DATE,
      text: '=சரக்கு',
      lat: 13.0067,
      lng: 80.257,
    });

    const workbook = await new ExcelJS.Workbook().xlsx.readFile(
      await exportFile('insights', 'xlsx'),
    );

    expect(workbook.worksheets[0].getRow(2).values).toEqual(
      expect.arrayContaining([
        new Date('2025-06-10T12:00:00Z'),
        '=சரக்கு',
        13.0067,
      ]),
    );
  });

  it.each([
    [['--output', 'visits.pdf'], 'must end in .csv or .xlsx'],
    [
      ['--output', 'visits.csv', '--from', '2025-02-30'],
      'existing date as YYYY-MM-DD',
    ],
    [
      ['--output', 'visits.csv', '--from', '2025-06-02', '--to', '2025-06-01'],
      'is after --to',
    ],
    [['--output', 'visits.csv', '--pending'], '--pending applies to stores'],
  ])('refuses the options %j', async (options, message) => {
    const result = await runAdminCommand(server.environment, [
      'export',
      'visits',
      ...options,
    ]);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(message),
    });
  });
});
