import { computed, inject, Injectable } from '@angular/core';
import { sortedByText } from '#models/text/sorted-by-text';
import type { NamedBooks } from '#models/catalog/filter';
import { titleSortKey } from '#models/catalog/sort-keys';
import { membersByKey, seriesBy, seriesUnder } from '#models/series/series-groups';
import { seriesKey } from '#models/series/series-name';
import { memoized } from '#models/text/memoized';
import { Catalog } from '#services/catalog/catalog';
import { ListedSeries } from './listed-series';

const sortKeyOf = memoized((key) => titleSortKey(key, ''));

/** The library's series, worked out when they are first asked for after a change. */
@Injectable({ providedIn: 'root' })
export class LibrarySeries {
  private readonly entries = inject(Catalog).unsorted;
  private readonly members = computed(() => membersByKey(this.entries() ?? []));
  private readonly byKey = computed(() => {
    const members = this.members();
    return memoized((key) =>
      seriesUnder(key, members.get(key) ?? []).map((series) => new ListedSeries(series)),
    );
  });

  readonly isLoaded = computed(() => this.entries() !== null);
  /** By name. Empty until the library has loaded. */
  readonly all = computed(() =>
    sortedByText([...this.members().keys()], sortKeyOf).flatMap(this.byKey()),
  );

  /** Several if unrelated authors use the name. This and the others follow the library. */
  named(name: string): ListedSeries[] {
    return this.byKey()(seriesKey(name));
  }

  withBook(name: string, bookId: string): ListedSeries | undefined {
    return this.named(name).find(({ members }) => members.some(({ book }) => book.id === bookId));
  }

  /** The series that a book from elsewhere would be part of. */
  by(name: string, authors: readonly string[]): ListedSeries | undefined {
    const namesakes = this.named(name);
    const found = seriesBy(
      authors,
      namesakes.map(({ series }) => series),
    );
    return namesakes.find(({ series }) => series === found);
  }

  /** For the Library's filter. It finds a book that joins the series later, too. */
  booksOf({ name, key, note }: ListedSeries): NamedBooks {
    const ids = computed(() => {
      const namesakes = this.named(name);
      const series = namesakes.length > 1 ? this.by(name, [note]) : namesakes[0];
      return new Set(series?.members.map(({ book }) => book.id));
    });
    return { name, key, has: ({ id, series }) => series.length > 0 && ids().has(id) };
  }
}
