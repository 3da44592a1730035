import type { Collection } from '#models/book/collection';
import { parseIsbn } from '#models/book/isbn';
import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';
import type { CatalogEntry } from '../catalog-entry';
import { searchableText, spellingsOf } from './search-text';

export type EntryTest = (entry: CatalogEntry) => boolean;

/** Fewer digits than this would be found in many an ISBN by chance. */
const TELLING_DIGITS = 6;
/** There may be thousands of collections, and each key searches them all. */
const searchableName = memoized(searchableText);

/** Null stands for a test that every entry passes. */
export function allOf(tests: (EntryTest | null)[]): EntryTest | null {
  return tests.reduce<EntryTest | null>(
    (first, second) =>
      first && second ? (entry): boolean => first(entry) && second(entry) : (first ?? second),
    null,
  );
}

/** The digits to look for, if the word could be an ISBN, its start, or a long part of it. */
function isbnDigits(word: string): string | null {
  const digits = fold(word).replaceAll(' ', '');
  const isPart =
    /^\d+$/.test(digits) && (digits.length >= TELLING_DIGITS || /^97[89]/.test(digits));
  return parseIsbn(word) ?? (isPart ? digits : null);
}

/** Many books share a shelf, so each name is judged once. */
export function byShelf(test: (name: string) => boolean): EntryTest {
  const passes = memoized(test);
  return ({ shelfLocation }) => shelfLocation !== null && passes(shelfLocation);
}

function textTest(word: string): (text: string) => boolean {
  const [plain = '', ...others] = spellingsOf(word);
  return (text) =>
    text.includes(plain) || (others.length > 0 && others.some((other) => text.includes(other)));
}

/** The collections that have every word in their name. */
export function collectionsNamed(query: string, all: readonly Collection[]): readonly Collection[] {
  const tests = wordsOf(query).map(textTest);
  return all.filter(({ name }) => tests.every((isIn) => isIn(searchableName(name))));
}

function wordTest(word: string, collections: readonly Collection[]): EntryTest {
  const isIn = textTest(word);
  const digits = isbnDigits(word);
  const named = new Set(collectionsNamed(word, collections).map(({ id }) => id));
  const isOnShelf = byShelf((name) => isIn(searchableName(name)));
  return (entry) =>
    isIn(entry.searchText) ||
    isOnShelf(entry) ||
    (digits !== null && entry.isbn13 !== null && entry.isbn13.includes(digits)) ||
    (named.size > 0 && entry.collectionIds.some((id) => named.has(id)));
}

/** A plus on its own joins words, as an ampersand does. */
export function wordsOf(query: string): string[] {
  const isIsbn = parseIsbn(query) !== null;
  const words = isIsbn ? [query] : [...new Set(query.split(/[\s;]+|,(?!\d{3})/))];
  return words.filter((word) => fold(word) && (word !== '+' || words.length === 1));
}

/** Every word must match, in any field and order. Null when the query holds no word. */
export function searchTest(query: string, collections: readonly Collection[]): EntryTest | null {
  return allOf(wordsOf(query).map((word) => wordTest(word, collections)));
}

/** Every word must be in the title or the authors. */
export function namesTest(query: string): EntryTest | null {
  return allOf(wordsOf(query).map(inNames));
}

function inNames(word: string): EntryTest {
  const spellings = spellingsOf(word);
  return ({ searchText, namesLength }) => {
    for (const spelling of spellings) {
      const at = searchText.indexOf(spelling);
      if (at >= 0 && at < namesLength) return true;
    }
    return false;
  };
}
