import { type CatalogEntry, toCatalogEntry } from '#models/catalog/catalog-entry';
import { coverCountProblem, mainCoverOf } from '#models/covers/cover';
import { BLANK_BOOK, type BookRecord } from './book';
import { type BookChange, collectionsAfter, without } from './book-change';
import { bookSchema } from './book-schema';
import { checked } from './field-rules';
import { type BookRow, rowOf } from './standing';

export interface Edit {
  record: BookRecord;
  change: BookChange;
}

/** An edit with all that storing it takes worked out. Nothing else can be stored. */
export interface CheckedEdit extends Pick<BookChange, 'addCovers' | 'removeCoverIds'> {
  row: BookRow;
  /** It gets its revision when it is stored. */
  entry: CatalogEntry;
}

// The build turns a spread into a slow loop, which a long list would feel. Hence `Object.assign`.

export function blankRecord(createdAt: string, id: string = crypto.randomUUID()): BookRecord {
  const book = Object.assign({ id, createdAt, updatedAt: createdAt }, BLANK_BOOK);
  return { book, covers: [], collectionIds: [] };
}

/** Throws if the book would break a rule. */
export function checkEdit({ record, change }: Edit, updatedAt: string): CheckedEdit {
  const { fields, addCovers, removeCoverIds } = change;
  const changed = typeof fields === 'function' ? fields(record.book) : fields;
  const book = checked(bookSchema, Object.assign({}, record.book, changed, { updatedAt }));

  const covers = [...record.covers, ...(addCovers ?? [])];
  const coverIds = without(
    covers.map(({ id }) => id),
    removeCoverIds,
  );
  const problem = coverCountProblem(coverIds.length);
  if (problem) throw problem;
  book.mainCoverId = mainCoverOf(book.mainCoverId, coverIds);

  const entry = toCatalogEntry(book, collectionsAfter(record.collectionIds, change), 0);
  return { row: rowOf(book), entry, addCovers, removeCoverIds };
}
