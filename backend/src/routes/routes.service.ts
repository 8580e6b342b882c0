import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  type EntityManager,
  Repository,
  type SelectQueryBuilder,
} from 'typeorm';
import { defineQuery, selectProperties } from '../database/define-query.js';
import { Retailer } from '../retailers/retailer.entity.js';
import { Salesman } from '../salesmen/salesman.entity.js';
import type { RouteDto } from './dto/route.dto.js';
import type { RoutesQueryDto } from './dto/routes-query.dto.js';
import { Route } from './route.entity.js';

function selectRoutes(manager: EntityManager): SelectQueryBuilder<Route> {
  return selectProperties(manager, Route, 'route', [
    'id',
    'userId',
    'code',
    'name',
    'distributorId',
    'salesmanId',
  ])
    .addSelect('salesman.name', 'salesmanName')
    .leftJoin(Salesman, 'salesman', 'salesman.id = route.salesmanId')
    .where('route.userId = $1 AND route.isActive')
    .orderBy('lower(route.name)')
    .addOrderBy('route.id');
}

const findRoutes = defineQuery<RouteDto, [userId: string]>(selectRoutes);

const findRoutesWithRetailerIds = defineQuery<RouteDto, [userId: string]>(
  (manager) => {
    const retailerIds = manager
      .createQueryBuilder(Retailer, 'retailer')
      .select('retailer.id')
      .where('retailer.routeId = route.id AND retailer.isActive')
      .orderBy('retailer.id');
    return selectRoutes(manager).addSelect(
      `ARRAY(${retailerIds.getQuery()})`,
      'retailerIds',
    );
  },
);

@Injectable()
export class RoutesService {
  constructor(
    @InjectRepository(Route) private readonly routes: Repository<Route>,
  ) {}

  getRoutes(
    userId: string,
    { omitRetailerIds }: RoutesQueryDto,
  ): Promise<RouteDto[]> {
    const { manager } = this.routes;
    return omitRetailerIds
      ? findRoutes(manager, userId)
      : findRoutesWithRetailerIds(manager, userId);
  }
}
