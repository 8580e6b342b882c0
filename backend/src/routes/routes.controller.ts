import { Controller, Get, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { UserRole } from '../users/user.entity.js';
import { RouteDto } from './dto/route.dto.js';
import { RoutesQueryDto } from './dto/routes-query.dto.js';
import { RoutesService } from './routes.service.js';

@ApiTags('routes')
@Roles(UserRole.Supervisor)
@Controller('routes')
export class RoutesController {
  constructor(private readonly routesService: RoutesService) {}

  /** List the user's active routes by name. */
  @Get()
  getRoutes(
    @CurrentUser() user: AuthenticatedUser,
    @Query() query: RoutesQueryDto,
  ): Promise<RouteDto[]> {
    return this.routesService.getRoutes(user.id, query);
  }
}
