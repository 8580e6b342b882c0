import { Module } from '@nestjs/common';
import { TeamFeedController } from './team-feed.controller.js';
import { TeamFeedService } from './team-feed.service.js';

@Module({
  controllers: [TeamFeedController],
  providers: [TeamFeedService],
})
export class TeamFeedModule {}
