import { MANAGERS } from './company/people';
import {
  CATEGORIES,
  type SeedParty,
  type Territory,
} from './company/territory';
import { createRandom } from './random';
import type { SeedApi } from './seedApi';
import { HISTORY_DAY_COUNT, type SeedCalendar } from './seedCalendar';

const MONTH_OFFSETS = [-2, -1, 0];
const NOON = 12 * 60;
const END_OF_BUSINESS = 20 * 60;

async function importMasters(
  api: SeedApi,
  territories: Territory[],
  calendar: SeedCalendar,
): Promise<void> {
  const joinDate = calendar.getDate(-HISTORY_DAY_COUNT);
  const addLastOrder = (party: SeedParty): object => ({
    ...party,
    lastOrderAt:
      party.lastOrderDayOffset === null
        ? null
        : calendar.getTime(party.lastOrderDayOffset, NOON),
  });
  // The importer ignores properties that are not columns of the type.
  const collectRows = (getRows: (territory: Territory) => object[]): object[] =>
    territories.flatMap((territory) =>
      getRows(territory).map((row) => ({
        ...row,
        supervisorEmail: territory.supervisor.email,
      })),
    );

  await api.importRows('users', [
    ...MANAGERS.map((manager) => ({ ...manager, role: 'manager' })),
    ...territories.map(({ supervisor }) => ({
      ...supervisor,
      role: 'supervisor',
      joinDate,
    })),
  ]);
  for (const type of ['distributors', 'salesmen', 'routes'] as const) {
    await api.importRows(
      type,
      collectRows((territory) => territory[type]),
    );
  }
  for (const type of ['retailers', 'stockists'] as const) {
    await api.importRows(
      type,
      collectRows((territory) => territory[type].map(addLastOrder)),
    );
  }
}

async function importMonth(
  api: SeedApi,
  territories: Territory[],
  calendar: SeedCalendar,
  monthOffset: number,
): Promise<void> {
  const random = createRandom(`month-${monthOffset}`);
  const month = calendar.getMonth(monthOffset);
  const lastDayOffset = calendar.getLastDayOffset(monthOffset);
  const isCurrent = monthOffset === 0;
  const asOf = isCurrent
    ? undefined
    : calendar.getTime(lastDayOffset, END_OF_BUSINESS);

  const targets = territories
    .flatMap(({ distributors }) => distributors)
    .flatMap(({ code, targetValues, achievedValues }) =>
      targetValues.map((targetValue, index) => ({
        distributorCode: code,
        month,
        category: CATEGORIES[index],
        targetValue,
        achievedValue: isCurrent
          ? achievedValues[index]
          : (targetValue * random.nextInteger(74, 116)) / 100,
      })),
    );
  await api.importRows('targets', targets);
  await api.importRows('achievements', targets, asOf);

  const activities = territories
    .flatMap(({ salesmen }) => salesmen)
    .map(({ code, inactiveDayCount = 0 }) => {
      const activeDayCount = isCurrent
        ? Math.max(0, calendar.dayOfMonth - inactiveDayCount)
        : 30;
      const calls = Math.round(activeDayCount * random.nextFloat(19, 29));
      return {
        salesmanCode: code,
        month,
        calls,
        productiveCalls: Math.round(calls * random.nextFloat(0.5, 0.82)),
        orderValue: calls * random.nextInteger(90, 160) * 10,
        lastActiveAt: calendar.getTime(
          Math.min(lastDayOffset, -inactiveDayCount),
          random.nextInteger(10 * 60, 11 * 60),
        ),
      };
    });
  await api.importRows('salesman-activity', activities, asOf);
}

async function importCredit(
  api: SeedApi,
  territories: Territory[],
  calendar: SeedCalendar,
): Promise<void> {
  const distributors = territories.flatMap(
    (territory) => territory.distributors,
  );
  await api.importRows(
    'credit',
    distributors.map(({ code, creditLimit, outstanding }) => ({
      distributorCode: code,
      creditLimit,
      outstanding,
    })),
  );
  await api.importRows(
    'orders',
    distributors.flatMap(({ code, orders }) =>
      orders.map(({ dayOffset, ...order }) => ({
        ...order,
        distributorCode: code,
        date: calendar.getDate(dayOffset),
      })),
    ),
  );
}

/** Loads everything that a back office and its DMS would. */
export async function importCompany(
  api: SeedApi,
  territories: Territory[],
  calendar: SeedCalendar,
): Promise<void> {
  await importMasters(api, territories, calendar);
  for (const monthOffset of MONTH_OFFSETS) {
    await importMonth(api, territories, calendar, monthOffset);
  }
  await importCredit(api, territories, calendar);
}
