import { EMPTY_TALLY, tallyAfter } from '#models/achievements/tally';
import { isStorageFull, Problem } from '#models/failures/problem';
import { DATABASE_VERSION, type LibraryInfo } from '#models/storage/library-info';
import { OldRows } from '#models/storage/old-rows';
import { salvageBook } from '#models/storage/salvage';
import type { OnProgress } from '#models/text/message';
import { awardBadges } from '../award-badges';
import { deletedNow, recordDeletions } from '../deletions';
import { activeLibraryId } from '../registry';
import { pagesOf, type Reader } from '../row-reads';
import { openWithSchema } from './schema';
import { type LibraryDb, ONLY_ROW, openLibraryDb, readInfo } from '../tables';

/** A library of version 1 to 5, read as it is. */
export interface OldLibrary {
  info: LibraryInfo;
  bookCount: number;
  rows: OldRows;
  read: Reader;
}

async function rowsOf(read: Reader, name: string): Promise<unknown[]> {
  const pages: unknown[][] = [];
  for await (const rows of pagesOf(read, name)) pages.push(rows);
  return pages.flat();
}

async function readOldLibrary(read: Reader): Promise<OldLibrary> {
  const standings = await rowsOf(read, 'standings');
  const rows = new OldRows(standings, await rowsOf(read, 'bookCollections'));
  const bookCount = await read((db) => db.books.count());
  return { info: await read(readInfo), bookCount, rows, read };
}

/** Lets the reader's library be read when there is no room to migrate it. */
export async function withOldLibrary<T>(work: (old: OldLibrary) => Promise<T>): Promise<T> {
  const db = await openLibraryDb((await activeLibraryId()) ?? '');
  if (!db || db.verno >= DATABASE_VERSION) {
    db?.close();
    throw new Problem('backup.changedMeanwhile');
  }
  try {
    const read: Reader = (step) => db.transaction('r', db.tables, () => step(db));
    return await work(await readOldLibrary(read));
  } finally {
    db.close();
  }
}

/** Gives the number of books that were damaged. One that cannot be read is left as it is. */
async function migrate(db: LibraryDb, old: OldLibrary, onProgress: OnProgress): Promise<number> {
  // The new revision makes the safety copy take every book anew.
  const info = { ...old.info, formatVersion: DATABASE_VERSION, revision: old.info.revision + 1 };
  const withoutRow = new Set(old.rows.standings.keys());
  let [tally, done, whole, unexported] = [EMPTY_TALLY, 0, 0, 0];
  for await (const rows of pagesOf(old.read, 'books')) {
    const salvaged = rows.flatMap((row) => salvageBook(old.rows.upgraded(row)) ?? []);
    const books = salvaged.map(({ book }) => Object.assign(book, { revision: info.revision }));
    await db.books.bulkPut(books);
    for (const row of rows) withoutRow.delete((row as { id: string } | null)?.id ?? '');
    tally = tallyAfter(tally, books);
    whole += salvaged.filter(({ isWhole }) => isWhole).length;
    unexported += books.filter(({ updatedAt }) => updatedAt > (info.lastExportAt ?? '')).length;
    done += rows.length;
    onProgress(done / old.bookCount);
  }
  // On a full storage version 5 deleted a book's row and this mark, and left its standing.
  if (withoutRow.size > 0 && (await db.table('packsAreExact').count()) === 0) {
    const deleted = [...withoutRow].map((id) => ({ kind: 'books' as const, id }));
    await recordDeletions(db, info, deletedNow(deleted));
  }
  info.unexportedChanges ||= unexported;
  await db.tally.put(tally, ONLY_ROW);
  await awardBadges(db);
  await db.head.put(info, ONLY_ROW);
  return old.bookCount - whole;
}

/** Every book is written once more, with its indexes, before the old row goes. */
async function megabytesToFree({ read, rows, bookCount }: OldLibrary): Promise<number> {
  const sample = await read((db) => db.books.limit(500).toArray());
  const sampleBytes = 3 * JSON.stringify(sample.map((row) => rows.upgraded(row))).length;
  const { usage = 0, quota = 0 } = (await navigator.storage?.estimate()) ?? {};
  const bytes = (sampleBytes * bookCount) / Math.max(1, sample.length);
  return Math.ceil((bytes + Math.max(0, usage - quota)) / 1e6);
}

/** Gives the number of books that were damaged. */
export async function migrateLibrary(id: string, onProgress: OnProgress): Promise<number> {
  let damaged = 0;
  try {
    const migrated = await openWithSchema(id, async (db) => {
      const old = await readOldLibrary((step) => step(db));
      damaged = await migrate(db, old, onProgress);
    });
    migrated.close();
    return damaged;
  } catch (error) {
    if (!isStorageFull(error)) throw error;
    throw new Problem('errors.noRoomToUpdate', { count: await withOldLibrary(megabytesToFree) });
  }
}
