import Papa from 'papaparse';
import { MAX_BOOKS } from '#models/book/book';
import { Problem } from '#models/failures/problem';
import { appOf } from '../apps/apps';
import { keyOf } from '../cells/keys';
import { rolesOf } from '../columns/column-names';
import { hasBareQuotes, markStrayQuotes, STRAY } from './quotes';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** The cells of a row that is shifted or cut off cannot be trusted. An open quote is just text. */
  flaw?: 'openQuote' | 'shifted' | 'cutOff';
}

export interface Table {
  /** One name for each column. It is empty where the file gives none. */
  header: string[];
  rows: Row[];
  /** Something stands beyond the last column that is read. */
  isTooWide: boolean;
}

export const MAX_COLUMNS = 250;
/** The tab comes first, so that a list of one column keeps the commas in its titles. */
const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_WITHIN = { characters: 2 ** 16, rows: 20 };

/** A table that was copied from a chat or a wiki has one above it and one below. */
const CODE_FENCE = /^`{3,}\w*$/;

const isFilled = (cell: string): boolean => cell.trim() !== '';

function saysSomething(cells: string[]): boolean {
  return cells.some(
    (cell, column) => isFilled(cell) && (column > 0 || !CODE_FENCE.test(cell.trim())),
  );
}

function toRow(number: number, cells: string[]): Row {
  const row: Row = { number, cells };
  if (!cells.some((cell) => cell[0] === STRAY)) return row;
  for (const [column, cell] of cells.entries()) {
    if (cell[0] !== STRAY) continue;
    cells[column] = cell.slice(STRAY.length);
    if (cell.indexOf('"') === cell.lastIndexOf('"')) row.flaw = 'openQuote';
  }
  return row;
}

/** The first `limit` rows that are not empty. */
function parseRows(text: string, delimiter: string, limit: number, hasQuotes = true): Row[] {
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: !hasQuotes,
    step: ({ data, errors }, parser) => {
      const row = toRow(++number, data);
      // The only quote that is left unclosed is the one that the file ends in.
      if (errors.length > 0) row.flaw = 'cutOff';
      if (saysSomething(data)) rows.push(row);
      if (rows.length >= limit) parser.abort();
    },
  });
  return rows;
}

/** The row, and the delimiter, that give the most known names. Failing that, the most cells. */
function findHeader(text: string): (Row & { delimiter: string }) | undefined {
  const start = text.slice(0, HEADER_WITHIN.characters);
  return DELIMITERS.flatMap((delimiter) =>
    parseRows(markStrayQuotes(start, { delimiter }), delimiter, HEADER_WITHIN.rows).map((row) => {
      const names = row.cells.slice(0, MAX_COLUMNS);
      const known = rolesOf(names).filter(Boolean);
      // One word, such as "read", may as well be a book's cell.
      const score = known.length > 1 || known.includes('title') ? known.length : 0;
      const width = score ? names.filter(isFilled).length : names.length;
      return { ...row, delimiter, score, width };
    }),
  ).sort((a, b) => b.score - a.score || b.width - a.width || a.number - b.number)[0];
}

function withPlainLineEnds(text: string): string {
  return text.replace(/\r+\n?/g, (ends) => (ends.endsWith('\n') ? '\n' : '\n'.repeat(ends.length)));
}

export function headerOf(text: string): string[] {
  return findHeader(withPlainLineEnds(text))?.cells.slice(0, MAX_COLUMNS) ?? [];
}

export function hasTitleColumn(text: string): boolean {
  return rolesOf(headerOf(text)).includes('title');
}

/** Where nearly all rows go on past the header, that is a column without a name. */
function widthOf(names: string[], rows: Row[]): number {
  const lengths = Uint32Array.from(rows, ({ cells }) => cells.length).sort();
  const usual = rows.length > 2 ? lengths[Math.floor(rows.length / 10)] : undefined;
  return Math.max(names.length, usual ?? 0);
}

/** An unquoted comma in a cell pushes the rest along. The space after it gives it away. */
function flagShifted(names: string[], rows: Row[], width: number): void {
  const startsWithSpace = (cell: string): boolean => cell.startsWith(' ') && isFilled(cell);
  const isSpaced = names.some(startsWithSpace);
  for (const row of rows.filter(({ cells }) => cells.length > names.length)) {
    const isSplit = !isSpaced && row.cells.some(startsWithSpace);
    if (isSplit || row.cells.slice(width).some(isFilled)) row.flaw = 'shifted';
  }
}

/** People leave out a row's last cells too, so it takes a row that is shorter than all others. */
function flagCutOff(rows: Row[], width: number): void {
  const last = rows.at(-1);
  if (!last || last.cells.length >= (rows.length > 1 ? width : width / 2)) return;
  const isLonger = (row: Row): boolean => row === last || row.cells.length > last.cells.length;
  if (rows.every(isLonger)) last.flaw = 'cutOff';
}

export function readTable(rawText: string, hasHeader: boolean): Table {
  const text = withPlainLineEnds(rawText);
  const first = findHeader(text);
  if (!first) throw new Problem('lists.empty');
  const { delimiter, cells: names } = first;
  const app = appOf(names);
  const isUnquoted = delimiter === '\t' && app.isUnquoted && hasBareQuotes(text);
  const layout = { delimiter, width: app.unescape ? undefined : names.length };
  const marked = isUnquoted ? text : markStrayQuotes(text, layout);
  const isHeader = ({ cells }: Row): boolean =>
    cells[0] === names[0] && keyOf(cells.join()) === keyOf(names.join());
  const rows = parseRows(marked, delimiter, MAX_BOOKS + HEADER_WITHIN.rows + 1, !isUnquoted).filter(
    (row) => !hasHeader || (row.number > first.number && !isHeader(row)),
  );
  if (rows.length > MAX_BOOKS) throw new Problem('lists.tooManyRows', { limit: MAX_BOOKS });
  const width = widthOf(names, rows);
  flagShifted(names, rows, width);
  // An app writes whole rows, so half of one is damage even if a line end follows.
  if (!text.endsWith('\n')) flagCutOff(rows, width);
  else if (app.name) flagCutOff(rows, width / 2);
  const header = Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, column) =>
    hasHeader ? (names[column]?.trim() ?? '') : '',
  );
  const isTooWide =
    width > MAX_COLUMNS && rows.some(({ cells }) => cells.slice(MAX_COLUMNS).some(isFilled));
  return { header, rows, isTooWide };
}
