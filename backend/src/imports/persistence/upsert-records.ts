import type { Reassignment } from '../../assignments/save-former-assignments.js';
import type { ImportContext, RowOutcome } from '../import-definition.js';
import { buildUpsertSql, type UpsertTarget } from './build-upsert-sql.js';

const BATCH_SIZE = 10_000;

/** An `undefined` property keeps its stored value, or takes the column's default. */
export type UpsertRecord<Entity> = {
  [Name in keyof Entity]?:
    Entity[Name] | (Date extends Entity[Name] ? string : never);
};

interface OutcomeGroup {
  outcome: RowOutcome;
  rowCount: number;
  ownerIds: (string | null)[];
  reassignments: Reassignment[] | null;
}

interface UpsertResult {
  /** The previous and the new owners of the records that were written. */
  ownerIds: string[];
  /** The written records whose incoming owner differs from the stored one. */
  reassignments: Reassignment[];
}

/** The as-of time of an unchanged record still advances. */
function listWrittenOutcomes(hasAsOf: boolean): RowOutcome[] {
  return hasAsOf ? ['created', 'updated', 'unchanged'] : ['created', 'updated'];
}

/** Groups the records by the comma-separated names of their defined properties. */
function groupByProperties(
  records: Record<string, unknown>[],
): Map<string, object[]> {
  const groups = new Map<string, object[]>();
  for (const record of records) {
    const names = Object.keys(record)
      .filter((name) => record[name] !== undefined)
      .join();
    const group = groups.get(names);
    if (group) {
      group.push(record);
    } else {
      groups.set(names, [record]);
    }
  }
  return groups;
}

/** Inserts or updates records with distinct keys and counts their outcomes. */
export async function upsertRecords<Entity>(
  context: Pick<ImportContext, 'manager' | 'countRows'>,
  target: UpsertTarget<Entity>,
  records: NoInfer<UpsertRecord<Entity>>[],
): Promise<UpsertResult> {
  const { manager } = context;
  const writtenOutcomes = listWrittenOutcomes(target.asOf !== undefined);
  const writtenGroups: OutcomeGroup[] = [];

  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const batch = records.slice(start, start + BATCH_SIZE);
    for (const [names, group] of groupByProperties(batch)) {
      const outcomeGroups = await manager.query<OutcomeGroup[]>(
        buildUpsertSql(manager.dataSource, target, names.split(',')),
        [JSON.stringify(group), writtenOutcomes],
      );
      for (const outcomeGroup of outcomeGroups) {
        context.countRows(outcomeGroup.outcome, outcomeGroup.rowCount);
        if (writtenOutcomes.includes(outcomeGroup.outcome)) {
          writtenGroups.push(outcomeGroup);
        }
      }
    }
  }

  const ownerIds = new Set(writtenGroups.flatMap((group) => group.ownerIds));
  return {
    ownerIds: [...ownerIds].filter((id) => id !== null),
    reassignments: writtenGroups.flatMap((group) => group.reassignments ?? []),
  };
}
