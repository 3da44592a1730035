import { clamp } from '#models/numbers/clamp';

// Offline, a clock that has jumped ahead looks like a month away. So the time is believed only once
// it has held on several days of use: a clock that is put right before then has cost nothing.

export const DAYS_KEPT = 30;

const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS_TO_BELIEVE = 3;

/** What the clock said on each of the last few days of use, oldest first. */
export type DaysOfUse = readonly number[];

export function withDayOfUse(days: DaysOfUse, now: number): DaysOfUse {
  const isNewDay = Math.abs(now - (days.at(-1) ?? -Infinity)) >= DAY_MS;
  return isNewDay ? [...days, now].slice(-DAYS_TO_BELIEVE) : days;
}

/** Whatever was kept before this time may go. */
export function expiryTime(days: DaysOfUse, now: number): number {
  return days.length < DAYS_TO_BELIEVE ? 0 : Math.min(now, ...days) - DAYS_KEPT * DAY_MS;
}

/** A clock that has fallen behind would make a new deletion look old. */
export function timeToKeepFrom(days: DaysOfUse, now: number): number {
  return Math.max(now, days[0] ?? now);
}

export function daysLeft(keptAt: number, now: number): number {
  const days = DAYS_KEPT - Math.floor((now - keptAt) / DAY_MS);
  return clamp(days, 0, DAYS_KEPT);
}
