import { blankRecord, type CheckedEdit, checkEdit } from '#models/book/book-edit';
import {
  type Collection,
  collectionNameKey,
  distinctNames,
  newCollection,
  nextSortIndex,
} from '#models/book/collection';
import { batches } from '#models/storage/batches';
import type { ListedBook } from './row-reader';

export interface ListAddition {
  bookIds: string[];
  newCollections: Collection[];
}

export const BOOKS_PER_PIECE = 500;

/** A piece checks its books when called. A shelf or tag joins the collection of its name. */
export function prepareAddition(
  books: ListedBook[],
  present: readonly Collection[],
): { addition: ListAddition; pieces: (() => CheckedEdit[])[] } {
  const now = new Date().toISOString();
  const firstIndex = nextSortIndex(present);
  const names = [...present.map(({ name }) => name), ...books.flatMap((book) => book.collections)];
  const newCollections = distinctNames(names)
    .slice(present.length)
    .map((name, at) => newCollection(name, firstIndex + at));
  const idByKey = new Map(
    [...present, ...newCollections].map(({ id, name }) => [collectionNameKey(name), id]),
  );
  // A database takes rising keys faster than scattered ones.
  const bookIds = books.map(() => crypto.randomUUID()).sort();
  const check = ([at, { fields, addedAt, collections }]: [number, ListedBook]): CheckedEdit => {
    const joinCollectionIds = collections.flatMap(
      (name) => idByKey.get(collectionNameKey(name)) ?? [],
    );
    const record = blankRecord(addedAt ?? now, bookIds[at]);
    return checkEdit({ record, change: { fields, joinCollectionIds } }, now);
  };
  const pieces = Array.from(
    batches(books.entries(), BOOKS_PER_PIECE),
    (piece) => (): CheckedEdit[] => piece.map(check),
  );
  return { addition: { bookIds, newCollections }, pieces };
}
