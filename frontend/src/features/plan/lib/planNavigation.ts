import { router } from 'expo-router';

import { getToday, type BusinessDate } from '../../../utils/dates';
import type { PlanView } from './planParams';

/** Today is stored as no parameter, so that the screen follows it across midnight. */
function toParams(
  view: PlanView,
  date: BusinessDate,
): { view: PlanView; date: BusinessDate | undefined } {
  return { view, date: date === getToday() ? undefined : date };
}

/** Changes what the open Journey Plan shows. */
export function showPlanView(view: PlanView, date: BusinessDate): void {
  router.setParams(toParams(view, date));
}

/** Goes back to the Journey Plan, or replaces the current screen with it when it is not in the history. */
export function returnToPlan(view: PlanView, date: BusinessDate): void {
  router.dismissTo({ pathname: '/plan', params: toParams(view, date) });
}
