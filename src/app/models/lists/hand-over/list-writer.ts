import Papa from 'papaparse';
import type { Book, Loan } from '#models/book/book';
import { openLoan } from '#models/loans/open-loan';
import { amountText } from '#models/loans/price';
import {
  day,
  FORMULA,
  joinItems,
  loanItem,
  periodItem,
  quoteItem,
  seriesItem,
} from '../cells/own-notation';
import type { ExportedBook, PrivatePart, Writer } from './writer';

/** Gives a number the decimal mark of the file. */
type Decimal = (number: string | undefined) => string | null;
type Column = (book: ExportedBook, decimal: Decimal) => string | number | null;

const yesOrNo = (answer: boolean): string => (answer ? 'yes' : 'no');

function personOf(book: Book, direction: Loan['direction']): string | null {
  const loan = openLoan(book);
  return loan?.direction === direction ? loan.person : null;
}

function earlierLoans(book: Book): Loan[] {
  const open = openLoan(book);
  return book.loans?.filter((loan) => loan !== open) ?? [];
}

const COLUMNS: Record<string, Column> = {
  Title: (book) => book.title,
  Subtitle: (book) => book.subtitle,
  Authors: (book) => joinItems(book.authors),
  Contributors: ({ contributors = [] }) =>
    joinItems(contributors.map(({ name, role }) => `${name} (${role})`)),
  Series: ({ series = [] }) => joinItems(series.map(seriesItem)),
  // Without a hyphen, a spreadsheet takes it for a number and rounds it.
  ISBN: (book) => book.isbn13?.replace(/^.../, '$&-') ?? null,
  Publisher: (book) => book.publisher,
  Year: (book) => book.publishedYear,
  'Original Year': (book) => book.originalYear?.toString() ?? null,
  Language: (book) => book.language,
  Pages: (book) => book.pageCount,
  Format: (book) => book.format ?? null,
  'Length in Minutes': (book) => book.minutes ?? null,
  Owned: (book) => yesOrNo(book.owned),
  Wishlist: (book) => yesOrNo(book.wishlist),
  Status: (book) => book.readingStatus,
  Rating: (book, decimal) => decimal(book.rating?.toString()),
  'Shelf Location': (book) => book.shelfLocation,
  Collections: (book) => joinItems(book.collections),
  'Date Started': (book) => day(book.startedAt),
  'Date Finished': (book) => day(book.finishedAt),
  'Date Stopped': (book) => day(book.stoppedAt),
  'Current Page': ({ progress }) => (progress && 'page' in progress ? progress.page : null),
  'Percent Read': ({ progress }, decimal) =>
    progress && 'percent' in progress ? decimal(String(progress.percent)) : null,
  'Earlier Readings': (book) => joinItems(book.earlierReadings.map(periodItem)),
  'Date Added': (book) => day(book.createdAt),
  'Date Acquired': (book) => day(book.acquiredAt),
  Price: ({ price }, decimal) => decimal(price && amountText(price, 'en')),
  Currency: (book) => book.price?.currency ?? null,
  'Lent To': (book) => personOf(book, 'lent'),
  'Borrowed From': (book) => personOf(book, 'borrowed'),
  'Date Loaned': (book) => day(openLoan(book)?.since),
  'Date Due': (book) => day(openLoan(book)?.due),
  'Earlier Loans': (book) => joinItems(earlierLoans(book).map(loanItem)),
  Description: (book) => book.description,
  Quotes: ({ quotes = [] }) => joinItems(quotes.map(quoteItem)),
  Notes: (book) => book.notes,
};

const PRIVATE_COLUMNS: Record<string, PrivatePart> = {
  'Shelf Location': 'shelves',
  Price: 'prices',
  Currency: 'prices',
  'Lent To': 'loans',
  'Borrowed From': 'loans',
  'Date Loaned': 'loans',
  'Date Due': 'loans',
  'Earlier Loans': 'loans',
  Quotes: 'quotes',
  Notes: 'notes',
};

/** Writes CSV as the spreadsheets of a locale expect it: with decimal commas go semicolons. */
export class ListWriter implements Writer {
  private readonly columns;
  private readonly decimalMark;

  constructor(locale: string, parts: readonly PrivatePart[]) {
    this.columns = Object.entries(COLUMNS).filter(([name]) => {
      const part = PRIVATE_COLUMNS[name];
      return !part || parts.includes(part);
    });
    this.decimalMark = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
  }

  /** Without the byte-order mark, Excel garbles accents. */
  header(): string {
    return `\ufeff${this.lines([this.columns.map(([name]) => name)])}`;
  }

  rows(books: readonly ExportedBook[]): string {
    const decimal: Decimal = (number) => number?.replace('.', this.decimalMark) ?? null;
    return this.lines(books.map((book) => this.columns.map(([, cell]) => cell(book, decimal))));
  }

  footer(): string {
    return '';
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
