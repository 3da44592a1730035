import { inject, Injectable, Injector, signal } from '@angular/core';
import { BehaviorSubject, fromEvent, merge } from 'rxjs';
import type { LibraryInfo } from '#models/storage/library-info';
import { FORMAT_VERSION } from '#models/storage/migrations';
import { isStorageFull, Problem } from '#models/failures/problem';
import { activeLibraryId } from './registry';
import { LIBRARY_PREFIX, type LibraryDb, ONLY_ROW, openLibraryDb } from './tables';

/** Runs inside one transaction, so it may await nothing but Dexie. */
export type Work<T> = (db: LibraryDb, head: LibraryInfo) => T | Promise<T>;
export type OnProgress = (fraction: number) => void;

export interface Progress {
  /** A translation key. */
  label: string;
  fraction: number;
}

/** The connection to the reader's library. */
@Injectable({ providedIn: 'root' })
export class Database {
  private readonly injector = inject(Injector);
  private readonly otherWindows = new BroadcastChannel('personal-book-library');
  private readonly changes = new BehaviorSubject<void>(undefined);
  private connection?: Promise<LibraryDb>;

  /** Emits at once, and whenever this or another window may have changed the library. */
  readonly changes$ = this.changes.asObservable();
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
    this.changes.next();
  }

  read<T>(work: Work<T>): Promise<T> {
    return this.transact('r', work);
  }

  /** `work` may change the head; it is saved in the same transaction. */
  async write<T>(work: Work<T>): Promise<T> {
    const result = await this.transact('rw', async (db, head) => {
      head.revision++;
      const value = await work(db, head);
      await db.head.put(head, ONLY_ROW);
      return value;
    });
    this.announce();
    return result;
  }

  /**
   * A full storage refuses every transaction that stores anything. Then only `deleteRows` runs, and
   * the packs are marked, by a deletion too, for a later write to bring up to date.
   */
  async erase(deleteRows: Work<unknown>, followUp?: Work<unknown>): Promise<void> {
    try {
      await this.write(async (db, head) => {
        await deleteRows(db, head);
        await followUp?.(db, head);
      });
    } catch (error) {
      if (!isStorageFull(error)) throw error;
      await this.transact('rw', async (db, head) => {
        await deleteRows(db, head);
        await Promise.all([db.packsAreExact.clear(), db.firstScreen.clear()]);
      });
      this.announce();
    }
  }

  /** For data that can be computed again, and that nobody needs to hear of. */
  writeDerived<T>(work: Work<T>): Promise<T> {
    return this.transact('rw', work);
  }

  /** Takes every window to the library that has just become the reader's. */
  async followSwitch(): Promise<void> {
    await this.followRegistry();
    this.announce();
  }

  private announce(): void {
    this.otherWindows.postMessage(null);
    this.recheck();
  }

  private async transact<T>(mode: 'r' | 'rw', work: Work<T>): Promise<T> {
    const db = await this.connect();
    try {
      return await db.transaction(mode, db.tables, async () => {
        const head = await db.head.get(ONLY_ROW);
        if (!head) throw new DOMException('The library has vanished.', 'InvalidStateError');
        return work(db, head);
      });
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
    if (db?.verno === FORMAT_VERSION) return db;
    db?.close();
    const { openWithSchema, recoverLibrary } = await import('./library-recovery').catch(() => {
      throw new Problem('errors.notLoaded');
    });
    const showing = (label: string) => (fraction: number) =>
      this.preparation.set({ label, fraction });
    try {
      if (id && db) (await openWithSchema(id, showing('start.migrating'))).close();
      else await recoverLibrary(this.injector, showing('start.restoring'));
    } finally {
      this.preparation.set(null);
    }
    return this.open();
  }
}
