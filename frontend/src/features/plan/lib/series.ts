import {
  createPlannedVisit,
  type VisitParty,
} from '../../../domain/visits/createPlannedVisit';
import type { Plan } from '../../../domain/visits/plan';
import { PlanEditor, type PlanChange } from '../../../domain/visits/PlanEditor';
import { isPlanned } from '../../../domain/visits/visitStatus';
import { createRecordId } from '../../../services/sync/createRecordId';
import type {
  LocalVisit,
  VisitFields,
} from '../../../services/sync/recordTypes';
import { getMonth, type BusinessDate } from '../../../utils/dates';
import { listSeriesDates, type Recurrence } from './recurrence';

export type SeriesScope = 'single' | 'following';

type SeriesFields = Pick<
  VisitFields,
  'recurrence' | 'seriesId' | 'seriesStartDate'
>;

export const NO_SERIES: SeriesFields = {
  recurrence: 'none',
  seriesId: null,
  seriesStartDate: null,
};

export function createSeriesFields(
  recurrence: Recurrence,
  startDate: BusinessDate,
  seriesId: string | null = null,
): SeriesFields {
  return recurrence === 'none'
    ? NO_SERIES
    : {
        recurrence,
        seriesId: seriesId ?? createRecordId(),
        seriesStartDate: startDate,
      };
}

/** Adds a visit like `template` on each of `dates`. A series omits days marked Leave, Holiday or Week-off. */
export function addOccurrences(
  editor: PlanEditor,
  template: VisitParty & SeriesFields,
  dates: readonly BusinessDate[],
  slot: number | null,
): void {
  const { partyName, recurrence, seriesId, seriesStartDate } = template;
  for (const date of dates) {
    const status = editor.plan.calendar.attendanceByDate[date]?.status;
    if (recurrence !== 'none' && status && status !== 'present') {
      editor.recordOmission({ partyName, date, reason: status });
    } else {
      editor.addVisit(
        {
          ...createPlannedVisit(template, date),
          recurrence,
          seriesId,
          seriesStartDate,
        },
        slot,
      );
    }
  }
}

/** The planned visits of the same series after `visit`. */
export function listFollowingVisits(
  plan: Plan,
  visit: VisitFields,
): LocalVisit[] {
  if (visit.seriesId === null) {
    return [];
  }
  return plan.visits.filter(
    (other) =>
      other.seriesId === visit.seriesId &&
      other.date > visit.date &&
      isPlanned(other),
  );
}

/** Returns the last visit of each series that is in its last month. */
export function listEndingSeries(plan: Plan): LocalVisit[] {
  const lastVisitBySeriesId = new Map<string, LocalVisit>();
  for (const visit of plan.visits) {
    if (
      visit.seriesId !== null &&
      visit.date > (lastVisitBySeriesId.get(visit.seriesId)?.date ?? '')
    ) {
      lastVisitBySeriesId.set(visit.seriesId, visit);
    }
  }
  return [...lastVisitBySeriesId.values()].filter(
    (visit) => getMonth(visit.date) === getMonth(plan.today),
  );
}

/** Continues each series from next month on, so visits that the user deleted this month stay deleted. */
export function extendSeries(
  plan: Plan,
  lastVisits: readonly VisitFields[],
): PlanChange {
  const editor = new PlanEditor(plan);
  for (const visit of lastVisits) {
    const dates = listSeriesDates(
      visit.seriesStartDate ?? visit.date,
      visit.recurrence,
      plan.today,
    );
    addOccurrences(
      editor,
      visit,
      dates.filter((date) => getMonth(date) > getMonth(visit.date)),
      null,
    );
  }
  return editor.buildChange();
}
