import { expect, it } from 'vitest';
import { loadAppConfig } from './load-app-config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://beatbook@127.0.0.1/beatbook',
  JWT_SECRET: 'x'.repeat(32),
  PHOTO_DIRECTORY: '/var/lib/beatbook/photos',
  COMPANY_TIME_ZONE: 'Asia/Kolkata',
  COMPANY_CURRENCY: 'INR',
  COMPANY_LOCALE: 'en-IN',
  COMPANY_WEEKLY_OFF_DAY: 'sunday',
};

it('applies the defaults of the optional variables', () => {
  expect(loadAppConfig(REQUIRED_VARIABLES)).toMatchObject({
    port: 3000,
    databasePoolSize: 10,
    corsOrigins: [],
    trustedProxyCount: 0,
    dmsBaseUrl: null,
    integrationApiKey: null,
  });
});

it('treats an empty variable as unset', () => {
  const config = loadAppConfig({
    ...REQUIRED_VARIABLES,
    PORT: '',
    INTEGRATION_API_KEY: '',
  });

  expect(config).toMatchObject({ port: 3000, integrationApiKey: null });
});

it('splits CORS_ORIGINS at commas', () => {
  const config = loadAppConfig({
    ...REQUIRED_VARIABLES,
    CORS_ORIGINS: 'https://a.example.com, http://localhost:8081',
  });

  expect(config.corsOrigins).toEqual([
    'https://a.example.com',
    'http://localhost:8081',
  ]);
});

it('names every missing variable in one error', () => {
  expect(() => loadAppConfig({})).toThrow(
    'Invalid configuration: DATABASE_URL is required; JWT_SECRET is required; ' +
      'PHOTO_DIRECTORY is required; COMPANY_TIME_ZONE is required; COMPANY_CURRENCY is required; ' +
      'COMPANY_LOCALE is required; COMPANY_WEEKLY_OFF_DAY is required',
  );
});

it.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/beatbook'],
  ['DATABASE_POOL_SIZE', 'ten'],
  ['JWT_SECRET', 'x'.repeat(31)],
  ['COMPANY_TIME_ZONE', 'Asia/Chennai'],
  ['COMPANY_TIME_ZONE', 'IST'],
  ['COMPANY_CURRENCY', 'Rupee'],
  ['COMPANY_LOCALE', 'en_IN'],
  ['COMPANY_WEEKLY_OFF_DAY', 'sun'],
  ['PORT', '70000'],
  ['CORS_ORIGINS', 'https://example.com/path'],
  ['TRUSTED_PROXY_COUNT', '-1'],
  ['DMS_BASE_URL', 'dms.example.com'],
])('rejects %s=%s', (name, value) => {
  expect(() => loadAppConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    `Invalid configuration: ${name} must`,
  );
});
