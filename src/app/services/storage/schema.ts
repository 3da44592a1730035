import type { Book } from '../../models/book/book';
import { isSame } from '../../models/book/book-change';
import { emptyHead, type Head } from '../../models/storage/library-head';
import { FORMAT_VERSION, migrated } from '../../models/storage/migrations';
import { KINDS, RECORD_KINDS } from '../../models/storage/record-kinds';
import { salvageBook } from '../../models/storage/salvage';
import type { OnProgress } from './database';
import { DerivedTables } from './derived-tables';
import { libraryConnection, type LibraryDb, ONLY_ROW } from './tables';

const BOOKS_PER_STEP = 1000;

const TABLES = {
  ...Object.fromEntries(KINDS.map((kind) => [kind, RECORD_KINDS[kind].keys])),
  head: '',
  images: 'id',
  thumbnails: 'id',
  incoming: '++',
};

/** Version 1 keyed its packs by `id`, so a window that still runs it can save no book. */
const DERIVED_TABLES = { packs: 'number, revision', packsAreExact: '', firstScreen: '' };

async function migrateBooks(db: LibraryDb, onBooks: (books: Book[]) => void): Promise<void> {
  for (let after = ''; ;) {
    const stored = await db.books.where(':id').above(after).limit(BOOKS_PER_STEP).toArray();
    const last = stored.at(-1);
    if (!last) return;
    after = last.id;
    const books = stored.map((book) => salvageBook(book).book);
    await db.books.bulkPut(books.filter((book, at) => !isSame(book, stored[at])));
    onBooks(books);
  }
}

async function migrate(db: LibraryDb, onProgress?: OnProgress): Promise<void> {
  for (const kind of KINDS.filter((other) => other !== 'books')) {
    const records: unknown[] = await db.table(kind).toArray();
    const changed = records.map((record) => migrated(kind, record));
    await db.table(kind).bulkPut(changed.filter((record, at) => record !== records[at]));
  }
  const collectionIdsByBook = new Map<string, string[]>();
  for (const { bookId, collectionId } of await db.bookCollections.toArray()) {
    collectionIdsByBook.set(bookId, [...(collectionIdsByBook.get(bookId) ?? []), collectionId]);
  }

  const old = (await db.head.get(ONLY_ROW)) as Head;
  // The new revision makes the safety copy take every pack anew.
  const head = { ...emptyHead(old.id), ...old, revision: old.revision + 1 };
  const derived = new DerivedTables(head);
  let [done, unexported] = [0, 0];
  await migrateBooks(db, (books) => {
    for (const book of books) derived.add(book, collectionIdsByBook.get(book.id) ?? []);
    unexported += books.filter(({ updatedAt }) => updatedAt > (old.lastExportAt ?? '')).length;
    onProgress?.((done += books.length) / old.bookCount);
  });
  head.unexportedChanges ||= unexported;
  await derived.write(db);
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
