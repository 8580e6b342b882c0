import { Module } from '@nestjs/common';
import { AppConfigModule } from './config/app-config.module.js';
import { DatabaseModule } from './database/database.module.js';
import { AttendanceModule } from './attendance/attendance.module.js';
import { AuthModule } from './auth/auth.module.js';
import { HealthModule } from './health/health.module.js';
import { InsightsModule } from './insights/insights.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { VisitsModule } from './visits/visits.module.js';

@Module({
  imports: [
    AppConfigModule,
    DatabaseModule,
    AttendanceModule,
    AuthModule,
    HealthModule,
    InsightsModule,
    PhotosModule,
    VisitsModule,
  ],
})
export class AppModule {}
