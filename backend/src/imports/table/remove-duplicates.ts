import type { Column, Columns, Row } from '../columns/column.js';
import type { ImportDefinition } from '../import-definition.js';
import type { ImportReporter } from '../import-reporter.js';

function getComparableValue(column: Column, value: unknown): unknown {
  return value && column.getKey ? column.getKey(value) : value;
}

/** Leaves out the rows whose key is invalid. */
export function groupRowsByKey(
  rows: Row<Columns>[],
  { columns, keyColumns }: ImportDefinition,
): Map<string, Row<Columns>[]> {
  const groups = new Map<string, Row<Columns>[]>();
  for (const row of rows) {
    const keyParts = keyColumns.map((name) =>
      getComparableValue(columns[name], row[name]),
    );
    if (keyParts.includes(undefined)) {
      continue;
    }
    const key = keyParts.join('\n');
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  }
  return groups;
}

function rejectConflicts(
  rows: Row<Columns>[],
  { columns, keyColumns }: ImportDefinition,
  reporter: ImportReporter,
): void {
  for (const [name, column] of Object.entries(columns)) {
    const values = rows.map((row) => getComparableValue(column, row[name]));
    const differingIndex = values.findIndex((value) => value !== values[0]);
    if (differingIndex === -1) {
      continue;
    }

    rows.forEach((row, index) => {
      const otherRow = rows[values[index] === values[0] ? differingIndex : 0];
      reporter.rejectRow(
        row,
        name,
        `differs from row ${otherRow.rowNumber}, which has the same ${keyColumns.join(', ')}`,
      );
    });
    return;
  }
  for (const { rowNumber } of rows.slice(1)) {
    reporter.addWarning('Ignored a repeat of an earlier row', rowNumber);
  }
}

/** Returns one valid row for each key. Rows that share a key and differ are all rejected. */
export function removeDuplicates(
  groups: Map<string, Row<Columns>[]>,
  definition: ImportDefinition,
  reporter: ImportReporter,
): Row<Columns>[] {
  const firstRows: Row<Columns>[] = [];
  for (const group of groups.values()) {
    const validRows = reporter.selectValidRows(group);
    if (validRows.length > 1) {
      rejectConflicts(validRows, definition, reporter);
    }
    if (validRows.length > 0) {
      firstRows.push(validRows[0]);
    }
  }
  return reporter.selectValidRows(firstRows);
}
