import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { RetailerHistoryService } from './retailer-history.service.js';
import { Retailer } from './retailer.entity.js';
import { RetailersController } from './retailers.controller.js';
import { RetailersService } from './retailers.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Retailer])],
  controllers: [RetailersController],
  providers: [RetailersService, RetailerHistoryService],
})
export class RetailersModule {}
