import * as v from 'valibot';
import { BLANK_BOOK, type Book } from '#models/book/book';
import { bookSchema } from '#models/book/book-schema';
import { migrated, type StoredRecord } from './migrations';

/**
 * A book that the app itself stored, made fit for today's rules. A bad field costs only that field,
 * where an import would refuse the file.
 */
export function salvageBook(stored: unknown): { book: Book; isWhole: boolean } {
  const record = { ...(migrated('books', stored) as StoredRecord) };
  const result = v.safeParse(bookSchema, record);
  if (result.success) return { book: result.output, isWhole: true };

  const now = new Date().toISOString();
  const blank: StoredRecord = {
    ...BLANK_BOOK,
    id: crypto.randomUUID(),
    title: '?',
    createdAt: now,
    updatedAt: now,
  };
  let isWhole = true;
  for (const { path, message } of result.issues) {
    const field = String(path?.[0].key);
    // Version 1 took 30 February, and showed it as a day in March.
    const shown = message === 'invalid.date' ? new Date(record[field] as string).toJSON() : null;
    const isKept = v.is(bookSchema.entries.createdAt, shown);
    record[field] = isKept ? shown : blank[field];
    isWhole &&= isKept;
  }
  return { book: v.parse(bookSchema, record), isWhole };
}
