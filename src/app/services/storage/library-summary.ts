import { computed, inject, Injectable, signal } from '@angular/core';
import { isSame } from '#models/book/book-change';
import type { Collection } from '#models/book/collection';
import { describeFailure } from '#models/failures/problem';
import type { LibraryInfo } from '#models/storage/library-info';
import type { Message } from '#models/text/message';
import { Database } from './database';
import { collectionsInOrder } from './tables';
import { countBooks } from './tally';

interface Summary {
  info: LibraryInfo;
  bookCount: number;
  collections: Collection[];
}

/** The small part of the stored library that every screen needs, kept up to date. */
@Injectable({ providedIn: 'root' })
export class LibrarySummary {
  private readonly database = inject(Database);
  private readonly stored = signal<Summary | null>(null);
  private lastRead = Promise.resolve();

  readonly info = computed(() => this.stored()?.info ?? null);
  readonly bookCount = computed(() => this.stored()?.bookCount ?? 0);
  /** Changes with an import, and when the last book goes. What refers to books ends then. */
  readonly filledLibraryId = computed(() => (this.bookCount() > 0 ? this.info()?.id : null));
  readonly collections = computed(() => this.stored()?.collections ?? [], {
    equal: isSame,
  });
  /** Why the library could not be read, if it could not. */
  readonly failure = signal<Message | null>(null);

  constructor() {
    this.database.changes$.subscribe(() => {
      this.lastRead = this.read();
    });
  }

  /** Resolves once this shows every write that has ended. */
  upToDate(): Promise<void> {
    return this.lastRead;
  }

  private async read(): Promise<void> {
    try {
      this.stored.set(
        await this.database.read(async (db, info) => {
          const [bookCount, collections] = await Promise.all([
            countBooks(db),
            collectionsInOrder(db),
          ]);
          return { info, bookCount, collections };
        }),
      );
      this.failure.set(null);
    } catch (error) {
      this.failure.set(describeFailure(error));
    }
  }
}
