import { Component, computed, effect, ElementRef, inject } from '@angular/core';
import { translate, TranslatePipe } from '@ngx-translate/core';
import { FIXED_FILTERS } from '../../models/catalog/filter';
import { CatalogQuery } from '../../services/catalog/catalog-query';
import { LibrarySummary } from '../../services/storage/library-summary';

@Component({
  selector: 'app-filter-chips',
  imports: [TranslatePipe],
  template: `
    @for (filter of fixed; track filter) {
      <button
        type="button"
        class="chip"
        [attr.aria-pressed]="filter === chosen()"
        (click)="catalogQuery.filterBy(filter)"
      >
        {{ 'filter.' + filter | translate }}
      </button>
    }
    @for (collection of collections(); track collection.id) {
      <button
        type="button"
        class="chip collection"
        [attr.aria-pressed]="collection.id === chosen()"
        (click)="catalogQuery.filterBy({ collectionId: collection.id })"
      >
        {{ collection.name }}
      </button>
    }
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      gap: 6px;
      min-width: 0;
      margin: -4px calc(-1 * var(--gutter-right)) -4px calc(-1 * var(--gutter-left));
      padding: 4px var(--gutter-right) 4px var(--gutter-left);
      overflow-x: auto;
      @media (pointer: coarse) {
        scrollbar-width: none;
      }
    }
    .chip {
      flex: none;
      max-width: min(18rem, 80vw);
    }
    .collection {
      display: block;
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
      font-family: var(--serif);
    }
  `,
  host: { role: 'group', '[attr.aria-label]': 'label()' },
})
export class FilterChips {
  protected readonly catalogQuery = inject(CatalogQuery);
  protected readonly collections = inject(LibrarySummary).collections;
  protected readonly fixed = FIXED_FILTERS;
  protected readonly label = translate('library.filter');
  protected readonly chosen = computed(() => {
    const filter = this.catalogQuery.filter();
    return typeof filter === 'object' ? filter.collectionId : filter;
  });

  private readonly row = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  constructor() {
    effect(() => {
      this.chosen();
      requestAnimationFrame(() => this.revealChosen());
    });
  }

  /** A collection that was opened from another screen may have its chip far to the right. */
  revealChosen(): void {
    const chip = this.row.querySelector<HTMLElement>('[aria-pressed=true]');
    const left = chip ? chip.offsetLeft - (this.row.clientWidth - chip.offsetWidth) / 2 : 0;
    this.row.scrollTo({ left });
  }
}
