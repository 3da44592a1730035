import type { ReadingDates } from '#models/book/book';
import { instantOf, isMonthOrYear, localDay } from '#models/book/reading-dates';
import { readDay, readMonthOrYear } from '../cells/days';
import { readYesOrNo } from '../cells/words';
import type { Cell } from '../columns/sheet';
import type { RowCells } from './row-cells';

/** The file may come from a time zone in which it is tomorrow already. */
const LEEWAY_MS = 36 * 3600 * 1000;

function dayIn(row: RowCells, { column, text }: Cell): string | undefined {
  return readDay(text.trim(), row.styles.dayOrders.get(column) ?? 'dayFirst');
}

/** Our own export gives back whatever the library held. */
function unlessToCome(row: RowCells, cell: Cell, time: string): string | null {
  const isToCome = !row.sheet.isOwnExport && instantOf(time) > Date.now() + LEEWAY_MS;
  return isToCome ? row.lose('lists.futureDate', cell) : time;
}

/** A whole day, which may be still to come. */
export function readAnyDay(row: RowCells, cell: Cell | undefined): string | null {
  if (!cell?.text) return null;
  return dayIn(row, cell) ?? row.lose('lists.badDate', cell);
}

export function readPastDay(row: RowCells, cell: Cell | undefined): string | null {
  const day = readAnyDay(row, cell);
  return cell && day ? unlessToCome(row, cell, day) : null;
}

/** A day, a month or a year. "Yes" and "no" are no dates, and no faults either. */
export function readDate(row: RowCells, cell: Cell | undefined): string | null {
  if (!cell?.text) return null;
  const time = dayIn(row, cell) ?? readMonthOrYear(cell.text);
  if (time) return unlessToCome(row, cell, time);
  const isAnswer = !/\d\d/.test(cell.text) && readYesOrNo(cell.text) !== undefined;
  return isAnswer ? null : row.lose('lists.badDate', cell);
}

/** May 2019 is not before 20 May 2019. */
function isBefore(end: string, start: string): boolean {
  const [a = '', b = ''] = [end, start].map((time) =>
    isMonthOrYear(time) ? time : localDay(time),
  );
  return a < b.slice(0, a.length);
}

export function readPeriod(
  row: RowCells,
  [start, finish, stop]: (Cell | undefined)[],
): ReadingDates {
  const startedAt = readDate(row, start);
  const endIn = (cell: Cell | undefined): string | null => {
    const end = readDate(row, cell);
    if (!cell || !end || !startedAt || row.sheet.isOwnExport) return end;
    return isBefore(end, startedAt) ? row.lose('lists.beforeStart', cell) : end;
  };
  const [finishedAt, stoppedAt] = [endIn(finish), endIn(stop)];
  return stoppedAt ? { startedAt, finishedAt, stoppedAt } : { startedAt, finishedAt };
}
