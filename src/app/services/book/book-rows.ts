import { type BookRecord, MAX_BOOKS } from '#models/book/book';
import { type CheckedEdit, checkEdit, type Edit } from '#models/book/book-edit';
import { bookOf } from '#models/book/standing';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { mainCoverOf } from '#models/covers/cover';
import { batches } from '#models/storage/batches';
import type { LibraryInfo } from '#models/storage/library-info';
import { Problem } from '#models/failures/problem';
import { readEntries, readStanding } from '#services/storage/pack-reads';
import { writeEntries } from '#services/storage/pack-writes';
import { arePacksExact, coversOf, type LibraryDb, ONLY_ROW } from '#services/storage/tables';

// The rows that make up a book. Each function runs inside its caller's transaction.

/** Few enough that the screen keeps answering. */
export const BOOKS_PER_WRITE = 250;

export async function readRecord(db: LibraryDb, id: string): Promise<BookRecord | null> {
  const [row, standing, covers] = await Promise.all([
    db.books.get(id),
    readStanding(db, id),
    coversOf(db, id),
  ]);
  if (!row || !standing) return null;
  const book = bookOf(row, standing);
  // The main cover may have been erased from a full storage.
  book.mainCoverId = mainCoverOf(book.mainCoverId, idsOf(covers));
  const collections = await db.collections.bulkGet(standing.collectionIds);
  const collectionIds = standing.collectionIds.filter((_, at) => collections[at]);
  return { book, covers, collectionIds };
}

export async function recordsWithIsbn(db: LibraryDb, isbn13: string): Promise<BookRecord[]> {
  const ids = await db.books.where({ isbn13 }).primaryKeys();
  return (await Promise.all(ids.map((id) => readRecord(db, id)))).filter((one) => one !== null);
}

function idsOf(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export async function deleteCovers(db: LibraryDb, ids: string[]): Promise<void> {
  await Promise.all([db.covers, db.images, db.thumbnails].map((table) => table.bulkDelete(ids)));
}

export async function deleteBooks(db: LibraryDb, ids: string[]): Promise<void> {
  await db.books.bulkDelete(ids);
  await deleteCovers(db, await db.covers.where('bookId').anyOf(ids).primaryKeys());
}

function writeRows(db: LibraryDb, edits: CheckedEdit[]): Promise<unknown> {
  const covers = edits.flatMap(({ row, addCovers = [] }) =>
    addCovers.map(({ jpeg, thumbnail, ...cover }) => ({
      cover: { ...cover, bookId: row.id },
      jpeg,
      thumbnail,
    })),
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
    db.books.bulkPut(edits.map(({ row }) => row)),
  ]);
}

/** The only way in which books are saved. Each may be named once. */
export async function storeEdits(
  db: LibraryDb,
  head: LibraryInfo,
  pieces: Iterable<CheckedEdit[] | Promise<CheckedEdit[]>>,
): Promise<void> {
  const entryByBook = new Map<string, CatalogEntry>();
  let writing: Promise<unknown> | undefined;
  for (const piece of pieces) {
    const batch = await piece;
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
  head: LibraryInfo,
  edits: readonly Edit[],
): Promise<void> {
  const now = new Date().toISOString();
  // Each batch is checked just before it is written, so the screen answers in between.
  function* checked(): Generator<CheckedEdit[]> {
    for (const batch of batches(edits, BOOKS_PER_WRITE))
      yield batch.map((edit) => checkEdit(edit, now));
  }
  await storeEdits(db, head, checked());
}

/** Brings a book's entry in line with its rows, after some or all of them were deleted. */
export async function followDeletion(db: LibraryDb, head: LibraryInfo, id: string): Promise<void> {
  const record = await readRecord(db, id);
  await (record ? applyChanges(db, head, [{ record, change: {} }]) : forgetBooks(db, head, [id]));
}

/** Drops the entries of books whose rows are gone. */
export function forgetBooks(
  db: LibraryDb,
  head: LibraryInfo,
  ids: readonly string[],
): Promise<void> {
  return writeEntries(db, head, new Map(ids.map((id) => [id, null])));
}

/** Catches up with what was erased while the storage was full. */
export async function followErasures(db: LibraryDb, head: LibraryInfo): Promise<void> {
  if (await arePacksExact(db)) return;
  const bookIds = new Set(await db.books.toCollection().primaryKeys());
  const coverIds = new Set(await db.covers.toCollection().primaryKeys());
  const packs = await readEntries(db, await db.packs.toCollection().primaryKeys());
  const entries = [...packs.values()].flat();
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
