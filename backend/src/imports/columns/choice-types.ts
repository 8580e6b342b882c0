import { RetailerClass } from '../../retailers/retailer.entity.js';
import { InvalidCellError } from '../import-errors.js';
import type { ColumnType } from './column.js';

function normalizeChoice(text: string): string {
  return text.toLowerCase().replace(/[ ._]|(?<=.)-/g, '');
}

/** Accepts each value and its synonyms, in any case and spacing. */
export function createChoiceType<Value extends string | boolean>(
  choices: [value: Value, ...synonyms: string[]][],
): ColumnType<Value> {
  const valuesByText = new Map(
    choices.flatMap((choice) =>
      choice.map((text) => [normalizeChoice(String(text)), choice[0]]),
    ),
  );
  const cause = `must be one of: ${choices.map(([value]) => value).join(', ')}`;
  return {
    createParser: () => (cell) => {
      const value = valuesByText.get(normalizeChoice(String(cell)));
      if (value === undefined) {
        throw new InvalidCellError(cause);
      }
      return value;
    },
  };
}

export const activeFlagType = createChoiceType<boolean>([
  [true, 'yes', 'y', '1', 'active', 'enabled'],
  [false, 'no', 'n', '0', 'inactive', 'deactivated', 'disabled', 'closed'],
]);

const GRADE = /^(?:class|grade)?[ -]?([A-E])([+-]*) ?(?:class|grade)?$/i;

/** Finer grades are reduced to the three classes, and each regrading is reported. */
export const retailerClassType: ColumnType<RetailerClass> = {
  createParser:
    ({ addWarning }) =>
    (cell) => {
      const match = GRADE.exec(String(cell));
      if (!match) {
        throw new InvalidCellError('must be a grade from A to E');
      }
      const letter = match[1].toUpperCase();
      const retailerClass =
        letter === 'A' || letter === 'B'
          ? RetailerClass[letter]
          : RetailerClass.C;
      if (letter + match[2] !== String(retailerClass)) {
        addWarning(`"${cell}" was regraded to class ${retailerClass}`);
      }
      return retailerClass;
    },
};
