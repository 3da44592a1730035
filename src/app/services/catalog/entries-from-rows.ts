import { type CatalogEntry, toCatalogEntry } from '#models/catalog/catalog-entry';
import { batches } from '#models/storage/batches';
import { allBooks, readBooks, type Reader, ROWS_AT_ONCE } from '#services/storage/row-reads';

// This brings the schemas with it, so it loads only when the cache lacks something.

/** Null for a book that is gone, or cannot be read. */
export type EntryChanges = Map<string, CatalogEntry | null>;

export async function readEntries(read: Reader, ids: readonly string[]): Promise<EntryChanges> {
  const entries: EntryChanges = new Map(ids.map((id) => [id, null]));
  for (const batch of batches(ids, ROWS_AT_ONCE)) {
    for (const { book, collectionIds } of await read((db) => readBooks(db, batch))) {
      entries.set(book.id, toCatalogEntry(book, collectionIds));
    }
  }
  return entries;
}

export async function readAllEntries(read: Reader): Promise<CatalogEntry[]> {
  const entries: CatalogEntry[] = [];
  for await (const { records } of allBooks(read)) {
    entries.push(...records.map(({ book, collectionIds }) => toCatalogEntry(book, collectionIds)));
  }
  return entries;
}
