/** Codes match without case, and all-digit codes without the leading zeros that spreadsheets drop. */
export function normalizeCode(code: string): string {
  return code
    .trim()
    .toLowerCase()
    .replace(/^0+(?=\d+$)/, '');
}
