import type { CatalogEntry } from '../catalog-entry';
import type { EntryTest } from './search';

/** Finds the entries that pass a test. The work can be begun ahead of need, a part at a time. */
export class Scan {
  private readonly passes: Uint8Array;
  private next = 0;
  private found = 0;

  constructor(
    private readonly entries: readonly (CatalogEntry | null)[],
    private readonly test: EntryTest,
  ) {
    this.passes = new Uint8Array(entries.length);
  }

  /** False once no entry is left. */
  advance(count: number): boolean {
    const { entries, passes, test } = this;
    const end = Math.min(passes.length, this.next + count);
    for (let slot = this.next; slot < end; slot++) {
      const entry = entries[slot];
      if (entry && test(entry)) this.found += passes[slot] = 1;
    }
    this.next = end;
    return end < passes.length;
  }

  count(): number {
    this.advance(Infinity);
    return this.found;
  }

  /** The slots whose entries pass, in the order given. */
  narrow(slots: ArrayLike<number>): ArrayLike<number> {
    const [kept, passes] = [new Int32Array(this.count()), this.passes];
    let length = 0;
    for (let at = 0; at < slots.length && length < kept.length; at++) {
      const slot = slots[at] as number;
      if (passes[slot]) kept[length++] = slot;
    }
    return kept.subarray(0, length);
  }
}
