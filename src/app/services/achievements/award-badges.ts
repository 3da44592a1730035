import { type Counts, newlyEarned } from '../../models/achievements/badges';
import type { Head } from '../../models/storage/library-head';
import type { LibraryDb } from '../storage/tables';

export async function countsOf(db: LibraryDb, head: Head): Promise<Counts> {
  return { ...head.tally, books: head.bookCount, collections: await db.collections.count() };
}

/** Runs in the transaction of the change, so that not even the next deletion can come between. */
export async function awardBadges(db: LibraryDb, head: Head): Promise<void> {
  const [counts, earned] = await Promise.all([countsOf(db, head), db.badges.toArray()]);
  await db.badges.bulkAdd(newlyEarned(counts, earned, new Date().toISOString()));
}
