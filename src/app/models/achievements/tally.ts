/** Of a book, or of its catalog entry. */
export interface Counted {
  owned: boolean;
  readingStatus?: string;
  status?: string;
  notes?: string | null;
  hasNotes?: boolean;
}

export const COUNTS = {
  books: (): boolean => true,
  owned: (book: Counted): boolean => book.owned,
  read: (book: Counted): boolean => (book.readingStatus ?? book.status) === 'read',
  withNotes: (book: Counted): boolean => book.hasNotes ?? Boolean(book.notes),
};

/** A cache that follows each change, so that a save never has to look at the other books. */
export type Tally = Record<keyof typeof COUNTS, number>;

export const EMPTY_TALLY: Tally = { books: 0, owned: 0, read: 0, withNotes: 0 };
const NAMES = Object.keys(COUNTS) as (keyof Tally)[];

export function isTally(row: unknown): row is Tally {
  return NAMES.every((name) => Number.isInteger((row as Tally | null)?.[name]));
}

export function tallyAfter(
  tally: Tally,
  added: readonly Counted[],
  removed: readonly Counted[] = [],
): Tally {
  const next = { ...tally };
  for (const name of NAMES) {
    next[name] += added.filter(COUNTS[name]).length - removed.filter(COUNTS[name]).length;
  }
  return next;
}
