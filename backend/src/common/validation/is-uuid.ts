import { isUUID } from 'class-validator';

export function isUuid(value: unknown): value is string {
  return isUUID(value, 'loose');
}
