import { Controller, Get, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { UserRole } from '../users/user.entity.js';
import { TeamFeedQueryDto } from './dto/team-feed-query.dto.js';
import { TeamFeedPageDto } from './dto/team-feed.dto.js';
import { TeamFeedService } from './team-feed.service.js';

@ApiTags('team-feed')
@Roles(UserRole.Manager)
@Controller('team-feed')
export class TeamFeedController {
  constructor(private readonly teamFeedService: TeamFeedService) {}

  /** List the insights and attendance of the manager's direct reports, latest arrival first. */
  @Get()
  getTeamFeed(
    @CurrentUser() user: AuthenticatedUser,
    @Query() query: TeamFeedQueryDto,
  ): Promise<TeamFeedPageDto> {
    return this.teamFeedService.getTeamFeed(user.id, query);
  }
}
