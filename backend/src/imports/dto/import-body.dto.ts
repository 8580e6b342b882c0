import { ApiPropertyOptional } from '@nestjs/swagger';
import { ImportOptionsDto } from './import-options.dto.js';

/** Has either `file` or `rows`. The options may be sent here or in the query. */
export class ImportBodyDto extends ImportOptionsDto {
  /** Multipart only: a CSV or XLSX file. */
  @ApiPropertyOptional({ type: 'string', format: 'binary' })
  file?: unknown;

  /** JSON only: one object for each row, with the column names as properties. */
  @ApiPropertyOptional({
    type: 'array',
    items: { type: 'object', additionalProperties: true },
  })
  rows?: unknown;
}
