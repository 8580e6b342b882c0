import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { createPage, parseCursor } from '../common/pagination.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import { createPhotoCountError } from '../photos/photo-upload.js';
import { PhotosService } from '../photos/photos.service.js';
import type { TombstoneDto } from '../records/dto/tombstone.dto.js';
import { buildChangedSinceSql, selectListEtag } from '../records/list-etag.js';
import { notifyManager } from '../records/notify-manager.js';
import { loadPartyNames } from '../visits/party-names.js';
import { PartyType } from '../visits/visit.entity.js';
import {
  type InsightDto,
  type InsightPageDto,
  toInsightDto,
} from './dto/insight.dto.js';
import type { ListInsightsQueryDto } from './dto/list-insights-query.dto.js';
import {
  MAX_INSIGHT_PHOTOS,
  type SaveInsightDto,
} from './dto/save-insight.dto.js';
import { insightWriter, toInsightContent } from './insight-writer.js';
import { Insight } from './insight.entity.js';

const findListEtag = defineQuery<{ etag: string }, [userId: string]>(
  (manager) =>
    selectListEtag(manager, Insight, 'insight').where('insight.userId = $1'),
);

async function loadRetailerName(
  manager: EntityManager,
  userId: string,
  retailerId: string,
): Promise<string> {
  const party = { partyType: PartyType.Retailer, partyId: retailerId };
  const getPartyName = await loadPartyNames(manager, userId, [party]);
  return getPartyName(party);
}

@Injectable()
export class InsightsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly photosService: PhotosService,
  ) {}

  /** Covers all of the user's insights, so every page has the same one. */
  async getListEtag(userId: string): Promise<string> {
    const [{ etag }] = await findListEtag(this.dataSource.manager, userId);
    return etag;
  }

  async listInsights(
    userId: string,
    { from, cursor, limit }: ListInsightsQueryDto,
    changedSince: Date,
  ): Promise<InsightPageDto> {
    const query = selectProperties(this.dataSource.manager, Insight, 'insight')
      .where('insight.userId = :userId', { userId })
      .andWhere(buildChangedSinceSql('insight', ':changedSince'), {
        changedSince,
      })
      .orderBy({ 'insight.createdAt': 'DESC', 'insight.id': 'DESC' })
      .limit(limit + 1);
    if (from) {
      query.andWhere('insight.date >= :from', { from });
    }
    if (cursor) {
      query.andWhere(
        '(insight.createdAt, insight.id) < (:time, :id)',
        parseCursor(cursor),
      );
    }

    const insights = await query.getRawMany<Insight>();
    return createPage(
      insights,
      limit,
      ({ createdAt, id }) => ({ time: createdAt, id }),
      toInsightDto,
    );
  }

  async saveInsight(
    user: AuthenticatedUser,
    dto: SaveInsightDto,
    files: Express.Multer.File[],
  ): Promise<InsightDto> {
    const insight = await this.photosService.runTransaction(
      user.id,
      files,
      async (manager, photos) => {
        const state = await insightWriter.lockRecord(manager, user.id, dto.id);
        const storedPhotoIds = state.stored?.photoIds ?? [];
        const uploadIds = await photos.resolveUploadIds(storedPhotoIds);
        const photoIds = [
          ...new Set([...(dto.keptPhotoIds ?? []), ...uploadIds]),
        ];
        if (photoIds.length > MAX_INSIGHT_PHOTOS) {
          throw createPhotoCountError(MAX_INSIGHT_PHOTOS);
        }

        const { record, isReplay } = state.resolveChange({
          baseRevision: dto.baseRevision,
          content: toInsightContent(dto, photoIds),
        });
        if (isReplay) {
          return record;
        }

        if (record.retailerId !== state.stored?.retailerId) {
          record.retailerName =
            record.retailerId &&
            (await loadRetailerName(manager, user.id, record.retailerId));
        }
        await photos.replacePhotos(storedPhotoIds, photoIds);
        await insightWriter.saveRecords(manager, [record]);
        await notifyManager(manager, user);
        return record;
      },
    );
    return toInsightDto(insight);
  }

  deleteInsight(
    user: AuthenticatedUser,
    id: string,
    baseRevision: number,
  ): Promise<TombstoneDto> {
    return this.photosService.runTransaction(user.id, [], (manager, photos) =>
      insightWriter.deleteRecord(
        manager,
        { userId: user.id, key: id, baseRevision },
        async (stored) => {
          await photos.replacePhotos(stored.photoIds, []);
          await notifyManager(manager, user);
        },
      ),
    );
  }
}
