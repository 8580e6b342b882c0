import { randomUUID } from 'node:crypto';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { PhotoFiles } from '../src/photos/photo-files.js';
import { captureLogs } from './support/logs.js';
import { createJpeg, listPhotoFiles } from './support/photos.js';
import { type FormFields, postInsight } from './support/record-requests.js';
import { startTestServer, useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const RED = await createJpeg('red');
const GREEN = await createJpeg('green');
const BLUE = await createJpeg('blue');

const server = useTestServer();
let user: TestUser;
let id: string;
let filesBefore: string[];

beforeEach(async () => {
  user = await createSupervisor(server);
  id = randomUUID();
  filesBefore = await listPhotoFiles(server);
});

/** Saves the test's insight and returns its photo ids. */
async function saveInsight(
  photos: Buffer[],
  fields: FormFields = {},
): Promise<string[]> {
  const { body } = await postInsight(user, { id, ...fields }, photos).expect(
    200,
  );
  return body.photoIds as string[];
}

async function listNewFiles(): Promise<string[]> {
  const files = await listPhotoFiles(server);
  return files.filter((file) => !filesBefore.includes(file));
}

function getFileNames(photoIds: string[]): string[] {
  return photoIds
    .flatMap((photoId) => [`${photoId}.full.jpg`, `${photoId}.thumbnail.jpg`])
    .sort();
}

describe('repeated requests', () => {
  it('store one set of photos', async () => {
    const results = await Promise.all(
      [1, 2, 3].map(() => saveInsight([RED, GREEN])),
    );

    expect(new Set(results.flat()).size).toBe(2);
    expect(await listNewFiles()).toEqual(getFileNames(results[0]));
  });

  it('keep both copies of a file that is attached twice', async () => {
    const photoIds = await saveInsight([RED, RED]);

    expect(await saveInsight([RED, RED])).toEqual([photoIds[0], photoIds[1]]);
  });

  it('replay an edit that kept and added photos', async () => {
    const edit = { baseRevision: 1, keptPhotoIds: await saveInsight([RED]) };
    const photoIds = await saveInsight([BLUE], edit);

    expect(await saveInsight([BLUE], edit)).toEqual(photoIds);
  });
});

describe('an edit', () => {
  it('keeps, adds and removes photos', async () => {
    const [, greenId] = await saveInsight([RED, GREEN]);

    const photoIds = await saveInsight([BLUE], {
      baseRevision: 1,
      keptPhotoIds: [greenId],
    });

    expect(photoIds).toEqual([greenId, expect.any(String)]);
    expect(await listNewFiles()).toEqual(getFileNames(photoIds));
  });

  it('cannot exceed three photos with kept ones', async () => {
    const keptPhotoIds = await saveInsight([RED, RED, GREEN]);

    const response = await postInsight(
      user,
      { id, baseRevision: 1, keptPhotoIds },
      [BLUE],
    );

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'TOO_MANY_PHOTOS' },
    });
  });

  it("cannot keep another record's photo", async () => {
    const keptPhotoIds = await saveInsight([RED]);

    const response = await postInsight(user, { keptPhotoIds });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'PHOTO_NOT_FOUND' },
    });
  });

  it('changes no file when it conflicts', async () => {
    const photoIds = await saveInsight([RED]);

    await postInsight(user, { id }, [BLUE]).expect(409);

    expect(await listNewFiles()).toEqual(getFileNames(photoIds));
  });

  it('changes no file when the database fails after the files are written', async () => {
    captureLogs();
    const photoIds = await saveInsight([RED]);
    await server.database.query(
      `ALTER TABLE insights ADD CHECK (text <> 'Fails to save')`,
    );

    await postInsight(user, { id, baseRevision: 1, text: 'Fails to save' }, [
      BLUE,
    ]).expect(500);

    expect(await listNewFiles()).toEqual(getFileNames(photoIds));
  });
});

it('removes the files of a deleted insight', async () => {
  await saveInsight([RED, GREEN]);

  await user.http.delete(`/insights/${id}?baseRevision=1`).expect(200);

  expect(await listNewFiles()).toEqual([]);
});

describe('after a crash in the middle of a request', () => {
  async function restartWithMarkAge(
    photoId: string,
    minuteCount: number,
  ): Promise<void> {
    const markPath = join(
      server.environment.PHOTO_DIRECTORY,
      'pending',
      photoId,
    );
    const markedAt = new Date(Date.now() - minuteCount * 60_000);
    await utimes(markPath, markedAt, markedAt);
    const restartedServer = await startTestServer(server.environment);
    onTestFinished(() => restartedServer.app.close());
  }

  it.each([
    { minuteCount: 1, expectedFileCount: 3 },
    { minuteCount: 61, expectedFileCount: 0 },
  ])(
    'an uncommitted photo has $expectedFileCount files after $minuteCount minutes',
    async ({ minuteCount, expectedFileCount }) => {
      const files = server.app.get(PhotoFiles);
      await files.markPending(id);
      await files.writePhoto({ id, checksum: '', full: RED, thumbnail: RED });

      await restartWithMarkAge(id, minuteCount);

      expect(await listNewFiles()).toHaveLength(expectedFileCount);
    },
  );

  it('a committed photo keeps its files', async () => {
    const photoIds = await saveInsight([RED]);
    await server.app.get(PhotoFiles).markPending(photoIds[0]);

    await restartWithMarkAge(photoIds[0], 61);

    expect(await listNewFiles()).toEqual(getFileNames(photoIds));
  });
});
