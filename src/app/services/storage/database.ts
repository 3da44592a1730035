import { inject, Injectable, InjectionToken, signal } from '@angular/core';
import type { Table } from 'dexie';
import { BehaviorSubject, fromEvent, merge, ReplaySubject } from 'rxjs';
import { isStorageFull, loaded, Problem } from '#models/failures/problem';
import { DATABASE_VERSION, type LibraryInfo } from '#models/storage/library-info';
import type { Message, OnProgress, Progress } from '#models/text/message';
import {
  deletedNow,
  holdUnrecorded,
  recordDeletions,
  recordRemoval,
  type Removal,
  unrecordedDeletions,
} from './deletions';
import { activeLibraryId } from './registry';
import type { Reader } from './row-reads';
import { LIBRARY_PREFIX, type LibraryDb, ONLY_ROW, openLibraryDb, readInfo } from './tables';

/** Runs inside one transaction, so it may await nothing but Dexie. */
export type Work<T> = (db: LibraryDb, info: LibraryInfo) => T | Promise<T>;

/** Brings an evicted library back from elsewhere. Answers false if there is nothing to restore. */
export const RESTORE_LIBRARY = new InjectionToken<(onProgress: OnProgress) => Promise<boolean>>('');

/** The catalog's cache stays out, so that renewing it holds up nothing else. */
function libraryTables(db: LibraryDb): Table[] {
  return db.tables.filter(({ name }) => name !== 'catalogCache');
}

/** The connection to the reader's library. */
@Injectable({ providedIn: 'root' })
export class Database {
  private readonly restore = inject(RESTORE_LIBRARY);
  private readonly otherWindows = new BroadcastChannel('personal-book-library');
  private readonly changes = new BehaviorSubject<void>(undefined);
  private connection?: Promise<LibraryDb>;
  /** A migration takes long, so one that found no room is not tried again for each read. */
  private noRoom?: Problem;

  /** Emits at once, and whenever this or another window may have changed the library. */
  readonly changes$ = this.changes.asObservable();
  /** Damage that was found, and that the reader should hear of. */
  readonly damage$ = new ReplaySubject<Message>(1);
  /** Long work that has to end before the library opens. */
  readonly preparation = signal<Progress | null>(null);

  constructor() {
    merge(
      fromEvent(this.otherWindows, 'message'),
      fromEvent(document, 'visibilitychange'),
    ).subscribe(() => void this.followRegistry().finally(() => this.recheck()));
  }

  /** Makes everything that shows stored data read it again. */
  recheck(): void {
    this.noRoom = undefined;
    this.changes.next();
  }

  read<T>(work: Work<T>): Promise<T> {
    return this.transact('r', work);
  }

  /** For work that takes many reads. Each fails once the library differs in one of those respects. */
  readerOf(start: LibraryInfo, ...same: ('id' | 'revision')[]): Reader {
    return (work) =>
      this.read((db, info) => {
        if (same.some((key) => info[key] !== start[key]))
          throw new Problem('backup.changedMeanwhile');
        return work(db);
      });
  }

  /** `work` may change the library's own row; it is saved in the same transaction. */
  async write<T>(work: Work<T>): Promise<T> {
    const [result, written, waited] = await this.transact('rw', async (db, info) => {
      info.revision++;
      const waiting = unrecordedDeletions(info);
      await recordDeletions(db, info, waiting);
      const value = await work(db, info);
      await db.head.put(info, ONLY_ROW);
      return [value, info, waiting.length] as const;
    });
    if (waited > 0) holdUnrecorded(written, unrecordedDeletions(written).slice(waited));
    this.announce();
    return result;
  }

  /** Records what `deleteRows` deletes. It may store nothing, since it must work on a full storage. */
  async delete<T extends Removal>(deleteRows: Work<T>): Promise<T> {
    try {
      return await this.write(async (db, info) => {
        const removal = await deleteRows(db, info);
        await recordRemoval(db, info, removal);
        return removal;
      });
    } catch (error) {
      if (!isStorageFull(error)) throw error;
      return this.deleteOnly(deleteRows);
    }
  }

  /** For the caches. It raises no revision, and tells no other window. */
  writeCache<T>(work: Work<T>): Promise<T> {
    return this.transact('rw', work);
  }

  async withCatalogCache<T>(
    mode: 'r' | 'rw',
    work: (cache: LibraryDb['catalogCache']) => Promise<T>,
  ): Promise<T> {
    const db = await this.connect();
    return db.transaction(mode, db.catalogCache, () => work(db.catalogCache));
  }

  /** Takes every window to the library that has just become the reader's. */
  async followSwitch(): Promise<void> {
    await this.followRegistry();
    this.announce();
  }

  /** A full storage refuses every transaction that stores anything. The caches go as well. */
  private async deleteOnly<T extends Removal>(deleteRows: Work<T>): Promise<T> {
    const deleteWithCaches: Work<[T, LibraryInfo]> = async (db, info) => {
      await Promise.all([db.tally.clear(), db.catalogCache.clear()]);
      return [await deleteRows(db, info), info];
    };
    const [removal, info] = await this.transact('rw', deleteWithCaches, (db) => db.tables);
    holdUnrecorded(info, [...unrecordedDeletions(info), ...deletedNow(removal.deleted)]);
    // The deletion may have made room for its own record.
    await this.write(() => undefined).catch(() => this.announce());
    return removal;
  }

  private announce(): void {
    this.otherWindows.postMessage(null);
    this.recheck();
  }

  private async transact<T>(mode: 'r' | 'rw', work: Work<T>, tablesOf = libraryTables): Promise<T> {
    const db = await this.connect();
    try {
      return await db.transaction(mode, tablesOf(db), async () => work(db, await readInfo(db)));
    } catch (error) {
      // A connection that broke while the app slept may still look open. The next try gets a new one.
      if (!(error instanceof Problem || isStorageFull(error))) db.close();
      throw error;
    }
  }

  private async connect(): Promise<LibraryDb> {
    const known = this.connection;
    const db = await known?.catch(() => undefined);
    if (db?.isOpen()) return db;
    if (this.noRoom) throw this.noRoom;
    if (!this.connection || this.connection === known) {
      this.connection = navigator.locks.request('open-library', () => this.open());
    }
    return this.connection;
  }

  /** Lets go of a library that has been replaced. */
  private async followRegistry(): Promise<void> {
    const db = await this.connection?.catch(() => undefined);
    const id = await activeLibraryId().catch(() => undefined);
    if (db?.name !== LIBRARY_PREFIX + id) db?.close();
  }

  private async open(): Promise<LibraryDb> {
    const id = await activeLibraryId();
    const db = id ? await openLibraryDb(id) : undefined;
    if (db && db.verno >= DATABASE_VERSION) return db;
    db?.close();
    const { migrateLibrary, recoverLibrary } = await loaded(import('./opening/library-recovery'));
    const showing = (label: string) => (fraction: number) =>
      this.preparation.set({ label, fraction });
    try {
      if (id && db) {
        const count = await migrateLibrary(id, showing('start.migrating'));
        if (count > 0) this.damage$.next({ key: 'damage.migrated', params: { count } });
      } else {
        await recoverLibrary(() => this.restore(showing('start.restoring')));
      }
    } catch (error) {
      if (error instanceof Problem && error.key === 'errors.noRoomToUpdate') this.noRoom = error;
      throw error;
    } finally {
      this.preparation.set(null);
    }
    return this.open();
  }
}
