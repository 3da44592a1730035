import type { Dexie, Table } from 'dexie';
import type { BookCollection, Collection } from '#models/book/collection';
import type { BookRow } from '#models/book/standing';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { TextPack } from '#models/catalog/pack';
import type { StandingPack } from '#models/catalog/standing-pack';
import type { Cover } from '#models/covers/cover';
import type { LibraryInfo } from '#models/storage/library-info';
import { FORMAT_VERSION } from '#models/storage/migrations';
import type { ListKind, RecordOf } from '#models/storage/record-kinds';
import { Problem } from '#models/failures/problem';
import { newConnection } from './connection';

export interface SavedScreen {
  stamp: string;
  entries: CatalogEntry[];
}

export interface StoredImage {
  id: string;
  jpeg: ArrayBuffer;
}

export type LibraryDb = Dexie & { [Kind in ListKind]: Table<RecordOf<Kind>, string> } & {
  head: Table<LibraryInfo, typeof ONLY_ROW>;
  books: Table<BookRow, string>;
  covers: Table<Cover, string>;
  /** Empty. Were it missing, a window that still runs version 1 would add it as a newer version. */
  bookCollections: Table<BookCollection, [string, string]>;
  standings: Table<StandingPack, number>;
  images: Table<StoredImage, string>;
  thumbnails: Table<StoredImage, string>;
  /** Checked books of an import, as JSON, until their links and covers are known. */
  incoming: Table<string, number>;
  packs: Table<TextPack, number>;
  /** Its row is absent while the packs may name what a full storage let only be erased. */
  packsAreExact: Table<true, typeof ONLY_ROW>;
  firstScreen: Table<SavedScreen, typeof ONLY_ROW>;
};

export const ONLY_ROW = 0;
export const LIBRARY_PREFIX = 'personal-book-library-';

export function libraryConnection(libraryId: string): LibraryDb {
  // Opening again by itself, Dexie would put an empty database in place of a deleted one.
  const db = newConnection(LIBRARY_PREFIX + libraryId, { autoOpen: false });
  // It notes every written key for live queries, and none is run on a library.
  db.unuse({ stack: 'dbcore', name: 'Observability' });
  db.on('versionchange', () => {
    db.close();
    return false;
  });
  return db as LibraryDb;
}

/**
 * Opens a library as it is, whatever its version: told a schema, Dexie would change a newer one to
 * fit. Gives nothing if the library has been evicted, or was never finished.
 */
export async function openLibraryDb(libraryId: string): Promise<LibraryDb | undefined> {
  const db = libraryConnection(libraryId);
  try {
    await db.open();
    if (db.verno > FORMAT_VERSION) throw new Problem('errors.newerLibrary');
    for (const table of db.tables) Object.assign(db, { [table.name]: table });
    if (await db.head.get(ONLY_ROW)) return db;
  } catch (error) {
    if ((error as Error).name !== 'NoSuchDatabaseError') {
      db.close();
      throw error;
    }
  }
  db.close();
  return undefined;
}

export async function arePacksExact(db: LibraryDb): Promise<boolean> {
  return (await db.packsAreExact.get(ONLY_ROW)) ?? false;
}

export async function collectionsInOrder(db: LibraryDb): Promise<Collection[]> {
  return (await db.collections.toArray()).sort((a, b) => a.sortIndex - b.sortIndex);
}

export async function coversOf(db: LibraryDb, bookId: string): Promise<Cover[]> {
  const covers = await db.covers.where('bookId').equals(bookId).toArray();
  return covers.sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt));
}
