import type { Injector } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { newLibraryInfo } from '#models/storage/library-info';
import type { OnProgress } from './database';
import { activateLibrary, switchToNewLibrary } from './library-switch';
import { PackBuilder } from './pack-writes';
import { withRegistry } from './registry';
import { LIBRARY_PREFIX, ONLY_ROW, openLibraryDb } from './tables';

export { openWithSchema } from './schema';

/** When only the registry was lost, the newest whole library is the reader's. */
async function adoptSurvivor(): Promise<boolean> {
  const listed = await withRegistry((table) => table.toArray());
  if (listed.some(({ active }) => active)) return false;
  const survivors: { id: string; builtAt: string }[] = [];
  for (const { name = '' } of await indexedDB.databases()) {
    const id = name.slice(LIBRARY_PREFIX.length);
    if (!name.startsWith(LIBRARY_PREFIX) || listed.some((other) => other.id === id)) continue;
    const db = await openLibraryDb(id);
    if (db) survivors.push({ id, builtAt: (await db.head.get(ONLY_ROW))?.builtAt ?? '' });
    db?.close();
  }
  const [newest] = survivors.sort((a, b) => b.builtAt.localeCompare(a.builtAt));
  if (newest) await activateLibrary(newest.id);
  return newest !== undefined;
}

/** Gives a reader with no library the best there is: a survivor, the safety copy, a new one. */
export async function recoverLibrary(injector: Injector, onRestoring: OnProgress): Promise<void> {
  if (await adoptSurvivor()) return;
  if (Capacitor.isNativePlatform()) {
    const { restoreSafetyCopy } = await import('#services/safety-copy/safety-copy-restore');
    if (await restoreSafetyCopy(injector, onRestoring)) return;
  }
  await switchToNewLibrary(async (db, id) => {
    await new PackBuilder(newLibraryInfo(id)).write(db);
    return true;
  });
}
