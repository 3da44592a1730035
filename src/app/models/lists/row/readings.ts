import {
  BOOK_LIMITS,
  type BookFields,
  type ReadingDates,
  type ReadingStatus,
} from '#models/book/book';
import { instantOf } from '#models/book/reading-dates';
import { splitReadings } from '../cells/periods';
import { readYesOrNo } from '../cells/words';
import { readPeriod } from './dates';
import type { SaidStatus } from './groups';
import type { RowCells } from './row-cells';

type Readings = ReadingDates & Pick<BookFields, 'readingStatus' | 'earlierReadings'>;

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

export function readReadings(row: RowCells, said: SaidStatus): Readings {
  const listed = listedReadings(row);
  const [finish] = row.all('finishedAt');
  const latest = readPeriod(row, [row.all('startedAt')[0], finish, row.all('stoppedAt')[0]]);
  // A "yes", or a date that cannot be kept, still says that the book was read.
  const isFinished = !said && finish && (readYesOrNo(finish.text) ?? /\d/.test(finish.text));
  const word = isFinished ? 'read' : said;
  if (row.sheet.isOwnExport) {
    return {
      readingStatus: statusOf(word, lastDateOf(latest) ? latest : undefined),
      ...latest,
      earlierReadings: listed,
    };
  }
  const all = inOrder(listed, latest);
  const readingStatus = statusOf(word, all.at(-1));
  return Object.assign({ readingStatus, earlierReadings: all }, takePresent(all, readingStatus));
}
