import { Controller, Get, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { UserRole } from '../users/user.entity.js';
import { TargetsQueryDto } from './dto/targets-query.dto.js';
import { TargetDto } from './dto/target.dto.js';
import { TargetsService } from './targets.service.js';

@ApiTags('targets')
@Roles(UserRole.Supervisor)
@Controller('targets')
export class TargetsController {
  constructor(private readonly targetsService: TargetsService) {}

  /** List the user's target and achievement per distributor for one month. */
  @Get()
  getTargets(
    @CurrentUser() user: AuthenticatedUser,
    @Query() query: TargetsQueryDto,
  ): Promise<TargetDto[]> {
    return this.targetsService.getTargets(user.id, query);
  }
}
