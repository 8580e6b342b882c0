import uuid from 'react-native-uuid';

/** Returns a version 4 UUID. It comes from `Math.random`, so it must not serve as a secret. */
export function createRecordId(): string {
  return uuid.v4();
}
