import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { TestServer } from './test-server.js';

/** A plain image. Different colours give different bytes. */
export function createJpeg(
  color = 'red',
  width = 64,
  height = 48,
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** The names of all files under PHOTO_DIRECTORY. A stored photo has two. */
export async function listPhotoFiles(server: TestServer): Promise<string[]> {
  const entries = await readdir(server.environment.PHOTO_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}
