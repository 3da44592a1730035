import { counted, EMPTY_TALLY } from '../../models/achievements/tally';
import type { Book } from '../../models/book/book';
import { type CatalogEntry, toCatalogEntry } from '../../models/catalog/catalog-entry';
import { entriesIn, packOf, toPack } from '../../models/catalog/pack';
import { batches } from '../../models/storage/batches';
import type { Head } from '../../models/storage/library-head';
import { awardBadges } from '../achievements/award-badges';
import { type LibraryDb, ONLY_ROW } from './tables';

const PACKS_PER_WRITE = 16;

function count(head: Head, entry: CatalogEntry, sign: 1 | -1): void {
  head.bookCount += sign;
  head.tally = counted(head.tally, entry, sign);
}

/** Computes the derived tables of a whole library, for a migration, an import or a restore. */
export class DerivedTables {
  private readonly entriesByPack: CatalogEntry[][] = [];

  constructor(private readonly head: Head) {
    Object.assign(head, { bookCount: 0, tally: EMPTY_TALLY });
  }

  add(book: Book, collectionIds: string[]): void {
    const entry = toCatalogEntry(book, collectionIds, this.head.revision);
    (this.entriesByPack[packOf(book.id)] ??= []).push(entry);
    count(this.head, entry, 1);
  }

  /** The tables must be empty. The head comes last, since it marks a library as whole. */
  async write(db: LibraryDb): Promise<void> {
    const { entriesByPack, head } = this;
    for (const numbers of batches(Object.keys(entriesByPack).map(Number), PACKS_PER_WRITE)) {
      await db.packs.bulkAdd(
        numbers.map((number) => toPack(number, head.revision, entriesByPack[number] ?? [])),
      );
    }
    await awardBadges(db, head);
    await db.packsAreExact.put(true, ONLY_ROW);
    await db.head.put(head, ONLY_ROW);
  }
}

/** Follows changes to books, and writes each pack once. A book without an entry is gone. */
export async function writeEntries(
  db: LibraryDb,
  head: Head,
  entryByBook: Map<string, CatalogEntry | null>,
): Promise<void> {
  const addedByPack: CatalogEntry[][] = [];
  for (const [id, entry] of entryByBook) {
    const added = (addedByPack[packOf(id)] ??= []);
    if (entry) added.push(entry);
  }
  for (const numbers of batches(Object.keys(addedByPack).map(Number), PACKS_PER_WRITE)) {
    const packs = await db.packs.bulkGet(numbers);
    await db.packs.bulkPut(
      numbers.map((number, at) => {
        const [before, added] = [entriesIn(packs[at]), addedByPack[number] ?? []];
        for (const entry of before) if (entryByBook.has(entry.id)) count(head, entry, -1);
        for (const entry of added) count(head, entry, 1);
        const kept = before.filter(({ id }) => !entryByBook.has(id));
        return toPack(number, head.revision, [...kept, ...added]);
      }),
    );
  }
  head.unexportedChanges += entryByBook.size;
  await awardBadges(db, head);
}
