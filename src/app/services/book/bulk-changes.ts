import { inject, Injectable } from '@angular/core';
import type { StoredBook } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import {
  type BulkChange,
  type BulkPart,
  bulkPartOf,
  checkBulkChange,
  partAfter,
  partUndone,
} from '#models/book/bulk-change';
import type { LibraryInfo } from '#models/storage/library-info';
import { Database } from '#services/storage/database';
import { deletedNow, recordDeletions } from '#services/storage/deletions';
import { LibrarySummary } from '#services/storage/library-summary';
import { changeBooks, deleteUnusedCollections } from './book-writes';
import { checkLibrary, Undo } from './undo';

interface Applied {
  info: LibraryInfo;
  change: BulkChange;
  /** Each book that is now different, as it was. */
  replaced: Map<string, BulkPart>;
}

/** Null if that leaves the book as it is. */
function withPart(book: StoredBook, part: BulkPart): StoredBook | null {
  return isSame(bulkPartOf(book), bulkPartOf(part)) ? null : Object.assign({}, book, part);
}

/** Changes many books in one transaction, and offers to undo that. */
@Injectable({ providedIn: 'root' })
export class BulkChanges {
  private readonly database = inject(Database);
  private readonly summary = inject(LibrarySummary);
  private readonly undo = inject(Undo);

  async apply(ids: readonly string[], wanted: BulkChange): Promise<void> {
    await this.summary.upToDate();
    const newCollectionIds = this.summary
      .collections()
      .filter(
        ({ id, createdAt }) =>
          wanted.joinCollectionIds?.includes(id) && this.undo.covers(createdAt),
      )
      .map(({ id }) => id);
    const applied = await this.write(ids, checkBulkChange(wanted));
    this.undo.offer({
      message: { key: 'bulk.changed', params: { count: applied.replaced.size } },
      takeBack: () => this.takeBack(applied, newCollectionIds),
    });
  }

  private write(ids: readonly string[], wanted: BulkChange): Promise<Applied> {
    return this.database.write(async (db, info) => {
      // Another window may have deleted one since it was ticked.
      const joined = await db.collections.bulkGet(wanted.joinCollectionIds ?? []);
      const change = { ...wanted, joinCollectionIds: joined.flatMap((one) => one?.id ?? []) };
      const replaced = new Map<string, BulkPart>();
      await changeBooks(db, info, ids, (book) => {
        const after = withPart(book, partAfter(book, change));
        if (after) replaced.set(book.id, bulkPartOf(book));
        return after;
      });
      return { info, change, replaced };
    });
  }

  private takeBack(
    { info: then, change, replaced }: Applied,
    collectionIds: string[],
  ): Promise<void> {
    return this.database.write(async (db, info) => {
      checkLibrary(info, then);
      await changeBooks(db, info, [...replaced.keys()], (book) =>
        withPart(book, partUndone(replaced.get(book.id) as BulkPart, change, book)),
      );
      await recordDeletions(db, info, deletedNow(await deleteUnusedCollections(db, collectionIds)));
    });
  }
}
