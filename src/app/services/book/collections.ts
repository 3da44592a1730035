import { inject, Injectable } from '@angular/core';
import {
  checkCollectionName,
  type Collection,
  collectionWithKey,
  newCollection,
  nextSortIndex,
} from '#models/book/collection';
import { awardBadges } from '#services/achievements/award-badges';
import { Database } from '#services/storage/database';
import { collectionsInOrder } from '#services/storage/tables';
import { LibrarySummary } from '#services/storage/library-summary';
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
    return this.database.write(async (db, head) => {
      const others = await db.collections.toArray();
      const id = await db.collections.add(
        newCollection(checkAgainst(others, name), nextSortIndex(others)),
      );
      await awardBadges(db, head);
      return id;
    });
  }

  rename(id: string, name: string): Promise<void> {
    return this.database.write(async (db) => {
      const others = (await db.collections.toArray()).filter((other) => other.id !== id);
      await db.collections.update(id, { name: checkAgainst(others, name) });
    });
  }

  move(id: string, position: number): Promise<void> {
    const moved = (all: Collection[]): Collection[] =>
      all
        .filter((other) => other.id !== id)
        .toSpliced(position, 0, ...all.filter((other) => other.id === id));
    const saving = this.database.write(async (db) => {
      const order = moved(await collectionsInOrder(db));
      await db.collections.bulkPut(order.map((other, sortIndex) => ({ ...other, sortIndex })));
    });
    return this.shown.change(
      moved,
      saving.then(() => this.summary.upToDate()),
    );
  }

  /** Its books stay. */
  delete(id: string): Promise<void> {
    return this.database.erase((db) => db.collections.delete(id));
  }
}
