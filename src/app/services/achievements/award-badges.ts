import { type Counts, newlyEarned } from '#models/achievements/badges';
import type { LibraryInfo } from '#models/storage/library-info';
import type { LibraryDb } from '#services/storage/tables';

export async function countsOf(db: LibraryDb, head: LibraryInfo): Promise<Counts> {
  return { ...head.tally, books: head.bookCount, collections: await db.collections.count() };
}

/** Runs in the transaction of the change, so that not even the next deletion can come between. */
export async function awardBadges(db: LibraryDb, head: LibraryInfo): Promise<void> {
  const [counts, earned] = await Promise.all([countsOf(db, head), db.badges.toArray()]);
  await db.badges.bulkAdd(newlyEarned(counts, earned, new Date().toISOString()));
}
