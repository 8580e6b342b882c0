import { formatVisitDistance } from '../../../domain/visits/visitDistance';
import { teamText } from '../../../locales/team';
import type {
  AttendanceDto,
  InsightDto,
  TeamVisitDto,
} from '../../../services/api/generatedApi';
import {
  formatDate,
  formatDateTime,
  formatTime,
} from '../../../utils/dateFormat';
import {
  countDaysBetween,
  toBusinessDate,
  type BusinessDate,
  type Timestamp,
} from '../../../utils/dates';
import { hasCoordinates } from '../../../utils/geo';
import { joinCaption } from '../../../utils/text';

const LATE_ARRIVAL_MS = 60 * 60 * 1000;

const { flags } = teamText;

/** Times on `referenceDate` are shown without their date. */
export function describeAttendance(
  attendance: AttendanceDto,
  referenceDate: BusinessDate,
): string {
  const { date, markedAt, receivedAt } = attendance;
  const isPlannedAhead = markedAt === null || toBusinessDate(markedAt) < date;
  return joinCaption(
    isPlannedAhead &&
      date !== referenceDate &&
      teamText.feed.forDate(formatDate(date, 'weekdayDayMonth')),
    markedAt && formatDateTime(markedAt, referenceDate),
    attendance.locationMissing && flags.locationMissing,
    attendance.isMocked && flags.mockLocation,
    markedAt && describeLateArrival(markedAt, receivedAt),
  );
}

/** Empty when there is nothing to note. */
export function describeInsightFlags(insight: InsightDto): string {
  const { isMocked, createdAt, receivedAt } = insight;
  return joinCaption(
    !hasCoordinates(insight) && flags.locationMissing,
    isMocked && flags.mockLocation,
    describeLateArrival(createdAt, receivedAt),
  );
}

// A visit has no late-arrival note, because a later reorder of its day also moves its receivedAt.
export function describeVisit(visit: TeamVisitDto): string {
  const time =
    visit.statusChangedAt && formatDateTime(visit.statusChangedAt, visit.date);
  switch (visit.status) {
    case 'planned':
      return teamText.member.stop(visit.slot);
    case 'rescheduled':
      return joinCaption(
        time,
        visit.rescheduledToDate &&
          teamText.member.movedTo(formatDate(visit.rescheduledToDate)),
      );
    case 'skipped':
      return joinCaption(time, visit.reason, describeVisitFix(visit));
    case 'done':
      return joinCaption(
        time,
        hasCoordinates(visit) ? describeVisitFix(visit) : flags.locationMissing,
        visit.isUnplanned && teamText.member.unplanned,
      );
  }
}

/** "online 9:04 am", "online yesterday" or "online 14 Jan". */
export function describeLastOnline(
  lastSeenAt: Timestamp | null,
  today: BusinessDate,
): string {
  if (lastSeenAt === null) {
    return teamText.neverOnline;
  }
  const elapsedDayCount = countDaysBetween(toBusinessDate(lastSeenAt), today);
  if (elapsedDayCount === 1) {
    return teamText.lastOnlineYesterday;
  }
  return teamText.lastOnline(
    elapsedDayCount === 0 ? formatTime(lastSeenAt) : formatDate(lastSeenAt),
  );
}

function describeVisitFix(visit: TeamVisitDto): string {
  return joinCaption(
    formatVisitDistance(visit, { lat: visit.partyLat, lng: visit.partyLng }),
    visit.isMocked && flags.mockLocation,
  );
}

function describeLateArrival(
  capturedAt: Timestamp,
  receivedAt: Timestamp,
): string | null {
  const isLate =
    Date.parse(receivedAt) - Date.parse(capturedAt) > LATE_ARRIVAL_MS;
  return isLate
    ? flags.receivedLate(formatDateTime(receivedAt, toBusinessDate(capturedAt)))
    : null;
}
