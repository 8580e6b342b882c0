import { NumberField, TextField } from '../validation/field.decorators.js';

export class PageQueryDto {
  /** The nextCursor of the previous page. */
  @TextField({ maxLength: 200, optional: true })
  cursor?: string;

  @NumberField({ minimum: 1, maximum: 200, integer: true, optional: true })
  limit: number = 50;
}
