import type { ReadingStatus } from '#models/book/book';
import type { CatalogEntry } from '../catalog-entry';
import { chosenCollectionIds, type Filter, filterTest, withCollections } from '../filter';
import type { EntryTest } from '../search/search';

type Entries = readonly CatalogEntry[];

/** Whether a book has a value for that part of the filter. */
export const HAS_PART = {
  format: ({ format }) => format !== null,
  language: ({ language }) => language !== null,
  decade: ({ year }) => year !== null,
  author: ({ authors }) => authors.length > 0,
  series: ({ series }) => series.length > 0,
  publisher: ({ publisher }) => publisher !== null,
  shelf: ({ shelfLocation }) => shelfLocation !== null,
} satisfies Partial<Record<keyof Filter, EntryTest>>;

export function booksUnder(entries: Entries, filter: Filter): Entries {
  const test = filterTest(filter);
  return test ? entries.filter(test) : entries;
}

/** How many books each ownership and status would show, in place of the one that is set. */
export function fixedCounts(
  entries: Entries,
  { ownership, status, ...others }: Filter,
): Record<NonNullable<Filter['ownership']> | ReadingStatus, number> {
  const counts = { owned: 0, wishlist: 0, unread: 0, reading: 0, read: 0, stopped: 0 };
  for (const entry of booksUnder(entries, others)) {
    if (!ownership || entry[ownership]) counts[entry.status]++;
    if (status && entry.status !== status) continue;
    if (entry.owned) counts.owned++;
    if (entry.wishlist) counts.wishlist++;
  }
  return counts;
}

/** How many of each collection's books would show if it were chosen too, and no longer excluded. */
export function collectionCounts(entries: Entries, filter: Filter): Map<string, number> {
  const excluded = filter.excludedCollectionIds ?? [];
  const chosen = filter.inAnyCollection ? [] : chosenCollectionIds(filter);
  const counts = new Map<string, number>();
  for (const { collectionIds } of booksUnder(entries, withCollections(filter, chosen, []))) {
    for (const id of collectionIds) {
      const isHidden = excluded.some((other) => other !== id && collectionIds.includes(other));
      if (!isHidden) counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return counts;
}
