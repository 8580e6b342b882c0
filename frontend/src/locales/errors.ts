const UNKNOWN_ERROR = 'Something went wrong. Try again.';
const SERVER_ERROR = 'The server had a problem. Try again in a moment.';
const INVALID_INPUT =
  'Some details were not accepted. Check them and try again.';

export const errorText = {
  OFFLINE: 'You are offline. Connect and try again.',
  UNREACHABLE: 'Could not reach the server. Check your connection.',
  UNEXPECTED_RESPONSE:
    'The server did not answer as expected. This network may need a sign-in.',
  PHOTO_FILE_MISSING:
    'A photo is no longer on this phone. Remove it or take it again.',
  STORAGE_FAILED:
    'Could not save on this phone. Free up some space and try again.',

  BAD_REQUEST: INVALID_INPUT,
  VALIDATION_FAILED: INVALID_INPUT,
  UNAUTHENTICATED: 'Your sign-in has expired. Sign in again.',
  INVALID_CREDENTIALS: 'Email or password is incorrect',
  FORBIDDEN: 'Your account does not have access to this.',
  PASSWORD_CHANGE_REQUIRED: 'Choose a new password first.',
  INCORRECT_PASSWORD: 'Current password is incorrect',
  PASSWORD_UNCHANGED: 'Choose a password that differs from the current one',
  NOT_FOUND: 'This is no longer available.',
  REVISION_CONFLICT: 'This was changed on another phone.',
  PAYLOAD_TOO_LARGE: 'A photo is too large. Remove it or take it again.',
  TOO_MANY_REQUESTS: 'Too many attempts. Wait a few minutes and try again.',
  INTERNAL_ERROR: SERVER_ERROR,
  SERVICE_UNAVAILABLE: SERVER_ERROR,

  ATTENDANCE_FINAL: 'You are already marked present on this day.',
  ATTENDANCE_DATE_MISMATCH:
    'Present and Holiday can only be marked on the day itself.',
  ATTENDANCE_DATE_NOT_STARTED:
    'This day has not started yet. Check the date on your phone.',
  ATTENDANCE_DATE_OUT_OF_RANGE:
    'Leave and Week-off can be planned up to 60 days ahead.',
  DAY_FULL: 'This day already has 30 visits',
  DUPLICATE_VISIT: 'This stop is already in the plan for this day.',
  FUTURE_VISIT_DONE: 'A future visit cannot be marked done.',
  PARTY_NOT_FOUND: 'This retailer or stockist no longer exists.',
  PHOTO_INVALID: 'A photo could not be read. Remove it or take it again.',
  PHOTO_NOT_FOUND:
    'A photo is no longer available. Remove it or take it again.',
  TOO_MANY_PHOTOS: 'There are too many photos. Remove one.',
  ROUTE_NOT_FOUND: 'This route no longer exists. Choose another one.',
  STORE_HANDED_OVER:
    'This store was already sent to the distributor system and cannot be changed.',

  IMPORT_FILE_INVALID: UNKNOWN_ERROR,
  IMPORT_ROWS_INVALID: UNKNOWN_ERROR,
} as const;

const MESSAGES_BY_CODE: Partial<Record<string, string>> = errorText;

/** A later server version can send a code that this version does not know. */
export function getErrorMessage({
  code,
  status,
}: {
  code: string;
  status: number | null;
}): string {
  // A gateway reports a server outage in HTML, without a code.
  if (status !== null && status >= 500) {
    return SERVER_ERROR;
  }
  return MESSAGES_BY_CODE[code] ?? UNKNOWN_ERROR;
}
