import { formatVisitCount, visitText } from '../../locales/visits';
import { formatDate, type DateStyle } from '../../utils/dateFormat';
import { getMonth, type BusinessDate } from '../../utils/dates';
import { groupBy } from '../../utils/groupBy';
import { joinCaption } from '../../utils/text';
import type { Omission, PlanChange } from './PlanEditor';

const MAX_OMISSION_LINES = 3;

/** "Thu, 21 Jan", "21 – 23 Jan" or "29 Jan – 2 Feb", for `dates` in ascending order. */
export function formatDateSpan(
  dates: readonly BusinessDate[],
  singleDateStyle: DateStyle = 'weekdayDayMonth',
): string {
  const from = dates.at(0);
  const to = dates.at(-1);
  if (!from || !to) {
    return '';
  }
  if (from === to) {
    return formatDate(from, singleDateStyle);
  }
  return `${formatDate(from, getMonth(from) === getMonth(to) ? 'day' : 'dayMonth')} – ${formatDate(to)}`;
}

export function formatAddedDates({ addedVisits }: PlanChange): string {
  return formatDateSpan(addedVisits.map((visit) => visit.date));
}

export function appendOmissionCount(
  message: string,
  { omissions }: PlanChange,
): string {
  return joinCaption(
    message,
    omissions.length > 0 && visitText.omission.suffix(omissions.length),
  );
}

/** One line for each date and reason. */
export function describeOmissions(omissions: readonly Omission[]): string[] {
  const omissionsByReason = groupBy(omissions, ({ reason, date }) =>
    visitText.omission.reason[reason](formatDate(date)),
  );
  const lines = Array.from(omissionsByReason, ([reason, group]) =>
    visitText.omission.line(
      group.length <= 2
        ? group.map((omission) => omission.partyName).join(', ')
        : formatVisitCount(group.length),
      reason,
    ),
  );
  return lines.length <= MAX_OMISSION_LINES
    ? lines
    : [
        ...lines.slice(0, MAX_OMISSION_LINES),
        visitText.omission.more(lines.length - MAX_OMISSION_LINES),
      ];
}

/** Why the change of a single visit is refused, or undefined when it is accepted. */
export function describeRefusal({
  omissions: [omission],
}: PlanChange): string | undefined {
  return omission && visitText.refusal[omission.reason];
}
