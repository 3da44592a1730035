import { BackupChecker } from '#models/backup/backup-checker';
import type { BackupItem } from '#models/backup/backup-schema';
import type { Book, BookRecord, StoredBook } from '#models/book/book';
import { EMPTY_TALLY, tallyAfter } from '#models/achievements/tally';
import { batches } from '#models/storage/batches';
import type { LibraryInfo } from '#models/storage/library-info';
import { LIST_KINDS, type ListKind } from '#models/storage/record-kinds';
import { Problem } from '#models/failures/problem';
import type { OnProgress } from '#models/text/message';
import type { ImageResizer } from '#services/covers/image-resizer';
import { awardBadges } from '#services/storage/award-badges';
import { recordDeletions } from '#services/storage/deletions';
import { type Reader, withCovers } from '#services/storage/row-reads';
import { type LibraryDb, ONLY_ROW } from '#services/storage/tables';
import { type EncodedCover, IMAGES_AT_ONCE, IncomingImages } from './incoming-images';

/** Builds a library from the records of a backup or safety copy, in a database not yet in use. */
export class LibraryBuilder {
  readonly checker = new BackupChecker();
  /** Each bad record, which is left out. */
  readonly problems: Problem[] = [];
  /** The last images are stored while the next records are read. */
  imagesStored = Promise.resolve();
  readonly images: IncomingImages;

  /** `present` reads the reader's library, which may have many of the images already. */
  constructor(
    readonly db: LibraryDb,
    resizer: ImageResizer,
    present?: Reader,
  ) {
    this.images = new IncomingImages(db, resizer, present);
  }

  async add(items: BackupItem[]): Promise<void> {
    const { checker } = this;
    const books: Book[] = [];
    const covers: EncodedCover[] = [];
    for (const { key, value } of items) {
      try {
        if (key === 'books') books.push(checker.addBook(value));
        else if (key === 'covers') covers.push(checker.addCover(value));
        else if (key === 'bookCollections') checker.addLink(value);
        else if (key === 'deletions') checker.addDeletion(value);
        else if (key === 'settings') checker.addSettings(value);
        else if (key === 'exportedAt') checker.addExportTime(value);
        else if (LIST_KINDS.includes(key as ListKind)) checker.addToList(key as ListKind, value);
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        this.problems.push(error);
      }
    }
    if (books.length > 0) await this.db.incoming.add(JSON.stringify(books));
    for (const batch of batches(covers, IMAGES_AT_ONCE)) {
      await this.imagesStored;
      this.imagesStored = this.images.store(batch, (cover, reason) =>
        this.problems.push(checker.badRecord('covers', cover, 'jpeg', reason)),
      );
      // Whoever awaits it next gets the error.
      this.imagesStored.catch(() => undefined);
    }
  }

  /** The books wait in pieces, which these numbers name. */
  pieces(): Promise<number[]> {
    return this.db.incoming.toCollection().primaryKeys();
  }

  async recordsOf(piece: number): Promise<BookRecord[]> {
    const books = JSON.parse((await this.db.incoming.get(piece)) as string) as Book[];
    return books.map((book) => {
      const all = this.checker.coversByBook.get(book.id) ?? [];
      const whole = all.filter(({ id }) => !this.images.damagedIds.has(id));
      return withCovers({ book, collectionIds: this.collectionIdsOf(book), covers: whole }, whole);
    });
  }

  /** Writes all that was added, with its stamps as they are. */
  async finish(info: LibraryInfo, onProgress?: OnProgress): Promise<void> {
    const { db, checker } = this;
    await this.imagesStored;
    let tally = EMPTY_TALLY;
    const pieces = await this.pieces();
    const imagesShare =
      this.images.knownIds.size / (checker.counts.books + checker.counts.covers || 1);
    await this.images.copyKnown((fraction) => onProgress?.(fraction * imagesShare));
    for (const [index, piece] of pieces.entries()) {
      tally = tallyAfter(tally, await this.storeBooks(piece, info));
      onProgress?.(imagesShare + (index / pieces.length) * (1 - imagesShare));
    }
    for (const [kind, records] of checker.lists) {
      await db.table(kind).bulkAdd([...records.values()]);
    }
    await recordDeletions(db, info, checker.deletions);
    await db.tally.put(tally, ONLY_ROW);
    await awardBadges(db);
    await db.head.put({ ...info, settings: checker.settings }, ONLY_ROW);
  }

  private collectionIdsOf(book: Book): string[] {
    const ids = this.checker.collectionIdsByBook.get(book.id) ?? [];
    return ids.filter((id) => this.checker.has('collections', id));
  }

  private async storeBooks(piece: number, { revision }: LibraryInfo): Promise<StoredBook[]> {
    const { db } = this;
    const records = await this.recordsOf(piece);
    const rows = records.map(({ book, collectionIds }) =>
      Object.assign(book, { collectionIds, revision }),
    );
    await db.transaction('rw', db.tables, () =>
      Promise.all([
        db.books.bulkAdd(rows),
        db.covers.bulkAdd(records.flatMap(({ covers }) => covers)),
        db.incoming.delete(piece),
      ]),
    );
    return rows;
  }
}
