import * as v from 'valibot';
import { BLANK_BOOK, type StoredBook } from '#models/book/book';
import { storedBookSchema } from '#models/book/book-schema';
import { timeSchema } from '#models/book/field-rules';

export type UncheckedRow = Record<string, unknown>;

const UNKNOWN_TITLE = '?';

/**
 * A book that the app itself stored, made fit for today's rules. A bad field costs only that field,
 * where an import would refuse the file. Null if nothing is left to know the book by.
 */
export function salvageBook(row: unknown): { book: StoredBook; isWhole: boolean } | null {
  const result = v.safeParse(storedBookSchema, row);
  if (result.success) return { book: result.output, isWhole: true };

  const fields = { ...(Object(row) as UncheckedRow) };
  const time = [fields['createdAt'], fields['updatedAt']].find((one) => v.is(timeSchema, one));
  const blank: UncheckedRow = {
    ...BLANK_BOOK,
    title: UNKNOWN_TITLE,
    collectionIds: [],
    createdAt: time ?? new Date(0).toISOString(),
    updatedAt: time ?? new Date(0).toISOString(),
  };
  let isWhole = true;
  for (const { path, message } of result.issues) {
    const name = String(path?.[0].key);
    // Version 1 took 30 February, and showed it as a day in March.
    const isOddDay = message === 'invalid.date' && path?.length === 1;
    const shown = isOddDay ? new Date(fields[name] as string).toJSON() : null;
    const isKept = v.is(timeSchema, shown) && /^\d{4}-/.test(String(fields[name]));
    fields[name] = isKept ? shown : blank[name];
    isWhole &&= isKept;
  }
  const { success, output: book } = v.safeParse(storedBookSchema, fields);
  if (!success) return null;
  const isKnown = book.title !== UNKNOWN_TITLE || book.notes || book.isbn13 || book.authors[0];
  return isKnown ? { book, isWhole } : null;
}
