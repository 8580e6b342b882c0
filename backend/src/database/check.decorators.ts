import { Check } from 'typeorm';

/** Restricts the text column `columnName` (snake_case) to the values of a string enum. */
export function EnumCheck(
  columnName: string,
  values: Record<string, string>,
): ClassDecorator & PropertyDecorator {
  const literals = Object.values(values).map((value) => `'${value}'`);
  return Check(`"${columnName}" IN (${literals.join(', ')})`);
}

/** Requires `lat` and `lng` to be in range, and both set or both null. */
export function CoordinatesCheck(): ClassDecorator {
  return Check(
    '(lat IS NULL) = (lng IS NULL) AND lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180',
  );
}
