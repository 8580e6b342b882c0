import type { VisitFields } from '../../services/sync/recordTypes';
import {
  addDaysToDate,
  type BusinessDate,
  type Timestamp,
} from '../../utils/dates';
import { groupBy } from '../../utils/groupBy';
import { findFirstFieldDay } from '../../utils/workingDays';
import { createPlannedVisit } from './createPlannedVisit';
import type { Plan } from './plan';
import { PlanEditor, type PlanChange } from './PlanEditor';

interface RescheduleRequest {
  visits: readonly VisitFields[];
  /** The new date of the first day's visits. Each further day moves to the next day in the field, so routes are not mixed. */
  date: BusinessDate;
  /** Whether visits that exceed the day's capacity go to the following working days. */
  shouldOverflow: boolean;
  statusChangedAt: Timestamp;
}

/** Each visit gets a planned copy on the new date. A visit whose copy is refused stays planned. */
export function rescheduleVisits(
  plan: Plan,
  { visits, date, shouldOverflow, statusChangedAt }: RescheduleRequest,
): PlanChange {
  const editor = new PlanEditor(plan);
  let dayDate = date;
  for (const dayVisits of groupBy(visits, (visit) => visit.date).values()) {
    for (const visit of dayVisits) {
      const newDate = shouldOverflow
        ? editor.findDateWithCapacity(dayDate, visit.partyId)
        : dayDate;
      if (editor.addVisit(createPlannedVisit(visit, newDate))) {
        editor.updateVisit(visit, {
          status: 'rescheduled',
          rescheduledToDate: newDate,
          statusChangedAt,
        });
      }
    }
    dayDate = findFirstFieldDay(addDaysToDate(dayDate, 1), plan.calendar);
  }
  return editor.buildChange();
}
