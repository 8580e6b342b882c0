import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { selectProperties } from '../database/define-query.js';
import type { StockistDto } from './dto/stockist.dto.js';
import { Stockist } from './stockist.entity.js';

@Injectable()
export class StockistsService {
  constructor(
    @InjectRepository(Stockist)
    private readonly stockists: Repository<Stockist>,
  ) {}

  getStockists(userId: string): Promise<StockistDto[]> {
    return selectProperties(this.stockists.manager, Stockist, 'stockist', [
      'id',
      'code',
      'name',
      'town',
      'stockValue',
      'lastOrderAt',
      'lat',
      'lng',
    ])
      .where({ userId, isActive: true })
      .orderBy('lower(stockist.name)')
      .addOrderBy('stockist.id')
      .getRawMany<StockistDto>();
  }
}
