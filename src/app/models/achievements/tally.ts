import type { Standing } from '#models/book/standing';

/** Counted as the library changes, so that a save never has to look at the other books. */
export interface Tally {
  owned: number;
  read: number;
  withNotes: number;
}

export const EMPTY_TALLY: Tally = { owned: 0, read: 0, withNotes: 0 };

/** A change that leaves the notes alone need not know them. */
export type Counted = Standing & { hasNotes?: boolean };

/** The tally with a book counted in (1) or out (-1). */
export function counted(tally: Tally, entry: Counted, sign: 1 | -1): Tally {
  return {
    owned: tally.owned + sign * Number(entry.owned),
    read: tally.read + sign * Number(entry.status === 'read'),
    withNotes: tally.withNotes + sign * Number(entry.hasNotes ?? false),
  };
}
