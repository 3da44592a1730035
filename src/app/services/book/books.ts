import { inject, Injectable } from '@angular/core';
import { type Observable } from 'rxjs';
import { BLANK_BOOK, type Book, type BookRecord, MAX_BOOKS } from '../../models/book/book';
import type { BookChange } from '../../models/book/book-change';
import type { Head } from '../../models/storage/library-head';
import { Problem } from '../../models/text/problem';
import { Database, type Work } from '../storage/database';
import type { LibraryDb } from '../storage/tables';
import { watch } from '../storage/watch';
import {
  applyChange,
  deleteBook,
  deleteCovers,
  followDeletion,
  followErasures,
  readRecord,
} from './book-rows';

async function createBook(db: LibraryDb, head: Head, change: BookChange): Promise<string> {
  if (head.bookCount >= MAX_BOOKS) throw new Problem('errors.libraryFull', { limit: MAX_BOOKS });
  const now = new Date().toISOString();
  const book = { ...BLANK_BOOK, id: crypto.randomUUID(), createdAt: now, updatedAt: now };
  await applyChange(db, head, { book, covers: [], collectionIds: [] }, change);
  return book.id;
}

/** A book, its covers and its collection links are saved, and deleted, in one transaction. */
@Injectable({ providedIn: 'root' })
export class Books {
  private readonly database = inject(Database);

  find(id: string): Promise<BookRecord | null> {
    return this.database.read((db) => readRecord(db, id));
  }

  /** Emits null once the book is gone. */
  watch(id: string): Observable<BookRecord | null> {
    return watch(this.database, (db) => readRecord(db, id));
  }

  async hasIsbn(isbn13: string): Promise<boolean> {
    return (await this.withIsbn(isbn13)).length > 0;
  }

  withIsbn(isbn13: string): Promise<Book[]> {
    return this.database.read((db) => db.books.where({ isbn13 }).toArray());
  }

  /** Gives the id of the new book. */
  create(change: BookChange): Promise<string> {
    return this.write((db, head) => createBook(db, head, change));
  }

  /** Creates all the books or none. Gives their ids, in the same order. */
  createAll(changes: readonly BookChange[]): Promise<string[]> {
    return this.write(async (db, head) => {
      const ids = [];
      for (const change of changes) ids.push(await createBook(db, head, change));
      return ids;
    });
  }

  update(id: string, change: BookChange): Promise<void> {
    return this.write(async (db, head) => {
      const record = await readRecord(db, id);
      if (!record) throw new Problem('errors.bookGone');
      await applyChange(db, head, record, change);
    });
  }

  delete(id: string): Promise<void> {
    return this.erase(id, (db) => deleteBook(db, id));
  }

  deleteCover(id: string, coverId: string): Promise<void> {
    return this.erase(id, (db) => deleteCovers(db, [coverId]));
  }

  private erase(id: string, deleteRows: Work<void>): Promise<void> {
    return this.database.erase(deleteRows, async (db, head) => {
      await followErasures(db, head);
      await followDeletion(db, head, id);
    });
  }

  private write<T>(work: Work<T>): Promise<T> {
    return this.database.write(async (db, head) => {
      await followErasures(db, head);
      return work(db, head);
    });
  }
}
