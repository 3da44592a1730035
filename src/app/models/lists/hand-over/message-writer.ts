import { fullTitle } from '#models/authors/same-book/title-parts';
import type { Book } from '#models/book/book';
import { authorLine } from '#models/catalog/entry-values';
import type { BookDescriber } from './book-lines';
import type { Writer } from './writer';

/** Plain text for a message: a few short lines for each book, and an empty one between two. */
export class MessageWriter implements Writer {
  constructor(
    private readonly describer: BookDescriber,
    private readonly heading: string,
  ) {}

  header(): string {
    return `${this.heading}\n`;
  }

  rows(books: readonly Book[]): string {
    return books.map((book) => `\n${this.linesOf(book).filter(Boolean).join('\n')}\n`).join('');
  }

  footer(): string {
    const totals = this.describer.totalLines();
    return totals.length > 0 ? `\n${totals.join('\n')}\n` : '';
  }

  private linesOf(book: Book): string[] {
    const { series, isbn, price, shelf, loan, notes, quotes } = this.describer.describe(book);
    const names = [fullTitle(book), authorLine(book.authors)].filter(Boolean).join(' – ');
    const copy = [price, shelf, loan].filter(Boolean).join(' · ');
    return [names, series, isbn, copy, notes, ...quotes];
  }
}
