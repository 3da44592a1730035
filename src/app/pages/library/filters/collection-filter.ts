import { Component, computed, inject } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { removeCircleOutline } from 'ionicons/icons';
import { without } from '#models/book/book-change';
import { collectionCounts } from '#models/catalog/counts/filter-counts';
import { chosenCollectionIds, withCollections } from '#models/catalog/filter';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { LibrarySummary } from '#services/storage/library-summary';
import { Icon } from '#shared/controls/icon';
import { SearchBox } from '#shared/controls/search-box';
import { OptionCount } from './option-count';
import { OptionSearch } from './option-search';

/** Chooses collections, combines them, and excludes them. */
@Component({
  selector: 'app-collection-filter',
  imports: [OptionCount, Icon, SearchBox, TranslatePipe],
  template: `
    <h3 class="label">{{ 'collections.title' | translate }}</h3>
    @if (search.isNeeded()) {
      <app-search-box
        [hint]="'filter.among' | translate: { count: collections().length }"
        [text]="search.text()"
        (typed)="search.text.set($event)"
      />
    }
    @for (collection of search.offered(); track collection.id) {
      @let isExcluded = excluded().includes(collection.id);
      <div class="pair">
        <button
          type="button"
          class="chip name"
          [class.excluded]="isExcluded"
          [attr.aria-pressed]="chosen().includes(collection.id)"
          (click)="toggleChosen(collection.id)"
        >
          {{ collection.name }}
          <small [appCount]="counts().get(collection.id) ?? 0"></small>
        </button>
        <button
          type="button"
          class="chip exclude"
          [attr.aria-label]="'filter.without' | translate: { name: collection.name }"
          [attr.aria-pressed]="isExcluded"
          (click)="toggleExcluded(collection.id)"
        >
          <app-icon [icon]="excludeIcon" />
        </button>
      </div>
    } @empty {
      <p class="hint">{{ 'library.noMatch' | translate }}</p>
    }
    @if (chosen().length > 1) {
      <div class="pair">
        @for (isAny of [false, true]; track isAny) {
          <label class="chip mode">
            <input
              class="overlay-input"
              type="radio"
              name="collection-mode"
              [checked]="isAny === !!query.filter().inAnyCollection"
              (change)="combine(isAny)"
            />
            {{ (isAny ? 'filter.inAny' : 'filter.inAll') | translate }}
          </label>
        }
      </div>
    }
  `,
  styles: `
    :host {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 6px;
    }
    .label {
      margin: 0;
      font-family: inherit;
    }
    .pair {
      display: flex;
      gap: 6px;
    }
    .name {
      flex: 1;
      justify-content: space-between;
      font-family: var(--serif);
      text-align: start;
    }
    .excluded {
      text-decoration: line-through;
    }
    .exclude {
      flex: none;
      padding: 0;
      font-size: 22px;
    }
    .mode {
      flex: 1;
      text-align: center;
    }
  `,
})
export class CollectionFilter {
  protected readonly query = inject(CatalogQuery);
  protected readonly collections = inject(LibrarySummary).collections;

  protected readonly excludeIcon = removeCircleOutline;
  protected readonly chosen = computed(() => chosenCollectionIds(this.query.filter()));
  protected readonly excluded = computed(() => this.query.filter().excludedCollectionIds ?? []);
  protected readonly counts = computed(() =>
    collectionCounts(this.query.unfiltered(), this.query.filter()),
  );
  protected readonly search = new OptionSearch(
    this.collections,
    ({ id }) => this.chosen().includes(id) || this.excluded().includes(id),
  );

  protected toggleChosen(id: string): void {
    this.set(this.flipped(this.chosen(), id), without(this.excluded(), [id]));
  }

  protected toggleExcluded(id: string): void {
    this.set(without(this.chosen(), [id]), this.flipped(this.excluded(), id));
  }

  protected combine(isAny: boolean): void {
    this.query.filterBy({ ...this.query.filter(), inAnyCollection: isAny || undefined });
  }

  /** In the reader's order, which is that of the chips. */
  private flipped(ids: string[], flippedId: string): string[] {
    const all = this.collections().map(({ id }) => id);
    return all.filter((id) => ids.includes(id) !== (id === flippedId));
  }

  private set(chosen: string[], excluded: string[]): void {
    this.query.filterBy(withCollections(this.query.filter(), chosen, excluded));
  }
}
