import { inject, Injectable } from '@angular/core';
import { type Observable, switchMap } from 'rxjs';
import { Problem } from '#models/failures/problem';
import { DATABASE_VERSION } from '#models/storage/library-info';
import { Database } from '#services/storage/database';
import { removeRecords, type WaitingKind } from '#services/storage/kept/discard';
import { forgetRecords } from '#services/storage/kept/kept-rows';
import { activateLibrary } from '#services/storage/opening/library-switch';
import { deleteLibrary, type Listing, withRegistry } from '#services/storage/registry';
import { type LibraryDb, ONLY_ROW, openLibraryDb, readInfo } from '#services/storage/tables';
import { countBooks } from '#services/storage/tally';

export interface ReplacedLibrary {
  id: string;
  keptAt: number;
  /** Null if it cannot be read. */
  books: number | null;
}

type Waiting = Listing & { keptAt: number };

async function waitingLibraries(): Promise<Waiting[]> {
  const listed = await withRegistry((table) => table.toArray());
  const waiting = listed.filter((one): one is Waiting => !one.active && Boolean(one.keptAt));
  return waiting.sort((a, b) => b.keptAt - a.keptAt);
}

/** Gives nothing for a library that has been evicted. */
async function inLibrary<T>(
  id: string,
  work: (db: LibraryDb) => Promise<T>,
): Promise<T | undefined> {
  const db = await openLibraryDb(id);
  try {
    return db && (await work(db));
  } finally {
    db?.close();
  }
}

/** Above every revision that its safety copy knows, and the newest if the registry is ever lost. */
async function renew(db: LibraryDb): Promise<number> {
  const info = await readInfo(db);
  if (db.verno < DATABASE_VERSION) return info.revision + 1;
  const revision = info.revision + 1;
  await db.head.put({ ...info, revision, builtAt: new Date().toISOString() }, ONLY_ROW);
  return revision;
}

async function purge(db: LibraryDb, kind: WaitingKind, ids: string[]): Promise<void> {
  if (db.verno < DATABASE_VERSION) return;
  await db.transaction('rw', db.tables, async () => {
    await forgetRecords(db, ids);
    await removeRecords(db, kind, ids);
    await Promise.all([db.tally.clear(), db.catalogCache.clear()]);
  });
}

/** The libraries that "Replace library" replaced. Each waits as the database that it was. */
@Injectable({ providedIn: 'root' })
export class ReplacedLibraries {
  private readonly database = inject(Database);

  /** Those that wait, and what has changed in the present library since it came. */
  watch(): Observable<{ libraries: ReplacedLibrary[]; changes: number }> {
    return this.database.changes$.pipe(
      switchMap(async () => {
        const libraries = await this.all();
        // A library that cannot be opened is the best reason to go back to another.
        const changes = libraries.length > 0 ? await this.changesSince().catch(() => 0) : 0;
        return { libraries, changes };
      }),
    );
  }

  /** The newest first. */
  async all(): Promise<ReplacedLibrary[]> {
    const libraries: ReplacedLibrary[] = [];
    for (const { id, keptAt } of await waitingLibraries()) {
      const count = (db: LibraryDb): Promise<number> =>
        db.tally ? countBooks(db) : db.books.count();
      const books = await inLibrary(id, count).catch(() => null);
      if (books !== undefined) libraries.push({ id, keptAt, books });
    }
    return libraries;
  }

  /** How many books were added, changed or deleted since the present library came. */
  async changesSince(): Promise<number> {
    const { id } = await this.database.read((_, info) => info);
    const { firstRevision = 0 } = (await withRegistry((table) => table.get(id))) ?? {};
    return this.database.read(async (db) => {
      const saved = await db.books.where('revision').above(firstRevision).count();
      const deleted = await db.deletions.where('revision').above(firstRevision).primaryKeys();
      return saved + deleted.filter(([kind]) => kind === 'books').length;
    });
  }

  /** The two change places, so this can be taken back in turn. */
  async takeBack(id: string): Promise<void> {
    const isWaiting = (await waitingLibraries()).some((one) => one.id === id);
    const revision = isWaiting ? await inLibrary(id, renew) : undefined;
    if (revision === undefined) throw new Problem('deleted.gone');
    await activateLibrary(id, revision, true);
    await this.database.followSwitch();
  }

  /** It stores nothing, so it works on a full storage. */
  async drop(isDropped: (library: Waiting) => boolean): Promise<void> {
    const dropped = (await waitingLibraries()).filter(isDropped);
    for (const { id } of dropped) await deleteLibrary(id);
    if (dropped.length > 0) await this.database.followSwitch();
  }

  /** An older state of a record that is deleted for good goes too. */
  async purge(kind: WaitingKind, ids: string[]): Promise<void> {
    for (const { id } of await waitingLibraries()) {
      await inLibrary(id, (db) => purge(db, kind, ids));
    }
  }
}
