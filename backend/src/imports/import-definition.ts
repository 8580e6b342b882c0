import type { EntityManager } from 'typeorm';
import type { AssignmentsService } from '../assignments/assignments.service.js';
import type { StoreSubmissionsService } from '../stores/store-submissions.service.js';
import type { Columns, Row } from './columns/column.js';

export type RowOutcome =
  'created' | 'updated' | 'unchanged' | 'outdated' | 'cleared';

export interface ImportContext {
  /** Runs in the import's transaction. */
  manager: EntityManager;
  assignments: AssignmentsService;
  storeSubmissions: StoreSubmissionsService;
  asOf: Date;
  countRows: (outcome: RowOutcome, rowCount: number) => void;
  rejectRow: (
    row: { rowNumber: number },
    columnName: string,
    cause: string,
  ) => void;
}

/** Everything that differs between import types. */
export interface ImportDefinition<C extends Columns = Columns> {
  columns: C;
  keyColumns: string[];
  /** Checks the rules that involve several cells, and calls `rejectRow` on a violation. */
  validateRows?(rows: Row<C>[], context: ImportContext): void | Promise<void>;
  writeRows(rows: Row<C>[], context: ImportContext): Promise<void>;
  /** Implements the snapshot option. `listedKeys` includes the keys of invalid rows. */
  clearAbsentRecords?(
    listedKeys: string[],
    context: ImportContext,
  ): Promise<void>;
}
