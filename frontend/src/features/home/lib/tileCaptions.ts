import type { StoreStatus } from '../../../domain/stores/storeStatus';
import type { VisitProgress } from '../../../domain/visits/visitStatus';
import { attendanceText } from '../../../locales/attendance';
import { homeText } from '../../../locales/home';
import type { AttendanceFields } from '../../../services/sync/recordTypes';
import type { Tone } from '../../../theme/themes';
import { formatDate } from '../../../utils/dateFormat';
import type { BusinessDate } from '../../../utils/dates';

export interface TileCaption {
  text: string;
  /** Set when the caption needs the user's attention. */
  tone?: Tone;
}

const { tiles } = homeText;

export function getTargetsCaption(
  distributorCount: number,
  behindPaceCount: number,
): TileCaption {
  if (distributorCount === 0) {
    return { text: tiles.noTargets };
  }
  return {
    text:
      behindPaceCount > 0 ? tiles.behindPace(behindPaceCount) : tiles.onPace,
  };
}

export function getPlanCaption({
  totalCount,
  plannedCount,
}: Pick<VisitProgress, 'totalCount' | 'plannedCount'>): TileCaption {
  if (totalCount === 0) {
    return { text: tiles.nothingPlanned };
  }
  return {
    text:
      plannedCount > 0 ? tiles.visitsLeft(plannedCount) : tiles.visitsFinished,
  };
}

export function getDashboardsCaption(
  activeCount: number,
  salesmanCount: number,
): TileCaption {
  return {
    text:
      salesmanCount > 0
        ? tiles.activeSalesmen(activeCount, salesmanCount)
        : tiles.noSalesmen,
  };
}

export function getCreditCaption(overLimitCount: number): TileCaption {
  return overLimitCount > 0
    ? { text: tiles.overLimit(overLimitCount), tone: 'danger' }
    : { text: tiles.withinLimit };
}

export function getStoresCaption(
  statuses: readonly StoreStatus[],
): TileCaption {
  const countStores = (status: StoreStatus): number =>
    statuses.filter((value) => value === status).length;
  if (statuses.includes('failed')) {
    return { text: tiles.storesFailed(countStores('failed')), tone: 'danger' };
  }
  if (statuses.includes('pending')) {
    return { text: tiles.storesPending(countStores('pending')) };
  }
  return {
    text: statuses.includes('rejected')
      ? tiles.storesRejected(countStores('rejected'))
      : tiles.noOpenStores,
  };
}

/** `records` are in ascending date order. */
export function getCalendarCaption(
  records: readonly Pick<AttendanceFields, 'date' | 'status'>[],
  today: BusinessDate,
): TileCaption {
  const nextDayOff = records.find(({ date }) => date > today);
  return {
    text: nextDayOff
      ? tiles.nextDayOff(
          attendanceText.status[nextDayOff.status],
          formatDate(nextDayOff.date),
        )
      : tiles.noDayOff,
  };
}
