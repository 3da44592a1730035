import { type Format, READING_STATUSES, type ReadingStatus } from '#models/book/book';
import { allOf, type EntryTest } from './search/search';
import { shelfTest } from './shelves';

/** Books under one name. It brings its own test, so that the rules for names load only with it. */
export interface NamedBooks {
  name: string;
  /** Equal for the same books. */
  key: string;
  has: EntryTest;
}

/** Its parts combine. One that is left out lets every book pass. */
export interface Filter {
  ownership?: 'owned' | 'wishlist';
  status?: ReadingStatus;
  /** The open collection, which a new book joins. */
  collectionId?: string;
  /** A book must be in these as well, or with `inAnyCollection` in one of all that are chosen. */
  moreCollectionIds?: string[];
  inAnyCollection?: true;
  excludedCollectionIds?: string[];
  /** A shelf's name. The empty one stands for the books that lack a shelf. */
  shelf?: string;
  author?: NamedBooks;
  series?: NamedBooks;
  publisher?: NamedBooks;
  /** The books behind a figure on another screen. */
  figure?: NamedBooks;
  language?: string;
  /** Its first year. */
  decade?: number;
  format?: Format;
}

export const FIXED_FILTERS = [
  ...(['owned', 'wishlist'] as const).map((value) => ({ part: 'ownership', value }) as const),
  ...READING_STATUSES.map((value) => ({ part: 'status', value }) as const),
];

/** Sets a part, or takes it away if it has that value already. */
export function toggled<Part extends keyof Filter>(
  filter: Filter,
  part: Part,
  value: Filter[Part],
): Filter {
  return { ...filter, [part]: filter[part] === value ? undefined : value };
}

export function decadeOf(year: number | null): number | null {
  return year === null ? null : Math.floor(year / 10) * 10;
}

export function chosenCollectionIds({ collectionId, moreCollectionIds = [] }: Filter): string[] {
  return collectionId ? [collectionId, ...moreCollectionIds] : [];
}

/** The first of the chosen collections is the open one. */
export function withCollections(filter: Filter, chosen: string[], excluded: string[]): Filter {
  const [collectionId, ...more] = chosen;
  return {
    ...filter,
    collectionId,
    moreCollectionIds: more.length > 0 ? more : undefined,
    inAnyCollection: more.length > 0 ? filter.inAnyCollection : undefined,
    excludedCollectionIds: excluded.length > 0 ? excluded : undefined,
  };
}

/** Neither asks for the other collections nor excludes them any longer. */
export function keepingCollections(filter: Filter, isKept: (id: string) => boolean): Filter {
  const excluded = filter.excludedCollectionIds ?? [];
  return withCollections(
    filter,
    chosenCollectionIds(filter).filter(isKept),
    excluded.filter(isKept),
  );
}

function inAnyOf(ids: string[]): EntryTest {
  return ({ collectionIds }) => collectionIds.some((id) => ids.includes(id));
}

function collectionsTest(filter: Filter): EntryTest | null {
  const chosen = chosenCollectionIds(filter);
  if (filter.inAnyCollection) return inAnyOf(chosen);
  return allOf(chosen.map((id) => (entry) => entry.collectionIds.includes(id)));
}

/** Null when every book passes. */
export function filterTest(filter: Filter): EntryTest | null {
  const { ownership, status, shelf, language, decade, format, excludedCollectionIds } = filter;
  const isExcluded = excludedCollectionIds && inAnyOf(excludedCollectionIds);
  return allOf([
    ownership ? (entry): boolean => entry[ownership] : null,
    status ? (entry): boolean => entry.status === status : null,
    language ? (entry): boolean => entry.language === language : null,
    format ? (entry): boolean => entry.format === format : null,
    decade === undefined ? null : (entry): boolean => decadeOf(entry.year) === decade,
    collectionsTest(filter),
    isExcluded ? (entry): boolean => !isExcluded(entry) : null,
    shelf === undefined ? null : shelfTest(shelf),
    ...[filter.figure, filter.series, filter.publisher, filter.author].map(
      (books) => books?.has ?? null,
    ),
  ]);
}
