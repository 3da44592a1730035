import type { Book } from '#models/book/book';
import { loanNote, openLoan } from '#models/loans/open-loan';
import { priceText } from '#models/loans/price';
import { Totals } from '#models/loans/totals';
import { bareText, byPage } from '#models/reading/quotes';
import { placeLine } from '#models/series/series-number';
import type { PrivatePart, Wording } from './writer';

/** A book in words. What it lacks, or what is private and was not asked for, is empty. */
export interface BookLines {
  series: string;
  isbn: string;
  price: string;
  shelf: string;
  loan: string;
  notes: string;
  quotes: string[];
}

/** Puts books into words for people to read, and keeps the totals of those that it has seen. */
export class BookDescriber {
  private readonly totals = new Totals();

  constructor(
    private readonly wording: Wording,
    private readonly parts: readonly PrivatePart[],
  ) {}

  describe(book: Book): BookLines {
    const { locale, text } = this.wording;
    const shows = (part: PrivatePart): boolean => this.parts.includes(part);
    const price = shows('prices') ? book.price : undefined;
    const shelf = shows('shelves') ? book.shelfLocation : null;
    const loan = shows('loans') ? openLoan(book) : undefined;
    const quotes = shows('quotes') ? byPage(book.quotes) : [];
    this.totals.add(price);
    return {
      series: book.series?.map(placeLine).join(', ') ?? '',
      isbn: book.isbn13 ? `ISBN ${book.isbn13}` : '',
      price: price ? priceText(price, locale) : '',
      shelf: shelf ? text({ key: 'handOver.onShelf', params: { shelf } }) : '',
      loan: loan ? text(loanNote(loan)) : '',
      notes: (shows('notes') && book.notes?.trim()) || '',
      quotes: quotes.map((quote) => {
        const key = quote.page === undefined ? 'handOver.quote' : 'handOver.quoteOnPage';
        return text({ key, params: { quote: bareText(quote), page: String(quote.page) } });
      }),
    };
  }

  /** One line for each currency, and one for the books without a price. None without any price. */
  totalLines(): string[] {
    const { locale, text } = this.wording;
    const lines = this.totals
      .list()
      .map(({ count, ...total }) =>
        text({ key: 'handOver.total', params: { total: priceText(total, locale), count } }),
      );
    const count = this.totals.unpriced;
    if (lines.length === 0 || count === 0) return lines;
    return [...lines, text({ key: 'prices.unpriced', params: { count } })];
  }
}
