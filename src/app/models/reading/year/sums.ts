import { addToGroup } from '#models/storage/groups';
import { type CountedBook, type Finish, type FinishesByYear, monthOf } from './finishes';

/** A year, or all time. */
export type Span = number | 'all';

/** Some readings, and what they add up to. */
export interface Sums<Book = CountedBook> {
  finishes: readonly Finish<Book>[];
  books: number;
  pages: number;
  minutes: number;
}

export interface Period<Book = CountedBook> extends Sums<Book> {
  /** A month from 0, or a year. Null stands for the readings that lack it. */
  at: number | null;
}

export interface Group<Name, Book = CountedBook> {
  name: Name;
  finishes: Finish<Book>[];
}

export const isHeard = ({ format }: CountedBook): boolean => format === 'audiobook';
export const pagesOf = (book: CountedBook): number => (isHeard(book) ? 0 : (book.pages ?? 0));
export const minutesOf = (book: CountedBook): number => (isHeard(book) ? (book.minutes ?? 0) : 0);

/** To a tenth, but never nothing. */
export function hoursIn(minutes: number): number {
  return minutes && Math.max(1, Math.round(minutes / 6)) / 10;
}

export function sumsOf<Book extends CountedBook>(finishes: readonly Finish<Book>[]): Sums<Book> {
  const total = (amountOf: (book: Book) => number): number =>
    finishes.reduce((sum, { book }) => sum + amountOf(book), 0);
  return { finishes, books: finishes.length, pages: total(pagesOf), minutes: total(minutesOf) };
}

export function finishesIn<Book>(byYear: FinishesByYear<Book>, span: Span): Finish<Book>[] {
  return span === 'all' ? [...byYear.values()].flat() : (byYear.get(span) ?? []);
}

export function yearsIn(byYear: FinishesByYear<unknown>): number[] {
  return [...byYear.keys()].filter((year) => year !== null).sort((a, b) => a - b);
}

/** A year's twelve months, or all the years in which something was finished. */
export function periodsOf<Book extends CountedBook>(
  byYear: FinishesByYear<Book>,
  span: Span,
): Period<Book>[] {
  const groups = span === 'all' ? byYear : byMonth(finishesIn(byYear, span));
  const known = span === 'all' ? yearsIn(byYear) : [...Array(12).keys()];
  const places = groups.has(null) ? [...known, null] : known;
  return places.map((at) => ({ at, ...sumsOf(groups.get(at) ?? []) }));
}

function byMonth<Book>(finishes: readonly Finish<Book>[]): Map<number | null, Finish<Book>[]> {
  const groups = new Map<number | null, Finish<Book>[]>();
  for (const finish of finishes) addToGroup(groups, monthOf(finish.time), finish);
  return groups;
}

/** The readings under each name, the most first. Names with one key are spellings of one name. */
export function ranked<Name, Book>(
  finishes: readonly Finish<Book>[],
  namesOf: (book: Book) => readonly Name[],
  keyOf: (name: Name) => Name = (name) => name,
): Group<Name, Book>[] {
  const byKey = new Map<Name, Group<Name, Book>>();
  for (const finish of finishes) {
    for (const name of namesOf(finish.book)) {
      const key = keyOf(name);
      const group = byKey.get(key);
      if (group) group.finishes.push(finish);
      else byKey.set(key, { name, finishes: [finish] });
    }
  }
  return [...byKey.values()].sort((a, b) => b.finishes.length - a.finishes.length);
}

/** The best first. */
export function byRating(finishes: readonly Finish[]): Group<number>[] {
  const groups = ranked(finishes, ({ rating }) => (rating === null ? [] : [rating]));
  return groups.sort((a, b) => b.name - a.name);
}

/** To a tenth of a star. */
export function meanRating(groups: readonly Group<number>[]): number {
  const rated = groups.reduce((sum, { finishes }) => sum + finishes.length, 0);
  const stars = groups.reduce((sum, { name, finishes }) => sum + name * finishes.length, 0);
  return Math.round((10 * stars) / rated) / 10;
}

/** By its pages. Among audiobooks alone, by its length. */
export function longestBook<Book extends CountedBook>(
  finishes: readonly Finish<Book>[],
): Book | null {
  let longest: Book | null = null;
  for (const { book } of finishes) {
    const morePages = pagesOf(book) - (longest ? pagesOf(longest) : 0);
    const moreMinutes = minutesOf(book) - (longest ? minutesOf(longest) : 0);
    if ((morePages || moreMinutes) > 0) longest = book;
  }
  return longest;
}
