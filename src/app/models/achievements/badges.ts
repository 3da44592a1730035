import type { Tally } from './tally';

export interface Counts extends Tally {
  collections: number;
}

const GOALS = {
  firstBook: { of: 'books', target: 1 },
  shelfBuilder: { of: 'owned', target: 25 },
  finisher: { of: 'read', target: 10 },
  collector: { of: 'collections', target: 5 },
  noteKeeper: { of: 'withNotes', target: 10 },
} satisfies Record<string, { of: keyof Counts; target: number }>;

export type BadgeId = keyof typeof GOALS;
export const BADGE_IDS = Object.keys(GOALS) as BadgeId[];

interface EarnedBadge {
  id: BadgeId;
  earnedAt: string;
}

export function goalOf(id: BadgeId): { of: keyof Counts; target: number } {
  return GOALS[id];
}

export interface Badge {
  id: BadgeId;
  progress: number;
  target: number;
  earnedAt: string | null;
}

/** An earned badge stays complete, whatever is deleted later. */
export function badgesOf(counts: Counts, earned: readonly EarnedBadge[]): Badge[] {
  return BADGE_IDS.map((id) => {
    const { of, target } = GOALS[id];
    const earnedAt = earned.find((badge) => badge.id === id)?.earnedAt ?? null;
    return { id, target, earnedAt, progress: earnedAt ? target : Math.min(target, counts[of]) };
  });
}

export function newlyEarned(
  counts: Counts,
  earned: readonly EarnedBadge[],
  now: string,
): EarnedBadge[] {
  return badgesOf(counts, earned)
    .filter(({ earnedAt, progress, target }) => !earnedAt && progress === target)
    .map(({ id }) => ({ id, earnedAt: now }));
}
