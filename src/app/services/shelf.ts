import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { concatMap } from 'rxjs';
import { batches } from '../models/batches';
import { describeFailure } from '../models/problem';
import { SORT_KEYS } from '../models/settings';
import type { ShelfEntry } from '../models/shelf-entry';
import { ShelfIndex } from '../models/shelf-index';
import { Database } from './database';
import { Language } from './language';
import { entriesIn, type Head, ONLY_ROW, type Pack, packsChangedSince } from './library-db';
import { LibraryState } from './library-state';
import { Preferences } from './preferences';

/** Enough to fill a large tablet. */
const FIRST_SCREEN_BOOKS = 60;
/** Few enough that the screen keeps answering while 100,000 books load. */
const PACKS_PER_READ = 16;
const PAUSE_BETWEEN_SORTS_MS = 300;

/** Every book's shelf entry, in memory. After the first load, only changed packs are read. */
@Injectable({ providedIn: 'root' })
export class Shelf {
  private readonly database = inject(Database);
  private readonly state = inject(LibraryState);
  private readonly language = inject(Language).current;
  private readonly sort = inject(Preferences).sort;
  private readonly entriesByPack = new Map<number, ShelfEntry[]>();
  private readonly loadedHead = signal<Head | null>(null);
  /** The index changes in place, so the same object may be news. */
  private readonly loadedIndex = signal<ShelfIndex | null>(null, { equal: () => false });

  /** Null until every book has loaded. */
  readonly index = computed(
    () => {
      this.loadedIndex()?.setLanguage(this.language());
      return this.loadedIndex();
    },
    { equal: () => false },
  );
  /** All books in the saved order. */
  readonly entries = computed(() => this.index()?.list(this.sort()) ?? null);
  /** How `entries` will begin, if that is known. */
  readonly firstScreen = signal<readonly ShelfEntry[]>([]);

  constructor() {
    void this.readFirstScreen()
      .catch(console.warn)
      .then(() => this.database.changes$.pipe(concatMap(() => this.catchUp())).subscribe());
    effect(() => {
      const [head, entries] = [this.loadedHead(), this.entries()];
      if (head && entries) this.saveFirstScreen(head, entries).catch(console.warn);
    });
    effect((onCleanup) => {
      const index = this.index();
      const timers = SORT_KEYS.map((key, turn) =>
        setTimeout(() => index?.prepare(key), (turn + 1) * PAUSE_BETWEEN_SORTS_MS),
      );
      onCleanup(() => timers.forEach(clearTimeout));
    });
  }

  private stampOf({ id, revision }: Head): string {
    return [id, revision, this.sort().sortKey, this.sort().sortDir, this.language()].join();
  }

  private async readFirstScreen(): Promise<void> {
    await this.database.read(async (db, head) => {
      const saved = await db.firstScreen.get(ONLY_ROW);
      if (saved?.stamp === this.stampOf(head)) this.firstScreen.set(saved.entries);
    });
  }

  private async saveFirstScreen(head: Head, all: readonly ShelfEntry[]): Promise<void> {
    const firstScreen = { stamp: this.stampOf(head), entries: all.slice(0, FIRST_SCREEN_BOOKS) };
    await this.database.writeDerived(async (db, { id, revision }) => {
      if (id === head.id && revision === head.revision)
        await db.firstScreen.put(firstScreen, ONLY_ROW);
    });
  }

  private async catchUp(): Promise<void> {
    try {
      await this.readChangedPacks();
    } catch (error) {
      this.forget();
      this.state.failure.set(describeFailure(error));
    }
  }

  private forget(): void {
    this.entriesByPack.clear();
    this.loadedHead.set(null);
    this.loadedIndex.set(null);
  }

  private async readChangedPacks(): Promise<void> {
    const known = this.loadedHead();
    const [head, ids] = await this.database.read(async (db, current) => {
      const since = known?.id === current.id ? known.revision : -1;
      return [current, await packsChangedSince(db, since)] as const;
    });
    if (known?.id !== head.id) this.forget();
    else if (known.revision === head.revision) return;

    const removed: ShelfEntry[] = [];
    const added: ShelfEntry[] = [];
    for (const batch of batches(ids, PACKS_PER_READ)) {
      for (const pack of await this.database.read((db) => db.packs.bulkGet(batch))) {
        if (pack) this.takeIn(pack, removed, added);
      }
    }
    if (!this.loadedIndex() || ids.length > 0) {
      const index = this.loadedIndex() ?? new ShelfIndex(this.language());
      index.change(removed, added);
      this.loadedIndex.set(index);
    }
    this.loadedHead.set(head);
    this.firstScreen.set([]);
  }

  /** Notes how a pack differs from what is in memory. */
  private takeIn(pack: Pack, removed: ShelfEntry[], added: ShelfEntry[]): void {
    const before = new Map(this.entriesByPack.get(pack.id)?.map((entry) => [entry.id, entry]));
    const after = entriesIn(pack).map((entry) => {
      const old = before.size > 0 ? before.get(entry.id) : undefined;
      if (old?.revision === entry.revision && before.delete(entry.id)) return old;
      added.push(entry);
      return entry;
    });
    removed.push(...before.values());
    this.entriesByPack.set(pack.id, after);
  }
}
