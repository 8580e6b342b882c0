import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { selectProperties } from '../database/define-query.js';
import { Retailer } from '../retailers/retailer.entity.js';
import { Salesman } from '../salesmen/salesman.entity.js';
import type { RouteDto } from './dto/route.dto.js';
import type { RoutesQueryDto } from './dto/routes-query.dto.js';
import { Route } from './route.entity.js';

@Injectable()
export class RoutesService {
  constructor(
    @InjectRepository(Route) private readonly routes: Repository<Route>,
  ) {}

  getRoutes(
    userId: string,
    { omitRetailerIds }: RoutesQueryDto,
  ): Promise<RouteDto[]> {
    const query = selectProperties(this.routes.manager, Route, 'route', [
      'id',
      'userId',
      'code',
      'name',
      'distributorId',
      'salesmanId',
    ]);
    if (!omitRetailerIds) {
      const retailerIds = query
        .subQuery()
        .select('retailer.id')
        .from(Retailer, 'retailer')
        .where('retailer.routeId = route.id AND retailer.isActive')
        .orderBy('retailer.id');
      query.addSelect(`ARRAY${retailerIds.getQuery()}`, 'retailerIds');
    }

    return query
      .addSelect('salesman.name', 'salesmanName')
      .leftJoin(Salesman, 'salesman', 'salesman.id = route.salesmanId')
      .where('route.userId = :userId AND route.isActive', { userId })
      .orderBy('lower(route.name)')
      .addOrderBy('route.id')
      .getRawMany<RouteDto>();
  }
}
