import { mainAuthor, type Series } from '#models/series/series-groups';
import { seriesKey } from '#models/series/series-name';
import { memoized } from '#models/text/memoized';
import type { CatalogEntry } from '../catalog-entry';
import type { NamedBooks } from '../filter';
import { titleSortKey } from '../sort-keys';
import { type NamedCount, sortedByText } from './named-count';

export interface SeriesCount extends NamedCount {
  series: Series<CatalogEntry>;
}

const sortKeyOf = memoized((key) => titleSortKey(key, ''));

/** By name. The author, as the note, tells two series of one name apart. */
export function countSeries(all: readonly Series<CatalogEntry>[]): SeriesCount[] {
  const counts = all.map((series) => {
    const { key, name, members } = series;
    const note = mainAuthor(series);
    return { key: `${key}\n${note}`, name, count: members.length, note, series };
  });
  return sortedByText(counts, ({ series, note }) => `${sortKeyOf(series.key)}\n${note}`);
}

/** A book that joins the series later passes too. */
export function booksInSeries(key: string, all: readonly SeriesCount[]): NamedBooks {
  const { name, series } = all.find((one) => one.key === key) as SeriesCount;
  const namesakes = all.filter((one) => one.series.key === series.key && one.key !== key);
  const theirIds = new Set(namesakes.flatMap((one) => one.series.members.map(({ book }) => book.id)));
  const has = (entry: CatalogEntry): boolean =>
    entry.series.some((place) => seriesKey(place.name) === series.key) && !theirIds.has(entry.id);
  return { name, key, has };
}
