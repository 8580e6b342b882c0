import { Argument, type Command, InvalidArgumentError } from 'commander';
import { isBusinessDate } from '../common/dates.js';
import {
  EXPORT_TYPES,
  type ExportType,
} from '../exports/export-definitions.js';
import {
  type ExportOptions,
  ExportsService,
} from '../exports/exports.service.js';
import type { CliProcess } from './cli-process.js';
import { runWithService } from './run-with-service.js';

function parseDateOption(value: string): string {
  if (!isBusinessDate(value)) {
    throw new InvalidArgumentError(
      'It must be an existing date as YYYY-MM-DD.',
    );
  }
  return value;
}

function validateOptions(
  type: ExportType,
  { from, to, pending }: ExportOptions,
): void {
  if (from && to && from > to) {
    throw new Error(`--from ${from} is after --to ${to}`);
  }
  if (pending && type !== 'stores') {
    throw new Error(`--pending applies to stores, not to ${type}`);
  }
}

export function addExportCommand(program: Command, cli: CliProcess): void {
  program
    .command('export')
    .description("write records to a spreadsheet, in the company's time zone")
    .addArgument(new Argument('<type>').choices(EXPORT_TYPES))
    .requiredOption('--output <file>', 'a .csv or .xlsx file')
    .option('--from <date>', 'the first date, as YYYY-MM-DD', parseDateOption)
    .option('--to <date>', 'the last date, as YYYY-MM-DD', parseDateOption)
    .option('--pending', 'only the stores that await a result')
    .action(async (type: ExportType, options: ExportOptions) => {
      validateOptions(type, options);
      const rowCount = await runWithService(cli, ExportsService, (service) =>
        service.runExport(type, options),
      );
      cli.stdout.write(
        `Wrote ${rowCount} ${rowCount === 1 ? 'row' : 'rows'} to ${options.output}\n`,
      );
    });
}
