import { buildRetailer } from '../../../../../../dev/fakes/api/builders';
import {
  applyChange,
  buildDay,
  buildLocalVisit,
  buildPlan,
  listShopNames,
  listStopLabels,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../../../../test/planFixtures';
import type { RetailerDto } from '../../../../services/api/generatedApi';
import { listDates, toTimestamp } from '../../../../utils/dates';
import { acceptSuggestions } from './acceptSuggestions';
import { describeReason } from './describeReason';
import { suggestVisits, type SuggestionRequest } from './suggestVisits';

function getTimestampDaysAgo(dayCount: number) {
  return toTimestamp(new Date(2027, 0, 21 - dayCount, 12));
}

/** By default a billed class C retailer that was never visited. */
function buildShop(name: string, overrides: Partial<RetailerDto> = {}) {
  return buildRetailer({
    id: name,
    name,
    class: 'C',
    routeId: 'route-1',
    lat: 13,
    lng: 80,
    lastOrderAt: getTimestampDaysAgo(1),
    lastVisitedAt: null,
    ...overrides,
  });
}

function buildRequest(
  overrides: Partial<SuggestionRequest>,
): SuggestionRequest {
  return {
    plan: buildPlan(),
    retailers: [],
    stockReports: [],
    dates: [TODAY],
    visitsPerDay: 10,
    origin: null,
    ...overrides,
  };
}

async function suggestNames(overrides: Partial<SuggestionRequest>) {
  const days = await suggestVisits(buildRequest(overrides));
  return days.flatMap((day) => day.stops.map((stop) => stop.name));
}

async function suggestDates(overrides: Partial<SuggestionRequest>) {
  const days = await suggestVisits(buildRequest(overrides));
  return days.map((day) => day.date);
}

describe('suggestVisits', () => {
  it.each<[string, Partial<RetailerDto>]>([
    [
      'more overdue for its class',
      { class: 'A', lastVisitedAt: getTimestampDaysAgo(10) },
    ],
    ['without an order this month', { lastOrderAt: getTimestampDaysAgo(25) }],
    ['out of stock', { lastStockLevel: 'out' }],
    ['never visited', { lastVisitedAt: null }],
  ])('prefers a retailer that is %s', async (_description, overrides) => {
    const lastVisitedAt = getTimestampDaysAgo(35);
    const retailers = [
      buildShop('Other', { lastVisitedAt }),
      buildShop('Urgent', { lastVisitedAt, ...overrides }),
    ];

    expect(await suggestNames({ retailers, visitsPerDay: 1 })).toEqual([
      'Urgent',
    ]);
  });

  it.each([
    ['A', ['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22']],
    ['B', ['2027-02-01', '2027-02-13', '2027-02-25']],
    ['C', ['2027-02-01', '2027-02-25']],
  ] as const)(
    'repeats a class %s retailer no earlier than 80 percent of its interval',
    async (retailerClass, expectedDates) => {
      const retailers = [buildShop('Anand', { class: retailerClass })];

      expect(
        await suggestDates({
          retailers,
          dates: listDates('2027-02-01', '2027-02-28'),
        }),
      ).toEqual(expectedDates);
    },
  );

  it.each([
    [
      'was done yesterday without syncing',
      buildLocalVisit('Anand', YESTERDAY, { status: 'done' }),
    ],
    ['is planned on that day', buildLocalVisit('Anand', TODAY)],
    [
      'is planned later in its interval',
      buildLocalVisit('Anand', '2027-01-30'),
    ],
  ])('omits a retailer whose visit %s', async (_description, visit) => {
    expect(
      await suggestNames({
        plan: buildPlan([visit]),
        retailers: [buildShop('Anand')],
      }),
    ).toEqual([]);
  });

  it('suggests a retailer whose visit was missed', async () => {
    expect(
      await suggestNames({
        plan: buildPlan(buildDay(YESTERDAY, ['Anand'])),
        retailers: [buildShop('Anand')],
      }),
    ).toEqual(['Anand']);
  });

  it('uses a stock report that has not synced', async () => {
    const retailers = [
      buildShop('Anand', {
        lastVisitedAt: getTimestampDaysAgo(5),
        lastStockLevel: 'ok',
      }),
    ];
    const stockReports = [
      {
        retailerId: 'Anand',
        stockLevel: 'out' as const,
        createdAt: getTimestampDaysAgo(0),
      },
    ];

    expect(await suggestNames({ retailers, stockReports })).toEqual(['Anand']);
  });

  it('skips past days and days off', async () => {
    const plan = buildPlan([], {
      statusByDate: { [TODAY]: 'holiday', [TOMORROW]: 'leave' },
    });
    const retailers = listShopNames(9).map((name) => buildShop(name));

    expect(
      await suggestDates({
        plan,
        retailers,
        visitsPerDay: 1,
        dates: listDates(YESTERDAY, '2027-01-25'),
      }),
    ).toEqual(['2027-01-23', '2027-01-25']);
  });

  it('fills a day from a neighboring route but not from a distant one', async () => {
    const retailers = [
      buildShop('Main', { class: 'A' }),
      buildShop('Distant', { class: 'B', routeId: 'route-2', lat: 13.2 }),
      buildShop('Neighbor', { routeId: 'route-3', lat: 13.02 }),
    ];

    expect((await suggestNames({ retailers })).sort()).toEqual([
      'Main',
      'Neighbor',
    ]);
  });

  it('stays on the route of the visits that the day already has', async () => {
    const retailers = [
      buildShop('Planned'),
      buildShop('Same route'),
      buildShop('Distant', { class: 'A', routeId: 'route-2', lat: 13.2 }),
    ];

    expect(
      await suggestNames({
        plan: buildPlan(buildDay(TODAY, ['Planned'])),
        retailers,
      }),
    ).toEqual(['Same route']);
  });

  it('counts existing visits toward visitsPerDay', async () => {
    const retailers = listShopNames(9).map((name) => buildShop(name));

    expect(
      await suggestNames({
        plan: buildPlan(buildDay(TODAY, ['Anand', 'Bala'])),
        retailers,
        visitsPerDay: 5,
      }),
    ).toHaveLength(3);
  });

  it('orders today from the position of the user', async () => {
    const retailers = [
      buildShop('South', { lat: 13 }),
      buildShop('North', { lat: 13.02 }),
      buildShop('Middle', { lat: 13.01 }),
    ];

    expect(
      await suggestNames({ retailers, origin: { lat: 13.03, lng: 80 } }),
    ).toEqual(['North', 'Middle', 'South']);
  });

  it('suggests retailers without coordinates', async () => {
    expect(
      await suggestNames({
        retailers: [buildShop('Anand', { lat: null, lng: null })],
      }),
    ).toEqual(['Anand']);
  });

  it('gives each stop its reason', async () => {
    const retailers = [
      buildShop('Anand', {
        class: 'A',
        lastVisitedAt: getTimestampDaysAgo(12),
        lastOrderAt: null,
        lastStockLevel: 'out',
      }),
    ];

    const [day] = await suggestVisits(buildRequest({ retailers }));

    expect(day?.stops.map(describeReason)).toEqual([
      'Class A · Out of stock · 5 days overdue · No order this month',
    ]);
  });

  it('reports progress after each day', async () => {
    const onProgress = jest.fn();

    await suggestVisits(buildRequest({ dates: [TODAY, TOMORROW] }), {
      onProgress,
    });

    expect(onProgress.mock.calls).toEqual([[50], [100]]);
  });

  it('stops drafting once aborted', async () => {
    const controller = new AbortController();
    const request = buildRequest({
      retailers: [buildShop('Anand'), buildShop('Bala')],
      visitsPerDay: 1,
      dates: [TODAY, TOMORROW],
    });

    const days = await suggestVisits(request, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(days).toHaveLength(1);
  });
});

describe('acceptSuggestions', () => {
  it('appends the draft after the existing visits', async () => {
    const plan = buildPlan(buildDay(TODAY, ['Planned']));
    const days = await suggestVisits(
      buildRequest({ plan, retailers: [buildShop('Anand')] }),
    );

    expect(
      listStopLabels(applyChange(plan, acceptSuggestions(plan, days)), TODAY),
    ).toEqual(['1 Planned', '2 Anand']);
  });
});
