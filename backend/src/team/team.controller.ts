import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { MonthQueryDto } from '../common/dto/month-query.dto.js';
import { TargetDto } from '../targets/dto/target.dto.js';
import { TargetsQueryDto } from '../targets/dto/targets-query.dto.js';
import { UserRole } from '../users/user.entity.js';
import { TeamAttendanceDto } from './dto/team-attendance.dto.js';
import { TeamMemberDto } from './dto/team-member.dto.js';
import { DateQueryDto, TeamMemberParamsDto } from './dto/team-query.dto.js';
import { TeamVisitDto } from './dto/team-visit.dto.js';
import { TeamService } from './team.service.js';

@ApiTags('team')
@Roles(UserRole.Manager)
@Controller('team')
export class TeamController {
  constructor(private readonly teamService: TeamService) {}

  /** List the manager's direct reports by name, with one date's progress. */
  @Get()
  getTeam(
    @CurrentUser() user: AuthenticatedUser,
    @Query() { date }: DateQueryDto,
  ): Promise<TeamMemberDto[]> {
    return this.teamService.getTeam(user.id, date);
  }

  /** List the manager's direct reports by name, with one month's attendance. */
  @Get('attendance')
  getTeamAttendance(
    @CurrentUser() user: AuthenticatedUser,
    @Query() { month }: MonthQueryDto,
  ): Promise<TeamAttendanceDto[]> {
    return this.teamService.getTeamAttendance(user.id, month);
  }

  /** List a direct report's visits on one date, in stop order. */
  @Get(':userId/visits')
  getTeamVisits(
    @CurrentUser() user: AuthenticatedUser,
    @Param() { userId }: TeamMemberParamsDto,
    @Query() { date }: DateQueryDto,
  ): Promise<TeamVisitDto[]> {
    return this.teamService.getTeamVisits(user.id, userId, date);
  }

  /** List a direct report's targets per distributor for one month. */
  @Get(':userId/targets')
  getTeamTargets(
    @CurrentUser() user: AuthenticatedUser,
    @Param() { userId }: TeamMemberParamsDto,
    @Query() query: TargetsQueryDto,
  ): Promise<TargetDto[]> {
    return this.teamService.getTeamTargets(user.id, userId, query);
  }
}
