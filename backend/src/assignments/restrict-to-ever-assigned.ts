import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { FormerAssignment } from './former-assignment.entity.js';

/**
 * Limits a query of routes, retailers or stockists to those that are or were assigned
 * to the user in parameter $1. `supervisorProperty` holds the current supervisor's id.
 */
export function restrictToEverAssigned<Entity extends ObjectLiteral>(
  query: SelectQueryBuilder<Entity>,
  supervisorProperty: string,
): SelectQueryBuilder<Entity> {
  const formerAssignment = query
    .subQuery()
    .select('1')
    .from(FormerAssignment, 'former')
    .where(`former.userId = $1 AND former.recordId = ${query.alias}.id`);
  return query.andWhere(
    `(${supervisorProperty} = $1 OR EXISTS ${formerAssignment.getQuery()})`,
  );
}
