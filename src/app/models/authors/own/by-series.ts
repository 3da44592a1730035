import type { SeriesPlace } from '#models/book/book';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { sortedByText } from '#models/text/sorted-by-text';
import { groupSeries, type Member, seriesPath } from '#models/series/series-groups';
import { numberOrder } from '#models/series/series-number';

export interface BookGroup {
  /** Null for the books that are in no series. */
  series: { name: string; path: string } | null;
  books: { book: CatalogEntry; place?: SeriesPlace }[];
}

/** Each book stands once, in its first series. Those in none come last, in the given order. */
export function bySeries(books: readonly CatalogEntry[]): BookGroup[] {
  const inOneSeries = books.map((book) => ({ ...book, series: book.series.slice(0, 1) }));
  const groups = sortedByText(groupSeries(inOneSeries), ({ key }) => key).map(
    ({ name, members }): BookGroup => ({
      series: { name, path: seriesPath(members[0] as Member<CatalogEntry>) },
      books: sortedByText(members, ({ place }) => numberOrder(place.number)),
    }),
  );
  const others = books.filter(({ series }) => series.length === 0).map((book) => ({ book }));
  return others.length > 0 ? [...groups, { series: null, books: others }] : groups;
}

/** The groups as far as that many books reach. */
export function firstBooks(groups: readonly BookGroup[], limit: number): BookGroup[] {
  let room = limit;
  return groups.flatMap((group) => {
    const books = group.books.slice(0, room);
    room -= books.length;
    return books.length > 0 ? { ...group, books } : [];
  });
}
