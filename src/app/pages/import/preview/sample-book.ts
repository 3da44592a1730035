import { Component, computed, inject, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { CONTRIBUTOR_ROLES } from '#models/book/book';
import { lengthText } from '#models/book/words/length';
import type { ListedBook } from '#models/lists/row-reader';
import { openLoan } from '#models/loans/open-loan';
import { priceText } from '#models/loans/price';
import { placeLine } from '#models/series/series-number';
import { languageName } from '#models/settings/language';
import { clip } from '#models/text/text';
import { Language } from '#services/settings/language';
import { ReadingTexts } from '#shared/book/reading-texts';
import { ROLE_LABELS } from './role-labels';

type Fact = [label: string, value: string | number | false | null | undefined];

const LONGEST_VALUE = 120;

/** Each field of one new book, so that a column that was misread shows. */
@Component({
  selector: 'app-sample-book',
  imports: [TranslatePipe],
  template: `
    <h3 class="label">{{ 'lists.sample' | translate }}</h3>
    <dl>
      @for (fact of facts(); track fact.label) {
        <dt>{{ fact.label | translate }}</dt>
        <dd>{{ fact.value }}</dd>
      }
    </dl>
  `,
  styles: `
    h3 {
      font-family: inherit;
    }
    dl {
      display: grid;
      grid-template-columns: fit-content(45%) minmax(0, 1fr);
      align-items: baseline;
      gap: 4px 14px;
      margin: 0;
      font-size: 0.875rem;
      overflow-wrap: anywhere;
    }
    dt {
      color: var(--ink-soft);
    }
    dd {
      margin: 0;
      font-family: var(--serif);
    }
  `,
})
export class SampleBook {
  private readonly language = inject(Language);
  private readonly readingTexts = inject(ReadingTexts);

  readonly book = input.required<ListedBook>();

  protected readonly facts = computed(() =>
    [...this.editionFacts(), ...this.readerFacts(), ...this.copyFacts()].flatMap(
      ([label, value]) => (value ? { label, value: clip(String(value), LONGEST_VALUE) } : []),
    ),
  );

  private editionFacts(): Fact[] {
    const { contributors = [], series = [], ...book } = this.book().fields;
    const locale = this.language.locale();
    return [
      [ROLE_LABELS.title, book.title],
      [ROLE_LABELS.subtitle, book.subtitle],
      [ROLE_LABELS.authors, book.authors.join(' · ')],
      ...CONTRIBUTOR_ROLES.map((role): Fact => {
        const people = contributors.filter((person) => person.role === role);
        return [ROLE_LABELS[role], people.map(({ name }) => name).join(' · ')];
      }),
      [ROLE_LABELS.series, series.map(placeLine).join(' · ')],
      [ROLE_LABELS.isbn, book.isbn13],
      [ROLE_LABELS.publisher, book.publisher],
      [ROLE_LABELS.year, book.publishedYear],
      [ROLE_LABELS.originalYear, book.originalYear],
      [ROLE_LABELS.language, book.language && languageName(book.language, locale)],
      [ROLE_LABELS.pages, book.pageCount?.toLocaleString(locale)],
      [ROLE_LABELS.format, book.format && this.language.text(`formats.${book.format}`)],
      [ROLE_LABELS.minutes, book.minutes && lengthText(book.minutes)],
      [ROLE_LABELS.description, book.description],
    ];
  }

  private readerFacts(): Fact[] {
    const { fields: book, addedAt, collections } = this.book();
    const { language } = this;
    const { progress, quotes = [] } = book;
    const day = (time?: string | null): string | null => (time ? language.day(time) : null);
    const stars = { key: 'book.stars', params: { count: book.rating ?? 0 } };
    const periods = book.earlierReadings.map((reading) => this.readingTexts.period(reading));
    return [
      [ROLE_LABELS.status, language.text(`status.${book.readingStatus}`)],
      [ROLE_LABELS.rating, book.rating !== null && language.text(stars)],
      [ROLE_LABELS.startedAt, day(book.startedAt)],
      [ROLE_LABELS.finishedAt, day(book.finishedAt)],
      [ROLE_LABELS.stoppedAt, day(book.stoppedAt)],
      [ROLE_LABELS.currentPage, progress && 'page' in progress && progress.page],
      [ROLE_LABELS.percentRead, progress && 'percent' in progress && progress.percent],
      ['lists.earlierReadings', periods.join(' · ')],
      [ROLE_LABELS.addedAt, day(addedAt)],
      [ROLE_LABELS.owned, language.text(book.owned ? 'lists.yes' : 'lists.no')],
      [ROLE_LABELS.wishlist, book.wishlist && language.text('lists.yes')],
      [ROLE_LABELS.shelf, book.shelfLocation],
      [ROLE_LABELS.collections, collections.join(' · ')],
      [ROLE_LABELS.quotes, quotes.map(({ text }) => text).join(' · ')],
      [ROLE_LABELS.notes, book.notes],
    ];
  }

  private copyFacts(): Fact[] {
    const { acquiredAt, price, loans } = this.book().fields;
    const { language } = this;
    const loan = openLoan({ loans });
    const isLent = loan?.direction === 'lent';
    return [
      [ROLE_LABELS.acquiredAt, acquiredAt && language.day(acquiredAt)],
      [ROLE_LABELS.price, price && priceText(price, language.locale())],
      [isLent ? ROLE_LABELS.lentTo : ROLE_LABELS.borrowedFrom, loan?.person],
      [isLent ? ROLE_LABELS.lentAt : ROLE_LABELS.borrowedAt, loan && language.day(loan.since)],
      [ROLE_LABELS.dueAt, loan?.due && language.day(loan.due)],
    ];
  }
}
