import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { type Visit, VisitStatus } from './visit.entity.js';

export const MAX_VISITS_PER_DAY = 30;

/** A visit that counts towards its day's limits. */
export type CountedVisit = Pick<Visit, 'id' | 'date' | 'partyId'>;

export interface VisitWrite {
  stored: Visit | null;
  record: Visit;
}

function isCounted(visit: Visit): boolean {
  return visit.deletedAt === null && visit.status !== VisitStatus.Rescheduled;
}

function wasCountedOnSameDay({ stored, record }: VisitWrite): boolean {
  return stored !== null && isCounted(stored) && stored.date === record.date;
}

/** Whether the write puts a party on a day, which is the only way to break a limit. */
export function isAddition(write: VisitWrite): boolean {
  const { stored, record } = write;
  return (
    isCounted(record) &&
    !(wasCountedOnSameDay(write) && stored?.partyId === record.partyId)
  );
}

function checkAddition(
  { date, partyId }: Visit,
  countedVisits: CountedVisit[],
): ApiException | null {
  const dayVisits = countedVisits.filter((visit) => visit.date === date);
  if (dayVisits.some((visit) => visit.partyId === partyId)) {
    return new ApiException(
      ErrorCode.DuplicateVisit,
      `Party ${partyId} already has a visit on ${date}`,
    );
  }
  if (dayVisits.length >= MAX_VISITS_PER_DAY) {
    return new ApiException(
      ErrorCode.DayFull,
      `${date} already has ${MAX_VISITS_PER_DAY} visits`,
    );
  }
  return null;
}

function isRescheduleTo(
  replacement: Visit,
  { stored, record }: VisitWrite,
): boolean {
  return (
    record.status === VisitStatus.Rescheduled &&
    stored?.status !== VisitStatus.Rescheduled &&
    record.partyId === replacement.partyId &&
    record.rescheduledToDate === replacement.date
  );
}

/**
 * Returns the errors, by visit id, of the writes that would exceed MAX_VISITS_PER_DAY or
 * give a party two visits on one day. Capacity is freed before any is taken, so the order
 * of a deletion and an addition does not matter.
 *
 * `storedVisits` holds the counted visits on the dates of the additions.
 */
export function checkDayLimits(
  writes: VisitWrite[],
  storedVisits: CountedVisit[],
): Map<string, ApiException> {
  const freedIds = new Set(
    writes
      .filter((write) => isAddition(write) || !isCounted(write.record))
      .map(({ record }) => record.id),
  );
  const countedVisits = storedVisits.filter(({ id }) => !freedIds.has(id));
  // A visit that only changes its party has priority over those that are new to the day.
  const additions = writes
    .filter(isAddition)
    .sort(
      (a, b) => Number(wasCountedOnSameDay(b)) - Number(wasCountedOnSameDay(a)),
    );

  const errors = new Map<string, ApiException>();
  for (const { record } of additions) {
    const error = checkAddition(record, countedVisits);
    if (!error) {
      countedVisits.push(record);
      continue;
    }
    errors.set(record.id, error);
    for (const original of writes.filter((write) =>
      isRescheduleTo(record, write),
    )) {
      errors.set(original.record.id, error);
    }
  }
  if (errors.size === 0) {
    return errors;
  }

  // A refused write frees nothing, so the others are checked again without it.
  const remainingWrites = writes.filter(({ record }) => !errors.has(record.id));
  return new Map([...errors, ...checkDayLimits(remainingWrites, storedVisits)]);
}
