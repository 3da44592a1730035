import type { Message } from '#models/text/message';
import { keyOf } from '../cells/keys';
import { kindOfItem } from '../cells/words';
import { excerpt, type Sheet } from '../columns/sheet';
import type { Row } from '../file/table';

const TOTAL = /^(?:grand )?(?:totals?|sum|summe|gesamt|somme|suma):?$/i;

function isTotal(sheet: Sheet, row: Row): boolean {
  return (
    row === sheet.table.rows.at(-1) &&
    TOTAL.test(sheet.cells(row, 'title')[0]?.text ?? '') &&
    [...sheet.cells(row, 'authors'), ...sheet.cells(row, 'status')].length === 0
  );
}

/** Why a row is no book, whatever its title. */
export function exclusionOf(sheet: Sheet, row: Row): Message | null {
  const { bookKind, isDeleted } = sheet.app;
  if (isTotal(sheet, row)) return { key: 'lists.isTotal' };
  if (row.flaw === 'cutOff') return { key: 'lists.isCutOff' };
  if (row.flaw === 'shifted') return { key: 'lists.isShifted' };
  if (isDeleted?.(sheet.cellOf(row))) return { key: 'lists.wasDeleted' };
  const other = sheet
    .cells(row, 'kind')
    .find(({ text }) => (bookKind ? keyOf(text) !== bookKind : kindOfItem(text) === 'other'));
  return other ? { key: 'lists.isNoBook', params: { kind: excerpt(other.text) } } : null;
}
