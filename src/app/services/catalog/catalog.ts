import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { animationFrames, concat, debounceTime, ignoreElements, Subject, take } from 'rxjs';
import type { CatalogIndex } from '#models/catalog/catalog-index';
import { readingNow } from '#models/catalog/readings/reading-now';
import { describeFailure, isOutdated } from '#models/failures/problem';
import { SORT_KEYS } from '#models/settings/settings';
import type { LibraryInfo } from '#models/storage/library-info';
import { Language } from '#services/settings/language';
import { Preferences } from '#services/settings/preferences';
import { Database } from '#services/storage/database';
import { LibrarySummary } from '#services/storage/library-summary';
import { CatalogCache } from './catalog-cache';
import { CatalogLoader } from './catalog-loader';
import { FirstScreen } from './first-screen';

/** The first screen is drawn within these, and the other books must not compete with it. */
const FIRST_FRAMES = 3;
const PAUSE_BETWEEN_SORTS_MS = 300;
const IDLE_MS = 2000;
/** In the background, a renewal of the snapshot leaves most of the time to the reader. */
const REST_PER_WORK = 3;

/** Every book's catalog entry, in memory. */
@Injectable({ providedIn: 'root' })
export class Catalog {
  private readonly database = inject(Database);
  private readonly cache = inject(CatalogCache);
  private readonly loader = inject(CatalogLoader);
  private readonly firstScreen = inject(FirstScreen);
  private readonly summary = inject(LibrarySummary);
  private readonly language = inject(Language).current;
  private readonly sort = inject(Preferences).sort;
  private readonly caughtUp = new Subject<void>();
  private readonly loadedInfo = signal<LibraryInfo | null>(null);
  /** The index changes in place, so the same object may be news. */
  private readonly loadedIndex = signal<CatalogIndex | null>(null, { equal: () => false });
  private lastRound = Promise.resolve();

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
  /** Known as early as the first covers, so that its row never pushes them down. */
  readonly readingNow = computed(() => {
    const entries = this.unsorted();
    return entries ? readingNow(entries) : this.firstScreen.reading();
  });

  constructor() {
    const { firstScreen } = this;
    const wait = animationFrames().pipe(take(firstScreen.entries().length > 0 ? FIRST_FRAMES : 0));
    concat(wait.pipe(ignoreElements()), this.database.changes$).subscribe(() => {
      this.lastRound = this.lastRound.then(() => this.catchUp());
    });
    this.caughtUp.pipe(debounceTime(IDLE_MS)).subscribe(() => void this.settle(REST_PER_WORK));
    effect(() => {
      const [info, entries, reading] = [this.loadedInfo(), this.entries(), this.readingNow()];
      if (info && entries && reading) firstScreen.save(info, entries, reading);
    });
    effect((onCleanup) => {
      const index = this.index();
      const timers = SORT_KEYS.map((key, turn) =>
        setTimeout(() => index?.prepare(key), (turn + 1) * PAUSE_BETWEEN_SORTS_MS),
      );
      onCleanup(() => timers.forEach(clearTimeout));
    });
  }

  /** Resolves once the catalog shows every write that has ended. */
  upToDate(): Promise<void> {
    return this.lastRound;
  }

  /** For a book that could not be opened. If it is still listed, its row has been damaged. */
  doubt(id: string): void {
    this.lastRound = this.lastRound.then(() => this.catchUp(id));
  }

  /** Resolves once the next start will be a quick one too, as far as there is room for that. */
  async settle(restPerWork = 0): Promise<void> {
    await this.upToDate();
    const snapshot = this.loader.takeSnapshot();
    if (snapshot) await this.cache.writeSnapshot(snapshot, restPerWork).catch(console.warn);
  }

  private async catchUp(doubtedId?: string): Promise<void> {
    const { loader } = this;
    try {
      const info = await this.database.read((_, current) => current);
      const known = loader.current;
      if (known && (known.libraryId !== info.id || known.revision > info.revision)) this.forget();
      if (await loader.catchUp(info)) this.show();
      if (this.loadedInfo()?.revision !== info.revision) this.loadedInfo.set(info);
      const doubted = doubtedId ? (this.unsorted() ?? []).filter(({ id }) => id === doubtedId) : [];
      if (
        await loader.repair(
          info,
          doubted.map(({ id }) => id),
        )
      )
        this.show();
      this.caughtUp.next();
    } catch (error) {
      // The change that came between has a round of its own.
      if (isOutdated(error)) return;
      this.forget();
      this.summary.failure.set(describeFailure(error));
    }
  }

  private show(): void {
    this.loadedIndex.set(this.loader.current?.index ?? null);
  }

  private forget(): void {
    this.loader.current = null;
    this.loadedInfo.set(null);
    this.show();
  }
}
