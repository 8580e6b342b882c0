import {
  applyChange,
  buildDay,
  buildLocalVisit,
  buildParty,
  buildPlan,
  listShopNames,
  listStopLabels,
  listVisitDates,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../../../test/planFixtures';
import {
  addUnplannedVisit,
  addVisits,
  deleteVisit,
  editVisit,
} from './visitChanges';

function buildWeeklyVisit(date: string) {
  return buildLocalVisit('Anand', date, {
    recurrence: 'weekly',
    seriesId: 'series-1',
    seriesStartDate: '2027-03-04',
  });
}

/** The visit of 18 March was deleted. */
const seriesPlan = buildPlan(
  ['2027-03-04', '2027-03-11', '2027-03-25'].map(buildWeeklyVisit),
);
const secondVisit = buildWeeklyVisit('2027-03-11');

describe('addVisits', () => {
  const request = {
    parties: [buildParty('New')],
    date: TODAY,
    recurrence: 'none',
    slot: null,
  } as const;

  it.each([
    [null, ['1 Anand', '2 Bala', '3 New']],
    [1, ['1 New', '2 Anand', '3 Bala']],
    [2, ['1 Anand', '2 New', '3 Bala']],
    [9, ['1 Anand', '2 Bala', '3 New']],
  ])('inserts at slot %s', (slot, expected) => {
    const plan = buildPlan(buildDay(TODAY, ['Anand', 'Bala']));

    expect(
      listStopLabels(
        applyChange(plan, addVisits(plan, { ...request, slot })),
        TODAY,
      ),
    ).toEqual(expected);
  });

  it.each([
    ['planned', 0],
    ['done', 0],
    ['skipped', 0],
    ['rescheduled', 1],
  ] as const)(
    'with 29 visits and a %s one adds %i',
    (status, expectedCount) => {
      const plan = buildPlan([
        ...buildDay(TODAY, listShopNames(29)),
        buildLocalVisit('Last', TODAY, { slot: 30, status }),
      ]);

      expect(addVisits(plan, request).addedVisits).toHaveLength(expectedCount);
    },
  );

  it('refuses a second visit to a party on one day', () => {
    expect(
      addVisits(buildPlan(buildDay(TODAY, ['New'])), request).omissions,
    ).toEqual([
      { partyName: 'New', date: '2027-01-21', reason: 'alreadyPlanned' },
    ]);
  });

  it('refuses a past day', () => {
    expect(
      addVisits(buildPlan(), { ...request, date: YESTERDAY }).omissions,
    ).toMatchObject([{ reason: 'pastDay' }]);
  });

  it('counts its own additions toward the limit', () => {
    const { omissions } = addVisits(buildPlan(), {
      ...request,
      parties: listShopNames(31).map(buildParty),
    });

    expect(omissions).toEqual([
      { partyName: 'Shop 31', date: '2027-01-21', reason: 'dayFull' },
    ]);
  });

  it('gives all visits of a series one seriesId', () => {
    const { addedVisits } = addVisits(buildPlan(), {
      ...request,
      recurrence: 'monthly',
    });

    expect([...new Set(addedVisits.map((visit) => visit.seriesId))]).toEqual([
      expect.any(String),
    ]);
  });

  it('omits full days and days marked off from a series', () => {
    const plan = buildPlan(buildDay('2027-01-28', listShopNames(30)), {
      statusByDate: {
        [TODAY]: 'holiday',
        '2027-02-04': 'leave',
        '2027-02-11': 'weekoff',
      },
    });

    expect(
      addVisits(plan, { ...request, recurrence: 'weekly' }).omissions,
    ).toMatchObject([
      { date: '2027-01-21', reason: 'holiday' },
      { date: '2027-01-28', reason: 'dayFull' },
      { date: '2027-02-04', reason: 'leave' },
      { date: '2027-02-11', reason: 'weekoff' },
    ]);
  });
});

describe('editVisit', () => {
  const dayPlan = buildPlan([
    ...buildDay(TODAY, ['Anand', 'Bala', 'Chitra']),
    ...buildDay(TOMORROW, ['Devi']),
  ]);
  const visit = buildLocalVisit('Anand', TODAY);
  const request = {
    party: buildParty('Anand'),
    date: TODAY,
    recurrence: 'none',
    slot: null,
    scope: 'single',
  } as const;
  const seriesRequest = {
    ...request,
    date: '2027-03-11',
    recurrence: 'weekly',
    scope: 'following',
  } as const;

  it('moves a visit within its day', () => {
    const change = editVisit(dayPlan, visit, { ...request, slot: 2 });

    expect(listStopLabels(applyChange(dayPlan, change), TODAY)).toEqual([
      '1 Bala',
      '2 Anand',
      '3 Chitra',
    ]);
  });

  it('keeps the position when only the party changes', () => {
    const change = editVisit(dayPlan, visit, {
      ...request,
      party: buildParty('Ezhil'),
    });

    expect(listStopLabels(applyChange(dayPlan, change), TODAY)).toEqual([
      '1 Ezhil',
      '2 Bala',
      '3 Chitra',
    ]);
  });

  it('puts a visit last on its new date', () => {
    const change = editVisit(dayPlan, visit, { ...request, date: TOMORROW });

    expect(listStopLabels(applyChange(dayPlan, change), TOMORROW)).toEqual([
      '1 Devi',
      '2 Anand',
    ]);
  });

  it('accepts an edit on a full day', () => {
    const plan = buildPlan(buildDay(TODAY, ['Anand', ...listShopNames(29)]));

    expect(editVisit(plan, visit, { ...request, slot: 30 }).omissions).toEqual(
      [],
    );
  });

  it('turns a single visit into a series', () => {
    const change = editVisit(dayPlan, visit, {
      ...request,
      recurrence: 'monthly',
    });

    expect(listVisitDates(applyChange(dayPlan, change), 'Anand')).toEqual([
      '2027-01-21',
      '2027-02-21',
      '2027-03-21',
    ]);
  });

  it.each([
    ['single', ['2027-03-04', '2027-03-12', '2027-03-25']],
    ['following', ['2027-03-04', '2027-03-12', '2027-03-19', '2027-03-26']],
  ] as const)(
    'moves a series to Friday with scope %s',
    (scope, expectedDates) => {
      const change = editVisit(seriesPlan, secondVisit, {
        ...seriesRequest,
        date: '2027-03-12',
        scope,
      });

      expect(listVisitDates(applyChange(seriesPlan, change), 'Anand')).toEqual(
        expectedDates,
      );
    },
  );

  it('changes the party of the following visits without restoring a deleted one', () => {
    const change = editVisit(seriesPlan, secondVisit, {
      ...seriesRequest,
      party: buildParty('Bala'),
    });

    expect(listVisitDates(applyChange(seriesPlan, change), 'Bala')).toEqual([
      '2027-03-11',
      '2027-03-25',
    ]);
  });

  it('keeps the following visits when the new date is refused', () => {
    const plan = buildPlan([
      ...seriesPlan.visits,
      ...buildDay('2027-03-12', listShopNames(30)),
    ]);

    expect(
      editVisit(plan, secondVisit, { ...seriesRequest, date: '2027-03-12' })
        .write,
    ).toEqual({});
  });
});

describe('deleteVisit', () => {
  it.each([
    ['single', ['2027-03-04', '2027-03-25']],
    ['following', ['2027-03-04']],
  ] as const)('with scope %s keeps %j', (scope, expectedDates) => {
    expect(
      listVisitDates(
        applyChange(seriesPlan, deleteVisit(seriesPlan, secondVisit, scope)),
        'Anand',
      ),
    ).toEqual(expectedDates);
  });

  it('renumbers the later stops', () => {
    const plan = buildPlan(buildDay(TODAY, ['Anand', 'Bala']));

    const change = deleteVisit(plan, buildLocalVisit('Anand', TODAY), 'single');

    expect(listStopLabels(applyChange(plan, change), TODAY)).toEqual([
      '1 Bala',
    ]);
  });
});

describe('addUnplannedVisit', () => {
  it('inserts the visit before the next stop', () => {
    const plan = buildPlan([
      buildLocalVisit('Anand', TODAY, { status: 'done' }),
      buildLocalVisit('Bala', TODAY, { slot: 2 }),
    ]);

    const change = addUnplannedVisit(plan, buildParty('New'), {
      status: 'done',
    });

    expect(listStopLabels(applyChange(plan, change), TODAY)).toEqual([
      '1 Anand',
      '2 New',
      '3 Bala',
    ]);
  });
});
