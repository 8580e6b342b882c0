export const MISSING_VALUE = '—';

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

/** Joins the non-empty parts of a caption: "Class A · 0.4 km". */
export function joinCaption(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
