import type { ReadingDates, ReadingStatus } from '#models/book/book';
import { isSame } from '#models/book/book-change';
import { checked, roughTimeSchema } from '#models/book/field-rules';
import { datesOf, isDayBefore, localDay } from '#models/book/reading-dates';
import { describeFailure, Problem } from '#models/failures/problem';
import type { Message } from '#models/text/message';

/** A date as far as the reader remembers it. A part that is not known is blank. */
export interface DateParts {
  year: string;
  month: string;
  day: string;
}

export interface TypedReading {
  start: DateParts;
  end: DateParts;
  isGivenUp: boolean;
}

export type TypedErrors = Partial<Record<'start' | 'end', Message>>;

function partsOf(time: string | null | undefined): DateParts {
  const [year = '', month = '', day = ''] = time ? localDay(time).split('-') : [];
  return { year, month, day };
}

export function typedOf(dates: ReadingDates | null, status?: ReadingStatus): TypedReading {
  return {
    start: partsOf(dates?.startedAt),
    end: partsOf(dates?.finishedAt ?? dates?.stoppedAt),
    isGivenUp: status === 'stopped' || Boolean(dates?.stoppedAt),
  };
}

/** A stored time stays as it is unless its day was changed. Throws for what is no date. */
function timeOf(parts: DateParts, stored: string | null | undefined, now: string): string | null {
  if (isSame(parts, partsOf(stored))) return stored ?? null;
  const { month, day } = parts;
  const year = parts.year.normalize('NFKC').trim();
  if (!year && !month && !day) return null;
  if (!/^[1-9]\d{3}$/.test(year)) throw new Problem('invalid.year');
  if (day && !month) throw new Problem('invalid.date');
  const time = checked(roughTimeSchema, [year, month, day].filter(Boolean).join('-'));
  if (isDayBefore(now, time)) throw new Problem('invalid.future');
  return time;
}

/** The dates to store, or what is wrong with them. Only the present reading has a status. */
export function readTyped(
  typed: TypedReading,
  stored: ReadingDates | null,
  status: ReadingStatus | undefined,
  now: string,
): { dates?: ReadingDates; errors: TypedErrors } {
  if (stored && isSame(typed, typedOf(stored, status)))
    return { dates: datesOf(stored), errors: {} };
  const errors: TypedErrors = {};
  const read = (field: 'start' | 'end', storedTime?: string | null): string | null => {
    try {
      return timeOf(typed[field], storedTime, now);
    } catch (error) {
      errors[field] = describeFailure(error);
      return null;
    }
  };
  const startedAt = read('start', stored?.startedAt);
  const end = read('end', stored?.finishedAt ?? stored?.stoppedAt);

  // A book that is being read again may bear the finish of the time before.
  if (status !== 'reading' && isDayBefore(end, startedAt))
    errors.end = { key: 'invalid.finishedBeforeStart' };
  // Only its end tells whether an earlier reading was finished, unless it has no date at all.
  if (!status && !end && (startedAt || typed.isGivenUp))
    errors.end ??= { key: 'invalid.endUnknown' };
  if (errors.start ?? errors.end) return { errors };

  const ending = typed.isGivenUp
    ? { finishedAt: null, stoppedAt: end ?? undefined }
    : { finishedAt: end };
  return { dates: { startedAt, ...ending }, errors };
}
