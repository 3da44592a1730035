import { BookIndex, type Match } from '#models/authors/same-book/book-index';
import { isOtherFormat } from '#models/authors/same-book/same-book';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { compareValues } from '#models/catalog/order';
import { addToGroup } from '#models/storage/groups';

/** The surest first. */
const REASONS = ['isbn', 'same', 'perhaps'] as const;
export type Reason = (typeof REASONS)[number];

/** Two books that may be one. */
export interface Pair {
  older: CatalogEntry;
  newer: CatalogEntry;
  reason: Reason;
}

/** Stands for all the books that the rule cannot tell apart, so that it reads them only once. */
interface Description {
  example: CatalogEntry;
  matches: Match<Description>[];
}

export function pairKey(bookIds: readonly string[]): string {
  return bookIds.toSorted().join();
}

function byAge(a: CatalogEntry, b: CatalogEntry): number {
  return a.added - b.added || compareValues(a.id, b.id);
}

function reasonFor(a: CatalogEntry, b: CatalogEntry, sameness: Reason): Reason {
  return a.isbn13 && b.isbn13 ? 'isbn' : sameness;
}

function bySurenessAndTitle(a: Pair, b: Pair): number {
  const sureness = REASONS.indexOf(a.reason) - REASONS.indexOf(b.reason);
  return sureness || compareValues(a.older.titleKey, b.older.titleKey) || byAge(a.newer, b.newer);
}

/** Finds duplicates through an index. After a change, it has only the changed books to learn. */
export class DuplicateSearch {
  private readonly index = new BookIndex<Description>();
  private readonly byKey = new Map<string, Description>();
  private readonly byEntry = new WeakMap<CatalogEntry, Description>();

  knows(entry: CatalogEntry): boolean {
    return this.byEntry.has(entry);
  }

  /** This is the slow part, which may be done ahead, book by book. */
  learn(entry: CatalogEntry): Description {
    const description = this.byEntry.get(entry) ?? this.describe(entry);
    this.byEntry.set(entry, description);
    return description;
  }

  /** Pairs a book with one older one at most, so that ten copies make nine pairs and not 45. */
  pairs(entries: readonly CatalogEntry[], keptKeys: ReadonlySet<string>): Pair[] {
    const books = new Map<Description, CatalogEntry[]>();
    for (const entry of entries) addToGroup(books, this.learn(entry), entry);
    const suspects = [...books].filter(([{ matches }, all]) => matches.length + all.length > 1);
    for (const [, all] of suspects) all.sort(byAge);

    const pairsWith = (newer: CatalogEntry, { item, sameness }: Match<Description>): Pair[] => {
      for (const older of books.get(item) ?? []) {
        if (byAge(older, newer) >= 0) break;
        if (keptKeys.has(pairKey([older.id, newer.id]))) continue;
        return [{ older, newer, reason: reasonFor(older, newer, sameness) }];
      }
      return [];
    };
    const pairs = suspects.flatMap(([item, all]) => {
      const matches = [{ item, sameness: 'same' } as const, ...item.matches];
      return all.flatMap((newer) => {
        const possible = matches.flatMap((match) => pairsWith(newer, match));
        return possible.sort(bySurenessAndTitle).slice(0, 1);
      });
    });
    return pairs.sort(bySurenessAndTitle);
  }

  private describe(example: CatalogEntry): Description {
    const { title, subtitle, authors, series, isbn13, format } = example;
    const key = JSON.stringify([title, subtitle, authors, series, isbn13, format]);
    const known = this.byKey.get(key);
    if (known) return known;
    const matches = this.index
      .matches(example)
      .filter(({ item }) => !isOtherFormat(item.example, example));
    const description = { example, matches };
    for (const { item, sameness } of matches) item.matches.push({ item: description, sameness });
    this.index.add(description, example);
    this.byKey.set(key, description);
    return description;
  }
}
