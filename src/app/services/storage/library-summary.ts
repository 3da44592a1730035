import { computed, inject, Injectable, signal } from '@angular/core';
import type { Collection } from '../../models/book/collection';
import type { Head } from '../../models/storage/library-head';
import { describeFailure, type Message } from '../../models/text/problem';
import { Database } from './database';
import { arePacksExact, collectionsInOrder } from './tables';

/** The small part of the stored library that every screen needs, kept up to date. */
@Injectable({ providedIn: 'root' })
export class LibrarySummary {
  private readonly database = inject(Database);
  private readonly stored = signal<{ head: Head; collections: Collection[] } | null>(null);

  readonly head = computed(() => this.stored()?.head ?? null);
  readonly bookCount = computed(() => this.head()?.bookCount ?? 0);
  /** Changes with an import, and when the last book goes. What refers to books ends then. */
  readonly filledLibraryId = computed(() => (this.bookCount() > 0 ? this.head()?.id : null));
  readonly collections = computed(() => this.stored()?.collections ?? [], {
    equal: (a, b) => JSON.stringify(a) === JSON.stringify(b),
  });
  /** Why the library could not be read, if it could not. */
  readonly failure = signal<Message | null>(null);

  constructor() {
    this.database.changes$.subscribe(() => void this.refresh());
  }

  async refresh(): Promise<void> {
    try {
      this.stored.set(
        await this.database.read(async (db, head) => ({
          head: (await arePacksExact(db)) ? head : { ...head, bookCount: await db.books.count() },
          collections: await collectionsInOrder(db),
        })),
      );
      this.failure.set(null);
    } catch (error) {
      this.failure.set(describeFailure(error));
    }
  }
}
