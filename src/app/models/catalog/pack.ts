import type { Standing } from '#models/book/standing';
import { hash } from '#models/text/text';
import type { CatalogEntry } from './catalog-entry';
import { type StandingPack, standingsIn } from './standing-pack';

/**
 * The entries of a pack's books, less their standings and in the order of those. As a list for each
 * field, they load twice as fast.
 */
export interface TextPack {
  number: number;
  columns: Record<Exclude<keyof CatalogEntry, keyof Standing>, unknown[]>;
}

/**
 * Entries are stored in this many packs. Reading them all is then a few large reads, not one a
 * book, while a save still rewrites only a small part of the library.
 */
const PACK_COUNT = 256;

export function packOf(bookId: string): number {
  return hash(bookId) % PACK_COUNT;
}

// The fields are spelt out below, since a loop over them would be several times slower.

export function toTextPack(number: number, all: CatalogEntry[]): TextPack {
  const columns = {
    title: all.map((one) => one.title),
    subtitle: all.map((one) => one.subtitle),
    series: all.map((one) => one.series),
    authors: all.map((one) => one.authors),
    isbn13: all.map((one) => one.isbn13),
    publisher: all.map((one) => one.publisher),
    language: all.map((one) => one.language),
    coverId: all.map((one) => one.coverId),
    hasNotes: all.map((one) => one.hasNotes),
    rating: all.map((one) => one.rating),
    year: all.map((one) => one.year),
    added: all.map((one) => one.added),
    finished: all.map((one) => one.finished),
    titleKey: all.map((one) => one.titleKey),
    titleKeyIn: all.map((one) => one.titleKeyIn),
    authorKey: all.map((one) => one.authorKey),
    searchText: all.map((one) => one.searchText),
    namesLength: all.map((one) => one.namesLength),
  };
  return { number, columns };
}

export function entriesIn(pack: StandingPack, texts?: TextPack): CatalogEntry[] {
  if (!texts) return [];
  const { columns } = texts;
  return standingsIn(pack).map((standing, at): Record<keyof CatalogEntry, unknown> => ({
    id: standing.id,
    revision: standing.revision,
    updatedAt: standing.updatedAt,
    title: columns.title[at],
    subtitle: columns.subtitle[at],
    series: columns.series[at],
    authors: columns.authors[at],
    isbn13: columns.isbn13[at],
    publisher: columns.publisher[at],
    language: columns.language[at],
    shelfLocation: standing.shelfLocation,
    coverId: columns.coverId[at],
    hasNotes: columns.hasNotes[at],
    owned: standing.owned,
    wishlist: standing.wishlist,
    status: standing.status,
    rating: columns.rating[at],
    year: columns.year[at],
    added: columns.added[at],
    finished: columns.finished[at],
    collectionIds: standing.collectionIds,
    titleKey: columns.titleKey[at],
    titleKeyIn: columns.titleKeyIn[at],
    authorKey: columns.authorKey[at],
    searchText: columns.searchText[at],
    namesLength: columns.namesLength[at],
  })) as CatalogEntry[];
}
