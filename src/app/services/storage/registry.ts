import Dexie, { type Table } from 'dexie';
import { newConnection } from './connection';
import { LIBRARY_PREFIX } from './tables';

// Each library is a database of its own, and this registry says which one is the reader's.
// Replacing the library is then one small write, however large the new one is.

export interface Listing {
  id: string;
  active: boolean;
  /** The library's revision when it became the reader's. */
  firstRevision?: number;
  /** Since when a replaced library has waited in Recently deleted. */
  keptAt?: number;
}

type Libraries = Table<Listing, string>;

export async function withRegistry<T>(work: (libraries: Libraries) => Promise<T>): Promise<T> {
  const registry = newConnection('personal-book-library');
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

/** A damaged row does not count, since it may be that of the reader's library. */
export async function unusedLibraryIds(): Promise<string[]> {
  const libraries = await withRegistry((table) => table.toArray());
  return libraries.filter(({ active, keptAt }) => active === false && !keptAt).map(({ id }) => id);
}

/** Spares the reader's library, and one that a window is still building. */
export async function deleteLibrary(id: string): Promise<void> {
  await navigator.locks.request(LIBRARY_PREFIX + id, { ifAvailable: true }, async (lock) => {
    if (!lock || id === (await activeLibraryId())) return;
    await Dexie.delete(LIBRARY_PREFIX + id);
    await withRegistry((table) => table.delete(id));
  });
}

/** Those that were half built, or were replaced and are not kept. */
export async function deleteUnusedLibraries(): Promise<void> {
  for (const id of await unusedLibraryIds()) await deleteLibrary(id);
}
