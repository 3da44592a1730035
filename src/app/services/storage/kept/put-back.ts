import type { StoredBook } from '#models/book/book';
import { type Collection, withFreeNames } from '#models/book/collection';
import { revived } from '#models/book/edit-stamps';
import type { Cover } from '#models/covers/cover';
import { batches } from '#models/storage/batches';
import { type KeptKey, type KeptKind, WAITING, type Whole } from '#models/storage/kept';
import type { LibraryInfo } from '#models/storage/library-info';
import { type RecordOf, soundRecords } from '#models/storage/record-kinds';
import { readRows, ROWS_AT_ONCE } from '../row-reads';
import { type Change, saveRecords } from '../row-writes';
import { collectionsInOrder, type LibraryDb } from '../tables';
import type { WaitingKind } from './discard';
import { dropKept, readWaiting, readWholes } from './kept-rows';

/** The reader's doing is stamped like any edit. Otherwise a record returns exactly as it was. */
export type Manner = 'asEdit' | 'asItWas';

type AnyRecord = RecordOf<KeptKind>;

function changeTo(
  after: AnyRecord,
  before: AnyRecord | undefined,
  manner: Manner,
): Change<AnyRecord> {
  if (manner === 'asItWas') return { before, after, isStamped: true };
  return before ? { before, after } : { after: revived(after, Date.now()), isStamped: true };
}

/** A photo that the reader has deleted meanwhile has no image any more, and stays deleted. */
async function restoreCovers(db: LibraryDb, info: LibraryInfo, covers: Cover[]): Promise<void> {
  const ids = covers.map(({ id }) => id);
  const withImage = new Set(await db.images.where(':id').anyOf(ids).primaryKeys());
  const live = await readRows(db.covers, ids);
  const missing = covers.filter(({ id }, at) => withImage.has(id) && !live[at]);
  const changes = missing.map((after) => ({ after, isStamped: true }));
  await saveRecords(db, info, 'covers', changes);
}

/** Makes each record, with its covers, what it was. A name that is taken by now gets a number. */
export async function restoreWholes(
  db: LibraryDb,
  info: LibraryInfo,
  kind: KeptKind,
  wholes: readonly Whole[],
  manner: Manner,
): Promise<void> {
  const ids = wholes.map(({ id }) => id);
  const live = new Map((await readWholes(db, kind, ids)).map(({ id, record }) => [id, record]));
  const kept = wholes.map(({ record }) => record);
  const records =
    kind === 'collections'
      ? withFreeNames(kept as Collection[], await collectionsInOrder(db))
      : kept;
  const changes = records.map((record, at) =>
    changeTo(record, live.get(ids[at] as string), manner),
  );
  await saveRecords(db, info, kind, changes);
  await restoreCovers(
    db,
    info,
    wholes.flatMap(({ covers }) => covers),
  );
  await dropKept(
    db,
    ids.map((id): KeptKey => [WAITING, kind, id]),
  );
}

/** A merge may have joined one of their collections into its namesake while the books waited. */
async function followJoins(db: LibraryDb, books: StoredBook[]): Promise<void> {
  const ids = new Set(books.flatMap(({ collectionIds }) => collectionIds));
  const rows = await readRows(
    db.deletions,
    [...ids].map((id) => ['collections', id]),
  );
  const joins = new Map(soundRecords('deletions', rows).map(({ id, into }) => [id, into]));
  for (const book of books) {
    const joined = book.collectionIds.flatMap((id) => joins.get(id) ?? []);
    book.collectionIds = [...new Set([...book.collectionIds, ...joined])];
  }
}

/** Returns records from Recently deleted, and gives their number. None overwrites a present one. */
export async function putBack(
  db: LibraryDb,
  info: LibraryInfo,
  kind: WaitingKind,
  ids: readonly string[],
): Promise<number> {
  let count = 0;
  for (const batch of batches(ids.toSorted(), ROWS_AT_ONCE)) {
    const present = new Set((await readWholes(db, kind, batch)).map(({ id }) => id));
    const waiting = await readWaiting(db, kind, batch);
    const absent = waiting.filter(({ id }) => !present.has(id));
    if (kind === 'books')
      await followJoins(
        db,
        absent.map(({ record }) => record as StoredBook),
      );
    await restoreWholes(db, info, kind, absent, 'asEdit');
    await dropKept(
      db,
      [...present].map((id): KeptKey => [WAITING, kind, id]),
    );
    count += waiting.length;
  }
  return count;
}
