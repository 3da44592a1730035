import type { RecordOf } from '#models/storage/record-kinds';

export const GOAL_UNITS = ['books', 'pages'] as const;
export type GoalUnit = (typeof GOAL_UNITS)[number];
export type Goal = RecordOf<'goals'>;

export interface Pace {
  left: number;
  /** What would reach the goal: books in a month, or pages in a day. It may round to 0. */
  needed: number;
  /** Where the year would end at the pace so far. Null while that would be a wild guess. */
  expected: number | null;
}

const DAY_MS = 86_400_000;
const DAYS_PER_STRETCH: Record<GoalUnit, number> = { books: 365 / 12, pages: 1 };
const DAYS_BEFORE_A_FORECAST = 28;

/** A goal that was removed keeps its record, so that a merge can tell. */
export function isSet(goal: Goal): boolean {
  return GOAL_UNITS.some((unit) => goal[unit]);
}

/** Null once the goal is reached, and in any other year than the present one. */
export function paceOf(goal: Goal, unit: GoalUnit, done: number, now: Date): Pace | null {
  const left = (goal[unit] ?? 0) - done;
  if (left <= 0 || goal.year !== now.getFullYear()) return null;
  const daysGone = (now.getTime() - new Date(goal.year, 0).getTime()) / DAY_MS;
  const daysLeft = (new Date(goal.year + 1, 0).getTime() - now.getTime()) / DAY_MS;
  const stretchesLeft = Math.max(1, daysLeft / DAYS_PER_STRETCH[unit]);
  const isTelling = done > 0 && daysGone >= DAYS_BEFORE_A_FORECAST;
  return {
    left,
    needed: Math.round(left / stretchesLeft),
    expected: isTelling ? Math.round((done * (daysGone + daysLeft)) / daysGone) : null,
  };
}
