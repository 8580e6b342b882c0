import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths';

export type ServerEnvironment = Record<string, string> &
  Record<
    'DATABASE_URL' | 'PHOTO_DIRECTORY' | keyof typeof DEVELOPMENT_SETTINGS,
    string
  >;

export const LOCAL_POSTGRES_URL = 'postgres://postgres:postgres@127.0.0.1:5432';

export const FAKE_DMS_API_KEY = 'development-only-dms-key';

/** Server settings shared by `npm run dev`, the end-to-end tests and the benchmarks. */
export const DEVELOPMENT_SETTINGS = {
  JWT_SECRET: 'development-only-jwt-secret-0123456789',
  INTEGRATION_API_KEY: 'development-only-integration-key-0123456789',
  COMPANY_TIME_ZONE: 'Asia/Kolkata',
  COMPANY_CURRENCY: 'INR',
  COMPANY_LOCALE: 'en-IN',
  COMPANY_WEEKLY_OFF_DAY: 'sunday',
};

export const DEVELOPMENT_DATABASE_NAME = 'beatbook_dev';

export const DEVELOPMENT_ENVIRONMENT = {
  ...DEVELOPMENT_SETTINGS,
  DATABASE_URL: `${LOCAL_POSTGRES_URL}/${DEVELOPMENT_DATABASE_NAME}`,
  PHOTO_DIRECTORY: path.join(ROOT_DIRECTORY, 'dev/.data/photos'),
};
