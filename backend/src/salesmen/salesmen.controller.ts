import { Controller, Get, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { MonthQueryDto } from '../common/dto/month-query.dto.js';
import { UserRole } from '../users/user.entity.js';
import { SalesmanDto } from './dto/salesman.dto.js';
import { SalesmenService } from './salesmen.service.js';

@ApiTags('salesmen')
@Roles(UserRole.Supervisor)
@Controller('salesmen')
export class SalesmenController {
  constructor(private readonly salesmenService: SalesmenService) {}

  /** List the active salesmen of the user's distributors, with one month's counters. */
  @Get()
  getSalesmen(
    @CurrentUser() user: AuthenticatedUser,
    @Query() query: MonthQueryDto,
  ): Promise<SalesmanDto[]> {
    return this.salesmenService.getSalesmen(user.id, query.month);
  }
}
