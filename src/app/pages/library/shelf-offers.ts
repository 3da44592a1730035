import { Component, computed, inject } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { shelvesNamed } from '#models/catalog/shelves';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Shelves } from '#services/catalog/shelves';

const MOST_OFFERED = 8;

/** A search for "Room 7" finds every book with those words. This offers the shelf itself. */
@Component({
  selector: 'app-shelf-offers',
  imports: [TranslatePipe],
  template: `
    @for (shelf of offers(); track shelf.name) {
      <button type="button" class="chip" (click)="query.showOnly({ shelf: shelf.name })">
        <strong>{{ shelf.name }}</strong>&ngsp;{{ 'library.count' | translate: shelf }}
      </button>
    }
  `,
  styles: `
    :host {
      display: flex;
      gap: 6px;
      padding: 4px var(--gutter-right) 8px var(--gutter-left);
      overflow-x: auto;
    }
    :host(:empty) {
      display: none;
    }
    .chip {
      flex: none;
      border: 3px double var(--accent);
    }
    strong {
      font-family: var(--serif);
    }
  `,
})
export class ShelfOffers {
  private readonly shelves = inject(Shelves).all;
  protected readonly query = inject(CatalogQuery);

  protected readonly offers = computed(() => {
    // The shelves are counted at the first key, so that the results need not wait for that.
    const [shelves, text] = [this.query.typed() ? this.shelves() : [], this.query.query()];
    return text ? shelvesNamed(text, shelves).slice(0, MOST_OFFERED) : [];
  });
}
