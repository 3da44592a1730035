import type { BookFields, Format } from './book';

/** What another copy of the same text has in common with a book. It stands on no shelf yet. */
export function inOtherFormat(book: BookFields, format: Format): Partial<BookFields> {
  const { title, subtitle, authors, language, description, series, originalYear } = book;
  const contributors = book.contributors?.filter(({ role }) => role !== 'narrator');
  const shared = { title, subtitle, authors, language, description, series, originalYear };
  return { ...shared, contributors, format, shelfLocation: null };
}
