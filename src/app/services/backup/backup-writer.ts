import { fromUint8Array } from 'js-base64';
import { BackupChecker } from '#models/backup/backup-checker';
import { BACKUP_FORMAT, BACKUP_VERSION, type BackupList } from '#models/backup/backup-schema';
import type { Cover } from '#models/covers/cover';
import { batches } from '#models/storage/batches';
import type { LibraryInfo } from '#models/storage/library-info';
import { LIST_KINDS, soundRecords } from '#models/storage/record-kinds';
import type { OnProgress } from '#models/text/message';
import { unrecordedDeletions } from '#services/storage/deletions';
import {
  allBooks,
  pagesOf,
  type Reader,
  readImages,
  ROWS_AT_ONCE,
  withCovers,
} from '#services/storage/row-reads';

/** A library that holds still. One of an older version lacks some tables, and has other rows. */
export interface BackupSource {
  info: LibraryInfo;
  read: Reader;
  upgraded?: (row: unknown) => unknown;
}

type Pages = AsyncIterable<object[]> | Iterable<object[]>;

const COVERS_PER_PIECE = 16;

/** Turns a library into the text of a backup that the import accepts, whatever is damaged. */
export class BackupWriter {
  /** Records that were left out, in whole or in part. Images count apart. */
  damagedRecords = 0;
  /** Whether a book was written with a main cover whose image then could not be read. */
  hasDanglingCover = false;
  private readonly checker = new BackupChecker();
  private readonly links: object[] = [];
  private readonly covers: Cover[] = [];
  private readonly mainCoverIds = new Set<string | null>();

  constructor(
    private readonly source: BackupSource,
    /** Covers to leave out. Those whose image cannot be read are added. */
    private readonly lostCoverIds: Set<string>,
    private readonly onProgress: OnProgress,
  ) {}

  async *pieces(exportedAt: string): AsyncGenerator<string> {
    const { info, read } = this.source;
    const [books, covers] = await read((db) => Promise.all([db.books.count(), db.covers.count()]));
    const steps = books / ROWS_AT_ONCE + covers / COVERS_PER_PIECE + 1;
    let done = 0;
    const step = (): void => this.onProgress(Math.min(1, ++done / steps));

    const { settings } = info;
    const opening = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, settings };
    yield JSON.stringify(opening).slice(0, -1);
    await this.checkLists();
    yield* this.list('books', this.bookPages(step));
    yield* this.list('bookCollections', batches(this.links, ROWS_AT_ONCE));
    for (const kind of LIST_KINDS) {
      yield* this.list(kind, [[...(this.checker.lists.get(kind)?.values() ?? [])]]);
    }
    yield* this.list('deletions', this.deletionPages());
    yield* this.list('covers', this.coverPages(step));
    yield '}\n';
  }

  private async *list(name: BackupList, pages: Pages): AsyncGenerator<string> {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for await (const records of pages) {
      if (records.length === 0) continue;
      yield separator + JSON.stringify(records).slice(1, -1);
      separator = ',\n';
    }
    yield ']';
  }

  private async checkLists(): Promise<void> {
    for (const kind of LIST_KINDS) {
      for await (const rows of pagesOf(this.source.read, kind)) {
        for (const row of rows) {
          try {
            this.checker.addToList(kind, row);
          } catch {
            this.damagedRecords++;
          }
        }
      }
    }
  }

  /** Notes each book's links and covers on the way. */
  private async *bookPages(step: () => void): AsyncGenerator<object[]> {
    for await (const { records, unreadable } of allBooks(this.source.read, this.source.upgraded)) {
      this.damagedRecords += unreadable + records.filter(({ isWhole }) => !isWhole).length;
      for (const record of records) {
        const { book, collectionIds } = record;
        withCovers(
          record,
          record.covers.filter(({ id }) => !this.lostCoverIds.has(id)),
        );
        this.covers.push(...record.covers);
        this.mainCoverIds.add(book.mainCoverId);
        for (const collectionId of new Set(collectionIds)) {
          if (this.checker.has('collections', collectionId))
            this.links.push({ bookId: book.id, collectionId });
        }
      }
      yield records.map(({ book }) => book);
      step();
    }
  }

  private async *deletionPages(): AsyncGenerator<object[]> {
    const { read, info } = this.source;
    for await (const rows of pagesOf(read, 'deletions')) yield soundRecords('deletions', rows);
    yield soundRecords('deletions', unrecordedDeletions(info));
  }

  private async *coverPages(step: () => void): AsyncGenerator<object[]> {
    for (const covers of batches(this.covers, COVERS_PER_PIECE)) {
      const ids = covers.map(({ id }) => id);
      const images = await this.source.read((db) => readImages(db.images, ids));
      yield covers.flatMap((cover, index) => {
        const image = images[index];
        if (image) return { ...cover, jpeg: fromUint8Array(new Uint8Array(image)) };
        this.lostCoverIds.add(cover.id);
        this.hasDanglingCover ||= this.mainCoverIds.has(cover.id);
        return [];
      });
      step();
    }
  }
}
