import type { Member } from '#models/series/series-groups';
import { addToGroup } from '#models/storage/groups';
import type { CatalogEntry } from '../catalog-entry';
import type { Filter, NamedBooks } from '../filter';
import { lacksShelf, shelfKey, shelvesOf } from '../shelves';
import { type FacetKind, FACETS } from './facets';
import { NameCounter } from './name-counter';
import { mostFirst, type NamedCount } from './named-count';

type Entries = readonly CatalogEntry[];

/** A value for one part of the filter, with the number of books that it would show. */
export interface FilterOption extends NamedCount {
  filter: () => Filter;
  isChosen: (filter: Filter) => boolean;
}

/** The commonest come first, and of decades the latest. */
export function optionsFor(kind: FacetKind, books: Entries): FilterOption[] {
  const facet = FACETS[kind];
  const counts = new NameCounter(facet).list(books);
  return (kind === 'decade' ? counts.toReversed() : mostFirst(counts)).map(
    ({ key, name, count }) => ({
      key,
      name,
      count,
      filter: () => facet.filterFor({ key, name, count }),
      isChosen: ({ [kind]: value }) =>
        (typeof value === 'object' ? value.key : value?.toString()) === key,
    }),
  );
}

/** The empty name, for the books that lack a shelf, comes first. */
export function shelfOptions(books: Entries, locale: string): FilterOption[] {
  const lacking = { name: '', count: books.filter(lacksShelf).length };
  return [lacking, ...shelvesOf(books, locale)]
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => ({
      key: shelfKey(name),
      name,
      count,
      filter: () => ({ shelf: name }),
      isChosen: ({ shelf }) => shelf !== undefined && shelfKey(shelf) === shelfKey(name),
    }));
}

/** It takes the whole library's series, since a few of their books might be grouped otherwise. */
export function seriesOptions<Listed extends NamedCount & { members: Member<CatalogEntry>[] }>(
  all: readonly Listed[],
  books: Entries,
  booksOf: (series: Listed) => NamedBooks,
): FilterOption[] {
  const shown = new Set(books);
  const byName = new Map<string, Listed[]>();
  for (const series of all) addToGroup(byName, series.name, series);
  const options = all.map((series): FilterOption => {
    const { key, name, note, members } = series;
    return {
      key,
      name,
      note: byName.get(name)?.length === 1 ? undefined : note,
      count: members.filter(({ book }) => shown.has(book)).length,
      filter: () => ({ series: booksOf(series) }),
      isChosen: (filter) => filter.series?.key === key,
    };
  });
  return mostFirst(options.filter(({ count }) => count > 0));
}
