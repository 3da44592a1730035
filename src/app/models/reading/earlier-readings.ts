import { BOOK_LIMITS, type ReadingDates } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import {
  datesOf,
  instantOf,
  isDayBefore,
  type Reading,
  readingOf,
} from '#models/book/reading-dates';
import { Problem } from '#models/failures/problem';

/** An undated one counts as the oldest. */
export function whenOf({ startedAt, finishedAt, stoppedAt }: ReadingDates): number {
  const time = finishedAt ?? stoppedAt ?? startedAt;
  return time ? instantOf(time) : Number.MIN_SAFE_INTEGER;
}

/** Oldest first. A book that is read stands with its last finish, in whichever order they were entered. */
function inOrder(reading: Reading): Reading {
  const sorted = (all: ReadingDates[]): ReadingDates[] =>
    all.toSorted((a, b) => whenOf(a) - whenOf(b));
  const earlierReadings = sorted(reading.earlierReadings);
  const last = earlierReadings.at(-1);
  const isOvertaken =
    reading.readingStatus === 'read' && isDayBefore(reading.finishedAt, last?.finishedAt);
  if (!isOvertaken) return { ...reading, earlierReadings };
  return {
    ...reading,
    ...last,
    earlierReadings: sorted(earlierReadings.with(-1, datesOf(reading))),
  };
}

export function withoutEarlier(book: Reading, dates: ReadingDates | null): Reading {
  const at = book.earlierReadings.findIndex(
    (other) => dates && isSame(datesOf(other), datesOf(dates)),
  );
  return {
    ...readingOf(book),
    earlierReadings: book.earlierReadings.filter((_, place) => place !== at),
  };
}

/** Adds an earlier reading, in place of the one that it corrects. Throws if there are too many. */
export function withEarlier(
  book: Reading,
  dates: ReadingDates,
  corrected: ReadingDates | null = null,
): Reading {
  const rest = withoutEarlier(book, corrected);
  const limit = BOOK_LIMITS.earlierReadings;
  if (rest.earlierReadings.length >= limit) throw new Problem('invalid.tooManyReadings', { limit });
  return inOrder({ ...rest, earlierReadings: [...rest.earlierReadings, dates] });
}

/** Corrects the dates of the present reading. */
export function withDates(book: Reading, dates: ReadingDates): Reading {
  return inOrder({ ...readingOf(book), stoppedAt: undefined, ...dates });
}
