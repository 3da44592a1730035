import { computed, inject, Injectable, signal } from '@angular/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { ReadingNow } from '#models/catalog/readings/reading-now';
import type { LibraryInfo } from '#models/storage/library-info';
import { Language } from '#services/settings/language';
import { Preferences } from '#services/settings/preferences';
import { LibrarySummary } from '#services/storage/library-summary';
import { CatalogCache, type SavedScreen } from './catalog-cache';

/** Enough to fill a large tablet. */
const BOOKS = 60;
/** The others join the row at its end, which moves nothing. */
const BOOKS_BEING_READ = 3;

/** The first books in the saved order, kept to show at the next start while the rest load. */
@Injectable({ providedIn: 'root' })
export class FirstScreen {
  private readonly cache = inject(CatalogCache);
  private readonly info = inject(LibrarySummary).info;
  private readonly language = inject(Language).current;
  private readonly sort = inject(Preferences).sort;
  private readonly saved = signal<SavedScreen | null>(null);

  /** Null if the library, its order or the language has changed since. */
  private readonly valid = computed(() => {
    const [saved, info] = [this.saved(), this.info()];
    return info && saved?.stamp === this.stampOf(info) ? saved : null;
  });

  readonly entries = computed(() => this.valid()?.entries ?? []);
  readonly reading = computed(() => this.valid()?.reading ?? null);

  async read(): Promise<void> {
    this.saved.set(await this.cache.readFirstScreen());
  }

  save(info: LibraryInfo, all: readonly CatalogEntry[], { latest, count }: ReadingNow): void {
    const reading = { latest: latest.slice(0, BOOKS_BEING_READ), count };
    const screen = { stamp: this.stampOf(info), entries: all.slice(0, BOOKS), reading };
    this.cache.writeFirstScreen(screen).catch(console.warn);
  }

  private stampOf({ id, revision }: LibraryInfo): string {
    return [id, revision, this.sort().sortKey, this.sort().sortDir, this.language()].join();
  }
}
