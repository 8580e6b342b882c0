import { beforeEach, describe, expect, it } from 'vitest';
import { setClock } from './support/clock.js';
import { putAttendance } from './support/record-requests.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const TODAY = '2025-03-10';

const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  setClock('2025-03-10T09:00:00+05:30');
  user = await createSupervisor(server);
});

describe('present', () => {
  it('stores the time and the fix', async () => {
    const response = await putAttendance(user, TODAY, {
      lat: 13.0827,
      lng: 80.2707,
      accuracyMeters: 12.5,
      isMocked: true,
    });

    expect(response.body).toEqual({
      id: expect.any(String),
      userId: user.id,
      date: '2025-03-10',
      status: 'present',
      markedAt: '2025-03-10T09:00:00.000+05:30',
      lat: 13.0827,
      lng: 80.2707,
      accuracyMeters: 12.5,
      isMocked: true,
      locationMissing: false,
      revision: 1,
      receivedAt: '2025-03-10T03:30:00.000Z',
      deletedAt: null,
    });
  });

  it.each([
    [{}, true],
    [{ lat: 0, lng: 0 }, false],
  ])(
    'with the fix %j sets locationMissing to %s',
    async (fix, locationMissing) => {
      const response = await putAttendance(user, TODAY, fix);

      expect(response.body).toMatchObject({ locationMissing });
    },
  );

  it('makes one record from three concurrent requests', async () => {
    await Promise.all(
      [1, 2, 3].map(() => putAttendance(user, TODAY).expect(200)),
    );

    const response = await user.http
      .get('/attendance')
      .query({ from: TODAY, to: TODAY });

    expect(response.body).toMatchObject([{ revision: 1 }]);
  });

  it('is accepted for Monday when it arrives on Wednesday', async () => {
    setClock('2025-03-12T10:00:00Z');

    const response = await putAttendance(user, TODAY);

    expect(response.body).toMatchObject({
      date: '2025-03-10',
      receivedAt: '2025-03-12T10:00:00.000Z',
    });
  });

  it.each([
    '2025-03-10T00:30:00.000+05:30',
    '2025-03-10T23:30:00.000+05:30',
    '2025-03-10T00:30:00.000-07:00',
    '2025-03-10T23:30:00.000-07:00',
  ])('marked at %s lands on the local date', async (markedAt) => {
    setClock(markedAt);
    await putAttendance(user, TODAY, { markedAt });

    const response = await user.http.get(
      '/attendance?from=2025-03-09&to=2025-03-11',
    );

    expect(response.body).toMatchObject([{ date: '2025-03-10', markedAt }]);
  });

  it.each([
    ['2025-03-10T23:00:00+05:30', { status: 'present' }],
    ['2025-03-10T22:59:59+05:30', { code: 'ATTENDANCE_DATE_NOT_STARTED' }],
  ])(
    'for 11 March that arrives at %s gives %j',
    async (serverTime, expectedBody) => {
      setClock(serverTime);

      const response = await putAttendance(user, '2025-03-11', {
        markedAt: '2025-03-11T00:01:00+05:30',
      });

      expect(response.body).toMatchObject(expectedBody);
    },
  );

  it('requires markedAt', async () => {
    const response = await putAttendance(user, TODAY, {
      markedAt: null,
    }).expect(422);

    expect(response.body.fieldErrors).toMatchObject([{ field: 'markedAt' }]);
  });

  it.each([{ status: 'leave' }, { markedAt: '2025-03-10T08:00:00+05:30' }])(
    'cannot be changed to %j',
    async (fields) => {
      await putAttendance(user, TODAY);

      const response = await putAttendance(user, TODAY, {
        baseRevision: 1,
        ...fields,
      });

      expect(response).toMatchObject({
        status: 422,
        body: { code: 'ATTENDANCE_FINAL' },
      });
    },
  );

  it('cannot be deleted', async () => {
    await putAttendance(user, TODAY);

    const response = await user.http.delete(
      `/attendance/${TODAY}?baseRevision=1`,
    );

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'ATTENDANCE_FINAL' },
    });
  });

  it('replaces a cancelled leave', async () => {
    await putAttendance(user, TODAY, { status: 'leave' });
    await user.http.delete(`/attendance/${TODAY}?baseRevision=1`);

    const response = await putAttendance(user, TODAY, { baseRevision: 2 });

    expect(response.body).toMatchObject({
      status: 'present',
      revision: 3,
      deletedAt: null,
    });
  });

  it('replaces a leave whose cancellation happened offline', async () => {
    await putAttendance(user, TODAY, { status: 'leave' }).expect(200);

    const response = await putAttendance(user, TODAY, { baseRevision: 1 });

    expect(response.body).toMatchObject({ status: 'present', revision: 2 });
  });
});

describe('dates for a record captured on 10 March', () => {
  it.each([
    ['holiday', '2025-03-10'],
    ['leave', '2025-03-10'],
    ['leave', '2025-05-09'],
    ['weekoff', '2025-05-09'],
  ])(
    'accepts %s on %s, also when it arrives days later',
    async (status, date) => {
      setClock('2025-03-15T09:00:00+05:30');

      const response = await putAttendance(user, date, { status });

      expect(response.body).toMatchObject({
        status,
        date,
        locationMissing: false,
      });
    },
  );

  it.each([
    ['present', '2025-03-09', 'ATTENDANCE_DATE_MISMATCH'],
    ['present', '2025-03-11', 'ATTENDANCE_DATE_MISMATCH'],
    ['holiday', '2025-03-11', 'ATTENDANCE_DATE_MISMATCH'],
    ['leave', '2025-03-09', 'ATTENDANCE_DATE_OUT_OF_RANGE'],
    ['leave', '2025-05-10', 'ATTENDANCE_DATE_OUT_OF_RANGE'],
    ['weekoff', '2025-05-10', 'ATTENDANCE_DATE_OUT_OF_RANGE'],
  ])('refuses %s on %s with %s', async (status, date, code) => {
    const response = await putAttendance(user, date, { status });

    expect(response).toMatchObject({ status: 422, body: { code } });
  });

  it("checks a leave without markedAt against the company's today", async () => {
    setClock('2025-03-10T00:30:00+05:30');

    const response = await putAttendance(user, '2025-03-09', {
      status: 'leave',
      markedAt: null,
    });

    expect(response.body.code).toBe('ATTENDANCE_DATE_OUT_OF_RANGE');
  });
});

describe('GET /attendance', () => {
  it.each([
    ['from=2025-03-12&to=2025-03-13', ['2025-03-12', '2025-03-13']],
    ['from=2025-03-13', ['2025-03-13', '2025-04-14']],
    ['to=2025-03-12', ['2025-03-11', '2025-03-12']],
    ['', ['2025-03-11', '2025-03-12', '2025-03-13', '2025-04-14']],
  ])('lists the range "%s" by date', async (query, expectedDates) => {
    for (const date of [
      '2025-04-14',
      '2025-03-13',
      '2025-03-12',
      '2025-03-11',
    ]) {
      await putAttendance(user, date, { status: 'leave' });
    }

    const response = await user.http.get(`/attendance?${query}`);

    expect(response.body).toMatchObject(
      expectedDates.map((date) => ({ date })),
    );
  });
});
