import type { MasterRecord } from '../../masters/master-record.entity.js';
import { normalizeCode } from '../../masters/normalize-code.js';
import type { UpsertTarget } from '../persistence/build-upsert-sql.js';
import type { UpsertRecord } from '../persistence/upsert-records.js';

/** Master records match by the normalised code and keep its first spelling. */
export const MASTER_KEY: Pick<
  UpsertTarget<MasterRecord>,
  'key' | 'insertOnly'
> = {
  key: ['codeKey'],
  insertOnly: ['code'],
};

export function toMasterRecord<Fields extends object>(
  { code, name, isActive }: { code: string; name: string; isActive?: boolean },
  fields: Fields,
): UpsertRecord<MasterRecord> & Fields {
  return { code, codeKey: normalizeCode(code), name, isActive, ...fields };
}
