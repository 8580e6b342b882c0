import { readFile, stat } from 'node:fs/promises';
import { Argument, type Command } from 'commander';
import type { ImportOptionsDto } from '../imports/dto/import-options.dto.js';
import type {
  ImportReportDto,
  RowErrorDto,
} from '../imports/dto/import-report.dto.js';
import { InvalidRowsException } from '../imports/import-errors.js';
import { ImportType } from '../imports/import-type.js';
import { ImportsService } from '../imports/imports.service.js';
import { assertFileSize } from '../imports/readers/read-sheets.js';
import type { CliProcess } from './cli-process.js';
import { runWithService } from './run-with-service.js';

const PROGRESS_INTERVAL_ROW_COUNT = 10_000;

function formatRowErrors(errors: RowErrorDto[]): string {
  return errors
    .map(
      ({ row, column, value, cause }) =>
        `Row ${row}, column "${column}", value "${value}": ${cause}\n`,
    )
    .join('');
}

function formatSummary(type: ImportType, report: ImportReportDto): string {
  const counts = [
    `${report.createdCount} created`,
    `${report.updatedCount} updated`,
    `${report.unchangedCount} unchanged`,
    report.outdatedCount > 0 &&
      `${report.outdatedCount} older than the stored figures`,
    report.clearedCount > 0 && `${report.clearedCount} cleared by the snapshot`,
    report.skippedCount > 0 && `${report.skippedCount} skipped`,
  ];
  const heading = report.isDryRun
    ? `Dry run of ${type}, nothing written`
    : `Imported ${type}`;
  return `${heading}: ${counts.filter(Boolean).join(', ')}.\n`;
}

function createProgressPrinter({
  stderr,
}: CliProcess): (writtenRowCount: number, rowCount: number) => void {
  let nextRowCount = 0;
  return (writtenRowCount, rowCount) => {
    if (
      rowCount <= PROGRESS_INTERVAL_ROW_COUNT ||
      writtenRowCount < nextRowCount
    ) {
      return;
    }
    nextRowCount += PROGRESS_INTERVAL_ROW_COUNT;
    stderr.write(
      writtenRowCount === 0
        ? `Checking ${rowCount} rows\n`
        : `Processed ${writtenRowCount} of ${rowCount} rows\n`,
    );
  };
}

async function importFile(
  cli: CliProcess,
  type: ImportType,
  path: string,
  options: ImportOptionsDto,
): Promise<void> {
  assertFileSize((await stat(path)).size);
  const content = await readFile(path);
  try {
    const report = await runWithService(cli, ImportsService, (service) =>
      service.runImport(type, content, {
        ...options,
        onProgress: createProgressPrinter(cli),
      }),
    );
    cli.stderr.write(formatRowErrors(report.rowErrors));
    for (const warning of report.warnings) {
      cli.stdout.write(`${warning}\n`);
    }
    cli.stdout.write(formatSummary(type, report));
  } catch (error) {
    if (error instanceof InvalidRowsException) {
      cli.stderr.write(formatRowErrors(error.rowErrors));
    }
    throw error;
  }
}

export function addImportCommand(program: Command, cli: CliProcess): void {
  program
    .command('import')
    .description('insert or update records from a spreadsheet')
    .addArgument(new Argument('<type>').choices(Object.values(ImportType)))
    .argument('<file>', 'a CSV or XLSX file')
    .option('--dry-run', 'report what would change and write nothing')
    .option('--skip-invalid-rows', 'apply the valid rows and report the others')
    .option(
      '--as-of <time>',
      'the date or time that DMS figures describe (default: now)',
    )
    .option(
      '--snapshot',
      'the orders or credit file is complete: close absent orders, zero absent balances',
    )
    .action((type: ImportType, path: string, options: ImportOptionsDto) =>
      importFile(cli, type, path, options),
    );
}
