import { inject, Injectable } from '@angular/core';
import { type Observable } from 'rxjs';
import type { Book, BookRecord } from '#models/book/book';
import type { BookChange } from '#models/book/book-change';
import { blankRecord } from '#models/book/book-edit';
import { type BulkChange, standingAfter } from '#models/book/bulk-change';
import type { Standing } from '#models/book/standing';
import type { NewCover } from '#models/covers/cover';
import { Problem } from '#models/failures/problem';
import { Database, type Work } from '#services/storage/database';
import { writeStandings } from '#services/storage/pack-writes';
import { watch } from '#services/storage/watch';
import {
  applyChanges,
  deleteBooks,
  deleteCovers,
  followDeletion,
  followErasures,
  forgetBooks,
  readRecord,
  recordsWithIsbn,
} from './book-rows';

function booksWithIsbn(isbn13: string): Work<Book[]> {
  return async (db) => (await recordsWithIsbn(db, isbn13)).map(({ book }) => book);
}

/** A book, its covers and its standing are saved, and deleted, in one transaction. */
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
    const edits = changes.map((change) => ({ record: blankRecord(now), change }));
    await this.write((db, head) => applyChanges(db, head, edits));
    return edits.map(({ record }) => record.book.id);
  }

  update(id: string, change: BookChange): Promise<void> {
    return this.write(async (db, head) => {
      const record = await readRecord(db, id);
      if (!record) throw new Problem('errors.bookGone');
      await applyChanges(db, head, [{ record, change }]);
    });
  }

  /** Changes all the books or none. Gives the earlier standing of each one that is now different. */
  updateAll(
    ids: Iterable<string>,
    changeFor: (standing: Standing) => BulkChange,
  ): Promise<Standing[]> {
    return this.write((db, head) =>
      writeStandings(db, head, new Set(ids), (now) => standingAfter(now, changeFor(now))),
    );
  }

  /** Gives the cover to each copy with that ISBN that still has none. */
  fillCover(isbn13: string, cover: NewCover): Promise<void> {
    return this.write(async (db, head) => {
      const edits = (await recordsWithIsbn(db, isbn13)).flatMap((record) => {
        const change = { addCovers: [{ ...cover, id: crypto.randomUUID() }] };
        return record.covers.length === 0 ? { record, change } : [];
      });
      await applyChanges(db, head, edits);
    });
  }

  deleteAll(ids: string[]): Promise<void> {
    return this.erase(
      (db) => deleteBooks(db, ids),
      (db, head) => forgetBooks(db, head, ids),
    );
  }

  deleteCover(id: string, coverId: string): Promise<void> {
    return this.erase(
      (db) => deleteCovers(db, [coverId]),
      (db, head) => followDeletion(db, head, id),
    );
  }

  private erase(deleteRows: Work<void>, followUp: Work<void>): Promise<void> {
    return this.database.erase(deleteRows, async (db, head) => {
      await followErasures(db, head);
      await followUp(db, head);
    });
  }

  private write<T>(work: Work<T>): Promise<T> {
    return this.database.write(async (db, head) => {
      await followErasures(db, head);
      return work(db, head);
    });
  }
}
