import { Mutex } from 'async-mutex';
import { z } from 'zod/v3';
import { parseJson } from '../../utils/json';
import { listKeysWithPrefix, type KeyValueStorage } from './keyValueStorage';
import { splitIntoChunks } from './splitIntoChunks';
import { getUserPrefix, isInNamespace } from './storageKeys';

const MAX_ENTRY_COUNT = 100;
const MAX_ENTRY_AGE_MS = 35 * 24 * 60 * 60 * 1000;

const headerSchema = z.object({
  etag: z.string().nullable(),
  fetchedAtMs: z.number(),
  /** Part of each chunk's key, so an interrupted write never mixes two responses. */
  generation: z.number(),
  chunkCount: z.number(),
});

type EntryHeader = z.infer<typeof headerSchema>;

export interface CachedResponse {
  data: unknown;
  etag: string | null;
  fetchedAtMs: number;
}

/**
 * One user's GET responses. An entry is a small header plus the JSON text in chunks,
 * because Android cannot read a value above about 2 MB. An entry is parsed at most once.
 */
export class ResponseCache {
  private readonly headerPrefix: string;
  private readonly chunkPrefix: string;
  private readonly parsedResponses = new Map<string, CachedResponse>();
  private readonly writeMutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.headerPrefix = `${getUserPrefix(userId, 'responses')}headers`;
    this.chunkPrefix = `${getUserPrefix(userId, 'responses')}chunks`;
  }

  /** Resolves to null when the entry is absent or corrupt. */
  async readResponse(url: string): Promise<CachedResponse | null> {
    if (!this.parsedResponses.has(url)) {
      const storedResponse = await this.readStoredResponse(url);
      // Check again: a newer response may have been written during the read.
      if (storedResponse && !this.parsedResponses.has(url)) {
        this.parsedResponses.set(url, storedResponse);
      }
    }
    return this.parsedResponses.get(url) ?? null;
  }

  /** Reads the header only, whatever the size of the response. */
  async readEtag(url: string): Promise<string | null> {
    const header = await this.readHeader(url);
    return header?.etag ?? null;
  }

  /** `text` is the JSON text of `response.data`. */
  writeResponse(
    url: string,
    response: CachedResponse,
    text: string,
  ): Promise<void> {
    this.parsedResponses.set(url, response);
    return this.writeMutex.runExclusive(async () => {
      const previousHeader = await this.readHeader(url);
      const generation = (previousHeader?.generation ?? 0) + 1;
      const chunks = splitIntoChunks(text);
      await this.storage.multiSet(
        chunks.map((chunk, index) => [
          this.getChunkKey(url, generation, index),
          chunk,
        ]),
      );
      await this.writeHeader(url, {
        etag: response.etag,
        fetchedAtMs: response.fetchedAtMs,
        generation,
        chunkCount: chunks.length,
      });
      if (previousHeader) {
        await this.storage.multiRemove(this.listChunkKeys(url, previousHeader));
      }
    });
  }

  /** Records that the server answered 304 to `etag`. */
  updateFetchTime(
    url: string,
    etag: string,
    fetchedAtMs: number,
  ): Promise<void> {
    const parsedResponse = this.parsedResponses.get(url);
    if (parsedResponse?.etag === etag) {
      this.parsedResponses.set(url, { ...parsedResponse, fetchedAtMs });
    }
    return this.writeMutex.runExclusive(async () => {
      const header = await this.readHeader(url);
      if (header?.etag === etag) {
        await this.writeHeader(url, { ...header, fetchedAtMs });
      }
    });
  }

  /** Removes old entries, the chunks of interrupted writes, and other users' responses. */
  evictResponses(nowMs: number): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const retainedHeaders = new Map(
        (await this.readHeaders())
          .filter(
            ([, header]) => nowMs - header.fetchedAtMs <= MAX_ENTRY_AGE_MS,
          )
          .sort(
            ([, headerA], [, headerB]) =>
              headerB.fetchedAtMs - headerA.fetchedAtMs,
          )
          .slice(0, MAX_ENTRY_COUNT),
      );
      const retainedKeys = new Set(
        [...retainedHeaders].flatMap(([url, header]) => [
          this.headerPrefix + url,
          ...this.listChunkKeys(url, header),
        ]),
      );
      const keys = await this.storage.getAllKeys();
      await this.storage.multiRemove(
        keys.filter(
          (key) => isInNamespace(key, 'responses') && !retainedKeys.has(key),
        ),
      );
      for (const url of this.parsedResponses.keys()) {
        if (!retainedHeaders.has(url)) {
          this.parsedResponses.delete(url);
        }
      }
    });
  }

  private async readStoredResponse(
    url: string,
  ): Promise<CachedResponse | null> {
    const header = await this.readHeader(url);
    if (!header) {
      return null;
    }
    const pairs = await this.storage.multiGet(this.listChunkKeys(url, header));
    const chunks = pairs.map(([, chunk]) => chunk);
    const data = chunks.every(Boolean) ? parseJson(chunks.join('')) : undefined;
    return data === undefined
      ? null
      : { data, etag: header.etag, fetchedAtMs: header.fetchedAtMs };
  }

  private async readHeaders(): Promise<[url: string, header: EntryHeader][]> {
    const keys = await listKeysWithPrefix(this.storage, this.headerPrefix);
    const pairs = await this.storage.multiGet(keys);
    return pairs.flatMap(([key, value]): [string, EntryHeader][] => {
      const header = parseHeader(value);
      return header ? [[key.slice(this.headerPrefix.length), header]] : [];
    });
  }

  private async readHeader(url: string): Promise<EntryHeader | undefined> {
    return parseHeader(await this.storage.getItem(this.headerPrefix + url));
  }

  private writeHeader(url: string, header: EntryHeader): Promise<void> {
    return this.storage.setItem(
      this.headerPrefix + url,
      JSON.stringify(header),
    );
  }

  private listChunkKeys(
    url: string,
    { generation, chunkCount }: EntryHeader,
  ): string[] {
    return Array.from({ length: chunkCount }, (_, index) =>
      this.getChunkKey(url, generation, index),
    );
  }

  private getChunkKey(url: string, generation: number, index: number): string {
    return `${this.chunkPrefix}${url}#${generation}.${index}`;
  }
}

function parseHeader(value: string | null): EntryHeader | undefined {
  return headerSchema.safeParse(parseJson(value)).data;
}
