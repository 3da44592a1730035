import { computed, inject, Injectable, signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import {
  concat,
  filter,
  ignoreElements,
  interval,
  type Observable,
  of,
  switchMap,
  take,
  tap,
} from 'rxjs';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { DuplicateSearch } from '#models/merge/duplicates/duplicate-search';
import { Catalog } from '#services/catalog/catalog';
import { KeptPairs } from './kept-pairs';

/** Few enough that a tap or a frame is not kept waiting. */
const BOOKS_PER_STEP = 100;

/** The books that may be the same. A screen provides it, so that its index goes with the screen. */
@Injectable()
export class Duplicates {
  private readonly search = new DuplicateSearch();
  private readonly keptKeys = inject(KeptPairs).keys;
  private readonly learnt = toSignal(
    toObservable(inject(Catalog).unsorted).pipe(
      filter(Boolean),
      switchMap((entries) => concat(this.learn(entries), of(entries))),
    ),
  );

  /** How far the search is, from 0 to 1. */
  readonly progress = signal(0);
  /** Null until every book has been looked at. */
  readonly pairs = computed(() => {
    const [entries, keptKeys] = [this.learnt(), this.keptKeys()];
    return entries && keptKeys ? this.search.pairs(entries, keptKeys) : null;
  });

  private learn(entries: readonly CatalogEntry[]): Observable<never> {
    const unknown = entries.filter((entry) => !this.search.knows(entry));
    const step = (): void => {
      for (const entry of unknown.splice(-BOOKS_PER_STEP)) this.search.learn(entry);
      this.progress.set(1 - unknown.length / entries.length);
    };
    const steps = Math.ceil(unknown.length / BOOKS_PER_STEP);
    return interval(0).pipe(take(steps), tap(step), ignoreElements());
  }
}
