import { Injectable } from '@nestjs/common';
import { DataSource, type EntityTarget, type FindOptionsWhere } from 'typeorm';
import type { PageQueryDto } from '../common/dto/page-query.dto.js';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { createPage, parseCursor } from '../common/pagination.js';
import { selectProperties } from '../database/define-query.js';
import { toInsightDto } from '../insights/dto/insight.dto.js';
import { Insight } from '../insights/insight.entity.js';
import { Route } from '../routes/route.entity.js';
import { toVisitDto } from '../visits/dto/visit.dto.js';
import { Visit } from '../visits/visit.entity.js';
import type {
  RetailerHistoryItemDto,
  RetailerHistoryPageDto,
} from './dto/retailer-history.dto.js';
import { Retailer } from './retailer.entity.js';

function toVisitItem(visit: Visit): RetailerHistoryItemDto {
  return {
    kind: 'visit',
    id: visit.id,
    date: visit.date,
    visit: toVisitDto(visit),
    insight: null,
  };
}

function toInsightItem(insight: Insight): RetailerHistoryItemDto {
  return {
    kind: 'insight',
    id: insight.id,
    date: insight.date,
    visit: null,
    insight: toInsightDto(insight),
  };
}

@Injectable()
export class RetailerHistoryService {
  constructor(private readonly dataSource: DataSource) {}

  async getRetailerHistory(
    userId: string,
    retailerId: string,
    query: PageQueryDto,
  ): Promise<RetailerHistoryPageDto> {
    await this.assertAssigned(userId, retailerId);
    const visits = await this.findPageRows(
      Visit,
      { userId, partyId: retailerId },
      query,
    );
    const insights = await this.findPageRows(
      Insight,
      { userId, retailerId },
      query,
    );

    const items = [
      ...visits.map(toVisitItem),
      ...insights.map(toInsightItem),
    ].sort(
      (a, b) =>
        b.date.localeCompare(a.date, 'en') || b.id.localeCompare(a.id, 'en'),
    );
    return createPage(
      items,
      query.limit,
      ({ date, id }) => ({ time: new Date(date), id }),
      (item) => item,
    );
  }

  private async assertAssigned(
    userId: string,
    retailerId: string,
  ): Promise<void> {
    const isAssigned = await this.dataSource
      .createQueryBuilder(Retailer, 'retailer')
      .innerJoin(Route, 'route', 'route.id = retailer.routeId')
      .where('retailer.id = :retailerId AND route.userId = :userId', {
        retailerId,
        userId,
      })
      .getExists();
    if (!isAssigned) {
      throw new ApiException(
        ErrorCode.NotFound,
        `Retailer ${retailerId} not found`,
      );
    }
  }

  private findPageRows<Entity extends Visit | Insight>(
    entity: EntityTarget<Entity>,
    where: FindOptionsWhere<Entity>,
    { cursor, limit }: PageQueryDto,
  ): Promise<Entity[]> {
    const query = selectProperties(this.dataSource.manager, entity, 'record')
      .where(where)
      .andWhere('record.deletedAt IS NULL')
      .orderBy({ 'record.date': 'DESC', 'record.id': 'DESC' })
      .limit(limit + 1);
    if (cursor) {
      // The cursor holds the business date as midnight UTC.
      query.andWhere(
        `(record.date, record.id) < (CAST(:time AS timestamptz) AT TIME ZONE 'UTC', :id)`,
        parseCursor(cursor),
      );
    }
    return query.getRawMany<Entity>();
  }
}
