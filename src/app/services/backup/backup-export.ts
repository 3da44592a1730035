import { inject, Injectable } from '@angular/core';
import type { IndexableType, Table } from 'dexie';
import {
  BACKUP_FORMAT,
  BACKUP_LIMITS,
  BACKUP_LISTS,
  BACKUP_VERSION,
  type BackupList,
} from '../../models/backup/backup-schema';
import type { Cover } from '../../models/covers/cover';
import { Problem } from '../../models/text/problem';
import { localDay } from '../../models/book/reading-dates';
import { toBase64 } from '../platform/base64';
import { Database } from '../storage/database';
import { openExportTarget } from './export-target';
import type { Head, LibraryDb } from '../storage/tables';
import type { OnProgress } from '../storage/library-builder';

const RECORDS_PER_PIECE = 1000;
const COVERS_PER_PIECE = 16;

@Injectable({ providedIn: 'root' })
export class BackupExport {
  private readonly database = inject(Database);

  /** Answers whether the reader took the file. */
  async run(onProgress: OnProgress): Promise<boolean> {
    const exportedAt = new Date().toISOString();
    const target = await openExportTarget(`book-library-${localDay(exportedAt)}.json`);
    let bytes = 0;
    for await (const piece of this.pieces(exportedAt, onProgress)) {
      bytes += await target.append(piece);
      // A file that import refuses would only look like a backup.
      if (bytes > BACKUP_LIMITS.bytes) {
        throw new Problem('backup.libraryTooLarge', { limit: BACKUP_LIMITS.gigabytes });
      }
    }
    if (!(await target.deliver())) return false;
    // The reader has the file, even if the storage is too full to note the date.
    await this.database.write((_, head) => (head.lastExportAt = exportedAt)).catch(console.warn);
    return true;
  }

  private async *pieces(exportedAt: string, onProgress: OnProgress): AsyncGenerator<string> {
    const [head, coverCount] = await this.database.read(
      async (db, current) => [current, await db.covers.count()] as const,
    );
    const total =
      head.bookCount / RECORDS_PER_PIECE + coverCount / COVERS_PER_PIECE + BACKUP_LISTS.length;
    let done = 0;
    const { settings } = head;
    const opening = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, settings };
    yield JSON.stringify(opening).slice(0, -1);
    for (const list of BACKUP_LISTS) {
      yield `,\n"${list}":[`;
      let separator = '\n';
      for await (const records of this.pages(list, head)) {
        const complete =
          list === 'covers' ? await this.withImages(records as Cover[], head) : records;
        yield separator + JSON.stringify(complete).slice(1, -1);
        separator = ',\n';
        if (list !== 'bookCollections') onProgress(Math.min(1, ++done / total));
      }
      yield ']';
    }
    yield '}\n';
  }

  private async *pages(list: BackupList, head: Head): AsyncGenerator<object[]> {
    const size = list === 'covers' ? COVERS_PER_PIECE : RECORDS_PER_PIECE;
    let after: IndexableType = '';
    for (;;) {
      const records: Record<string, string>[] = await this.readUnchanged(head, (db) => {
        const table: Table<Record<string, string>> = db.table(list);
        return table.where(':id').above(after).limit(size).toArray();
      });
      const last = records.at(-1);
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
