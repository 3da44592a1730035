import { addToGroup } from './groups';
import type { UncheckedRow } from './salvage';

// Up to version 4 a book had a plain row, and each of its collections a row of links. Version 5 had
// most of a book as JSON in its row, and the rest as a line in a pack of standings.

function parsed(json: unknown): unknown {
  try {
    return JSON.parse(json as string);
  } catch {
    return undefined;
  }
}

function standingsIn(pack: unknown): [string, UncheckedRow][] {
  const lines = String((pack as UncheckedRow | null)?.['lines']).split(',\n');
  return lines
    .map(parsed)
    .filter((values): values is unknown[] => Array.isArray(values))
    .map(([id, , updatedAt, shelfLocation, owned, wishlist, readingStatus, collectionIds]) => [
      String(id),
      { updatedAt, shelfLocation, owned, wishlist, readingStatus, collectionIds },
    ]);
}

/** Its dates still tell how far a book without a standing was read. */
function statusByDates({ startedAt, finishedAt }: UncheckedRow): string {
  if (finishedAt) return 'read';
  return startedAt ? 'reading' : 'unread';
}

/** Gives the book rows of versions 1 to 5 today's shape. They are not checked yet. */
export class OldRows {
  readonly standings: Map<string, UncheckedRow>;
  private readonly collectionIds = new Map<unknown, unknown[]>();

  constructor(standingPacks: unknown[], links: unknown[]) {
    this.standings = new Map(standingPacks.flatMap(standingsIn));
    for (const link of links) {
      const { bookId, collectionId } = Object(link) as UncheckedRow;
      addToGroup(this.collectionIds, bookId, collectionId);
    }
  }

  upgraded(old: unknown): UncheckedRow {
    const { json, ...row } = Object(old) as UncheckedRow;
    if (json === undefined) {
      return { ...row, collectionIds: this.collectionIds.get(row['id']) ?? [] };
    }
    const rest = Object(parsed(json)) as UncheckedRow;
    const standing = this.standings.get(String(row['id']));
    return Object.assign(rest, row, standing ?? { readingStatus: statusByDates(rest) });
  }
}
