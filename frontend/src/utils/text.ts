export const MISSING_VALUE = '—';
export const NO_BREAK_SPACE = '\u00A0';

const NUMBER_WITH_UNIT_PATTERN = /(\d) (km|m|am|pm)\b/g;

// One shared instance: on Hermes, localeCompare constructs a Collator per call.
const nameCollator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
});

export function compareNames(nameA: string, nameB: string): number {
  return nameCollator.compare(nameA, nameB);
}

/** Counts the trimmed text in code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Prevents a line break inside a distance or a time, such as "0.4 km" or "5:12 pm". */
export function bindUnitsToNumbers(text: string): string {
  return text.replace(NUMBER_WITH_UNIT_PATTERN, `$1${NO_BREAK_SPACE}$2`);
}

/** Joins the non-empty parts of a caption: "Class A · 0.4 km". */
export function joinCaption(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
