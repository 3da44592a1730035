import { EMPTY_TALLY } from '#models/achievements/tally';
import { newLibraryInfo } from '#models/storage/library-info';
import { activateLibrary, switchToNewLibrary } from './library-switch';
import { keepingTime } from '../kept/days-of-use';
import { unusedLibraryIds, withRegistry } from '../registry';
import { LIBRARY_PREFIX, ONLY_ROW, openLibraryDb } from '../tables';

export { migrateLibrary } from './migration';

/** When only the registry was lost, the newest whole library is the reader's. */
async function adoptSurvivor(): Promise<boolean> {
  const listed = await withRegistry((table) => table.toArray());
  if (listed.some(({ active }) => active)) return false;
  const unused = await unusedLibraryIds();
  const survivors: { id: string; builtAt: string }[] = [];
  for (const { name = '' } of await indexedDB.databases()) {
    const id = name.slice(LIBRARY_PREFIX.length);
    if (!name.startsWith(LIBRARY_PREFIX) || unused.includes(id)) continue;
    const db = await openLibraryDb(id);
    // A library gets its own row last, so one without it may be unfinished, and is the last choice.
    if (db) survivors.push({ id, builtAt: String((await db.head.get(ONLY_ROW))?.builtAt ?? '') });
    db?.close();
  }
  const [newest, ...older] = survivors.sort((a, b) => b.builtAt.localeCompare(a.builtAt));
  if (newest) await activateLibrary(newest.id);
  // Unlisted, a replaced library could be neither taken back nor deleted.
  const waiting = older.map(({ id }) => ({ id, active: false, keptAt: keepingTime() }));
  await withRegistry((table) => table.bulkPut(waiting));
  return newest !== undefined;
}

/** Gives a reader with no library the best there is: a survivor, a restored one, a new one. */
export async function recoverLibrary(restore: () => Promise<boolean>): Promise<void> {
  if ((await adoptSurvivor()) || (await restore())) return;
  await switchToNewLibrary(async (db, id) => {
    await db.tally.put(EMPTY_TALLY, ONLY_ROW);
    await db.head.put(newLibraryInfo(id), ONLY_ROW);
    return true;
  });
}
