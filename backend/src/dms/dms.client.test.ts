import { describe, expect, it } from 'vitest';
import { parseDmsResponse } from './dms.client.js';

describe('parseDmsResponse', () => {
  it.each([
    [200, '{"dmsCode":" RT-1001 "}', { dmsCode: 'RT-1001' }],
    [201, '{"dmsCode":1001}', { dmsCode: '1001' }],
    [422, '{"rejectReason":"Duplicate"}', { rejectReason: 'Duplicate' }],
  ])('reads a %i with %s', (status, bodyText, expectedResult) => {
    expect(parseDmsResponse(status, bodyText)).toEqual(expectedResult);
  });

  it.each([
    [200, '{"dmsCode":" "}', 'has no dmsCode'],
    [200, 'null', 'has no dmsCode'],
    [200, '{"rejectReason":"Duplicate"}', 'has no dmsCode'],
    [200, '<html>Sign in</html>', 'JSON'],
    [422, '{"message":"Invalid"}', 'has no rejectReason'],
    [302, '', 'status 302'],
    [401, '{"rejectReason":"Wrong key"}', 'status 401'],
  ])('throws for a %i with %s', (status, bodyText, expectedMessage) => {
    expect(() => parseDmsResponse(status, bodyText)).toThrow(expectedMessage);
  });
});
