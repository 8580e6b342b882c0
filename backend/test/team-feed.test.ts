import { beforeEach, describe, expect, it } from 'vitest';
import { InsightType, StockLevel } from '../src/insights/insight.entity.js';
import type {
  TeamFeedItemDto,
  TeamFeedPageDto,
} from '../src/team-feed/dto/team-feed.dto.js';
import { fetchAllPages, fetchJson } from './support/reads.js';
import {
  insertAttendance,
  insertInsight,
  parseCompanyTime,
} from './support/stored-records.js';
import { useTestServer } from './support/test-server.js';
import {
  createManager,
  createSupervisor,
  type TestUser,
} from './support/users.js';

const PHOTO_ID = '0b0f6f0e-6a56-4d55-9d0c-3f1f7d0c2a11';

const server = useTestServer();
let manager: TestUser;
let userId: string;

async function fetchFeedDates(query: object = {}): Promise<string[]> {
  const pages = await fetchAllPages<TeamFeedItemDto>(
    manager,
    '/team-feed',
    query,
  );
  return pages.flat().map(({ date }) => date);
}

beforeEach(async () => {
  manager = await createManager(server);
  userId = (
    await createSupervisor(server, { name: 'Meera', managerId: manager.id })
  ).id;
});

describe('GET /team-feed', () => {
  it('returns insights and attendance with their author', async () => {
    await insertAttendance(server, {
      userId,
      date: '2026-06-01',
      lat: 13.01,
      lng: 80.21,
      isMocked: true,
    });
    await insertInsight(server, {
      userId,
      date: '2026-06-01',
      retailerName: 'Hilltop Mart',
      text: 'Four bottles left',
      stockLevel: StockLevel.Low,
      photoIds: [PHOTO_ID],
    });

    expect(await fetchJson(manager, '/team-feed')).toMatchObject({
      items: [
        {
          kind: 'insight',
          userId,
          userName: 'Meera',
          attendance: null,
          insight: {
            type: 'stock',
            retailerName: 'Hilltop Mart',
            text: 'Four bottles left',
            stockLevel: 'low',
            photoUrls: [`/photos/${PHOTO_ID}`],
            createdAt: '2026-06-01T12:00:00.000+05:30',
          },
        },
        {
          kind: 'attendance',
          userId,
          userName: 'Meera',
          insight: null,
          attendance: {
            status: 'present',
            markedAt: '2026-06-01T09:00:00.000+05:30',
            locationMissing: false,
            isMocked: true,
          },
        },
      ],
      nextCursor: null,
    });
  });

  it('omits deleted records', async () => {
    await insertAttendance(server, {
      userId,
      date: '2026-06-01',
      deletedAt: new Date(),
    });
    await insertInsight(server, {
      userId,
      date: '2026-06-01',
      deletedAt: new Date(),
    });

    expect(await fetchFeedDates()).toEqual([]);
  });

  it('omits a user of another team, even when userId names them', async () => {
    const otherManager = await createManager(server);
    const otherUser = await createSupervisor(server, {
      managerId: otherManager.id,
    });
    await insertInsight(server, { userId: otherUser.id, date: '2026-06-01' });

    expect(await fetchFeedDates({ userId: otherUser.id })).toEqual([]);
  });

  it('filters by userId', async () => {
    const colleague = await createSupervisor(server, { managerId: manager.id });
    await insertInsight(server, { userId, date: '2026-06-01' });
    await insertInsight(server, { userId: colleague.id, date: '2026-06-02' });

    expect(await fetchFeedDates({ userId })).toEqual(['2026-06-01']);
  });

  it.each([
    [{ type: 'attendance' }, ['2026-06-02']],
    [{ type: 'competitor' }, ['2026-06-03']],
    [{ from: '2026-06-02' }, ['2026-06-03', '2026-06-02']],
    [{ to: '2026-06-02' }, ['2026-06-02', '2026-06-01']],
    [{ from: '2026-06-02', to: '2026-06-02' }, ['2026-06-02']],
  ])('filters by %o', async (query, expectedDates) => {
    await insertInsight(server, { userId, date: '2026-06-01' });
    await insertAttendance(server, { userId, date: '2026-06-02' });
    await insertInsight(server, {
      userId,
      date: '2026-06-03',
      type: InsightType.Competitor,
    });

    expect(await fetchFeedDates(query)).toEqual(expectedDates);
  });

  it('returns each record once when pages split one arrival time', async () => {
    const receivedAt = parseCompanyTime('2026-06-05T10:00');
    await insertInsight(server, { userId, date: '2026-06-01', receivedAt });
    await insertAttendance(server, { userId, date: '2026-06-02', receivedAt });
    await insertInsight(server, { userId, date: '2026-06-03', receivedAt });

    const dates = await fetchFeedDates({ limit: 1 });

    expect(dates.sort()).toEqual(['2026-06-01', '2026-06-02', '2026-06-03']);
  });

  it.each([
    ['cursor', { cursor: 'not-a-cursor' }],
    ['type', { type: 'visit' }],
    ['from', { from: '2026-02-30' }],
    ['to', { from: '2026-06-02', to: '2026-06-01' }],
  ])('returns 422 for an invalid %s', async (field, query) => {
    const response = await manager.http.get('/team-feed').query(query);

    expect(response).toMatchObject({
      status: 422,
      body: { fieldErrors: [{ field }] },
    });
  });
});

describe('a record that arrives days late, after the first page was read', () => {
  let firstPage: TeamFeedPageDto;

  beforeEach(async () => {
    for (const date of ['2026-06-01', '2026-06-02', '2026-06-05']) {
      await insertInsight(server, { userId, date });
    }
    firstPage = await fetchJson(manager, '/team-feed?limit=2');
    await insertAttendance(server, {
      userId,
      date: '2026-06-03',
      receivedAt: parseCompanyTime('2026-06-06T08:00'),
    });
  });

  it('is the first item after a refresh', async () => {
    expect(await fetchFeedDates({ limit: 2 })).toEqual([
      '2026-06-03',
      '2026-06-05',
      '2026-06-02',
      '2026-06-01',
    ]);
  });

  it('does not make the next page repeat an item', async () => {
    expect(await fetchFeedDates({ cursor: firstPage.nextCursor })).toEqual([
      '2026-06-01',
    ]);
  });
});
