import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Any, type FindOptionsWhere, Repository } from 'typeorm';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { Distributor } from './distributor.entity.js';
import type { DistributorDto } from './dto/distributor.dto.js';
import { OPEN_ORDER_STATUSES, Order } from './order.entity.js';

@Injectable()
export class DistributorsService {
  constructor(
    @InjectRepository(Distributor)
    private readonly distributors: Repository<Distributor>,
    @InjectRepository(Order) private readonly orders: Repository<Order>,
  ) {}

  getDistributors(userId: string): Promise<DistributorDto[]> {
    return this.findWithOpenOrders({ userId, isActive: true });
  }

  async getDistributorCredit(
    userId: string,
    id: string,
  ): Promise<DistributorDto> {
    const [distributor] = await this.findWithOpenOrders({ userId, id });
    if (!distributor) {
      throw new ApiException(ErrorCode.NotFound, `Distributor ${id} not found`);
    }
    return distributor;
  }

  private async findWithOpenOrders(
    where: FindOptionsWhere<Distributor>,
  ): Promise<DistributorDto[]> {
    const distributors = await this.distributors.find({
      select: {
        id: true,
        code: true,
        name: true,
        type: true,
        creditLimit: true,
        outstanding: true,
        creditAsOf: true,
      },
      where,
      order: { name: 'ASC', id: 'ASC' },
    });
    const openOrders = await this.orders.find({
      select: {
        id: true,
        distributorId: true,
        number: true,
        value: true,
        status: true,
        date: true,
      },
      where: {
        distributorId: Any(distributors.map(({ id }) => id)),
        status: Any(OPEN_ORDER_STATUSES),
      },
      order: { date: 'DESC', numberKey: 'DESC' },
    });
    return distributors.map((distributor) => ({
      ...distributor,
      openOrders: openOrders.filter(
        (order) => order.distributorId === distributor.id,
      ),
    }));
  }
}
