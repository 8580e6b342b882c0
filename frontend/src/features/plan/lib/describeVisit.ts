import type { Party } from '../../../domain/territory/party';
import {
  appendOmissionCount,
  formatAddedDates,
} from '../../../domain/visits/describeChange';
import type { PlanChange } from '../../../domain/visits/PlanEditor';
import { formatVisitDistance } from '../../../domain/visits/visitDistance';
import { calculateVisitProgress } from '../../../domain/visits/visitStatus';
import { planText } from '../../../locales/plan';
import { territoryText } from '../../../locales/territory';
import type { VisitFields } from '../../../services/sync/recordTypes';
import {
  formatDate,
  formatDateTime,
  formatRelativeDate,
} from '../../../utils/dateFormat';
import { getMonth, type BusinessDate } from '../../../utils/dates';
import {
  findDistanceKm,
  formatDistance,
  type Coordinates,
} from '../../../utils/geo';
import { groupBy } from '../../../utils/groupBy';
import { joinCaption } from '../../../utils/text';

/** The second line of a visit's row. `origin` is the user's position. */
export function describeVisit(
  visit: VisitFields,
  party: Party | null,
  origin: Coordinates | null,
): string {
  const stockistLabel =
    visit.partyType === 'stockist' && territoryText.stockist;
  switch (visit.status) {
    case 'done':
      return joinCaption(
        visit.statusChangedAt &&
          formatDateTime(visit.statusChangedAt, visit.date),
        (party && formatVisitDistance(visit, party)) ?? stockistLabel,
        visit.isUnplanned && planText.row.unplanned,
      );
    case 'skipped':
      return joinCaption(visit.reason);
    case 'rescheduled':
      return joinCaption(
        visit.rescheduledToDate &&
          planText.row.movedTo(
            formatDate(visit.rescheduledToDate, 'weekdayDayMonth'),
          ),
      );
    case 'planned': {
      const distanceKm = party && findDistanceKm(origin, party);
      return joinCaption(
        distanceKm !== null && formatDistance(distanceKm),
        party?.retailer && territoryText.retailerClass(party.retailer.class),
        stockistLabel,
        party?.retailer?.lastStockLevel === 'out' && planText.row.outOfStock,
        visit.recurrence !== 'none' &&
          planText.series.recurrence[visit.recurrence],
      );
    }
  }
}

/** "Daily Fresh · Today" */
export function formatVisitSubject(
  { partyName, date }: VisitFields,
  today: BusinessDate,
): string {
  return joinCaption(
    partyName,
    formatRelativeDate(date, today, 'weekdayDayMonth'),
  );
}

/** "2 of 7 done", or "7 visits planned" for a future day. */
export function formatDayProgress(
  visits: readonly VisitFields[],
  date: BusinessDate,
  today: BusinessDate,
): string {
  const { doneCount, totalCount } = calculateVisitProgress(visits);
  return date > today || totalCount === 0
    ? planText.plannedCount(totalCount)
    : planText.progress(doneCount, totalCount);
}

/** "5 visits: 21, 28 Jan · 4, 11, 18 Feb", or undefined without dates. */
export function formatSeriesPreview(
  visitDates: readonly BusinessDate[],
): string | undefined {
  const months = Array.from(
    groupBy([...new Set(visitDates)], getMonth),
    ([month, dates]) =>
      `${dates.map((date) => formatDate(date, 'day')).join(', ')} ${formatDate(month, 'month')}`,
  );
  return months.length === 0
    ? undefined
    : planText.series.preview(visitDates.length, joinCaption(...months));
}

/** "12 visits planned for 21 – 22 Jan · 1 left out" */
export function describeAddition(change: PlanChange): string {
  return appendOmissionCount(
    planText.added(change.addedVisits.length, formatAddedDates(change)),
    change,
  );
}
