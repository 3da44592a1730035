import { type Book, type BookFields, BOUGHT } from './book';
import type { NewCover } from '#models/covers/cover';
import { joinedReading } from './reading-dates';

export interface CollectionChange {
  joinCollectionIds?: string[];
  leaveCollectionIds?: string[];
}

/**
 * Only what the reader changed. It is applied to the book as stored at that moment, so that it
 * cannot undo what another window changed.
 */
export interface BookChange extends CollectionChange {
  fields?: Partial<BookFields> | ((stored: Book) => Partial<BookFields>);
  addCovers?: NewCover[];
  removeCoverIds?: string[];
}

export function isSame(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

export function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return !value.trim();
  return Array.isArray(value) ? value.length === 0 : value == null;
}

export function entriesOf<Fields extends object>(fields?: Fields): [keyof Fields, unknown][] {
  return Object.entries(fields ?? {}) as [keyof Fields, unknown][];
}

export function changedFields(before: BookFields, after: BookFields): Partial<BookFields> {
  return Object.fromEntries(entriesOf(after).filter(([key, value]) => !isSame(before[key], value)));
}

export function withoutBlanks<Fields extends object>(fields: Fields): Partial<Fields> {
  const filled = entriesOf(fields).filter(([, value]) => !isBlank(value));
  return Object.fromEntries(filled) as Partial<Fields>;
}

/** The offered values that would overwrite nothing. */
export function fieldsToFill(book: BookFields, offered: Partial<BookFields>): Partial<BookFields> {
  return Object.fromEntries(entriesOf(offered).filter(([key]) => book[key] == null));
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

/** Turns a wish into the owned book as the form shows it. Where that is blank, the wish's stays. */
export function boughtWith(wish: BookFields, typed: BookFields): Partial<BookFields> {
  const notes = new Set([wish.notes, typed.notes].filter(Boolean));
  return {
    ...withoutBlanks(typed),
    ...joinedReading(wish, typed),
    ...BOUGHT,
    notes: [...notes].join('\n\n') || null,
  };
}

export function without<T>(items: readonly T[], unwanted: readonly T[] = []): T[] {
  return items.filter((item) => !unwanted.includes(item));
}

export function collectionsAfter(ids: readonly string[], change: CollectionChange): string[] {
  const { joinCollectionIds = [], leaveCollectionIds } = change;
  return [...without(ids, leaveCollectionIds), ...without(joinCollectionIds, ids)];
}
