import { describe, expect, it, onTestFinished } from 'vitest';
import { StoreSubmissionsService } from '../src/stores/store-submissions.service.js';
import { useBackOffice } from './support/back-office.js';
import { INTEGRATION_API_KEY } from './support/environment.js';
import { waitUntilQueryBlocks } from './support/locks.js';
import { createStoreClient } from './support/stores.js';
import { startTestServer } from './support/test-server.js';

const { server, importFile, importRows, getBalances } = useBackOffice();

const PATH = '/integration/imports/credit';
const ROWS = [{ distributorCode: 'D-1042', outstanding: 100 }];
const RETAILER_ROWS = [
  { code: 'R-1', name: 'Anand Stores', routeCode: 'CHN-01' },
];

describe('POST /integration/imports/:type', () => {
  it('returns 401 for a wrong key', async () => {
    const response = await importRows('credit', ROWS).set('X-API-Key', 'wrong');

    expect(response.status).toBe(401);
  });

  it.each(['', INTEGRATION_API_KEY])(
    'returns 401 for the key %j when INTEGRATION_API_KEY is unset',
    async (key) => {
      const { app, http } = await startTestServer({
        ...server.environment,
        INTEGRATION_API_KEY: '',
      });
      onTestFinished(() => app.close());

      const response = await http
        .post(PATH)
        .set('X-API-Key', key)
        .send({ rows: ROWS });

      expect(response.status).toBe(401);
    },
  );

  it.each([[undefined], [[]], ['text'], [[null]], [[['D-1042', 100]]]])(
    'returns 422 for rows %j',
    async (rows) => {
      const { body } = await importRows('credit', rows).expect(422);

      expect(body.fieldErrors).toMatchObject([{ field: 'rows' }]);
    },
  );

  it('accepts a JSON body above the limit of other endpoints', async () => {
    const { body } = await importRows('credit', [
      { ...ROWS[0], remarks: 'x'.repeat(2_000_000) },
    ]);

    expect(body.updatedCount).toBe(1);
  });

  it('creates one record from concurrent imports of the same row', async () => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => importRows('retailers', RETAILER_ROWS)),
    );

    expect(
      responses.map(({ body }) => Number(body.createdCount)).sort(),
    ).toEqual([0, 0, 1]);
  });

  it('updates the retailer that a concurrent DMS acceptance creates', async () => {
    const client = await createStoreClient(server);
    const { submissionId } = await client.saveStore();
    let pendingResponse: Promise<unknown> | undefined;

    await server.database.transaction(async (manager) => {
      await server.app
        .get(StoreSubmissionsService)
        .applyResult(manager, submissionId, { dmsCode: 'R-1' });
      pendingResponse = Promise.resolve(importRows('retailers', RETAILER_ROWS));
      await waitUntilQueryBlocks(server);
    });

    expect(await pendingResponse).toMatchObject({
      status: 200,
      body: { updatedCount: 1 },
    });
  });
});

describe('import options', () => {
  it('counts but writes nothing with dryRun', async () => {
    const { body } = await importRows('credit', ROWS, { dryRun: true });

    expect(body).toMatchObject({ isDryRun: true, updatedCount: 1 });
    expect(await getBalances()).toEqual([0, 0]);
  });

  it('reads an option from a multipart field', async () => {
    const { body } = await importFile(
      'credit',
      'distributorCode,outstanding\nD-1042,100',
    ).field('dryRun', 'true');

    expect(body.isDryRun).toBe(true);
  });

  it.each([
    [{ 'dry-run': 'true' }, 'dry-run'],
    [{ dryRun: 'yes' }, 'dryRun'],
    [{ asOf: '2099-01-01' }, 'asOf'],
  ])('returns 422 for the option %j', async (query, field) => {
    const { body } = await importRows('credit', ROWS).query(query).expect(422);

    expect(body.fieldErrors).toMatchObject([{ field }]);
  });

  it('applies the valid rows and reports the others with skipInvalidRows', async () => {
    const { body } = await importRows(
      'credit',
      [...ROWS, { distributorCode: 'D-9', outstanding: 1 }],
      { skipInvalidRows: true },
    ).expect(200);

    expect(body).toMatchObject({
      skippedCount: 1,
      rowErrors: [{ row: 2, value: 'D-9' }],
    });
    expect(await getBalances()).toEqual([100, 0]);
  });

  it('applies neither of two conflicting rows with skipInvalidRows', async () => {
    await importRows(
      'credit',
      [...ROWS, { distributorCode: 'D-1042', outstanding: 200 }],
      { skipInvalidRows: true },
    ).expect(200);

    expect(await getBalances()).toEqual([0, 0]);
  });
});
