import type { LibraryInfo } from '#models/storage/library-info';
import type { Deletion } from '#models/storage/record-kinds';
import { changesSince, unrecordedDeletions } from '#services/storage/deletions';
import type { LibraryDb } from '#services/storage/tables';
import { imageName, packOf } from './safety-copy-files';

export type DeletionKey = [kind: Deletion['kind'], id: string];

/** What may belong into a pack, beside what its last file holds. */
export interface PackKeys {
  bookIds: string[];
  deletions: DeletionKey[];
  images: string[];
}

export type KeysByPack = Map<string, PackKeys>;

export function noKeys(): PackKeys {
  return { bookIds: [], deletions: [], images: [] };
}

function byPack(bookIds: string[], deletions: DeletionKey[]): KeysByPack {
  const packs: KeysByPack = new Map();
  const keysFor = (id: string): PackKeys => {
    const pack = packOf(id);
    if (!packs.has(pack)) packs.set(pack, noKeys());
    return packs.get(pack) as PackKeys;
  };
  for (const id of bookIds) keysFor(id).bookIds.push(id);
  for (const key of deletions) keysFor(key[1]).deletions.push(key);
  return packs;
}

const keyOf = ({ kind, id }: Deletion): DeletionKey => [kind, id];

export async function changedKeys(
  db: LibraryDb,
  info: LibraryInfo,
  since: number,
): Promise<KeysByPack> {
  const { bookIds, deletions } = await changesSince(db, info, since);
  return byPack(bookIds, deletions.map(keyOf));
}

export async function allKeys(db: LibraryDb, info: LibraryInfo): Promise<KeysByPack> {
  const bookIds = await db.books.toCollection().primaryKeys();
  const recorded = await db.deletions.toCollection().primaryKeys();
  const packs = byPack(bookIds, [...recorded, ...unrecordedDeletions(info).map(keyOf)]);
  for (const { bookId, id } of await db.covers.toArray()) {
    packs.get(packOf(String(bookId)))?.images.push(imageName(id));
  }
  return packs;
}
