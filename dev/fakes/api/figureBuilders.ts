import type {
  AttendanceDto,
  DistributorType,
  InsightDto,
  OrderDto,
  TargetDto,
  TeamAttendanceDto,
  TeamFeedItemDto,
  TeamMemberDto,
  TeamVisitDto,
} from '../../../frontend/src/services/api/generatedApi';
import { getToday } from '../../../frontend/src/utils/dates';
import { buildTarget, buildVisit } from './builders';

/** The distributor's id and code are its `name`. */
export function buildDistributorTarget(
  name: string,
  {
    type = 'DD',
    ...overrides
  }: Partial<TargetDto> & { type?: DistributorType } = {},
): TargetDto {
  return buildTarget({
    distributor: { id: name, code: name, name, type },
    ...overrides,
  });
}

export function buildOrder(
  number: string,
  overrides: Partial<OrderDto> = {},
): OrderDto {
  return {
    id: number,
    number,
    distributorId: 'distributor-1',
    value: 1000,
    status: 'open',
    date: getToday(),
    ...overrides,
  };
}

/** The member's id is their `name`. */
export function buildTeamMember(
  name: string,
  overrides: Partial<TeamMemberDto> = {},
): TeamMemberDto {
  return {
    id: name,
    name,
    lastSeenAt: null,
    attendance: null,
    visitCount: 0,
    doneVisitCount: 0,
    skippedVisitCount: 0,
    insightCount: 0,
    outOfStockCount: 0,
    targetValue: 1000,
    achievedValue: 0,
    ...overrides,
  };
}

/** The member's id is their `name`. */
export function buildTeamAttendance(
  name: string,
  overrides: Partial<TeamAttendanceDto> = {},
): TeamAttendanceDto {
  return {
    id: name,
    name,
    joinDate: null,
    deactivationDate: null,
    presentDayCount: 0,
    workingDayCount: 0,
    records: [],
    ...overrides,
  };
}

export function buildTeamVisit(
  overrides: Partial<TeamVisitDto> = {},
): TeamVisitDto {
  return { ...buildVisit(), partyLat: null, partyLng: null, ...overrides };
}

export function buildFeedItem(
  userName: string,
  record: AttendanceDto | InsightDto,
): TeamFeedItemDto {
  const { id, date, receivedAt } = record;
  const item = { id, date, receivedAt, userName, userId: userName };
  return 'text' in record
    ? { ...item, kind: 'insight', insight: record, attendance: null }
    : { ...item, kind: 'attendance', insight: null, attendance: record };
}
