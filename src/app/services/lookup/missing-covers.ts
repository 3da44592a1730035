import { computed, inject, Injectable, signal } from '@angular/core';
import { catchError, map, of } from 'rxjs';
import type { NewCover } from '#models/covers/cover';
import { openLibrary } from '#models/lookup/open-library';
import { Books } from '#services/book/books';
import { Catalog } from '#services/catalog/catalog';
import { DeviceValue } from '#services/storage/device/device-db';
import { type IsbnJob, IsbnRun, type StepResult } from './filling/isbn-run';
import { RemoteCovers } from './remote-covers';
import { describeSourceFailure } from './source-failure';

function failed(error: unknown): Promise<StepResult> {
  const failure = describeSourceFailure(error, openLibrary.name);
  return Promise.resolve({ outcome: 'failed', failure });
}

/** Fetches a cover for each book with an ISBN and no image. */
@Injectable({ providedIn: 'root' })
export class MissingCovers {
  private readonly books = inject(Books);
  private readonly catalog = inject(Catalog);
  private readonly covers = inject(RemoteCovers);
  private readonly run = inject(IsbnRun);
  private readonly storedWithout = new DeviceValue<string[]>('isbnsWithoutCover');
  private readonly withoutCover = signal<ReadonlySet<string> | null>(null);
  private readonly job: IsbnJob = {
    kind: 'covers',
    isWanted: async (isbn) =>
      (await this.books.withIsbn(isbn)).some(({ mainCoverId }) => !mainCoverId),
    ask: (isbn) =>
      this.covers.findByIsbn(isbn, 'background').pipe(
        map((cover) => () => this.save(isbn, cover)),
        catchError((error) => of(() => failed(error))),
      ),
  };

  /** The ISBNs still to ask for. Null until that is known. */
  readonly wanted = computed(() => {
    const [entries, without] = [this.catalog.entries(), this.withoutCover()];
    if (!entries || !without) return null;
    const isbns = new Set<string>();
    for (const { isbn13, coverId } of entries) if (isbn13 && !coverId) isbns.add(isbn13);
    for (const isbn of without) isbns.delete(isbn);
    return isbns;
  });

  constructor() {
    void this.storedWithout
      .read()
      .catch(() => [])
      .then((isbns) => this.withoutCover.set(new Set(isbns)));
  }

  start(): Promise<void> {
    return this.run.start(this.job, this.wanted() ?? []);
  }

  /** Also stops the run while it fills in details. */
  stop(): Promise<void> {
    return this.run.stop();
  }

  private async save(isbn: string, cover: NewCover | null): Promise<StepResult> {
    if (cover) {
      await this.books.fillCover(isbn, cover);
      return { outcome: 'fetched' };
    }
    const without = new Set(await this.storedWithout.read()).add(isbn);
    await this.storedWithout.write([...without]);
    this.withoutCover.set(without);
    return { outcome: 'notFound' };
  }
}
