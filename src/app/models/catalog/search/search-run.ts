import type { Collection } from '#models/book/collection';
import type { Sort } from '#models/settings/settings';
import type { CatalogEntry } from '../catalog-entry';
import type { CatalogIndex } from '../catalog-index';
import type { NearSearch, nearSearch } from './near-search';
import type { Scan } from './scan';
import { namesTest, searchTest } from './search';

/** The rules of the near search, which are null until they have loaded. */
export type NearRules = typeof nearSearch | null;

/** One search of the whole library: for exact hits, and then for near ones if there is none. */
export class SearchRun {
  /** Null if the text holds no word. */
  readonly exact: Scan | null;
  private near?: NearSearch & { scan: Scan };

  constructor(
    readonly text: string,
    private readonly index: CatalogIndex,
    private readonly collections: readonly Collection[],
  ) {
    const test = searchTest(text, collections);
    this.exact = test && index.scan(test).favouring(namesTest(text));
  }

  /** Does a part of the work ahead of need. False once none is left. */
  advance(count: number, rules: NearRules): boolean {
    return this.exact?.advance(count) || (this.nearBy(rules)?.scan.advance(count) ?? false);
  }

  /** The closest first. An exact hit, also outside the filter, means that the spelling is right. */
  nearHits(rules: NearRules, sort: Sort, filter: Scan | null): CatalogEntry[] {
    const near = this.nearBy(rules);
    return near ? near.closestFirst(this.index.list(sort, near.scan, filter)) : [];
  }

  private nearBy(rules: NearRules): SearchRun['near'] {
    if (this.near || !rules || this.exact?.count() !== 0) return this.near;
    const search = rules(this.text, this.collections);
    return (this.near = { ...search, scan: this.index.scan(search.test) });
  }
}
