/** Full stops, apostrophes, Latin accents (after NFKD) and zero-width joiners. */
const IGNORED_CHARACTERS = /[\u0300-\u036f.'’\u200c\u200d]/g;

export type SearchIndex<Item> = readonly { item: Item; text: string }[];

/** "Nilgiri's Café" becomes "nilgiris cafe". The vowel signs of Indic scripts are kept. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchIndex<Item> {
  return items.map((item) => ({
    item,
    text: normalizeSearchText(getText(item)),
  }));
}

/** Returns the items that contain every word of `query`, in index order. */
export function filterBySearch<Item>(
  index: SearchIndex<Item>,
  query: string,
): Item[] {
  let matches = index;
  for (const word of normalizeSearchText(query).trim().split(/\s+/)) {
    matches = matches.filter(({ text }) => text.includes(word));
  }
  return matches.map(({ item }) => item);
}
