import type { BookRecord } from '#models/book/book';
import {
  idOf,
  LIST_KINDS,
  type Deletion,
  type ListKind,
  soundRecords,
} from '#models/storage/record-kinds';
import type { LibraryInfo } from '#models/storage/library-info';
import { unrecordedDeletions } from '#services/storage/deletions';
import { readBooks, readList, readRows } from '#services/storage/row-reads';
import type { DeletionRow, LibraryDb } from '#services/storage/tables';
import type { DeletionKey, PackKeys } from './pack-keys';
import { type CopyHead, type CopyPack, listIn, SAFETY_COPY_VERSION } from './safety-copy-files';

// What a file of the copy is to hold next. A record leaves the copy only by a recorded deletion, so
// that a row which is lost or damaged cannot take its last good state with it.

async function deletionsAmong(
  db: LibraryDb,
  info: LibraryInfo,
  keys: DeletionKey[],
): Promise<DeletionRow[]> {
  const wanted = new Map(keys.map((key) => [String(key), key]));
  const waiting = unrecordedDeletions(info).filter(({ kind, id }) =>
    wanted.delete(String([kind, id])),
  );
  const rows = await readRows(db.deletions, [...wanted.values()]);
  // A garbled row still shows by its key that the record was deleted.
  const recorded = [...wanted.values()].flatMap(([kind, id], at) => {
    if (rows[at] === undefined) return [];
    const { isLocal } = Object(rows[at]) as DeletionRow;
    return (
      soundRecords('deletions', [rows[at]])[0] ?? { kind, id, isLocal, deletedAt: info.builtAt }
    );
  });
  return [...recorded, ...waiting];
}

/** Of records that the copy has and the database lacks, those that nobody deleted. */
async function notDeleted<T>(
  db: LibraryDb,
  info: LibraryInfo,
  kind: Deletion['kind'],
  missing: Map<string, T>,
): Promise<T[]> {
  const keys = [...missing.keys()].map((id): DeletionKey => [kind, id]);
  for (const { id } of await deletionsAmong(db, info, keys)) missing.delete(id);
  return [...missing.values()];
}

function lacking<T>(old: T[], present: T[], id: (record: T) => string): Map<string, T> {
  const missing = new Map(old.map((record) => [id(record), record]));
  for (const record of present) missing.delete(id(record));
  return missing;
}

export async function nextLists(
  db: LibraryDb,
  info: LibraryInfo,
  old: CopyHead | undefined,
): Promise<Partial<Record<ListKind, object[]>>> {
  const lists: Partial<Record<ListKind, object[]>> = {};
  for (const kind of LIST_KINDS) {
    const present = await readList(db, kind);
    const missing = lacking(soundRecords(kind, listIn(old?.[kind])), present, idOf);
    lists[kind] = [...present, ...(await notDeleted(db, info, kind, missing))];
  }
  return lists;
}

export async function nextPack(
  db: LibraryDb,
  info: LibraryInfo,
  keys: PackKeys,
  old: CopyPack | undefined,
): Promise<CopyPack> {
  const oldRecords = listIn(old?.records).filter(({ book }) => typeof book?.id === 'string');
  const oldById = new Map(oldRecords.map((record) => [record.book.id, record]));
  const read = await readBooks(db, [...new Set([...oldById.keys(), ...keys.bookIds])]);
  const present: BookRecord[] = [];
  for (const { isWhole, ...record } of read) {
    const before = oldById.get(record.book.id);
    if (before && !isWhole) continue;
    const missing = lacking(soundRecords('covers', listIn(before?.covers)), record.covers, idOf);
    record.covers.push(...(await notDeleted(db, info, 'covers', missing)));
    present.push(record);
  }
  const kept = await notDeleted(
    db,
    info,
    'books',
    lacking(oldRecords, present, ({ book }) => book.id),
  );

  const recorded = await deletionsAmong(db, info, keys.deletions);
  const oldDeletions = soundRecords('deletions', listIn(old?.deletions));
  const all = [
    ...recorded,
    ...lacking(oldDeletions, recorded, ({ kind, id }) => kind + id).values(),
  ];
  // A book that was put back is deleted no more, and what only left this device never was.
  const presentIds = new Set(present.map(({ book }) => book.id));
  const deletions = soundRecords(
    'deletions',
    all.filter((one: DeletionRow) => !one.isLocal && !presentIds.has(one.id)),
  );
  return { version: SAFETY_COPY_VERSION, deletions, records: [...present, ...kept] };
}
