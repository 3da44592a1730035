import { inject, Injectable } from '@angular/core';
import type { IndexableType } from 'dexie';
import { BACKUP_FORMAT } from '../../models/backup/backup-schema';
import type { Book } from '../../models/book/book';
import { localDay } from '../../models/book/reading-dates';
import type { Cover } from '../../models/covers/cover';
import type { Head } from '../../models/storage/library-head';
import { FORMAT_VERSION } from '../../models/storage/migrations';
import { type Kind, KINDS } from '../../models/storage/record-kinds';
import { Problem } from '../../models/text/problem';
import { toBase64 } from '../platform/base64';
import { Database, type OnProgress } from '../storage/database';
import { arePacksExact, type LibraryDb } from '../storage/tables';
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
  if (await arePacksExact(db)) return;
  for (const book of books) {
    if (book.mainCoverId && !(await db.covers.get(book.mainCoverId))) book.mainCoverId = null;
  }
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
    const [head, coverCount] = await this.database.read(
      async (db, current) => [current, await db.covers.count()] as const,
    );
    const total = head.bookCount / RECORDS_PER_PIECE + coverCount / COVERS_PER_PIECE + KINDS.length;
    let done = 0;
    const { settings } = head;
    const opening = { format: BACKUP_FORMAT, version: FORMAT_VERSION, exportedAt, settings };
    yield JSON.stringify(opening).slice(0, -1);
    for (const kind of KINDS) {
      yield `,\n"${kind}":[`;
      let separator = '\n';
      for await (const records of this.pages(kind, head)) {
        const complete =
          kind === 'covers' ? await this.withImages(records as Cover[], head) : records;
        yield separator + JSON.stringify(complete).slice(1, -1);
        separator = ',\n';
        if (kind !== 'bookCollections') onProgress(Math.min(1, ++done / total));
      }
      yield ']';
    }
    yield '}\n';
  }

  private async *pages(kind: Kind, head: Head): AsyncGenerator<object[]> {
    const size = kind === 'covers' ? COVERS_PER_PIECE : RECORDS_PER_PIECE;
    let after: IndexableType = '';
    for (;;) {
      const records = await this.readUnchanged(head, async (db) => {
        const page = await db.table<object>(kind).where(':id').above(after).limit(size).toArray();
        if (kind === 'books') await forgetErasedCovers(db, page as Book[]);
        return page;
      });
      const last = records.at(-1) as Record<string, string> | undefined;
      if (!last) return;
      yield records;
      after = last['id'] ?? [last['bookId'] ?? '', last['collectionId'] ?? ''];
    }
  }

  private async withImages(covers: Cover[], head: Head): Promise<object[]> {
    const ids = covers.map(({ id }) => id);
    const images = await this.readUnchanged(head, (db) => db.images.bulkGet(ids));
    return Promise.all(
      covers.map(async (cover, index) => {
        const image = images[index];
        if (!image) throw new Error(`Cover ${cover.id} has no image.`);
        return { ...cover, jpeg: await toBase64(image.jpeg) };
      }),
    );
  }

  /** The pieces are read one after another, and must all show the same library. */
  private readUnchanged<T>(start: Head, work: (db: LibraryDb) => Promise<T>): Promise<T> {
    return this.database.read((db, { id, revision }) => {
      if (id !== start.id || revision !== start.revision)
        throw new Problem('backup.changedMeanwhile');
      return work(db);
    });
  }
}
