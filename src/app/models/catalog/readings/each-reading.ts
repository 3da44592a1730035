import type { Sort } from '#models/settings/settings';
import type { CatalogEntry } from '../catalog-entry';
import { lastFinish } from '../entry-values';
import { endOfRun } from '../order';

/** The book as it stood after each dated reading but its last. */
function earlierSelves(entry: CatalogEntry): CatalogEntry[] {
  const dated = entry.finishes.slice(0, -1).filter(Boolean);
  return dated.map((finish) => ({ ...entry, finishes: [finish] }));
}

/**
 * Takes books that are sorted by their last finish, and stands each at its earlier finishes too.
 * A year then holds as many as the reading year counts.
 */
export function onceForEachReading(
  entries: readonly CatalogEntry[],
  sortDir: Sort['sortDir'],
): readonly CatalogEntry[] {
  const sign = sortDir === 'asc' ? 1 : -1;
  const rankOf = (entry: CatalogEntry): number => sign * (lastFinish(entry) ?? sign * Infinity);
  const earlier = entries
    .filter(({ finishes }) => finishes.length > 1)
    .flatMap(earlierSelves)
    .map((entry) => ({ entry, rank: rankOf(entry) }))
    .sort((a, b) => a.rank - b.rank);
  if (earlier.length === 0) return entries;
  const merged: CatalogEntry[] = [];
  let next = 0;
  for (const { entry, rank } of earlier) {
    const end = endOfRun(entries, next, (other) => rankOf(other) <= rank);
    while (next < end) merged.push(entries[next++] as CatalogEntry);
    merged.push(entry);
  }
  return merged.concat(entries.slice(next));
}
