import type { Downloader } from '../sync/Downloader';
import type { DateRange } from '../../utils/dates';
import type { DatedRecordType, RecordType } from '../sync/recordTypes';
import {
  ApiRequestError,
  createClientError,
  SIGNED_OUT_ERROR,
  type ApiError,
} from './apiError';
import { api } from './generatedApi';
import type { QueryContext } from './queryContext';

const TAG_BY_RECORD_TYPE = {
  attendance: 'attendance',
  visit: 'visits',
  insight: 'insights',
  store: 'stores',
} as const;

async function runDownload<Data>(
  extra: unknown,
  download: (downloader: Downloader) => Promise<Data>,
): Promise<{ data: NonNullable<Data> | null } | { error: ApiError }> {
  const services = (extra as QueryContext).getUserServices();
  if (!services) {
    return { error: SIGNED_OUT_ERROR };
  }
  try {
    return { data: (await download(services.downloader)) ?? null };
  } catch (error) {
    if (error instanceof ApiRequestError) {
      return { error: error.apiError };
    }
    services.reportError(error);
    return { error: createClientError('STORAGE_FAILED', String(error)) };
  }
}

/**
 * Downloads of the user's own records. The records go to the sync engine's store;
 * these endpoints add the request state, deduplication, polling and invalidation.
 */
export const recordsApi = api.injectEndpoints({
  endpoints: (build) => ({
    downloadRecentRecords: build.query<unknown, RecordType>({
      queryFn: (type, { extra }) =>
        runDownload(extra, (downloader) =>
          downloader.downloadRecentRecords(type),
        ),
      providesTags: (_data, _error, type) => [TAG_BY_RECORD_TYPE[type]],
    }),
    downloadRange: build.query<unknown, DateRange & { type: DatedRecordType }>({
      queryFn: ({ type, ...range }, { extra }) =>
        runDownload(extra, (downloader) =>
          downloader.downloadRange(type, range),
        ),
      providesTags: (_data, _error, { type }) => [TAG_BY_RECORD_TYPE[type]],
    }),
    downloadStore: build.query<unknown, string>({
      queryFn: (storeId, { extra }) =>
        runDownload(extra, (downloader) => downloader.downloadStore(storeId)),
    }),
    /** Takes a cursor and resolves to the next one. */
    downloadInsightPage: build.query<string | null, string>({
      queryFn: (cursor, { extra }) =>
        runDownload(extra, (downloader) =>
          downloader.downloadInsightPage(cursor),
        ),
      providesTags: ['insights'],
    }),
  }),
});
