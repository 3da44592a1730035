import type { BookFields } from '#models/book/book';
import { readPages, readPercent } from '../cells/numbers';
import type { RowCells } from './row-cells';

/** Other apps write 0 for a book that is not begun. */
export function readProgress(row: RowCells): BookFields['progress'] {
  const { isOwnExport } = row.sheet;
  const page = row.value('currentPage', (text) =>
    isOwnExport && text === '0' ? 0 : readPages(text),
  );
  if (page !== null) return { page };
  const percent = row.value('percentRead', readPercent);
  return percent === null || (percent === 0 && !isOwnExport) ? undefined : { percent };
}
