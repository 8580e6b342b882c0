import { existsSync } from 'node:fs';
import { Argument, type Command } from 'commander';
import { IMPORT_DEFINITIONS } from '../imports/definitions/import-definitions.js';
import { ImportType } from '../imports/import-type.js';
import {
  getSpreadsheetFormat,
  writeSpreadsheet,
} from '../spreadsheets/write-spreadsheet.js';
import type { CliProcess } from './cli-process.js';

export function addGenerateTemplateCommand(
  program: Command,
  cli: CliProcess,
): void {
  program
    .command('generate-template')
    .description('write an import file with the headers and an example row')
    .addArgument(new Argument('<type>').choices(Object.values(ImportType)))
    .option(
      '--output <file>',
      'a .csv or .xlsx file (default: <type>-template.csv)',
    )
    .action(async (type: ImportType, options: { output?: string }) => {
      const { output = `${type}-template.csv` } = options;
      // The file may be a template that has since been filled in.
      if (existsSync(output)) {
        throw new Error(
          `"${output}" already exists. Name another file with --output`,
        );
      }
      const { columns } = IMPORT_DEFINITIONS[type];
      const exampleRow = Object.values(columns).map(({ example }) => example);
      await writeSpreadsheet(output, getSpreadsheetFormat(output), {
        columns: Object.keys(columns).map((header) => ({ header })),
        batches: [[exampleRow]],
      });
      cli.stdout.write(`Wrote ${output}\n`);
    });
}
