import {
  access,
  constants,
  mkdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AppConfig } from '../config/app-config.js';
import { ConfigError } from '../config/load-app-config.js';
import type { ProcessedPhoto } from './process-photo.js';

export enum PhotoSize {
  Full = 'full',
  Thumbnail = 'thumbnail',
}

/** The files under PHOTO_DIRECTORY, spread over 256 subdirectories by id prefix. */
@Injectable()
export class PhotoFiles implements OnModuleInit {
  private readonly directory: string;

  constructor(config: AppConfig) {
    this.directory = config.photoDirectory;
  }

  async onModuleInit(): Promise<void> {
    try {
      await mkdir(this.directory, { recursive: true });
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

  private getPath(photoId: string, size: PhotoSize): string {
    return join(this.directory, photoId.slice(0, 2), `${photoId}.${size}.jpg`);
  }
}
