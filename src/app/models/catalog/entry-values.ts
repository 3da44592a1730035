import type { Format } from '#models/book/book';
import { instantOf } from '#models/book/reading-dates';
import type { UiLanguage } from '#models/settings/language';
import type { SortKey } from '#models/settings/settings';
import type { CatalogEntry } from './catalog-entry';

// The start needs these, but not the rules that make an entry.

/** About what a narrator needs. */
const MINUTES_PER_PAGE = 2;

/** In pages. An audiobook stands among the books that would take as long to read aloud. */
function lengthOf({ pages, minutes }: CatalogEntry): number | null {
  return pages ?? (minutes === null ? null : Math.ceil(minutes / MINUTES_PER_PAGE));
}

/** It is not cached, since a month or a year begins in the time zone where the reader is now. */
export function lastFinish({ finishes }: CatalogEntry): number | null {
  const last = finishes.at(-1);
  return last ? instantOf(last) : null;
}

export function sortValue(
  entry: CatalogEntry,
  sortKey: SortKey,
  language: UiLanguage,
): string | number | null {
  if (sortKey === 'title') return entry.titleKeyIn?.[language] ?? entry.titleKey;
  if (sortKey === 'finished') return lastFinish(entry);
  if (sortKey === 'length') return lengthOf(entry);
  return sortKey === 'author' ? entry.authorKey : entry[sortKey];
}

export function authorLine(authors: readonly string[]): string {
  return authors.join(authors.some((name) => name.includes(',')) ? '; ' : ', ');
}

export function isDigital({ format }: { format?: Format | null }): boolean {
  return format === 'ebook' || format === 'audiobook';
}
