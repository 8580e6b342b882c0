import { planText } from '../../../../locales/plan';
import { territoryText } from '../../../../locales/territory';
import { joinCaption } from '../../../../utils/text';
import type { SuggestionReason } from './priority';
import type { SuggestedStop } from './suggestVisits';

const text = planText.suggest.reason;

/** "Class A · 5 days overdue · No order this month" */
export function describeReason({
  class: retailerClass,
  reason,
}: SuggestedStop): string {
  return joinCaption(
    territoryText.retailerClass(retailerClass),
    reason.isOutOfStock && planText.row.outOfStock,
    describeGap(reason),
    reason.isNotBilled && text.notBilled,
  );
}

function describeGap({ overdueDays }: SuggestionReason): string {
  if (overdueDays === null) {
    return text.neverVisited;
  }
  if (overdueDays === 0) {
    return text.due;
  }
  return overdueDays > 0 ? text.overdue(overdueDays) : text.dueIn(-overdueDays);
}
