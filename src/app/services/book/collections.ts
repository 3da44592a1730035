import { inject, Injectable } from '@angular/core';
import type { StoredBook } from '#models/book/book';
import {
  checkCollectionName,
  type Collection,
  collectionNameKey,
  collectionWithKey,
  newCollection,
  nextSortIndex,
} from '#models/book/collection';
import { Problem } from '#models/failures/problem';
import { Database } from '#services/storage/database';
import { type Deleted, deletedNow, recordDeletions } from '#services/storage/deletions';
import { collectionsInOrder, type LibraryDb } from '#services/storage/tables';
import { LibrarySummary } from '#services/storage/library-summary';
import { saveRecords } from '#services/storage/row-writes';
import { readList } from '#services/storage/row-reads';
import { Optimistic } from '#services/storage/optimistic';
import { changeBooks } from './book-writes';

const byPosition = (a: Collection, b: Collection): number => a.sortIndex - b.sortIndex;

function checkAgainst(others: Collection[], input: string): string {
  return checkCollectionName(input, (key) => collectionWithKey(others, key) !== undefined);
}

async function deleteRows(db: LibraryDb, ids: string[]): Promise<Deleted[]> {
  await db.collections.bulkDelete(ids);
  return ids.map((id) => ({ kind: 'collections', id }));
}

/** Null for a book that is in none of those collections. */
function movedFrom(ids: Set<string>, to: string, book: StoredBook): StoredBook | null {
  if (!book.collectionIds.some((id) => ids.has(id))) return null;
  const collectionIds = new Set(book.collectionIds.map((id) => (ids.has(id) ? to : id)));
  return { ...book, collectionIds: [...collectionIds] };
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
      const changes = moved(all.sort(byPosition))
        .map((before, sortIndex) => ({ before, after: { ...before, sortIndex } }))
        .filter(({ before, after }) => before.sortIndex !== after.sortIndex);
      await saveRecords(db, info, 'collections', changes);
    });
    return this.shown.change(
      moved,
      saving.then(() => this.summary.upToDate()),
    );
  }

  /** Gives the id of the one that is left: that which has the name already, or else the first. */
  merge(ids: string[], input: string): Promise<string> {
    return this.database.write(async (db, info) => {
      const [all, chosen] = [await readList(db, 'collections'), new Set(ids)];
      const merged = all.filter(({ id }) => chosen.has(id)).sort(byPosition);
      const others = all.filter(({ id }) => !chosen.has(id));
      const name = checkAgainst(others, input);
      const before = collectionWithKey(merged, collectionNameKey(name)) ?? merged[0];
      if (!before) throw new Problem('collections.gone');
      await saveRecords(db, info, 'collections', [{ before, after: { ...before, name } }]);

      const leaving = new Set(merged.map(({ id }) => id).filter((id) => id !== before.id));
      // The catalog could name their books, but it is a cache, and one that it missed would be lost.
      const bookIds = await db.books.toCollection().primaryKeys();
      await changeBooks(db, info, bookIds, (book) => movedFrom(leaving, before.id, book));
      await recordDeletions(db, info, deletedNow(await deleteRows(db, [...leaving])));
      return before.id;
    });
  }

  /** Their books stay. */
  async deleteAll(ids: string[]): Promise<void> {
    await this.database.delete(async (db) => ({ deleted: await deleteRows(db, ids) }));
  }

  delete(id: string): Promise<void> {
    return this.deleteAll([id]);
  }
}
