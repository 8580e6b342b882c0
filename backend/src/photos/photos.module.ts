import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PhotoCleaner } from './photo-cleaner.js';
import { PhotoFiles } from './photo-files.js';
import { Photo } from './photo.entity.js';
import { PhotosController } from './photos.controller.js';
import { PhotosService } from './photos.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Photo])],
  controllers: [PhotosController],
  providers: [PhotoCleaner, PhotoFiles, PhotosService],
  exports: [PhotosService],
})
export class PhotosModule {}
