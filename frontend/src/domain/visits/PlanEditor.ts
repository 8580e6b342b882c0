import { MAX_VISITS_PER_DAY } from '../../services/api/inputLimits';
import type { RecordWrite, VisitFields } from '../../services/sync/recordTypes';
import { addDaysToDate, type BusinessDate } from '../../utils/dates';
import { findFirstFieldDay, type DayOffStatus } from '../../utils/workingDays';
import { listStops, type Plan } from './plan';
import { isStop } from './visitStatus';

type Conflict = 'pastDay' | 'dayFull' | 'alreadyPlanned';

export interface Omission {
  partyName: string;
  date: BusinessDate;
  reason: Conflict | DayOffStatus;
}

export interface PlanChange {
  write: RecordWrite<'visit'>;
  addedVisits: VisitFields[];
  /** Visits that could not be added or changed. */
  omissions: Omission[];
}

/**
 * Collects changes to a plan and turns them into one write. Every way of adding
 * or moving a visit goes through it, so the daily limit, the one visit per
 * party and the slot numbering are enforced in one module.
 */
export class PlanEditor {
  private readonly stopsByDate = new Map<BusinessDate, VisitFields[]>();
  private readonly editedDates = new Set<BusinessDate>();
  private readonly changesById = new Map<string, Partial<VisitFields>>();
  private readonly addedIds = new Set<string>();
  private readonly deletedIds: string[] = [];
  private readonly omissions: Omission[] = [];

  constructor(readonly plan: Plan) {}

  /** Inserts `visit` at `slot`, or last. On a conflict it records an omission and returns false. */
  addVisit(visit: VisitFields, slot: number | null = null): boolean {
    if (!this.validateVisit(visit)) {
      return false;
    }
    this.addedIds.add(visit.id);
    this.insertStop(visit, slot);
    return true;
  }

  /** Without `slot`, the visit keeps its position, or goes last on a new date. Conflicts are handled as in `addVisit`. */
  updateVisit(
    visit: VisitFields,
    changes: Partial<VisitFields>,
    slot: number | null = null,
  ): boolean {
    const updatedVisit = { ...visit, ...changes };
    if (isStop(updatedVisit) && !this.validateVisit(updatedVisit)) {
      return false;
    }
    const previousSlot = this.removeStop(visit);
    if (isStop(updatedVisit)) {
      this.insertStop(
        updatedVisit,
        slot ?? (updatedVisit.date === visit.date ? previousSlot : null),
      );
    }
    this.changesById.set(visit.id, changes);
    return true;
  }

  deleteVisit(visit: VisitFields): void {
    this.removeStop(visit);
    this.deletedIds.push(visit.id);
  }

  /** `stops` must be a permutation of the stops on `date`. */
  setStopOrder(date: BusinessDate, stops: readonly VisitFields[]): void {
    this.stopsByDate.set(date, stops.slice());
    this.editedDates.add(date);
  }

  recordOmission(omission: Omission): void {
    this.omissions.push(omission);
  }

  /** Returns `date`, or the first later day in the field, that has capacity or already has a visit to `partyId`. */
  findDateWithCapacity(date: BusinessDate, partyId: string): BusinessDate {
    let candidateDate = date;
    while (this.findConflict(candidateDate, partyId) === 'dayFull') {
      candidateDate = findFirstFieldDay(
        addDaysToDate(candidateDate, 1),
        this.plan.calendar,
      );
    }
    return candidateDate;
  }

  /** Numbers the stops of every edited day from 1. Past days keep their slots, because only their statuses may change. */
  buildChange(): PlanChange {
    const addedVisits: VisitFields[] = [];
    const changesById = new Map(this.changesById);
    const dates = [...this.editedDates]
      .filter((date) => date >= this.plan.today)
      .sort();
    for (const date of dates) {
      this.getStops(date).forEach((stop, index) => {
        // A day can exceed the limit locally when a second phone filled it first.
        const slot = Math.min(index + 1, MAX_VISITS_PER_DAY);
        if (this.addedIds.has(stop.id)) {
          addedVisits.push({ ...stop, slot });
        } else if (stop.slot !== slot) {
          changesById.set(stop.id, { ...changesById.get(stop.id), slot });
        }
      });
    }
    const update = Array.from(changesById, ([key, changes]) => ({
      key,
      changes,
    }));
    return {
      write: { save: addedVisits, update, delete: this.deletedIds },
      addedVisits,
      omissions: this.omissions,
    };
  }

  private validateVisit(visit: VisitFields): boolean {
    const reason = this.findConflict(visit.date, visit.partyId, visit.id);
    if (reason) {
      this.recordOmission({
        partyName: visit.partyName,
        date: visit.date,
        reason,
      });
    }
    return reason === null;
  }

  private findConflict(
    date: BusinessDate,
    partyId: string,
    visitId?: string,
  ): Conflict | null {
    if (date < this.plan.today) {
      return 'pastDay';
    }
    const stops = this.getStops(date);
    if (stops.some((stop) => stop.partyId === partyId && stop.id !== visitId)) {
      return 'alreadyPlanned';
    }
    const isOnDay = stops.some((stop) => stop.id === visitId);
    return !isOnDay && stops.length >= MAX_VISITS_PER_DAY ? 'dayFull' : null;
  }

  private insertStop(visit: VisitFields, slot: number | null): void {
    const stops = this.getStops(visit.date);
    stops.splice(slot === null ? stops.length : slot - 1, 0, visit);
    this.editedDates.add(visit.date);
  }

  /** Returns the position that `visit` had, from 1. */
  private removeStop(visit: VisitFields): number {
    const stops = this.getStops(visit.date);
    this.setStopOrder(
      visit.date,
      stops.filter((stop) => stop.id !== visit.id),
    );
    return stops.findIndex((stop) => stop.id === visit.id) + 1;
  }

  private getStops(date: BusinessDate): VisitFields[] {
    const stops = this.stopsByDate.get(date) ?? listStops(this.plan, date);
    this.stopsByDate.set(date, stops);
    return stops;
  }
}
