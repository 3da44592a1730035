import type { Collection } from '#models/book/collection';
import type { Sort } from '#models/settings/settings';
import type { CatalogEntry } from '../catalog-entry';
import type { CatalogIndex } from '../catalog-index';
import type { NearFinder, NearSearch } from './near-search';
import type { Scan } from './scan';
import { namesTest, searchTest } from './search';

/** One search of the whole library: for exact hits, and then for near ones if there is none. */
export class SearchRun {
  /** Null if the text holds no word. */
  readonly exact: Scan | null;
  private near?: NearSearch;

  constructor(
    readonly text: string,
    private readonly index: CatalogIndex,
    private readonly collections: readonly Collection[],
  ) {
    const test = searchTest(text, collections);
    this.exact = test && index.scan(test).favouring(namesTest(text));
  }

  /** Does a part of the work ahead of need. False once none is left. The finder loads late. */
  advance(count: number, finder: NearFinder | null): boolean {
    if (!this.exact) return false;
    if (this.exact.advance(count) || finder?.prepare(count)) return true;
    return this.nearBy(finder)?.scan.advance(count) ?? false;
  }

  /** The closest first. An exact hit, also outside the filter, means that the spelling is right. */
  nearHits(finder: NearFinder | null, sort: Sort, filter: Scan | null): CatalogEntry[] {
    const near = this.nearBy(finder);
    return near ? near.closestFirst(this.index.list(sort, near.scan, filter)) : [];
  }

  private nearBy(finder: NearFinder | null): NearSearch | undefined {
    if (this.exact?.count() === 0) this.near ??= finder?.search(this.text, this.collections);
    return this.near;
  }
}
