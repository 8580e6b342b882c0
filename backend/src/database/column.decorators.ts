import { applyDecorators } from '@nestjs/common';
import { Check, Column } from 'typeorm';

/** An amount in the company's currency. Its 15 digits survive the conversion to a number. */
export function MoneyColumn(): PropertyDecorator {
  return Column('numeric', { precision: 15, scale: 2, default: 0 });
}

/** The column `month`, as `YYYY-MM`. */
export function MonthColumn({ primary = false } = {}): PropertyDecorator {
  return applyDecorators(
    Column('text', { primary }),
    Check(`month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'`),
  );
}
