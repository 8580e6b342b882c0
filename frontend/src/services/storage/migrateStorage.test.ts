import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';
import { migrateStorage } from './migrateStorage';

const VERSION_KEY = 'beatbook/schemaVersion';

it.each([
  [null, []],
  ['1', ['1 to 2', '2 to 3']],
  ['2', ['2 to 3']],
  ['3', []],
  ['corrupt', ['1 to 2', '2 to 3']],
])(
  'reaches the latest version from %p by running %j',
  async (storedVersion, expectedMigrations) => {
    const storage = new MemoryStorage(
      new Map(storedVersion ? [[VERSION_KEY, storedVersion]] : []),
    );
    const completedMigrations: string[] = [];
    const migrations = ['1 to 2', '2 to 3'].map((name) => async () => {
      completedMigrations.push(name);
    });

    await migrateStorage(storage, migrations);

    expect(completedMigrations).toEqual(expectedMigrations);
    expect(storage.values.get(VERSION_KEY)).toBe('3');
  },
);

it('keeps the version of the last completed migration when the next one fails', async () => {
  const storage = new MemoryStorage(new Map([[VERSION_KEY, '1']]));
  const migrations = [
    () => Promise.resolve(),
    () => Promise.reject(new Error('Disk full')),
  ];

  await expect(migrateStorage(storage, migrations)).rejects.toThrow(
    'Disk full',
  );
  expect(storage.values.get(VERSION_KEY)).toBe('2');
});

it('rejects data that a later app version wrote', async () => {
  const storage = new MemoryStorage(new Map([[VERSION_KEY, '9']]));

  await expect(migrateStorage(storage, [])).rejects.toThrow(
    'Unsupported storage schemaVersion 9',
  );
});
