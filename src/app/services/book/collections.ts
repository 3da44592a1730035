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
import type { LibraryInfo } from '#models/storage/library-info';
import { Database } from '#services/storage/database';
import { recordRemoval } from '#services/storage/deletions';
import { deleteRecords, removeRecords } from '#services/storage/kept/discard';
import { asStep } from '#services/storage/kept/steps';
import { collectionsInOrder, type LibraryDb } from '#services/storage/tables';
import { LibrarySummary } from '#services/storage/library-summary';
import { saveRecords } from '#services/storage/row-writes';
import { pagesOf, readList } from '#services/storage/row-reads';
import { Optimistic } from '#services/storage/optimistic';
import { changeBooks } from './book-writes';

const byPosition = (a: Collection, b: Collection): number => a.sortIndex - b.sortIndex;

function checkAgainst(others: Collection[], input: string): string {
  return checkCollectionName(input, (key) => collectionWithKey(others, key) !== undefined);
}

/** Read from the rows: the catalog is a cache, and a book that it missed would be left out. */
async function membersOf(db: LibraryDb, collectionIds: ReadonlySet<string>): Promise<string[]> {
  const ids: string[] = [];
  for await (const rows of pagesOf((work) => work(db), 'books')) {
    for (const row of rows) {
      const book = Object(row) as StoredBook;
      const isIn =
        Array.isArray(book.collectionIds) && book.collectionIds.some((id) => collectionIds.has(id));
      if (isIn) ids.push(book.id);
    }
  }
  return ids;
}

/** It keeps the ids of the collections that go, so that it is in them again if they return. */
function joined(book: StoredBook, id: string): StoredBook | null {
  if (book.collectionIds.includes(id)) return null;
  return Object.assign({}, book, { collectionIds: [...book.collectionIds, id] });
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

  /** The one that is left is that which has the name already, or else the first. */
  merge(ids: string[], input: string): Promise<{ leftId: string; info: LibraryInfo }> {
    return this.database.write(async (db, info) => {
      const [all, chosen] = [await readList(db, 'collections'), new Set(ids)];
      const merged = all.filter(({ id }) => chosen.has(id)).sort(byPosition);
      const others = all.filter(({ id }) => !chosen.has(id));
      const name = checkAgainst(others, input);
      const before = collectionWithKey(merged, collectionNameKey(name)) ?? merged[0];
      if (!before) throw new Problem('collections.gone');
      const leaving = merged.map(({ id }) => id).filter((id) => id !== before.id);
      const bookIds = await membersOf(db, new Set(leaving));

      await asStep(db, info, 'collections', async (step) => {
        await step.keep('collections', [before.id, ...leaving]);
        await step.keep('books', bookIds);
        await saveRecords(db, info, 'collections', [{ before, after: { ...before, name } }]);
        await changeBooks(db, info, bookIds, (book) => joined(book, before.id));
        await recordRemoval(db, info, await removeRecords(db, 'collections', leaving));
      });
      return { leftId: before.id, info };
    });
  }

  /** They wait in Recently deleted, so this needs room. Their books stay. */
  deleteAll(ids: string[]): Promise<void> {
    return this.database.write((db, info) => deleteRecords(db, info, 'collections', ids));
  }
}
