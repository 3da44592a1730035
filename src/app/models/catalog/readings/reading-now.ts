import type { CatalogEntry } from '../catalog-entry';
import { compareValues } from '../order';

const MOST_IN_ROW = 12;

export interface ReadingNow {
  /** Those begun last come first. */
  latest: CatalogEntry[];
  /** All that are being read, which may be more. */
  count: number;
}

function byLatestStart(a: CatalogEntry, b: CatalogEntry): number {
  return compareValues(b.readingSince, a.readingSince) || compareValues(a.id, b.id);
}

/** A list that was imported may have thousands, so only the latest are ever sorted. */
export function readingNow(entries: readonly CatalogEntry[]): ReadingNow {
  const reading = entries.filter(({ readingSince }) => readingSince !== null);
  let latest: CatalogEntry[] = [];
  for (const entry of reading) {
    const last = latest[MOST_IN_ROW - 1];
    if (last && byLatestStart(last, entry) < 0) continue;
    latest = [...latest, entry].sort(byLatestStart).slice(0, MOST_IN_ROW);
  }
  return { latest, count: reading.length };
}
