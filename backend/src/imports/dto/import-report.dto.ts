import { ErrorDto } from '../../common/errors/error.dto.js';

export class RowErrorDto {
  /** The row number in the spreadsheet, or the position in `rows` from 1. */
  row: number;

  /** The header as the file spells it. */
  column: string;

  value: string;
  cause: string;
}

export class ImportReportDto {
  isDryRun: boolean;
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;

  /** Rows left out because the stored figures are newer than asOf. */
  outdatedCount: number;

  /** Orders closed, or balances set to zero, because a snapshot lacks them. */
  clearedCount: number;

  /** Invalid rows left out under skipInvalidRows. */
  skippedCount: number;

  rowErrors: RowErrorDto[];

  /** What was ignored or reinterpreted, such as unknown columns and total rows. */
  warnings: string[];
}

export class ImportErrorDto extends ErrorDto {
  /** Present with the code IMPORT_ROWS_INVALID. */
  rowErrors?: RowErrorDto[];
}
