import { inject, Injectable } from '@angular/core';
import type { StoredBook } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import { Problem } from '#models/failures/problem';
import type { OnProgress } from '#models/text/message';
import type { StepName } from '#services/deleted/steps';
import { Database } from '#services/storage/database';
import { asStep } from '#services/storage/kept/steps';
import { type Change, saveRecords } from '#services/storage/row-writes';
import { collectionsInOrder } from '#services/storage/tables';
import { countBooks } from '#services/storage/tally';
import type { ReadList } from './list-files';

/** How many books an import has added, and the step by which it is taken back. */
export interface Added {
  count: number;
  step: StepName;
}

function asNew<Record>(records: readonly Record[]): Change<Record>[] {
  return records.map((after) => ({ after }));
}

@Injectable({ providedIn: 'root' })
export class ListImport {
  private readonly database = inject(Database);

  /** One transaction. If anything throws, `onProgress` included, the library is unchanged. */
  add({ addition, basis }: ReadList, onProgress: OnProgress): Promise<Added> {
    const { bookIds, newCollections, pieces } = addition;
    const collectionIds = newCollections.map(({ id }) => id);
    return this.database.write(async (db, info) => {
      // Another window may just have added the same list.
      const present = {
        bookCount: await countBooks(db),
        collections: await collectionsInOrder(db),
      };
      if (!isSame(present, basis)) throw new Problem('lists.changedMeanwhile');
      await asStep(db, info, 'list', async (step) => {
        step.added('collections', collectionIds);
        step.added('books', bookIds);
        await saveRecords(db, info, 'collections', asNew(newCollections));
        for (const [at, piece] of pieces.entries()) {
          onProgress(at / pieces.length);
          await saveRecords(db, info, 'books', asNew(JSON.parse(piece) as StoredBook[]));
        }
      });
      return { count: bookIds.length, step: { id: info.id, revision: info.revision } };
    });
  }
}
