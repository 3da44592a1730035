import { inject, Injectable } from '@angular/core';
import {
  BLANK_BOOK,
  type Contributor,
  type Loan,
  type Quote,
  type ReadingDates,
  type SeriesPlace,
} from '#models/book/book';
import { isBlank } from '#models/book/book-change';
import { fieldOf } from '#models/book/edit-stamps';
import type { Reading } from '#models/book/reading-dates';
import { languageName } from '#models/settings/language';
import { loanNote } from '#models/loans/open-loan';
import { type Price, priceText } from '#models/loans/price';
import type { Message } from '#models/text/message';
import { Language } from '#services/settings/language';
import { EditionTexts } from '#shared/book/edition-texts';
import { ReadingTexts } from '#shared/book/reading-texts';

/** A label's key, and how a value that is not blank is written. */
type FieldText = [label: string, write?: (value: never) => string | string[]];

/** The fields of books, collections and goals in words. */
@Injectable({ providedIn: 'root' })
export class FieldTexts {
  private readonly language = inject(Language);
  private readonly edition = inject(EditionTexts);
  private readonly readings = inject(ReadingTexts);

  private readonly day = (time: string): string => this.language.day(time);
  private readonly number = (count: number): string => count.toLocaleString(this.language.locale());
  private readonly yesOrNo = (isSo: boolean): string => this.text(isSo ? 'lists.yes' : 'lists.no');

  private readonly fields: Record<string, FieldText | undefined> = {
    title: ['book.title'],
    subtitle: ['book.subtitle'],
    authors: ['book.authors'],
    isbn13: ['book.isbn'],
    publisher: ['book.publisher'],
    publishedYear: ['book.year'],
    originalYear: ['book.originalYear', (year: number) => this.edition.year(year)],
    language: ['book.language', (code: string) => languageName(code, this.language.locale())],
    pageCount: ['book.pages', this.number],
    description: ['book.description'],
    owned: ['book.owned', this.yesOrNo],
    wishlist: ['book.wishlist', this.yesOrNo],
    rating: ['book.rating', (count: number) => this.text('book.stars', { count })],
    shelfLocation: ['book.shelfLocation'],
    notes: ['book.notes'],
    sourceRef: ['compare.source'],
    series: ['book.series', ({ name, number = '' }: SeriesPlace) => `${name} ${number}`.trim()],
    format: ['book.format', (format: string) => this.text(`formats.${format}`)],
    minutes: ['book.minutes', (minutes: number) => this.edition.length(minutes)],
    contributors: ['book.contributors', (person: Contributor) => this.contributor(person)],
    reading: ['book.status', (reading: Reading) => this.reading(reading)],
    readingStatus: ['book.status', (status: string) => this.text(`status.${status}`)],
    startedAt: ['book.startedAt', this.day],
    finishedAt: ['book.finishedAt', this.day],
    stoppedAt: ['status.stopped', this.day],
    progress: [
      'compare.progress',
      (progress) => this.readings.progress({ ...BLANK_BOOK, progress }),
    ],
    earlierReadings: ['readings.earlier', (dates: ReadingDates) => this.readings.period(dates)],
    quotes: ['quotes.title', (quote: Quote) => this.quote(quote)],
    loans: ['loans.title', (loan: Loan) => this.loan(loan)],
    price: ['book.price', (price: Price) => priceText(price, this.language.locale())],
    acquiredAt: ['book.acquiredAt', this.day],
    createdAt: ['detail.added', this.day],
    collectionIds: ['collections.title'],
    covers: ['covers.title'],
    name: ['collections.name'],
    sortIndex: ['compare.order', (index: number) => this.number(index + 1)],
    books: ['year.booksColumn', this.number],
    pages: ['book.pages', this.number],
    kept: ['compare.deletion', (isKept) => this.text(isKept ? 'compare.kept' : 'compare.deleted')],
  };

  label(name: string): string {
    return this.text(this.fields[fieldOf(name)]?.[0] ?? name);
  }

  /** A line for each item of a list, and none for a blank. */
  lines(name: string, value: unknown): string[] {
    if (isBlank(value)) return [];
    const write = this.fields[fieldOf(name)]?.[1] ?? String;
    return [value].flat().flatMap((item) => write(item as never));
  }

  private text(key: string, params?: Message['params']): string {
    return this.language.text({ key, params });
  }

  private contributor({ name, role }: Contributor): string {
    return `${name} (${this.text(`roles.${role}`)})`;
  }

  private reading(reading: Reading): string[] {
    const status = this.text(`status.${reading.readingStatus}`);
    return [...new Set([status, ...this.readings.facts(reading)])];
  }

  private quote({ text, page }: Quote): string[] {
    return page === undefined ? [text] : [text, this.text('readings.atPage', { page })];
  }

  private loan(loan: Loan): string[] {
    const days = {
      'loans.since': loan.since,
      'loans.due': loan.due,
      'compare.returned': loan.returnedAt,
    };
    const dated = Object.entries(days).flatMap(([key, time]) =>
      time ? this.text(key, { day: this.day(time) }) : [],
    );
    return [this.language.text(loanNote(loan)), ...dated];
  }
}
