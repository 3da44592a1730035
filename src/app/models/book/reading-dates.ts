import type { BookFields, ReadingStatus } from './book';

export type Reading = Pick<
  BookFields,
  'readingStatus' | 'startedAt' | 'finishedAt' | 'earlierReadings'
>;

function isOfAnotherDay(time: string | null, now: string): boolean {
  return time !== null && localDay(time) !== localDay(now);
}

/** Whether a new status has to ask if the book is being read again. */
export function mayBeNewReading(current: Reading, status: ReadingStatus, now: string): boolean {
  const isChange = status !== current.readingStatus && status !== 'unread';
  return isChange && isOfAnotherDay(current.finishedAt, now);
}

/** Whether a new status would erase a date that today's tap did not set. */
export function erasesDates(current: Reading, status: ReadingStatus, now: string): boolean {
  const isChange = status !== current.readingStatus && status === 'unread';
  return isChange && [current.startedAt, current.finishedAt].some((at) => isOfAnotherDay(at, now));
}

export function withStatus(
  current: Reading,
  readingStatus: ReadingStatus,
  now: string,
  isNewReading = false,
): Reading {
  const { startedAt, finishedAt, earlierReadings } = current;
  const kept = { readingStatus, startedAt, finishedAt, earlierReadings };
  if (readingStatus === current.readingStatus) return kept;
  const reading = isNewReading
    ? {
        readingStatus,
        startedAt: null,
        finishedAt: null,
        earlierReadings: [...earlierReadings, { startedAt, finishedAt }],
      }
    : kept;
  switch (readingStatus) {
    case 'unread':
      return { ...reading, startedAt: null, finishedAt: null };
    case 'reading':
      return { ...reading, startedAt: reading.startedAt ?? now, finishedAt: null };
    case 'read':
      return { ...reading, finishedAt: reading.finishedAt ?? now };
    case 'stopped':
      return reading;
  }
}

export function isMonthOrYear(time: string): boolean {
  return /^[1-9]\d{3}(-(0[1-9]|1[0-2]))?$/.test(time);
}

/** For sorting and counting. A month or a year begins in the reader's own time zone. */
export function instantOf(time: string): number {
  return Date.parse(isMonthOrYear(time) ? `${`${time}-01`.slice(0, 7)}-01T00:00` : time);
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
