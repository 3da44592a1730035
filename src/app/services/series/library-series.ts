import { computed, inject, Injectable } from '@angular/core';
import { membersByKey, seriesUnder } from '#models/series/series-groups';
import { Catalog } from '#services/catalog/catalog';

/** The library's series, worked out when a screen first asks after a change. */
@Injectable({ providedIn: 'root' })
export class LibrarySeries {
  private readonly entries = inject(Catalog).unsorted;
  private readonly byKey = computed(() => membersByKey(this.entries() ?? []));

  /** In no order. Empty until the library has loaded. */
  readonly all = computed(() =>
    [...this.byKey()].flatMap(([key, members]) => seriesUnder(key, members)),
  );
}
