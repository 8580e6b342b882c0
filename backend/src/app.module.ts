import { Module } from '@nestjs/common';
import { AttendanceModule } from './attendance/attendance.module.js';
import { AuthModule } from './auth/auth.module.js';
import { AppConfigModule } from './config/app-config.module.js';
import { DatabaseModule } from './database/database.module.js';
import { DistributorsModule } from './distributors/distributors.module.js';
import { DmsModule } from './dms/dms.module.js';
import { EventsModule } from './events/events.module.js';
import { HealthModule } from './health/health.module.js';
import { ImportsModule } from './imports/imports.module.js';
import { InsightsModule } from './insights/insights.module.js';
import { OverviewModule } from './overview/overview.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { RetailersModule } from './retailers/retailers.module.js';
import { RoutesModule } from './routes/routes.module.js';
import { SalesmenModule } from './salesmen/salesmen.module.js';
import { StockistsModule } from './stockists/stockists.module.js';
import { StoresModule } from './stores/stores.module.js';
import { TargetsModule } from './targets/targets.module.js';
import { TeamFeedModule } from './team-feed/team-feed.module.js';
import { TeamModule } from './team/team.module.js';
import { VisitsModule } from './visits/visits.module.js';

@Module({
  imports: [
    AppConfigModule,
    DatabaseModule,
    AttendanceModule,
    AuthModule,
    DistributorsModule,
    DmsModule,
    EventsModule,
    HealthModule,
    ImportsModule,
    InsightsModule,
    OverviewModule,
    PhotosModule,
    RetailersModule,
    RoutesModule,
    SalesmenModule,
    StockistsModule,
    StoresModule,
    TargetsModule,
    TeamFeedModule,
    TeamModule,
    VisitsModule,
  ],
})
export class AppModule {}
