import sharp, { type Metadata } from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { User } from '../src/users/user.entity.js';
import { createJpeg, listPhotoFiles } from './support/photos.js';
import { postInsight } from './support/record-requests.js';
import { useTestServer } from './support/test-server.js';
import {
  createManager,
  createSupervisor,
  type TestUser,
} from './support/users.js';

const FIVE_MEGABYTES = 5 * 1024 * 1024;
const JPEG = await createJpeg('red', 800, 600);
const SVG = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
);

const server = useTestServer();
let manager: TestUser;
let user: TestUser;

beforeEach(async () => {
  manager = await createManager(server);
  user = await createSupervisor(server, { managerId: manager.id });
});

async function uploadPhoto(photo: Buffer): Promise<string> {
  const { body } = await postInsight(user, {}, [photo]).expect(200);
  return body.photoUrls[0] as string;
}

async function getMetadata(photoUrl: string): Promise<Metadata> {
  const response = await user.http
    .get(photoUrl)
    .expect('Content-Type', 'image/jpeg');
  return sharp(response.body as Buffer).metadata();
}

describe('processing', () => {
  it.each([
    {
      input: [3200, 2400],
      size: 'full',
      expected: { width: 1600, height: 1200 },
    },
    { input: [600, 800], size: 'full', expected: { width: 600, height: 800 } },
    {
      input: [600, 800],
      size: 'thumbnail',
      expected: { width: 240, height: 320 },
    },
  ])(
    'serves $input at size $size as $expected',
    async ({ input: [width, height], size, expected }) => {
      const photoUrl = await uploadPhoto(
        await createJpeg('red', width, height),
      );

      expect(await getMetadata(`${photoUrl}?size=${size}`)).toMatchObject(
        expected,
      );
    },
  );

  it('strips EXIF metadata', async () => {
    const photo = await sharp(JPEG)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 4/1 58/1' } })
      .toBuffer();

    const metadata = await getMetadata(await uploadPhoto(photo));

    expect(metadata.exif).toBeUndefined();
  });

  it('applies the EXIF orientation before stripping it', async () => {
    const photo = await sharp(JPEG).withMetadata({ orientation: 6 }).toBuffer();

    expect(await getMetadata(await uploadPhoto(photo))).toMatchObject({
      width: 600,
      height: 800,
    });
  });

  it.each(['png', 'webp'] as const)('converts %s to JPEG', async (format) => {
    const photo = await sharp(JPEG).toFormat(format).toBuffer();

    expect(await getMetadata(await uploadPhoto(photo))).toMatchObject({
      format: 'jpeg',
    });
  });

  it('accepts a file of exactly 5 MB', async () => {
    const response = await postInsight(user, {}, [
      Buffer.concat([JPEG], FIVE_MEGABYTES),
    ]);

    expect(response.status).toBe(200);
  });

  it.each([
    ['a text file', 422, 'PHOTO_INVALID', [Buffer.from('not an image')]],
    ['an empty file', 422, 'PHOTO_INVALID', [Buffer.alloc(0)]],
    ['a truncated JPEG', 422, 'PHOTO_INVALID', [JPEG.subarray(0, 1000)]],
    ['an SVG', 422, 'PHOTO_INVALID', [SVG]],
    ['three more photos', 422, 'TOO_MANY_PHOTOS', [JPEG, JPEG, JPEG]],
    [
      'a file over 5 MB',
      413,
      'PAYLOAD_TOO_LARGE',
      [Buffer.concat([JPEG], FIVE_MEGABYTES + 1)],
    ],
  ])(
    'refuses a photo followed by %s with %i %s, and stores nothing',
    async (_description, status, code, files) => {
      const filesBefore = await listPhotoFiles(server);

      const response = await postInsight(user, {}, [JPEG, ...files]);

      expect(response).toMatchObject({ status, body: { code } });
      expect(await listPhotoFiles(server)).toEqual(filesBefore);
    },
  );
});

describe('access', () => {
  it("serves a photo to its author's manager", async () => {
    const response = await manager.http.get(await uploadPhoto(JPEG));

    expect(response.status).toBe(200);
  });

  it('hides a photo from a supervisor in the same team', async () => {
    const colleague = await createSupervisor(server, { managerId: manager.id });

    const response = await colleague.http.get(await uploadPhoto(JPEG));

    expect(response.status).toBe(404);
  });

  it("hides a photo from its author's former manager", async () => {
    const photoUrl = await uploadPhoto(JPEG);
    await server.database.update(User, user.id, { managerId: null });

    const response = await manager.http.get(photoUrl);

    expect(response.status).toBe(404);
  });
});
