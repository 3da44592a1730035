import { Component, computed, inject, input, signal } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { isSame } from '#models/book/book-change';
import {
  type FilterOption,
  optionsFor,
  seriesOptions,
  shelfOptions,
} from '#models/catalog/counts/filter-options';
import { booksUnder } from '#models/catalog/counts/filter-counts';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { LibrarySeries } from '#services/series/library-series';
import { Language } from '#services/settings/language';
import { SearchBox } from '#shared/controls/search-box';
import { OptionCount } from './option-count';
import { OptionSearch } from './option-search';
import { type NamedPart, partName } from './part-names';

const HEADINGS: Record<NamedPart, string> = {
  format: 'book.format',
  language: 'book.language',
  decade: 'filter.decade',
  author: 'filter.author',
  series: 'book.series',
  publisher: 'book.publisher',
  shelf: 'book.shelfLocation',
};

/** The choices for one part of the filter. They are counted only while it is unfolded. */
@Component({
  selector: 'app-part-fold',
  imports: [OptionCount, SearchBox, TranslatePipe],
  template: `
    <details #fold (toggle)="isOpen.set(fold.open)">
      <summary #summary>
        {{ headings[part()] | translate }}
        <strong>{{ partName(query.filter(), part(), language) }}</strong>
      </summary>
      @if (isOpen()) {
        @if (search.isNeeded()) {
          <app-search-box
            [hint]="'filter.among' | translate: { count: options().length }"
            [text]="search.text()"
            (typed)="search.text.set($event)"
          />
        }
        <div class="chips">
          @if (isChosenEmpty()) {
            <button
              type="button"
              class="chip"
              aria-pressed="true"
              (click)="query.filterBy(otherParts()); summary.focus()"
            >
              {{ partName(query.filter(), part(), language) }}
              <small [appCount]="0"></small>
            </button>
          }
          @for (option of search.offered(); track option.key) {
            <button
              type="button"
              class="chip"
              [attr.aria-pressed]="option.isChosen(query.filter())"
              (click)="toggle(option)"
            >
              {{ option.name }}
              @if (option.note) {
                ({{ option.note }})
              }
              <small [appCount]="option.count"></small>
            </button>
          } @empty {
            <p class="hint">{{ 'library.noMatch' | translate }}</p>
          }
        </div>
      }
    </details>
  `,
  styles: `
    details {
      border-top: 1px solid var(--rule);
    }
    summary {
      padding: 12px 0;
      overflow-wrap: anywhere;
      cursor: pointer;
    }
    strong {
      margin-left: 0.5em;
      color: var(--accent);
      font-family: var(--serif);
    }
    app-search-box,
    .chips {
      margin-bottom: 12px;
    }
  `,
})
export class PartFold {
  private readonly series = inject(LibrarySeries);
  protected readonly query = inject(CatalogQuery);
  protected readonly language = inject(Language);

  readonly part = input.required<NamedPart>();

  protected readonly headings = HEADINGS;
  protected readonly partName = partName;
  protected readonly isOpen = signal(false);
  /** A choice in this part changes none of its counts. */
  protected readonly otherParts = computed(
    () => ({ ...this.query.filter(), [this.part()]: undefined }),
    { equal: isSame },
  );
  protected readonly options = computed(() => {
    const part = this.part();
    const books = booksUnder(this.query.unfiltered(), this.otherParts());
    if (part === 'series') {
      return seriesOptions(this.series.all(), books, (one) => this.series.booksOf(one));
    }
    const options =
      part === 'shelf' ? shelfOptions(books, this.language.locale()) : optionsFor(part, books);
    if (part === 'author' || part === 'publisher') return options;
    return options.map((one) => ({ ...one, name: partName(one.filter(), part, this.language) }));
  });
  protected readonly search = new OptionSearch(this.options, (option) =>
    option.isChosen(this.query.filter()),
  );
  /** The other parts may leave the chosen value no book, and so no option to take it back by. */
  protected readonly isChosenEmpty = computed(() => {
    const filter = this.query.filter();
    return filter[this.part()] !== undefined && !this.options().some((one) => one.isChosen(filter));
  });

  protected toggle(option: FilterOption): void {
    const isChosen = option.isChosen(this.query.filter());
    this.query.filterBy({ ...this.otherParts(), ...(isChosen ? {} : option.filter()) });
  }
}
