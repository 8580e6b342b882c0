import { runAdminCommand } from '../server/adminCommand';
import { queryDatabase } from '../server/databases';
import type { ServerEnvironment } from '../server/serverEnvironment';
import { TEST_LOGINS } from '../testLogins';
import { backdateArrivals } from './backdateArrivals';
import { generateTerritory } from './company/generateTerritory';
import { MAIN_TERRITORY } from './company/mainTerritory';
import { COLLEAGUES } from './company/people';
import { startFieldSession } from './fieldRecords/fieldSession';
import {
  seedColleagueRecords,
  seedMainRecords,
} from './fieldRecords/seedFieldRecords';
import { importCompany } from './importCompany';
import { createSeedApi } from './seedApi';
import { createSeedCalendar } from './seedCalendar';

export interface SeedOptions {
  apiUrl: string;
  environment: ServerEnvironment;
}

/** Copying one hash is much faster than starting the CLI for every user. */
async function setTestPasswords(environment: ServerEnvironment): Promise<void> {
  const { email, password } = TEST_LOGINS.supervisor;
  await runAdminCommand(['set-password', email], environment, password);
  await queryDatabase(
    environment.DATABASE_URL,
    'UPDATE users SET password_hash = (SELECT password_hash FROM users WHERE email = $1)',
    [email],
  );
}

/**
 * Builds an invented company, dated relative to today, in a migrated and empty
 * database. The server and the fake DMS must be running.
 */
export async function seedCompany({
  apiUrl,
  environment,
}: SeedOptions): Promise<void> {
  const api = createSeedApi(apiUrl, environment.INTEGRATION_API_KEY);
  const calendar = createSeedCalendar(
    new Date(),
    environment.COMPANY_TIME_ZONE,
    environment.COMPANY_WEEKLY_OFF_DAY,
  );
  const territories = [MAIN_TERRITORY, ...COLLEAGUES.map(generateTerritory)];

  await importCompany(api, territories, calendar);
  await setTestPasswords(environment);
  await Promise.all(
    territories.map(async (territory) => {
      const session = await startFieldSession(api, territory, calendar);
      await (territory === MAIN_TERRITORY
        ? seedMainRecords(session, environment.DMS_BASE_URL)
        : seedColleagueRecords(session));
    }),
  );
  await backdateArrivals(environment.DATABASE_URL, calendar);
}
