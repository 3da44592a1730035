import { inject, Injectable } from '@angular/core';
import { FACETS } from '#models/catalog/counts/facets';
import type { NamedCount } from '#models/catalog/counts/named-count';
import { filterTest } from '#models/catalog/filter';
import { BulkChanges } from '#services/book/bulk-changes';
import type { BrowseKind } from '#services/catalog/browse-view';
import { Catalog } from '#services/catalog/catalog';
import { CatalogQuery } from '#services/catalog/catalog-query';
import { Counts } from '#services/catalog/counts';
import type { KnownKind } from '#services/catalog/known-values';
import type { ListedSeries } from '#services/series/listed-series';
import { Dialogs } from '#shared/dialogs/dialogs';
import { SeriesRenaming } from '#shared/series/series-renaming';

interface Renaming {
  suggest: KnownKind;
  rename: (item: NamedCount, name: string) => Promise<boolean>;
}

const ACTIONS = { author: 'renameAuthor', publisher: 'renamePublisher' } as const;

/** Gives an author, a series or a publisher another name, in every spelling and on all their books. */
@Injectable()
export class Renamings {
  private readonly bulk = inject(BulkChanges);
  private readonly counts = inject(Counts);
  private readonly dialogs = inject(Dialogs);
  private readonly entries = inject(Catalog).unsorted;
  private readonly query = inject(CatalogQuery);
  private readonly series = inject(SeriesRenaming);

  readonly of: Partial<Record<BrowseKind, Renaming>> = {
    author: { suggest: 'authors', rename: (item, name) => this.rename('author', item, name) },
    series: {
      suggest: 'series',
      rename: (item, name) => this.series.rename(item as ListedSeries, name),
    },
    publisher: {
      suggest: 'publishers',
      rename: (item, name) => this.rename('publisher', item, name),
    },
  };

  private async rename(
    kind: keyof typeof ACTIONS,
    item: NamedCount,
    typed: string,
  ): Promise<boolean> {
    const { keyOf, filterFor } = FACETS[kind];
    const isMeant = (name: string): boolean => keyOf(name) === item.key;
    const named = this.counts.of[kind]().find(({ key }) => key === keyOf(typed));
    const other = isMeant(typed) ? undefined : named;
    if (other && !(await this.confirmMerge(item, other))) return false;
    const isTheirs = filterTest(filterFor(item));
    const ids = (this.entries() ?? []).filter((entry) => isTheirs?.(entry)).map(({ id }) => id);
    const name = other?.name ?? typed;
    await this.bulk.apply(ids, { names: { action: ACTIONS[kind], name, isMeant } });
    // A chip with the old name would show no books.
    const { [kind]: open, ...rest } = this.query.filter();
    if (open && isMeant(open.name)) this.query.filterBy(rest);
    return true;
  }

  private confirmMerge({ name, count }: NamedCount, other: NamedCount): Promise<boolean> {
    return this.dialogs.confirm({
      title: { key: 'shelves.mergeTitle', params: { name: other.name } },
      message: { key: 'browse.mergeMessage', params: { name, count } },
      yes: 'shelves.merge',
    });
  }
}
