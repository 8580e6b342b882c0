import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { getCurrentMonth } from '../common/months.js';
import { AppConfig } from '../config/app-config.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import { Distributor } from '../distributors/distributor.entity.js';
import type { SalesmanDto } from './dto/salesman.dto.js';
import { SalesmanActivity } from './salesman-activity.entity.js';
import { Salesman } from './salesman.entity.js';

const findSalesmen = defineQuery<SalesmanDto, [userId: string, month: string]>(
  (manager) =>
    selectProperties(manager, Salesman, 'salesman', ['id', 'code', 'name'])
      .addSelect('distributor.id', 'distributorId')
      .addSelect('distributor.name', 'distributorName')
      .addSelect('$2::text', 'month')
      .addSelect('coalesce(activity.calls, 0)', 'calls')
      .addSelect('coalesce(activity.productiveCalls, 0)', 'productiveCalls')
      .addSelect('coalesce(activity.orderValue, 0)', 'orderValue')
      .addSelect('activity.asOf', 'activityAsOf')
      .addSelect(
        (subQuery) =>
          subQuery
            .select('max(anyActivity.lastActiveAt)')
            .from(SalesmanActivity, 'anyActivity')
            .where('anyActivity.salesmanId = salesman.id'),
        'lastActiveAt',
      )
      .innerJoin(
        Distributor,
        'distributor',
        'distributor.id = salesman.distributorId',
      )
      .leftJoin(
        SalesmanActivity,
        'activity',
        'activity.salesmanId = salesman.id AND activity.month = $2',
      )
      .where('distributor.userId = $1')
      .andWhere('distributor.isActive AND salesman.isActive')
      .orderBy('lower(salesman.name)')
      .addOrderBy('salesman.id'),
);

@Injectable()
export class SalesmenService {
  constructor(
    @InjectRepository(Salesman) private readonly salesmen: Repository<Salesman>,
    private readonly config: AppConfig,
  ) {}

  getSalesmen(
    userId: string,
    month = getCurrentMonth(this.config.company.timeZone),
  ): Promise<SalesmanDto[]> {
    return findSalesmen(this.salesmen.manager, userId, month);
  }
}
