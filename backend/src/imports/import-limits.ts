const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 50 * MEGABYTE;
export const MAX_UNCOMPRESSED_BYTES = 64 * MEGABYTE;
export const MAX_ROW_COUNT = 500_000;

export const HEADER_SEARCH_ROW_COUNT = 50;

export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / MEGABYTE)} MB`;
}
