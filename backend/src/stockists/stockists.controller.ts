import { Controller, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { UserRole } from '../users/user.entity.js';
import { StockistDto } from './dto/stockist.dto.js';
import { StockistsService } from './stockists.service.js';

@ApiTags('stockists')
@Roles(UserRole.Supervisor)
@Controller('stockists')
export class StockistsController {
  constructor(private readonly stockistsService: StockistsService) {}

  /** List the user's active stockists by name. */
  @Get()
  getStockists(@CurrentUser() user: AuthenticatedUser): Promise<StockistDto[]> {
    return this.stockistsService.getStockists(user.id);
  }
}
