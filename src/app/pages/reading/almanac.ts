import { computed, inject, Injectable } from '@angular/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { FACETS } from '#models/catalog/counts/facets';
import { type Finish, finishesByYear, latestBooks } from '#models/reading/year/finishes';
import {
  finishesIn,
  type Group,
  longestBook,
  periodsOf,
  ranked,
  type Span,
  sumsOf,
  yearsIn,
} from '#models/reading/year/sums';
import { Catalog } from '#services/catalog/catalog';
import { LibraryVisits } from '#services/catalog/library-visits';
import { Goals } from '#services/reading/goals';
import { YearPlace } from '#services/reading/year-place';
import { Language } from '#services/settings/language';

const TOP_AUTHORS = 5;

/** The figures of the year that is open. */
@Injectable()
export class Almanac {
  private readonly entries = inject(Catalog).unsorted;
  private readonly goals = inject(Goals).all;
  private readonly place = inject(YearPlace);
  private readonly visits = inject(LibraryVisits);
  private readonly language = inject(Language);
  private readonly byYear = computed(() => finishesByYear(this.entries() ?? []));
  /** Those with a finished reading or a goal. */
  private readonly filledYears = computed(() => [
    ...yearsIn(this.byYear()),
    ...(this.goals() ?? []).map(({ year }) => year),
  ]);

  readonly thisYear = new Date().getFullYear();
  readonly isLoaded = computed(() => Boolean(this.entries() && this.goals()));
  /** The latest first. */
  readonly years = computed(() => {
    const known = [this.thisYear, this.span(), ...this.filledYears()];
    return [...new Set(known)].filter((span) => span !== 'all').sort((a, b) => b - a);
  });
  /** At first, the latest year that has something to show. */
  readonly span = computed((): Span => {
    const past = this.filledYears().filter((year) => year <= this.thisYear);
    const withoutAny = this.undated().length > 0 ? 'all' : this.thisYear;
    return this.place.span() ?? (past.length > 0 ? Math.max(...past) : withoutAny);
  });
  readonly name = computed(() =>
    this.span() === 'all' ? this.language.text('year.allTime') : String(this.span()),
  );
  readonly goal = computed(() => this.goals()?.find(({ year }) => year === this.span()));
  readonly undated = computed(() => this.byYear().get(null) ?? []);
  readonly finishes = computed(() => finishesIn(this.byYear(), this.span()));
  readonly sums = computed(() => sumsOf(this.finishes()));
  readonly periods = computed(() => periodsOf(this.byYear(), this.span()));
  readonly authors = computed(() => this.rankedBy('author').slice(0, TOP_AUTHORS));
  readonly longest = computed(() => longestBook(this.finishes()));
  readonly books = computed(() => latestBooks(this.finishes()));

  choose(span: Span): void {
    this.place.span.set(span);
  }

  rankedBy(kind: 'author' | 'format' | 'language'): Group<string, CatalogEntry>[] {
    return ranked(this.finishes(), FACETS[kind].namesOf, FACETS[kind].keyOf);
  }

  /** Shows the books of a figure in the Library, under the year and that name. */
  open(finishes: readonly Finish[], figure?: string): void {
    this.openAs(figure ? `${this.name()} · ${figure}` : this.name(), finishes);
  }

  openAs(name: string, finishes: readonly Finish[]): void {
    const ids = new Set(finishes.map(({ book }) => book.id));
    this.place.leave(this.span());
    // Looking up an id is the slow part, and most books were never finished.
    const has = (book: CatalogEntry): boolean => book.finishes.length > 0 && ids.has(book.id);
    this.visits.open({ figure: { name, key: crypto.randomUUID(), has } });
  }
}
