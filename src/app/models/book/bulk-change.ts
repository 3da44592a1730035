import type { BookFields, ReadingStatus, StoredBook } from './book';
import { type CollectionChange, collectionsAfter, entriesOf, isSame, without } from './book-change';
import { bookFieldRules } from './book-schema';
import { checked } from './field-rules';
import { readingOf, withBulkStatus } from './reading-dates';

type PlainFields = Partial<Pick<BookFields, 'shelfLocation' | 'owned' | 'wishlist'>>;

/** One change for many books. It makes up no date, since nobody read them all today. */
export interface BulkChange extends CollectionChange {
  fields?: PlainFields & { status?: ReadingStatus };
}

/** All of a book that such a change can touch. */
export type BulkPart = Required<PlainFields> &
  Pick<StoredBook, 'collectionIds'> &
  ReturnType<typeof readingOf>;

/** Throws if the shelf's name would break a rule. */
export function checkBulkChange(change: BulkChange): BulkChange {
  if (change.fields?.shelfLocation === undefined) return change;
  const shelfLocation = checked(bookFieldRules.shelfLocation, change.fields.shelfLocation);
  return { ...change, fields: { ...change.fields, shelfLocation } };
}

export function bulkPartOf(book: BulkPart): BulkPart {
  const { shelfLocation, owned, wishlist, collectionIds } = book;
  return Object.assign({ shelfLocation, owned, wishlist, collectionIds }, readingOf(book));
}

export function partAfter(before: BulkPart, change: BulkChange): BulkPart {
  const { status, ...plain } = change.fields ?? {};
  const collectionIds = collectionsAfter(before.collectionIds, change);
  const reading = status && withBulkStatus(before, status);
  return Object.assign(bulkPartOf(before), plain, reading, { collectionIds });
}

/** Takes a change back for one book. What the reader has changed again since then stays. */
export function partUndone(before: BulkPart, change: BulkChange, now: BulkPart): BulkPart {
  const { fields: { status, ...plain } = {}, joinCollectionIds = [] } = change;
  const stillSet = entriesOf(plain).filter(([key, value]) => now[key] === value);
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
