import { READING_STATUSES, type ReadingStatus } from '#models/book/book';
import { allOf, type EntryTest } from './search/search';
import { shelfTest } from './shelves';

/** Its parts combine. One that is left out lets every book pass. */
export interface Filter {
  ownership?: 'owned' | 'wishlist';
  status?: ReadingStatus;
  collectionId?: string;
  /** A shelf's name. The empty one stands for the owned books that have none. */
  shelf?: string;
}

export const FIXED_FILTERS = [
  ...(['owned', 'wishlist'] as const).map((value) => ({ part: 'ownership', value }) as const),
  ...READING_STATUSES.map((value) => ({ part: 'status', value }) as const),
];

/** Null when every book passes. */
export function filterTest({ ownership, status, collectionId, shelf }: Filter): EntryTest | null {
  return allOf([
    ownership ? (entry): boolean => entry[ownership] : null,
    status ? (entry): boolean => entry.status === status : null,
    collectionId ? (entry): boolean => entry.collectionIds.includes(collectionId) : null,
    shelf === undefined ? null : shelfTest(shelf),
  ]);
}
