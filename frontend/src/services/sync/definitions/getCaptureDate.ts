import type { BusinessDate, Timestamp } from '../../../utils/dates';

/** `createdAt` carries the offset of its capture, so its date survives a change of time zone. */
export function getCaptureDate({
  createdAt,
}: {
  createdAt: Timestamp;
}): BusinessDate {
  return createdAt.slice(0, 'YYYY-MM-DD'.length);
}
