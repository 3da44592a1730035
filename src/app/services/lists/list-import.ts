import { inject, Injectable } from '@angular/core';
import type { NewBook } from '../../models/book/book-change';
import { collectionNameKey, newCollection, nextSortIndex } from '../../models/book/collection';
import type { ListedBook } from '../../models/lists/row-reader';
import { batches } from '../../models/storage/batches';
import { Problem } from '../../models/text/problem';
import {
  BOOKS_PER_WRITE,
  createBooks,
  deleteBooks,
  followErasures,
  forgetBooks,
} from '../book/book-rows';
import { Database, type OnProgress } from '../storage/database';
import type { ReadList } from './list.worker';

/** What an import has added. */
export interface Addition {
  bookIds: string[];
  collectionIds: string[];
}

function* newBooks(
  pieces: string[],
  idByKey: Map<string, string>,
  onProgress: OnProgress,
): Generator<NewBook> {
  for (const [done, piece] of pieces.entries()) {
    onProgress(done / pieces.length);
    for (const { fields, addedAt, collections } of JSON.parse(piece) as ListedBook[]) {
      const joinCollectionIds = collections.flatMap(
        (name) => idByKey.get(collectionNameKey(name)) ?? [],
      );
      yield { fields, joinCollectionIds, createdAt: addedAt ?? undefined };
    }
  }
}

@Injectable({ providedIn: 'root' })
export class ListImport {
  private readonly database = inject(Database);

  /** One transaction. If anything throws, `onProgress` included, the library is unchanged. */
  add({ preview, pieces, comparedWith }: ReadList, onProgress: OnProgress): Promise<Addition> {
    return this.database.write(async (db, head) => {
      await followErasures(db, head);
      // Another window may just have added the same list.
      if (head.bookCount !== comparedWith) throw new Problem('lists.changedMeanwhile');
      const present = await db.collections.toArray();
      const idByKey = new Map(present.map(({ id, name }) => [collectionNameKey(name), id]));
      const firstIndex = nextSortIndex(present);
      const created = preview.collections
        .filter((name) => !idByKey.has(collectionNameKey(name)))
        .map((name, at) => newCollection(name, firstIndex + at));
      for (const { id, name } of created) idByKey.set(collectionNameKey(name), id);
      await db.collections.bulkAdd(created);
      const bookIds = await createBooks(db, head, newBooks(pieces, idByKey, onProgress));
      return { bookIds, collectionIds: created.map(({ id }) => id) };
    });
  }

  /** A new collection stays if another book has joined it since. */
  undo({ bookIds, collectionIds }: Addition, onProgress: OnProgress): Promise<void> {
    return this.database.erase(
      async (db) => {
        let done = 0;
        // In the order of their keys, each batch's links lie side by side.
        for (const ids of batches(bookIds.toSorted(), BOOKS_PER_WRITE)) {
          await deleteBooks(db, ids);
          onProgress((done += ids.length) / bookIds.length);
        }
        const links = await db.bookCollections.toCollection().primaryKeys();
        const inUse = new Set(links.map(([, collectionId]) => collectionId));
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
