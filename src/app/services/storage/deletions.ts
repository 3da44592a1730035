import type { StoredBook } from '#models/book/book';
import type { LibraryInfo } from '#models/storage/library-info';
import type { DeletionRow, LibraryDb } from './tables';
import { adjustTally } from './tally';

export type Deleted = Pick<DeletionRow, 'kind' | 'id'> & Partial<DeletionRow>;

/** What has been deleted, with the books among it as they were. */
export interface Removal {
  deleted: Deleted[];
  books?: StoredBook[];
}

// A full storage lets rows be deleted, but not that be recorded. Until a write gets through, the
// records wait in `localStorage`, which has a quota of its own, or else in memory.

const inMemory = new Map<string, DeletionRow[]>();

const keyOf = ({ id }: LibraryInfo): string => `unrecorded-deletions-${id}`;

export function unrecordedDeletions(info: LibraryInfo): DeletionRow[] {
  try {
    const key = keyOf(info);
    const rows =
      inMemory.get(key) ?? (JSON.parse(localStorage.getItem(key) ?? '[]') as DeletionRow[]);
    return rows.filter(({ kind, id }) => typeof kind === 'string' && typeof id === 'string');
  } catch {
    return [];
  }
}

export function holdUnrecorded(info: LibraryInfo, rows: DeletionRow[]): void {
  const key = keyOf(info);
  try {
    if (rows.length > 0) localStorage.setItem(key, JSON.stringify(rows));
    else localStorage.removeItem(key);
    inMemory.delete(key);
  } catch {
    inMemory.set(key, rows);
  }
}

export function deletedNow(deleted: readonly Deleted[]): DeletionRow[] {
  const deletedAt = new Date().toISOString();
  return deleted.map((one) => Object.assign(one.isLocal ? {} : { deletedAt }, one) as DeletionRow);
}

export function recordDeletions(
  db: LibraryDb,
  { revision }: LibraryInfo,
  rows: readonly DeletionRow[],
): Promise<unknown> {
  return db.deletions.bulkPut(rows.map((row) => Object.assign({}, row, { revision })));
}

export async function recordRemoval(
  db: LibraryDb,
  info: LibraryInfo,
  { deleted, books = [] }: Removal,
): Promise<void> {
  await recordDeletions(db, info, deletedNow(deleted));
  await adjustTally(db, [], books);
}

/** The ids of the books that were saved or deleted, or lost a cover, after that revision. */
export async function changesSince(
  db: LibraryDb,
  info: LibraryInfo,
  revision: number,
): Promise<{ bookIds: string[]; deletions: DeletionRow[] }> {
  const saved = await db.books.where('revision').above(revision).primaryKeys();
  const recorded = await db.deletions.where('revision').above(revision).toArray();
  const deletions = [...recorded, ...unrecordedDeletions(info)];
  const bereft = deletions.flatMap(({ kind, id, bookId }) =>
    kind === 'books' ? id : (bookId ?? []),
  );
  return { bookIds: [...new Set([...saved, ...bereft])], deletions };
}
