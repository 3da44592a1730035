import { inject, Injectable } from '@angular/core';
import {
  checkCollectionName,
  type Collection,
  collectionWithKey,
  newCollection,
  nextSortIndex,
} from '#models/book/collection';
import { Database } from '#services/storage/database';
import { collectionsInOrder } from '#services/storage/tables';
import { LibrarySummary } from '#services/storage/library-summary';
import { saveRecords } from '#services/storage/row-writes';
import { readList } from '#services/storage/row-reads';
import { Optimistic } from '#services/storage/optimistic';

function checkAgainst(others: Collection[], input: string): string {
  return checkCollectionName(input, (key) => collectionWithKey(others, key) !== undefined);
}

@Injectable({ providedIn: 'root' })
export class Collections {
  private readonly database = inject(Database);
  private readonly summary = inject(LibrarySummary);
  private readonly shown = new Optimistic(this.summary.collections);

  /** In the reader's order. */
  readonly all = this.shown.value;

  /** Gives the id of the new collection. */
  create(name: string): Promise<string> {
    return this.database.write(async (db, info) => {
      const others = await collectionsInOrder(db);
      const after = newCollection(checkAgainst(others, name), nextSortIndex(others));
      await saveRecords(db, info, 'collections', [{ after }]);
      return after.id;
    });
  }

  rename(id: string, input: string): Promise<void> {
    return this.database.write(async (db, info) => {
      const all = await readList(db, 'collections');
      const name = checkAgainst(
        all.filter((other) => other.id !== id),
        input,
      );
      const before = all.find((other) => other.id === id);
      if (before)
        await saveRecords(db, info, 'collections', [{ before, after: { ...before, name } }]);
    });
  }

  move(id: string, position: number): Promise<void> {
    const moved = (all: Collection[]): Collection[] =>
      all
        .filter((other) => other.id !== id)
        .toSpliced(position, 0, ...all.filter((other) => other.id === id));
    const saving = this.database.write(async (db, info) => {
      const all = await readList(db, 'collections');
      const changes = moved(all.sort((a, b) => a.sortIndex - b.sortIndex))
        .map((before, sortIndex) => ({ before, after: { ...before, sortIndex } }))
        .filter(({ before, after }) => before.sortIndex !== after.sortIndex);
      await saveRecords(db, info, 'collections', changes);
    });
    return this.shown.change(
      moved,
      saving.then(() => this.summary.upToDate()),
    );
  }

  /** Its books stay. */
  async delete(id: string): Promise<void> {
    await this.database.delete(async (db) => {
      await db.collections.delete(id);
      return { deleted: [{ kind: 'collections', id }] };
    });
  }
}
