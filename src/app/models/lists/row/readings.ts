import {
  BOOK_LIMITS,
  type BookFields,
  type ReadingDates,
  type ReadingStatus,
} from '#models/book/book';
import { instantOf } from '#models/book/reading-dates';
import { readCount } from '../cells/numbers';
import { splitReadings } from '../cells/periods';
import { readYesOrNo } from '../cells/words';
import { readPeriod } from './dates';
import type { SaidStatus } from './groups';
import { readProgress } from './progress';
import type { RowCells } from './row-cells';

type Readings = ReadingDates & Pick<BookFields, 'readingStatus' | 'earlierReadings' | 'progress'>;

const NO_DATES: ReadingDates = { startedAt: null, finishedAt: null };

const endOf = ({ finishedAt, stoppedAt }: ReadingDates): string | null =>
  finishedAt ?? stoppedAt ?? null;
const lastDateOf = (reading: ReadingDates): string => endOf(reading) ?? reading.startedAt ?? '';

function statusOf(said: SaidStatus, last: ReadingDates | undefined): ReadingStatus {
  if (said === 'read' || said === 'reading' || said === 'stopped') return said;
  if (!last || (said && said !== 'notRead')) return 'unread';
  if (last.finishedAt) return said ? 'unread' : 'read';
  return last.stoppedAt ? 'stopped' : 'reading';
}

function listedReadings(row: RowCells): ReadingDates[] {
  const limit = BOOK_LIMITS.earlierReadings - Number(!row.sheet.isOwnExport);
  return row.all('readings').flatMap(({ column, text }) => {
    const newestFirst = row.capped(splitReadings(text).reverse(), limit, 'lists.tooManyReadings');
    return newestFirst.reverse().map((dates) =>
      readPeriod(
        row,
        dates.map((date) => ({ column, text: date })),
      ),
    );
  });
}

/** Oldest first. The date columns often repeat one of the listed readings. */
function inOrder(listed: ReadingDates[], latest: ReadingDates): ReadingDates[] {
  const repeated = listed.find((other) =>
    endOf(latest) ? endOf(other) === endOf(latest) : other.startedAt === latest.startedAt,
  );
  if (repeated) repeated.startedAt ??= latest.startedAt;
  return (repeated ? listed : [...listed, latest])
    .filter(lastDateOf)
    .sort((a, b) => instantOf(lastDateOf(a)) - instantOf(lastDateOf(b)));
}

/** Takes the last reading if it fits the status. A book that is read again keeps it as an earlier one. */
function takePresent(all: ReadingDates[], status: ReadingStatus): ReadingDates {
  const last = all.at(-1);
  if (!last || status === 'unread' || (status === 'reading' && endOf(last))) return NO_DATES;
  if (status === 'read' && last.stoppedAt && !last.finishedAt) return NO_DATES;
  all.pop();
  const { startedAt, finishedAt } = last;
  const stoppedAt = last.stoppedAt ?? finishedAt;
  if (status !== 'stopped') return { startedAt, finishedAt };
  return stoppedAt ? { startedAt, finishedAt: null, stoppedAt } : { startedAt, finishedAt: null };
}

/** A count includes a reading in progress. Those that it has beyond the dated ones come first. */
function withUndated(
  row: RowCells,
  earlier: ReadingDates[],
  status: ReadingStatus,
): ReadingDates[] {
  const count = row.value('readCount', readCount) ?? 0;
  const missing = count - earlier.length - Number(status !== 'unread');
  if (missing <= 0) return earlier;
  const undated = Array.from({ length: missing }, () => ({ ...NO_DATES }));
  return [...undated, ...earlier];
}

export function readReadings(row: RowCells, said: SaidStatus): Readings {
  const listed = listedReadings(row);
  const [finish] = row.all('finishedAt');
  const latest = readPeriod(row, [row.all('startedAt')[0], finish, row.all('stoppedAt')[0]]);
  // A "yes", or a date that cannot be kept, still says that the book was read.
  const isFinished = !said && finish && (readYesOrNo(finish.text) ?? /\d/.test(finish.text));
  const word = isFinished ? 'read' : said;
  const progress = readProgress(row);
  if (row.sheet.isOwnExport) {
    return {
      readingStatus: statusOf(word, lastDateOf(latest) ? latest : undefined),
      ...latest,
      ...(progress && { progress }),
      earlierReadings: listed,
    };
  }
  const all = inOrder(listed, latest);
  // A page says that a book is begun, where neither a status nor a date says more.
  const isBegun = progress && all.length === 0 && (!word || word === 'notRead');
  const readingStatus = isBegun ? 'reading' : statusOf(word, all.at(-1));
  const present = takePresent(all, readingStatus);
  const earlierReadings = withUndated(row, all, readingStatus);
  const readings: Readings = Object.assign({ readingStatus, earlierReadings }, present);
  if (progress && ['reading', 'stopped'].includes(readingStatus)) readings.progress = progress;
  return readings;
}
