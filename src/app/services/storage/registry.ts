import Dexie, { type Table } from 'dexie';
import { databaseName, type LibraryDb, openLibraryDb } from './tables';

// Each library is a database of its own, and this registry says which one is the reader's.
// Replacing the library is then one small write, however large the new one is.

type Libraries = Table<{ id: string; active: boolean }, string>;

async function withRegistry<T>(work: (libraries: Libraries) => Promise<T>): Promise<T> {
  const registry = new Dexie('personal-book-library', { chromeTransactionDurability: 'strict' });
  registry.version(1).stores({ libraries: 'id' });
  try {
    return await work(registry.table('libraries'));
  } finally {
    registry.close();
  }
}

export async function activeLibraryId(): Promise<string | undefined> {
  const libraries = await withRegistry((table) => table.toArray());
  return libraries.find(({ active }) => active)?.id;
}

function activate(id: string): Promise<void> {
  return withRegistry((table) =>
    table.db.transaction('rw', table, async () => {
      await table.toCollection().modify({ active: false });
      await table.put({ id, active: true });
    }),
  );
}

/** Fills a new database. It becomes the reader's library only if `fill` answers true. */
export function buildLibrary(
  fill: (db: LibraryDb, id: string) => Promise<boolean>,
): Promise<boolean> {
  const id = crypto.randomUUID();
  return navigator.locks.request(databaseName(id), async () => {
    await withRegistry((table) => table.put({ id, active: false }));
    const db = await openLibraryDb(id);
    try {
      const isWanted = await fill(db, id);
      if (isWanted) await activate(id);
      return isWanted;
    } finally {
      db.close();
    }
  });
}

/** Deletes replaced and half-built libraries, except one that a window is still building. */
export async function deleteUnusedLibraries(): Promise<void> {
  const libraries = await withRegistry((table) => table.toArray());
  for (const { id } of libraries.filter(({ active }) => !active)) {
    await navigator.locks.request(databaseName(id), { ifAvailable: true }, async (lock) => {
      if (!lock || id === (await activeLibraryId())) return;
      await Dexie.delete(databaseName(id));
      await withRegistry((table) => table.delete(id));
    });
  }
}
