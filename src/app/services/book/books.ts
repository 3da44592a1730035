import { inject, Injectable } from '@angular/core';
import { type Observable } from 'rxjs';
import type { Book, BookRecord } from '#models/book/book';
import type { BookChange } from '#models/book/book-change';
import { blankRecord } from '#models/book/book-edit';
import type { NewCover } from '#models/covers/cover';
import { Problem } from '#models/failures/problem';
import { Database, type Work } from '#services/storage/database';
import { deleteRecords } from '#services/storage/kept/discard';
import { readBooks } from '#services/storage/row-reads';
import type { LibraryDb } from '#services/storage/tables';
import { watch } from '#services/storage/watch';
import { deleteCovers, saveEdits } from './book-writes';

/** A book keeps the id of a deleted collection, which no screen needs to know. */
async function readShownRecord(db: LibraryDb, id: string): Promise<BookRecord | null> {
  const [record] = await readBooks(db, [id]);
  if (!record) return null;
  const collections = await db.collections.bulkGet(record.collectionIds);
  const collectionIds = record.collectionIds.filter((_, at) => collections[at]);
  return { book: record.book, covers: record.covers, collectionIds };
}

async function recordsWithIsbn(db: LibraryDb, isbn13: string): Promise<BookRecord[]> {
  return readBooks(db, await db.books.where({ isbn13 }).primaryKeys());
}

function booksWithIsbn(isbn13: string): Work<Book[]> {
  return async (db) => (await recordsWithIsbn(db, isbn13)).map(({ book }) => book);
}

/** A book and its covers are saved, and deleted, in one transaction. */
@Injectable({ providedIn: 'root' })
export class Books {
  private readonly database = inject(Database);

  find(id: string): Promise<BookRecord | null> {
    return this.database.read((db) => readShownRecord(db, id));
  }

  /** Emits null once the book is gone. */
  watch(id: string): Observable<BookRecord | null> {
    return watch(this.database, (db) => readShownRecord(db, id));
  }

  watchIsbn(isbn13: string): Observable<Book[]> {
    return watch(this.database, booksWithIsbn(isbn13));
  }

  withIsbn(isbn13: string): Promise<Book[]> {
    return this.database.read(booksWithIsbn(isbn13));
  }

  /** Gives the id of the new book. */
  async create(change: BookChange): Promise<string> {
    return (await this.createAll([change]))[0] as string;
  }

  /** Creates all the books or none. Gives their ids, in the same order. */
  async createAll(changes: readonly BookChange[]): Promise<string[]> {
    const now = new Date().toISOString();
    const edits = changes.map((change) => ({ record: blankRecord(now), change, isNew: true }));
    await this.database.write((db, info) => saveEdits(db, info, edits));
    return edits.map(({ record }) => record.book.id);
  }

  update(id: string, change: BookChange): Promise<void> {
    return this.database.write(async (db, info) => {
      const [record] = await readBooks(db, [id]);
      if (!record) throw new Problem('errors.bookGone');
      await saveEdits(db, info, [{ record, change }]);
    });
  }

  /** Gives the cover to each copy with that ISBN that still has none. */
  fillCover(isbn13: string, cover: NewCover): Promise<void> {
    return this.database.write(async (db, info) => {
      const edits = (await recordsWithIsbn(db, isbn13)).flatMap((record) => {
        const change = { addCovers: [{ ...cover, id: crypto.randomUUID() }] };
        return record.covers.length === 0 ? { record, change } : [];
      });
      await saveEdits(db, info, edits);
    });
  }

  /** They wait in Recently deleted, so this needs room. */
  deleteAll(ids: string[]): Promise<void> {
    return this.database.write((db, info) => deleteRecords(db, info, 'books', ids));
  }

  async deleteCover(id: string, coverId: string): Promise<void> {
    await this.database.delete(async (db, info) => {
      info.unexportedChanges++;
      return { deleted: await deleteCovers(db, id, [coverId]) };
    });
  }
}
