import { inject, Injectable } from '@angular/core';
import { NavigationStart, Router } from '@angular/router';
import { type BulkChange, checkBulkChange, undoOf } from '#models/book/bulk-change';
import type { Standing } from '#models/book/standing';
import { describeFailure } from '#models/failures/problem';
import { LibrarySummary } from '#services/storage/library-summary';
import { Notices } from '#services/text/notices';
import { Books } from './books';

/** Changes many books in one transaction, and offers to undo that until the screen is left. */
@Injectable({ providedIn: 'root' })
export class BulkChanges {
  private readonly books = inject(Books);
  private readonly summary = inject(LibrarySummary);
  private readonly notice = inject(Notices).current;

  constructor() {
    inject(Router).events.subscribe((event) => {
      if (event instanceof NavigationStart && this.notice()?.undo) this.notice.set(null);
    });
  }

  async apply(ids: readonly string[], wanted: BulkChange): Promise<void> {
    const change = await this.withoutDeletedCollections(checkBulkChange(wanted));
    const replaced = await this.books.updateAll(ids, () => change);
    const undo = (): void => void this.undo(change, replaced);
    this.notice.set({ key: 'bulk.changed', params: { count: replaced.length }, undo });
  }

  /** Another window may have deleted one since it was ticked. */
  private async withoutDeletedCollections(change: BulkChange): Promise<BulkChange> {
    if (!change.joinCollectionIds) return change;
    await this.summary.upToDate();
    const live = new Set(this.summary.collections().map(({ id }) => id));
    return { ...change, joinCollectionIds: change.joinCollectionIds.filter((id) => live.has(id)) };
  }

  private async undo(change: BulkChange, replaced: Standing[]): Promise<void> {
    const before = new Map(replaced.map((standing) => [standing.id, standing]));
    const offer = this.notice();
    this.notice.set(null);
    await this.books
      .updateAll(before.keys(), (now) => undoOf(change, before.get(now.id) as Standing, now))
      .catch((error) => {
        const { key, params } = describeFailure(error);
        this.notice.set({ key, params, undo: offer?.undo });
      });
  }
}
