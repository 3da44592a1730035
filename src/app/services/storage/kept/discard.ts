import type { StoredBook } from '#models/book/book';
import { marksOf } from '#models/book/edit-marks';
import { batches } from '#models/storage/batches';
import { type KeptKind, WAITING, type Whole } from '#models/storage/kept';
import type { LibraryInfo } from '#models/storage/library-info';
import { keyOf } from '#models/storage/record-kinds';
import { type Deleted, deletedNow, recordDeletions, type Removal } from '../deletions';
import { readRows, ROWS_AT_ONCE } from '../row-reads';
import type { LibraryDb } from '../tables';
import { adjustTally } from '../tally';
import { deleteImages, keepWholes, readWholes } from './kept-rows';

// How a record leaves the library. A book's deletion stands for that of its covers too.

/** The kinds that wait in Recently deleted. */
export type WaitingKind = 'books' | 'collections';

/** A record that could not be read needs a deletion too, unless another window has just made one. */
async function damagedAmong(
  db: LibraryDb,
  kind: KeptKind,
  ids: string[],
  wholes: Whole[],
): Promise<Deleted[]> {
  const read = new Set(wholes.map(({ id }) => id));
  const unread = ids.filter((id) => !read.has(id));
  const recorded = await readRows(
    db.deletions,
    unread.map((id) => [kind, id]),
  );
  return unread.filter((_, at) => !recorded[at]).map((id) => ({ kind, id }));
}

async function takeOut(
  db: LibraryDb,
  kind: KeptKind,
  ids: readonly string[],
  onTaken: (wholes: Whole[], coverIds: string[]) => Promise<void>,
): Promise<Required<Removal>> {
  const [deleted, books] = [[] as Deleted[], [] as StoredBook[]];
  for (const batch of batches(ids.toSorted(), ROWS_AT_ONCE)) {
    const wholes = await readWholes(db, kind, batch);
    const coverIds = await db.covers.where('bookId').anyOf(batch).primaryKeys();
    await db.table(kind).bulkDelete(batch.map((id) => keyOf(kind, id)));
    await db.covers.bulkDelete(coverIds);
    await onTaken(wholes, coverIds);
    deleted.push(
      ...wholes.map(({ id, record, covers }) => ({ kind, id, seen: marksOf(record, covers) })),
    );
    deleted.push(...(await damagedAmong(db, kind, batch, wholes)));
    if (kind === 'books') books.push(...wholes.map(({ record }) => record as StoredBook));
  }
  return { deleted, books };
}

/** For good. It stores nothing, so the caller has the removal recorded. */
export function removeRecords(
  db: LibraryDb,
  kind: KeptKind,
  ids: readonly string[],
): Promise<Required<Removal>> {
  return takeOut(db, kind, ids, (_, coverIds) => deleteImages(db, coverIds));
}

/** Moves records to Recently deleted. Gives their deletions, which are the caller's to record. */
export async function discard(
  db: LibraryDb,
  info: LibraryInfo,
  kind: WaitingKind,
  ids: readonly string[],
): Promise<Deleted[]> {
  const keep = (wholes: Whole[]): Promise<void> => keepWholes(db, WAITING, kind, wholes);
  const { deleted, books } = await takeOut(db, kind, ids, keep);
  await adjustTally(db, [], books);
  info.unexportedChanges += books.length;
  return deleted;
}

/** The reader's own deletion. */
export async function deleteRecords(
  db: LibraryDb,
  info: LibraryInfo,
  kind: WaitingKind,
  ids: readonly string[],
): Promise<void> {
  await recordDeletions(db, info, deletedNow(await discard(db, info, kind, ids)));
}

/** Within a step that has kept their books. Their images stay for as long as it does. */
export function setCoversAside(db: LibraryDb, coverIds: string[]): Promise<void> {
  return db.covers.bulkDelete(coverIds);
}
