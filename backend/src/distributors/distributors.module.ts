import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Distributor } from './distributor.entity.js';
import { DistributorsController } from './distributors.controller.js';
import { DistributorsService } from './distributors.service.js';
import { Order } from './order.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([Distributor, Order])],
  controllers: [DistributorsController],
  providers: [DistributorsService],
})
export class DistributorsModule {}
