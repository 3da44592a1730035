import { counted, EMPTY_TALLY } from '../../models/achievements/tally';
import type { Book } from '../../models/book/book';
import { type CatalogEntry, packOf, toCatalogEntry } from '../../models/catalog/catalog-entry';
import { batches } from '../../models/storage/batches';
import type { Head } from '../../models/storage/library-head';
import { awardBadges } from '../achievements/award-badges';
import { entriesIn, type LibraryDb, ONLY_ROW } from './tables';

const PACKS_PER_WRITE = 16;

function count(head: Head, entry: CatalogEntry, sign: 1 | -1): void {
  head.bookCount += sign;
  head.tally = counted(head.tally, entry, sign);
}

/** Computes the derived tables of a whole library, for a migration, an import and a restore alike. */
export class DerivedTables {
  private readonly entriesByPack: string[][] = [];

  constructor(private readonly head: Head) {
    Object.assign(head, { bookCount: 0, tally: EMPTY_TALLY });
  }

  add(book: Book, collectionIds: string[]): void {
    const entry = toCatalogEntry(book, collectionIds, this.head.revision);
    (this.entriesByPack[packOf(book.id)] ??= []).push(JSON.stringify(entry));
    count(this.head, entry, 1);
  }

  /** The tables must be empty. The head comes last, since it marks a library as whole. */
  async write(db: LibraryDb): Promise<void> {
    const { entriesByPack, head } = this;
    for (const numbers of batches(Object.keys(entriesByPack).map(Number), PACKS_PER_WRITE)) {
      await db.packs.bulkAdd(
        numbers.map((number) => ({
          number,
          revision: head.revision,
          json: `[${entriesByPack[number]?.join()}]`,
        })),
      );
    }
    await awardBadges(db, head);
    await db.packsAreExact.put(true, ONLY_ROW);
    await db.head.put(head, ONLY_ROW);
  }
}

/** Follows a change to one book. Without an entry, the book is gone. */
export async function writeEntry(
  db: LibraryDb,
  head: Head,
  bookId: string,
  entry?: CatalogEntry,
): Promise<void> {
  const number = packOf(bookId);
  const before = entriesIn(await db.packs.get(number));
  const after = before.filter(({ id }) => id !== bookId).concat(entry ?? []);
  for (const old of before) if (old.id === bookId) count(head, old, -1);
  if (entry) count(head, entry, 1);
  head.unexportedChanges++;
  await db.packs.put({ number, revision: head.revision, json: JSON.stringify(after) });
  await awardBadges(db, head);
}
