import type { Pool } from 'pg';
import { getCurrentFields } from '../../frontend/src/services/sync/recordFields';
import {
  RECORD_TYPES,
  type RecordType,
} from '../../frontend/src/services/sync/recordTypes';
import { createModel, type Model } from './model';
import type { SimulatedPhone } from './SimulatedPhone';

const SELECT_BY_TYPE: Record<RecordType, string> = {
  attendance: 'SELECT date::text AS key, status FROM attendance',
  visit:
    'SELECT id AS key, party_id AS "partyId", date::text, slot, status, reason FROM visits',
  insight: `SELECT id AS key, text, lat,
              ARRAY(SELECT checksum FROM photos WHERE id = ANY(photo_ids) ORDER BY array_position(photo_ids, id)) AS photos
            FROM insights`,
  store: `SELECT id AS key, name, address,
            ARRAY(SELECT checksum FROM photos WHERE id = photo_id) AS photos
          FROM stores`,
};

/** Reads PostgreSQL directly, so that a defect in the list endpoints cannot hide a row. */
export async function readDatabaseState(
  pool: Pool,
  userId: string,
): Promise<Model> {
  const state = createModel();
  for (const type of RECORD_TYPES) {
    const { rows } = await pool.query<{ key: string }>(
      `${SELECT_BY_TYPE[type]} WHERE user_id = $1 AND deleted_at IS NULL`,
      [userId],
    );
    rows.forEach(({ key, ...record }, index) =>
      state[type].set(state[type].has(key) ? `${key}#${index}` : key, record),
    );
  }
  return state;
}

export async function countPhotoRows(
  pool: Pool,
  userId: string,
): Promise<number> {
  const { rows } = await pool.query(
    'SELECT id FROM photos WHERE user_id = $1',
    [userId],
  );
  return rows.length;
}

export function readPhoneState(phone: SimulatedPhone): Model {
  const state = createModel();
  for (const entry of phone.services.recordStore.listEntries()) {
    const fields = getCurrentFields(entry);
    if (fields) {
      state[entry.type].set(entry.key, { ...fields });
    }
  }
  return state;
}
