import { inject, Injectable } from '@angular/core';
import { isSame } from '#models/book/book-change';
import type { CheckedEdit } from '#models/book/book-edit';
import { batches } from '#models/storage/batches';
import { Problem } from '#models/failures/problem';
import {
  BOOKS_PER_WRITE,
  deleteBooks,
  followErasures,
  forgetBooks,
  storeEdits,
} from '#services/book/book-rows';
import { Database, type OnProgress } from '#services/storage/database';
import { readAllStandings } from '#services/storage/pack-reads';
import { collectionsInOrder, type LibraryDb } from '#services/storage/tables';
import type { ReadList } from './list-files';

/** What an import has added. */
export interface Added {
  bookIds: string[];
  collectionIds: string[];
}

function* editsIn(
  db: LibraryDb,
  pieces: ReadList['pieces'],
  onProgress: OnProgress,
): Generator<Promise<CheckedEdit[]>> {
  const unpack = async (at: number): Promise<CheckedEdit[]> => {
    // While a piece is late, only a request keeps the transaction open.
    for (; ; await db.head.count()) {
      onProgress(at / pieces.length);
      if (pieces[at] === null) throw new Problem('lists.stopped');
      if (pieces[at]) return JSON.parse(pieces[at]) as CheckedEdit[];
    }
  };
  for (const at of pieces.keys()) yield unpack(at);
}

@Injectable({ providedIn: 'root' })
export class ListImport {
  private readonly database = inject(Database);

  /** One transaction. If anything throws, `onProgress` included, the library is unchanged. */
  async add(
    { addition: prepared, pieces, basis }: ReadList,
    onProgress: OnProgress,
  ): Promise<Added> {
    const addition = await prepared;
    return this.database.write(async (db, head) => {
      await followErasures(db, head);
      // Another window may just have added the same list.
      const present = { bookCount: head.bookCount, collections: await collectionsInOrder(db) };
      if (!addition || !isSame(present, basis)) {
        throw new Problem('lists.changedMeanwhile');
      }
      await db.collections.bulkAdd(addition.newCollections);
      await storeEdits(db, head, editsIn(db, pieces, onProgress));
      return {
        bookIds: addition.bookIds,
        collectionIds: addition.newCollections.map(({ id }) => id),
      };
    });
  }

  /** A new collection stays if another book has joined it since. */
  undo({ bookIds, collectionIds }: Added, onProgress: OnProgress): Promise<void> {
    return this.database.erase(
      async (db) => {
        let done = 0;
        for (const ids of batches(bookIds, BOOKS_PER_WRITE)) {
          await deleteBooks(db, ids);
          onProgress((done += ids.length) / bookIds.length);
        }
        const others = await readAllStandings(db);
        for (const id of bookIds) others.delete(id);
        const inUse = new Set([...others.values()].flatMap((other) => other.collectionIds));
        await db.collections.bulkDelete(collectionIds.filter((id) => !inUse.has(id)));
      },
      async (db, head) => {
        await followErasures(db, head);
        await forgetBooks(db, head, bookIds);
        // Adding and removing them is nothing to remind the reader of.
        head.unexportedChanges = Math.max(0, head.unexportedChanges - 2 * bookIds.length);
      },
    );
  }
}
