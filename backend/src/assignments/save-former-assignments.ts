import type { EntityManager } from 'typeorm';

export interface Reassignment {
  recordId: string;
  /** The former route of a retailer, or the former supervisor of a route or stockist. */
  formerOwnerId: string;
}

/** Each selects user_id and record_id from `reassigned`. A route takes its retailers with it. */
const FORMER_ASSIGNMENTS_SQL = {
  route: `
    SELECT former_owner_id, record_id FROM reassigned
    UNION ALL
    SELECT former_owner_id, retailers.id FROM reassigned JOIN retailers ON route_id = record_id`,
  retailer:
    'SELECT routes.user_id, record_id FROM reassigned JOIN routes ON routes.id = former_owner_id',
  stockist: 'SELECT former_owner_id, record_id FROM reassigned',
};

/** Call in the transaction that reassigns the records. */
export async function saveFormerAssignments(
  manager: EntityManager,
  recordType: keyof typeof FORMER_ASSIGNMENTS_SQL,
  reassignments: Reassignment[],
): Promise<void> {
  await manager.query(
    `WITH reassigned (record_id, former_owner_id) AS (SELECT * FROM unnest($1::uuid[], $2::uuid[]))
     INSERT INTO former_assignments (user_id, record_id) ${FORMER_ASSIGNMENTS_SQL[recordType]}
     ON CONFLICT DO NOTHING`,
    [
      reassignments.map(({ recordId }) => recordId),
      reassignments.map(({ formerOwnerId }) => formerOwnerId),
    ],
  );
}
