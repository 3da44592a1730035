import type { CatalogEntry } from '#models/catalog/catalog-entry';

/** By id, the count and the first book of each collection that has any. */
export type Contents = ReadonlyMap<string, { count: number; first: CatalogEntry }>;

export function contentsOf(entries: readonly CatalogEntry[]): Contents {
  const contents = new Map<string, { count: number; first: CatalogEntry }>();
  for (const entry of entries) {
    for (const id of entry.collectionIds) {
      const known = contents.get(id);
      if (known) known.count++;
      else contents.set(id, { count: 1, first: entry });
    }
  }
  return contents;
}
