import { Controller, Get, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { MonthQueryDto } from '../common/dto/month-query.dto.js';
import { UserRole } from '../users/user.entity.js';
import { OverviewDto } from './dto/overview.dto.js';
import { OverviewService } from './overview.service.js';

@ApiTags('overview')
@Roles(UserRole.Supervisor, UserRole.Manager)
@Controller('overview')
export class OverviewController {
  constructor(private readonly overviewService: OverviewService) {}

  /** Get one month's KPIs for the user's region, the user, and a manager's direct reports. */
  @Get()
  getOverview(
    @CurrentUser() user: AuthenticatedUser,
    @Query() query: MonthQueryDto,
  ): Promise<OverviewDto> {
    return this.overviewService.getOverview(user, query.month);
  }
}
