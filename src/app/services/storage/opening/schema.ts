import { DATABASE_VERSION } from '#models/storage/library-info';
import { KINDS, RECORD_KINDS } from '#models/storage/record-kinds';
import { libraryConnection, type LibraryDb } from '../tables';

const TABLES = {
  ...Object.fromEntries(KINDS.map((kind) => [kind, RECORD_KINDS[kind].keys])),
  head: '',
  images: 'id',
  kept: '[step+kind+id], id, [step+kind+keptAt]',
  steps: 'revision',
  incoming: '++',
  thumbnails: 'id',
  tally: '',
  catalogCache: '',
};

const OLD_TABLES = {
  bookCollections: '[bookId+collectionId]',
  standings: 'number',
  packsAreExact: '',
};

/**
 * Creates a library's database, or has `migrate` bring an older one to today's version. That is one
 * transaction, so a migration that is killed or runs out of space leaves the old version whole.
 */
export async function openWithSchema(
  id: string,
  migrate?: (db: LibraryDb) => Promise<void>,
): Promise<LibraryDb> {
  const db = libraryConnection(id);
  // Dexie lets a migration read a table that goes only if the step before it has declared that.
  db.version(DATABASE_VERSION - 0.5).stores({ ...TABLES, ...OLD_TABLES });
  db.version(DATABASE_VERSION)
    .stores(Object.fromEntries(Object.keys(OLD_TABLES).map((name) => [name, null])))
    .upgrade((transaction) => {
      // Only the transaction has the old tables, so it stands in for the database.
      const rest = { spareInfo: db.spareInfo, backendDB: () => transaction.idbtrans.db };
      return migrate?.(Object.assign(transaction, rest) as unknown as LibraryDb);
    });
  await db.open();
  return db;
}
