import openApi from '../../../../backend/openapi.json';
import { errorText, getErrorMessage } from '../../locales/errors';
import type { ApiErrorCode } from './apiError';

it('has a message for every error code of openapi.json', () => {
  // The annotation makes the type check cover the phone's own codes too.
  const messagesByCode: Record<ApiErrorCode, string> = errorText;

  expect(Object.keys(messagesByCode)).toEqual(
    expect.arrayContaining(openApi.components.schemas.ErrorCode.enum),
  );
});

it.each([
  ['DAY_FULL', 422, 'This day already has 30 visits'],
  [
    'UNEXPECTED_RESPONSE',
    502,
    'The server had a problem. Try again in a moment.',
  ],
  ['CODE_OF_A_LATER_VERSION', 422, 'Something went wrong. Try again.'],
])('maps code %s with status %i to "%s"', (code, status, expectedMessage) => {
  expect(getErrorMessage({ code, status })).toBe(expectedMessage);
});
