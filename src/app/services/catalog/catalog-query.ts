import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { debounce, of, Subject, timer } from 'rxjs';
import { type Filter, filterTest } from '../../models/catalog/filter';
import type { nearMatches } from '../../models/catalog/near-search';
import { allOf, searchTest } from '../../models/catalog/search';
import { LibrarySummary } from '../storage/library-summary';
import { Preferences } from '../settings/preferences';
import { Catalog } from './catalog';

const SEARCH_DEBOUNCE_MS = 200;

/** What the reader is looking at in the Library. It lives in memory only. */
@Injectable({ providedIn: 'root' })
export class CatalogQuery {
  private readonly catalog = inject(Catalog);
  private readonly collections = inject(LibrarySummary).collections;
  private readonly sort = inject(Preferences).sort;
  private readonly typing = new Subject<string>();
  private readonly nearMatches = signal<typeof nearMatches | null>(null);
  private readonly chosenFilter = signal<Filter>({});

  readonly typed = toSignal(this.typing, { initialValue: '' });
  readonly query = toSignal(
    this.typing.pipe(debounce((text) => (text ? timer(SEARCH_DEBOUNCE_MS) : of(0)))),
    { initialValue: '' },
  );
  readonly filter = computed(
    (): Filter => {
      const { collectionId, ...rest } = this.chosenFilter();
      const isThere = this.collections().some(({ id }) => id === collectionId);
      return isThere ? this.chosenFilter() : rest;
    },
    { equal: (a, b) => JSON.stringify(a) === JSON.stringify(b) },
  );
  readonly isFiltered = computed(() => filterTest(this.filter()) !== null);

  private readonly searchTest = computed(() => searchTest(this.query(), this.collections()));
  private readonly test = computed(() => allOf([filterTest(this.filter()), this.searchTest()]));
  private readonly matches = computed(() => {
    const test = this.test();
    return test && this.catalog.index()?.matches(test);
  });

  /** False while books are still loading, when `results` may lack some. */
  readonly isComplete = computed(() => this.catalog.index() !== null);
  private readonly exact = computed(() => {
    const [index, matches] = [this.catalog.index(), this.matches()];
    if (index && matches) return index.list(this.sort(), matches);
    return (
      this.catalog.entries() ??
      this.catalog.firstScreen().filter((entry) => this.test()?.(entry) ?? true)
    );
  });

  private readonly near = computed(() => {
    const [nearMatches, index, filter] = [
      this.nearMatches(),
      this.catalog.index(),
      filterTest(this.filter()),
    ];
    // An exact hit outside the filter means that the words were spelt right.
    const isWanted = this.searchTest() && this.exact().length === 0 && this.unfilteredCount() === 0;
    if (!nearMatches || !index || !isWanted) return [];
    const entries = filter
      ? index.list(this.sort(), index.matches(filter))
      : (this.catalog.entries() ?? []);
    return nearMatches(this.query(), entries, this.collections());
  });
  /** Whether the results are only near the search, which had no exact hit. */
  readonly isNear = computed(() => this.near().length > 0);
  readonly results = computed(() => (this.isNear() ? this.near() : this.exact()));

  /** How many books the search finds without the filter. */
  readonly unfilteredCount = computed(() => {
    const test = this.searchTest();
    return test && this.isFiltered() ? (this.catalog.entries()?.filter(test).length ?? 0) : 0;
  });

  constructor() {
    const libraryId = inject(LibrarySummary).filledLibraryId;
    let known = libraryId();
    effect(() => {
      if (known && known !== libraryId()) untracked(() => this.showOnly({}));
      known = libraryId();
    });
  }

  search(text: string): void {
    this.typing.next(text);
    // It loads during the pause after the first key, and so costs the start nothing.
    if (!text || this.nearMatches()) return;
    import('../../models/catalog/near-search')
      .then((module) => this.nearMatches.set(module.nearMatches))
      .catch(console.warn);
  }

  filterBy(filter: Filter): void {
    this.chosenFilter.set(filter);
  }

  /** Ends the search, so that all of the filter's books show. */
  showOnly(filter: Filter): void {
    this.search('');
    this.filterBy(filter);
  }
}
