import { BOOK_LIMITS, type BookFields } from '#models/book/book';
import { openLoan } from '#models/loans/open-loan';
import { readIsbn, readOriginalYear, readYear } from './cells/numbers';
import { readRating } from './cells/ratings';
import { readLanguage, readYesOrNo } from './cells/words';
import { readDate, readPastDay } from './row/dates';
import { readGroups } from './row/groups';
import { readLoans } from './row/loans';
import { readMedium } from './row/medium';
import { readPeople } from './row/people';
import { readPrice } from './row/price';
import { readQuotes } from './row/quotes';
import { readReadings } from './row/readings';
import type { RowCells } from './row/row-cells';
import { readTitleAndSeries } from './row/series';

export interface ListedBook {
  fields: Omit<BookFields, 'mainCoverId' | 'sourceRef'>;
  addedAt: string | null;
  collections: string[];
}

export interface ReadRow {
  book: ListedBook;
  /** What the row says about having the book. Null where it is silent. */
  possession: {
    owned: boolean | null;
    wishlist: boolean | null;
    isToRead: boolean;
    isBorrowed: boolean;
  };
}

function addReadersOwn(row: RowCells, fields: ListedBook['fields']): void {
  const [quotes, loans, price] = [readQuotes(row), readLoans(row), readPrice(row)];
  const acquiredAt = readDate(row, row.all('acquiredAt')[0]);
  if (quotes.length > 0) fields.quotes = quotes;
  if (loans.length > 0) fields.loans = loans;
  if (price) fields.price = price;
  if (acquiredAt) fields.acquiredAt = acquiredAt;
}

/** Reads a book that is within every limit, or null without a title. Owned and wishlist stay open. */
export function readRow(row: RowCells): ReadRow | null {
  const named = readTitleAndSeries(row);
  if (!named) return null;
  const { title, series } = named;
  const { said, collections } = readGroups(row);
  const { authors, contributors } = readPeople(row);
  const rating = row.value('rating', (text) => readRating(text, row.styles.ratingScale.best));
  const details = {
    title,
    subtitle: row.line('subtitle', BOOK_LIMITS.subtitle),
    authors,
    isbn13: row.value('isbn', readIsbn),
    publisher: row.line('publisher', BOOK_LIMITS.publisher),
    publishedYear: row.value('year', readYear),
    language: row.value('language', readLanguage),
    description: row.paragraphs('description', BOOK_LIMITS.description),
    owned: false,
    wishlist: false,
    rating: rating === 0 && !row.sheet.isOwnExport ? null : rating,
    shelfLocation: row.line('shelf', BOOK_LIMITS.shelfLocation),
    notes: row.paragraphs('notes', BOOK_LIMITS.notes),
  };
  const fields: ListedBook['fields'] = Object.assign(
    details,
    readMedium(row),
    readReadings(row, said),
  );
  const originalYear = row.value('originalYear', readOriginalYear);
  if (contributors.length > 0) fields.contributors = contributors;
  if (originalYear !== null) fields.originalYear = originalYear;
  if (series.length > 0) fields.series = series;
  addReadersOwn(row, fields);
  const isBorrowed = openLoan(fields)?.direction === 'borrowed' && !row.sheet.isOwnExport;
  const possession = {
    owned: row.value('owned', readYesOrNo),
    wishlist: said === 'wished' || row.value('wishlist', readYesOrNo),
    isToRead: said === 'toRead' && !isBorrowed,
    isBorrowed,
  };
  return {
    book: { fields, addedAt: readPastDay(row, row.all('addedAt')[0]), collections },
    possession,
  };
}
