import type { Book, BookFields } from './book';
import type { NewCover } from '../covers/cover';

/**
 * Only what the reader changed. It is applied to the book as stored at that moment, so that it
 * cannot undo what another window changed.
 */
export interface BookChange {
  fields?: Partial<BookFields> | ((stored: Book) => Partial<BookFields>);
  addCovers?: NewCover[];
  removeCoverIds?: string[];
  joinCollectionIds?: string[];
  leaveCollectionIds?: string[];
}

export function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

function entriesOf(fields: Partial<BookFields>): [keyof BookFields, unknown][] {
  return Object.entries(fields) as [keyof BookFields, unknown][];
}

export function changedFields(before: BookFields, after: BookFields): Partial<BookFields> {
  return Object.fromEntries(entriesOf(after).filter(([key, value]) => !isSame(before[key], value)));
}

/** The offered values that would overwrite nothing. */
export function fieldsToFill(book: BookFields, offered: Partial<BookFields>): Partial<BookFields> {
  return Object.fromEntries(entriesOf(offered).filter(([key]) => book[key] === null));
}

/**
 * Whether an edit would overwrite a value that is in none of the known states of the book. Another
 * choice of main cover is no loss.
 */
export function conflicts(
  known: BookFields[],
  edits: Partial<BookFields>,
  stored: BookFields,
): boolean {
  return entriesOf(edits).some(
    ([key]) =>
      key !== 'mainCoverId' && ![...known, edits].some((state) => isSame(state[key], stored[key])),
  );
}

export function without<T>(items: readonly T[], unwanted: readonly T[] = []): T[] {
  return items.filter((item) => !unwanted.includes(item));
}
