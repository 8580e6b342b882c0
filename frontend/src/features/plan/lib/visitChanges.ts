import {
  createPlannedVisit,
  type VisitParty,
} from '../../../domain/visits/createPlannedVisit';
import { listStops, type Plan } from '../../../domain/visits/plan';
import { PlanEditor, type PlanChange } from '../../../domain/visits/PlanEditor';
import { isPlanned } from '../../../domain/visits/visitStatus';
import type { VisitFields } from '../../../services/sync/recordTypes';
import type { BusinessDate } from '../../../utils/dates';
import { listSeriesDates, type Recurrence } from './recurrence';
import {
  addOccurrences,
  createSeriesFields,
  listFollowingVisits,
  NO_SERIES,
  type SeriesScope,
} from './series';

interface Schedule {
  date: BusinessDate;
  recurrence: Recurrence;
  /** Null puts a new visit last, and keeps the position of an edited one. */
  slot: number | null;
}

interface AddRequest extends Schedule {
  parties: readonly VisitParty[];
  /** Whether visits that exceed the day's capacity start on the following working days. */
  shouldOverflow?: boolean;
}

interface EditRequest extends Schedule {
  party: VisitParty;
  scope: SeriesScope;
}

export function addVisits(
  plan: Plan,
  { parties, date, recurrence, slot, shouldOverflow = false }: AddRequest,
): PlanChange {
  const editor = new PlanEditor(plan);
  for (const party of parties) {
    const startDate = shouldOverflow
      ? editor.findDateWithCapacity(date, party.partyId)
      : date;
    const template = { ...party, ...createSeriesFields(recurrence, startDate) };
    addOccurrences(
      editor,
      template,
      listSeriesDates(startDate, recurrence, plan.today),
      slot,
    );
  }
  return editor.buildChange();
}

/** When the change to `visit` itself is refused, the write is empty and the only omission gives the reason. */
export function editVisit(
  plan: Plan,
  visit: VisitFields,
  request: EditRequest,
): PlanChange {
  const editor = new PlanEditor(plan);
  const isAccepted = applyEdit(editor, visit, request);
  const change = editor.buildChange();
  return isAccepted ? change : { ...change, write: {} };
}

export function isEmptyChange({ write }: PlanChange): boolean {
  return !write.save?.length && !write.update?.length && !write.delete?.length;
}

export function deleteVisit(
  plan: Plan,
  visit: VisitFields,
  scope: SeriesScope,
): PlanChange {
  const editor = new PlanEditor(plan);
  editor.deleteVisit(visit);
  if (scope === 'following') {
    listFollowingVisits(plan, visit).forEach((following) =>
      editor.deleteVisit(following),
    );
  }
  return editor.buildChange();
}

export function reorderStops(
  plan: Plan,
  date: BusinessDate,
  stops: readonly VisitFields[],
): PlanChange {
  const editor = new PlanEditor(plan);
  editor.setStopOrder(date, stops);
  return editor.buildChange();
}

/** Inserts a finished visit before today's next stop. */
export function addUnplannedVisit(
  plan: Plan,
  party: VisitParty,
  doneFields: Partial<VisitFields>,
): PlanChange {
  const editor = new PlanEditor(plan);
  const nextIndex = listStops(plan, plan.today).findIndex(isPlanned);
  const visit = {
    ...createPlannedVisit(party, plan.today),
    ...doneFields,
    isUnplanned: true,
  };
  editor.addVisit(visit, nextIndex === -1 ? null : nextIndex + 1);
  return editor.buildChange();
}

function applyEdit(
  editor: PlanEditor,
  visit: VisitFields,
  { party, date, slot, recurrence, scope }: EditRequest,
): boolean {
  if (visit.seriesId !== null && scope === 'single') {
    // A series is extended with its last visit's party, so a visit to another party leaves it.
    const seriesFields = party.partyId === visit.partyId ? {} : NO_SERIES;
    return editor.updateVisit(visit, { ...party, ...seriesFields, date }, slot);
  }

  const followingVisits = listFollowingVisits(editor.plan, visit);
  if (date === visit.date && recurrence === visit.recurrence) {
    const isAccepted = editor.updateVisit(visit, party, slot);
    if (isAccepted) {
      followingVisits.forEach((following) =>
        editor.updateVisit(following, party, slot),
      );
    }
    return isAccepted;
  }

  // A new pattern replaces the following visits. They go first, because `date` may be the day of one of them.
  followingVisits.forEach((following) => editor.deleteVisit(following));
  const template = {
    ...party,
    ...createSeriesFields(recurrence, date, visit.seriesId),
  };
  const isAccepted = editor.updateVisit(visit, { ...template, date }, slot);
  if (isAccepted) {
    addOccurrences(
      editor,
      template,
      listSeriesDates(date, recurrence, editor.plan.today).slice(1),
      slot,
    );
  }
  return isAccepted;
}
