import { computed, inject, Injectable } from '@angular/core';
import { type CountedBook, type Finish } from '#models/reading/year/finishes';
import { hoursIn, minutesOf, pagesOf, type Span, type Sums } from '#models/reading/year/sums';
import { Language } from '#services/settings/language';

interface Measure {
  amountOf: (sums: Sums) => number;
  isFedBy: (book: CountedBook) => unknown;
  /** Translation keys: under a large number, over a column, and with the number in a line. */
  unit: string;
  column: string;
  counted: string;
}

const MEASURES: Measure[] = [
  {
    amountOf: ({ books }) => books,
    isFedBy: () => true,
    unit: 'year.books',
    column: 'year.booksColumn',
    counted: 'library.count',
  },
  {
    amountOf: ({ pages }) => pages,
    isFedBy: pagesOf,
    unit: 'year.pages',
    column: 'book.pages',
    counted: 'library.pages',
  },
  {
    amountOf: ({ minutes }) => hoursIn(minutes),
    isFedBy: minutesOf,
    unit: 'year.hours',
    column: 'year.hoursColumn',
    counted: 'year.hourCount',
  },
];

export interface Total {
  amount: string;
  unit: string;
  /** The readings that add to it. */
  finishes: () => Finish[];
}

/** Puts the figures into words, for the screen and for the picture. */
@Injectable({ providedIn: 'root' })
export class Wording {
  private readonly language = inject(Language);
  private readonly numbers = computed(() => new Intl.NumberFormat(this.language.current()));
  private readonly months = computed(() => ({
    long: new Intl.DateTimeFormat(this.language.locale(), { month: 'long' }),
    short: new Intl.DateTimeFormat(this.language.locale(), { month: 'short' }),
  }));

  number(value: number): string {
    return this.numbers().format(value);
  }

  /** A reader who hears no books is shown no hours. */
  measuresOf(sums: Sums): Measure[] {
    return MEASURES.filter(({ amountOf }) => amountOf(sums) > 0);
  }

  totalsOf(sums: Sums): Total[] {
    return this.measuresOf(sums).map(({ amountOf, isFedBy, unit }) => ({
      amount: this.number(amountOf(sums)),
      unit: this.language.text({ key: unit, params: { count: amountOf(sums) } }),
      finishes: () => sums.finishes.filter(({ book }) => isFedBy(book)),
    }));
  }

  /** Such as "3 books" and "912 pages". */
  amountsOf(sums: Sums): string[] {
    return this.measuresOf(sums).map(({ amountOf, counted }) =>
      this.language.text({ key: counted, params: { count: amountOf(sums) } }),
    );
  }

  period(span: Span, at: number | null, month: 'long' | 'short'): string {
    if (at === null) return this.language.text(span === 'all' ? 'year.noDate' : 'year.noMonth');
    return span === 'all' ? String(at) : this.months()[month].format(new Date(span, at));
  }
}
