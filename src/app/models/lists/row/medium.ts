import type { BookFields, Format } from '#models/book/book';
import { formatOfBinding } from '#models/book/words/binding';
import { memoized } from '#models/text/memoized';
import { isBareNumber, readMinutes } from '../cells/lengths';
import { readPages } from '../cells/numbers';
import { kindOfItem } from '../cells/words';
import type { RowCells } from './row-cells';

type Medium = Pick<BookFields, 'format' | 'minutes' | 'pageCount'>;

/** Hardly a recording lasts longer. */
const MOST_HOURS = 99;

/** "Book" and "Unknown Binding" name no format, and are no faults either. */
const readFormat = memoized(
  (text) => formatOfBinding(text) ?? (kindOfItem(text) === 'book' ? null : undefined),
);

function readPageCount(row: RowCells, format: Format | null): number | null {
  const [[cell], count] = [row.all('pages'), row.value('pages', readPages)];
  const mayBeHours = format === 'audiobook' && row.sheet.app.countsHoursAsPages;
  if (!cell || !count || !mayBeHours || count > MOST_HOURS) return count;
  return row.lose('lists.hoursOrPages', cell);
}

function readLength(row: RowCells): number | null {
  const [[cell], unit] = [row.all('minutes'), row.styles.lengthUnit];
  if (cell && !unit && isBareNumber(cell.text) && parseFloat(cell.text) > 0) {
    return row.lose('lists.noUnit', cell);
  }
  return row.value('minutes', (text) => readMinutes(text, unit));
}

/** Only an audiobook has a length, so a length without a format makes it one. */
export function readMedium(row: RowCells): Medium {
  const { isOwnExport } = row.sheet;
  const named = row.value('format', readFormat);
  const minutes = isOwnExport || !named || named === 'audiobook' ? readLength(row) : null;
  const format = named ?? (minutes && !isOwnExport ? 'audiobook' : null);
  const medium: Medium = { pageCount: readPageCount(row, format) };
  if (format) medium.format = format;
  if (minutes) medium.minutes = minutes;
  return medium;
}
