import { distance } from 'fastest-levenshtein';
import type { Collection } from '#models/book/collection';
import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';
import type { CatalogEntry } from '../catalog-entry';
import { type EntryTest, namesTest, searchTest, wordsOf } from './search';

/** How far a book is from a word: 0 for a hit in its title or authors, Infinity for none. */
type Distance = (entry: CatalogEntry) => number;

/** A word that is spelt right, but only in the notes or the like, is nearer than a slip. */
const [ELSEWHERE, SLIP] = [1, 2];
/** A word this short is too near too many others, so its letters may only be swapped. */
const SHORT_WORD = 3;

/** A wrong number is another number. */
function slipsAllowedIn(word: string): number {
  if (word.length < SHORT_WORD || /\d/.test(word)) return 0;
  return word.length < 6 ? 1 : 2;
}

/** The word with each pair of neighbouring letters swapped. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

/** The edits between two words, of which a swap is one, or Infinity if there are more than `most`. */
function editsBetween(typed: string, known: string, most: number): number {
  const plain = distance(typed, known);
  // A swap counts twice there, so it can only help in this range.
  if (plain < 2 || plain > 2 * most) return plain <= most ? plain : Infinity;
  const afterSwap = swapsOf(typed).map((swapped) => 1 + editsBetween(swapped, known, most - 1));
  return Math.min(plain <= most ? plain : Infinity, ...afterSwap);
}

function slipsBetween(typed: string, known: string, allowed: number): number {
  if (typed.length === SHORT_WORD) return swapsOf(typed).includes(known) ? 1 : Infinity;
  // Two slips could turn nearly anything into a word, unless it at least begins right.
  return editsBetween(typed, known, typed[0] === known[0] ? allowed : 1);
}

function distanceTo(word: string, collections: readonly Collection[]): Distance {
  const [isExact, isInNames] = [searchTest(word, collections), namesTest(word)];
  const allowed = slipsAllowedIn(word);
  const slipsTo = memoized((known) => slipsBetween(word, known, allowed));
  return (entry) => {
    if (isExact?.(entry)) return isInNames?.(entry) ? 0 : ELSEWHERE;
    const { searchText, namesLength } = entry;
    let fewest = Infinity;
    // Most words are passed over by their length, without being cut out.
    for (let start = 0, end; allowed > 0 && start < namesLength; start = end + 1) {
      end = searchText.indexOf(' ', start);
      if (end < 0) end = searchText.length;
      if (Math.abs(end - start - word.length) > allowed) continue;
      fewest = Math.min(fewest, slipsTo(searchText.slice(start, end)));
    }
    return fewest * SLIP;
  };
}

/**
 * The books in which each word is found, or nearly found in the title or the authors. The closest
 * come first, and equals keep their order.
 */
export function nearMatches(
  query: string,
  collections: readonly Collection[],
  entriesPassing: (test: EntryTest) => CatalogEntry[],
): CatalogEntry[] {
  const words = new Set(fold(wordsOf(query).join(' ')).split(' '));
  const measures = [...words].map((word) => distanceTo(word, collections));
  const byDistance: CatalogEntry[][] = [];
  const isNear: EntryTest = (entry) => measures.every((measure) => measure(entry) < Infinity);
  for (const entry of entriesPassing(isNear)) {
    (byDistance[measures.reduce((sum, measure) => sum + measure(entry), 0)] ??= []).push(entry);
  }
  return byDistance.flat();
}
