import { inject, Injectable } from '@angular/core';
import { isStorageFull } from '#models/failures/problem';
import { Books } from '#services/book/books';
import { Collections } from '#services/book/collections';
import { Undo, type UndoStep } from '#services/book/undo';
import { RecentlyDeleted } from '#services/deleted/recently-deleted';
import type { WaitingKind } from '#services/storage/kept/discard';
import { Dialogs } from '#shared/dialogs/dialogs';

type Manner = Pick<UndoStep, 'leavesScreen'>;

const DONE = { books: 'deleted.booksWent', collections: 'deleted.collectionsWent' } as const;

/** Deletes what the reader has agreed to delete: with an Undo, or on a full storage for good. */
@Injectable({ providedIn: 'root' })
export class Deleting {
  private readonly stores = { books: inject(Books), collections: inject(Collections) };
  private readonly deleted = inject(RecentlyDeleted);
  private readonly dialogs = inject(Dialogs);
  private readonly undo = inject(Undo);

  /** Answers whether they went. It tells the reader of a failure itself. */
  async run(kind: WaitingKind, ids: string[], manner?: Manner): Promise<boolean> {
    const deleting = this.delete(kind, ids, manner);
    return (await this.dialogs.attempt(deleting, 'errors.notDeleted')) && deleting;
  }

  private async delete(kind: WaitingKind, ids: string[], manner?: Manner): Promise<boolean> {
    try {
      await this.stores[kind].deleteAll(ids);
    } catch (error) {
      if (!isStorageFull(error)) throw error;
      return this.deleteWithoutRoom(kind, ids, manner);
    }
    const message = { key: DONE[kind], params: { count: ids.length } };
    this.undo.offer({ ...manner, message, takeBack: () => this.deleted.putBack(kind, ids) });
    return true;
  }

  private async deleteWithoutRoom(
    kind: WaitingKind,
    ids: string[],
    manner?: Manner,
  ): Promise<boolean> {
    const choice = (await this.deleted.holdsAnything())
      ? await this.dialogs.choose('deleted.fullTitle', 'deleted.fullOrEmpty', [
          'deleted.emptyFirst',
          'deleted.forGood',
        ])
      : await this.dialogs.choose('deleted.fullTitle', 'deleted.full', ['deleted.forGood']);
    if (choice === 'deleted.emptyFirst') {
      await this.deleted.empty();
      return this.delete(kind, ids, manner);
    }
    if (choice) await this.deleted.deleteAtOnce(kind, ids);
    return choice !== null;
  }
}
