import { keepingTime } from '../kept/days-of-use';
import { deleteUnusedLibraries, withRegistry } from '../registry';
import { openWithSchema } from './schema';
import { LIBRARY_PREFIX, type LibraryDb, readInfo } from '../tables';

/** Room for the caches and for everyday changes, and for each new book's row and indexes. */
const SPARE_BYTES = 10e6;
const BYTES_PER_BOOK = 2000;

/** Whether the present library fits beside a new one. `moreBytes` is for images yet to be stored. */
export async function hasRoomToKeep(newBooks: number, moreBytes = 0): Promise<boolean> {
  const { usage = 0, quota = Infinity } = (await navigator.storage?.estimate()) ?? {};
  return quota - usage > SPARE_BYTES + newBooks * BYTES_PER_BOOK + moreBytes;
}

/** The library that was the reader's waits in Recently deleted, or else is left to be deleted. */
export function activateLibrary(id: string, firstRevision = 0, keepsOld = false): Promise<void> {
  const keptAt = keepsOld ? keepingTime() : undefined;
  return withRegistry((table) =>
    table.db.transaction('rw', table, async () => {
      await table.filter(({ active }) => active !== false).modify({ active: false, keptAt });
      await table.put({ id, active: true, firstRevision });
    }),
  );
}

/** Fills a new database. It becomes the reader's library unless `fill` answers false. */
export async function switchToNewLibrary(
  fill: (db: LibraryDb, id: string) => Promise<boolean | 'keepOld'>,
): Promise<boolean> {
  const id = crypto.randomUUID();
  try {
    return await navigator.locks.request(LIBRARY_PREFIX + id, async () => {
      await withRegistry((table) => table.put({ id, active: false }));
      const db = await openWithSchema(id);
      try {
        const answer = await fill(db, id);
        if (!answer) return false;
        await activateLibrary(id, (await readInfo(db)).revision, answer === 'keepOld');
        return true;
      } finally {
        db.close();
      }
    });
  } finally {
    // Not awaited: a sleeping tab can hold this up. What is left is deleted at the next start.
    deleteUnusedLibraries().catch(console.warn);
  }
}
