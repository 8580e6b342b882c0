import { DateTime } from 'luxon';
import { InvalidCellError } from '../import-errors.js';
import type { Cell } from '../readers/sheet.js';
import type { CellParser, ColumnContext, ColumnType } from './column.js';

const MIN_YEAR = 1950;
const MAX_YEAR = 2099;

// Separators are reduced to spaces first. Luxon's `yy` also reads four digits.
const DATE_FORMATS = [
  'yyyy M d',
  'd M yy',
  'd MMM yy',
  'd MMMM yy',
  'MMM d yyyy',
  'MMMM d yyyy',
  'yyyyMMdd',
];
const MONTH_FORMATS = [
  'yyyy M',
  'M yyyy',
  'MMM yy',
  'MMMM yy',
  'yyyy MMM',
  'yyyy MMMM',
  'yyyyMM',
];

const MONTH_FIRST_DATE = /^(?:0?[1-9]|1[0-2])[-/.](?:1[3-9]|2\d|3[01])[-/.]\d/;
const TIME_SUFFIX =
  /,?[T ](?<hour>\d{1,2}):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d(?:\.\d{1,9})?))? ?(?<meridiem>[AP]M)? ?(?<offset>Z|UTC|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;

function parseFormats(text: string, formats: string[]): DateTime<true> | null {
  const words = text
    .replace(/(?<=\d)(?:st|nd|rd|th)\b/i, '')
    .replace(/sept\b/i, 'Sep')
    .replace(/(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)|[-/.,' ]+/gi, ' ');
  for (const format of formats) {
    const date = DateTime.fromFormat(words, format, {
      locale: 'en-US',
      zone: 'utc',
    });
    if (date.isValid && date.year >= MIN_YEAR && date.year <= MAX_YEAR) {
      return date;
    }
  }
  return null;
}

function explainInvalidDate(text: string, expectedForm: string): string {
  if (/^\d{5}(?:\.\d+)?$/.test(text)) {
    return 'is a spreadsheet serial number; format the column as dates';
  }
  if (MONTH_FIRST_DATE.test(text)) {
    return 'has the month first; write the day first, or YYYY-MM-DD';
  }
  return `is not a ${expectedForm}`;
}

/** A column holds few distinct dates, and trying formats is slow. */
function memoizeParser(parse: (text: string) => string): typeof parse {
  const results = new Map<string, string>();
  return (text) => {
    const result = results.get(text) ?? parse(text);
    results.set(text, result);
    return result;
  };
}

function createDateParser(cells: Cell[]): (text: string) => string {
  const monthFirstCell = cells.find((cell) =>
    MONTH_FIRST_DATE.test(String(cell)),
  );
  return memoizeParser((text) => {
    const date = parseFormats(text, DATE_FORMATS);
    if (!date) {
      throw new InvalidCellError(
        explainInvalidDate(text, 'date such as 2027-01-31 or 31/01/2027'),
      );
    }
    const isReversible =
      /^\d\d?[-/.]\d/.test(text) && date.day <= 12 && date.day !== date.month;
    if (isReversible && monthFirstCell !== undefined) {
      throw new InvalidCellError(
        `is ambiguous: "${monthFirstCell}" in this column has the month first; write YYYY-MM-DD`,
      );
    }
    return date.toISODate();
  });
}

function parseMonth(text: string): string {
  const month = parseFormats(text, MONTH_FORMATS);
  if (month) {
    return month.toFormat('yyyy-MM');
  }

  const date = parseFormats(text, DATE_FORMATS);
  if (!date) {
    throw new InvalidCellError(
      explainInvalidDate(text, 'month such as 2027-01 or Jan 2027'),
    );
  }
  // Excel turns a typed "Jan-27" into 27 January of the current year.
  if (date.day !== 1 && date.day !== date.daysInMonth) {
    throw new InvalidCellError(
      'is ambiguous: it is a day, not a month; write the month as YYYY-MM',
    );
  }
  return date.toFormat('yyyy-MM');
}

function parseHour(hourText: string, meridiem: string | undefined): number {
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) {
    throw new InvalidCellError('has an impossible time of day');
  }
  if (!meridiem) {
    return hour;
  }
  return (hour % 12) + (meridiem.toUpperCase() === 'PM' ? 12 : 0);
}

/**
 * The parser yields an SQL timestamp that ends in an offset or a zone name,
 * such as "2027-01-31 18:30:00 Asia/Kolkata". PostgreSQL resolves the zone
 * much faster than Intl does.
 */
export function createTimestampParser(
  cells: Cell[],
  timeZone: string,
  defaultTime = '00:00:00',
): CellParser<string> {
  const parseDate = createDateParser(cells);
  return (cell) => {
    const text = String(cell);
    const date = parseDate(text.replace(TIME_SUFFIX, ''));
    const time = TIME_SUFFIX.exec(text)?.groups;
    if (!time) {
      return `${date} ${defaultTime} ${timeZone}`;
    }

    const { minute, second = '00', offset } = time;
    const hour = String(parseHour(time.hour, time.meridiem)).padStart(2, '0');
    const zone = offset ? offset.toUpperCase() : timeZone;
    return `${date} ${hour}:${minute}:${second} ${zone}`;
  };
}

export const timestampType: ColumnType<string> = {
  createParser: ({ cells, timeZone }) => createTimestampParser(cells, timeZone),
};

/** The parser yields a cell's date part, in the company's zone if the cell has a UTC offset. */
function createDateExtractor({
  cells,
  timeZone,
}: ColumnContext): CellParser<string> {
  const parseTimestamp = createTimestampParser(cells, timeZone);
  return (cell) =>
    TIME_SUFFIX.exec(String(cell))?.groups?.offset
      ? DateTime.fromSQL(parseTimestamp(cell), { zone: timeZone }).toFormat(
          'yyyy-MM-dd',
        )
      : String(cell).replace(TIME_SUFFIX, '');
}

/** Yields YYYY-MM-DD. */
export const dateType: ColumnType<string> = {
  createParser(context) {
    const extractDate = createDateExtractor(context);
    const parseDate = createDateParser(context.cells);
    return (cell) => parseDate(extractDate(cell));
  },
};

/** Yields YYYY-MM. */
export const monthType: ColumnType<string> = {
  createParser(context) {
    const extractDate = createDateExtractor(context);
    const parse = memoizeParser(parseMonth);
    return (cell) => parse(extractDate(cell));
  },
};
