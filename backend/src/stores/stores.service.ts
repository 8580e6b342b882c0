import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import { PhotosService } from '../photos/photos.service.js';
import type { TombstoneDto } from '../records/dto/tombstone.dto.js';
import { hasContent } from '../records/record-state.js';
import type { SaveStoreDto } from './dto/save-store.dto.js';
import { type StoreDto, toStoreDto } from './dto/store.dto.js';
import { cancelForwarding, scheduleForwarding } from './forwarding-queue.js';
import { assertRouteEverAssigned, findNearestRouteId } from './store-routes.js';
import { assertStoreEditable, isStoreEditable } from './store-rules.js';
import {
  NEW_SUBMISSION_VALUES,
  storeWriter,
  toStoreContent,
} from './store-writer.js';
import { Store, StoreState } from './store.entity.js';

const findStores = defineQuery<Store, [userId: string]>((manager) =>
  selectProperties(manager, Store, 'store')
    .where('store.userId = $1')
    .orderBy({ 'store.createdAt': 'DESC', 'store.id': 'DESC' }),
);

function getPhotoIds(store: Store | null): string[] {
  return store?.photoId ? [store.photoId] : [];
}

/** A hand-over or a DMS result changes the row without the user lock that storeWriter takes, so it is locked first. */
function lockStore(
  manager: EntityManager,
  userId: string,
  id: string,
): Promise<Store | null> {
  return manager.findOne(Store, {
    where: { id, userId },
    lock: { mode: 'pessimistic_write' },
  });
}

@Injectable()
export class StoresService {
  constructor(
    @InjectRepository(Store) private readonly stores: Repository<Store>,
    private readonly photosService: PhotosService,
  ) {}

  async listStores(userId: string): Promise<StoreDto[]> {
    const stores = await findStores(this.stores.manager, userId);
    return stores.map(toStoreDto);
  }

  async getStore(userId: string, id: string): Promise<StoreDto> {
    const store = await this.stores.findOneBy({ id, userId });
    if (!store) {
      throw new ApiException(ErrorCode.NotFound, `Store ${id} not found`);
    }
    return toStoreDto(store);
  }

  async saveStore(
    userId: string,
    dto: SaveStoreDto,
    files: Express.Multer.File[],
  ): Promise<StoreDto> {
    const store = await this.photosService.runTransaction(
      userId,
      files,
      async (manager, photos) => {
        await lockStore(manager, userId, dto.id);
        const state = await storeWriter.lockRecord(manager, userId, dto.id);
        const { stored } = state;
        const uploadIds = await photos.resolveUploadIds(getPhotoIds(stored));
        const photoId = uploadIds.at(0) ?? dto.keptPhotoIds?.at(0) ?? null;
        const routeId =
          dto.routeId ??
          stored?.routeId ??
          (await findNearestRouteId(manager, userId, dto));
        const content = toStoreContent(dto, stored, { photoId, routeId });

        // Checked before the revision, so that a late edit gets its reason instead of a conflict to merge.
        if (stored && !hasContent(stored, content)) {
          assertStoreEditable(stored);
        }
        const { record, isReplay } = state.resolveChange({
          baseRevision: dto.baseRevision,
          content,
        });
        if (stored && (isReplay || !isStoreEditable(stored))) {
          return stored;
        }

        await assertRouteEverAssigned(manager, record);
        if (record.state === StoreState.Rejected) {
          Object.assign(record, NEW_SUBMISSION_VALUES, {
            submissionId: randomUUID(),
          });
        }
        await photos.replacePhotos(getPhotoIds(stored), getPhotoIds(record));
        await storeWriter.saveRecords(manager, [record]);
        await scheduleForwarding(manager, {
          submissionId: record.submissionId,
          attemptCount: 0,
        });
        return record;
      },
    );
    return toStoreDto(store);
  }

  deleteStore(
    userId: string,
    id: string,
    baseRevision: number,
  ): Promise<TombstoneDto> {
    return this.photosService.runTransaction(
      userId,
      [],
      async (manager, photos) => {
        const store = await lockStore(manager, userId, id);
        if (store) {
          assertStoreEditable(store);
        }
        return storeWriter.deleteRecord(
          manager,
          { userId, key: id, baseRevision },
          async (stored) => {
            await photos.replacePhotos(getPhotoIds(stored), []);
            await cancelForwarding(manager, stored.submissionId);
          },
        );
      },
    );
  }
}
