function splitName(name: string): string[] {
  return name.split(/[\s.]+/).filter(Boolean);
}

/** The first letters of the first and last words: "MK" for "Meera R. Krishnan". */
export function getInitials(name: string): string {
  return splitName(name)
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** The first word that is not an initial: "Karthik" for "S. Karthik". */
export function getGivenName(name: string): string {
  return splitName(name).find((word) => word.length > 1) ?? name;
}
