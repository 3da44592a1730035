import { inject, Injectable } from '@angular/core';
import { type Collection, collectionNameKey } from '#models/book/collection';
import { BulkChanges } from '#services/book/bulk-changes';
import { Collections } from '#services/book/collections';
import { Catalog } from '#services/catalog/catalog';
import { Deleting } from '#shared/deleted/deleting';
import { Dialogs } from '#shared/dialogs/dialogs';

/** What imports up to 0.3.0 called the collection of the books given up, in each language. */
const STAND_IN_NAMES = ['not finished', 'nicht beendet', 'non terminé', 'sin terminar'];

/** Marks many books as given up, and moves them out of the collections that stood in for that. */
@Injectable({ providedIn: 'root' })
export class GivingUp {
  private readonly bulk = inject(BulkChanges);
  private readonly catalog = inject(Catalog);
  private readonly collections = inject(Collections);
  private readonly deleting = inject(Deleting);
  private readonly dialogs = inject(Dialogs);

  /** Gives the collections that this has emptied. */
  async mark(ids: readonly string[]): Promise<Collection[]> {
    const standIns = this.collections
      .all()
      .filter((one) => STAND_IN_NAMES.includes(collectionNameKey(one.name)) && !this.isEmpty(one));
    const leaveCollectionIds = standIns.map(({ id }) => id);
    await this.bulk.apply(ids, { fields: { status: 'stopped' }, leaveCollectionIds });
    await this.catalog.upToDate();
    return standIns.filter((one) => this.isEmpty(one));
  }

  async offerToDelete({ id, name }: Collection): Promise<void> {
    const isSure = await this.dialogs.confirm({
      title: { key: 'bulk.emptiedTitle', params: { name } },
      message: 'bulk.emptiedMessage',
      yes: 'actions.delete',
      no: 'bulk.keepCollection',
      isDestructive: true,
    });
    if (isSure) await this.deleting.run('collections', [id]);
  }

  /** False while that is not known. */
  private isEmpty({ id }: Collection): boolean {
    const entries = this.catalog.unsorted();
    return entries?.every(({ collectionIds }) => !collectionIds.includes(id)) ?? false;
  }
}
