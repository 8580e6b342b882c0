import type { DataSource, ObjectType } from 'typeorm';
import { declareProperties } from '../../database/declare-properties.js';

type Property<Entity> = keyof Entity & string;

export interface UpsertTarget<Entity> {
  entity: ObjectType<Entity>;
  key: Property<Entity>[];
  /** Set on insert and never updated. */
  insertOnly?: Property<Entity>[];
  /** The reference that determines who sees the record. */
  owner: Property<Entity>;
  /** The time that the record describes. An older record never replaces a newer one. */
  asOf?: Property<Entity>;
  /** Set to the current time when a value changes. */
  changedAt?: Property<Entity>;
}

/**
 * One statement that classifies the JSON records in $1, inserts the new ones,
 * updates those whose outcome is in $2, and counts the outcomes by owner.
 */
export function buildUpsertSql<Entity>(
  dataSource: DataSource,
  target: UpsertTarget<Entity>,
  properties: string[],
): string {
  const { entity, key, insertOnly = [], owner, asOf, changedAt } = target;
  const metadata = dataSource.getMetadata(entity);
  const table = metadata.tableName;
  const getColumn = (name: string): string =>
    `"${metadata.findColumnWithPropertyName(name)?.databaseName}"`;
  const listColumns = (names: string[], prefix = ''): string =>
    names.map((name) => prefix + getColumn(name)).join(', ');

  const declared = [...new Set([...properties, owner])];
  const fixed: string[] = [...key, ...insertOnly];
  const updated = properties.filter((name) => !fixed.includes(name));
  const compared = updated.filter((name) => name !== asOf);
  const isOutdated = asOf
    ? `stored.${getColumn(asOf)} > incoming.${getColumn(asOf)}`
    : 'false';
  const setChangedAt = changedAt
    ? `, ${getColumn(changedAt)} = CASE outcome WHEN 'updated' THEN now() ELSE ${getColumn(changedAt)} END`
    : '';

  return `
    WITH incoming (${listColumns(declared)}) AS (
      SELECT * FROM json_to_recordset($1) AS (${declareProperties(dataSource, entity, declared)})
    ), classified AS (
      SELECT ${listColumns(properties, 'incoming.')},
        stored.id AS stored_id,
        ARRAY[stored.${getColumn(owner)}, incoming.${getColumn(owner)}] AS owner_ids,
        CASE
          WHEN stored.id IS NULL THEN 'created'
          WHEN ${isOutdated} THEN 'outdated'
          WHEN (${listColumns(compared, 'stored.')})
            IS DISTINCT FROM (${listColumns(compared, 'incoming.')}) THEN 'updated'
          ELSE 'unchanged'
        END AS outcome
      FROM incoming
      LEFT JOIN ${table} AS stored USING (${listColumns(key)})
    ), inserted AS (
      INSERT INTO ${table} (${listColumns(properties)})
      SELECT ${listColumns(properties)} FROM classified WHERE outcome = 'created'
    ), updated AS (
      UPDATE ${table}
      SET (${listColumns(updated)}) = ROW(${listColumns(updated, 'classified.')}) ${setChangedAt}
      FROM classified
      WHERE ${table}.id = stored_id AND outcome = ANY($2)
    )
    SELECT outcome, owner_ids AS "ownerIds", count(*)::int AS "rowCount",
      json_agg(json_build_object('recordId', stored_id, 'formerOwnerId', owner_ids[1]))
        FILTER (WHERE owner_ids[1] <> owner_ids[2]) AS reassignments
    FROM classified
    GROUP BY outcome, owner_ids`;
}
