import type { CatalogEntry } from './catalog-entry';

/** Raise it with any change to an entry or to how one is worked out. It changes no stored format. */
export const CATALOG_CACHE_VERSION = 4;

/**
 * A column in which values repeat holds each once, so that entries share them in memory too. Among
 * few values a pick is one character, and a field that no book uses has none.
 */
interface Column {
  values: unknown[];
  picks: string | number[] | null;
}

/** Entries as a list for each field, which loads twice as fast. */
export type EntryColumns = Record<keyof CatalogEntry, Column>;

/** The printable ASCII characters, from the one after the quotation mark. */
const [FIRST_PICK, LAST_PICK] = [35, 126];

function toColumn(all: unknown[]): Column {
  const pickByJson = new Map<unknown, number>();
  const values: unknown[] = [];
  const picks = all.map((value) => {
    const json = value && typeof value === 'object' ? JSON.stringify(value) : value;
    if (!pickByJson.has(json)) pickByJson.set(json, values.push(value) - 1);
    return pickByJson.get(json) as number;
  });
  if (values.length === 1) return { values, picks: '' };
  if (values.length >= all.length * 0.8) return { values: all, picks: null };
  if (values.length > LAST_PICK - FIRST_PICK) return { values, picks };
  return { values, picks: String.fromCharCode(...picks.map((pick) => FIRST_PICK + pick)) };
}

function valueAt({ values, picks }: Column, at: number): unknown {
  if (picks === null) return values[at];
  if (typeof picks !== 'string') return values[picks[at] as number];
  return values[picks ? picks.charCodeAt(at) - FIRST_PICK : 0];
}

export function toColumns(entries: readonly CatalogEntry[]): EntryColumns {
  const fields = Object.keys(entries[0] ?? { id: null }) as (keyof CatalogEntry)[];
  const columns = fields.map((field) => [field, toColumn(entries.map((entry) => entry[field]))]);
  return Object.fromEntries(columns) as EntryColumns;
}

export function entriesIn(columns: EntryColumns): CatalogEntry[] {
  // Spelt out, since a loop over the fields would be several times slower.
  return columns.id.values.map((id, at): Record<keyof CatalogEntry, unknown> => ({
    id,
    title: valueAt(columns.title, at),
    subtitle: valueAt(columns.subtitle, at),
    series: valueAt(columns.series, at),
    authors: valueAt(columns.authors, at),
    isbn13: valueAt(columns.isbn13, at),
    publisher: valueAt(columns.publisher, at),
    language: valueAt(columns.language, at),
    format: valueAt(columns.format, at),
    shelfLocation: valueAt(columns.shelfLocation, at),
    coverId: valueAt(columns.coverId, at),
    hasNotes: valueAt(columns.hasNotes, at),
    hasQuotes: valueAt(columns.hasQuotes, at),
    owned: valueAt(columns.owned, at),
    wishlist: valueAt(columns.wishlist, at),
    status: valueAt(columns.status, at),
    rating: valueAt(columns.rating, at),
    year: valueAt(columns.year, at),
    added: valueAt(columns.added, at),
    finishes: valueAt(columns.finishes, at),
    readingSince: valueAt(columns.readingSince, at),
    pages: valueAt(columns.pages, at),
    minutes: valueAt(columns.minutes, at),
    progress: valueAt(columns.progress, at),
    loan: valueAt(columns.loan, at),
    loanPeople: valueAt(columns.loanPeople, at),
    price: valueAt(columns.price, at),
    collectionIds: valueAt(columns.collectionIds, at),
    titleKey: valueAt(columns.titleKey, at),
    titleKeyIn: valueAt(columns.titleKeyIn, at),
    authorKey: valueAt(columns.authorKey, at),
    seriesKey: valueAt(columns.seriesKey, at),
    searchText: valueAt(columns.searchText, at),
    namesLength: valueAt(columns.namesLength, at),
  })) as CatalogEntry[];
}
