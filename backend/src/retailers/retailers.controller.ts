import { Controller, Get, Header, Param, Query } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { IdParamsDto } from '../common/dto/id-params.dto.js';
import { PageQueryDto } from '../common/dto/page-query.dto.js';
import { UserRole } from '../users/user.entity.js';
import { RetailerHistoryPageDto } from './dto/retailer-history.dto.js';
import { RetailerDto } from './dto/retailer.dto.js';
import { RetailerHistoryService } from './retailer-history.service.js';
import { RetailersService } from './retailers.service.js';

@ApiTags('retailers')
@Roles(UserRole.Supervisor)
@Controller('retailers')
export class RetailersController {
  constructor(
    private readonly retailersService: RetailersService,
    private readonly historyService: RetailerHistoryService,
  ) {}

  /** List the active retailers on the user's active routes by name. */
  @Get()
  @Header('Content-Type', 'application/json')
  @ApiOkResponse({ type: [RetailerDto] })
  getRetailers(@CurrentUser() user: AuthenticatedUser): Promise<string> {
    return this.retailersService.getRetailersJson(user.id);
  }

  /** List the user's own visits and insights at one retailer, latest date first. */
  @Get(':id/history')
  getRetailerHistory(
    @CurrentUser() user: AuthenticatedUser,
    @Param() { id }: IdParamsDto,
    @Query() query: PageQueryDto,
  ): Promise<RetailerHistoryPageDto> {
    return this.historyService.getRetailerHistory(user.id, id, query);
  }
}
