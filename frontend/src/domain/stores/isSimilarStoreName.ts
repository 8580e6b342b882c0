import { distance as calculateEditDistance } from 'fastest-levenshtein';
import {
  isTradeWord,
  listNameWords,
  removePluralSuffix,
} from './storeNameWords';

/** Anything shorter is treated as initials, which must match exactly. */
const MIN_WORD_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 10;

/** "Raj's" is normalised to "rajs". */
const POSSESSIVE_SUFFIX = /(.{3})s$/;
/** "Sriram" is also written "Sri Ram". */
const ATTACHED_HONORIFIC = /^sri(?=.{3})/;
const INDIC_CHARACTER = /[\u0904-\u0d7f]/;

/** Maps the usual Latin spellings of one Indian name to one key: Lakshmi, Laxmi and Lakshmee. */
function foldSpelling(word: string): string {
  if (word.length < MIN_WORD_LENGTH) {
    return word;
  }
  return word
    .replace(POSSESSIVE_SUFFIX, '$1')
    .replaceAll('x', 'ks')
    .replaceAll('w', 'v')
    .replaceAll('oo', 'u')
    .replace(/ee|y$/g, 'i')
    .replace(/([bdgkst])h/g, '$1')
    .replace(/([a-z])\1/g, '$1')
    .replace(ATTACHED_HONORIFIC, '');
}

function countAllowedEdits(word: string): number {
  // Indic scripts leave the inherent vowel unwritten, so the same name has fewer characters.
  const wordLength = word.length + (INDIC_CHARACTER.test(word) ? 1 : 0);
  if (wordLength >= MIN_LENGTH_FOR_TWO_EDITS) {
    return 2;
  }
  return wordLength >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

function isSimilarWord(wordA: string, wordB: string): boolean {
  const [keyA, keyB] = [foldSpelling(wordA), foldSpelling(wordB)];
  return (
    calculateEditDistance(keyA, keyB) <=
    Math.max(countAllowedEdits(keyA), countAllowedEdits(keyB))
  );
}

function containsAllWords(words: string[], requiredWords: string[]): boolean {
  return (
    requiredWords.some((word) => word.length >= MIN_WORD_LENGTH) &&
    requiredWords.every((requiredWord) =>
      words.some((word) => isSimilarWord(word, requiredWord)),
    )
  );
}

/**
 * True when the distinctive words of one name all occur in the other, allowing small misspellings.
 * Case, punctuation, spacing, honorifics and trade words are ignored. Symmetric.
 */
export function isSimilarStoreName(nameA: string, nameB: string): boolean {
  const [allWordsA, allWordsB] = [listNameWords(nameA), listNameWords(nameB)];
  const wordsA = allWordsA.filter((word) => !isTradeWord(word));
  const wordsB = allWordsB.filter((word) => !isTradeWord(word));

  // A name made only of trade words, such as "Tea Stall", matches nothing but itself.
  if (wordsA.length === 0 || wordsB.length === 0) {
    const keyA = allWordsA.map(removePluralSuffix).join('');
    const keyB = allWordsB.map(removePluralSuffix).join('');
    return keyA !== '' && keyA === keyB;
  }
  return (
    allWordsA.join('') === allWordsB.join('') ||
    foldSpelling(wordsA.join('')) === foldSpelling(wordsB.join('')) ||
    containsAllWords(wordsA, wordsB) ||
    containsAllWords(wordsB, wordsA)
  );
}
