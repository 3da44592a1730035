import { fold } from '#models/text/text';
import type { CatalogEntry } from './catalog-entry';
import { isDigital } from './entry-values';
import { byShelf, type EntryTest } from './search/search';

export interface Shelf {
  name: string;
  count: number;
}

/** Equal for names that differ only in case and spacing. "1 12" is still not "11 2". */
export function shelfKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/(?<![\d\s])\s+|\s+(?![\d\s])|^\s+/g, '')
    .replace(/\s+/g, ' ');
}

/** E-books and audiobooks need none. */
export function lacksShelf(entry: CatalogEntry): boolean {
  return entry.owned && !entry.shelfLocation && !isDigital(entry);
}

/** The empty name finds the books that lack a shelf. */
export function shelfTest(name: string): EntryTest {
  if (!name) return lacksShelf;
  const key = shelfKey(name);
  return byShelf((other) => shelfKey(other) === key);
}

/** Of the names that a shelf has had, oldest first, the one that its books have now. */
export function presentName(
  names: readonly string[],
  entries: readonly CatalogEntry[],
): string | undefined {
  const isInUse = (name: string): boolean => entries.some((entry) => entry.shelfLocation === name);
  return names.find(isInUse) ?? names.at(-1);
}

/** Each value with how often it comes, the commonest first. */
export function byFrequency(
  entries: readonly CatalogEntry[],
  valueOf: (entry: CatalogEntry) => string | null | undefined,
): [value: string, count: number][] {
  const counts = new Map<string, number>();
  for (const entry of entries) {
    const value = valueOf(entry);
    if (value) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a);
}

/** In natural order, each under its commonest spelling. */
export function shelvesOf(entries: readonly CatalogEntry[], locale: string): Shelf[] {
  const shelves = new Map<string, Shelf>();
  for (const [name, count] of byFrequency(entries, (entry) => entry.shelfLocation)) {
    const shelf = shelves.get(shelfKey(name)) ?? { name, count: 0 };
    shelves.set(shelfKey(name), { ...shelf, count: shelf.count + count });
  }
  const collator = new Intl.Collator(locale, { numeric: true });
  return [...shelves.values()].sort((a, b) => collator.compare(a.name, b.name));
}

/** The shelf of exactly that name, else those whose words begin with the typed ones. */
export function shelvesNamed(query: string, shelves: readonly Shelf[]): Shelf[] {
  const exact = shelves.filter(({ name }) => shelfKey(fold(name)) === shelfKey(fold(query)));
  if (exact.length > 0 || fold(query).length < 3) return exact;
  const typed = fold(query).split(' ');
  return shelves.filter(({ name }) => typed.every((word) => ` ${fold(name)}`.includes(` ${word}`)));
}
