import { coverCountProblem, mainCoverOf } from '#models/covers/cover';
import { BLANK_BOOK, type BookRecord, type StoredBook } from './book';
import { type BookChange, collectionsAfter, without } from './book-change';

// The build turns a spread into a slow loop, which a long list would feel. Hence `Object.assign`.

export function blankRecord(createdAt: string, id: string = crypto.randomUUID()): BookRecord {
  const book = Object.assign({ id, createdAt, updatedAt: createdAt }, BLANK_BOOK);
  return { book, covers: [], collectionIds: [] };
}

export function toStoredBook({ book, collectionIds }: BookRecord): StoredBook {
  return Object.assign({}, book, { collectionIds });
}

/** Its fields are checked when it is saved. Throws if it would have too many covers. */
export function bookAfter(record: BookRecord, change: BookChange): StoredBook {
  const { fields, addCovers = [], removeCoverIds } = change;
  const changed = typeof fields === 'function' ? fields(record.book) : fields;
  const book = Object.assign(toStoredBook(record), changed);

  const allIds = [...record.covers, ...addCovers].map(({ id }) => id);
  const coverIds = without(allIds, removeCoverIds);
  const problem = coverCountProblem(coverIds.length);
  if (problem) throw problem;
  book.mainCoverId = mainCoverOf(book.mainCoverId, coverIds);
  book.collectionIds = collectionsAfter(record.collectionIds, change);
  return book;
}
