import { splitIntoBatches } from '../../utils/batches';
import {
  toBusinessDate,
  type BusinessDate,
  type DateRange,
} from '../../utils/dates';
import { isObject } from '../../utils/json';
import { ApiRequestError, SIGNED_OUT_ERROR } from '../api/apiError';
import {
  createUnexpectedBodyError,
  DOWNLOAD_TIMEOUT_MS,
  type HttpClient,
  type HttpRequest,
} from '../api/HttpClient';
import type { Download, DownloadLog } from './DownloadLog';
import { getDefinition } from './recordFields';
import { getRecentRange } from './recordRanges';
import type { RecordStore } from './RecordStore';
import {
  isDatedRecordType,
  type DatedRecordType,
  type RecordType,
  type ServerRecord,
} from './recordTypes';
import { applyDownload } from './serverTransitions';
import type { SyncClock } from './syncClock';

const INSIGHT_PAGE_SIZE = 200;
// A save by the user waits for one batch at most.
const MERGE_BATCH_SIZE = 500;

export interface DownloaderOptions {
  httpClient: HttpClient;
  recordStore: RecordStore;
  downloadLog: DownloadLog;
  clock: SyncClock;
}

interface RecordList {
  /** The date of the list's last record. */
  lastDate: BusinessDate | undefined;
  nextCursor: string | null;
  etag: string | null;
}

type ListState = Pick<Download, 'etag' | 'startDate' | 'nextCursor'>;

/** Merges the server's copies into `RecordStore`. A failed request rejects with `ApiRequestError`. */
export class Downloader {
  constructor(private readonly options: DownloaderOptions) {}

  /** Downloads the last 90 days and everything later: in full when that range has moved, otherwise only the changes. */
  async downloadRecentRecords(type: RecordType): Promise<void> {
    const { clock, downloadLog, recordStore } = this.options;
    const range = getRecentRange(toBusinessDate(clock.getNow()));
    const request = createListRequest(type, range);
    const previous = downloadLog.getDownload(type);
    const isSameRange =
      previous?.range.from === range.from && previous.range.to === range.to;
    // A merge skips unreadable entries, so a later download must offer them again.
    const canKeepEtag = recordStore.isComplete();

    const listState =
      isSameRange && previous.etag
        ? await this.downloadChanges(type, request, previous)
        : await this.downloadPages(type, request, range.from);
    await downloadLog.saveDownload(type, {
      ...listState,
      etag: canKeepEtag ? listState.etag : null,
      range,
      fetchedAtMs: clock.getNow().getTime(),
    });
  }

  async downloadRange(type: DatedRecordType, range: DateRange): Promise<void> {
    await this.downloadList(type, createListRequest(type, range));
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

  /** Removes the synced records that precede the last download's `startDate`. */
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

  /** The records that the server omits are already on the phone, so only the ETag is new. `/stores` omits none. */
  private async downloadChanges(
    type: RecordType,
    { url, params }: HttpRequest,
    previous: Download,
  ): Promise<ListState> {
    const { etag } = await this.downloadPages(
      type,
      { url, params: { ...params, changesOnly: true }, etag: previous.etag },
      previous.range.from,
    );
    return { ...previous, etag: etag ?? previous.etag };
  }

  /** Only insights have further pages, which are read until one reaches past `historyStartDate`. */
  private async downloadPages(
    type: RecordType,
    request: HttpRequest,
    historyStartDate: BusinessDate,
  ): Promise<ListState> {
    let page = await this.downloadList(type, request);
    const etag = page?.etag ?? null;
    while (page?.nextCursor) {
      const { lastDate, nextCursor } = page;
      if (lastDate && lastDate < historyStartDate) {
        return { etag, startDate: lastDate, nextCursor };
      }
      page = await this.downloadList(type, createInsightRequest(nextCursor));
    }
    const startDate = isDatedRecordType(type) ? historyStartDate : null;
    return { etag, startDate, nextCursor: null };
  }

  /** Resolves to null when the server answers 304. */
  private async downloadList<Type extends RecordType>(
    type: Type,
    request: HttpRequest,
  ): Promise<RecordList | null> {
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
    const { getDate, toFields } = getDefinition(type);
    const lastRecord = records.at(-1);
    return {
      lastDate: lastRecord && getDate(toFields(lastRecord)),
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

function createListRequest(type: RecordType, range: DateRange): HttpRequest {
  return {
    attendance: { url: '/attendance', params: range },
    visit: { url: '/visits', params: range },
    insight: createInsightRequest(),
    store: { url: '/stores' },
  }[type];
}

function createInsightRequest(cursor?: string): HttpRequest {
  return { url: '/insights', params: { limit: INSIGHT_PAGE_SIZE, cursor } };
}
