import { inject, Injectable, linkedSignal } from '@angular/core';
import type { Place } from '#models/catalog/place';
import { CatalogQuery } from './catalog-query';

@Injectable({ providedIn: 'root' })
export class LibraryPlace {
  /**
   * The Library goes to each new value, and other books than before start at their top. A scroll
   * changes the value in place, so that its frames cost no change detection.
   */
  readonly current = linkedSignal({
    source: inject(CatalogQuery).request,
    computation: (): Place => ({ book: 0 }),
  });
}
