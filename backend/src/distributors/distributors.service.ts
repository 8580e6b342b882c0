import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import { Distributor } from './distributor.entity.js';
import type { DistributorDto } from './dto/distributor.dto.js';
import {
  OPEN_ORDER_STATUSES,
  Order,
  type OrderStatus,
} from './order.entity.js';

/** A null id selects every active distributor. */
const findDistributors = defineQuery<
  Omit<DistributorDto, 'openOrders'>,
  [userId: string, id: string | null]
>((manager) =>
  selectProperties(manager, Distributor, 'distributor', [
    'id',
    'code',
    'name',
    'type',
    'creditLimit',
    'outstanding',
    'creditAsOf',
  ])
    .where('distributor.userId = $1')
    .andWhere('(distributor.id = $2 OR ($2 IS NULL AND distributor.isActive))')
    .orderBy({ 'distributor.name': 'ASC', 'distributor.id': 'ASC' }),
);

const findOrders = defineQuery<
  DistributorDto['openOrders'][number],
  [distributorIds: string[], statuses: OrderStatus[]]
>((manager) =>
  selectProperties(manager, Order, 'order', [
    'id',
    'distributorId',
    'number',
    'value',
    'status',
    'date',
  ])
    .where('order.distributorId = ANY($1) AND order.status = ANY($2)')
    .orderBy({ 'order.date': 'DESC', 'order.numberKey': 'DESC' }),
);

@Injectable()
export class DistributorsService {
  constructor(private readonly dataSource: DataSource) {}

  getDistributors(userId: string): Promise<DistributorDto[]> {
    return this.findWithOpenOrders(userId, null);
  }

  async getDistributorCredit(
    userId: string,
    id: string,
  ): Promise<DistributorDto> {
    const [distributor] = await this.findWithOpenOrders(userId, id);
    if (!distributor) {
      throw new ApiException(ErrorCode.NotFound, `Distributor ${id} not found`);
    }
    return distributor;
  }

  private async findWithOpenOrders(
    userId: string,
    id: string | null,
  ): Promise<DistributorDto[]> {
    const { manager } = this.dataSource;
    const distributors = await findDistributors(manager, userId, id);
    const openOrders = await findOrders(
      manager,
      distributors.map((distributor) => distributor.id),
      OPEN_ORDER_STATUSES,
    );
    return distributors.map((distributor) => ({
      ...distributor,
      openOrders: openOrders.filter(
        (order) => order.distributorId === distributor.id,
      ),
    }));
  }
}
