import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AssignmentsModule } from '../assignments/assignments.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { StoreSubmissionsService } from './store-submissions.service.js';
import { Store } from './store.entity.js';
import { StoresController } from './stores.controller.js';
import { StoresService } from './stores.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Store]), AssignmentsModule, PhotosModule],
  controllers: [StoresController],
  providers: [StoresService, StoreSubmissionsService],
  exports: [StoreSubmissionsService],
})
export class StoresModule {}
