import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import type { RowErrorDto } from './dto/import-report.dto.js';

export class InvalidFileException extends ApiException {
  constructor(message: string) {
    super(ErrorCode.ImportFileInvalid, message);
  }
}

export class FileTooLargeException extends ApiException {
  constructor(message: string) {
    super(ErrorCode.PayloadTooLarge, message);
  }
}

export class InvalidRowsException extends ApiException {
  constructor(readonly rowErrors: RowErrorDto[]) {
    const noun = rowErrors.length === 1 ? 'error' : 'errors';
    super(
      ErrorCode.ImportRowsInvalid,
      `Nothing was imported: the rows have ${rowErrors.length} ${noun}`,
      { rowErrors },
    );
  }
}

/** Thrown by a cell parser; the caller adds the row, the column and the value. */
export class InvalidCellError extends Error {}

/** The cell is readable, and names no stored record. */
export class UnknownReferenceError extends InvalidCellError {}
