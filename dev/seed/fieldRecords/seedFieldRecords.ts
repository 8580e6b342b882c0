import { type FieldSession, getByName } from './fieldSession';
import {
  seedAttendanceHistory,
  seedAttendanceToday,
  seedPlannedLeave,
} from './seedAttendance';
import { generateInsights, MAIN_INSIGHTS, saveInsights } from './seedInsights';
import { seedStores } from './seedStores';
import {
  createDayPlan,
  createVisitHistory,
  pickRouteStops,
  saveVisits,
} from './seedVisits';

const STOPS_TODAY = [
  'Anand Super Mart',
  'Velan Stockists',
  'New Star Bakery',
  'Lakshmi Provisions',
  'Green Cross Chemist',
  'Selvi General Stores',
  'Daily Fresh',
];

/** Today has a plan and no attendance yet. Tomorrow is empty. */
export async function seedMainRecords(
  session: FieldSession,
  dmsUrl: string | undefined,
): Promise<void> {
  const { calendar, parties, random } = session;
  const presentDays = await seedAttendanceHistory(session);
  await seedPlannedLeave(session);
  await saveVisits(session, [
    ...createVisitHistory(
      session,
      presentDays,
      getByName(parties, 'Selvi General Stores'),
    ),
    ...createDayPlan(
      session,
      0,
      STOPS_TODAY.map((name) => getByName(parties, name)),
    ),
    ...calendar
      .listWorkingDays(2, 6)
      .flatMap((dayOffset) =>
        createDayPlan(session, dayOffset, pickRouteStops(session, dayOffset)),
      ),
  ]);
  await saveInsights(session, [
    ...generateInsights(session, random.pickItems(presentDays, 10)),
    ...MAIN_INSIGHTS,
  ]);
  if (dmsUrl) {
    await seedStores(session, dmsUrl);
  }
}

/** A colleague who is present today is partway through the plan. */
export async function seedColleagueRecords(
  session: FieldSession,
): Promise<void> {
  const { random, territory } = session;
  const presentDays = await seedAttendanceHistory(session);
  const isPresentToday = await seedAttendanceToday(session);
  const stopsToday =
    territory.supervisor.attendanceToday === 'leave'
      ? []
      : pickRouteStops(session, 0);

  await saveVisits(session, [
    ...createVisitHistory(session, presentDays),
    ...createDayPlan(
      session,
      0,
      stopsToday,
      isPresentToday ? random.nextInteger(3, 6) : 0,
    ),
  ]);
  const insightDays = [
    ...random.pickItems(presentDays.slice(-20), 4),
    ...(isPresentToday ? [0] : []),
  ];
  await saveInsights(session, generateInsights(session, insightDays));
}
