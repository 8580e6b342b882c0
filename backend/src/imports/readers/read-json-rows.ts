import { InvalidFileException } from '../import-errors.js';
import { type Cell, cleanText, type Sheet } from './sheet.js';

const MAX_PROPERTY_COUNT = 200;

function readValue(value: unknown): Cell {
  if (value === undefined || typeof value === 'number') {
    return value;
  }
  if (value === null) {
    return '';
  }
  if (typeof value === 'string' || typeof value === 'boolean') {
    return cleanText(String(value));
  }
  // An array or object is refused, like a spreadsheet error, only where its column is read.
  return '#OBJECT!';
}

/** Lays the objects out under a header row; the first object is row 1. */
export function readJsonRows(objects: Record<string, unknown>[]): Sheet {
  const propertyNames = new Set<string>();
  for (const object of objects) {
    for (const name of Object.keys(object)) {
      propertyNames.add(name);
    }
  }
  if (propertyNames.size > MAX_PROPERTY_COUNT) {
    throw new InvalidFileException(
      `rows use ${propertyNames.size} property names; the limit is ${MAX_PROPERTY_COUNT}`,
    );
  }

  const header = [...propertyNames];
  const rows = objects.map((object) =>
    header.map((name) => readValue(object[name])),
  );
  return {
    name: 'JSON',
    rows: [header, ...rows],
    firstRowNumber: 0,
    isDelimited: false,
  };
}
