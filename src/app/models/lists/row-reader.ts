import { BOOK_LIMITS, type BookFields, type SeriesPlace } from '#models/book/book';
import { plainVolume, readIsbn, readOriginalYear, readPages, readYear } from './cells/numbers';
import { readRating } from './cells/ratings';
import { readLanguage, readYesOrNo } from './cells/words';
import { SERIES_NUMBER, splitItems } from './list-writer';
import { readDayAdded } from './row/dates';
import { readGroups } from './row/groups';
import { readPeople } from './row/people';
import { readReadings } from './row/readings';
import type { RowCells } from './row/row-cells';

export interface ListedBook {
  fields: Omit<BookFields, 'mainCoverId' | 'sourceRef'>;
  addedAt: string | null;
  collections: string[];
}

export interface ReadRow {
  book: ListedBook;
  /** What the row says about having the book. Null where it is silent. */
  possession: { owned: boolean | null; wishlist: boolean | null; isToRead: boolean };
}

/** A volume without a series is one of the work that the title names. */
function readSeries(row: RowCells, title: string): SeriesPlace[] {
  const [[series], [volume]] = [row.all('series'), row.all('volume')];
  const cell = series ?? volume;
  if (!cell) return [];
  const placeOf = (name: string, written = ''): SeriesPlace => {
    const place = { name: row.fit(cell, name, BOOK_LIMITS.seriesName) || title };
    const number = row.fit(volume ?? cell, written, BOOK_LIMITS.seriesNumber);
    return number ? { ...place, number } : place;
  };
  if (!row.sheet.isOwnExport) return [placeOf(series?.text ?? '', plainVolume(volume?.text ?? ''))];
  return splitItems(cell.text)
    .slice(0, BOOK_LIMITS.series)
    .map((item) => placeOf(item.replace(SERIES_NUMBER, ''), SERIES_NUMBER.exec(item)?.[1]));
}

/** Reads a book that is within every limit, or null without a title. Owned and wishlist stay open. */
export function readRow(row: RowCells): ReadRow | null {
  const title = row.line('title', BOOK_LIMITS.title);
  if (!title) return null;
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
    pageCount: row.value('pages', readPages),
    description: row.paragraphs('description', BOOK_LIMITS.description),
    owned: false,
    wishlist: false,
    rating: rating === 0 && !row.sheet.isOwnExport ? null : rating,
    shelfLocation: row.line('shelf', BOOK_LIMITS.shelfLocation),
    notes: row.paragraphs('notes', BOOK_LIMITS.notes),
  };
  const fields: ListedBook['fields'] = Object.assign(details, readReadings(row, said));
  const originalYear = row.value('originalYear', readOriginalYear);
  const series = readSeries(row, title);
  if (contributors.length > 0) fields.contributors = contributors;
  if (originalYear !== null) fields.originalYear = originalYear;
  if (series.length > 0) fields.series = series;
  const possession = {
    owned: row.value('owned', readYesOrNo),
    wishlist: said === 'wished' || row.value('wishlist', readYesOrNo),
    isToRead: said === 'toRead',
  };
  return { book: { fields, addedAt: readDayAdded(row), collections }, possession };
}
