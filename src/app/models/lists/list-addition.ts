import type { StoredBook } from '#models/book/book';
import { blankRecord, bookAfter } from '#models/book/book-edit';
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
  /** The books as JSON, which reaches the page sooner, and is unpacked only when it is stored. */
  pieces: string[];
}

/** Few enough that the screen keeps answering while they are stored. */
const BOOKS_PER_PIECE = 250;

/** A shelf or tag joins the collection of its name. */
export function prepareAddition(books: ListedBook[], present: readonly Collection[]): ListAddition {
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
  const toBook = ([at, { fields, addedAt, collections }]: [number, ListedBook]): StoredBook => {
    const joinCollectionIds = collections.flatMap(
      (name) => idByKey.get(collectionNameKey(name)) ?? [],
    );
    const record = blankRecord(addedAt ?? now, bookIds[at]);
    return bookAfter(record, { fields, joinCollectionIds });
  };
  const pieces = Array.from(batches(books.entries(), BOOKS_PER_PIECE), (piece) =>
    JSON.stringify(piece.map(toBook)),
  );
  return { bookIds, newCollections, pieces };
}
