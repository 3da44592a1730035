import { Component, computed, inject } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslatePipe } from '@ngx-translate/core';
import type { Filter } from '#models/catalog/filter';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Shelves } from '#services/catalog/shelves';
import { LibrarySummary } from '#services/storage/library-summary';

/** Their own screens have the rest. */
const MOST_LISTED = 30;

/** The collections and shelves in the side menu. */
@Component({
  selector: 'app-menu-places',
  imports: [TranslatePipe],
  template: `
    @for (group of groups(); track group.label) {
      @if (group.places.length > 0) {
        <div role="group" [attr.aria-label]="group.label | translate">
          <p class="label" aria-hidden="true">{{ group.label | translate }}</p>
          @for (place of group.places; track $index) {
            <button type="button" [attr.aria-current]="place.isOpen" (click)="open(place.filter)">
              {{ place.name }}
            </button>
          }
        </div>
      }
    }
  `,
  styles: `
    .label {
      margin: 12px 12px 0;
      padding-top: 12px;
      border-top: 1px solid var(--rule);
    }
    button {
      width: 100%;
      min-height: 44px;
      padding: 4px 12px;
      border-radius: var(--radius);
      background: none;
      color: var(--ink);
      font: min(0.9375rem, 24px) / 1.25 var(--serif);
      text-align: start;
    }
    button:active,
    [aria-current='true'] {
      background: var(--leaf);
      color: var(--accent);
    }
  `,
})
export class MenuPlaces {
  private readonly collections = inject(LibrarySummary).collections;
  private readonly shelves = inject(Shelves).all;
  private readonly query = inject(CatalogQuery);
  private readonly navigation = inject(NavController);

  protected readonly groups = computed(() => {
    const open = this.query.filter();
    const collections = this.collections()
      .slice(0, MOST_LISTED)
      .map(({ id, name }) => ({
        name,
        filter: { collectionId: id },
        isOpen: id === open.collectionId,
      }));
    const shelves = this.shelves()
      .slice(0, MOST_LISTED)
      .map(({ name }) => ({ name, filter: { shelf: name }, isOpen: name === open.shelf }));
    return [
      { label: 'collections.title', places: collections },
      { label: 'shelves.title', places: shelves },
    ];
  });

  protected async open(filter: Filter): Promise<void> {
    this.query.showOnly(filter);
    await this.navigation.navigateBack('/library');
  }
}
