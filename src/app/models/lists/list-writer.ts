import Papa from 'papaparse';
import type { Book, ReadingDates } from '#models/book/book';
import { localDay } from '#models/book/reading-dates';

interface ExportedBook extends Book {
  collections: string[];
}

/** A cell that a spreadsheet would run, or one that looks as if it had been guarded already. */
const FORMULA = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r])/;
export const OWN_MARKS = ['Shelf Location', 'Earlier Readings'];

const day = (time: string | null): string => (time ? localDay(time) : '');
const yesOrNo = (answer: boolean): string => (answer ? 'yes' : 'no');
const period = ({ startedAt, finishedAt }: ReadingDates): string =>
  `${day(startedAt)}..${day(finishedAt)}`;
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
    // Without a hyphen, a spreadsheet takes it for a number and rounds it.
    ISBN: (book) => book.isbn13?.replace(/^.../, '$&-') ?? null,
    Publisher: (book) => book.publisher,
    Year: (book) => book.publishedYear,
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
