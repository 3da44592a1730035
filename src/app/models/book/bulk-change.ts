import type { BookFields, BookRecord } from './book';
import { type BookChange, without } from './book-change';

type BulkFields = Partial<
  Pick<BookFields, 'shelfLocation' | 'readingStatus' | 'owned' | 'wishlist'>
>;

/** One change for many books. It touches no date, since nobody read them all today. */
export interface BulkChange extends Pick<BookChange, 'joinCollectionIds' | 'leaveCollectionIds'> {
  fields?: BulkFields;
}

/** What takes a change back for one book, or null if the change would leave it as it is. */
export function undoOf({ book, collectionIds }: BookRecord, change: BulkChange): BookChange | null {
  const { fields = {}, joinCollectionIds = [], leaveCollectionIds = [] } = change;
  const keys = (Object.keys(fields) as (keyof BulkFields)[]).filter(
    (key) => book[key] !== fields[key],
  );
  const joined = without(joinCollectionIds, collectionIds);
  const left = leaveCollectionIds.filter((id) => collectionIds.includes(id));
  if (keys.length + joined.length + left.length === 0) return null;
  const before = keys.map((key) => [key, book[key]] as const);
  return {
    // What the reader has changed again since then stays.
    fields: (now) => Object.fromEntries(before.filter(([key]) => now[key] === fields[key])),
    joinCollectionIds: left,
    leaveCollectionIds: joined,
  };
}
