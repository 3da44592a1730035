import type { Book } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import { bookOf, rowOf, type Standing } from '#models/book/standing';
import { mainCoverOf } from '#models/covers/cover';
import { addToGroup } from '#models/storage/groups';
import { newLibraryInfo, type LibraryInfo } from '#models/storage/library-info';
import { FORMAT_VERSION, migrated } from '#models/storage/migrations';
import { KINDS, LIST_KINDS, RECORD_KINDS } from '#models/storage/record-kinds';
import { salvageBook } from '#models/storage/salvage';
import type { OnProgress } from './database';
import { readAllStandings } from './pack-reads';
import { PackBuilder } from './pack-writes';
import { libraryConnection, type LibraryDb, ONLY_ROW } from './tables';

const BOOKS_PER_STEP = 1000;

const TABLES = {
  ...Object.fromEntries(KINDS.map((kind) => [kind, RECORD_KINDS[kind].keys])),
  standings: 'number, revision',
  head: '',
  images: 'id',
  thumbnails: 'id',
  incoming: '++',
};

/** Version 1 gives no key for its packs, so a window that still runs it can save no book. */
const DERIVED_TABLES = { packs: '', packsAreExact: '', firstScreen: '' };

async function migrateBooks(
  db: LibraryDb,
  standings: Map<string, Standing>,
  onBooks: (books: Book[]) => void,
): Promise<void> {
  const coverIds = new Map<string, string[]>();
  for (const { bookId, id } of await db.covers.toArray()) addToGroup(coverIds, bookId, id);
  for (let after = ''; ;) {
    const stored = await db.books.where(':id').above(after).limit(BOOKS_PER_STEP).toArray();
    const last = stored.at(-1);
    if (!last) return;
    after = last.id;
    const books = stored.map((row) => {
      const standing = standings.get(row.id);
      const { book } = salvageBook(standing ? bookOf(row, standing) : row);
      // The main cover may have been erased from a full storage.
      book.mainCoverId = mainCoverOf(book.mainCoverId, coverIds.get(book.id) ?? []);
      return book;
    });
    await db.books.bulkPut(books.map(rowOf).filter((row, at) => !isSame(row, stored[at])));
    onBooks(books);
  }
}

async function migrate(db: LibraryDb, onProgress?: OnProgress): Promise<void> {
  for (const kind of ['covers', ...LIST_KINDS]) {
    const records: unknown[] = await db.table(kind).toArray();
    const changed = records.map((record) => migrated(kind, record));
    await db.table(kind).bulkPut(changed.filter((record, at) => record !== records[at]));
  }
  // Up to version 4, a book's row held its standing too, and each link had a row.
  const [standings, links] = [await readAllStandings(db), await db.bookCollections.toArray()];
  await Promise.all([db.standings.clear(), db.bookCollections.clear()]);
  const linked = new Map<string, string[]>();
  for (const { bookId, collectionId } of links) addToGroup(linked, bookId, collectionId);

  const old = (await db.head.get(ONLY_ROW)) as LibraryInfo;
  // The new revision makes the safety copy take every pack anew.
  const head = { ...newLibraryInfo(old.id), ...old, revision: old.revision + 1 };
  const packs = new PackBuilder(head);
  let [done, unexported] = [0, 0];
  await migrateBooks(db, standings, (books) => {
    for (const book of books)
      packs.add(book, standings.get(book.id)?.collectionIds ?? linked.get(book.id) ?? []);
    unexported += books.filter(({ updatedAt }) => updatedAt > (old.lastExportAt ?? '')).length;
    onProgress?.((done += books.length) / old.bookCount);
  });
  head.unexportedChanges ||= unexported;
  await packs.write(db);
}

/**
 * Creates a library's database, or brings an older one to today's version. That is one transaction,
 * so a migration that is killed or runs out of space leaves the old version whole.
 */
export async function openWithSchema(id: string, onProgress?: OnProgress): Promise<LibraryDb> {
  const db = libraryConnection(id);
  // Dexie drops a table only in a step before the one that makes it anew.
  db.version(FORMAT_VERSION - 0.5).stores(TABLES);
  db.version(FORMAT_VERSION)
    .stores(DERIVED_TABLES)
    .upgrade(() => migrate(db, onProgress));
  await db.open();
  return db;
}
