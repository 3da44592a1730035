import type { Book, Format, Loan, ReadingStatus, SeriesPlace } from '#models/book/book';
import { hasDates, instantOf } from '#models/book/reading-dates';
import { openLoan } from '#models/loans/open-loan';
import { placeLine, seriesOrder } from '#models/series/series-number';
import { UI_LANGUAGES, type UiLanguage } from '#models/settings/language';
import { withoutArticle } from '#models/text/articles';
import { authorSortKey, titleSortKey } from './sort-keys';
import { searchableText } from './search/search-text';

export { authorLine, isDigital } from './entry-values';

/** What the Library needs to show, sort, filter and search one book. It is a cache. */
export interface CatalogEntry {
  id: string;
  title: string;
  subtitle: string | null;
  series: SeriesPlace[];
  authors: string[];
  isbn13: string | null;
  publisher: string | null;
  language: string | null;
  format: Format | null;
  shelfLocation: string | null;
  owned: boolean;
  wishlist: boolean;
  status: ReadingStatus;
  /** May still name a deleted collection, which then matches nothing. */
  collectionIds: string[];
  coverId: string | null;
  hasNotes: boolean;
  hasQuotes: boolean;
  rating: number | null;
  year: number | null;
  added: number;
  /** The end of each finished reading as it is stored, oldest first, and '' for no date. */
  finishes: string[];
  /** When it was begun, or else added. Null unless it is being read. */
  readingSince: number | null;
  pages: number | null;
  minutes: number | null;
  progress: NonNullable<Book['progress']> | null;
  /** The one that is still open. */
  loan: Loan | null;
  /** Those of all its loans, open or not. */
  loanPeople: string[];
  price: NonNullable<Book['price']> | null;
  titleKey: string;
  /** For a book of unknown language: its key in each interface language that sees an article. */
  titleKeyIn: Partial<Record<UiLanguage, string>> | null;
  authorKey: string | null;
  /** Orders one author's books, by their first series and its number. */
  seriesKey: string | null;
  /** Without the shelf, which many books share. */
  searchText: string;
  /** So much of `searchText` is the title and the authors. */
  namesLength: number;
}

function titleKeysByUiLanguage(title: string): CatalogEntry['titleKeyIn'] {
  const keys = UI_LANGUAGES.filter((language) => withoutArticle(title, language) !== title).map(
    (language) => [language, titleSortKey(title, language)] as const,
  );
  return keys.length > 0 ? Object.fromEntries(keys) : null;
}

function finishesOf({ earlierReadings, readingStatus, finishedAt }: Book): string[] {
  // One with only a start was left unfinished.
  const earlier = earlierReadings.filter((reading) => reading.finishedAt ?? !hasDates(reading));
  const readings = readingStatus === 'read' || finishedAt ? [...earlier, { finishedAt }] : earlier;
  return readings.map((reading) => reading.finishedAt ?? '').sort();
}

export function toCatalogEntry(book: Book, collectionIds: string[]): CatalogEntry {
  const { title, subtitle, authors, isbn13, publisher, notes, shelfLocation } = book;
  const { series = [], contributors = [], quotes = [], loans = [] } = book;
  const loan = openLoan(book) ?? null;
  const names = searchableText([title, subtitle, ...authors].join(' '));
  const others = [...series.map(placeLine), ...contributors.map(({ name }) => name)];
  const own = [loan?.person, notes, ...quotes.map(({ text }) => text)];
  return {
    id: book.id,
    title,
    subtitle,
    series,
    authors,
    isbn13,
    publisher,
    language: book.language,
    format: book.format ?? null,
    shelfLocation,
    coverId: book.mainCoverId,
    hasNotes: Boolean(notes),
    hasQuotes: quotes.length > 0,
    owned: book.owned,
    wishlist: book.wishlist,
    status: book.readingStatus,
    rating: book.rating,
    year: book.publishedYear,
    added: Date.parse(book.createdAt),
    finishes: finishesOf(book),
    readingSince:
      book.readingStatus === 'reading' ? instantOf(book.startedAt ?? book.createdAt) : null,
    pages: book.pageCount,
    minutes: book.minutes ?? null,
    progress: book.progress ?? null,
    loan,
    loanPeople: [...new Set(loans.map(({ person }) => person))],
    price: book.price ?? null,
    collectionIds,
    titleKey: titleSortKey(title, book.language ?? ''),
    titleKeyIn: book.language ? null : titleKeysByUiLanguage(title),
    authorKey: authors[0] ? authorSortKey(authors[0]) : null,
    seriesKey: series[0] ? seriesOrder(series[0]) : null,
    searchText: `${names} ${searchableText([...others, publisher, ...own].join(' '))}`,
    namesLength: names.length,
  };
}
