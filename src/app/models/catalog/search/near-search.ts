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
const SPACE = 32;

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

/** A bit for each letter. Letters share bits, which only lets more words be compared. */
function letterBit(text: string, at: number): number {
  return 1 << (text.charCodeAt(at) & 31);
}

function hasFewBits(bits: number, most: number): boolean {
  for (let cleared = 0; cleared < most; cleared++) bits &= bits - 1;
  return bits === 0;
}

/** The fewest slips between the word and one of a book's title or authors. */
function slipsFrom(word: string): Distance {
  const allowed = slipsAllowedIn(word);
  if (allowed === 0) return () => Infinity;
  const slipsTo = memoized((known) => slipsBetween(word, known, allowed));
  const typedLetters = word.split('').reduce((bits, _, at) => bits | letterBit(word, at), 0);
  return ({ searchText, namesLength }) => {
    let fewest = Infinity;
    // Nearly all words are passed over by their length or their letters, without being cut out.
    for (let start = 0, end; start < namesLength; start = end + 1) {
      let letters = 0;
      for (end = start; end < namesLength && searchText.charCodeAt(end) !== SPACE; end++) {
        letters |= letterBit(searchText, end);
      }
      if (Math.abs(end - start - word.length) > allowed) continue;
      if (!hasFewBits(typedLetters & ~letters, allowed)) continue;
      if (!hasFewBits(letters & ~typedLetters, allowed)) continue;
      fewest = Math.min(fewest, slipsTo(searchText.slice(start, end)));
    }
    return fewest;
  };
}

function distanceTo(word: string, isExact: EntryTest | null): Distance {
  const [isInNames, slipsIn] = [namesTest(word), slipsFrom(word)];
  return (entry) => {
    if (isExact?.(entry)) return isInNames?.(entry) ? 0 : ELSEWHERE;
    return slipsIn(entry) * SLIP;
  };
}

export interface NearSearch {
  /** Each word is found, or nearly found in the title or the authors. */
  test: EntryTest;
  /** For entries that pass. Equals keep their order. */
  closestFirst: (entries: readonly CatalogEntry[]) => CatalogEntry[];
}

/** For a query that has no exact hit. */
export function nearSearch(query: string, collections: readonly Collection[]): NearSearch {
  const words = [...new Set(fold(wordsOf(query).join(' ')).split(' '))];
  // A word on its own has been looked for already.
  const measures = words.map((word) =>
    distanceTo(word, words.length > 1 ? searchTest(word, collections) : null),
  );
  return {
    test: (entry) => measures.every((measure) => measure(entry) < Infinity),
    closestFirst: (entries) => {
      const byDistance: CatalogEntry[][] = [];
      for (const entry of entries) {
        (byDistance[measures.reduce((sum, measure) => sum + measure(entry), 0)] ??= []).push(entry);
      }
      return byDistance.flat();
    },
  };
}
