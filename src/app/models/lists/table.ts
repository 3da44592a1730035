import Papa from 'papaparse';
import { MAX_BOOKS } from '#models/book/book';
import { Problem } from '#models/failures/problem';
import { appOf } from './apps';
import { keyOf, rolesOf } from './columns';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  /** One name for each column. It is empty where the file gives none. */
  header: string[];
  rows: Row[];
}

/** The tab comes first, so that a list of one column keeps the commas in its titles. */
const DELIMITERS = ['\t', ',', ';', '|'];
const QUOTED_CELL = '"((?:[^"]|"")*)"';
const HEADER_WITHIN = { characters: 2 ** 16, rows: 20, columns: 250 };

/** A table that was copied from a chat or a wiki has one above it and one below. */
const CODE_FENCE = /^`{3,}\w*$/;

const isFilled = (cell: string): boolean => cell.trim() !== '';

function saysSomething(cells: string[]): boolean {
  return cells.some(
    (cell, column) => isFilled(cell) && (column > 0 || !CODE_FENCE.test(cell.trim())),
  );
}

/** Reads one row whose quotes do not pair up. Such a quote is text, and swallows no other cell. */
function mendRow(text: string, delimiter: string): { cells: string[]; length: number } {
  const cell = new RegExp(`(?:${QUOTED_CELL}|([^${delimiter}\\n]*))([${delimiter}\\n]|$)`, 'gy');
  const cells = [];
  for (const { 0: whole, 1: quoted, 2: bare = '', 3: end, index } of text.matchAll(cell)) {
    cells.push(quoted?.replaceAll('""', '"') ?? bare);
    if (end !== delimiter) return { cells, length: index + whole.length };
  }
  return { cells, length: text.length };
}

/** The first `limit` rows that are not empty. */
function parseRows(text: string, delimiter: string, limit: number, hasQuotes = true): Row[] {
  const rows: Row[] = [];
  let number = 0;
  const add = (cells: string[]): void => {
    number++;
    if (saysSomething(cells)) rows.push({ number, cells });
  };
  for (let rest = text; rest && rows.length < limit;) {
    let [done, isBroken] = [0, false];
    Papa.parse<string[]>(rest, {
      delimiter,
      newline: '\n',
      fastMode: !hasQuotes,
      step: ({ data, errors, meta }, parser) => {
        isBroken = errors.length > 0;
        if (isBroken || rows.length >= limit) return parser.abort();
        add(data);
        done = meta.cursor;
      },
    });
    if (!isBroken) break;
    const { cells, length } = mendRow(rest.slice(done), delimiter);
    add(cells);
    rest = rest.slice(done + length);
  }
  return rows;
}

/** The row, and the delimiter, that give the most known names. Failing that, the most cells. */
function findHeader(text: string): (Row & { delimiter: string }) | undefined {
  const start = text.slice(0, HEADER_WITHIN.characters);
  return DELIMITERS.flatMap((delimiter) =>
    parseRows(start, delimiter, HEADER_WITHIN.rows).map((row) => {
      const names = row.cells.slice(0, HEADER_WITHIN.columns);
      const known = rolesOf(names).filter(Boolean);
      // One word, such as "read", may as well be a book's cell.
      const score = known.length > 1 || known.includes('title') ? known.length : 0;
      return {
        ...row,
        delimiter,
        score,
        width: score ? names.filter(isFilled).length : names.length,
      };
    }),
  ).sort((a, b) => b.score - a.score || b.width - a.width || a.number - b.number)[0];
}

function withPlainLineEnds(text: string): string {
  return text.replace(/\r+\n?/g, (ends) => (ends.endsWith('\n') ? '\n' : '\n'.repeat(ends.length)));
}

export function hasTitleColumn(text: string): boolean {
  return rolesOf(findHeader(withPlainLineEnds(text))?.cells ?? []).includes('title');
}

/** A spreadsheet adds quotes to a file that had none, but only around whole cells. */
function hasBareQuotes(text: string): boolean {
  return text.replace(/(?<=^|[\t\n])"(?:[^"\t\n]|"")*"(?=[\t\n]|$)/g, '').includes('"');
}

export function readTable(rawText: string, hasHeader: boolean): Table {
  const text = withPlainLineEnds(rawText);
  const first = findHeader(text);
  if (!first) throw new Problem('lists.empty');
  const { delimiter, cells: names } = first;
  const isUnquoted = delimiter === '\t' && appOf(names).isUnquoted && hasBareQuotes(text);
  const isHeader = ({ cells }: Row): boolean =>
    cells[0] === names[0] && keyOf(cells.join()) === keyOf(names.join());
  const rows = parseRows(text, delimiter, MAX_BOOKS + HEADER_WITHIN.rows + 1, !isUnquoted).filter(
    (row) => !hasHeader || (row.number > first.number && !isHeader(row)),
  );
  if (rows.length > MAX_BOOKS) throw new Problem('lists.tooManyRows', { limit: MAX_BOOKS });
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), names.length);
  const header = Array.from({ length: Math.min(width, HEADER_WITHIN.columns) }, (_, column) =>
    hasHeader ? (names[column]?.trim() ?? '') : '',
  );
  return { header, rows };
}
