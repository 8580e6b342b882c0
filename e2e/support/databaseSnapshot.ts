import { queryDatabase } from '../../dev/server/databases';

/** Foreign keys are checked at the end of a statement, so within one the table order is irrelevant. */
function combineStatements(statements: string[]): string {
  const steps = statements.map(
    (statement, index) => `step_${index} AS (${statement})`,
  );
  return `WITH ${steps.join(', ')} SELECT 1;`;
}

/** Copies every table, and returns the function that restores the copied rows. */
export async function createDatabaseSnapshot(
  databaseUrl: string,
): Promise<() => Promise<void>> {
  const tables = await queryDatabase<{ name: string }>(
    databaseUrl,
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const copyStatements = tables.map(
    ({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name};`,
  );
  await queryDatabase(
    databaseUrl,
    `CREATE SCHEMA snapshot; ${copyStatements.join('')}`,
  );

  return async () => {
    await queryDatabase(
      databaseUrl,
      combineStatements(tables.map(({ name }) => `DELETE FROM ${name}`)) +
        combineStatements(
          tables.map(
            ({ name }) => `INSERT INTO ${name} TABLE snapshot.${name}`,
          ),
        ),
    );
  };
}
