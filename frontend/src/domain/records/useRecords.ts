import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';
import type { QueryResult } from '../../services/api/queryResult';
import { recordsApi } from '../../services/api/recordsApi';
import { toWholeMonths } from '../../services/sync/recordRanges';
import type { DateRange } from '../../utils/dates';
import {
  isDatedRecordType,
  type LocalRecord,
  type RecordType,
} from '../../services/sync/recordTypes';
import { useFallbackPollingInterval } from '../queries/usePollingInterval';
import { useQueryResult } from '../queries/useQueryResult';
import { useAppSelector } from '../useAppStore';
import { selectRecords, selectRecordsInRange } from './recordSelectors';

/**
 * The user's own records, including unsynced ones. A range that starts before the history
 * kept on the phone is downloaded on demand. An empty list is `data` only once it was downloaded.
 */
export function useRecords<Type extends RecordType>(
  type: Type,
  range?: DateRange,
): QueryResult<readonly LocalRecord<Type>[]> {
  const records = useAppSelector(
    (state) =>
      range
        ? selectRecordsInRange(state, type, range)
        : selectRecords(state, type),
    shallowEqual,
  );
  const download = useAppSelector((state) => state.records.downloads[type]);
  const isOlderRange =
    isDatedRecordType(type) &&
    range !== undefined &&
    range.from < (download?.startDate ?? '');

  const recentQuery = recordsApi.useDownloadRecentRecordsQuery(type, {
    pollingInterval: useFallbackPollingInterval(),
  });
  const olderQuery = recordsApi.useDownloadRangeQuery(
    isOlderRange ? { type, ...toWholeMonths(range) } : skipToken,
  );

  const fetchedAtMs = isOlderRange
    ? olderQuery.fulfilledTimeStamp
    : download?.fetchedAtMs;
  const hasData = fetchedAtMs !== undefined || records.length > 0;
  return useQueryResult(
    isOlderRange ? olderQuery : recentQuery,
    hasData ? records : undefined,
    fetchedAtMs,
  );
}
