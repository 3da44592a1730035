import type { Collection } from '../book/collection';
import { parseIsbn } from '../book/isbn';
import type { CatalogEntry } from './catalog-entry';
import { fold } from '../text/text';

export type EntryTest = (entry: CatalogEntry) => boolean;

/** Null stands for a test that every entry passes. */
export function allOf(tests: (EntryTest | null)[]): EntryTest | null {
  return tests.reduce<EntryTest | null>(
    (first, second) =>
      first && second ? (entry): boolean => first(entry) && second(entry) : (first ?? second),
    null,
  );
}

/** The digits to look for, if the word could be a whole ISBN or a hyphenated part of one. */
function isbnDigits(word: string, folded: string): string | null {
  return (
    parseIsbn(word) ??
    (/^(?:\d+ )+\d+$/.test(folded) && folded.length > 6 ? folded.replaceAll(' ', '') : null)
  );
}

function wordTest(word: string, collections: readonly Collection[]): EntryTest {
  const folded = fold(word);
  const digits = isbnDigits(word, folded);
  const named = new Set(
    collections.filter(({ name }) => fold(name).includes(folded)).map(({ id }) => id),
  );
  return ({ searchText, collectionIds }) =>
    searchText.includes(folded) ||
    (digits !== null && searchText.includes(digits)) ||
    (named.size > 0 && collectionIds.some((id) => named.has(id)));
}

/** Every word must match, in any field and order. Null when the query holds no word. */
export function searchTest(query: string, collections: readonly Collection[]): EntryTest | null {
  const words = parseIsbn(query) ? [query] : [...new Set(query.split(/[\s,;]+/))];
  return allOf(words.filter(fold).map((word) => wordTest(word, collections)));
}
