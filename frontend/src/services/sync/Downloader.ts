import { splitIntoBatches } from '../../utils/batches';
import {
  toBusinessDate,
  type BusinessDate,
  type DateRange,
} from '../../utils/dates';
import { isObject } from '../../utils/json';
import { ApiRequestError, SIGNED_OUT_ERROR } from '../api/apiError';
import { getRequestUrl } from '../api/getRequestUrl';
import {
  createUnexpectedBodyError,
  DOWNLOAD_TIMEOUT_MS,
  type HttpClient,
  type HttpRequest,
} from '../api/HttpClient';
import type { Download, DownloadLog } from './DownloadLog';
import { getDefinition } from './recordFields';
import { getHistoryStartDate, listRecentRanges } from './recordRanges';
import type { RecordStore } from './RecordStore';
import type { DatedRecordType, RecordType, ServerRecord } from './recordTypes';
import { applyDownload } from './serverTransitions';
import type { SyncClock } from './syncClock';

const DATED_LIST_URLS: Record<DatedRecordType, string> = {
  attendance: '/attendance',
  visit: '/visits',
};
const INSIGHT_PAGE_SIZE = 200;
// A save by the user waits for one batch at most.
const MERGE_BATCH_SIZE = 500;

export interface DownloaderOptions {
  httpClient: HttpClient;
  recordStore: RecordStore;
  downloadLog: DownloadLog;
  clock: SyncClock;
}

interface RecordList<Type extends RecordType> {
  records: ServerRecord<Type>[];
  nextCursor: string | null;
  etag: string | null;
}

type ListState = Omit<Download, 'fetchedAtMs'>;

/** Merges the server's copies into `RecordStore`. A failed request rejects with `ApiRequestError`. */
export class Downloader {
  constructor(private readonly options: DownloaderOptions) {}

  /** Downloads the last 90 days and everything later. */
  async downloadRecentRecords(type: RecordType): Promise<void> {
    const { clock, downloadLog } = this.options;
    const listState = await this.downloadLists(
      type,
      toBusinessDate(clock.getNow()),
    );
    await downloadLog.saveDownload(type, {
      ...listState,
      fetchedAtMs: clock.getNow().getTime(),
    });
  }

  async downloadRange(type: DatedRecordType, range: DateRange): Promise<void> {
    await this.downloadList(type, {
      url: DATED_LIST_URLS[type],
      params: range,
    });
  }

  /** Resolves to the cursor of the following page. */
  async downloadInsightPage(cursor: string): Promise<string | null> {
    const page = await this.downloadList(
      'insight',
      createInsightRequest(cursor),
    );
    return page?.nextCursor ?? null;
  }

  async downloadStore(storeId: string): Promise<void> {
    await this.downloadList('store', { url: `/stores/${storeId}` });
  }

  /** Removes the synced records that precede the last download, so that no ETag covers them. */
  evictOldRecords(): Promise<void> {
    const { recordStore, downloadLog } = this.options;
    return recordStore.updateEntries(() =>
      recordStore
        .listEntries()
        .filter(({ type, date, change }) => {
          const startDate = downloadLog.getDownload(type)?.startDate;
          return change === null && startDate && date < startDate;
        })
        .map((entry) => ({ ...entry, server: { revision: 0, record: null } })),
    );
  }

  private downloadLists(
    type: RecordType,
    today: BusinessDate,
  ): Promise<ListState> {
    const startDate = getHistoryStartDate(today);
    if (type === 'insight') {
      return this.downloadInsightPages(startDate);
    }
    if (type === 'store') {
      return this.downloadUnpagedLists(type, [{ url: '/stores' }], null);
    }
    const requests = listRecentRanges(type, today).map((params) => ({
      url: DATED_LIST_URLS[type],
      params,
    }));
    return this.downloadUnpagedLists(type, requests, startDate);
  }

  private async downloadUnpagedLists(
    type: RecordType,
    requests: HttpRequest[],
    startDate: BusinessDate | null,
  ): Promise<ListState> {
    const previous = this.options.downloadLog.getDownload(type);
    const etagPairs = await Promise.all(
      requests.map(async (request) => {
        const url = getRequestUrl(request);
        const etag = previous?.etagsByUrl[url] ?? null;
        const list = await this.downloadList(type, { ...request, etag });
        return [url, list ? list.etag : etag] as const;
      }),
    );
    return {
      startDate,
      etagsByUrl: Object.fromEntries(etagPairs),
      nextCursor: null,
    };
  }

  private async downloadInsightPages(
    historyStartDate: BusinessDate,
  ): Promise<ListState> {
    const previous = this.options.downloadLog.getDownload('insight');
    const request = createInsightRequest();
    const url = getRequestUrl(request);
    let page = await this.downloadList('insight', {
      ...request,
      etag: previous?.etagsByUrl[url],
    });
    if (previous && !page) {
      return previous;
    }

    const etagsByUrl = { [url]: page?.etag ?? null };
    while (page?.nextCursor) {
      const oldestDate = page.records.at(-1)?.date ?? historyStartDate;
      if (oldestDate < historyStartDate) {
        return {
          startDate: oldestDate,
          etagsByUrl,
          nextCursor: page.nextCursor,
        };
      }
      page = await this.downloadList(
        'insight',
        createInsightRequest(page.nextCursor),
      );
    }
    return { startDate: null, etagsByUrl, nextCursor: null };
  }

  /** Resolves to null when the server answers 304. */
  private async downloadList<Type extends RecordType>(
    type: Type,
    request: HttpRequest,
  ): Promise<RecordList<Type> | null> {
    const result = await this.options.httpClient.sendRequest({
      ...request,
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    if (result.error) {
      throw new ApiRequestError(result.error);
    }
    if (!this.options.recordStore.isOpen()) {
      throw new ApiRequestError(SIGNED_OUT_ERROR);
    }
    const { body, etag } = result;
    if (!isObject(body)) {
      return null;
    }

    // The body is a page, an array or a single record.
    const items = [body.items ?? body].flat();
    if (
      !items.every(
        (item) => isObject(item) && typeof item.revision === 'number',
      )
    ) {
      throw new ApiRequestError(createUnexpectedBodyError(request));
    }
    const records = items as ServerRecord<Type>[];
    for (const batch of splitIntoBatches(records, MERGE_BATCH_SIZE)) {
      await this.mergeRecords(type, batch);
    }
    return {
      records,
      etag,
      nextCursor: typeof body.nextCursor === 'string' ? body.nextCursor : null,
    };
  }

  private mergeRecords<Type extends RecordType>(
    type: Type,
    records: ServerRecord<Type>[],
  ): Promise<void> {
    const { recordStore } = this.options;
    const { getKey, toFields } = getDefinition(type);
    return recordStore.updateEntries(() =>
      records.flatMap((record) => {
        const current = recordStore.getEntry(type, getKey(toFields(record)));
        const entry = applyDownload(type, current, record);
        return entry === current || recordStore.isUnreadable(entry)
          ? []
          : [entry];
      }),
    );
  }
}

function createInsightRequest(cursor?: string): HttpRequest {
  return { url: '/insights', params: { limit: INSIGHT_PAGE_SIZE, cursor } };
}
