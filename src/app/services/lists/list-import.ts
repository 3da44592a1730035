import { inject, Injectable } from '@angular/core';
import type { StoredBook } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import { Problem } from '#models/failures/problem';
import { batches } from '#models/storage/batches';
import type { LibraryInfo } from '#models/storage/library-info';
import type { OnProgress } from '#models/text/message';
import { deleteBooks, deleteUnusedCollections } from '#services/book/book-writes';
import { checkLibrary } from '#services/book/undo';
import { Database } from '#services/storage/database';
import { type ReadBook, readBooks, ROWS_AT_ONCE } from '#services/storage/row-reads';
import { saveRecords } from '#services/storage/row-writes';
import { collectionsInOrder } from '#services/storage/tables';
import { countBooks } from '#services/storage/tally';
import type { ReadList } from './list-files';

/** What an import has added. */
export interface Added {
  info: LibraryInfo;
  bookIds: string[];
  collectionIds: string[];
}

/** A cover that was fetched for it is no work of the reader's. */
function isUntouched({ book, covers }: ReadBook): boolean {
  return !book.edits && covers.every(({ kind }) => kind === 'fetched');
}

@Injectable({ providedIn: 'root' })
export class ListImport {
  private readonly database = inject(Database);

  /** One transaction. If anything throws, `onProgress` included, the library is unchanged. */
  add({ addition, basis }: ReadList, onProgress: OnProgress): Promise<Added> {
    const { bookIds, newCollections, pieces } = addition;
    return this.database.write(async (db, info) => {
      // Another window may just have added the same list.
      const present = {
        bookCount: await countBooks(db),
        collections: await collectionsInOrder(db),
      };
      if (!isSame(present, basis)) throw new Problem('lists.changedMeanwhile');
      await saveRecords(
        db,
        info,
        'collections',
        newCollections.map((after) => ({ after })),
      );
      for (const [at, piece] of pieces.entries()) {
        onProgress(at / pieces.length);
        const books = JSON.parse(piece) as StoredBook[];
        await saveRecords(
          db,
          info,
          'books',
          books.map((after) => ({ after })),
        );
      }
      return { info, bookIds, collectionIds: newCollections.map(({ id }) => id) };
    });
  }

  /** What has been changed or used since stays. Gives the number of such books. */
  async takeBack(added: Added, onProgress: OnProgress): Promise<number> {
    const { kept } = await this.database.delete(async (db, info) => {
      checkLibrary(info, added.info);
      const [untouched, changed] = [[] as string[], [] as string[]];
      for (const ids of batches(added.bookIds, ROWS_AT_ONCE)) {
        for (const record of await readBooks(db, ids)) {
          (isUntouched(record) ? untouched : changed).push(record.book.id);
        }
        onProgress(untouched.length / added.bookIds.length / 2);
      }
      const { deleted, books } = await deleteBooks(db, info, untouched);
      // Adding and removing them is nothing to remind the reader of.
      info.unexportedChanges = Math.max(0, info.unexportedChanges - 2 * books.length);
      const collections = await deleteUnusedCollections(db, added.collectionIds);
      return { deleted: deleted.concat(collections), books, kept: changed.length };
    });
    return kept;
  }
}
