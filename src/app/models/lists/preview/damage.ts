import type { Message } from '#models/text/message';
import { excerpt, type Sheet } from '../columns/sheet';
import { MAX_COLUMNS, type Row } from '../file/table';
import type { ListPreview } from '../list-preview';

/** A byte that the encoding does not know, or UTF-8 that was read in a Western encoding. */
const GARBLED = /\ufffd|Ã[\u0080-\u00bf]|√[§©®º∂±°≠≥]/;

export function findGarbledCells(sheet: Sheet, fileText: string): ListPreview['damage'] {
  if (!GARBLED.test(fileText)) return null;
  let damage: ListPreview['damage'] = null;
  const { header, rows } = sheet.table;
  // A damaged name may be why its column was not recognised.
  for (const row of [{ number: 1, cells: header }, ...rows]) {
    for (const [column, role] of sheet.roles.entries()) {
      if (!GARBLED.test(row.cells[column] ?? '')) continue;
      const kept = role ? sheet.cells(row, role).find((cell) => cell.column === column) : undefined;
      const text = (row.cells === header ? header[column] : kept?.text) ?? '';
      const at = text.search(GARBLED);
      if (at < 0) continue;
      const around = excerpt(text.slice(Math.max(0, at - 30)));
      damage ??= { count: 0, row: row.number, column: sheet.nameOf(column), text: around };
      damage.count++;
    }
  }
  return damage;
}

const WARNINGS = {
  cutOff: 'lists.seemsCutOff',
  shifted: 'lists.shiftedRows',
  openQuote: 'lists.openQuotes',
};

export function warningsOf(flawed: Row[], isTooWide: boolean): Message[] {
  const warnings = Object.entries(WARNINGS).flatMap(([flaw, key]): Message[] => {
    const rows = flawed.filter((row) => row.flaw === flaw);
    return rows[0] ? [{ key, params: { count: rows.length, row: rows[0].number } }] : [];
  });
  if (isTooWide) warnings.push({ key: 'lists.tooManyColumns', params: { limit: MAX_COLUMNS } });
  return warnings;
}
