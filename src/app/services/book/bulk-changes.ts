import { inject, Injectable } from '@angular/core';
import { NavigationStart, Router } from '@angular/router';
import type { BookChange } from '../../models/book/book-change';
import { type BulkChange, undoOf } from '../../models/book/bulk-change';
import { describeFailure } from '../../models/text/problem';
import { Notices } from '../text/notices';
import { Books } from './books';

/** Changes many books in one transaction, and offers to undo that until the screen is left. */
@Injectable({ providedIn: 'root' })
export class BulkChanges {
  private readonly books = inject(Books);
  private readonly notice = inject(Notices).current;

  constructor() {
    inject(Router).events.subscribe((event) => {
      if (event instanceof NavigationStart && this.notice()?.undo) this.notice.set(null);
    });
  }

  async apply(ids: readonly string[], change: BulkChange): Promise<void> {
    const undos = new Map<string, BookChange>();
    await this.books.updateAll(ids, (record) => {
      const undo = undoOf(record, change);
      if (undo) undos.set(record.book.id, undo);
      return undo && change;
    });
    const undo = (): void => void this.undo(undos);
    this.notice.set({ key: 'bulk.changed', params: { count: undos.size }, undo });
  }

  private async undo(undos: Map<string, BookChange>): Promise<void> {
    const offer = this.notice();
    this.notice.set(null);
    await this.books
      .updateAll([...undos.keys()], ({ book }) => undos.get(book.id) ?? null)
      .catch((error) => {
        const { key, params } = describeFailure(error);
        this.notice.set({ key, params, undo: offer?.undo });
      });
  }
}
