import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { concatMap } from 'rxjs';
import { batches } from '../models/batches';
import { describeFailure } from '../models/problem';
import type { ShelfEntry } from '../models/shelf-entry';
import { ShelfOrder } from '../models/shelf-order';
import { Database } from './database';
import { Language } from './language';
import { entriesIn, type Head, ONLY_ROW, packsChangedSince } from './library-db';
import { LibraryState } from './library-state';
import { Preferences } from './preferences';

/** Enough to fill a large tablet. */
const FIRST_SCREEN_BOOKS = 60;
/** Few enough that the screen keeps answering while 100,000 books load. */
const PACKS_PER_READ = 16;

interface Loaded {
  head: Head;
  order: ShelfOrder;
  packs: Map<number, ShelfEntry[]>;
}

/** Every book's shelf entry, in memory. After the first load, only changed packs are read. */
@Injectable({ providedIn: 'root' })
export class Shelf {
  private readonly database = inject(Database);
  private readonly state = inject(LibraryState);
  private readonly language = inject(Language).current;
  private readonly sort = inject(Preferences).sort;
  private readonly loaded = signal<Loaded | null>(null);
  private readonly unsorted = computed(() => this.loaded()?.order);
  private readonly order = computed(() => this.unsorted()?.inLanguage(this.language()));

  /** All books in the saved order. Null until they have loaded. */
  readonly entries = computed(() => this.order()?.sorted(this.sort()) ?? null);
  /** How `entries` will begin, if that is known. */
  readonly firstScreen = signal<readonly ShelfEntry[]>([]);

  constructor() {
    void this.readFirstScreen()
      .catch(console.warn)
      .then(() => this.database.changes$.pipe(concatMap(() => this.catchUp())).subscribe());
    effect(() => {
      const [loaded, entries] = [this.loaded(), this.entries()];
      if (loaded && entries) this.saveFirstScreen(loaded.head, entries).catch(console.warn);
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
    await this.database.writeDerived((db) => db.firstScreen.put(firstScreen, ONLY_ROW));
  }

  private async catchUp(): Promise<void> {
    try {
      await this.readChangedPacks();
    } catch (error) {
      this.state.failure.set(describeFailure(error));
    }
  }

  private async readChangedPacks(): Promise<void> {
    const head = await this.database.read((_, current) => current);
    if (this.loaded()?.head.id !== head.id) this.loaded.set(null);
    const known = this.loaded();
    if (known?.head.revision === head.revision) return;

    const ids = await this.database.read((db) => packsChangedSince(db, known?.head.revision ?? -1));
    const packs = new Map(known?.packs);
    const removed: ShelfEntry[] = [];
    const added: ShelfEntry[] = [];
    for (const batch of batches(ids, PACKS_PER_READ)) {
      for (const pack of await this.database.read((db) => db.packs.bulkGet(batch))) {
        if (!pack) continue;
        const before = new Map(packs.get(pack.id)?.map((entry) => [entry.id, entry]));
        const after = entriesIn(pack).map((entry) => {
          const old = before.get(entry.id);
          if (old?.revision === entry.revision && before.delete(entry.id)) return old;
          added.push(entry);
          return entry;
        });
        removed.push(...before.values());
        packs.set(pack.id, after);
      }
    }
    const order = this.order() ?? new ShelfOrder([], this.language());
    const isUnchanged = removed.length + added.length === 0;
    this.loaded.set({
      head,
      packs,
      order: isUnchanged ? order : order.withChanges(removed, added),
    });
    this.firstScreen.set([]);
  }
}
