import { Module } from '@nestjs/common';
import { AssignmentsModule } from '../assignments/assignments.module.js';
import { StoresModule } from '../stores/stores.module.js';
import { ImportsController } from './imports.controller.js';
import { ImportsService } from './imports.service.js';

@Module({
  imports: [AssignmentsModule, StoresModule],
  controllers: [ImportsController],
  providers: [ImportsService],
})
export class ImportsModule {}
