import { type Counted, isTally, type Tally, tallyAfter } from '#models/achievements/tally';
import { type LibraryDb, ONLY_ROW } from './tables';

/** Null until the catalog has counted anew. */
export async function readTally(db: LibraryDb): Promise<Tally | null> {
  const row: unknown = await db.tally.get(ONLY_ROW);
  return isTally(row) ? row : null;
}

export async function countBooks(db: LibraryDb): Promise<number> {
  return (await readTally(db))?.books ?? db.books.count();
}

export async function adjustTally(
  db: LibraryDb,
  added: readonly Counted[],
  removed: readonly Counted[],
): Promise<void> {
  const tally = await readTally(db);
  if (tally) await db.tally.put(tallyAfter(tally, added, removed), ONLY_ROW);
}
