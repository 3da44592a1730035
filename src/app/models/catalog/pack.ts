import { hash } from '../text/text';
import type { CatalogEntry } from './catalog-entry';

type Field = keyof CatalogEntry;

/** The catalog entries of some of the books. As a list for each field, they load twice as fast. */
export interface Pack {
  number: number;
  revision: number;
  columns: Record<Field, unknown[]> | null;
}

/**
 * Entries are stored in this many packs. Reading them all is then a few large reads, not one a
 * book, while a save still rewrites only a small part of the library.
 */
const PACK_COUNT = 256;

export function packOf(bookId: string): number {
  return hash(bookId) % PACK_COUNT;
}

/** The database stores an array once, however often it is named. */
function withEqualsShared(lists: string[][]): (string[] | undefined)[] {
  const byText = new Map(lists.map((list) => [list.join(), list]));
  return lists.map((list) => byText.get(list.join()));
}

export function toPack(number: number, revision: number, entries: CatalogEntry[]): Pack {
  // Sorting the library then only has to merge the packs.
  const sorted = entries.toSorted((a, b) => (a.titleKey < b.titleKey ? -1 : 1));
  if (!sorted[0]) return { number, revision, columns: null };
  const columns = Object.fromEntries(
    Object.keys(sorted[0]).map((field) => [field, sorted.map((entry) => entry[field as Field])]),
  ) as Record<Field, unknown[]>;
  columns.collectionIds = withEqualsShared(columns.collectionIds as string[][]);
  return { number, revision, columns };
}

/** The fields are spelt out, since a loop over them would be several times slower. */
export function entriesIn(pack: Pack | undefined): CatalogEntry[] {
  const columns = pack?.columns;
  if (!columns) return [];
  return columns.id.map((id, at): Record<Field, unknown> => ({
    id,
    revision: columns.revision[at],
    title: columns.title[at],
    authors: columns.authors[at],
    isbn13: columns.isbn13[at],
    publisher: columns.publisher[at],
    language: columns.language[at],
    shelfLocation: columns.shelfLocation[at],
    coverId: columns.coverId[at],
    hasNotes: columns.hasNotes[at],
    owned: columns.owned[at],
    wishlist: columns.wishlist[at],
    status: columns.status[at],
    rating: columns.rating[at],
    year: columns.year[at],
    added: columns.added[at],
    finished: columns.finished[at],
    collectionIds: columns.collectionIds[at],
    titleKey: columns.titleKey[at],
    titleKeyIn: columns.titleKeyIn[at],
    authorKey: columns.authorKey[at],
    searchText: columns.searchText[at],
    namesLength: columns.namesLength[at],
  })) as CatalogEntry[];
}
