import type { CatalogEntry } from '../catalog-entry';
import type { EntryTest } from './search';

export type SlotTest = (entry: CatalogEntry, slot: number) => boolean;

const [FAVOURED, OTHER] = [1, 2];

/** Finds the entries that pass a test. The work can be begun ahead of need, a part at a time. */
export class Scan {
  /** By slot: FAVOURED, OTHER, or 0 for an entry that fails. */
  private readonly ranks: Uint8Array;
  private isFavoured: EntryTest | null = null;
  private next = 0;
  private found = 0;
  private favoured = 0;

  constructor(
    private readonly entries: readonly (CatalogEntry | null)[],
    private readonly test: SlotTest,
  ) {
    this.ranks = new Uint8Array(entries.length);
  }

  /** The entries that pass this test as well will come first. Call it before any work. */
  favouring(test: EntryTest | null): this {
    this.isFavoured = test;
    return this;
  }

  /** False once no entry is left. */
  advance(count: number): boolean {
    const { entries, ranks, test, isFavoured } = this;
    const end = Math.min(ranks.length, this.next + count);
    for (let slot = this.next; slot < end; slot++) {
      const entry = entries[slot] as CatalogEntry | null;
      // Unlike `!entry`, this does not fetch the entry from memory.
      if (entry === null || !test(entry, slot)) continue;
      ranks[slot] = isFavoured?.(entry) ? FAVOURED : OTHER;
      this.found++;
      if (ranks[slot] === FAVOURED) this.favoured++;
    }
    this.next = end;
    return end < ranks.length;
  }

  count(): number {
    this.advance(Infinity);
    return this.found;
  }

  /** Whether it finds both favoured entries and others. */
  isRanked(): boolean {
    return this.count() > this.favoured && this.favoured > 0;
  }

  /** The slots whose entries pass: the favoured ones, then the others, each in the order given. */
  narrow(slots: ArrayLike<number>): ArrayLike<number> {
    const [kept, ranks] = [new Int32Array(this.count()), this.ranks];
    let length = 0;
    const keep = (rank: number, most: number): void => {
      for (let at = 0, end = length + most; at < slots.length && length < end; at++) {
        const slot = slots[at] as number;
        if (ranks[slot] === rank) kept[length++] = slot;
      }
    };
    keep(FAVOURED, this.favoured);
    keep(OTHER, this.found - this.favoured);
    return kept.subarray(0, length);
  }
}
