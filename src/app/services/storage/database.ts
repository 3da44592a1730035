import { inject, Injectable, Injector } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { BehaviorSubject, fromEvent, merge } from 'rxjs';
import { Problem } from '../../models/text/problem';
import {
  databaseName,
  emptyHead,
  type Head,
  type LibraryDb,
  ONLY_ROW,
  openLibraryDb,
} from './tables';
import { activeLibraryId, buildLibrary, deleteUnusedLibraries } from './registry';
import { Notices } from '../text/notices';

/** Runs inside one transaction, so it may await nothing but Dexie. */
type Work<T> = (db: LibraryDb, head: Head) => T | Promise<T>;

/** The connection to the reader's library. */
@Injectable({ providedIn: 'root' })
export class Database {
  private readonly injector = inject(Injector);
  private readonly notices = inject(Notices);
  private readonly otherWindows = new BroadcastChannel('personal-book-library');
  private readonly changes = new BehaviorSubject<void>(undefined);
  private connection?: Promise<LibraryDb>;

  /** Emits at once, and whenever this or another window may have changed the library. */
  readonly changes$ = this.changes.asObservable();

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

  /** For data that can be computed again, and that nobody needs to hear of. */
  writeDerived<T>(work: Work<T>): Promise<T> {
    return this.transact('rw', work);
  }

  /** Replaces the whole library, or nothing, with the one that `fill` builds. */
  async replace(fill: Parameters<typeof buildLibrary>[0]): Promise<boolean> {
    try {
      const isReplaced = await buildLibrary(fill);
      if (isReplaced) {
        await this.followRegistry();
        this.announce();
      }
      return isReplaced;
    } finally {
      // Not awaited: a sleeping tab can hold this up. What is left is deleted at the next start.
      deleteUnusedLibraries().catch(console.warn);
    }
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
        if (!head) throw new Error('The library has vanished.');
        return work(db, head);
      });
    } catch (error) {
      // A connection that broke while the app slept may still look open. The next try gets a new one.
      if (!(error instanceof Problem)) db.close();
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
    if (db?.name !== databaseName(id ?? '')) db?.close();
  }

  private async open(): Promise<LibraryDb> {
    const id = await activeLibraryId();
    const db = id === undefined ? undefined : await openLibraryDb(id);
    if (await db?.head.get(ONLY_ROW)) return db as LibraryDb;
    db?.close();
    if (!(await this.restore())) {
      await buildLibrary((fresh, freshId) =>
        fresh.head.put(emptyHead(freshId), ONLY_ROW).then(() => true),
      );
    }
    return this.open();
  }

  /** Answers false if there is no safety copy to restore. */
  private async restore(): Promise<boolean> {
    if (!Capacitor.isNativePlatform()) return false;
    const restored = await (
      await import('../safety-copy/safety-copy-restore')
    ).restoreSafetyCopy(this.injector);
    if (!restored) return false;
    const key = restored.isWhole ? 'safetyCopy.restored' : 'safetyCopy.restoredInPart';
    this.notices.current.set({ key, params: { count: restored.books } });
    return true;
  }
}
