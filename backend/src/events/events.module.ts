import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Session } from '../auth/session.entity.js';
import { EventsController } from './events.controller.js';
import { EventsService } from './events.service.js';
import { NotificationListener } from './notification-listener.js';

@Module({
  imports: [TypeOrmModule.forFeature([Session])],
  controllers: [EventsController],
  providers: [EventsService, NotificationListener],
})
export class EventsModule {}
