import { computed, inject, Injectable, signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { filter, map, type Observable, of, switchMap } from 'rxjs';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { DuplicateSearch } from '#models/merge/duplicates/duplicate-search';
import { Catalog } from '#services/catalog/catalog';
import { inSlices } from '#services/platform/time-slices';
import { KeptPairs } from './kept-pairs';

/** The books that may be the same. A screen provides it, so that its index goes with the screen. */
@Injectable()
export class Duplicates {
  private readonly search = new DuplicateSearch();
  private readonly keptKeys = inject(KeptPairs).keys;
  private readonly learnt = toSignal(
    toObservable(inject(Catalog).unsorted).pipe(
      filter(Boolean),
      switchMap((entries) => this.learn(entries)),
    ),
  );

  /** How far the search is, from 0 to 1. */
  readonly progress = signal(0);
  /** Null until every book has been looked at. */
  readonly pairs = computed(() => {
    const [entries, keptKeys] = [this.learnt(), this.keptKeys()];
    return entries && keptKeys ? this.search.pairs(entries, keptKeys) : null;
  });

  /** Gives the books back once the search knows them all. */
  private learn(entries: CatalogEntry[]): Observable<CatalogEntry[]> {
    const unknown = entries.filter((entry) => !this.search.knows(entry));
    const step = (): boolean => {
      const entry = unknown.pop();
      if (entry) this.search.learn(entry);
      // Each new value draws the screen, so it moves in hundredths.
      this.progress.set(Math.round(100 - (100 * unknown.length) / entries.length) / 100);
      return unknown.length > 0;
    };
    return unknown.length > 0 ? inSlices(step).pipe(map(() => entries)) : of(entries);
  }
}
