import { Component, computed, effect, type ElementRef, inject, viewChild } from '@angular/core';
import { translate, TranslatePipe } from '@ngx-translate/core';
import {
  chosenCollectionIds,
  FIXED_FILTERS,
  keepingCollections,
  toggled,
  withCollections,
} from '#models/catalog/filter';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Language } from '#services/settings/language';
import { LibrarySummary } from '#services/storage/library-summary';
import { NAMED_PARTS, partName } from './part-names';

/** The sheet of filters has the rest. */
const MOST_COLLECTIONS = 30;

/** The six chips that always show, then every other part that is set, then the collections. */
@Component({
  selector: 'app-filter-chips',
  imports: [TranslatePipe],
  templateUrl: './filter-chips.html',
  styleUrl: './filter-chips.scss',
  host: { role: 'group', '[attr.aria-label]': 'label()' },
})
export class FilterChips {
  protected readonly query = inject(CatalogQuery);
  protected readonly language = inject(Language);
  private readonly summary = inject(LibrarySummary);
  private readonly row = viewChild.required<ElementRef<HTMLElement>>('row');

  protected readonly fixed = FIXED_FILTERS;
  protected readonly partName = partName;
  protected readonly toggled = toggled;
  protected readonly label = translate('library.filter');
  protected readonly parts = computed(() => {
    const filter = this.query.filter();
    const named = (['figure', ...NAMED_PARTS] as const).filter(
      (part) => filter[part] !== undefined,
    );
    return filter.status === 'stopped' ? ['status' as const, ...named] : named;
  });
  protected readonly setIds = computed(() => {
    const filter = this.query.filter();
    return [...chosenCollectionIds(filter), ...(filter.excludedCollectionIds ?? [])];
  });
  protected readonly collections = computed(() => {
    const setIds = this.setIds();
    return this.summary
      .collections()
      .filter(({ id }, at) => at < MOST_COLLECTIONS || setIds.includes(id));
  });
  private readonly place = computed(() => [this.parts(), this.setIds()].join());

  constructor() {
    effect(() => {
      this.place();
      requestAnimationFrame(() => this.revealPlace());
    });
  }

  revealPlace(): void {
    if (this.parts().length + this.setIds().length > 0) this.row().nativeElement.scrollTo(0, 0);
  }

  /** The text that says how a collection counts, unless its name alone does. */
  protected wording(id: string): string | null {
    const { excludedCollectionIds, inAnyCollection, moreCollectionIds } = this.query.filter();
    if (excludedCollectionIds?.includes(id)) return 'filter.without';
    return inAnyCollection && moreCollectionIds?.includes(id) ? 'filter.or' : null;
  }

  /** A chip opens its collection in place of the open ones. The sheet combines them. */
  protected toggleCollection(id: string): void {
    const filter = this.query.filter();
    this.query.filterBy(
      this.setIds().includes(id)
        ? keepingCollections(filter, (other) => other !== id)
        : withCollections(filter, [id], filter.excludedCollectionIds ?? []),
    );
  }
}
