import {
  BooleanField,
  TextField,
} from '../../common/validation/field.decorators.js';

export class ImportOptionsDto {
  /** Reports what would change and writes nothing. */
  @BooleanField({ optional: true })
  dryRun?: boolean;

  /** Applies the valid rows and reports the others. */
  @BooleanField({ optional: true })
  skipInvalidRows?: boolean;

  /** The date or time that DMS figures describe. The default is now. */
  @TextField({ optional: true, minLength: 1, maxLength: 40 })
  asOf?: string;

  /** The orders or credit rows are complete: absent orders are closed, and absent balances become zero. */
  @BooleanField({ optional: true })
  snapshot?: boolean;
}
