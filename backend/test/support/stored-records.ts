/** Inserts field records directly, so that read tests can set any date and arrival time. */
import { randomUUID } from 'node:crypto';
import {
  Attendance,
  AttendanceStatus,
} from '../../src/attendance/attendance.entity.js';
import { Insight, InsightType } from '../../src/insights/insight.entity.js';
import {
  PartyType,
  Visit,
  VisitStatus,
} from '../../src/visits/visit.entity.js';
import type { Values } from './territory.js';
import type { TestServer } from './test-server.js';

const UTC_OFFSET_MINUTES = 330;

/** The instant of a `YYYY-MM-DDTHH:mm` time in the test company's zone. */
export function parseCompanyTime(localTime: string): Date {
  return new Date(`${localTime}:00+05:30`);
}

export function insertAttendance(
  server: TestServer,
  values: Values<Attendance, 'userId' | 'date'>,
): Promise<Attendance> {
  const markedAt = parseCompanyTime(`${values.date}T09:00`);
  return server.database.save(Attendance, {
    status: AttendanceStatus.Present,
    markedAt,
    receivedAt: markedAt,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    ...values,
  });
}

export function insertVisit(
  server: TestServer,
  values: Values<Visit, 'userId' | 'date'>,
): Promise<Visit> {
  return server.database.save(Visit, {
    partyType: PartyType.Retailer,
    partyId: randomUUID(),
    partyName: 'Lakshmi Provisions',
    slot: 1,
    status: VisitStatus.Done,
    statusChangedAt: parseCompanyTime(`${values.date}T11:00`),
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    ...values,
  });
}

/** The type is stock when `values` has a stockLevel, and otherwise feedback. */
export function insertInsight(
  server: TestServer,
  values: Values<Insight, 'userId' | 'date'>,
): Promise<Insight> {
  const createdAt = parseCompanyTime(`${values.date}T12:00`);
  return server.database.save(Insight, {
    type: values.stockLevel ? InsightType.Stock : InsightType.Feedback,
    text: 'Wants a delivery before Sunday',
    createdAt,
    receivedAt: createdAt,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    ...values,
  });
}
