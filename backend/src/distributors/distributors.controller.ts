import { Controller, Get, Param } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { IdParamsDto } from '../common/dto/id-params.dto.js';
import { UserRole } from '../users/user.entity.js';
import { DistributorsService } from './distributors.service.js';
import { DistributorDto } from './dto/distributor.dto.js';

@ApiTags('distributors')
@Roles(UserRole.Supervisor)
@Controller('distributors')
export class DistributorsController {
  constructor(private readonly distributorsService: DistributorsService) {}

  /** List the user's active distributors by name, with credit and open orders. */
  @Get()
  getDistributors(
    @CurrentUser() user: AuthenticatedUser,
  ): Promise<DistributorDto[]> {
    return this.distributorsService.getDistributors(user.id);
  }

  /** Get one distributor's credit and open orders. */
  @Get(':id/credit')
  getDistributorCredit(
    @CurrentUser() user: AuthenticatedUser,
    @Param() params: IdParamsDto,
  ): Promise<DistributorDto> {
    return this.distributorsService.getDistributorCredit(user.id, params.id);
  }
}
