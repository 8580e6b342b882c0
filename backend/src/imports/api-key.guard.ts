import { createHash, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { AppConfig } from '../config/app-config.js';

export const API_KEY_SECURITY_SCHEME = 'apiKey';

/** timingSafeEqual needs inputs of equal length. */
function hashKey(key: string): Buffer {
  return createHash('sha256').update(key).digest();
}

export function hasValidApiKey(
  request: IncomingMessage,
  { integrationApiKey }: AppConfig,
): boolean {
  const key = request.headers['x-api-key'];
  return (
    integrationApiKey !== null &&
    typeof key === 'string' &&
    timingSafeEqual(hashKey(key), hashKey(integrationApiKey))
  );
}

@Injectable()
export class ApiKeyGuard implements CanActivate {
  constructor(private readonly config: AppConfig) {}

  canActivate(context: ExecutionContext): boolean {
    if (!hasValidApiKey(context.switchToHttp().getRequest(), this.config)) {
      throw new ApiException(
        ErrorCode.Unauthenticated,
        'X-API-Key is missing or does not match INTEGRATION_API_KEY',
      );
    }
    return true;
  }
}
