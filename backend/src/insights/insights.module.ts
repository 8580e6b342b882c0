import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.js';
import { InsightsController } from './insights.controller.js';
import { InsightsService } from './insights.service.js';

@Module({
  imports: [PhotosModule],
  controllers: [InsightsController],
  providers: [InsightsService],
})
export class InsightsModule {}
