import type { BookFields, ReadingStatus } from './book';

export type Reading = Pick<BookFields, 'readingStatus' | 'startedAt' | 'finishedAt'>;

export function withStatus(current: Reading, readingStatus: ReadingStatus, now: string): Reading {
  const { startedAt, finishedAt } = current;
  if (readingStatus === current.readingStatus) return { readingStatus, startedAt, finishedAt };
  switch (readingStatus) {
    case 'unread':
      return { readingStatus, startedAt: null, finishedAt: null };
    case 'reading':
      return { readingStatus, startedAt: startedAt ?? now, finishedAt };
    case 'read':
      return { readingStatus, startedAt, finishedAt: now };
  }
}

/** The reader's calendar day at a stored time, as YYYY-MM-DD. */
export function localDay(time: string): string {
  const date = new Date(time);
  const pad = (part: number, length = 2): string => String(part).padStart(length, '0');
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** Noon, so that the day stays the same when the reader travels. Null for an impossible day. */
export function timeOnDay(day: string): string | null {
  return /^[1-9]\d{3}-\d\d-\d\d$/.test(day) ? new Date(`${day}T12:00:00`).toJSON() : null;
}
