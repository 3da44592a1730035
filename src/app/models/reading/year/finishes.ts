import type { Format } from '#models/book/book';
import { isMonthOrYear } from '#models/book/reading-dates';
import { addToGroup } from '#models/storage/groups';

/** What the year needs to know of a book. A catalog entry has it all. */
export interface CountedBook {
  id: string;
  format: Format | null;
  pages: number | null;
  minutes: number | null;
  rating: number | null;
  /** The end of each finished reading. It is empty if undated. */
  finishes: readonly string[];
}

/** One finished reading. A book that was read twice has two. */
export interface Finish<Book = CountedBook> {
  book: Book;
  time: string;
}

/** Readings without a date stand under null. */
export type FinishesByYear<Book> = ReadonlyMap<number | null, Finish<Book>[]>;

/** In the reader's time zone. */
export function yearOf(time: string): number | null {
  if (!time) return null;
  // Parsing every date of a large library is slow, and matters only around New Year.
  const isNearNewYear = time.startsWith('12-3', 5) || time.startsWith('01-0', 5);
  return isNearNewYear ? new Date(time).getFullYear() : parseInt(time);
}

/** From 0, in the reader's time zone. Null if only the year is known. */
export function monthOf(time: string): number | null {
  if (!isMonthOrYear(time)) return new Date(time).getMonth();
  const [, month] = time.split('-');
  return month ? Number(month) - 1 : null;
}

export function finishesByYear<Book extends CountedBook>(
  books: readonly Book[],
): FinishesByYear<Book> {
  const byYear = new Map<number | null, Finish<Book>[]>();
  for (const book of books) {
    for (const time of book.finishes) addToGroup(byYear, yearOf(time), { book, time });
  }
  return byYear;
}

/** Each book once, the one finished last first. */
export function latestBooks<Book>(finishes: readonly Finish<Book>[]): Book[] {
  const latestFirst = finishes.toSorted(
    (a, b) => Number(a.time < b.time) - Number(a.time > b.time),
  );
  return [...new Set(latestFirst.map(({ book }) => book))];
}
