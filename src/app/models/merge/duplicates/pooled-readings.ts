import type { BookFields, ReadingDates, ReadingStatus } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import { hasDates, isDayBefore, localDay } from '#models/book/reading-dates';
import { whenOf } from '#models/reading/earlier-readings';

/** One reading of a book, with what became of it. */
export interface OneReading extends ReadingDates {
  readingStatus: ReadingStatus;
}

/** The readings of two copies of a book. One that both know stands once. */
export interface Pool {
  all: OneReading[];
  /** Each copy's present reading, as it stands in `all`. An unread copy has none. */
  present: [left?: OneReading, right?: OneReading];
}

const DATES = ['startedAt', 'finishedAt', 'stoppedAt'] as const;

function outcomeOf(dates: ReadingDates): ReadingStatus {
  if (dates.finishedAt ?? !hasDates(dates)) return 'read';
  return dates.stoppedAt ? 'stopped' : 'reading';
}

/** The present one comes first. */
function readingsOf(book: BookFields): OneReading[] {
  const { readingStatus, startedAt, finishedAt, stoppedAt, earlierReadings } = book;
  const dates = { startedAt, finishedAt, stoppedAt };
  const withOutcome = (one: ReadingDates): OneReading => ({
    ...one,
    readingStatus: outcomeOf(one),
  });
  const earlier = earlierReadings.map(withOutcome);
  if (readingStatus !== 'unread') return [{ ...dates, readingStatus }, ...earlier];
  return hasDates(dates) ? [...earlier, withOutcome(dates)] : earlier;
}

/** As far as both are known: May 2019 may be 20 May 2019. */
function differ(a?: string | null, b?: string | null): boolean {
  return isDayBefore(a, b) || isDayBefore(b, a);
}

function moreExact<Time extends string | null | undefined>(a: Time, b: Time): Time {
  return b && localDay(b).length > (a ? localDay(a).length : 0) ? b : a;
}

function asOne(a: OneReading, b: OneReading): OneReading {
  return {
    readingStatus: a.readingStatus === 'reading' ? b.readingStatus : a.readingStatus,
    startedAt: moreExact(a.startedAt, b.startedAt),
    finishedAt: moreExact(a.finishedAt, b.finishedAt),
    stoppedAt: moreExact(a.stoppedAt, b.stoppedAt),
  };
}

function fit(a: OneReading, b: OneReading): boolean {
  const { startedAt, finishedAt, stoppedAt } = asOne(a, b);
  const endsTooEarly = isDayBefore(finishedAt ?? stoppedAt, startedAt);
  return !endsTooEarly && !DATES.some((date) => differ(a[date], b[date]));
}

function mayBeOne(a: OneReading, b: OneReading): boolean {
  return a.readingStatus === b.readingStatus && fit(a, b);
}

/** One copy may not have heard how the reading ended. */
function isSurelyOne(a: OneReading, b: OneReading): boolean {
  const isOpen = a.readingStatus === 'reading' || b.readingStatus === 'reading';
  if (isOpen && a.startedAt && b.startedAt) return fit(a, b);
  return mayBeOne(a, b) && DATES.some((date) => a[date] && b[date]);
}

export function pooledReadings(left: BookFields, right: BookFields): Pool {
  const [ofLeft, ofRight] = [readingsOf(left), readingsOf(right)];
  const joined = new Map<OneReading, OneReading>();
  for (const isOne of [isSame, isSurelyOne, mayBeOne]) {
    for (const reading of ofRight.filter((one) => !joined.has(one))) {
      const twin = ofLeft.find((other) => !joined.has(other) && isOne(other, reading));
      if (!twin) continue;
      const both = asOne(twin, reading);
      joined.set(twin, both).set(reading, both);
    }
  }
  const pooled = (reading: OneReading): OneReading => joined.get(reading) ?? reading;
  const presentOf = (book: BookFields, [first]: OneReading[]): OneReading | undefined =>
    book.readingStatus === 'unread' ? undefined : first && pooled(first);
  return {
    all: [...new Set([...ofLeft, ...ofRight].map(pooled))],
    present: [presentOf(left, ofLeft), presentOf(right, ofRight)],
  };
}

/** All but the present one, oldest first. With no date at all, one would count as finished. */
export function earlierThan(present: OneReading | undefined, { all }: Pool): ReadingDates[] {
  return all
    .filter((one) => one !== present && (hasDates(one) || one.readingStatus === 'read'))
    .sort((a, b) => whenOf(a) - whenOf(b))
    .map(({ startedAt, finishedAt, stoppedAt }) => ({ startedAt, finishedAt, stoppedAt }));
}
