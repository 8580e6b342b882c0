import type { ImportReportDto, RowErrorDto } from './dto/import-report.dto.js';
import type { RowOutcome } from './import-definition.js';
import { getIgnoredHeaders, type Table } from './table/find-table.js';

const MAX_REPORTED_VALUE_LENGTH = 100;
const MAX_LISTED_ROW_COUNT = 5;

function describeRows(rowNumbers: number[]): string {
  const listedRows = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  const otherCount = rowNumbers.length - MAX_LISTED_ROW_COUNT;
  if (otherCount > 0) {
    return `rows ${listedRows} and ${otherCount} more`;
  }
  return `${rowNumbers.length === 1 ? 'row' : 'rows'} ${listedRows}`;
}

/** Collects the errors, warnings and counts of one import. */
export class ImportReporter {
  /** The invalid rows whose key is unreadable, so that they could describe any record. */
  readonly unidentifiedRowNumbers = new Set<number>();

  private readonly errors: RowErrorDto[] = [];
  private readonly invalidRowNumbers = new Set<number>();
  private readonly rowNumbersByWarning = new Map<string, number[]>();
  private readonly counts: Record<RowOutcome, number> = {
    created: 0,
    updated: 0,
    unchanged: 0,
    outdated: 0,
    cleared: 0,
  };

  constructor(private readonly table: Table) {}

  get invalidRowCount(): number {
    return this.invalidRowNumbers.size;
  }

  addError(error: RowErrorDto): void {
    this.invalidRowNumbers.add(error.row);
    this.errors.push({
      ...error,
      value: error.value.slice(0, MAX_REPORTED_VALUE_LENGTH),
    });
  }

  /** Reports a cell by the header and the value that the file has for it. */
  rejectRow(
    { rowNumber }: { rowNumber: number },
    columnName: string,
    cause: string,
  ): void {
    const { sheet, columns } = this.table;
    const column = columns.find(({ name }) => name === columnName);
    const cell =
      column && sheet.rows[rowNumber - sheet.firstRowNumber][column.index];
    this.addError({
      row: rowNumber,
      column: column?.header ?? columnName,
      value: String(cell ?? ''),
      cause,
    });
  }

  addWarning(message: string, rowNumber: number): void {
    const rowNumbers = this.rowNumbersByWarning.get(message) ?? [];
    rowNumbers.push(rowNumber);
    this.rowNumbersByWarning.set(message, rowNumbers);
  }

  countRows(outcome: RowOutcome, rowCount: number): void {
    this.counts[outcome] += rowCount;
  }

  selectValidRows<R extends { rowNumber: number }>(rows: R[]): R[] {
    return rows.filter((row) => !this.invalidRowNumbers.has(row.rowNumber));
  }

  selectInvalidRows<R extends { rowNumber: number }>(rows: R[]): R[] {
    return rows.filter((row) => this.invalidRowNumbers.has(row.rowNumber));
  }

  getErrors(): RowErrorDto[] {
    return this.errors.toSorted((left, right) => left.row - right.row);
  }

  createReport(isDryRun: boolean): ImportReportDto {
    return {
      isDryRun,
      createdCount: this.counts.created,
      updatedCount: this.counts.updated,
      unchangedCount: this.counts.unchanged,
      outdatedCount: this.counts.outdated,
      clearedCount: this.counts.cleared,
      skippedCount: this.invalidRowCount,
      rowErrors: this.getErrors(),
      warnings: [
        ...getIgnoredHeaders(this.table).map(
          (header) => `Ignored the column "${header}"`,
        ),
        ...[...this.rowNumbersByWarning].map(
          ([message, rowNumbers]) => `${message} (${describeRows(rowNumbers)})`,
        ),
      ],
    };
  }
}
