import { READING_STATUSES } from '../book/book';
import type { EntryTest } from './search';

export const FIXED_FILTERS = ['all', 'owned', 'wishlist', ...READING_STATUSES] as const;

export type Filter = (typeof FIXED_FILTERS)[number] | { collectionId: string };

/** Null when every book passes. */
export function filterTest(filter: Filter): EntryTest | null {
  if (typeof filter === 'object') {
    return (entry) => entry.collectionIds.includes(filter.collectionId);
  }
  switch (filter) {
    case 'all':
      return null;
    case 'owned':
      return (entry) => entry.owned;
    case 'wishlist':
      return (entry) => entry.wishlist;
    default:
      return (entry) => entry.status === filter;
  }
}
