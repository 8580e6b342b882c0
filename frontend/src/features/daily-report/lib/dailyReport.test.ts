import { buildLocalRecord } from '../../../../../dev/fakes/api/builders';
import { buildDistributorTarget } from '../../../../../dev/fakes/api/figureBuilders';
import { summarizeTargets } from '../../../domain/targets/targetSummary';
import { createMoneyFormatter } from '../../../utils/money';
import {
  buildDailyReport,
  formatDailyReport,
  type DailyReportInputs,
} from './dailyReport';

function createReportText(inputs: Partial<DailyReportInputs>) {
  const report = buildDailyReport(
    {
      date: '2027-01-21',
      user: { name: 'Meera Krishnan', region: 'Chennai South' },
      attendance: [],
      visits: [],
      insights: [],
      stores: [],
      targets: summarizeTargets([], []),
      ...inputs,
    },
    createMoneyFormatter({ locale: 'en-IN', currency: 'INR' }),
  );
  return formatDailyReport(report);
}

function listParagraphs(inputs: Partial<DailyReportInputs>) {
  return createReportText(inputs)
    .split('\n\n')
    .map((paragraph) => paragraph.split('\n'));
}

describe('the daily report text', () => {
  it('has every section on a day without records', () => {
    expect(listParagraphs({})).toEqual([
      ['Daily report, 21 Jan 2027', 'Meera Krishnan · Chennai South'],
      ['Attendance: Not marked'],
      ['Visits: None planned'],
      ['Insights: None today'],
      ['New stores: None today'],
      ['January so far: No targets set'],
    ]);
  });

  it.each([
    ['present', 'Attendance: Present at 9:04 am'],
    ['leave', 'Attendance: Leave'],
  ] as const)('states %s attendance', (status, expected) => {
    const attendance = [
      buildLocalRecord('attendance', {
        status,
        markedAt: '2027-01-21T09:04:00',
      }),
    ];

    expect(listParagraphs({ attendance })).toContainEqual([expected]);
  });

  it('lists done and skipped visits in stop order', () => {
    const visits = [
      buildLocalRecord('visit', {
        slot: 2,
        partyName: 'New Star Bakery',
        status: 'skipped',
        reason: 'Shop closed',
      }),
      buildLocalRecord('visit', {
        slot: 1,
        partyName: 'Anand Mart',
        status: 'done',
        statusChangedAt: '2027-01-21T09:42:00',
      }),
      buildLocalRecord('visit', { slot: 3, status: 'planned' }),
      buildLocalRecord('visit', { slot: 4, status: 'rescheduled' }),
    ];

    expect(listParagraphs({ visits })).toContainEqual([
      'Visits: 1 of 3 done · 1 skipped · 1 rescheduled',
      '- Anand Mart: Done · 9:42 am',
      '- New Star Bakery: Skipped · Shop closed',
    ]);
  });

  it("lists only today's insights, each on one line", () => {
    const insights = [
      buildLocalRecord('insight', { createdAt: '2027-01-20T23:59:00' }),
      buildLocalRecord('insight', {
        createdAt: '2027-01-21T10:00:00',
        type: 'stock',
        stockLevel: 'out',
        retailerName: 'Lakshmi Stores',
        text: 'No hair oil.\n\nWants a delivery.',
      }),
    ];

    expect(listParagraphs({ insights })).toContainEqual([
      'Insights: 1 logged',
      '- Out of stock · Lakshmi Stores: No hair oil. Wants a delivery.',
    ]);
  });

  it("lists only today's new stores", () => {
    const stores = [
      buildLocalRecord('store', { createdAt: '2027-01-20T10:00:00' }),
      buildLocalRecord('store', {
        createdAt: '2027-01-21T10:00:00',
        name: 'Velan Stores',
        channel: 'Kirana',
        address: '4 Mint Street',
      }),
    ];

    expect(listParagraphs({ stores })).toContainEqual([
      'New stores: 1 added',
      '- Velan Stores: Kirana · 4 Mint Street',
    ]);
  });

  it('states the month to date with the amount needed a day', () => {
    const targets = summarizeTargets(
      [
        buildDistributorTarget('Kaveri', {
          targetValue: 1000,
          achievedValue: 650,
          achievedAsOf: '2027-01-20T18:00:00',
        }),
      ],
      ['2027-01-20', '2027-01-21', '2027-01-22'],
    );

    expect(listParagraphs({ targets })).toContainEqual([
      'January so far: ₹650 of ₹1,000 (65.0%)',
      '- Gap: ₹350',
      '- Needed a day: ₹175',
      '- Sales as of: 20 Jan, 6:00 pm',
    ]);
  });

  it('states sales without a percentage when the target is zero', () => {
    const targets = summarizeTargets(
      [
        buildDistributorTarget('Kaveri', {
          targetValue: 0,
          achievedValue: 500,
        }),
      ],
      [],
    );

    expect(listParagraphs({ targets })).toContainEqual([
      'January so far: ₹500, no target set',
    ]);
  });

  it('does not report a source that was never downloaded as empty', () => {
    expect(listParagraphs({ visits: undefined })).toContainEqual([
      'Visits: Not on this phone yet',
    ]);
  });
});
