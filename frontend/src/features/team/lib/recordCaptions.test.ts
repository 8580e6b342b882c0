import {
  buildAttendance,
  buildInsight,
} from '../../../../../dev/fakes/api/builders';
import { buildTeamVisit } from '../../../../../dev/fakes/api/figureBuilders';
import type {
  AttendanceDto,
  InsightDto,
  TeamVisitDto,
} from '../../../services/api/generatedApi';
import {
  describeAttendance,
  describeInsightFlags,
  describeLastOnline,
  describeVisit,
} from './recordCaptions';

const TODAY = '2027-01-21';
const CAPTURED_AT = '2027-01-21T09:04:00';
const FIX = { lat: 13.0827, lng: 80.2707 };

describe('describeAttendance', () => {
  it.each<[string, Partial<AttendanceDto>]>([
    ['9:04 am', { receivedAt: '2027-01-21T10:04:00' }],
    ['9:04 am · received 10:05 am', { receivedAt: '2027-01-21T10:05:00' }],
    ['9:04 am · location missing', { locationMissing: true }],
    ['9:04 am · mock location reported', { isMocked: true }],
    [
      '18 Jan, 8:50 am · received 21 Jan, 9:04 am',
      { date: '2027-01-18', markedAt: '2027-01-18T08:50:00' },
    ],
    ['For Thu, 28 Jan · 9:04 am', { status: 'leave', date: '2027-01-28' }],
  ])('returns "%s" for %j', (expected, overrides) => {
    const attendance = buildAttendance({
      date: TODAY,
      markedAt: CAPTURED_AT,
      receivedAt: CAPTURED_AT,
      ...overrides,
    });

    expect(describeAttendance(attendance, TODAY)).toBe(expected);
  });
});

describe('describeInsightFlags', () => {
  it.each<[string, Partial<InsightDto>]>([
    ['', {}],
    ['location missing', { lat: null, lng: null }],
    ['mock location reported', { isMocked: true }],
    ['received 23 Jan, 6:00 pm', { receivedAt: '2027-01-23T18:00:00' }],
  ])('returns "%s" for %j', (expected, overrides) => {
    const insight = buildInsight({
      ...FIX,
      createdAt: CAPTURED_AT,
      receivedAt: CAPTURED_AT,
      ...overrides,
    });

    expect(describeInsightFlags(insight)).toBe(expected);
  });
});

describe('describeVisit', () => {
  it.each<[string, Partial<TeamVisitDto>]>([
    [
      '9:04 am · at the store',
      { ...FIX, partyLat: 13.0828, partyLng: 80.2707 },
    ],
    [
      '9:04 am · 1.1 km from the store',
      { ...FIX, partyLat: 13.0927, partyLng: 80.2707 },
    ],
    ['9:04 am', FIX],
    ['9:04 am · mock location reported', { ...FIX, isMocked: true }],
    ['9:04 am · not on the plan', { ...FIX, isUnplanned: true }],
    ['9:04 am · location missing', {}],
    ['9:04 am · Shop closed', { status: 'skipped', reason: 'Shop closed' }],
    [
      '9:04 am · moved to 23 Jan',
      { status: 'rescheduled', rescheduledToDate: '2027-01-23' },
    ],
    ['22 Jan, 8:00 am', { ...FIX, statusChangedAt: '2027-01-22T08:00:00' }],
    ['Stop 4', { status: 'planned', slot: 4 }],
  ])('returns "%s" for %j', (expected, overrides) => {
    const visit = buildTeamVisit({
      date: TODAY,
      status: 'done',
      statusChangedAt: CAPTURED_AT,
      ...overrides,
    });

    expect(describeVisit(visit)).toBe(expected);
  });
});

describe('describeLastOnline', () => {
  it.each([
    ['2027-01-21T08:40:00', 'online 8:40 am'],
    ['2027-01-20T23:59:00', 'online yesterday'],
    ['2027-01-14T10:00:00', 'online 14 Jan'],
    [null, 'never signed in'],
  ])('describes %s as "%s"', (lastSeenAt, expected) => {
    expect(describeLastOnline(lastSeenAt, TODAY)).toBe(expected);
  });
});
