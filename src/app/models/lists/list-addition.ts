import { blankRecord, type CheckedEdit, checkEdit } from '../book/book-edit';
import {
  type Collection,
  collectionNameKey,
  distinctNames,
  newCollection,
  nextSortIndex,
} from '../book/collection';
import { batches } from '../storage/batches';
import type { ListedBook } from './row-reader';

/** A list's new books, checked and ready to store. */
export interface ListAddition {
  /** Checked edits as JSON arrays. As bytes, they leave a worker without freezing the screen. */
  pieces: ArrayBuffer[];
  bookIds: string[];
  newCollections: Collection[];
}

const BOOKS_PER_PIECE = 250;

/** A shelf or tag joins the collection of its name, if there is one. */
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
  const check = ([at, { fields, addedAt, collections }]: [number, ListedBook]): CheckedEdit => {
    const joinCollectionIds = collections.flatMap(
      (name) => idByKey.get(collectionNameKey(name)) ?? [],
    );
    const record = blankRecord(addedAt ?? now, bookIds[at]);
    return checkEdit({ record, change: { fields, joinCollectionIds } }, now);
  };
  const pieces = Array.from(
    batches(books.entries(), BOOKS_PER_PIECE),
    (piece) => new TextEncoder().encode(JSON.stringify(piece.map(check))).buffer,
  );
  return { pieces, bookIds, newCollections };
}

export function* editsOf(
  { pieces }: ListAddition,
  onProgress?: (fraction: number) => void,
): Generator<CheckedEdit> {
  for (const [done, piece] of pieces.entries()) {
    onProgress?.(done / pieces.length);
    yield* JSON.parse(new TextDecoder().decode(piece)) as CheckedEdit[];
  }
}
