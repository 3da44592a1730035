import type { BookFields, ReadingDates, ReadingStatus } from './book';

/** A rule that clears an optional field gives it as `undefined`, so that it can be laid over a book. */
export type Reading = Pick<
  BookFields,
  'readingStatus' | 'startedAt' | 'finishedAt' | 'stoppedAt' | 'progress' | 'earlierReadings'
>;

const NOT_BEGUN = {
  readingStatus: 'unread',
  startedAt: null,
  finishedAt: null,
  stoppedAt: undefined,
  progress: undefined,
} as const;

/** The dates that a book with that status cannot have. */
const UNFIT_DATES: Record<ReadingStatus, (keyof ReadingDates)[]> = {
  unread: ['startedAt', 'finishedAt', 'stoppedAt'],
  reading: ['finishedAt', 'stoppedAt'],
  read: ['stoppedAt'],
  stopped: ['finishedAt'],
};

export function readingOf(book: Reading): Reading {
  const { readingStatus, startedAt, finishedAt, stoppedAt, progress, earlierReadings } = book;
  return { readingStatus, startedAt, finishedAt, stoppedAt, progress, earlierReadings };
}

export function datesOf({ startedAt, finishedAt, stoppedAt }: ReadingDates): ReadingDates {
  return { startedAt, finishedAt, ...(stoppedAt && { stoppedAt }) };
}

export function hasDates({ startedAt, finishedAt, stoppedAt }: ReadingDates): boolean {
  return Boolean(startedAt ?? finishedAt ?? stoppedAt);
}

/** The present reading becomes an earlier one, and the book is unread. */
function setAside(current: Reading): Reading {
  const { earlierReadings } = current;
  const dates = datesOf(current);
  // An earlier reading with no date at all counts as a finished one.
  const isKept = hasDates(dates) || current.readingStatus === 'read';
  return { ...NOT_BEGUN, earlierReadings: isKept ? [...earlierReadings, dates] : earlierReadings };
}

function isOfAnotherDay(time: string | null | undefined, now: string): boolean {
  return time != null && localDay(time) !== localDay(now);
}

/** Whether a new status has to ask if the book is being read again. */
export function mayBeNewReading(current: Reading, status: ReadingStatus, now: string): boolean {
  if (current.readingStatus === 'stopped' && status === 'reading')
    return hasDates(current) || current.progress !== undefined;
  if (current.readingStatus === 'read' && !hasDates(current)) return status === 'reading';
  const isChange = status !== current.readingStatus && status !== 'unread';
  return isChange && [current.finishedAt, current.stoppedAt].some((at) => isOfAnotherDay(at, now));
}

/** Whether a new status would erase the progress, or a date that today's tap did not set. */
export function erasesDates(current: Reading, status: ReadingStatus, now: string): boolean {
  if (status !== 'unread' || current.readingStatus === 'unread') return false;
  const hasOldDate = UNFIT_DATES.unread.some((key) => isOfAnotherDay(current[key], now));
  return hasOldDate || current.progress !== undefined;
}

/** The reading after a tap on a status. Ask `erasesDates` and `mayBeNewReading` first. */
export function withStatus(
  current: Reading,
  readingStatus: ReadingStatus,
  now: string,
  isNewReading = false,
): Reading {
  const from = isNewReading ? setAside(current) : readingOf(current);
  if (readingStatus === from.readingStatus) return from;
  const open = { ...from, readingStatus, finishedAt: null, stoppedAt: undefined };
  switch (readingStatus) {
    case 'unread':
      return { ...from, ...NOT_BEGUN };
    case 'reading':
      return { ...open, startedAt: from.startedAt ?? now };
    case 'read':
      return { ...open, finishedAt: from.finishedAt ?? now };
    case 'stopped':
      return { ...open, stoppedAt: from.stoppedAt ?? now };
  }
}

/** Finishes or gives up the book in hand. A finish that it still bears was an earlier reading's. */
export function withEnd(current: Reading, status: 'read' | 'stopped', now: string): Reading {
  const { finishedAt, readingStatus } = current;
  if (!finishedAt || readingStatus !== 'reading') return withStatus(current, status, now);
  const earlierReadings = [...current.earlierReadings, { startedAt: null, finishedAt }];
  return withStatus({ ...current, finishedAt: null, earlierReadings }, status, now);
}

/**
 * The reading after a status is set for many books, where nobody can be asked. No date is made up
 * or lost: a reading whose dates do not fit the status becomes an earlier one.
 */
export function withBulkStatus(current: Reading, readingStatus: ReadingStatus): Reading {
  const isUnfit = UNFIT_DATES[readingStatus].some((key) => current[key]);
  const reading = isUnfit ? setAside(current) : readingOf(current);
  reading.readingStatus = readingStatus;
  if (readingStatus === 'unread') reading.progress = undefined;
  return reading;
}

/** One book's reading with that of a second form for it. Both stay, unless they fit into one. */
export function joinedReading(stored: Reading, typed: Reading): Reading {
  if (typed.readingStatus === 'unread') return readingOf(stored);
  const own = withBulkStatus(stored, typed.readingStatus);
  const startedAt = typed.startedAt ?? own.startedAt;
  const finishedAt = typed.finishedAt ?? own.finishedAt;
  const isAnother =
    isOfAnotherDay(own.startedAt, startedAt ?? '') ||
    isOfAnotherDay(own.finishedAt, finishedAt ?? '') ||
    isDayBefore(finishedAt, startedAt);
  if (!isAnother || !hasDates(own)) return { ...own, startedAt, finishedAt };
  return { ...readingOf(typed), earlierReadings: setAside(own).earlierReadings };
}

/** As far as both are known: May 2019 is not before 20 May 2019. */
export function isDayBefore(time?: string | null, other?: string | null): boolean {
  if (!time || !other) return false;
  const [day, otherDay] = [localDay(time), localDay(other)];
  const isKnownAlike = day.startsWith(otherDay) || otherDay.startsWith(day);
  return !isKnownAlike && instantOf(time) < instantOf(other);
}

export function isMonthOrYear(time: string): boolean {
  return /^[1-9]\d{3}(-(0[1-9]|1[0-2]))?$/.test(time);
}

/** For sorting and counting. A month or a year begins in the reader's own time zone. */
export function instantOf(time: string): number {
  return Date.parse(isMonthOrYear(time) ? `${`${time}-01`.slice(0, 7)}-01T00:00` : time);
}

/** The reader's calendar day at a stored time, as YYYY-MM-DD. A month or a year stays as it is. */
export function localDay(time: string): string {
  if (isMonthOrYear(time)) return time;
  const date = new Date(time);
  const pad = (part: number, length = 2): string => String(part).padStart(length, '0');
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** Noon, so that the day stays the same when the reader travels. Null for an impossible day. */
export function timeOnDay(day: string): string | null {
  return /^[1-9]\d{3}-\d\d-\d\d$/.test(day) ? new Date(`${day}T12:00:00`).toJSON() : null;
}
