import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  type EntityManager,
  Repository,
  type SelectQueryBuilder,
} from 'typeorm';
import { AppConfig } from '../config/app-config.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import { Insight, InsightType } from '../insights/insight.entity.js';
import { Route } from '../routes/route.entity.js';
import { Visit, VisitStatus } from '../visits/visit.entity.js';
import { Retailer } from './retailer.entity.js';

/** Gives the text of `Date.toISOString`, whatever the connection's time zone. */
function formatTimeSql(timeSql: string): string {
  return `to_char(${timeSql} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Selects the properties of RetailerDto. Parameters: user id, company time zone. */
function selectRetailers(manager: EntityManager): SelectQueryBuilder<Retailer> {
  const endOfVisitDate = `(visit.date + 1 - interval '1 second') AT TIME ZONE $2`;
  const lastVisitedAt = manager
    .createQueryBuilder(Visit, 'visit')
    .select(
      formatTimeSql(`max(least(visit.statusChangedAt, ${endOfVisitDate}))`),
    )
    .where('visit.userId = $1 AND visit.partyId = retailer.id')
    .andWhere(`visit.status = '${VisitStatus.Done}'`)
    .andWhere('visit.deletedAt IS NULL');
  const lastStockLevel = manager
    .createQueryBuilder(Insight, 'insight')
    .select('insight.stockLevel')
    .where('insight.userId = $1 AND insight.retailerId = retailer.id')
    .andWhere(`insight.type = '${InsightType.Stock}'`)
    .andWhere('insight.deletedAt IS NULL')
    .orderBy({ 'insight.createdAt': 'DESC', 'insight.id': 'DESC' })
    .limit(1);

  return selectProperties(manager, Retailer, 'retailer', [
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
  ])
    .addSelect(formatTimeSql('retailer.lastOrderAt'), 'lastOrderAt')
    .addSelect(`(${lastVisitedAt.getQuery()})`, 'lastVisitedAt')
    .addSelect(`(${lastStockLevel.getQuery()})`, 'lastStockLevel')
    .innerJoin(Route, 'route', 'route.id = retailer.routeId')
    .where('route.userId = $1 AND route.isActive AND retailer.isActive');
}

const findRetailersJson = defineQuery<
  { json: string },
  [userId: string, timeZone: string]
>((manager) =>
  manager
    .createQueryBuilder()
    .select(
      `coalesce(json_agg(dto ORDER BY lower(name), id), '[]')::text`,
      'json',
    )
    .from(`(${selectRetailers(manager).getQuery()})`, 'dto'),
);

@Injectable()
export class RetailersService {
  constructor(
    @InjectRepository(Retailer)
    private readonly retailers: Repository<Retailer>,
    private readonly config: AppConfig,
  ) {}

  /** PostgreSQL serialises this list, the API's largest, so that its rows never occupy the event loop. */
  async getRetailersJson(userId: string): Promise<string> {
    const [{ json }] = await findRetailersJson(
      this.retailers.manager,
      userId,
      this.config.company.timeZone,
    );
    return json;
  }
}
