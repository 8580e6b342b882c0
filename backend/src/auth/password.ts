import bcrypt from 'bcrypt';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores input beyond 72 bytes. */
export const MAX_PASSWORD_BYTES = 72;
export const PASSWORD_REQUIREMENT = `must have at least ${MIN_PASSWORD_LENGTH} characters and at most ${MAX_PASSWORD_BYTES} bytes`;

const BCRYPT_COST = 10;
// A well-formed hash that no password is known to match.
const UNMATCHABLE_HASH = bcrypt.genSaltSync(BCRYPT_COST) + '.'.repeat(31);

export function isAcceptablePassword(value: unknown): boolean {
  return (
    typeof value === 'string' &&
    [...value].length >= MIN_PASSWORD_LENGTH &&
    Buffer.byteLength(value) <= MAX_PASSWORD_BYTES
  );
}

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

/** Takes as long without a hash as with one, so that timing does not reveal which emails exist. */
export function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  return bcrypt.compare(password, passwordHash ?? UNMATCHABLE_HASH);
}
