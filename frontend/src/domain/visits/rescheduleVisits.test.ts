import {
  applyChange,
  buildDay,
  buildPlan,
  listShopNames,
  listStopLabels,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../../test/planFixtures';
import { rescheduleVisits } from './rescheduleVisits';

const request = {
  date: TOMORROW,
  shouldOverflow: false,
  statusChangedAt: '2027-01-21T11:20:00+05:30',
};
const todayVisits = buildDay(TODAY, ['Anand', 'Bala']);
const firstVisit = todayVisits.slice(0, 1);

describe('rescheduleVisits', () => {
  it('creates a planned visit at the end of the new day', () => {
    const plan = buildPlan([...todayVisits, ...buildDay(TOMORROW, ['Chitra'])]);

    const { addedVisits } = rescheduleVisits(plan, {
      ...request,
      visits: firstVisit,
    });

    expect(addedVisits).toMatchObject([
      { partyName: 'Anand', date: '2027-01-22', slot: 2, status: 'planned' },
    ]);
  });

  it('marks the original rescheduled', () => {
    const { write } = rescheduleVisits(buildPlan(firstVisit), {
      ...request,
      visits: firstVisit,
    });

    expect(write.update).toEqual([
      {
        key: '2027-01-21/Anand',
        changes: {
          status: 'rescheduled',
          rescheduledToDate: '2027-01-22',
          statusChangedAt: '2027-01-21T11:20:00+05:30',
        },
      },
    ]);
  });

  it('renumbers the remaining stops', () => {
    const plan = buildPlan(todayVisits);

    const change = rescheduleVisits(plan, { ...request, visits: firstVisit });

    expect(listStopLabels(applyChange(plan, change), TODAY)).toEqual([
      '1 Bala',
    ]);
  });

  it('keeps the slots of a past day', () => {
    const visits = buildDay(YESTERDAY, ['Anand', 'Bala']);
    const plan = buildPlan(visits);

    const change = rescheduleVisits(plan, {
      ...request,
      visits: visits.slice(0, 1),
    });

    expect(listStopLabels(applyChange(plan, change), YESTERDAY)).toEqual([
      '2 Bala',
    ]);
  });

  it.each([
    ['dayFull', TOMORROW, listShopNames(30)],
    ['alreadyPlanned', TOMORROW, ['Anand']],
    ['alreadyPlanned', TODAY, []],
    ['pastDay', YESTERDAY, []],
  ])(
    'leaves the original planned and reports %s for %s',
    (reason, date, names) => {
      const plan = buildPlan([...todayVisits, ...buildDay(TOMORROW, names)]);

      const change = rescheduleVisits(plan, {
        ...request,
        date,
        visits: firstVisit,
      });

      expect(change).toMatchObject({
        write: { save: [], update: [] },
        omissions: [{ partyName: 'Anand', reason }],
      });
    },
  );

  it('moves several days to as many working days', () => {
    const visits = [...todayVisits, ...buildDay(TOMORROW, ['Chitra'])];

    const { addedVisits } = rescheduleVisits(buildPlan(visits), {
      ...request,
      visits,
      date: '2027-01-23',
    });

    expect(addedVisits.map((visit) => visit.date)).toEqual([
      '2027-01-23',
      '2027-01-23',
      '2027-01-25',
    ]);
  });

  it('overflows past leave and the weekly off day', () => {
    const plan = buildPlan(
      [...todayVisits, ...buildDay(TOMORROW, listShopNames(29))],
      { statusByDate: { '2027-01-23': 'leave' } },
    );

    const { addedVisits } = rescheduleVisits(plan, {
      ...request,
      visits: todayVisits,
      shouldOverflow: true,
    });

    expect(addedVisits).toMatchObject([
      { partyName: 'Anand', date: '2027-01-22' },
      { partyName: 'Bala', date: '2027-01-25' },
    ]);
  });
});
