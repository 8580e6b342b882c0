import { readFile, truncate, writeFile } from 'node:fs/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ImportType } from '../src/imports/import-type.js';
import {
  type CommandResult,
  createTemporaryPath,
  runAdminCommand,
  useBackOffice,
} from './support/back-office.js';
import {
  createEnvironment,
  destroyEnvironment,
  type Environment,
} from './support/environment.js';

const { server } = useBackOffice();

const CREDIT_FILE = 'distributorCode,outstanding\nD-1042,100\n';

async function runImport(
  type: string,
  content: string,
  ...options: string[]
): Promise<CommandResult> {
  const path = await createTemporaryPath('import.csv');
  await writeFile(path, content);
  return runAdminCommand(server.environment, [
    'import',
    type,
    path,
    ...options,
  ]);
}

async function createEmptyEnvironment(): Promise<Environment> {
  const environment = await createEnvironment();
  onTestFinished(() => destroyEnvironment(environment));
  return environment;
}

describe('migrate', () => {
  it('applies the migrations once', async () => {
    const environment = await createEmptyEnvironment();

    const firstRun = await runAdminCommand(environment, ['migrate']);
    const secondRun = await runAdminCommand(environment, ['migrate']);

    expect(firstRun.stdout).toContain('Applied InitialSchema');
    expect(secondRun).toEqual({
      exitCode: 0,
      stdout: 'The database is up to date.\n',
      stderr: '',
    });
  });

  it('is required before other commands', async () => {
    const result = await runAdminCommand(await createEmptyEnvironment(), [
      'reset-passwords',
    ]);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Run the migrate command first'),
    });
  });
});

describe('import', () => {
  it.each([
    [[], 'Imported credit: 0 created, 1 updated, 0 unchanged.\n'],
    [
      ['--dry-run'],
      'Dry run of credit, nothing written: 0 created, 1 updated, 0 unchanged.\n',
    ],
    [
      ['--snapshot'],
      'Imported credit: 0 created, 1 updated, 0 unchanged, 1 cleared by the snapshot.\n',
    ],
    [
      ['--as-of', '31/12/2020'],
      'Imported credit: 0 created, 0 updated, 0 unchanged, 1 older than the stored figures.\n',
    ],
  ])('prints the summary with the options %j', async (options, stdout) => {
    await runImport(
      'credit',
      'distributorCode,outstanding\nD-1042,1\nD-1057,2',
    );

    expect(await runImport('credit', CREDIT_FILE, ...options)).toEqual({
      exitCode: 0,
      stdout,
      stderr: '',
    });
  });

  it('prints the errors and exits with 1', async () => {
    expect(await runImport('credit', `${CREDIT_FILE}D-9,1`)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr:
        'Row 3, column "distributorCode", value "D-9": is not a known distributor code\n' +
        'error: Nothing was imported: the rows have 1 error\n',
    });
  });

  it('prints the errors and exits with 0 with --skip-invalid-rows', async () => {
    expect(
      await runImport('credit', `${CREDIT_FILE}D-9,1`, '--skip-invalid-rows'),
    ).toEqual({
      exitCode: 0,
      stdout:
        'Imported credit: 0 created, 1 updated, 0 unchanged, 1 skipped.\n',
      stderr: expect.stringContaining('Row 3'),
    });
  });

  it('shows the progress of a long import', async () => {
    const rows = Array.from(
      { length: 10_001 },
      (_, index) => `R-${index},Shop,CHN-01`,
    );

    const result = await runImport(
      'retailers',
      ['code,name,routeCode', ...rows].join('\n'),
    );

    expect(result).toEqual({
      exitCode: 0,
      stdout: 'Imported retailers: 10001 created, 0 updated, 0 unchanged.\n',
      stderr: 'Checking 10001 rows\nProcessed 10000 of 10001 rows\n',
    });
  });

  it('refuses a file above 50 MB before it needs the database', async () => {
    const path = await createTemporaryPath('large.csv');
    await writeFile(path, '');
    await truncate(path, 51 * 1024 * 1024);

    expect(
      await runAdminCommand({}, ['import', 'retailers', path]),
    ).toMatchObject({
      exitCode: 1,
      stderr: 'error: The file is 51 MB; the limit is 50 MB\n',
    });
  });

  it('lists the types when the type is unknown', async () => {
    expect(
      await runAdminCommand({}, ['import', 'outlets', 'outlets.csv']),
    ).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('users, distributors, salesmen'),
    });
  });
});

describe('generate-template', () => {
  it('writes the headers and an example row without any configuration', async () => {
    const path = await createTemporaryPath('credit.csv');

    await runAdminCommand({}, [
      'generate-template',
      'credit',
      '--output',
      path,
    ]);

    expect(await readFile(path, 'utf8')).toBe(
      '\ufeffdistributorCode,outstanding,creditLimit\r\nD-1042,60000,50000\r\n',
    );
  });

  it.each(['csv', 'xlsx'])(
    'writes %s templates that import as they are, in order',
    async (extension) => {
      // A store result needs the submissionId of a real store.
      const types = Object.values(ImportType).filter(
        (type) => type !== ImportType.StoreResults,
      );
      for (const type of types) {
        const path = await createTemporaryPath(`${type}.${extension}`);
        await runAdminCommand({}, [
          'generate-template',
          type,
          '--output',
          path,
        ]);

        expect(
          await runAdminCommand(server.environment, ['import', type, path]),
        ).toEqual({
          exitCode: 0,
          stdout: expect.stringMatching(`^Imported ${type}`),
          stderr: '',
        });
      }
    },
  );

  it('does not overwrite a file', async () => {
    const path = await createTemporaryPath('credit.csv');
    await writeFile(path, CREDIT_FILE);

    const { exitCode } = await runAdminCommand({}, [
      'generate-template',
      'credit',
      '--output',
      path,
    ]);

    expect(exitCode).toBe(1);
    expect(await readFile(path, 'utf8')).toBe(CREDIT_FILE);
  });
});
