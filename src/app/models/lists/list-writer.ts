import Papa from 'papaparse';
import type { Book, ReadingDates, SeriesPlace } from '#models/book/book';
import { isMonthOrYear, localDay } from '#models/book/reading-dates';

interface ExportedBook extends Book {
  collections: string[];
}

/** A cell that a spreadsheet would run, or one that looks as if it had been guarded already. */
const FORMULA = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r])/;
export const OWN_MARKS = ['Shelf Location', 'Earlier Readings'];

/** Ends a series' name, as in "Culture (#3)". */
export const SERIES_NUMBER = / \(#((?:(?! \(#).)*)\)$/;

const day = (time?: string | null): string =>
  !time || isMonthOrYear(time) ? (time ?? '') : localDay(time);
const yesOrNo = (answer: boolean): string => (answer ? 'yes' : 'no');
const period = ({ startedAt, finishedAt, stoppedAt }: ReadingDates): string =>
  [startedAt, finishedAt, ...(stoppedAt ? [stoppedAt] : [])].map(day).join('..');
const seriesPlace = ({ name, number }: SeriesPlace): string =>
  number || SERIES_NUMBER.test(name) ? `${name} (#${number ?? ''})` : name;
const joinItems = (items: string[]): string =>
  items.map((item) => item.replaceAll(';', ';;')).join('; ');

export function splitItems(text: string): string[] {
  return (text.match(/(?:;;|[^;])+/g) ?? []).map((item) => item.replaceAll(';;', ';'));
}

export function withoutFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

const COLUMNS: Record<string, (book: ExportedBook, decimalMark: string) => string | number | null> =
  {
    Title: (book) => book.title,
    Subtitle: (book) => book.subtitle,
    Authors: (book) => joinItems(book.authors),
    Contributors: ({ contributors = [] }) =>
      joinItems(contributors.map(({ name, role }) => `${name} (${role})`)),
    Series: ({ series = [] }) => joinItems(series.map(seriesPlace)),
    // Without a hyphen, a spreadsheet takes it for a number and rounds it.
    ISBN: (book) => book.isbn13?.replace(/^.../, '$&-') ?? null,
    Publisher: (book) => book.publisher,
    Year: (book) => book.publishedYear,
    'Original Year': (book) => book.originalYear?.toString() ?? null,
    Language: (book) => book.language,
    Pages: (book) => book.pageCount,
    Owned: (book) => yesOrNo(book.owned),
    Wishlist: (book) => yesOrNo(book.wishlist),
    Status: (book) => book.readingStatus,
    Rating: (book, decimalMark) => book.rating?.toString().replace('.', decimalMark) ?? null,
    'Shelf Location': (book) => book.shelfLocation,
    Collections: (book) => joinItems(book.collections),
    'Date Started': (book) => day(book.startedAt),
    'Date Finished': (book) => day(book.finishedAt),
    'Date Stopped': (book) => day(book.stoppedAt),
    'Earlier Readings': (book) => joinItems(book.earlierReadings.map(period)),
    'Date Added': (book) => day(book.createdAt),
    Description: (book) => book.description,
    Notes: (book) => book.notes,
  };

/** Writes CSV as the spreadsheets of a locale expect it: with decimal commas go semicolons. */
export class ListWriter {
  private readonly columns;
  private readonly decimalMark;

  constructor(locale: string, withNotes: boolean) {
    this.columns = Object.entries(COLUMNS).filter(([name]) => withNotes || name !== 'Notes');
    this.decimalMark = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
  }

  /** Without the byte-order mark, Excel garbles accents. */
  header(): string {
    return `\ufeff${this.lines([this.columns.map(([name]) => name)])}`;
  }

  rows(books: readonly ExportedBook[]): string {
    return this.lines(
      books.map((book) => this.columns.map(([, cell]) => cell(book, this.decimalMark))),
    );
  }

  private lines(rows: unknown[][]): string {
    const csv = Papa.unparse(rows, {
      delimiter: this.decimalMark === ',' ? ';' : ',',
      // A spreadsheet that splits at another sign must not find a formula behind it.
      quotes: (cell) => /[,;\t]/.test(String(cell)),
      escapeFormulae: FORMULA,
    });
    return csv && `${csv}\r\n`;
  }
}
