import { computed, inject, Injectable, signal } from '@angular/core';
import { isSame } from '#models/book/book-change';
import type { Collection } from '#models/book/collection';
import type { LibraryInfo } from '#models/storage/library-info';
import { describeFailure } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { Database } from './database';
import { arePacksExact, collectionsInOrder } from './tables';

/** The small part of the stored library that every screen needs, kept up to date. */
@Injectable({ providedIn: 'root' })
export class LibrarySummary {
  private readonly database = inject(Database);
  private readonly stored = signal<{ head: LibraryInfo; collections: Collection[] } | null>(null);
  private lastRead = Promise.resolve();

  readonly head = computed(() => this.stored()?.head ?? null);
  readonly bookCount = computed(() => this.head()?.bookCount ?? 0);
  /** Changes with an import, and when the last book goes. What refers to books ends then. */
  readonly filledLibraryId = computed(() => (this.bookCount() > 0 ? this.head()?.id : null));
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
        await this.database.read(async (db, head) => {
          const [isExact, collections] = await Promise.all([
            arePacksExact(db),
            collectionsInOrder(db),
          ]);
          return {
            head: isExact ? head : { ...head, bookCount: await db.books.count() },
            collections,
          };
        }),
      );
      this.failure.set(null);
    } catch (error) {
      this.failure.set(describeFailure(error));
    }
  }
}
