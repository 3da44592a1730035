import Dexie, { type Table } from 'dexie';
import type { Book } from '../../models/book/book';
import type { BookCollection, Collection } from '../../models/book/collection';
import type { Cover } from '../../models/covers/cover';
import { DEFAULT_SETTINGS, type Settings } from '../../models/settings/settings';
import type { CatalogEntry } from '../../models/catalog/catalog-entry';

/** The one row that describes a library. A database without it has been evicted. */
export interface Head {
  /** Names the database. */
  id: string;
  /** Names the safety copy. Unlike `id`, it survives a restore from that copy. */
  copyId: string;
  /** Rises with every write. */
  revision: number;
  bookCount: number;
  settings: Settings;
  lastExportAt: string | null;
}

/** The catalog entries of some of the books, as one JSON array. */
export interface Pack {
  id: number;
  revision: number;
  json: string;
}

/** The first books in the saved order, to show while the rest load. */
interface FirstScreen {
  stamp: string;
  entries: CatalogEntry[];
}

interface StoredImage {
  id: string;
  jpeg: ArrayBuffer;
}

export type LibraryDb = Dexie & {
  head: Table<Head, typeof ONLY_ROW>;
  books: Table<Book, string>;
  covers: Table<Cover, string>;
  images: Table<StoredImage, string>;
  thumbnails: Table<StoredImage, string>;
  collections: Table<Collection, string>;
  bookCollections: Table<BookCollection, [string, string]>;
  packs: Table<Pack, number>;
  firstScreen: Table<FirstScreen, typeof ONLY_ROW>;
};

export const ONLY_ROW = 0;

export function databaseName(libraryId: string): string {
  return `personal-book-library-${libraryId}`;
}

export async function openLibraryDb(libraryId: string): Promise<LibraryDb> {
  // Opening again by itself, Dexie would put an empty database in place of a deleted one.
  const db = new Dexie(databaseName(libraryId), {
    autoOpen: false,
    cache: 'disabled',
    chromeTransactionDurability: 'strict',
  });
  db.version(1).stores({
    head: '',
    books: 'id, isbn13',
    covers: 'id, bookId',
    images: 'id',
    thumbnails: 'id',
    collections: 'id',
    bookCollections: '[bookId+collectionId]',
    packs: 'id, revision',
    firstScreen: '',
  });
  db.on('versionchange', () => {
    db.close();
    return false;
  });
  return (await db.open()) as LibraryDb;
}

export function emptyHead(id: string): Head {
  return {
    id,
    copyId: id,
    revision: 0,
    bookCount: 0,
    settings: DEFAULT_SETTINGS,
    lastExportAt: null,
  };
}

export function entriesIn(pack: Pack | undefined): CatalogEntry[] {
  return pack ? (JSON.parse(pack.json) as CatalogEntry[]) : [];
}

export function packsChangedSince(db: LibraryDb, revision: number): Promise<number[]> {
  return db.packs.where('revision').above(revision).primaryKeys();
}

export function collectionsInOrder(db: LibraryDb): Promise<Collection[]> {
  return db.collections.toCollection().sortBy('sortIndex');
}

export async function coversOf(db: LibraryDb, bookId: string): Promise<Cover[]> {
  const covers = await db.covers.where('bookId').equals(bookId).toArray();
  return covers.sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt));
}
