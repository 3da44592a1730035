import type { BookRecord, StoredBook } from '#models/book/book';
import type { BookChange } from '#models/book/book-change';
import { bookAfter, toStoredBook } from '#models/book/book-edit';
import type { NewCover } from '#models/covers/cover';
import { batches } from '#models/storage/batches';
import type { LibraryInfo } from '#models/storage/library-info';
import {
  type Deleted,
  deletedNow,
  recordDeletions,
  type Removal,
} from '#services/storage/deletions';
import { removeRecords } from '#services/storage/kept/discard';
import { booksIn, readRows, ROWS_AT_ONCE } from '#services/storage/row-reads';
import { type Change, saveRecords } from '#services/storage/row-writes';
import type { LibraryDb } from '#services/storage/tables';

// Each function runs inside its caller's transaction.

export interface Edit {
  record: BookRecord;
  change: BookChange;
  isNew?: boolean;
}

async function addCovers(
  db: LibraryDb,
  info: LibraryInfo,
  bookId: string,
  covers: NewCover[],
): Promise<void> {
  const changes = covers.map((cover) => ({ after: { ...cover, bookId } }));
  await saveRecords(db, info, 'covers', changes);
  await db.images.bulkAdd(covers.map(({ id, jpeg }) => ({ id, jpeg })));
  await db.thumbnails.bulkAdd(covers.map(({ id, thumbnail }) => ({ id, jpeg: thumbnail })));
}

export async function deleteCovers(
  db: LibraryDb,
  bookId: string,
  ids: string[],
): Promise<Deleted[]> {
  await Promise.all([db.covers, db.images, db.thumbnails].map((table) => table.bulkDelete(ids)));
  return ids.map((id) => ({ kind: 'covers', id, bookId }));
}

/** For good. It stores nothing, so it works on a full storage. */
export async function deleteBooks(
  db: LibraryDb,
  info: LibraryInfo,
  ids: string[],
): Promise<Required<Removal>> {
  const removal = await removeRecords(db, 'books', ids);
  info.unexportedChanges += removal.books.length;
  return removal;
}

/** Saves books with their covers. Each may be named once. */
export async function saveEdits(db: LibraryDb, info: LibraryInfo, edits: Edit[]): Promise<void> {
  const changes = edits.map(({ record, change, isNew }) => ({
    before: isNew ? undefined : toStoredBook(record),
    after: bookAfter(record, change),
  }));
  await saveRecords(db, info, 'books', changes);
  for (const { record, change } of edits) {
    if (change.addCovers) await addCovers(db, info, record.book.id, change.addCovers);
    if (!change.removeCoverIds) continue;
    const deleted = await deleteCovers(db, record.book.id, change.removeCoverIds);
    await recordDeletions(db, info, deletedNow(deleted));
  }
}

/** Changes many books, a few at a time so that the screen keeps answering. Null leaves one alone. */
export async function changeBooks(
  db: LibraryDb,
  info: LibraryInfo,
  ids: readonly string[],
  next: (book: StoredBook) => StoredBook | null,
): Promise<void> {
  // A database takes rising keys faster than scattered ones.
  for (const batch of batches(ids.toSorted(), ROWS_AT_ONCE)) {
    const changes = booksIn(await readRows(db.books, batch)).flatMap(
      (before): Change<StoredBook>[] => {
        const after = next(before);
        return after ? [{ before, after }] : [];
      },
    );
    await saveRecords(db, info, 'books', changes);
  }
}

/** Of collections that came with that revision, those that no book is in. */
export async function unusedCollections(
  db: LibraryDb,
  ids: string[],
  revision: number,
): Promise<string[]> {
  const unused = new Set(ids);
  // Only a book that was saved since can be in one.
  const candidates = await db.books.where('revision').aboveOrEqual(revision).primaryKeys();
  for (const batch of batches(candidates, ROWS_AT_ONCE)) {
    const books = booksIn(await readRows(db.books, batch));
    for (const id of books.flatMap(({ collectionIds }) => collectionIds)) unused.delete(id);
  }
  return [...unused];
}

/** Of collections that were only made for a change, deletes those that nothing has used since. */
export async function deleteUnusedCollections(db: LibraryDb, made: string[]): Promise<Deleted[]> {
  const untouched = (await db.collections.bulkGet(made)).flatMap((row) =>
    row && !row.edits ? row : [],
  );
  if (untouched.length === 0) return [];
  const madeAt = untouched.reduce((first, { revision = 0 }) => Math.min(first, revision), Infinity);
  const ids = untouched.map(({ id }) => id);
  const unused = await unusedCollections(db, ids, madeAt);
  return (await removeRecords(db, 'collections', unused)).deleted;
}
