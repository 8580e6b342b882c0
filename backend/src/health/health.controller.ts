import { Controller, Get, Head, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { TypeOrmHealthIndicator } from '@nestjs/terminus';
import { Public } from '../auth/auth.decorators.js';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { HealthDto } from './dto/health.dto.js';

const DATABASE_TIMEOUT_MS = 3000;

@ApiTags('health')
@Public()
@Controller()
export class HealthController {
  constructor(private readonly databaseIndicator: TypeOrmHealthIndicator) {}

  /** 200 when the database answers, otherwise 503. */
  @Get('health')
  async getHealth(): Promise<HealthDto> {
    const { database } = await this.databaseIndicator.pingCheck('database', {
      timeout: DATABASE_TIMEOUT_MS,
    });
    if (database.status !== 'up') {
      throw new ApiException(
        ErrorCode.ServiceUnavailable,
        'The database is unreachable',
      );
    }
    return { status: 'ok' };
  }

  /** Reachability probe that does not use the database. */
  @Head('ping')
  @HttpCode(HttpStatus.NO_CONTENT)
  pingServer(): void {}
}
