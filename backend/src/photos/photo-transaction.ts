import { type EntityManager, In } from 'typeorm';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import type { PhotoFiles } from './photo-files.js';
import { Photo } from './photo.entity.js';
import type { ProcessedPhoto } from './process-photo.js';

/** Changes one record's photos inside a database transaction. */
export class PhotoTransaction {
  /** Photos added or removed. Whether their files stay depends on how the transaction ends. */
  readonly pendingPhotoIds: string[] = [];

  constructor(
    private readonly manager: EntityManager,
    private readonly files: PhotoFiles,
    private readonly userId: string,
    private readonly uploads: ProcessedPhoto[],
  ) {}

  /** One id per uploaded file. A file that the record already has keeps its id, so a replay compares equal. */
  async resolveUploadIds(storedPhotoIds: string[]): Promise<string[]> {
    const storedPhotos =
      storedPhotoIds.length > 0
        ? await this.manager.findBy(Photo, { id: In(storedPhotoIds) })
        : [];
    const unmatchedChecksums = new Map(
      storedPhotos.map(({ id, checksum }) => [id, checksum]),
    );

    return this.uploads.map((upload) => {
      const photoId =
        storedPhotoIds.find(
          (id) => unmatchedChecksums.get(id) === upload.checksum,
        ) ?? upload.id;
      unmatchedChecksums.delete(photoId);
      return photoId;
    });
  }

  /** Stores the uploads among `photoIds`, and removes the stored photos that are not among them. */
  async replacePhotos(
    storedPhotoIds: string[],
    photoIds: string[],
  ): Promise<void> {
    for (const photoId of photoIds.filter(
      (id) => !storedPhotoIds.includes(id),
    )) {
      await this.addPhoto(photoId);
    }

    for (const photoId of storedPhotoIds.filter(
      (id) => !photoIds.includes(id),
    )) {
      await this.markPending(photoId);
      await this.manager.delete(Photo, photoId);
    }
  }

  private async addPhoto(photoId: string): Promise<void> {
    const upload = this.uploads.find(({ id }) => id === photoId);
    if (!upload) {
      throw new ApiException(
        ErrorCode.PhotoNotFound,
        `Photo ${photoId} does not belong to this record`,
      );
    }
    await this.markPending(photoId);
    await this.files.writePhoto(upload);
    await this.manager.insert(Photo, {
      id: photoId,
      userId: this.userId,
      checksum: upload.checksum,
    });
  }

  private markPending(photoId: string): Promise<void> {
    this.pendingPhotoIds.push(photoId);
    return this.files.markPending(photoId);
  }
}
