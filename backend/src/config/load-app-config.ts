import { resolve } from 'node:path';
import { plainToInstance, Type } from 'class-transformer';
import {
  IsDefined,
  IsEnum,
  IsInt,
  IsISO4217CurrencyCode,
  IsOptional,
  IsPort,
  IsTimeZone,
  IsUrl,
  Matches,
  Min,
  MinLength,
  validateSync,
} from 'class-validator';
import { type AppConfig, Weekday } from './app-config.js';

const REQUIRED = { message: '$property is required' };
const INVALID_TIME_ZONE = {
  message: '$property must be an IANA time zone such as Asia/Kolkata',
};

class Environment {
  @IsDefined(REQUIRED)
  @Matches(/^postgres(ql)?:\/\//, {
    message: '$property must be a postgres:// URL',
  })
  DATABASE_URL: string;

  @Type(() => Number)
  @Min(2)
  @IsInt()
  DATABASE_POOL_SIZE: number = 10;

  @IsDefined(REQUIRED)
  @MinLength(32, { message: '$property must have at least 32 characters' })
  JWT_SECRET: string;

  @IsDefined(REQUIRED)
  PHOTO_DIRECTORY: string;

  // Intl also accepts IST and +05:30, which PostgreSQL reads as Israel and as UTC-05:30.
  @IsDefined(REQUIRED)
  @Matches(/^UTC$|\//, INVALID_TIME_ZONE)
  @IsTimeZone(INVALID_TIME_ZONE)
  COMPANY_TIME_ZONE: string;

  @IsDefined(REQUIRED)
  @IsISO4217CurrencyCode({
    message: '$property must be an ISO 4217 code such as INR',
  })
  COMPANY_CURRENCY: string;

  // class-validator's IsLocale accepts en_IN, on which Intl throws.
  @IsDefined(REQUIRED)
  @Matches(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?$/, {
    message: '$property must be a language tag such as en-IN',
  })
  COMPANY_LOCALE: string;

  @IsDefined(REQUIRED)
  @IsEnum(Weekday)
  COMPANY_WEEKLY_OFF_DAY: Weekday;

  @IsPort()
  PORT: string = '3000';

  @IsOptional()
  @Matches(/^https?:\/\/[^\s,/]+(\s*,\s*https?:\/\/[^\s,/]+)*$/, {
    message:
      '$property must be comma-separated origins such as https://example.com',
  })
  CORS_ORIGINS?: string;

  @Type(() => Number)
  @Min(0)
  @IsInt()
  TRUSTED_PROXY_COUNT: number = 0;

  @IsOptional()
  @IsUrl(
    {
      protocols: ['http', 'https'],
      require_protocol: true,
      require_tld: false,
    },
    { message: '$property must be an http or https URL' },
  )
  DMS_BASE_URL?: string;

  DMS_API_KEY?: string;

  @Type(() => Number)
  @Min(1)
  @IsInt()
  DMS_TIMEOUT_MS: number = 10_000;

  INTEGRATION_API_KEY?: string;
}

export class ConfigError extends Error {
  constructor(problems: string[]) {
    super(`Invalid configuration: ${problems.join('; ')}`);
  }
}

/** Throws a ConfigError that names every missing or invalid variable. An empty value counts as unset. */
export function loadAppConfig(variables: NodeJS.ProcessEnv): AppConfig {
  const environment = plainToInstance(
    Environment,
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  const errors = validateSync(environment, { stopAtFirstError: true });
  if (errors.length > 0) {
    throw new ConfigError(
      errors.flatMap((error) => Object.values(error.constraints ?? {})),
    );
  }

  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    jwtSecret: environment.JWT_SECRET,
    photoDirectory: resolve(environment.PHOTO_DIRECTORY),
    company: {
      timeZone: environment.COMPANY_TIME_ZONE,
      currency: environment.COMPANY_CURRENCY.toUpperCase(),
      locale: environment.COMPANY_LOCALE,
      weeklyOffDay: environment.COMPANY_WEEKLY_OFF_DAY,
    },
    port: Number(environment.PORT),
    corsOrigins: environment.CORS_ORIGINS?.split(/\s*,\s*/) ?? [],
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    dmsBaseUrl: environment.DMS_BASE_URL?.replace(/\/+$/, '') ?? null,
    dmsApiKey: environment.DMS_API_KEY ?? null,
    dmsTimeoutMs: environment.DMS_TIMEOUT_MS,
    integrationApiKey: environment.INTEGRATION_API_KEY ?? null,
  };
}
