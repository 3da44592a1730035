import { inject, Injectable } from '@angular/core';
import { catchError, EMPTY, from, type Observable, switchMap } from 'rxjs';
import { BLANK_BOOK, type Book, type BookRecord, MAX_BOOKS } from '../../models/book/book';
import { type BookChange, without } from '../../models/book/book-change';
import { coverCountProblem, mainCoverOf } from '../../models/covers/cover';
import { Problem } from '../../models/text/problem';
import { packOf, type CatalogEntry, toCatalogEntry } from '../../models/catalog/catalog-entry';
import { Database } from '../storage/database';
import { coversOf, entriesIn, type Head, type LibraryDb } from '../storage/tables';

async function readRecord(db: LibraryDb, id: string): Promise<BookRecord | null> {
  const [book, covers, links] = await Promise.all([
    db.books.get(id),
    coversOf(db, id),
    db.bookCollections.where('bookId').equals(id).toArray(),
  ]);
  return book ? { book, covers, collectionIds: links.map((link) => link.collectionId) } : null;
}

async function writeEntry(
  db: LibraryDb,
  head: Head,
  bookId: string,
  entry?: CatalogEntry,
): Promise<void> {
  const id = packOf(bookId);
  const entries = entriesIn(await db.packs.get(id)).filter((other) => other.id !== bookId);
  if (entry) entries.push(entry);
  await db.packs.put({ id, revision: head.revision, json: JSON.stringify(entries) });
}

async function deleteCovers(db: LibraryDb, ids: string[]): Promise<void> {
  await Promise.all([db.covers, db.images, db.thumbnails].map((table) => table.bulkDelete(ids)));
}

/** Gives the ids of the covers that the book has afterwards. */
async function changeCovers(
  db: LibraryDb,
  record: BookRecord,
  change: BookChange,
): Promise<string[]> {
  const { addCovers = [], removeCoverIds = [] } = change;
  const ids = without(
    [...record.covers, ...addCovers].map(({ id }) => id),
    removeCoverIds,
  );
  const problem = coverCountProblem(ids.length);
  if (problem) throw problem;
  await deleteCovers(db, removeCoverIds);
  for (const { jpeg, thumbnail, ...cover } of addCovers) {
    await db.covers.add({ ...cover, bookId: record.book.id });
    await db.images.add({ id: cover.id, jpeg });
    await db.thumbnails.add({ id: cover.id, jpeg: thumbnail });
  }
  return ids;
}

/** Gives the ids of the collections that the book is in afterwards. */
async function changeLinks(
  db: LibraryDb,
  record: BookRecord,
  change: BookChange,
): Promise<string[]> {
  const bookId = record.book.id;
  const { joinCollectionIds = [], leaveCollectionIds = [] } = change;
  // Another window may have deleted a collection since it was ticked.
  const found = await db.collections.bulkGet(without(joinCollectionIds, record.collectionIds));
  const joined = found.flatMap((collection) => collection?.id ?? []);
  await db.bookCollections.bulkDelete(leaveCollectionIds.map((id) => [bookId, id]));
  await db.bookCollections.bulkAdd(joined.map((collectionId) => ({ bookId, collectionId })));
  return [...without(record.collectionIds, leaveCollectionIds), ...joined];
}

async function apply(
  db: LibraryDb,
  head: Head,
  record: BookRecord,
  change: BookChange,
): Promise<void> {
  const fields = typeof change.fields === 'function' ? change.fields(record.book) : change.fields;
  const book: Book = { ...record.book, ...fields, updatedAt: new Date().toISOString() };
  book.mainCoverId = mainCoverOf(book.mainCoverId, await changeCovers(db, record, change));
  const collectionIds = await changeLinks(db, record, change);
  await db.books.put(book);
  await writeEntry(db, head, book.id, toCatalogEntry(book, collectionIds, head.revision));
}

/** A book, its covers and its collection links are saved, and deleted, in one transaction. */
@Injectable({ providedIn: 'root' })
export class Books {
  private readonly database = inject(Database);

  find(id: string): Promise<BookRecord | null> {
    return this.database.read((db) => readRecord(db, id));
  }

  /** Emits null once the book is gone. A read that fails leaves the last value standing. */
  watch(id: string): Observable<BookRecord | null> {
    return this.database.changes$.pipe(
      switchMap(() => from(this.find(id)).pipe(catchError(() => EMPTY))),
    );
  }

  async hasIsbn(isbn13: string): Promise<boolean> {
    return (await this.database.read((db) => db.books.where({ isbn13 }).count())) > 0;
  }

  /** Gives the id of the new book. */
  create(change: BookChange): Promise<string> {
    const now = new Date().toISOString();
    const book = { ...BLANK_BOOK, id: crypto.randomUUID(), createdAt: now, updatedAt: now };
    return this.database.write(async (db, head) => {
      if (++head.bookCount > MAX_BOOKS)
        throw new Problem('errors.libraryFull', { limit: MAX_BOOKS });
      await apply(db, head, { book, covers: [], collectionIds: [] }, change);
      return book.id;
    });
  }

  update(id: string, change: BookChange): Promise<void> {
    return this.database.write(async (db, head) => {
      const record = await readRecord(db, id);
      if (!record) throw new Problem('errors.bookGone');
      await apply(db, head, record, change);
    });
  }

  delete(id: string): Promise<void> {
    return this.database.write(async (db, head) => {
      const record = await readRecord(db, id);
      if (!record) return;
      head.bookCount--;
      await db.books.delete(id);
      await deleteCovers(
        db,
        record.covers.map((cover) => cover.id),
      );
      await changeLinks(db, record, { leaveCollectionIds: record.collectionIds });
      await writeEntry(db, head, id);
    });
  }
}
