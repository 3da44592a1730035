import { inject, Injectable } from '@angular/core';
import { isSame } from '#models/book/book-change';
import type { Filter } from '#models/catalog/filter';
import { Trail } from '#services/platform/trail';
import { Preferences } from '#services/settings/preferences';
import { CatalogQuery } from './catalog-query';
import { LibraryPlace } from './library-place';

/** A row of a list, and its distance from the top of the screen. */
export interface RowPlace {
  index: number;
  top: number;
}

/** A list as the reader left it. Ionic drops its screen on the way to the Library. */
interface Origin {
  list: 'shelves' | 'collections' | 'browse';
  row: RowPlace;
  searched?: string;
}

/** Shows a shelf or a collection in the Library. Back leads to each screen as it was left. */
@Injectable({ providedIn: 'root' })
export class LibraryVisits {
  private readonly query = inject(CatalogQuery);
  private readonly place = inject(LibraryPlace).current;
  private readonly sort = inject(Preferences).sort;
  private readonly trail = inject(Trail);
  private origin?: Origin;

  open(filter: Filter, origin?: Origin): void {
    const left = { filter: this.query.filter(), text: this.query.typed(), sort: this.sort() };
    const place = { ...this.place() };
    this.origin = origin;
    this.query.showOnly(filter);
    void this.trail.onward('/library', () => {
      this.query.filterBy(left.filter);
      this.query.search(left.text);
      this.query.settle();
      if (isSame(left.sort, this.sort())) this.place.set(place);
    });
  }

  /** Gives it once, if the last visit began in that list. */
  takeOrigin(list: Origin['list']): Origin | undefined {
    const origin = this.origin;
    this.origin = undefined;
    return origin?.list === list ? origin : undefined;
  }
}
