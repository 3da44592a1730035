import { inject, Injectable } from '@angular/core';
import { toObservable } from '@angular/core/rxjs-interop';
import { map, switchMap } from 'rxjs';
import { Catalog } from '#services/catalog/catalog';
import { Counts } from '#services/catalog/counts';
import { inSlices } from '#services/platform/time-slices';
import { LibrarySeries } from '#services/series/library-series';
import { TitleSeries } from '#services/series/title-series';

/** The catalog prepares its sort orders first. */
const IDLE_MS = 2200;

/** Counts a large library once it is at rest, so that Browse and Series have nothing left to do. */
@Injectable({ providedIn: 'root' })
export class CountAhead {
  private readonly counts = inject(Counts);
  private readonly series = inject(LibrarySeries);
  private readonly titles = inject(TitleSeries);

  constructor() {
    toObservable(inject(Catalog).unsorted)
      .pipe(
        map(() => this.steps()),
        switchMap((steps) => inSlices(() => !steps.next().done, IDLE_MS)),
      )
      .subscribe();
  }

  private *steps(): Generator<void> {
    this.series.all();
    yield;
    this.titles.offered();
    yield;
    yield* this.counts.steps();
  }
}
