import { counted, type Counted, EMPTY_TALLY } from '#models/achievements/tally';
import type { Book } from '#models/book/book';
import type { Standing } from '#models/book/standing';
import { type CatalogEntry, toCatalogEntry } from '#models/catalog/catalog-entry';
import { packOf, toTextPack } from '#models/catalog/pack';
import { toStandingPack, withReplaced } from '#models/catalog/standing-pack';
import { batches } from '#models/storage/batches';
import type { LibraryInfo } from '#models/storage/library-info';
import { awardBadges } from '#services/achievements/award-badges';
import { readEntries, readPacks } from './pack-reads';
import { type LibraryDb, ONLY_ROW } from './tables';

const PACKS_PER_WRITE = 16;

function count(head: LibraryInfo, entry: Counted, sign: 1 | -1): void {
  head.bookCount += sign;
  head.tally = counted(head.tally, entry, sign);
}

async function putPacks(
  db: LibraryDb,
  { revision }: LibraryInfo,
  packs: [number: number, entries: CatalogEntry[]][],
): Promise<void> {
  // Sorting the library then only has to merge the packs.
  for (const [, entries] of packs) entries.sort((a, b) => (a.titleKey < b.titleKey ? -1 : 1));
  await Promise.all([
    db.standings.bulkPut(packs.map(([number, all]) => toStandingPack(number, revision, all))),
    // A key inside the value would make the database unpack a copy of it.
    db.packs.bulkPut(
      packs.map(([number, all]) => toTextPack(number, all)),
      packs.map(([number]) => number),
    ),
  ]);
}

/** Makes the packs and counts of a whole library, for a migration, an import or a restore. */
export class PackBuilder {
  private readonly entriesByPack: CatalogEntry[][] = [];

  constructor(private readonly head: LibraryInfo) {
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
      await putPacks(
        db,
        head,
        numbers.map((number) => [number, entriesByPack[number] ?? []]),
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
  head: LibraryInfo,
  entryByBook: Map<string, CatalogEntry | null>,
): Promise<void> {
  const addedByPack: CatalogEntry[][] = [];
  for (const [id, entry] of entryByBook) {
    const added = (addedByPack[packOf(id)] ??= []);
    if (entry) added.push(entry);
  }
  for (const numbers of batches(Object.keys(addedByPack).map(Number), PACKS_PER_WRITE)) {
    const stored = await readEntries(db, numbers);
    await putPacks(
      db,
      head,
      numbers.map((number) => {
        const [before, added] = [stored.get(number) ?? [], addedByPack[number] ?? []];
        for (const entry of before) if (entryByBook.has(entry.id)) count(head, entry, -1);
        for (const entry of added) count(head, entry, 1);
        const kept = before.filter(({ id }) => !entryByBook.has(id));
        return [number, [...kept, ...added]];
      }),
    );
  }
  head.unexportedChanges += entryByBook.size;
  await awardBadges(db, head);
}

/** Touches neither the books' rows nor their texts. Gives the standings that it replaced. */
export async function writeStandings(
  db: LibraryDb,
  head: LibraryInfo,
  ids: ReadonlySet<string>,
  next: (standing: Standing) => Standing | null,
): Promise<Standing[]> {
  const stamp = { revision: head.revision, updatedAt: new Date().toISOString() };
  const replaced: Standing[] = [];
  const replace = (before: Standing): Standing => {
    const after = next(before);
    if (!after) return before;
    replaced.push(before);
    count(head, before, -1);
    count(head, after, 1);
    return Object.assign(after, stamp);
  };
  const rewrite = async (numbers: number[]): Promise<void> => {
    const packs = await readPacks(db.standings, numbers);
    await db.standings.bulkPut(
      packs.map((pack) => withReplaced(pack, head.revision, ids, replace)),
    );
  };
  const touched = [...new Set(Array.from(ids, packOf))].sort((a, b) => a - b);
  // The database stores one batch while the next is worked out.
  await Promise.all(Array.from(batches(touched, PACKS_PER_WRITE), rewrite));
  head.unexportedChanges += replaced.length;
  await awardBadges(db, head);
  return replaced;
}
