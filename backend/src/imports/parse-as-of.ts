import { DateTime } from 'luxon';
import { ValidationException } from '../common/errors/api.exception.js';
import { createTimestampParser } from './columns/date-types.js';
import { InvalidCellError } from './import-errors.js';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

function parseInstant(
  text: string,
  timeZone: string,
  defaultTime: string,
): number {
  return DateTime.fromSQL(
    createTimestampParser([], timeZone, defaultTime)(text),
  ).toMillis();
}

/**
 * A date alone means the end of that day. The result is never after `now`:
 * figures dated in the future would block every later import.
 */
export function parseAsOf(
  text: string | undefined,
  timeZone: string,
  now: Date,
): Date {
  if (!text) {
    return now;
  }
  try {
    if (
      parseInstant(text, timeZone, '00:00:00') >
      now.getTime() + CLOCK_TOLERANCE_MS
    ) {
      throw new InvalidCellError('is in the future');
    }
    return new Date(
      Math.min(parseInstant(text, timeZone, '23:59:59'), now.getTime()),
    );
  } catch (error) {
    if (!(error instanceof InvalidCellError)) {
      throw error;
    }
    throw new ValidationException([
      { field: 'asOf', message: `asOf "${text}" ${error.message}` },
    ]);
  }
}
