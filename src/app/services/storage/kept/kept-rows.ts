import Dexie, { type Collection } from 'dexie';
import type { Cover } from '#models/covers/cover';
import { batches } from '#models/storage/batches';
import { addToGroup } from '#models/storage/groups';
import {
  coversIn,
  type KeptKey,
  type KeptKind,
  type KeptRecord,
  recordIn,
  soundKept,
  WAITING,
  type Whole,
} from '#models/storage/kept';
import { keyOf, soundRecords } from '#models/storage/record-kinds';
import { readRows, ROWS_AT_ONCE } from '../row-reads';
import type { LibraryDb } from '../tables';
import { keepingTime } from './days-of-use';

export interface LiveRecord<K extends KeptKind = KeptKind> extends Whole<K> {
  revision: number;
}

async function coversOf(db: LibraryDb, bookIds: readonly string[]): Promise<Map<string, Cover[]>> {
  const byBook = new Map<string, Cover[]>();
  for (const cover of soundRecords(
    'covers',
    await db.covers.where('bookId').anyOf(bookIds).toArray(),
  )) {
    addToGroup(byBook, cover.bookId, cover);
  }
  return byBook;
}

/** Those of the records that are in the library, and can be read. */
export async function readWholes<K extends KeptKind>(
  db: LibraryDb,
  kind: K,
  ids: readonly string[],
): Promise<LiveRecord<K>[]> {
  const keys = ids.map((id) => keyOf(kind, id));
  const rows = (await readRows(db.table(kind), keys)) as ({ revision?: number } | null)[];
  const covers = await coversOf(db, kind === 'books' ? ids : []);
  return ids.flatMap((id, at) => {
    const record = rows[at] && recordIn(kind, rows[at]);
    if (!record) return [];
    return { id, record, covers: covers.get(id) ?? [], revision: rows[at]?.revision ?? 0 };
  });
}

export async function keepWholes(
  db: LibraryDb,
  step: number,
  kind: KeptKind,
  wholes: readonly Whole[],
): Promise<void> {
  const keptAt = keepingTime();
  await db.kept.bulkPut(
    wholes.map(({ id, record, covers }) => ({ step, kind, id, record, covers, keptAt })),
  );
}

/** Those of the records that wait in Recently deleted. */
export async function readWaiting<K extends KeptKind>(
  db: LibraryDb,
  kind: K,
  ids: readonly string[],
): Promise<KeptRecord<K>[]> {
  const keys = ids.map((id) => [WAITING, kind, id]);
  return soundKept(kind, (await readRows(db.kept, keys)).filter(Boolean));
}

/** The longest waiting first, up to those kept at that time. */
export function waitingRows(
  db: LibraryDb,
  kind: KeptKind,
  until = Infinity,
): Collection<KeptRecord, KeptKey> {
  return db.kept
    .where('[step+kind+keptAt]')
    .between([WAITING, kind, Dexie.minKey], [WAITING, kind, until]);
}

export function keysOfStep(db: LibraryDb, step: number): Promise<KeptKey[]> {
  return db.kept
    .where(':id')
    .between([step], [step + 1])
    .primaryKeys();
}

export async function deleteImages(db: LibraryDb, coverIds: string[]): Promise<void> {
  await Promise.all([db.images.bulkDelete(coverIds), db.thumbnails.bulkDelete(coverIds)]);
}

/** Deletes the images that neither the library nor anything kept has a cover for. */
export async function releaseImages(db: LibraryDb, covers: readonly Cover[]): Promise<void> {
  const bookIds = covers.map(({ bookId }) => bookId);
  const stillKept = await db.kept.where('id').anyOf(bookIds).toArray();
  const keptIds = new Set(stillKept.flatMap(coversIn).map(({ id }) => id));
  const ids = covers.map(({ id }) => id).filter((id) => !keptIds.has(id));
  const live = await readRows(db.covers, ids);
  await deleteImages(
    db,
    ids.filter((_, at) => live[at] === undefined),
  );
}

/** It stores nothing, so it works on a full storage. */
export async function dropKept(db: LibraryDb, keys: readonly KeptKey[]): Promise<void> {
  for (const batch of batches(keys, ROWS_AT_ONCE)) {
    const covers = (await readRows(db.kept, batch)).flatMap(coversIn);
    await db.kept.bulkDelete(batch);
    await releaseImages(db, covers);
  }
}

/** Drops every state of those records that is kept, be it for a step. */
export async function forgetRecords(db: LibraryDb, ids: readonly string[]): Promise<void> {
  await dropKept(db, await db.kept.where('id').anyOf(ids).primaryKeys());
}
