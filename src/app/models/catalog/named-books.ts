import { mainAuthor, type Series, type SeriesBook } from '#models/series/series-groups';
import { seriesKey } from '#models/series/series-name';
import { memoized } from '#models/text/memoized';
import { personKey } from '#models/text/same-person';
import { fold } from '#models/text/text';
import type { NamedBooks } from './filter';

/** Equal for the spellings of one author: in either order, and with any case, accents and dots. */
export const authorKeyOf = memoized(personKey);

/** Equal for names that differ only in case, accents, punctuation and spacing. */
export const publisherKeyOf = memoized((name) => fold(name).replaceAll(' ', '') || name);

/** Those written with others too. */
export function booksByAuthor(name: string): NamedBooks {
  const key = authorKeyOf(name);
  return { name, key, has: ({ authors }) => authors.some((one) => authorKeyOf(one) === key) };
}

export function booksByPublisher(name: string): NamedBooks {
  const key = publisherKeyOf(name);
  return { name, key, has: ({ publisher }) => !!publisher && publisherKeyOf(publisher) === key };
}

/** Tells apart the series that go by one name. */
export function seriesIdentity(series: Series<SeriesBook>): string {
  return `${series.key}/${mainAuthor(series)}`;
}

/** Another author's series of that name stays out, and a later volume by its own authors joins. */
export function booksInSeries(series: Series<SeriesBook>): NamedBooks {
  const ids = new Set(series.members.map(({ book }) => book.id));
  const authors = new Set(series.members.flatMap(({ book }) => book.authors));
  return {
    name: series.name,
    key: seriesIdentity(series),
    has: (entry) =>
      entry.series.some(({ name }) => seriesKey(name) === series.key) &&
      (ids.has(entry.id) || entry.authors.some((author) => authors.has(author))),
  };
}
