import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { PhotoFiles } from './photo-files.js';
import { Photo } from './photo.entity.js';

// Far longer than any transaction, so that a request in flight on another instance is left alone.
const ABANDONED_AFTER_MS = 60 * 60_000;

/**
 * Removes the files of pending photos that have no row. It never scans other files,
 * so a wrong DATABASE_URL or a restored backup cannot make it delete stored photos.
 */
@Injectable()
export class PhotoCleaner implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(PhotoCleaner.name);
  private timer?: NodeJS.Timeout;

  constructor(
    @InjectRepository(Photo) private readonly photos: Repository<Photo>,
    private readonly files: PhotoFiles,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.cleanUpAbandonedPhotos();
    this.timer = setInterval(
      () => void this.cleanUpAbandonedPhotos(),
      ABANDONED_AFTER_MS,
    );
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  /** Never rejects: on failure the photos stay pending and are cleaned up later. */
  async cleanUpPhotos(pendingPhotoIds: string[]): Promise<void> {
    try {
      for (const id of pendingPhotoIds) {
        // Ask the database instead of assuming a rollback: a failed COMMIT may still have been applied.
        if (!(await this.photos.existsBy({ id }))) {
          await this.files.removePhoto(id);
        }
        await this.files.clearPending(id);
      }
    } catch (error) {
      this.logger.warn(`Photo cleanup failed: ${String(error)}`);
    }
  }

  /** Covers requests that were interrupted by a crash or a database outage. */
  private async cleanUpAbandonedPhotos(): Promise<void> {
    try {
      await this.cleanUpPhotos(
        await this.files.listPendingIds(
          new Date(Date.now() - ABANDONED_AFTER_MS),
        ),
      );
    } catch (error) {
      this.logger.warn(`Listing pending photos failed: ${String(error)}`);
    }
  }
}
