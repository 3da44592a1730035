import { Component, computed, effect, ElementRef, inject } from '@angular/core';
import { translate, TranslatePipe } from '@ngx-translate/core';
import { type Filter, FIXED_FILTERS } from '#models/catalog/filter';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { LibrarySummary } from '#services/storage/library-summary';

/** The Collections screen has the rest. */
const MOST_COLLECTIONS = 30;

@Component({
  selector: 'app-filter-chips',
  imports: [TranslatePipe],
  template: `
    @let filter = query.filter();
    @if (filter.shelf !== undefined) {
      <button
        type="button"
        class="chip place"
        aria-pressed="true"
        (click)="toggle('shelf', filter.shelf)"
      >
        {{ filter.shelf || ('shelves.none' | translate) }}
      </button>
    }
    <button
      type="button"
      class="chip"
      [attr.aria-pressed]="!query.isFiltered()"
      (click)="query.filterBy({})"
    >
      {{ 'filter.all' | translate }}
    </button>
    @for (option of fixed; track option) {
      <button
        type="button"
        class="chip"
        [attr.aria-pressed]="filter[option.part] === option.value"
        (click)="toggle(option.part, option.value)"
      >
        {{ 'filter.' + option.value | translate }}
      </button>
    }
    @for (collection of collections(); track collection.id) {
      <button
        type="button"
        class="chip place collection"
        [attr.aria-pressed]="collection.id === filter.collectionId"
        (click)="toggle('collectionId', collection.id)"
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
    // An open collection or shelf stands first, with the filters that narrow it right behind.
    .place[aria-pressed='true'] {
      order: -1;
      max-width: min(18rem, 60vw);
    }
    .place {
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
  protected readonly query = inject(CatalogQuery);
  private readonly summary = inject(LibrarySummary);
  protected readonly collections = computed(() => {
    const openId = this.query.filter().collectionId;
    return this.summary
      .collections()
      .filter(({ id }, at) => at < MOST_COLLECTIONS || id === openId);
  });
  protected readonly fixed = FIXED_FILTERS;
  protected readonly label = translate('library.filter');
  private readonly row = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly place = computed(
    () => `${this.query.filter().collectionId}/${this.query.filter().shelf}`,
  );

  constructor() {
    effect(() => {
      this.place();
      requestAnimationFrame(() => this.revealPlace());
    });
  }

  revealPlace(): void {
    if (this.row.querySelector('.place[aria-pressed=true]')) this.row.scrollTo({ left: 0 });
  }

  /** A second tap on a chip takes its part of the filter away. */
  protected toggle<Part extends keyof Filter>(part: Part, value: Filter[Part]): void {
    const filter = this.query.filter();
    this.query.filterBy({ ...filter, [part]: filter[part] === value ? undefined : value });
  }
}
