import { toRetailerParty } from '../../../../domain/territory/party';
import {
  createPlannedVisit,
  toVisitParty,
} from '../../../../domain/visits/createPlannedVisit';
import type { Plan } from '../../../../domain/visits/plan';
import {
  PlanEditor,
  type PlanChange,
} from '../../../../domain/visits/PlanEditor';
import type { SuggestedDay } from './suggestVisits';

/** Appends the drafted stops to their days. `plan` may have changed since the draft, so each is validated again. */
export function acceptSuggestions(
  plan: Plan,
  days: readonly SuggestedDay[],
): PlanChange {
  const editor = new PlanEditor(plan);
  for (const { date, stops } of days) {
    for (const stop of stops) {
      editor.addVisit(
        createPlannedVisit(toVisitParty(toRetailerParty(stop)), date),
      );
    }
  }
  return editor.buildChange();
}
