import { inject, Injectable } from '@angular/core';
import { seriesUnder } from '#models/series/series-groups';
import { seriesKey } from '#models/series/series-name';
import { BulkChanges } from '#services/book/bulk-changes';
import { Catalog } from '#services/catalog/catalog';
import { LibrarySeries } from '#services/series/library-series';
import type { ListedSeries } from '#services/series/listed-series';
import { Dialogs } from '#shared/dialogs/dialogs';

/** Renames a series in all its books. A name that is taken merges the two, after a question. */
@Injectable({ providedIn: 'root' })
export class SeriesRenaming {
  private readonly library = inject(LibrarySeries);
  private readonly catalog = inject(Catalog);
  private readonly bulk = inject(BulkChanges);
  private readonly dialogs = inject(Dialogs);

  /** False if the reader thought better of it. */
  readonly rename = async (listed: ListedSeries, typed: string): Promise<boolean> => {
    const { key, members } = listed.series;
    const namesakes = seriesKey(typed) === key ? [] : this.library.named(typed);
    const target = mergeTarget(listed, namesakes);
    const other = target ?? namesakes[0];
    if (other && !(await this.confirm(listed, other, other === target))) return false;
    const isMeant = (name: string): boolean => seriesKey(name) === key;
    await this.bulk.apply(
      members.map(({ book }) => book.id),
      { names: { action: 'renameSeries', name: target?.name ?? typed, isMeant } },
    );
    await this.catalog.upToDate();
    return true;
  };

  private confirm(
    { name, count }: ListedSeries,
    other: ListedSeries,
    isMerge: boolean,
  ): Promise<boolean> {
    const params = { name: other.name, author: other.note };
    if (!isMerge) {
      const title = { key: 'series.takenTitle', params };
      return this.dialogs.confirm({ title, message: 'series.takenMessage', yes: 'actions.save' });
    }
    return this.dialogs.confirm({
      title: { key: 'shelves.mergeTitle', params },
      message: { key: 'series.mergeMessage', params: { name, count } },
      yes: 'shelves.merge',
    });
  }
}

/** The one of them that the series would become part of under their name. */
function mergeTarget(
  { members: own }: ListedSeries,
  namesakes: ListedSeries[],
): ListedSeries | undefined {
  const together = seriesUnder('', [...own, ...namesakes.flatMap(({ members }) => members)]);
  const joined = new Set(together.find(({ members }) => members[0] === own[0])?.members);
  return namesakes.find(({ members }) => members.some((member) => joined.has(member)));
}
