import type { CatalogEntry } from './catalog-entry';

/** Raise it with any change to an entry or to how one is worked out. It changes no stored format. */
export const CATALOG_CACHE_VERSION = 4;

/** A column in which values repeat holds each once, so that entries share them in memory too. */
type Column = unknown[] | { values: unknown[]; picks: number[] };

/** Entries as a list for each field, which loads twice as fast. */
export type EntryColumns = Record<keyof CatalogEntry, Column>;

function toColumn(all: unknown[]): Column {
  if (!all.some((value) => value && typeof value !== 'number' && value !== true)) return all;
  const pickByJson = new Map<unknown, number>();
  const values: unknown[] = [];
  const picks = all.map((value) => {
    const json = value && typeof value === 'object' ? JSON.stringify(value) : value;
    if (!pickByJson.has(json)) pickByJson.set(json, values.push(value) - 1);
    return pickByJson.get(json) as number;
  });
  return values.length < all.length * 0.8 ? { values, picks } : all;
}

function valuesIn(column: Column): unknown[] {
  return Array.isArray(column) ? column : column.picks.map((pick) => column.values[pick]);
}

export function toColumns(entries: readonly CatalogEntry[]): EntryColumns {
  const fields = Object.keys(entries[0] ?? { id: null }) as (keyof CatalogEntry)[];
  const columns = fields.map((field) => [field, toColumn(entries.map((entry) => entry[field]))]);
  return Object.fromEntries(columns) as EntryColumns;
}

export function entriesIn(stored: EntryColumns): CatalogEntry[] {
  const unpacked = Object.entries(stored).map(([field, column]) => [field, valuesIn(column)]);
  const columns = Object.fromEntries(unpacked) as Record<keyof CatalogEntry, unknown[]>;
  // Spelt out, since a loop over the fields would be several times slower.
  return columns.id.map((id, at): Record<keyof CatalogEntry, unknown> => ({
    id,
    title: columns.title[at],
    subtitle: columns.subtitle[at],
    series: columns.series[at],
    authors: columns.authors[at],
    isbn13: columns.isbn13[at],
    publisher: columns.publisher[at],
    language: columns.language[at],
    format: columns.format[at],
    shelfLocation: columns.shelfLocation[at],
    coverId: columns.coverId[at],
    hasNotes: columns.hasNotes[at],
    hasQuotes: columns.hasQuotes[at],
    owned: columns.owned[at],
    wishlist: columns.wishlist[at],
    status: columns.status[at],
    rating: columns.rating[at],
    year: columns.year[at],
    added: columns.added[at],
    finishes: columns.finishes[at],
    readingSince: columns.readingSince[at],
    pages: columns.pages[at],
    minutes: columns.minutes[at],
    progress: columns.progress[at],
    loan: columns.loan[at],
    loanPeople: columns.loanPeople[at],
    price: columns.price[at],
    collectionIds: columns.collectionIds[at],
    titleKey: columns.titleKey[at],
    titleKeyIn: columns.titleKeyIn[at],
    authorKey: columns.authorKey[at],
    seriesKey: columns.seriesKey[at],
    searchText: columns.searchText[at],
    namesLength: columns.namesLength[at],
  })) as CatalogEntry[];
}
