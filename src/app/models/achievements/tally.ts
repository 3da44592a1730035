import type { CatalogEntry } from '../catalog/catalog-entry';

/** Counted as the library changes, so that a save never has to look at the other books. */
export interface Tally {
  owned: number;
  read: number;
  withNotes: number;
}

export const EMPTY_TALLY: Tally = { owned: 0, read: 0, withNotes: 0 };

/** The tally with a book counted in (1) or out (-1). */
export function counted(tally: Tally, entry: CatalogEntry, sign: 1 | -1): Tally {
  return {
    owned: tally.owned + sign * Number(entry.owned),
    read: tally.read + sign * Number(entry.status === 'read'),
    withNotes: tally.withNotes + sign * Number(entry.hasNotes),
  };
}
