import type { Dexie, Table } from 'dexie';
import type { Tally } from '#models/achievements/tally';
import type { Collection } from '#models/book/collection';
import { Problem } from '#models/failures/problem';
import type { KeptKey, KeptRecord, Step } from '#models/storage/kept';
import {
  DATABASE_VERSION,
  type LibraryInfo,
  repairedInfo,
  spareLibraryInfo,
} from '#models/storage/library-info';
import type { Deletion, Kind, RecordOf } from '#models/storage/record-kinds';
import { newConnection } from './connection';

export interface StoredImage {
  id: string;
  jpeg: ArrayBuffer;
}

/** Any row may be damaged, so what is read has to be checked. */
type Row<K extends Kind> = RecordOf<K> & { revision?: number };

export type DeletionRow = Row<'deletions'> & {
  /** A cover's deletion names its book, for those who follow the changes. No file holds that. */
  bookId?: string;
  /** The record has only left this device. The row then has no time, so no file takes it. */
  isLocal?: true;
};

export type LibraryDb = Dexie & { [K in Exclude<Kind, 'deletions'>]: Table<Row<K>, string> } & {
  deletions: Table<DeletionRow, [Deletion['kind'], string]>;
  /** Every release looks for the library's own row under this name. */
  head: Table<LibraryInfo, typeof ONLY_ROW>;
  images: Table<StoredImage, string>;
  /** Records as they were before a deletion or a step. */
  kept: Table<KeptRecord, KeptKey>;
  steps: Table<Step, number>;
  /** Checked books of an import, as JSON, until their links and covers are known. */
  incoming: Table<string, number>;
  thumbnails: Table<StoredImage, string>;
  tally: Table<Tally, typeof ONLY_ROW>;
  catalogCache: Table<unknown, number>;
  spareInfo: LibraryInfo;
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
  return Object.assign(db, { spareInfo: spareLibraryInfo(libraryId) }) as LibraryDb;
}

export async function readInfo(db: LibraryDb): Promise<LibraryInfo> {
  return repairedInfo(await db.head.get(ONLY_ROW), db.spareInfo);
}

/** IndexedDB's own number also rises when a window of an old release adds a table. */
async function isNewer(db: LibraryDb): Promise<boolean> {
  if (db.verno <= DATABASE_VERSION) return false;
  return !db.head || (await readInfo(db)).formatVersion > DATABASE_VERSION;
}

/** Such a window also puts an empty database in place of an evicted one. */
async function holdsAnything(db: LibraryDb): Promise<boolean> {
  for (const table of [db.head, db.books, db.collections]) {
    if ((await table.limit(1).primaryKeys()).length > 0) return true;
  }
  return false;
}

/**
 * Opens a library as it is, whatever its version: told a schema, Dexie would change a newer one to
 * fit. Gives nothing if the library has been evicted.
 */
export async function openLibraryDb(libraryId: string): Promise<LibraryDb | undefined> {
  const db = libraryConnection(libraryId);
  try {
    await db.open();
    for (const table of db.tables) Object.assign(db, { [table.name]: table });
    if (await isNewer(db)) throw new Problem('errors.newerLibrary');
    if (await holdsAnything(db)) return db;
  } catch (error) {
    if ((error as Error).name !== 'NoSuchDatabaseError') {
      db.close();
      throw error;
    }
  }
  db.close();
  return undefined;
}

/** Every start runs this, so it passes over a damaged row without a schema. */
export async function collectionsInOrder(db: LibraryDb): Promise<Collection[]> {
  const rows = await db.collections.toArray();
  return rows
    .filter(({ name, sortIndex }) => typeof name === 'string' && Number.isInteger(sortIndex))
    .sort((a, b) => a.sortIndex - b.sortIndex);
}
