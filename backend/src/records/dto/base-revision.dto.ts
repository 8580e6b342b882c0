import { NumberField } from '../../common/validation/field.decorators.js';

// Leaves room to increment within PostgreSQL's integer.
const MAX_BASE_REVISION = 1_000_000_000;

export class BaseRevisionDto {
  /** The revision that this change was made on; 0 for a record that the server has not confirmed. */
  @NumberField({ minimum: 0, maximum: MAX_BASE_REVISION, integer: true })
  baseRevision: number;
}
