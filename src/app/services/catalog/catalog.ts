import { computed, effect, inject, Injectable, signal } from '@angular/core';
import {
  animationFrames,
  concat,
  concatMap,
  from,
  ignoreElements,
  mergeAll,
  mergeMap,
  take,
} from 'rxjs';
import { CatalogChanges } from '#models/catalog/catalog-changes';
import { batches } from '#models/storage/batches';
import { describeFailure } from '#models/failures/problem';
import { SORT_KEYS } from '#models/settings/settings';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { CatalogIndex } from '#models/catalog/catalog-index';
import { entriesIn } from '#models/catalog/pack';
import { standingsIn } from '#models/catalog/standing-pack';
import type { LibraryInfo } from '#models/storage/library-info';
import { Database } from '#services/storage/database';
import { Language } from '#services/settings/language';
import { arePacksExact } from '#services/storage/tables';
import { LibrarySummary } from '#services/storage/library-summary';
import { Preferences } from '#services/settings/preferences';
import { readPacksSince } from '#services/storage/pack-reads';
import { FirstScreen } from './first-screen';

/** Few enough that the screen keeps answering while 100,000 books load. */
const PACKS_PER_READ = 16;
/** The first screen is drawn within these, and the other books must not compete with it. */
const FIRST_FRAMES = 3;
const PAUSE_BETWEEN_SORTS_MS = 300;

/** Every book's catalog entry, in memory. After the first load, only changed packs are read. */
@Injectable({ providedIn: 'root' })
export class Catalog {
  private readonly database = inject(Database);
  private readonly summary = inject(LibrarySummary);
  private readonly language = inject(Language).current;
  private readonly sort = inject(Preferences).sort;
  private readonly entriesByPack = new Map<number, CatalogEntry[]>();
  private readonly loadedHead = signal<LibraryInfo | null>(null);
  /** The index changes in place, so the same object may be news. */
  private readonly loadedIndex = signal<CatalogIndex | null>(null, { equal: () => false });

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
  /** The same books in no order, for counting. Sorting anew does not change them. */
  readonly unsorted = computed(() => this.index()?.all() ?? null);

  constructor() {
    const firstScreen = inject(FirstScreen);
    const wait = animationFrames().pipe(take(firstScreen.entries().length > 0 ? FIRST_FRAMES : 0));
    concat(wait.pipe(ignoreElements()), this.database.changes$)
      .pipe(concatMap(() => this.catchUp()))
      .subscribe();
    effect(() => {
      const [head, entries] = [this.loadedHead(), this.entries()];
      if (head && entries) firstScreen.save(head, entries);
    });
    effect((onCleanup) => {
      const index = this.index();
      const timers = SORT_KEYS.map((key, turn) =>
        setTimeout(() => index?.prepare(key), (turn + 1) * PAUSE_BETWEEN_SORTS_MS),
      );
      onCleanup(() => timers.forEach(clearTimeout));
    });
  }

  private async catchUp(): Promise<void> {
    try {
      await this.readChangedPacks();
    } catch (error) {
      this.forget();
      this.summary.failure.set(describeFailure(error));
    }
  }

  private forget(): void {
    this.entriesByPack.clear();
    this.loadedHead.set(null);
    this.loadedIndex.set(null);
  }

  private async readChangedPacks(): Promise<void> {
    const known = this.loadedHead();
    const { head, since, numbers, liveIds } = await this.database.read(async (db, head) => {
      const isExact = await arePacksExact(db);
      const since = isExact && known?.id === head.id ? known.revision : -1;
      const numbers = await db.standings.where('revision').above(since).primaryKeys();
      const liveIds = isExact ? null : new Set(await db.books.toCollection().primaryKeys());
      return { head, since, numbers: numbers.sort((a, b) => a - b), liveIds };
    });
    if (known?.id !== head.id) this.forget();
    else if (known.revision === head.revision && !liveIds) return;

    const changes = new CatalogChanges();
    const isLive = ({ id }: CatalogEntry): boolean => liveIds?.has(id) ?? true;
    const read = (batch: number[]): ReturnType<typeof readPacksSince> =>
      // If the library is replaced meanwhile, the next round loads it.
      this.database.read((db, { id }) => (id === head.id ? readPacksSince(db, batch, since) : []));
    // The database fetches the next packs while these are taken in.
    await from(batches(numbers, PACKS_PER_READ))
      .pipe(mergeMap(read, 2), mergeAll())
      .forEach(([pack, texts]) => {
        const before = this.entriesByPack.get(pack.number) ?? [];
        const after = texts
          ? changes.withEntries(before, entriesIn(pack, texts).filter(isLive))
          : changes.withStandings(before, standingsIn(pack));
        this.entriesByPack.set(pack.number, after);
      });
    if (!this.loadedIndex() || numbers.length > 0) {
      const index = this.loadedIndex() ?? new CatalogIndex(this.language());
      index.replace(changes.replaced);
      index.change(changes.removed, changes.added);
      this.loadedIndex.set(index);
    }
    this.loadedHead.set(head);
  }
}
