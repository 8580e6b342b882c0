import {
  buildLocalRecord,
  buildVisit,
} from '../../../../../dev/fakes/api/builders';
import type { RetailerHistoryItemDto } from '../../../services/api/generatedApi';
import type { LocalVisit } from '../../../services/sync/recordTypes';
import { buildTimeline, type TimelineSources } from './timeline';

function createLocalVisit(
  id: string,
  date: string,
  overrides: Partial<LocalVisit> = {},
) {
  return buildLocalRecord('visit', {
    id,
    date,
    partyId: 'retailer-1',
    ...overrides,
  });
}

function createServerItem(id: string, date: string): RetailerHistoryItemDto {
  return {
    kind: 'visit',
    id,
    date,
    visit: buildVisit({ id, date }),
    insight: null,
  };
}

function createTimeline(sources: Partial<TimelineSources>) {
  const timeline = buildTimeline({
    retailerId: 'retailer-1',
    localVisits: [],
    localInsights: [],
    serverItems: [],
    firstLocalDate: '2026-10-01',
    today: '2027-01-21',
    ...sources,
  });
  return { ...timeline, ids: timeline.entries.map(({ id }) => id) };
}

describe('buildTimeline', () => {
  it('interleaves visits and insights, newest first', () => {
    const { ids } = createTimeline({
      localVisits: [
        createLocalVisit('morning', '2027-01-14', {
          status: 'done',
          statusChangedAt: new Date(2027, 0, 14, 9).toISOString(),
        }),
        createLocalVisit('today', '2027-01-21'),
      ],
      localInsights: [
        buildLocalRecord('insight', {
          id: 'noon',
          retailerId: 'retailer-1',
          createdAt: new Date(2027, 0, 14, 12).toISOString(),
        }),
      ],
    });

    expect(ids).toEqual(['today', 'noon', 'morning']);
  });

  it('leaves out the records of other retailers', () => {
    const { ids } = createTimeline({
      localVisits: [
        createLocalVisit('other', '2027-01-14', { partyId: 'retailer-2' }),
      ],
      localInsights: [
        buildLocalRecord('insight', { retailerId: 'retailer-2' }),
      ],
    });

    expect(ids).toEqual([]);
  });

  it('adds server records from before firstLocalDate', () => {
    expect(
      createTimeline({ serverItems: [createServerItem('old', '2026-09-30')] })
        .ids,
    ).toEqual(['old']);
  });

  it('lists a record once when both the phone and the server have it', () => {
    const { ids } = createTimeline({
      localVisits: [createLocalVisit('old', '2026-09-30')],
      serverItems: [createServerItem('old', '2026-09-30')],
    });

    expect(ids).toEqual(['old']);
  });

  it('leaves out a cached server record that was deleted on the phone', () => {
    expect(
      createTimeline({
        serverItems: [createServerItem('deleted', '2027-01-22')],
      }).ids,
    ).toEqual([]);
  });

  it('lists the next three planned visits and counts the later ones', () => {
    const dates = [
      '2027-01-21',
      '2027-01-28',
      '2027-02-04',
      '2027-02-11',
      '2027-02-18',
    ];

    expect(
      createTimeline({
        localVisits: dates.map((date) => createLocalVisit(date, date)),
      }),
    ).toMatchObject({
      ids: ['2027-02-04', '2027-01-28', '2027-01-21'],
      laterVisitCount: 2,
    });
  });

  it('takes lastVisitDate from the latest done visit', () => {
    const localVisits = [
      createLocalVisit('first', '2027-01-07', { status: 'done' }),
      createLocalVisit('second', '2027-01-14', { status: 'done' }),
      createLocalVisit('third', '2027-01-20', { status: 'skipped' }),
    ];

    expect(createTimeline({ localVisits }).lastVisitDate).toBe('2027-01-14');
  });
});
