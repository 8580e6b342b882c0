/** Declared in the order of `Date.getDay()` and PostgreSQL's `dow`. */
export enum Weekday {
  Sunday = 'sunday',
  Monday = 'monday',
  Tuesday = 'tuesday',
  Wednesday = 'wednesday',
  Thursday = 'thursday',
  Friday = 'friday',
  Saturday = 'saturday',
}

export interface CompanyConfig {
  timeZone: string;
  currency: string;
  locale: string;
  weeklyOffDay: Weekday;
}

/** The validated configuration. The class is also its injection token. */
export abstract class AppConfig {
  databaseUrl: string;
  databasePoolSize: number;
  jwtSecret: string;
  photoDirectory: string;
  company: CompanyConfig;
  port: number;
  corsOrigins: string[];
  trustedProxyCount: number;
  dmsBaseUrl: string | null;
  dmsApiKey: string | null;
  dmsTimeoutMs: number;
  integrationApiKey: string | null;
}
