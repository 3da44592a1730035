import { deleteUnusedLibraries, withRegistry } from '../registry';
import { openWithSchema } from './schema';
import { LIBRARY_PREFIX, type LibraryDb } from '../tables';

export function activateLibrary(id: string): Promise<void> {
  return withRegistry((table) =>
    table.db.transaction('rw', table, async () => {
      await table.toCollection().modify({ active: false });
      await table.put({ id, active: true });
    }),
  );
}

/** Fills a new database. It becomes the reader's library only if `fill` answers true. */
export async function switchToNewLibrary(
  fill: (db: LibraryDb, id: string) => Promise<boolean>,
): Promise<boolean> {
  const id = crypto.randomUUID();
  try {
    return await navigator.locks.request(LIBRARY_PREFIX + id, async () => {
      await withRegistry((table) => table.put({ id, active: false }));
      const db = await openWithSchema(id);
      try {
        const isWanted = await fill(db, id);
        if (isWanted) await activateLibrary(id);
        return isWanted;
      } finally {
        db.close();
      }
    });
  } finally {
    // Not awaited: a sleeping tab can hold this up. What is left is deleted at the next start.
    deleteUnusedLibraries().catch(console.warn);
  }
}
