import type { BookFields, ReadingStatus, StoredBook } from './book';
import { type CollectionChange, collectionsAfter, entriesOf, isSame, without } from './book-change';
import { bookFieldRules } from './book-schema';
import { checkNameChange, type NameChange, namesAfter, type NamesPart } from './bulk-change-names';
import { checked } from './field-rules';
import { readingOf, withBulkStatus } from './reading-dates';

type PlainFields = Pick<BookFields, 'shelfLocation' | 'owned' | 'wishlist' | 'format'>;

/** One change for many books. It makes up no date, since nobody read them all today. */
export interface BulkChange extends CollectionChange {
  /** A format that is given as undefined is taken away. */
  fields?: Partial<PlainFields> & { status?: ReadingStatus };
  names?: NameChange;
}

/** All of a book that such a change can touch. */
export type BulkPart = PlainFields &
  NamesPart &
  Pick<StoredBook, 'collectionIds'> &
  ReturnType<typeof readingOf>;

/** Throws if a name would break a rule. */
export function checkBulkChange(wanted: BulkChange): BulkChange {
  const change = { ...wanted, names: wanted.names && checkNameChange(wanted.names) };
  if (change.fields?.shelfLocation === undefined) return change;
  const shelfLocation = checked(bookFieldRules.shelfLocation, change.fields.shelfLocation);
  return { ...change, fields: { ...change.fields, shelfLocation } };
}

export function bulkPartOf(book: BulkPart): BulkPart {
  const { shelfLocation, owned, wishlist, format, collectionIds, authors, publisher, series } =
    book;
  return Object.assign(
    { shelfLocation, owned, wishlist, format, collectionIds, authors, publisher, series },
    readingOf(book),
  );
}

export function partAfter(before: BulkPart, change: BulkChange): BulkPart {
  const { status, ...plain } = change.fields ?? {};
  const collectionIds = collectionsAfter(before.collectionIds, change);
  const reading = status && withBulkStatus(before, status);
  const names = change.names && namesAfter(before, change.names);
  return Object.assign(bulkPartOf(before), plain, reading, { ...names, collectionIds });
}

/** Takes a change back for one book. What the reader has changed again since then stays. */
export function partUndone(before: BulkPart, change: BulkChange, now: BulkPart): BulkPart {
  const { fields: { status, ...plain } = {}, joinCollectionIds = [] } = change;
  const set = { ...plain, ...(change.names && namesAfter(before, change.names)) };
  const stillSet = entriesOf(set).filter(([key, value]) => isSame(now[key], value));
  const isReadingAsSet = status && isSame(readingOf(now), readingOf(partAfter(before, change)));
  const collectionIds = collectionsAfter(now.collectionIds, {
    joinCollectionIds: change.leaveCollectionIds?.filter((id) => before.collectionIds.includes(id)),
    leaveCollectionIds: without(joinCollectionIds, before.collectionIds),
  });
  return {
    ...bulkPartOf(now),
    ...Object.fromEntries(stillSet.map(([key]) => [key, before[key]])),
    ...(isReadingAsSet && readingOf(before)),
    collectionIds,
  };
}
