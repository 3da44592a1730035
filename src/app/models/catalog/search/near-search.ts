import { distance } from 'fastest-levenshtein';
import type { Collection } from '#models/book/collection';
import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';
import type { CatalogEntry } from '../catalog-entry';
import { type EntryTest, searchTest } from './search';

type Closeness = (entry: CatalogEntry) => number;

/** A short word is too near too many others, and a wrong number is another number. */
function slipsAllowedIn(word: string): number {
  if (word.length < 4 || /\d/.test(word)) return 0;
  return word.length < 6 ? 1 : 2;
}

/** The edits between a typed word and a known one, or Infinity if it is not that word. */
function slipsBetween(typed: string, known: string, allowed: number): number {
  const slips = distance(typed, known);
  // Two slips could turn nearly anything into a word, unless it at least begins right.
  return slips <= (typed[0] === known[0] ? allowed : 1) ? slips : Infinity;
}

function closenessTo(word: string, collections: readonly Collection[]): Closeness {
  const [isExact, allowed] = [searchTest(word, collections), slipsAllowedIn(word)];
  const slipsTo = memoized((known) => slipsBetween(word, known, allowed));
  return (entry) => {
    if (isExact?.(entry)) return 0;
    const { searchText, namesLength } = entry;
    let fewest = Infinity;
    // Most words are passed over by their length, without being cut out.
    for (let start = 0, end; allowed > 0 && start < namesLength; start = end + 1) {
      end = searchText.indexOf(' ', start);
      if (end < 0) end = searchText.length;
      if (Math.abs(end - start - word.length) > allowed) continue;
      fewest = Math.min(fewest, slipsTo(searchText.slice(start, end)));
    }
    return fewest;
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
  const measures = [...new Set(fold(query).split(' '))].map((word) =>
    closenessTo(word, collections),
  );
  const bySlips: CatalogEntry[][] = [];
  const isNear: EntryTest = (entry) => measures.every((measure) => measure(entry) < Infinity);
  for (const entry of entriesPassing(isNear)) {
    (bySlips[measures.reduce((sum, measure) => sum + measure(entry), 0)] ??= []).push(entry);
  }
  return bySlips.flat();
}
