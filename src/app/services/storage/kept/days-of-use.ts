import {
  type DaysOfUse,
  expiryTime,
  timeToKeepFrom,
  withDayOfUse,
} from '#models/storage/keeping-time';

// In `localStorage`, which a full storage leaves alone. Losing them only keeps things longer.

const KEY = 'days-of-use';

function daysOfUse(): DaysOfUse {
  try {
    return (JSON.parse(localStorage.getItem(KEY) ?? '[]') as number[]).filter(Number.isFinite);
  } catch {
    return [];
  }
}

/** The time to note with what is kept now. */
export function keepingTime(): number {
  return timeToKeepFrom(daysOfUse(), Date.now());
}

/** Counts today as a day of use. Whatever was kept before the time that it gives may go. */
export function noteDayOfUse(): number {
  const days = withDayOfUse(daysOfUse(), Date.now());
  localStorage.setItem(KEY, JSON.stringify(days));
  return expiryTime(days, Date.now());
}
