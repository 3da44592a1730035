import { counted, EMPTY_TALLY } from '../../models/achievements/tally';
import type { Book } from '../../models/book/book';
import { type CatalogEntry, packOf, toCatalogEntry } from '../../models/catalog/catalog-entry';
import { batches } from '../../models/storage/batches';
import type { Head } from '../../models/storage/library-head';
import { awardBadges } from '../achievements/award-badges';
import { idOnLine, type LibraryDb, linesIn, ONLY_ROW, toPack } from './tables';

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
        numbers.map((number) => toPack(number, head.revision, entriesByPack[number])),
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
        const lines: string[] = [];
        for (const line of linesIn(packs[at])) {
          if (entryByBook.has(idOnLine(line))) count(head, JSON.parse(line) as CatalogEntry, -1);
          else lines.push(line);
        }
        for (const entry of addedByPack[number] ?? []) {
          count(head, entry, 1);
          lines.push(JSON.stringify(entry));
        }
        return toPack(number, head.revision, lines);
      }),
    );
  }
  head.unexportedChanges += entryByBook.size;
  await awardBadges(db, head);
}
