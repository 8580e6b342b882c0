import { readFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTemporaryPath,
  runAdminCommand,
  useBackOffice,
} from './support/back-office.js';
import { createStoreClient, type StoreClient } from './support/stores.js';

const { server, importFile, importRows } = useBackOffice();

let client: StoreClient;
let submissionId: string;

beforeEach(async () => {
  client = await createStoreClient(server);
  ({ submissionId } = await client.saveStore());
});

async function exportPendingStores(fileName = 'stores.csv', variables = {}) {
  const path = await createTemporaryPath(fileName);
  const result = await runAdminCommand(
    { ...server.environment, ...variables },
    ['export', 'stores', '--pending', '--output', path],
  );
  return { ...result, path };
}

describe('export stores', () => {
  it('hands a pending store over', async () => {
    await exportPendingStores();

    expect(await client.fetchStore()).toMatchObject({
      state: 'pending',
      isEditable: false,
    });
  });

  it('hands nothing over when a DMS API is configured', async () => {
    const { stdout } = await exportPendingStores('stores.csv', {
      DMS_BASE_URL: server.url,
    });

    expect(stdout).toContain('Wrote 1 row');
    expect(await client.fetchStore()).toMatchObject({ isEditable: true });
  });

  it.each(['csv', 'xlsx'])(
    'hands nothing over when the %s file cannot be written',
    async (extension) => {
      const { exitCode } = await exportPendingStores(
        `missing-directory/stores.${extension}`,
      );

      expect(exitCode).toBe(1);
      expect(await client.fetchStore()).toMatchObject({ isEditable: true });
    },
  );

  it('lists a store again while it has no result', async () => {
    await exportPendingStores();

    expect((await exportPendingStores()).stdout).toContain('Wrote 1 row');
  });

  it('leaves out a store that has a result', async () => {
    await importRows('store-results', [{ submissionId, dmsCode: 'R-900' }]);

    expect((await exportPendingStores()).stdout).toContain('Wrote 0 rows');
  });
});

describe('store-results import', () => {
  it('accepts the exported file with dmsCode filled in', async () => {
    const { path } = await exportPendingStores();
    const content = (await readFile(path, 'utf8')).replace(
      'pending,,',
      'pending,R-900,',
    );

    await importFile('store-results', content).expect(200);

    expect(await client.fetchStore()).toMatchObject({
      state: 'synced',
      dmsCode: 'R-900',
    });
  });

  it('rejects a store with the reason', async () => {
    await importRows('store-results', [
      { submissionId, rejectReason: 'Duplicate outlet' },
    ]).expect(200);

    expect(await client.fetchStore()).toMatchObject({
      state: 'rejected',
      rejectReason: 'Duplicate outlet',
    });
  });

  it('counts a repeated result as unchanged', async () => {
    await importRows('store-results', [{ submissionId, dmsCode: 'R-900' }]);

    const { body } = await importRows('store-results', [
      { submissionId, dmsCode: 'r-900' },
    ]);

    expect(body).toMatchObject({ updatedCount: 0, unchangedCount: 1 });
  });

  it.each([
    [{ dmsCode: 'R-901' }, 'already has a different result'],
    [{ dmsCode: '' }, 'needs a value, unless the row has a rejectReason'],
    [
      { dmsCode: 'R-900', rejectReason: 'Duplicate' },
      'must be empty when the row has a dmsCode',
    ],
    [
      { submissionId: '417', dmsCode: 'R-900' },
      'is not the current submissionId of a store',
    ],
  ])('refuses the second result %j', async (values, cause) => {
    await importRows('store-results', [{ submissionId, dmsCode: 'R-900' }]);

    const { body } = await importRows('store-results', [
      { submissionId, ...values },
    ]).expect(422);

    expect(body.rowErrors).toMatchObject([{ cause }]);
  });
});
