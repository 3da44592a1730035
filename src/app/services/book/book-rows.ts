import { type BookRecord, MAX_BOOKS } from '../../models/book/book';
import { type CheckedEdit, checkEdit, type Edit } from '../../models/book/book-edit';
import type { CatalogEntry } from '../../models/catalog/catalog-entry';
import { entriesIn } from '../../models/catalog/pack';
import { mainCoverOf } from '../../models/covers/cover';
import { batches } from '../../models/storage/batches';
import type { Head } from '../../models/storage/library-head';
import { Problem } from '../../models/text/problem';
import { writeEntries } from '../storage/derived-tables';
import { arePacksExact, coversOf, type LibraryDb, ONLY_ROW } from '../storage/tables';

// The rows that make up a book. Each function runs inside its caller's transaction.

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

/** Passes over the books that are gone. */
export async function readRecords(
  db: LibraryDb,
  head: Head,
  ids: readonly string[],
): Promise<BookRecord[]> {
  // For a good part of the library, two whole tables are read sooner than two rows a book.
  if (ids.length < head.bookCount / 50) {
    return (await Promise.all(ids.map((id) => readRecord(db, id)))).filter((one) => one !== null);
  }
  const [books, covers, links] = await Promise.all([
    db.books.bulkGet([...ids]),
    db.covers.toArray(),
    db.bookCollections.toCollection().primaryKeys(),
  ]);
  const records = new Map<string, BookRecord>();
  for (const book of books) if (book) records.set(book.id, { book, covers: [], collectionIds: [] });
  for (const cover of covers) records.get(cover.bookId)?.covers.push(cover);
  for (const [bookId, id] of links) records.get(bookId)?.collectionIds.push(id);
  return [...records.values()];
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

function writeRows(db: LibraryDb, edits: CheckedEdit[]): Promise<unknown> {
  const covers = edits.flatMap(({ book, addCovers = [] }) =>
    addCovers.map(({ jpeg, thumbnail, ...cover }) => ({
      cover: { ...cover, bookId: book.id },
      jpeg,
      thumbnail,
    })),
  );
  const left = edits.flatMap(({ book, leaveCollectionIds = [] }) =>
    leaveCollectionIds.map((id): [string, string] => [book.id, id]),
  );
  const joined = edits.flatMap(({ book, joinCollectionIds = [] }) =>
    joinCollectionIds.map((collectionId) => ({ bookId: book.id, collectionId })),
  );
  return Promise.all([
    deleteCovers(
      db,
      edits.flatMap(({ removeCoverIds = [] }) => removeCoverIds),
    ),
    db.covers.bulkAdd(covers.map(({ cover }) => cover)),
    db.images.bulkAdd(covers.map(({ cover, jpeg }) => ({ id: cover.id, jpeg }))),
    db.thumbnails.bulkAdd(
      covers.map(({ cover, thumbnail }) => ({ id: cover.id, jpeg: thumbnail })),
    ),
    db.bookCollections.bulkDelete(left),
    db.bookCollections.bulkAdd(joined),
    db.books.bulkPut(edits.map(({ book }) => book)),
  ]);
}

/** The only way in which books are saved. Each may be named once. */
export async function storeEdits(
  db: LibraryDb,
  head: Head,
  edits: Iterable<CheckedEdit>,
): Promise<void> {
  const entryByBook = new Map<string, CatalogEntry>();
  let writing: Promise<unknown> | undefined;
  for (const batch of batches(edits, BOOKS_PER_WRITE)) {
    for (const { entry } of batch)
      entryByBook.set(entry.id, Object.assign(entry, { revision: head.revision }));
    // The database works on one batch while the next is handed over.
    const earlier = writing;
    writing = writeRows(db, batch);
    // Whoever awaits it gets the error.
    writing.catch(() => undefined);
    await earlier;
  }
  await writing;
  await writeEntries(db, head, entryByBook);
  if (head.bookCount > MAX_BOOKS) throw new Problem('errors.libraryFull', { limit: MAX_BOOKS });
}

export async function applyChanges(
  db: LibraryDb,
  head: Head,
  edits: readonly Edit[],
): Promise<void> {
  // Another window may have deleted a collection since it was ticked.
  const live = new Set(await db.collections.toCollection().primaryKeys());
  const now = new Date().toISOString();
  // Each batch is checked just before it is written, so the screen answers in between.
  function* checked(): Generator<CheckedEdit> {
    for (const { record, change } of edits) {
      const joinCollectionIds = change.joinCollectionIds?.filter((id) => live.has(id));
      yield checkEdit({ record, change: { ...change, joinCollectionIds } }, now);
    }
  }
  await storeEdits(db, head, checked());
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
