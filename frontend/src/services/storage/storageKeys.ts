export const SCHEMA_VERSION_KEY = 'beatbook/schemaVersion';
export const SESSION_KEY = 'beatbook/session';
export const PREFERENCE_PREFIX = 'beatbook/preferences/';
const USERS_PREFIX = 'beatbook/users/';

type UserNamespace =
  'records' | 'corruptRecords' | 'downloads' | 'responses' | 'drafts';

export function getUserPrefix(
  userId: string,
  namespace: UserNamespace,
): string {
  return `${USERS_PREFIX}${userId}/${namespace}/`;
}

/** True when `key` is in `namespace` of any user. */
export function isInNamespace(key: string, namespace: UserNamespace): boolean {
  return key.startsWith(USERS_PREFIX) && key.split('/')[3] === namespace;
}
