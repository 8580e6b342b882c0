import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { User } from '../users/user.entity.js';
import { PhotoCleaner } from './photo-cleaner.js';
import { PhotoFiles, type PhotoSize } from './photo-files.js';
import { PhotoTransaction } from './photo-transaction.js';
import { Photo } from './photo.entity.js';
import { processPhoto } from './process-photo.js';

@Injectable()
export class PhotosService {
  constructor(
    @InjectRepository(Photo) private readonly photos: Repository<Photo>,
    private readonly files: PhotoFiles,
    private readonly cleaner: PhotoCleaner,
  ) {}

  /** Only the author and the author's current manager may read a photo. */
  async readPhoto(
    readerId: string,
    photoId: string,
    size: PhotoSize,
  ): Promise<Buffer> {
    const isReadable = await this.photos
      .createQueryBuilder('photo')
      .innerJoin(User, 'author', 'author.id = photo.userId')
      .where('photo.id = :photoId', { photoId })
      .andWhere('(author.id = :readerId OR author.managerId = :readerId)', {
        readerId,
      })
      .getExists();
    if (!isReadable) {
      throw new ApiException(ErrorCode.NotFound, `Photo ${photoId} not found`);
    }
    return this.files.readPhoto(photoId, size);
  }

  /**
   * Decodes `uploadedFiles`, then runs `work` in a transaction. Files are written before
   * the commit and removed after it, so a committed row always has its files.
   */
  async runTransaction<Result>(
    userId: string,
    uploadedFiles: Express.Multer.File[],
    work: (manager: EntityManager, photos: PhotoTransaction) => Promise<Result>,
  ): Promise<Result> {
    const uploads = await Promise.all(uploadedFiles.map(processPhoto));
    let photoTransaction: PhotoTransaction | undefined;
    try {
      return await this.photos.manager.transaction((manager) => {
        photoTransaction = new PhotoTransaction(
          manager,
          this.files,
          userId,
          uploads,
        );
        return work(manager, photoTransaction);
      });
    } finally {
      await this.cleaner.cleanUpPhotos(photoTransaction?.pendingPhotoIds ?? []);
    }
  }
}
