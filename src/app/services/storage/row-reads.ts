import Dexie, { type IndexableType, type Table } from 'dexie';
import type { BookRecord, StoredBook } from '#models/book/book';
import { COVER_LIMITS, type Cover, isJpeg, mainCoverOf } from '#models/covers/cover';
import { addToGroup } from '#models/storage/groups';
import { type ListKind, type RecordOf, soundRecords } from '#models/storage/record-kinds';
import { salvageBook } from '#models/storage/salvage';
import type { LibraryDb } from './tables';

// Whatever reads records does so here, where damage costs only what is damaged.

/** Runs work in a transaction. */
export type Reader = <T>(work: (db: LibraryDb) => Promise<T>) => Promise<T>;

export interface ReadBook extends BookRecord {
  /** False if a field was damaged, and is now blank. */
  isWhole: boolean;
}

/** Few enough that the screen keeps answering. */
export const ROWS_AT_ONCE = 250;

/** A large value lies in a file of its own, which can be lost. It then reads as null. */
export function readRows(table: Table, keys: readonly IndexableType[]): Promise<unknown[]> {
  const oneByOne = (): Promise<unknown[]> =>
    Promise.all(keys.map((key) => table.get(key).catch(() => null)));
  return table.bulkGet([...keys]).catch(oneByOne);
}

/** All rows of a table, in the order of their keys. An older version may lack the table. */
export async function* pagesOf(read: Reader, name: string): AsyncGenerator<unknown[]> {
  let after: IndexableType | undefined = Dexie.minKey;
  while (after !== undefined) {
    const start: IndexableType = after;
    const [keys, rows] = await read(async (db): Promise<[IndexableType[], unknown[]]> => {
      if (!db.backendDB().objectStoreNames.contains(name)) return [[], []];
      const table = db.table(name);
      const page = table.where(':id').above(start).limit(ROWS_AT_ONCE);
      const keys = await page.primaryKeys();
      return [keys, await page.toArray().catch(() => readRows(table, keys))];
    });
    after = keys.at(ROWS_AT_ONCE - 1);
    // The request holds its array until a full garbage collection, so the rows are taken out.
    yield rows.splice(0);
  }
}

export async function readList<K extends ListKind>(db: LibraryDb, kind: K): Promise<RecordOf<K>[]> {
  return soundRecords(kind, await db.table(kind).toArray());
}

/** Null for an image that is missing, cannot be read, or is none. */
export async function readImages(table: Table, ids: string[]): Promise<(ArrayBuffer | null)[]> {
  const rows = (await readRows(table, ids)) as ({ jpeg?: unknown } | null | undefined)[];
  return rows.map((row) => (isJpeg(row?.jpeg) ? row.jpeg : null));
}

export function booksIn(rows: readonly unknown[]): StoredBook[] {
  return rows.flatMap((row) => salvageBook(row)?.book ?? []);
}

/** A book keeps the id of a main cover that is gone. This is the one place that replaces it. */
export function withCovers<T extends BookRecord>(record: T, covers: Cover[]): T {
  const byAge = covers.toSorted((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt));
  record.covers = byAge.slice(0, COVER_LIMITS.perBook);
  const ids = record.covers.map(({ id }) => id);
  record.book.mainCoverId = mainCoverOf(record.book.mainCoverId, ids);
  return record;
}

function recordsIn(rows: readonly unknown[]): ReadBook[] {
  return rows.flatMap((row) => {
    const salvaged = salvageBook(row);
    if (!salvaged) return [];
    const { collectionIds, ...book } = salvaged.book;
    return { book, collectionIds, covers: [], isWhole: salvaged.isWhole };
  });
}

/** The books that can be read, in the order asked for. They may name a deleted collection. */
export async function readBooks(db: LibraryDb, ids: readonly string[]): Promise<ReadBook[]> {
  const records = recordsIn(await readRows(db.books, ids));
  const covered = records.filter(({ book, isWhole }) => book.mainCoverId || !isWhole);
  await Promise.all(
    covered.map(async (record) => {
      const rows = await db.covers.where({ bookId: record.book.id }).toArray();
      withCovers(record, soundRecords('covers', rows));
    }),
  );
  return records;
}

/**
 * Every book that can be read, and the number of rows of books and covers that cannot. `upgraded`
 * gives a row of an older version today's shape.
 */
export async function* allBooks(
  read: Reader,
  upgraded = (row: unknown): unknown => row,
): AsyncGenerator<{ records: ReadBook[]; unreadable: number }> {
  for await (const rows of pagesOf(read, 'books')) {
    const records = recordsIn(rows.map(upgraded));
    const [first, last] = [records[0]?.book.id ?? '', records.at(-1)?.book.id ?? ''];
    const coverRows = await read((db) =>
      db.covers.where('bookId').between(first, last, true, true).toArray(),
    );
    const coversByBook = new Map<string, Cover[]>();
    const covers = soundRecords('covers', coverRows);
    for (const cover of covers) addToGroup(coversByBook, cover.bookId, cover);
    for (const record of records) withCovers(record, coversByBook.get(record.book.id) ?? []);
    yield { records, unreadable: rows.length - records.length + coverRows.length - covers.length };
  }
}
