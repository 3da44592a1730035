import type { Message } from '#models/text/message';
import { keyOf } from '../cells/keys';
import { kindOfItem } from '../cells/words';
import { excerpt, type Sheet } from '../columns/sheet';
import type { Row } from '../file/table';

/** Why a row is no book, whatever its title. */
export function exclusionOf(sheet: Sheet, row: Row): Message | null {
  const { bookKind, isDeleted } = sheet.app;
  if (sheet.isTotal(row)) return { key: 'lists.isTotal' };
  if (row.flaw === 'cutOff') return { key: 'lists.isCutOff' };
  if (row.flaw === 'shifted') return { key: 'lists.isShifted' };
  if (isDeleted?.(sheet.cellOf(row))) return { key: 'lists.wasDeleted' };
  const kinds = sheet.cells(row, 'kind');
  const other = bookKind
    ? kinds.find(({ text }) => keyOf(text) !== bookKind)
    : kinds.concat(sheet.cells(row, 'format')).find(({ text }) => kindOfItem(text) === 'other');
  return other ? { key: 'lists.isNoBook', params: { kind: excerpt(other.text) } } : null;
}
