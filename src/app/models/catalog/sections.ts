import type { UiLanguage } from '#models/settings/language';
import type { SortKey } from '#models/settings/settings';
import { type CatalogEntry, sortValue } from './catalog-entry';

/** A run of books that were finished in one year, or that have no finish. */
export interface YearSection {
  year: number | null;
  start: number;
  count: number;
}

/** For entries that are sorted by their finish, in either direction. */
export function yearSections(entries: readonly CatalogEntry[]): YearSection[] {
  const yearAt = (index: number): number | null => {
    const finished = entries[index]?.finished ?? null;
    return finished === null ? null : new Date(finished).getFullYear();
  };
  const sections: YearSection[] = [];
  for (let start = 0; start < entries.length;) {
    const year = yearAt(start);
    let [low, high] = [start + 1, entries.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      [low, high] = yearAt(middle) === year ? [middle + 1, high] : [low, middle];
    }
    sections.push({ year, start, count: low - start });
    start = low;
  }
  return sections;
}

/** The letter, year or rating under which a book stands in an order. */
export function indexLabel(entry: CatalogEntry, sortKey: SortKey, language: UiLanguage): string {
  const value = sortValue(entry, sortKey, language);
  if (value === null) return '–';
  if (typeof value === 'string') return value.match(/^\p{L}/u)?.[0].toUpperCase() ?? '#';
  if (sortKey === 'rating') return `${value.toLocaleString(language)} ★`;
  return String(sortKey === 'year' ? value : new Date(value).getFullYear());
}
