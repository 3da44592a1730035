import { readIsbn } from '../cells/numbers';
import { MAX_COLUMNS, type Row } from './table';

export interface BareIsbns {
  isbns: string[];
  /** The rows that hold none. */
  others: Row[];
  /** Something that may be a title stands beside them. */
  hasWords: boolean;
}

const isbnIn = (cell = ''): string | null => readIsbn(cell.trim()) ?? null;

/** A hand scanner writes one ISBN to a line, perhaps beside a time or a count, or all on one. */
export function findBareIsbns(table: readonly Row[]): BareIsbns | null {
  const [only] = table.length === 1 ? table : [];
  const onOneLine = only?.cells.flatMap((cell) => cell.match(/[\dx-]{10,}/gi) ?? []) ?? [];
  const isOneLine = only && onOneLine.length > 1;
  const rows = isOneLine ? onOneLine.map((cell) => ({ ...only, cells: [cell] })) : table;
  const countIn = (column: number): number =>
    rows.slice(0, 50).filter(({ cells }) => isbnIn(cells[column])).length;
  const typical = rows[rows.length >> 1]?.cells ?? [];
  const counts = typical.slice(0, MAX_COLUMNS).map((_, column) => countIn(column));
  const column = counts.indexOf(counts.reduce((most, count) => Math.max(most, count), 1));
  if (column < 0) return null;
  const read = rows.map(({ cells }) => isbnIn(cells[column]));
  const isbns = read.filter((isbn) => isbn !== null);
  // A heading has no long number, and so is no misread ISBN.
  const others = rows.filter(
    ({ cells }, at) => !read[at] && (at > 0 || /\d{4}/.test(cells.join())),
  );
  const hasWords = typical.some((cell, at) => at !== column && /\p{L}{4}/u.test(cell));
  return isbns.length >= others.length ? { isbns, others, hasWords } : null;
}
