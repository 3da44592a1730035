import { computed, inject, Injectable, signal } from '@angular/core';
import { firstValueFrom, Subject, takeUntil } from 'rxjs';
import { openLibrary } from '#models/lookup/open-library';
import { describeFailure, Problem } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { Books } from '#services/book/books';
import { Catalog } from '#services/catalog/catalog';
import { RemoteCovers } from './remote-covers';
import { describeSourceFailure } from './source-failure';
import { DeviceValue } from '#services/storage/device/device-db';

/** After this many, the source is taken to be down. */
export const FAILURES_IN_A_ROW = 3;

interface CoverRun {
  total: number;
  fetched: number;
  notFound: number;
  failed: number;
  /** Why it gave up, if it did. */
  failure: Message | null;
}

/** Fetches a cover for each book with an ISBN and no image. It goes on while other screens show. */
@Injectable({ providedIn: 'root' })
export class MissingCovers {
  private readonly books = inject(Books);
  private readonly catalog = inject(Catalog);
  private readonly covers = inject(RemoteCovers);
  private readonly storedWithout = new DeviceValue<string[]>('isbnsWithoutCover');
  private readonly withoutCover = signal<ReadonlySet<string> | null>(null);
  /** They go last the next time, so that they cannot block the others. */
  private readonly failed = new Set<string>();
  private readonly stops = new Subject<void>();
  private isStopped = false;
  private running = Promise.resolve();

  /** The ISBNs still to ask for. Null until that is known. */
  readonly wanted = computed(() => {
    const [entries, without] = [this.catalog.entries(), this.withoutCover()];
    if (!entries || !without) return null;
    const isbns = new Set<string>();
    for (const { isbn13, coverId } of entries) if (isbn13 && !coverId) isbns.add(isbn13);
    for (const isbn of without) isbns.delete(isbn);
    return isbns;
  });
  readonly isRunning = signal(false);
  /** The present run, or the last. */
  readonly run = signal<CoverRun | null>(null);

  constructor() {
    void this.storedWithout
      .read()
      .catch(() => [])
      .then((isbns) => this.withoutCover.set(new Set(isbns)));
  }

  start(): void {
    if (this.isRunning()) return;
    const isbns = [...(this.wanted() ?? [])].sort(
      (a, b) => Number(this.failed.has(a)) - Number(this.failed.has(b)),
    );
    this.isStopped = false;
    this.isRunning.set(true);
    this.run.set({ total: isbns.length, fetched: 0, notFound: 0, failed: 0, failure: null });
    this.running = this.fetchAll(isbns)
      .catch((error: unknown) =>
        this.run.update((run) => run && { ...run, failure: describeFailure(error) }),
      )
      .finally(() => this.isRunning.set(false));
  }

  /** Nothing more is sent from now on, and nothing more is written once this resolves. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.stops.next();
    return this.running;
  }

  private async fetchAll(isbns: string[]): Promise<void> {
    let failuresInARow = 0;
    for (const isbn of isbns) {
      // The book may have been deleted, or given a photo, while it waited.
      const isWanted = (await this.books.withIsbn(isbn)).some(({ mainCoverId }) => !mainCoverId);
      if (this.isStopped) return;
      if (!isWanted) {
        this.count('total', -1);
        continue;
      }
      if (!navigator.onLine) throw new Problem('missingCovers.offline');
      const failure = await this.fetchOne(isbn);
      failuresInARow = failure ? failuresInARow + 1 : 0;
      if (failure && (failuresInARow === FAILURES_IN_A_ROW || failure.key === 'lookup.busy')) {
        throw new Problem(failure.key, failure.params);
      }
    }
  }

  /** Gives the source's failure. One of the device's own is thrown. */
  private async fetchOne(isbn: string): Promise<Message | null> {
    const asking = this.covers.findByIsbn(isbn, 'background').pipe(takeUntil(this.stops));
    let cover;
    try {
      cover = await firstValueFrom(asking, { defaultValue: undefined });
    } catch (error) {
      this.failed.add(isbn);
      this.count('failed');
      return describeSourceFailure(error, openLibrary.name);
    }
    if (cover) {
      await this.books.fillCover(isbn, cover);
      this.count('fetched');
    } else if (cover === null) {
      const without = new Set(await this.storedWithout.read()).add(isbn);
      await this.storedWithout.write([...without]);
      this.withoutCover.set(without);
      this.count('notFound');
    }
    return null;
  }

  private count(kind: Exclude<keyof CoverRun, 'failure'>, step = 1): void {
    this.run.update((run) => run && { ...run, [kind]: run[kind] + step });
  }
}
