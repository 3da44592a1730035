import Dexie from 'dexie';
import type { BookRecord, StoredBook } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import type { LibraryMerge } from '#models/merge/library-merge';
import type { BookOutcome } from '#models/merge/merge-book';
import { batches } from '#models/storage/batches';
import type { OnProgress } from '#models/text/message';
import type { LibraryBuilder } from '#services/backup/library-builder';
import { readWaiting } from '#services/storage/kept/kept-rows';
import { type Reader, readBooks, readRows, ROWS_AT_ONCE } from '#services/storage/row-reads';
import type { LibraryDb } from '#services/storage/tables';

type Row = Partial<StoredBook> & { revision?: number };

export interface ScanOptions {
  /** Of the file's books, only these need a look. */
  onlyIds?: ReadonlySet<string>;
  onProgress: OnProgress;
  onMerged: (outcomes: BookOutcome[]) => unknown;
}

/** The file waits in another database. A transaction that reads there has to be kept alive. */
export function fromBackup<T>(read: () => Promise<T>): Promise<T> {
  return Dexie.waitFor(Dexie.ignoreTransaction(read));
}

function isSameRow(row: Row, { book, collectionIds }: BookRecord): boolean {
  const theirs: Row = Object.assign({ collectionIds, revision: row.revision }, book);
  const isShared = (key: string): boolean =>
    isSame(row[key as keyof Row], theirs[key as keyof Row]);
  return Object.keys(row).every(isShared) && Object.keys(theirs).every((key) => key in row);
}

/** Leads each book that may differ through the merge, a few at a time. */
export class BookScan {
  /** The books of this library that lose a cover, by that cover's id. */
  readonly ownersOfDeletedCovers = new Map<string, string>();
  private coverIds = new Set<string>();
  private bereftIds = new Set<string>();

  constructor(
    private readonly merge: LibraryMerge,
    private readonly backup: LibraryBuilder,
    private readonly read: Reader,
  ) {}

  async run({ onlyIds, onProgress, onMerged }: ScanOptions): Promise<void> {
    await this.read((db) => this.readCovers(db));
    const pieces = await fromBackup(() => this.backup.pieces());
    for (const [index, piece] of pieces.entries()) {
      const records = await fromBackup(() => this.backup.recordsOf(piece));
      const wanted = records.filter(({ book }) => onlyIds?.has(book.id) ?? true);
      for (const batch of batches(wanted, ROWS_AT_ONCE)) {
        await onMerged(await this.read((db) => this.mergeIncoming(db, batch)));
      }
      onProgress((index + 1) / pieces.length);
    }
    for (const ids of batches(await this.read((db) => this.idsBeyondFile(db)), ROWS_AT_ONCE)) {
      await onMerged(await this.read((db) => this.mergeOwn(db, ids)));
    }
  }

  private async readCovers(db: LibraryDb): Promise<void> {
    this.coverIds = new Set(await db.covers.toCollection().primaryKeys());
    const deleted = this.merge.deletions.ofKind('covers').filter(({ id }) => this.coverIds.has(id));
    for (const cover of await db.covers.bulkGet(deleted.map(({ id }) => id))) {
      if (cover) this.ownersOfDeletedCovers.set(cover.id, cover.bookId);
    }
    this.bereftIds = new Set(this.ownersOfDeletedCovers.values());
  }

  /** Most books are the same on both sides. Their rows show that without a check of each field. */
  private isUntouched(row: Row | null | undefined, there: BookRecord): boolean {
    if (!row || !isSameRow(row, there) || this.isConcerned(row)) return false;
    return there.covers.every(({ id }) => this.coverIds.has(id));
  }

  private isConcerned(row: Row): boolean {
    const id = row.id as string;
    const isDeleted = this.merge.deletions.find('books', id, 'there') !== undefined;
    return isDeleted || this.bereftIds.has(id) || this.merge.namesLeavingCollection(row);
  }

  private async mergeIncoming(db: LibraryDb, records: BookRecord[]): Promise<BookOutcome[]> {
    const rows = (await readRows(
      db.books,
      records.map(({ book }) => book.id),
    )) as (Row | undefined)[];
    const differing = records.filter((there, at) => !this.isUntouched(rows[at], there));
    const ids = differing.map(({ book }) => book.id);
    const present = new Set(rows.map((row) => row?.id));
    const own = await readBooks(
      db,
      ids.filter((id) => present.has(id)),
    );
    const deletedIds = ids.filter((id) => this.merge.deletions.find('books', id, 'here'));
    const kept = await readWaiting(db, 'books', deletedIds);
    return differing.map((there) => {
      const here = own.find(({ book }) => book.id === there.book.id);
      const last = here ? undefined : kept.find(({ id }) => id === there.book.id);
      const waiting = last && {
        book: last.record,
        collectionIds: last.record.collectionIds,
        covers: last.covers,
      };
      return this.merge.book({ here, there, waiting });
    });
  }

  /** The books that the file lacks, but may bear on by its deletions. */
  private async idsBeyondFile(db: LibraryDb): Promise<string[]> {
    const { deletions, leavingIds } = this.merge;
    const deleted = deletions
      .ofKind('books')
      .filter(({ id }) => deletions.find('books', id, 'there'));
    const ids =
      leavingIds.size > 0
        ? await db.books.toCollection().primaryKeys()
        : new Set([...deleted.map(({ id }) => id), ...this.bereftIds]);
    return [...ids].filter((id) => !this.backup.checker.has('books', id));
  }

  private async mergeOwn(db: LibraryDb, ids: string[]): Promise<BookOutcome[]> {
    const rows = (await readRows(db.books, ids)) as (Row | undefined)[];
    const concerned = ids.filter((_, at) => rows[at] && this.isConcerned(rows[at]));
    return (await readBooks(db, concerned)).map((here) => this.merge.book({ here }));
  }
}
