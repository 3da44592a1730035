import type { ReadingDates, ReadingStatus } from '#models/book/book';
import type { Reading } from '#models/book/reading-dates';
import type { StatusWord } from './words';

const NO_DATES: ReadingDates = { startedAt: null, finishedAt: null };

/** "start..finish; start..finish" as pairs. A lone date is a finish. */
export function splitReadings(text: string): string[][] {
  return text
    .split(';')
    .filter((period) => period.trim())
    .map((period) => period.split(/\.\.|\|/).map((part) => part.trim()))
    .map((parts) => (parts.length > 1 ? parts.slice(0, 2) : ['', ...parts]));
}

function statusOf(word: StatusWord | undefined, last: ReadingDates | undefined): ReadingStatus {
  if (word) return word === 'read' || word === 'reading' ? word : 'unread';
  return last ? (last.finishedAt ? 'read' : 'reading') : 'unread';
}

/**
 * The last reading is the present one if it fits the status: a book that is being read again keeps
 * its finish date as an earlier reading. Our own export has told them apart already.
 */
export function placeReadings(
  word: StatusWord | undefined,
  listed: ReadingDates[],
  latest: ReadingDates,
  isOwnExport: boolean,
): Reading {
  const dayOf = ({ startedAt, finishedAt }: ReadingDates): string => finishedAt ?? startedAt ?? '';
  const all = [...listed, latest].filter(dayOf).sort((a, b) => dayOf(a).localeCompare(dayOf(b)));
  const last = all.at(-1);
  const readingStatus = statusOf(word, last);
  if (isOwnExport) return { readingStatus, ...latest, earlierReadings: listed };
  const isPresent = readingStatus === 'read' || (readingStatus === 'reading' && !last?.finishedAt);
  const { startedAt, finishedAt } = (isPresent && all.pop()) || NO_DATES;
  return { readingStatus, startedAt, finishedAt, earlierReadings: all };
}
