import type { UiLanguage } from '#models/settings/language';
import type { SortKey } from '#models/settings/settings';
import type { CatalogEntry } from './catalog-entry';
import { lastFinish, sortValue } from './entry-values';
import { endOfRun } from './order';

/** A run of books under one heading. Those that lack the sort's value have no label. */
export interface Section {
  label: string | null;
  start: number;
  count: number;
}

type LabelOf = (entry: CatalogEntry) => string | null;

/** Signs sort before and after the letters, and only those before them lie together. */
function initialOf(key: string): string {
  const [first = ''] = key;
  return first < 'a' ? '#' : first.toUpperCase();
}

/** The sorts that have headings. Books with one label must lie together in them. */
export const SECTION_LABELS: Partial<Record<SortKey, LabelOf>> = {
  author: ({ authorKey }) => authorKey && initialOf(authorKey),
  finished: (entry) => {
    const time = lastFinish(entry);
    return time === null ? null : String(new Date(time).getFullYear());
  },
};

/** For entries that are sorted, in either direction. */
export function sectionsOf(entries: readonly CatalogEntry[], labelOf: LabelOf): Section[] {
  const sections: Section[] = [];
  for (let start = 0; start < entries.length;) {
    const label = labelOf(entries[start] as CatalogEntry);
    const end = endOfRun(entries, start, (entry) => labelOf(entry) === label);
    sections.push({ label, start, count: end - start });
    start = end;
  }
  return sections;
}

/** The letter, year, rating or length under which a book stands in an order. */
export function indexLabel(entry: CatalogEntry, sortKey: SortKey, language: UiLanguage): string {
  const value = sortValue(entry, sortKey, language);
  if (value === null) return '–';
  if (typeof value === 'string') return initialOf(value);
  if (sortKey === 'rating') return `${value.toLocaleString(language)} ★`;
  return String(sortKey === 'year' || sortKey === 'length' ? value : new Date(value).getFullYear());
}
