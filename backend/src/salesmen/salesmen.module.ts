import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Salesman } from './salesman.entity.js';
import { SalesmenController } from './salesmen.controller.js';
import { SalesmenService } from './salesmen.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Salesman])],
  controllers: [SalesmenController],
  providers: [SalesmenService],
})
export class SalesmenModule {}
