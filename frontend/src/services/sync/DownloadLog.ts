import { z } from 'zod/v3';
import { parseJson } from '../../utils/json';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { getUserPrefix } from '../storage/storageKeys';
import { RECORD_TYPES, type RecordType } from './recordTypes';

const downloadSchema = z.object({
  fetchedAtMs: z.number(),
  /** The phone has every record from this date on. Null when it has all of them. */
  startDate: z.string().nullable(),
  /** Valid while the recent range equals `range`. */
  etag: z.string().nullable(),
  range: z.object({ from: z.string(), to: z.string() }),
  /** Where a paged list continues before `startDate`. */
  nextCursor: z.string().nullable(),
});

/** The last complete download of one record type. The records themselves are in `RecordStore`. */
export type Download = z.infer<typeof downloadSchema>;

export class DownloadLog {
  private readonly prefix: string;
  private readonly downloads = new Map<RecordType, Download>();

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly onDownloadChanged: (
      type: RecordType,
      download: Download,
    ) => void,
  ) {
    this.prefix = getUserPrefix(userId, 'downloads');
  }

  async loadDownloads(): Promise<void> {
    const pairs = await this.storage.multiGet(
      RECORD_TYPES.map((type) => this.prefix + type),
    );
    RECORD_TYPES.forEach((type, index) => {
      const download = downloadSchema.safeParse(
        parseJson(pairs[index]?.[1] ?? null),
      ).data;
      if (download) {
        this.publishDownload(type, download);
      }
    });
  }

  getDownload(type: RecordType): Download | undefined {
    return this.downloads.get(type);
  }

  async saveDownload(type: RecordType, download: Download): Promise<void> {
    await this.storage.setItem(this.prefix + type, JSON.stringify(download));
    this.publishDownload(type, download);
  }

  /** Makes the next downloads unconditional, which restores records that storage has lost. */
  async clearEtags(): Promise<void> {
    for (const [type, download] of [...this.downloads]) {
      await this.saveDownload(type, { ...download, etag: null });
    }
  }

  private publishDownload(type: RecordType, download: Download): void {
    this.downloads.set(type, download);
    this.onDownloadChanged(type, download);
  }
}
