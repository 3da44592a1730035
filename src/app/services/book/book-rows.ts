import type { Book, BookRecord } from '../../models/book/book';
import { type BookChange, without } from '../../models/book/book-change';
import { checkBook } from '../../models/book/book-schema';
import { toCatalogEntry } from '../../models/catalog/catalog-entry';
import { coverCountProblem, mainCoverOf } from '../../models/covers/cover';
import type { Head } from '../../models/storage/library-head';
import { writeEntry } from '../storage/derived-tables';
import { arePacksExact, coversOf, entriesIn, type LibraryDb, ONLY_ROW } from '../storage/tables';

// The rows that make up a book. Each function runs inside its caller's transaction.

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

export async function deleteBook(db: LibraryDb, id: string): Promise<void> {
  const record = await readRecord(db, id);
  if (!record) return;
  await db.books.delete(id);
  await deleteCovers(db, idsOf(record.covers));
  await changeLinks(db, record, { leaveCollectionIds: record.collectionIds });
}

/** Gives the ids of the covers that the book has afterwards. */
async function changeCovers(
  db: LibraryDb,
  record: BookRecord,
  change: BookChange,
): Promise<string[]> {
  const { addCovers = [], removeCoverIds = [] } = change;
  const ids = without(idsOf([...record.covers, ...addCovers]), removeCoverIds);
  const problem = coverCountProblem(ids.length);
  if (problem) throw problem;
  await deleteCovers(db, removeCoverIds);
  for (const { jpeg, thumbnail, ...cover } of addCovers) {
    await db.covers.add({ ...cover, bookId: record.book.id });
    await db.images.add({ id: cover.id, jpeg });
    await db.thumbnails.add({ id: cover.id, jpeg: thumbnail });
  }
  return ids;
}

/** Gives the ids of the collections that the book is in afterwards. */
async function changeLinks(
  db: LibraryDb,
  record: BookRecord,
  change: BookChange,
): Promise<string[]> {
  const bookId = record.book.id;
  const { joinCollectionIds = [], leaveCollectionIds = [] } = change;
  // Another window may have deleted a collection since it was ticked.
  const found = await db.collections.bulkGet(without(joinCollectionIds, record.collectionIds));
  const joined = found.flatMap((collection) => collection?.id ?? []);
  await db.bookCollections.bulkDelete(leaveCollectionIds.map((id) => [bookId, id]));
  await db.bookCollections.bulkAdd(joined.map((collectionId) => ({ bookId, collectionId })));
  return [...without(record.collectionIds, leaveCollectionIds), ...joined];
}

/** The only way in which a book is saved. */
export async function applyChange(
  db: LibraryDb,
  head: Head,
  record: BookRecord,
  change: BookChange,
): Promise<void> {
  const fields = typeof change.fields === 'function' ? change.fields(record.book) : change.fields;
  const book: Book = checkBook({ ...record.book, ...fields, updatedAt: new Date().toISOString() });
  book.mainCoverId = mainCoverOf(book.mainCoverId, await changeCovers(db, record, change));
  const collectionIds = await changeLinks(db, record, change);
  await db.books.put(book);
  await writeEntry(db, head, book.id, toCatalogEntry(book, collectionIds, head.revision));
}

/** Brings a book's entry in line with its rows, after some or all of them were deleted. */
export async function followDeletion(db: LibraryDb, head: Head, id: string): Promise<void> {
  const record = await readRecord(db, id);
  await (record ? applyChange(db, head, record, {}) : writeEntry(db, head, id));
}

/** Catches up with what was erased while the storage was full. */
export async function followErasures(db: LibraryDb, head: Head): Promise<void> {
  if (await arePacksExact(db)) return;
  const bookIds = new Set(await db.books.toCollection().primaryKeys());
  const coverIds = new Set(await db.covers.toCollection().primaryKeys());
  for (const { id, coverId } of (await db.packs.toArray()).flatMap(entriesIn)) {
    if (!bookIds.has(id) || (coverId && !coverIds.has(coverId))) await followDeletion(db, head, id);
  }
  await db.packsAreExact.put(true, ONLY_ROW);
}
