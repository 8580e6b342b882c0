import type { EntityManager } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { getCaptureDate, getToday } from '../common/dates.js';
import {
  ApiException,
  requireApiException,
} from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import { notifyManager } from '../records/notify-manager.js';
import {
  checkDayLimits,
  type CountedVisit,
  isAddition,
  type VisitWrite,
} from './day-limits.js';
import type { VisitChangeDto } from './dto/save-visits.dto.js';
import { loadPartyNames } from './party-names.js';
import { toVisitContent, visitWriter } from './visit-writer.js';
import { Visit, VisitStatus } from './visit.entity.js';

export type VisitOutcome = Visit | ApiException;

const findCountedVisits = defineQuery<
  CountedVisit,
  [userId: string, dates: string[]]
>((manager) =>
  selectProperties(manager, Visit, 'visit', ['id', 'date', 'partyId'])
    .where('visit.userId = $1 AND visit.date = ANY($2)')
    .andWhere(
      `visit.deletedAt IS NULL AND visit.status <> '${VisitStatus.Rescheduled}'`,
    ),
);

/** A tombstone has an empty partyName when its creation never arrived. */
function needsPartyName(change: VisitChangeDto, stored: Visit | null): boolean {
  return (
    !change.isDeleted &&
    (!stored?.partyName ||
      stored.partyId !== change.partyId ||
      stored.partyType !== change.partyType)
  );
}

function assertNotDoneInAdvance(
  { status, statusChangedAt, date, isDeleted }: VisitChangeDto,
  timeZone: string,
): void {
  if (status !== VisitStatus.Done || isDeleted) {
    return;
  }
  const captureDate = statusChangedAt
    ? getCaptureDate(statusChangedAt)
    : getToday(timeZone);
  if (date > captureDate) {
    throw new ApiException(
      ErrorCode.FutureVisitDone,
      `A visit dated ${date} cannot be marked done on ${captureDate}`,
    );
  }
}

/** Saves the writes that keep within the day limits, and returns the errors of the others by visit id. */
async function saveWithinDayLimits(
  manager: EntityManager,
  user: AuthenticatedUser,
  writes: VisitWrite[],
): Promise<Map<string, ApiException>> {
  const additionDates = new Set(
    writes.filter(isAddition).map(({ record }) => record.date),
  );
  const countedVisits =
    additionDates.size > 0
      ? await findCountedVisits(manager, user.id, [...additionDates])
      : [];
  const errors = checkDayLimits(writes, countedVisits);

  const records = writes
    .map(({ record }) => record)
    .filter(({ id }) => !errors.has(id));
  if (records.length > 0) {
    await visitWriter.saveRecords(manager, records);
    await notifyManager(manager, user);
  }
  return errors;
}

/** Applies or refuses each change, with a fixed number of queries. Outcomes are in the order of `changes`. */
export async function applyVisitChanges(
  manager: EntityManager,
  user: AuthenticatedUser,
  changes: VisitChangeDto[],
  timeZone: string,
): Promise<VisitOutcome[]> {
  const states = await visitWriter.lockRecords(
    manager,
    user.id,
    changes.map(({ id }) => id),
  );
  const getPartyName = await loadPartyNames(
    manager,
    user.id,
    changes.filter((change, index) =>
      needsPartyName(change, states[index].stored),
    ),
  );

  const writes: VisitWrite[] = [];
  const outcomes: VisitOutcome[] = [];
  for (const [index, change] of changes.entries()) {
    const { baseRevision, isDeleted } = change;
    const { stored } = states[index];
    try {
      const { record, isReplay } = states[index].resolveChange({
        baseRevision,
        isDeleted,
        content: toVisitContent(change),
      });
      if (!isReplay) {
        assertNotDoneInAdvance(change, timeZone);
        if (needsPartyName(change, stored)) {
          record.partyName = getPartyName(change);
        }
        writes.push({ stored, record });
      }
      outcomes.push(record);
    } catch (error) {
      outcomes.push(requireApiException(error));
    }
  }

  const limitErrors = await saveWithinDayLimits(manager, user, writes);
  return changes.map(({ id }, index) => limitErrors.get(id) ?? outcomes[index]);
}
