import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AssignmentsService } from '../assignments/assignments.service.js';
import { ValidationException } from '../common/errors/api.exception.js';
import { AppConfig } from '../config/app-config.js';
import { lockImportedData } from '../masters/lock-imported-data.js';
import { StoreSubmissionsService } from '../stores/store-submissions.service.js';
import type { Columns, ParseContext, Row } from './columns/column.js';
import { IMPORT_DEFINITIONS } from './definitions/import-definitions.js';
import type { ImportOptionsDto } from './dto/import-options.dto.js';
import type { ImportReportDto } from './dto/import-report.dto.js';
import type { ImportContext, ImportDefinition } from './import-definition.js';
import { InvalidRowsException } from './import-errors.js';
import { ImportReporter } from './import-reporter.js';
import type { ImportType } from './import-type.js';
import { parseAsOf } from './parse-as-of.js';
import { findReferenceIds } from './persistence/find-reference-ids.js';
import type { ImportSource } from './readers/read-sheets.js';
import { checkTotals } from './table/check-totals.js';
import { findTable } from './table/find-table.js';
import { mergeLedgerSideColumn } from './table/merge-ledger-side-column.js';
import { parseRows } from './table/parse-rows.js';
import { groupRowsByKey, removeDuplicates } from './table/remove-duplicates.js';
import { selectDataRows } from './table/select-data-rows.js';

export interface ImportOptions extends ImportOptionsDto {
  onProgress?: (writtenRowCount: number, rowCount: number) => void;
}

/** Repeats until no row fails, because a row can depend on one that has just been rejected. */
async function applyRowRules(
  rows: Row<Columns>[],
  definition: ImportDefinition,
  context: ImportContext,
  reporter: ImportReporter,
): Promise<Row<Columns>[]> {
  await definition.validateRows?.(rows, context);
  const validRows = reporter.selectValidRows(rows);
  return validRows.length === rows.length
    ? rows
    : applyRowRules(validRows, definition, context, reporter);
}

/** No record is known to be absent while a skipped row could describe it. */
async function applySnapshot(
  listedKeys: string[],
  definition: ImportDefinition,
  context: ImportContext,
  reporter: ImportReporter,
): Promise<void> {
  for (const rowNumber of reporter.unidentifiedRowNumbers) {
    reporter.addWarning(
      'Cleared no absent record, because a skipped row has no readable key',
      rowNumber,
    );
  }
  if (reporter.unidentifiedRowNumbers.size === 0) {
    await definition.clearAbsentRecords?.(listedKeys, context);
  }
}

@Injectable()
export class ImportsService {
  /** Imports wait here, not on the database lock, where each would hold a pooled connection. */
  private previousImport: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly dataSource: DataSource,
    private readonly config: AppConfig,
    private readonly assignments: AssignmentsService,
    private readonly storeSubmissions: StoreSubmissionsService,
  ) {}

  async runImport(
    type: ImportType,
    source: ImportSource,
    options: ImportOptions,
  ): Promise<ImportReportDto> {
    const definition = IMPORT_DEFINITIONS[type];
    if (options.snapshot && !definition.clearAbsentRecords) {
      throw new ValidationException([
        {
          field: 'snapshot',
          message: `snapshot applies to orders and credit, not to ${type}`,
        },
      ]);
    }
    const asOf = parseAsOf(
      options.asOf,
      this.config.company.timeZone,
      new Date(),
    );

    const report = this.previousImport.then(() =>
      this.runInTransaction(!options.dryRun, (manager) =>
        this.applySource(manager, definition, source, asOf, options),
      ),
    );
    this.previousImport = report.then(
      () => null,
      () => null,
    );
    return report;
  }

  private async runInTransaction<Result>(
    shouldCommit: boolean,
    work: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    const queryRunner = this.dataSource.createQueryRunner();
    try {
      await queryRunner.startTransaction();
      await lockImportedData(queryRunner.manager);
      const result = await work(queryRunner.manager);
      if (shouldCommit) {
        await queryRunner.commitTransaction();
      }
      return result;
    } finally {
      if (queryRunner.isTransactionActive && !queryRunner.isReleased) {
        await queryRunner.rollbackTransaction();
      }
      await queryRunner.release();
    }
  }

  private async applySource(
    manager: EntityManager,
    definition: ImportDefinition,
    source: ImportSource,
    asOf: Date,
    options: ImportOptions,
  ): Promise<ImportReportDto> {
    const table = await findTable(source, definition.columns);
    mergeLedgerSideColumn(table);
    const reporter = new ImportReporter(table);
    const body = selectDataRows(table, definition.keyColumns, reporter);

    let writtenRowCount = 0;
    options.onProgress?.(writtenRowCount, body.dataRows.length);
    const context: ImportContext & ParseContext = {
      manager,
      asOf,
      assignments: this.assignments,
      storeSubmissions: this.storeSubmissions,
      timeZone: this.config.company.timeZone,
      locale: this.config.company.locale,
      findIds: (type, keys) => findReferenceIds(manager, type, keys),
      rejectRow: (row, columnName, cause) =>
        reporter.rejectRow(row, columnName, cause),
      countRows: (outcome, rowCount) => {
        reporter.countRows(outcome, rowCount);
        if (outcome === 'cleared') {
          return;
        }
        writtenRowCount += rowCount;
        options.onProgress?.(writtenRowCount, body.dataRows.length);
      },
    };

    const { rows, totalRow } = await parseRows(
      body,
      table.columns,
      definition.keyColumns,
      context,
      reporter,
    );
    const rowsByKey = groupRowsByKey(rows, definition);
    const distinctRows = removeDuplicates(rowsByKey, definition, reporter);
    const hasWrongTotal =
      totalRow !== undefined &&
      !checkTotals(
        [...distinctRows, ...reporter.selectInvalidRows(rows)],
        totalRow,
        table.columns,
        reporter,
      );
    const validRows = await applyRowRules(
      distinctRows,
      definition,
      context,
      reporter,
    );

    // A snapshot without one valid row is the wrong file, and would clear every record.
    const isEmptySnapshot = options.snapshot && validRows.length === 0;
    // A wrong total does not say which rows to skip.
    const canSkipRows =
      options.skipInvalidRows && !isEmptySnapshot && !hasWrongTotal;
    const assertNoErrors = (): void => {
      if (reporter.invalidRowCount > 0 && !canSkipRows) {
        throw new InvalidRowsException(reporter.getErrors());
      }
    };

    assertNoErrors();
    await definition.writeRows(validRows, context);
    // A store result can turn out to conflict only once its store is locked.
    assertNoErrors();
    if (options.snapshot) {
      await applySnapshot([...rowsByKey.keys()], definition, context, reporter);
    }
    return reporter.createReport(options.dryRun ?? false);
  }
}
