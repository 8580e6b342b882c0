import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';

const FULL_SIZE_PX = 1600;
const THUMBNAIL_SIZE_PX = 320;
const JPEG_QUALITY = 80;
const MAX_INPUT_PIXELS = 50_000_000;

// Uploads are untrusted, so every decoder but these three is disabled for the process.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
  ],
});
// No image is processed twice, so libvips' operation cache would only hold memory.
sharp.cache(false);

export interface ProcessedPhoto {
  id: string;
  checksum: string;
  full: Buffer;
  thumbnail: Buffer;
}

/** Applies the EXIF orientation; sharp then writes no metadata. */
function encodeJpeg(input: Buffer, sizePx: number): Promise<Buffer> {
  return sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

export async function processPhoto({
  buffer,
  originalname,
}: Express.Multer.File): Promise<ProcessedPhoto> {
  try {
    const full = await encodeJpeg(buffer, FULL_SIZE_PX);
    return {
      id: randomUUID(),
      checksum: createHash('sha256').update(buffer).digest('hex'),
      full,
      thumbnail: await encodeJpeg(full, THUMBNAIL_SIZE_PX),
    };
  } catch {
    throw new ApiException(
      ErrorCode.PhotoInvalid,
      `File "${originalname}" is not a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}
