import type { ReadingStatus } from './book';
import { hasDates, type Reading, withStatus } from './reading-dates';

export const TYPED_DATES = ['startedAt', 'finishedAt'] as const;
export type TypedDate = (typeof TYPED_DATES)[number];

/** What the reader did in the form. It is laid over the stored reading, so a tap can be corrected. */
export interface ReadingChoices {
  /** The last tap on a status. */
  tap?: { status: ReadingStatus; time: string; isNewReading: boolean };
  /** Null for a date that was cleared. */
  typed: Partial<Record<TypedDate, string | null>>;
  /** Places in the list of all earlier readings. */
  removed: number[];
}

export const NO_CHOICES: ReadingChoices = { typed: {}, removed: [] };

function afterTap(stored: Reading, { tap }: ReadingChoices): Reading {
  return withStatus(
    stored,
    tap?.status ?? stored.readingStatus,
    tap?.time ?? '',
    tap?.isNewReading,
  );
}

/** An unread book has no dates to edit, unless it was stored with some. */
export function takesDates(stored: Reading, choices: ReadingChoices): boolean {
  const reading = afterTap(stored, choices);
  return reading.readingStatus !== 'unread' || hasDates(reading);
}

/** What the form shows and saves. Typed dates are back when a tap on Unread is corrected. */
export function chosenReading(stored: Reading, choices: ReadingChoices): Reading {
  const reading = afterTap(stored, choices);
  const typed = takesDates(stored, choices) ? choices.typed : {};
  const earlierReadings = reading.earlierReadings.filter((_, at) => !choices.removed.includes(at));
  return { ...reading, ...typed, earlierReadings };
}

/** A new reading with typed dates is no stray tap. Going back would put them over the stored ones. */
function isNewReadingSettled({ tap, typed }: ReadingChoices): boolean {
  return Boolean(tap?.isNewReading) && Object.keys(typed).length > 0;
}

/** What a tap on a status has to ask about. It leaves a typed finish alone. */
export function readingAtStake(stored: Reading, choices: ReadingChoices): Reading | null {
  if (isNewReadingSettled(choices)) return null;
  if (!('finishedAt' in choices.typed)) return stored;
  return stored.stoppedAt ? { ...stored, finishedAt: null } : null;
}

/** What saving as Unread would erase. The reader has cleared the rest, or kept it as earlier. */
export function readingToErase(stored: Reading, { tap, typed }: ReadingChoices): Reading | null {
  if (tap?.isNewReading) return null;
  const cleared = Object.entries(typed).filter(([, time]) => time === null);
  return { ...stored, ...Object.fromEntries(cleared) };
}

export function withTap(
  stored: Reading,
  choices: ReadingChoices,
  tap: NonNullable<ReadingChoices['tap']>,
): ReadingChoices {
  if (isNewReadingSettled(choices)) return { ...choices, tap: { ...tap, isNewReading: true } };
  // The stored reading was promised to be kept, even if an earlier tap's copy of it was removed.
  const removed = choices.removed.filter((at) => at < stored.earlierReadings.length);
  return { ...choices, tap, removed };
}

/** `shownAt` is the place among the earlier readings that are left. */
export function withoutEarlier(
  stored: Reading,
  choices: ReadingChoices,
  shownAt: number,
): ReadingChoices {
  const places = [...afterTap(stored, choices).earlierReadings.keys()];
  const left = places.filter((at) => !choices.removed.includes(at));
  return { ...choices, removed: [...choices.removed, ...left.slice(shownAt, shownAt + 1)] };
}
