import { type CatalogEntry, toCatalogEntry } from '../catalog/catalog-entry';
import { coverCountProblem, mainCoverOf } from '../covers/cover';
import { BLANK_BOOK, type Book, type BookRecord } from './book';
import { type BookChange, without } from './book-change';
import { checkBook } from './book-schema';

export interface Edit {
  record: BookRecord;
  change: BookChange;
}

/** An edit with all that storing it takes worked out. Nothing else can be stored. */
export interface CheckedEdit extends Omit<BookChange, 'fields'> {
  book: Book;
  /** It gets its revision when it is stored. */
  entry: CatalogEntry;
}

export function blankRecord(createdAt: string, id: string = crypto.randomUUID()): BookRecord {
  const book = { ...BLANK_BOOK, id, createdAt, updatedAt: createdAt };
  return { book, covers: [], collectionIds: [] };
}

/** Throws if the book would break a rule. */
export function checkEdit({ record, change }: Edit, updatedAt: string): CheckedEdit {
  const { fields, ...rest } = change;
  const changed = typeof fields === 'function' ? fields(record.book) : fields;
  const book = checkBook({ ...record.book, ...changed, updatedAt });

  const covers = [...record.covers, ...(change.addCovers ?? [])];
  const coverIds = without(
    covers.map(({ id }) => id),
    change.removeCoverIds,
  );
  const problem = coverCountProblem(coverIds.length);
  if (problem) throw problem;
  book.mainCoverId = mainCoverOf(book.mainCoverId, coverIds);

  const joinCollectionIds = without(change.joinCollectionIds ?? [], record.collectionIds);
  const collectionIds = [
    ...without(record.collectionIds, change.leaveCollectionIds),
    ...joinCollectionIds,
  ];
  return { ...rest, joinCollectionIds, book, entry: toCatalogEntry(book, collectionIds, 0) };
}
