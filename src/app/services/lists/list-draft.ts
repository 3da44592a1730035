import { computed, inject, Injectable, signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { catchError, EMPTY, map, type Observable, of, switchMap } from 'rxjs';
import { isSame } from '#models/book/book-change';
import type { ListChoices } from '#models/lists/list-preview';
import { describeFailure } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { Catalog } from '#services/catalog/catalog';
import { LastCurrency } from '#services/loans/last-currency';
import { LibrarySummary } from '#services/storage/library-summary';
import { openList, readInWorker, type ReadList } from './list-files';

interface Request {
  name: string;
  file: Promise<Blob>;
  choices: ListChoices;
}

interface Result {
  request: Request | null;
  basis: string;
  list?: ReadList;
  failure?: Message;
}

/** A chosen file before it is added. It is read again when a choice or the library changes. */
@Injectable()
export class ListDraft {
  private readonly catalog = inject(Catalog);
  private readonly lastCurrency = inject(LastCurrency).code;
  private readonly request = signal<Request | null>(null);
  private readonly collections = inject(LibrarySummary).collections;
  /** A new cover or status changes nothing about what the list would add. */
  private readonly basis = computed(() =>
    JSON.stringify([this.catalog.entries()?.length, this.collections()]),
  );
  private readonly result = toSignal(
    toObservable(computed(() => [this.request(), this.basis()] as const)).pipe(
      switchMap(([request, basis]) =>
        this.read(request).pipe(map((outcome): Result => ({ request, basis, ...outcome }))),
      ),
    ),
  );
  /** While a new choice is worked out, the last result for the same file stays on screen. */
  private readonly shown = computed(() =>
    this.result()?.request?.file === this.request()?.file ? this.result() : undefined,
  );

  readonly fileName = computed(() => this.request()?.name ?? null);
  readonly choices = computed(() => this.request()?.choices ?? {});
  readonly list = computed(() => this.shown()?.list ?? null);
  /** Equal messages are no news, so that another choice does not scroll back to them. */
  readonly obstacle = computed(() => this.list()?.preview.obstacle ?? null, { equal: isSame });
  readonly isbns = computed(() => this.list()?.preview.isbns ?? null, { equal: isSame });
  readonly damage = computed(
    () => {
      const params = this.list()?.preview.damage;
      return params ? { key: 'lists.damaged', params } : null;
    },
    { equal: isSame },
  );
  readonly failure = computed(() => this.shown()?.failure ?? null);
  readonly isReading = computed(() => {
    const [request, result] = [this.request(), this.result()];
    return request !== null && (request !== result?.request || this.basis() !== result.basis);
  });

  open(file: File): void {
    const opened = openList(file);
    // Whoever reads it gets the error.
    opened.catch(() => undefined);
    this.request.set({ name: file.name, file: opened, choices: {} });
  }

  close(): void {
    this.request.set(null);
  }

  choose(change: ListChoices): void {
    this.request.update((old) => old && { ...old, choices: { ...old.choices, ...change } });
  }

  private read(request: Request | null): Observable<Pick<Result, 'list' | 'failure'>> {
    const library = this.catalog.entries();
    if (!request || !library) return EMPTY;
    const choices = { currency: this.lastCurrency(), ...request.choices };
    const job = { choices, collections: this.collections() };
    return readInWorker(request.file, job, library).pipe(
      map((list) => ({ list })),
      catchError((error: unknown) => of({ failure: describeFailure(error) })),
    );
  }
}
