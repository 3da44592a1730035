import { inject, Injectable } from '@angular/core';
import { toObservable } from '@angular/core/rxjs-interop';
import { switchMap, takeWhile, timer, type Observable } from 'rxjs';
import { Catalog } from '#services/catalog/catalog';
import { Counts } from '#services/catalog/counts';
import { LibrarySeries } from '#services/series/library-series';
import { TitleSeries } from '#services/series/title-series';

/** The catalog prepares its sort orders first. */
const IDLE_MS = 2200;
/** Short enough that a tap or a frame is not kept waiting. */
const SLICE_MS = 6;

/** Answers whether steps are left. */
function runSlice(steps: Iterator<void>): boolean {
  const end = performance.now() + SLICE_MS;
  while (performance.now() < end) if (steps.next().done) return false;
  return true;
}

function whenIdle(steps: Iterator<void>): Observable<unknown> {
  return timer(IDLE_MS, 0).pipe(takeWhile(() => runSlice(steps)));
}

/** Counts a large library once it is at rest, so that Browse and Series have nothing left to do. */
@Injectable({ providedIn: 'root' })
export class CountAhead {
  private readonly counts = inject(Counts);
  private readonly series = inject(LibrarySeries);
  private readonly titles = inject(TitleSeries);

  constructor() {
    toObservable(inject(Catalog).unsorted)
      .pipe(switchMap(() => whenIdle(this.steps())))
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
