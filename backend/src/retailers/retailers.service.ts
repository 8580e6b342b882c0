import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, Repository } from 'typeorm';
import { AppConfig } from '../config/app-config.js';
import { selectProperties } from '../database/define-query.js';
import {
  Insight,
  InsightType,
  type StockLevel,
} from '../insights/insight.entity.js';
import { Route } from '../routes/route.entity.js';
import { Visit, VisitStatus } from '../visits/visit.entity.js';
import type { RetailerDto } from './dto/retailer.dto.js';
import { Retailer } from './retailer.entity.js';

type RetailerRow = Omit<RetailerDto, 'lastVisitedAt' | 'lastStockLevel'>;

@Injectable()
export class RetailersService {
  constructor(
    @InjectRepository(Retailer)
    private readonly retailers: Repository<Retailer>,
    private readonly config: AppConfig,
  ) {}

  // Joined here, not in SQL: the planner assumes an average territory, and may choose a join that is quadratic in a large one.
  async getRetailers(userId: string): Promise<RetailerDto[]> {
    const [retailers, visitTimes, stockLevels] = await Promise.all([
      this.findActiveRetailers(userId),
      this.findLastVisitTimes(userId),
      this.findLastStockLevels(userId),
    ]);
    return retailers.map((retailer) => ({
      lastVisitedAt: visitTimes.get(retailer.id) ?? null,
      lastStockLevel: stockLevels.get(retailer.id) ?? null,
      ...retailer,
    }));
  }

  private findActiveRetailers(userId: string): Promise<RetailerRow[]> {
    return selectProperties(this.retailers.manager, Retailer, 'retailer', [
      'id',
      'code',
      'name',
      'routeId',
      'address',
      'channel',
      'class',
      'contactRole',
      'lat',
      'lng',
      'lastOrderAt',
    ])
      .innerJoin(Route, 'route', 'route.id = retailer.routeId')
      .where('route.userId = :userId', { userId })
      .andWhere('route.isActive AND retailer.isActive')
      .orderBy('lower(retailer.name)')
      .addOrderBy('retailer.id')
      .getRawMany<RetailerRow>();
  }

  private async findLastVisitTimes(userId: string): Promise<Map<string, Date>> {
    const rows = await selectProperties(
      this.retailers.manager,
      Visit,
      'visit',
      ['partyId'],
    )
      .addSelect(
        `max(least(visit.statusChangedAt, (visit.date + 1 - interval '1 second') AT TIME ZONE :timeZone))`,
        'visitedAt',
      )
      .where({ userId, status: VisitStatus.Done, deletedAt: IsNull() })
      .setParameter('timeZone', this.config.company.timeZone)
      .groupBy('visit.partyId')
      .getRawMany<{ partyId: string; visitedAt: Date }>();
    return new Map(rows.map(({ partyId, visitedAt }) => [partyId, visitedAt]));
  }

  private async findLastStockLevels(
    userId: string,
  ): Promise<Map<string, StockLevel>> {
    const rows = await selectProperties(
      this.retailers.manager,
      Insight,
      'insight',
      ['retailerId', 'stockLevel'],
    )
      .distinctOn(['insight.retailerId'])
      .where({ userId, type: InsightType.Stock, deletedAt: IsNull() })
      .andWhere('insight.retailerId IS NOT NULL')
      .orderBy({
        'insight.retailerId': 'ASC',
        'insight.createdAt': 'DESC',
        'insight.id': 'DESC',
      })
      .getRawMany<{ retailerId: string; stockLevel: StockLevel }>();
    return new Map(
      rows.map(({ retailerId, stockLevel }) => [retailerId, stockLevel]),
    );
  }
}
