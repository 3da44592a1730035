import { inject, Injectable } from '@angular/core';
import { fromUint8Array } from 'js-base64';
import { BACKUP_FORMAT } from '#models/backup/backup-schema';
import type { Book } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import type { BookCollection } from '#models/book/collection';
import { localDay } from '#models/book/reading-dates';
import { bookOf, type BookRow } from '#models/book/standing';
import type { Cover } from '#models/covers/cover';
import { batches } from '#models/storage/batches';
import type { LibraryInfo } from '#models/storage/library-info';
import { FORMAT_VERSION } from '#models/storage/migrations';
import { type Kind, KINDS } from '#models/storage/record-kinds';
import { Problem } from '#models/failures/problem';
import { Database, type OnProgress } from '#services/storage/database';
import { readAllStandings } from '#services/storage/pack-reads';
import { arePacksExact, type LibraryDb } from '#services/storage/tables';
import { openExportTarget } from './export-target';

const RECORDS_PER_PIECE = 1000;
const COVERS_PER_PIECE = 16;

interface ExportSteps {
  onProgress: OnProgress;
  /** Asks the reader, where the system does not tell whether the file was saved. */
  confirmSaved: () => Promise<boolean>;
}

/** A book may still name a main cover that was erased from a full storage. */
async function forgetErasedCovers(db: LibraryDb, books: Book[]): Promise<void> {
  for (const book of books) {
    if (book.mainCoverId && !(await db.covers.get(book.mainCoverId))) book.mainCoverId = null;
  }
}

/** What books refer to. Erasing it from a full storage raises no revision, but shows here. */
async function countReferred(db: LibraryDb): Promise<{ covers: number; collections: number }> {
  return { covers: await db.covers.count(), collections: await db.collections.count() };
}

@Injectable({ providedIn: 'root' })
export class BackupExport {
  private readonly database = inject(Database);

  /** Answers whether the reader has the file. */
  async run({ onProgress, confirmSaved }: ExportSteps): Promise<boolean> {
    const exportedAt = new Date().toISOString();
    const target = await openExportTarget(
      `book-library-${localDay(exportedAt)}.json`,
      'application/json',
    );
    for await (const piece of this.pieces(exportedAt, onProgress)) await target.append(piece);
    const delivery = await target.deliver();
    if (delivery === 'refused' || (delivery === 'unknown' && !(await confirmSaved()))) return false;
    // The reader has the file, even if the storage is too full to note the date.
    await this.database
      .write((_, head) => Object.assign(head, { lastExportAt: exportedAt, unexportedChanges: 0 }))
      .catch(console.warn);
    return true;
  }

  private async *pieces(exportedAt: string, onProgress: OnProgress): AsyncGenerator<string> {
    const [head, counts] = await this.database.read(
      async (db, current) => [current, await countReferred(db)] as const,
    );
    const links: BookCollection[] = [];
    const pagesByKind: Partial<Record<Kind, AsyncIterable<object[]> | Iterable<object[]>>> = {
      books: this.books(head, links),
      bookCollections: batches(links, RECORDS_PER_PIECE),
      covers: this.covers(head),
    };
    const total =
      head.bookCount / RECORDS_PER_PIECE + counts.covers / COVERS_PER_PIECE + KINDS.length;
    let done = 0;
    const { settings } = head;
    const opening = { format: BACKUP_FORMAT, version: FORMAT_VERSION, exportedAt, settings };
    yield JSON.stringify(opening).slice(0, -1);
    for (const kind of KINDS) {
      yield `,\n"${kind}":[`;
      let separator = '\n';
      for await (const records of pagesByKind[kind] ?? this.pages(kind, head)) {
        yield separator + JSON.stringify(records).slice(1, -1);
        separator = ',\n';
        if (kind !== 'bookCollections') onProgress(Math.min(1, ++done / total));
      }
      yield ']';
    }
    if (!isSame(counts, await this.readUnchanged(head, countReferred))) {
      throw new Problem('backup.changedMeanwhile');
    }
    yield '}\n';
  }

  /** Notes each book's links on the way. */
  private async *books(head: LibraryInfo, links: BookCollection[]): AsyncGenerator<Book[]> {
    const standings = await this.readUnchanged(head, readAllStandings);
    const live = new Set(
      await this.readUnchanged(head, (db) => db.collections.toCollection().primaryKeys()),
    );
    const isExact = await this.readUnchanged(head, arePacksExact);
    for await (const rows of this.pages<BookRow>('books', head)) {
      const books = rows.map((row) => {
        const standing = standings.get(row.id);
        if (!standing) throw new Error(`Book ${row.id} has no standing.`);
        for (const collectionId of standing.collectionIds) {
          if (live.has(collectionId)) links.push({ bookId: row.id, collectionId });
        }
        return bookOf(row, standing);
      });
      // A transaction would hold the books until a full garbage collection.
      if (!isExact) await this.readUnchanged(head, (db) => forgetErasedCovers(db, books));
      yield books;
    }
  }

  private async *covers(head: LibraryInfo): AsyncGenerator<object[]> {
    for await (const covers of this.pages<Cover>('covers', head, COVERS_PER_PIECE)) {
      const ids = covers.map(({ id }) => id);
      const images = await this.readUnchanged(head, (db) => db.images.bulkGet(ids));
      yield covers.map((cover, index) => {
        const image = images[index];
        if (!image) throw new Error(`Cover ${cover.id} has no image.`);
        return { ...cover, jpeg: fromUint8Array(new Uint8Array(image.jpeg)) };
      });
    }
  }

  private async *pages<Row extends { id: string }>(
    kind: Kind,
    head: LibraryInfo,
    size = RECORDS_PER_PIECE,
  ): AsyncGenerator<Row[]> {
    for (let after = ''; ;) {
      const rows = await this.readUnchanged(head, (db) =>
        db.table<Row>(kind).where(':id').above(after).limit(size).toArray(),
      );
      const last = rows.at(-1);
      if (!last) return;
      // The request holds its array until a full garbage collection, so the rows are taken out.
      yield rows.splice(0);
      after = last.id;
    }
  }

  /** The pieces are read one after another, and must all show the same library. */
  private readUnchanged<T>(start: LibraryInfo, work: (db: LibraryDb) => Promise<T>): Promise<T> {
    return this.database.read((db, { id, revision }) => {
      if (id !== start.id || revision !== start.revision)
        throw new Problem('backup.changedMeanwhile');
      return work(db);
    });
  }
}
