import { computed, inject, Injectable, signal } from '@angular/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { LibraryInfo } from '#models/storage/library-info';
import { Language } from '#services/settings/language';
import { Preferences } from '#services/settings/preferences';
import { Database } from '#services/storage/database';
import { LibrarySummary } from '#services/storage/library-summary';
import { ONLY_ROW, type SavedScreen } from '#services/storage/tables';

/** Enough to fill a large tablet. */
const BOOKS = 60;

/** The first books in the saved order, kept to show at the next start while the rest load. */
@Injectable({ providedIn: 'root' })
export class FirstScreen {
  private readonly database = inject(Database);
  private readonly head = inject(LibrarySummary).head;
  private readonly language = inject(Language).current;
  private readonly sort = inject(Preferences).sort;
  private readonly saved = signal<SavedScreen | undefined>(undefined);

  /** Empty if the library, its order or the language has changed since. */
  readonly entries = computed(() => {
    const [saved, head] = [this.saved(), this.head()];
    return head && saved?.stamp === this.stampOf(head) ? saved.entries : [];
  });

  async read(): Promise<void> {
    await this.database
      .read(async (db) => this.saved.set(await db.firstScreen.get(ONLY_ROW)))
      .catch(console.warn);
  }

  save(head: LibraryInfo, all: readonly CatalogEntry[]): void {
    const screen = { stamp: this.stampOf(head), entries: all.slice(0, BOOKS) };
    this.database
      .writeDerived(async (db, { id, revision }) => {
        if (id === head.id && revision === head.revision)
          await db.firstScreen.put(screen, ONLY_ROW);
      })
      .catch(console.warn);
  }

  private stampOf({ id, revision }: LibraryInfo): string {
    return [id, revision, this.sort().sortKey, this.sort().sortDir, this.language()].join();
  }
}
