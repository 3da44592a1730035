import { distance } from 'fastest-levenshtein';
import type { Collection } from '#models/book/collection';
import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';
import type { CatalogEntry } from '../catalog-entry';
import type { CatalogIndex } from '../catalog-index';
import type { Scan } from './scan';
import { type EntryTest, namesTest, searchTest, wordsOf } from './search';
import { forEachName, mayBeNear, NameShapes, shapeOf, type Typed } from './word-shapes';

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

/** The fewest slips between the word and one of a book's title or authors. */
function slipsFrom(word: string, typed: Typed): (entry: CatalogEntry) => number {
  if (typed.allowed === 0) return () => Infinity;
  const slipsTo = memoized((known) => slipsBetween(word, known, typed.allowed));
  return (entry) => {
    let fewest = Infinity;
    forEachName(entry, (shape, start, end) => {
      if (!mayBeNear(shape, typed)) return;
      fewest = Math.min(fewest, slipsTo(entry.searchText.slice(start, end)));
    });
    return fewest;
  };
}

interface Word {
  /** By slot: 1 where it may be a slip. */
  candidates: Uint8Array;
  /** 0 for a hit in the book's title or authors, Infinity for none. */
  distanceTo: (entry: CatalogEntry, slot: number) => number;
}

function wordOf(text: string, isExact: EntryTest | null, shapes: NameShapes): Word {
  const typed = { shape: shapeOf(text), allowed: slipsAllowedIn(text) };
  const [isInNames, slipsIn] = [namesTest(text), slipsFrom(text, typed)];
  const candidates = shapes.candidates(typed);
  const distanceTo: Word['distanceTo'] = (entry, slot) => {
    if (isExact?.(entry)) return isInNames?.(entry) ? 0 : ELSEWHERE;
    return candidates[slot] ? slipsIn(entry) * SLIP : Infinity;
  };
  return { candidates, distanceTo };
}

/** Infinity if some word is not found at all. */
function distanceOf(words: readonly Word[], entry: CatalogEntry, slot: number): number {
  let sum = 0;
  for (const { distanceTo } of words) {
    sum += distanceTo(entry, slot);
    if (sum === Infinity) break;
  }
  return sum;
}

function byDistance(
  entries: readonly CatalogEntry[],
  distances: ReadonlyMap<CatalogEntry, number>,
): CatalogEntry[] {
  const groups: CatalogEntry[][] = [];
  for (const entry of entries) (groups[distances.get(entry) ?? 0] ??= []).push(entry);
  return groups.flat();
}

export interface NearSearch {
  /** Each word is found, or nearly found in the title or the authors. */
  scan: Scan;
  /** For entries that it finds. Equals keep their order. */
  closestFirst: (entries: readonly CatalogEntry[]) => CatalogEntry[];
}

/** Searches one state of the library for what is spelt nearly as a query. */
export class NearFinder {
  private readonly shapes: NameShapes;

  constructor(private readonly index: CatalogIndex) {
    this.shapes = new NameShapes(index.bySlot);
  }

  /** Works ahead of need, as while a word's first letters still have exact hits. False once done. */
  prepare(count: number): boolean {
    return this.shapes.advance(count);
  }

  /** For a query that has words, and no exact hit. */
  search(query: string, collections: readonly Collection[]): NearSearch {
    const typedWords = wordsOf(query).map(fold);
    const words = this.wordsIn(typedWords, collections);
    // With no exact hit, some word must be a slip, unless a typed word fell into parts.
    const needsSlip = !typedWords.some((word) => word.includes(' '));
    const distances = new Map<CatalogEntry, number>();
    const scan = this.index.scan((entry, slot) => {
      if (needsSlip && !words.some(({ candidates }) => candidates[slot])) return false;
      const sum = distanceOf(words, entry, slot);
      if (sum < Infinity) distances.set(entry, sum);
      return sum < Infinity;
    });
    return { scan, closestFirst: (entries) => byDistance(entries, distances) };
  }

  private wordsIn(typedWords: string[], collections: readonly Collection[]): Word[] {
    const texts = [...new Set(typedWords.join(' ').split(' '))];
    // A word on its own has been looked for already.
    return texts.map((text) =>
      wordOf(text, texts.length > 1 ? searchTest(text, collections) : null, this.shapes),
    );
  }
}
