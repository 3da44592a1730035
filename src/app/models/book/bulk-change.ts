import { type CollectionChange, collectionsAfter, entriesOf, isSame, without } from './book-change';
import { bookFieldRules } from './book-schema';
import { checked } from './field-rules';
import type { Standing } from './standing';

type BulkFields = Partial<Pick<Standing, 'shelfLocation' | 'status' | 'owned' | 'wishlist'>>;

/** One change for many books. It touches no date, since nobody read them all today. */
export interface BulkChange extends CollectionChange {
  fields?: BulkFields;
}

/** Throws if the shelf's name would break a rule. */
export function checkBulkChange(change: BulkChange): BulkChange {
  if (change.fields?.shelfLocation === undefined) return change;
  const shelfLocation = checked(bookFieldRules.shelfLocation, change.fields.shelfLocation);
  return { ...change, fields: { ...change.fields, shelfLocation } };
}

/** Null if the change leaves the book as it is. */
export function standingAfter(before: Standing, change: BulkChange): Standing | null {
  const collectionIds = collectionsAfter(before.collectionIds, change);
  const isAsBefore =
    entriesOf(change.fields).every(([key, value]) => before[key] === value) &&
    isSame(collectionIds, before.collectionIds);
  return isAsBefore ? null : Object.assign({}, before, change.fields, { collectionIds });
}

/** What takes a change back for one book. What the reader has changed again since then stays. */
export function undoOf(change: BulkChange, before: Standing, now: Standing): BulkChange {
  const { fields, joinCollectionIds = [], leaveCollectionIds = [] } = change;
  const stillSet = entriesOf(fields).filter(([key, value]) => now[key] === value);
  return {
    fields: Object.fromEntries(stillSet.map(([key]) => [key, before[key]])),
    joinCollectionIds: leaveCollectionIds.filter((id) => before.collectionIds.includes(id)),
    leaveCollectionIds: without(joinCollectionIds, before.collectionIds),
  };
}
