import { BLANK_BOOK, type BookRecord, MAX_BOOKS } from '../../models/book/book';
import { type BookChange, type NewBook, without } from '../../models/book/book-change';
import { checkBook } from '../../models/book/book-schema';
import type { BookCollection } from '../../models/book/collection';
import { type CatalogEntry, toCatalogEntry } from '../../models/catalog/catalog-entry';
import { coverCountProblem, mainCoverOf } from '../../models/covers/cover';
import { batches } from '../../models/storage/batches';
import type { Head } from '../../models/storage/library-head';
import { Problem } from '../../models/text/problem';
import { writeEntries } from '../storage/derived-tables';
import { arePacksExact, coversOf, entriesIn, type LibraryDb, ONLY_ROW } from '../storage/tables';

// The rows that make up a book. Each function runs inside its caller's transaction.

export interface Edit {
  record: BookRecord;
  change: BookChange;
}

/** Few enough that the screen keeps answering. */
export const BOOKS_PER_WRITE = 250;

export async function readRecord(db: LibraryDb, id: string): Promise<BookRecord | null> {
  const [book, covers, links] = await Promise.all([
    db.books.get(id),
    coversOf(db, id),
    db.bookCollections.where('bookId').equals(id).toArray(),
  ]);
  if (!book) return null;
  // The main cover may have been erased from a full storage.
  book.mainCoverId = mainCoverOf(book.mainCoverId, idsOf(covers));
  return { book, covers, collectionIds: links.map((link) => link.collectionId) };
}

function idsOf(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export async function deleteCovers(db: LibraryDb, ids: string[]): Promise<void> {
  await Promise.all([db.covers, db.images, db.thumbnails].map((table) => table.bulkDelete(ids)));
}

export async function deleteBooks(db: LibraryDb, ids: string[]): Promise<void> {
  const [coverIds, links] = await Promise.all([
    db.covers.where('bookId').anyOf(ids).primaryKeys(),
    db.bookCollections.where('bookId').anyOf(ids).primaryKeys(),
  ]);
  await db.books.bulkDelete(ids);
  await deleteCovers(db, coverIds);
  await db.bookCollections.bulkDelete(links);
}

/** Gives the ids of the covers that the book has afterwards. */
function coverIdsAfter({ record, change }: Edit): string[] {
  const ids = without(
    idsOf([...record.covers, ...(change.addCovers ?? [])]),
    change.removeCoverIds,
  );
  const problem = coverCountProblem(ids.length);
  if (problem) throw problem;
  return ids;
}

async function changeCovers(db: LibraryDb, edits: Edit[]): Promise<void> {
  await deleteCovers(
    db,
    edits.flatMap(({ change }) => change.removeCoverIds ?? []),
  );
  for (const { record, change } of edits) {
    for (const { jpeg, thumbnail, ...cover } of change.addCovers ?? []) {
      await db.covers.add({ ...cover, bookId: record.book.id });
      await db.images.add({ id: cover.id, jpeg });
      await db.thumbnails.add({ id: cover.id, jpeg: thumbnail });
    }
  }
}

/** The only way in which books are saved. Each may be named once. */
export async function applyChanges(
  db: LibraryDb,
  head: Head,
  edits: Iterable<Edit>,
): Promise<void> {
  // Another window may have deleted a collection since it was ticked.
  const liveCollections = new Set(await db.collections.toCollection().primaryKeys());
  const updatedAt = new Date().toISOString();
  const entryByBook = new Map<string, CatalogEntry>();
  for (const batch of batches(edits, BOOKS_PER_WRITE)) {
    const left: [string, string][] = [];
    const joined: BookCollection[] = [];
    const books = batch.map(({ record, change }) => {
      const { fields, joinCollectionIds = [], leaveCollectionIds = [] } = change;
      const changed = typeof fields === 'function' ? fields(record.book) : fields;
      const book = checkBook({ ...record.book, ...changed, updatedAt });
      book.mainCoverId = mainCoverOf(book.mainCoverId, coverIdsAfter({ record, change }));
      const ids = without(record.collectionIds, leaveCollectionIds);
      for (const collectionId of leaveCollectionIds) left.push([book.id, collectionId]);
      for (const collectionId of without(joinCollectionIds, record.collectionIds)) {
        if (!liveCollections.has(collectionId)) continue;
        joined.push({ bookId: book.id, collectionId });
        ids.push(collectionId);
      }
      entryByBook.set(book.id, toCatalogEntry(book, ids, head.revision));
      return book;
    });
    await changeCovers(db, batch);
    await Promise.all([
      db.bookCollections.bulkDelete(left),
      db.bookCollections.bulkAdd(joined),
      db.books.bulkPut(books),
    ]);
  }
  await writeEntries(db, head, entryByBook);
}

/** Gives the ids of the new books, in the same order. */
export async function createBooks(
  db: LibraryDb,
  head: Head,
  books: Iterable<NewBook>,
): Promise<string[]> {
  const ids: string[] = [];
  function* edits(): Generator<Edit> {
    for (const change of books) {
      const { createdAt = new Date().toISOString() } = change;
      const book = { ...BLANK_BOOK, id: crypto.randomUUID(), createdAt, updatedAt: createdAt };
      if (head.bookCount + ids.push(book.id) > MAX_BOOKS) {
        throw new Problem('errors.libraryFull', { limit: MAX_BOOKS });
      }
      yield { record: { book, covers: [], collectionIds: [] }, change };
    }
  }
  await applyChanges(db, head, edits());
  return ids;
}

/** Brings a book's entry in line with its rows, after some or all of them were deleted. */
export async function followDeletion(db: LibraryDb, head: Head, id: string): Promise<void> {
  const record = await readRecord(db, id);
  await (record ? applyChanges(db, head, [{ record, change: {} }]) : forgetBooks(db, head, [id]));
}

/** Drops the entries of books whose rows are gone. */
export function forgetBooks(db: LibraryDb, head: Head, ids: readonly string[]): Promise<void> {
  return writeEntries(db, head, new Map(ids.map((id) => [id, null])));
}

/** Catches up with what was erased while the storage was full. */
export async function followErasures(db: LibraryDb, head: Head): Promise<void> {
  if (await arePacksExact(db)) return;
  const bookIds = new Set(await db.books.toCollection().primaryKeys());
  const coverIds = new Set(await db.covers.toCollection().primaryKeys());
  const entries = (await db.packs.toArray()).flatMap(entriesIn);
  await forgetBooks(
    db,
    head,
    idsOf(entries).filter((id) => !bookIds.has(id)),
  );
  for (const { id, coverId } of entries) {
    if (bookIds.has(id) && coverId && !coverIds.has(coverId)) await followDeletion(db, head, id);
  }
  await db.packsAreExact.put(true, ONLY_ROW);
}
