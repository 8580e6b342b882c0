import {
  access,
  constants,
  mkdir,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isUuid } from '../common/validation/is-uuid.js';
import { AppConfig } from '../config/app-config.js';
import { ConfigError } from '../config/load-app-config.js';
import type { ProcessedPhoto } from './process-photo.js';

export enum PhotoSize {
  Full = 'full',
  Thumbnail = 'thumbnail',
}

/**
 * The files under PHOTO_DIRECTORY, spread over 256 subdirectories by id prefix.
 * An empty file in `pending` marks a photo whose transaction has not been cleaned up yet.
 */
@Injectable()
export class PhotoFiles implements OnModuleInit {
  private readonly directory: string;
  private readonly pendingDirectory: string;

  constructor(config: AppConfig) {
    this.directory = config.photoDirectory;
    this.pendingDirectory = join(config.photoDirectory, 'pending');
  }

  async onModuleInit(): Promise<void> {
    try {
      await mkdir(this.pendingDirectory, { recursive: true });
      await access(this.directory, constants.W_OK);
    } catch (error) {
      throw new ConfigError([
        `PHOTO_DIRECTORY must be a writable directory (${String(error)})`,
      ]);
    }
  }

  readPhoto(photoId: string, size: PhotoSize): Promise<Buffer> {
    return readFile(this.getPath(photoId, size));
  }

  /** Flushes to disk: the phone discards its copy once the request succeeds. */
  async writePhoto(photo: ProcessedPhoto): Promise<void> {
    for (const size of Object.values(PhotoSize)) {
      const path = this.getPath(photo.id, size);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, photo[size], { flush: true });
    }
  }

  async removePhoto(photoId: string): Promise<void> {
    for (const size of Object.values(PhotoSize)) {
      await rm(this.getPath(photoId, size), { force: true });
    }
  }

  markPending(photoId: string): Promise<void> {
    return writeFile(join(this.pendingDirectory, photoId), '');
  }

  clearPending(photoId: string): Promise<void> {
    return rm(join(this.pendingDirectory, photoId), { force: true });
  }

  async listPendingIds(markedBefore: Date): Promise<string[]> {
    const photoIds: string[] = [];
    for (const photoId of (await readdir(this.pendingDirectory)).filter(
      isUuid,
    )) {
      // A request in flight may clear its mark at any moment.
      const mark = await stat(join(this.pendingDirectory, photoId)).catch(
        () => null,
      );
      if (mark && mark.mtime < markedBefore) {
        photoIds.push(photoId);
      }
    }
    return photoIds;
  }

  private getPath(photoId: string, size: PhotoSize): string {
    return join(this.directory, photoId.slice(0, 2), `${photoId}.${size}.jpg`);
  }
}
