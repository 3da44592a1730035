import { computed, inject, Injectable } from '@angular/core';
import { countSeries } from '#models/catalog/counts/series-counts';
import { LibrarySeries } from './library-series';

@Injectable({ providedIn: 'root' })
export class SeriesCounts {
  private readonly all = inject(LibrarySeries).all;

  readonly byName = computed(() => countSeries(this.all()));
}
