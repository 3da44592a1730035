import type { BookIndex, Match } from '#models/authors/same-book/book-index';
import { isOtherFormat } from '#models/authors/same-book/same-book';
import { BOOK_LIMITS, type BookFields } from '#models/book/book';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { clip, tidyLine } from '#models/text/text';
import type { RowCells } from './row-cells';

export type KnownBook = Pick<
  CatalogEntry,
  'title' | 'subtitle' | 'authors' | 'isbn13' | 'series' | 'format'
>;
type Listed = Pick<BookFields, keyof KnownBook>;

/** The library may have the book from a time when its series stayed in the title. */
function matchesAsWritten(
  index: BookIndex<KnownBook>,
  book: Listed,
  row: RowCells,
): Match<KnownBook>[] {
  const title = clip(tidyLine(row.all('title')[0]?.text ?? ''), BOOK_LIMITS.title);
  if (title === book.title) return [];
  return index.matches({ ...book, title, series: [] }).filter(({ item }) => item.title === title);
}

/** The library's best match for the book of a row. */
export function findInLibrary(
  index: BookIndex<KnownBook>,
  book: Listed,
  row: RowCells,
): Match<KnownBook> | undefined {
  const matches = index.matches(book).concat(matchesAsWritten(index, book, row));
  const sure = matches.find(
    ({ item, sameness }) => sameness === 'same' && !isOtherFormat(item, book),
  );
  return sure ?? (matches[0] && { item: matches[0].item, sameness: 'perhaps' });
}
