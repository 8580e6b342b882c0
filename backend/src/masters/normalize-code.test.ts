import { expect, it } from 'vitest';
import { normalizeCode } from './normalize-code.js';

it.each([
  [' D-1042 ', 'd-1042'],
  ['001042', '1042'],
  ['000', '0'],
  ['00A1', '00a1'],
  ['D-0042', 'd-0042'],
])('normalises "%s" to "%s"', (code, expectedKey) => {
  expect(normalizeCode(code)).toBe(expectedKey);
});
