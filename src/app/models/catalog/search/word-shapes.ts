import { addToGroup } from '#models/storage/groups';
import type { CatalogEntry } from '../catalog-entry';

// A word's shape is one number, of its length and the set of its letters. Nearly all words are
// passed over by that, without being cut out and compared.

export interface Typed {
  shape: number;
  /** How many edits away a word may be. */
  allowed: number;
}

/** Letters share these, and long words a length, which only lets more words be compared. */
const [LETTER_BITS, LONGEST] = [25, 31];
const LETTERS = 2 ** LETTER_BITS - 1;

export function shapeOf(text: string, start = 0, end = text.length): number {
  let shape = Math.min(end - start, LONGEST) << LETTER_BITS;
  for (let at = start; at < end; at++) shape |= 1 << (text.charCodeAt(at) % LETTER_BITS);
  return shape;
}

function hasFewLetters(shape: number, most: number): boolean {
  let letters = shape & LETTERS;
  for (let cleared = 0; cleared < most; cleared++) letters &= letters - 1;
  return letters === 0;
}

export function mayBeNear(known: number, { shape, allowed }: Typed): boolean {
  return (
    hasFewLetters(shape & ~known, allowed) &&
    hasFewLetters(known & ~shape, allowed) &&
    Math.abs((known >> LETTER_BITS) - (shape >> LETTER_BITS)) <= allowed
  );
}

/** Goes through the words of the title and the authors. */
export function forEachName(
  { searchText, namesLength }: CatalogEntry,
  visit: (shape: number, start: number, end: number) => void,
): void {
  // A space follows the names.
  for (let start = 0, end; start < namesLength; start = end + 1) {
    end = searchText.indexOf(' ', start);
    visit(shapeOf(searchText, start, end), start, end);
  }
}

/** A library's books, by the shapes of the words in their titles and authors. */
export class NameShapes {
  private readonly slotsByShape = new Map<number, number[]>();
  private next = 0;

  constructor(private readonly entries: readonly (CatalogEntry | null)[]) {}

  /** Notes the shapes of some more books. False once none is left. */
  advance(count: number): boolean {
    const end = Math.min(this.entries.length, this.next + count);
    for (let slot = this.next; slot < end; slot++) {
      const entry = this.entries[slot];
      if (entry) forEachName(entry, (shape) => addToGroup(this.slotsByShape, shape, slot));
    }
    this.next = end;
    return end < this.entries.length;
  }

  /** By slot: 1 for a book that may have a word near this one. */
  candidates(typed: Typed): Uint8Array {
    this.advance(Infinity);
    const marks = new Uint8Array(this.entries.length);
    this.slotsByShape.forEach((slots, shape) => {
      if (mayBeNear(shape, typed)) for (const slot of slots) marks[slot] = 1;
    });
    return marks;
  }
}
