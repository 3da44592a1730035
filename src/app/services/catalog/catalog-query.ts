import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { debounce, merge, of, Subject, switchMap, timer } from 'rxjs';
import { isSame } from '#models/book/book-change';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { type Filter, filterTest, keepingCollections } from '#models/catalog/filter';
import type * as Near from '#models/catalog/search/near-search';
import type { Scan } from '#models/catalog/search/scan';
import { allOf, searchTest } from '#models/catalog/search/search';
import { SearchRun } from '#models/catalog/search/search-run';
import { presentName, shelfKey } from '#models/catalog/shelves';
import { inSlices } from '#services/platform/time-slices';
import { LibrarySummary } from '#services/storage/library-summary';
import { Preferences } from '#services/settings/preferences';
import { Catalog } from './catalog';
import { FirstScreen } from './first-screen';

const SEARCH_DEBOUNCE_MS = 200;
const BOOKS_PER_STEP = 1000;

/** What the reader is looking at in the Library. It lives in memory only. */
@Injectable({ providedIn: 'root' })
export class CatalogQuery {
  private readonly catalog = inject(Catalog);
  private readonly firstScreen = inject(FirstScreen).entries;
  private readonly collections = inject(LibrarySummary).collections;
  private readonly sort = inject(Preferences).sort;
  private readonly typing = new Subject<string>();
  private readonly settling = new Subject<void>();
  private readonly nearCode = signal<typeof Near | null>(null);
  private readonly nearFinder = computed(() => {
    const [code, index] = [this.nearCode(), this.catalog.index()];
    return code && index && new code.NearFinder(index);
  });
  private readonly chosenFilter = signal<Filter>({});
  /** Without the collections that have been deleted since. */
  private readonly liveFilter = computed(() => {
    const collections = this.collections();
    return keepingCollections(this.chosenFilter(), (id) =>
      collections.some((one) => one.id === id),
    );
  });
  /** The names that the open shelf has been given since it was opened. */
  private readonly laterShelfNames = signal<string[]>([]);

  readonly typed = toSignal(this.typing, { initialValue: '' });
  readonly query = toSignal(
    this.typing.pipe(
      debounce((text) => (text ? merge(timer(SEARCH_DEBOUNCE_MS), this.settling) : of(0))),
    ),
    { initialValue: '' },
  );
  readonly filter = computed(
    (): Filter => {
      const [filter, laterNames] = [{ ...this.liveFilter() }, this.laterShelfNames()];
      if (filter.shelf && laterNames.length > 0) {
        filter.shelf = presentName([filter.shelf, ...laterNames], this.catalog.unsorted() ?? []);
      }
      return filter;
    },
    { equal: isSame },
  );
  readonly isFiltered = computed(() => filterTest(this.filter()) !== null);
  /** A new value means that the reader asked for other books. */
  readonly request = computed(() => [this.query(), this.liveFilter(), this.sort()], {
    equal: isSame,
  });

  private readonly searchTest = computed(() => searchTest(this.query(), this.collections()));
  private readonly filterScan = computed(() => {
    const test = filterTest(this.filter());
    return (test && this.catalog.index()?.scan(test)) ?? null;
  });
  /** Keeps its last run, which the pause after a key may already have finished. */
  private readonly runner = computed(() => {
    const [index, collections] = [this.catalog.index(), this.collections()];
    let last: SearchRun | null = null;
    return (text: string): SearchRun | null =>
      last?.text === text ? last : (last = index && new SearchRun(text, index, collections));
  });
  private readonly run = computed(() => this.runner()(this.query()));
  private readonly searchScan = computed(() => this.run()?.exact ?? null);

  /** False while books are still loading, when `results` may lack some. */
  readonly isComplete = computed(() => this.catalog.index() !== null);
  private readonly exact = computed(() => {
    const [index, scans] = [this.catalog.index(), [this.searchScan(), this.filterScan()]];
    if (index && scans.some(Boolean)) return index.list(this.sort(), ...scans);
    const test = allOf([filterTest(this.filter()), this.searchTest()]);
    return this.catalog.entries() ?? this.firstScreen().filter((entry) => test?.(entry) ?? true);
  });
  private readonly near = computed(() => this.nearWithin(this.filterScan()));
  /** Whether the results are only near the search, which had no exact hit. */
  readonly isNear = computed(() => this.near().length > 0);
  readonly results = computed(() => (this.isNear() ? this.near() : this.exact()));
  /** Whether hits in titles and authors stand before others, each in the saved order. */
  readonly isRanked = computed(() => this.searchScan()?.isRanked() ?? false);

  /** What the search finds without the filter, in no order. */
  readonly unfiltered = computed((): readonly CatalogEntry[] => {
    const scan = this.searchScan();
    if (scan?.count() === 0) return this.nearWithin(null);
    return (scan ? this.catalog.index()?.list(this.sort(), scan) : this.catalog.unsorted()) ?? [];
  });
  /** How many books the search finds without the filter. */
  readonly unfilteredCount = computed(() =>
    this.isFiltered() ? this.searchScan()?.count() || this.nearWithin(null).length : 0,
  );

  constructor() {
    const advance = (text: string): boolean =>
      this.runner()(text)?.advance(BOOKS_PER_STEP, this.nearFinder()) ?? false;
    this.typing.pipe(switchMap((text) => inSlices(() => advance(text)))).subscribe();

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
    if (!text || this.nearCode()) return;
    import('#models/catalog/search/near-search')
      .then((code) => this.nearCode.set(code))
      .catch(console.warn);
  }

  /** Ends the pause after a key, for an action that needs the results of what is typed. */
  settle(): void {
    this.settling.next();
  }

  filterBy(filter: Filter): void {
    this.chosenFilter.set(filter);
    this.laterShelfNames.set([]);
  }

  /** Keeps the open shelf open when it is renamed or merged, and when that is undone. */
  followShelf(from: string, to: string): void {
    if (shelfKey(this.filter().shelf ?? '') !== shelfKey(from)) return;
    this.laterShelfNames.update((names) => [...names, to]);
  }

  /** Ends the search, so that all of the filter's books show. */
  showOnly(filter: Filter): void {
    this.search('');
    this.filterBy(filter);
  }

  private nearWithin(filter: Scan | null): CatalogEntry[] {
    return this.run()?.nearHits(this.nearFinder(), this.sort(), filter) ?? [];
  }
}
