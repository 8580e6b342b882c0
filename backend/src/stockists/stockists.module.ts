import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Stockist } from './stockist.entity.js';
import { StockistsController } from './stockists.controller.js';
import { StockistsService } from './stockists.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Stockist])],
  controllers: [StockistsController],
  providers: [StockistsService],
})
export class StockistsModule {}
