import { type Counts, goalOf, newlyEarned } from '#models/achievements/badges';
import { COUNTS, EMPTY_TALLY } from '#models/achievements/tally';
import { readList } from './row-reads';
import type { LibraryDb } from './tables';
import { readTally } from './tally';

export async function countsOf(db: LibraryDb): Promise<Counts> {
  return { ...((await readTally(db)) ?? EMPTY_TALLY), collections: await db.collections.count() };
}

/** Runs in the transaction of the change, so that not even the next deletion can come between. */
export async function awardBadges(db: LibraryDb): Promise<void> {
  const now = new Date().toISOString();
  for (const badge of newlyEarned(await countsOf(db), await readList(db, 'badges'), now)) {
    // The tally is only a cache, so the rows have to bear it out.
    const { of, target } = goalOf(badge.id);
    const rows = of === 'collections' ? db.collections : db.books.filter(COUNTS[of]);
    if ((await rows.limit(target).count()) === target) await db.badges.put(badge);
  }
}
