import { BookIndex } from '#models/authors/same-book/book-index';
import { MAX_BOOKS } from '#models/book/book';
import { authorLine } from '#models/catalog/catalog-entry';
import type { Message } from '#models/text/message';
import { rolesOf } from './columns/column-names';
import { type ColumnStyles, settleStyles } from './columns/column-styles';
import { excerpt, Sheet } from './columns/sheet';
import { findBareIsbns } from './file/bare-isbns';
import { readTable, type Row } from './file/table';
import type { ListChoices, ListPreview, Match, Remark } from './list-preview';
import { findGarbledCells, warningsOf } from './preview/damage';
import { columnsOf, overviewOf } from './preview/overview';
import { settlePossession } from './preview/possession';
import { type ListedBook, type ReadRow, readRow } from './row-reader';
import { findInLibrary, type KnownBook } from './row/already-here';
import { exclusionOf } from './row/exclusion';
import { RowCells } from './row/row-cells';

/** What became of the rows. */
interface Outcome {
  read: ReadRow[];
  books: ListedBook[];
  remarks: Remark[];
  matches: Match[];
}

function remarkOn(row: Row, causes: Message[], title?: string): Remark {
  return { row: row.number, title: excerpt(title ?? row.cells.filter(Boolean).join(', ')), causes };
}

function lineOf({ title, subtitle, authors }: KnownBook): string {
  const name = excerpt([title, subtitle].filter(Boolean).join(': '));
  return [name, excerpt(authorLine(authors))].filter(Boolean).join(' · ');
}

function readRows(
  sheet: Sheet,
  styles: ColumnStyles,
  library: readonly KnownBook[],
  addsRow: ListChoices['addsRow'],
): Outcome {
  const outcome: Outcome = { read: [], books: [], remarks: [], matches: [] };
  if (!sheet.roles.includes('title')) return outcome;
  const index = library.length > 0 ? BookIndex.of(library) : null;
  for (const row of sheet.table.rows) {
    const cells = new RowCells(sheet, styles, row);
    const exclusion = exclusionOf(sheet, row);
    const result = exclusion ? null : readRow(cells);
    if (!result) {
      const cause = exclusion ?? { key: 'lists.noTitle' };
      outcome.remarks.push(remarkOn(row, [cause], cells.all('title')[0]?.text));
      continue;
    }
    outcome.read.push(result);
    const { fields } = result.book;
    const found = index && findInLibrary(index, fields, cells);
    if (found) {
      const { sameness, item } = found;
      const isAdded = addsRow?.[row.number] ?? sameness === 'perhaps';
      const title = excerpt([fields.title, fields.subtitle].filter(Boolean).join(': '));
      outcome.matches.push({ row: row.number, title, sameness, known: lineOf(item), isAdded });
      if (!isAdded) continue;
    }
    outcome.books.push(result.book);
    if (row.flaw === 'openQuote') cells.losses.unshift({ key: 'lists.hasOpenQuote' });
    if (cells.losses.length > 0) outcome.remarks.push(remarkOn(row, cells.losses, fields.title));
  }
  return outcome;
}

function obstacleOf(sheet: Sheet, total: number): Message | null {
  if (!sheet.roles.includes('title')) {
    return { key: sheet.table.header.join().includes('\0') ? 'lists.notText' : 'lists.noTitles' };
  }
  if (sheet.table.rows.length === 0) return { key: 'lists.empty' };
  return total > MAX_BOOKS ? { key: 'lists.pastLimit', params: { total, limit: MAX_BOOKS } } : null;
}

/** Turns a file into the books that the library lacks, and says what became of every row. */
export function readList(
  text: string,
  choices: ListChoices,
  library: readonly KnownBook[],
): { books: ListedBook[]; preview: ListPreview } {
  const table = readTable(text, !choices.hasNoHeader);
  const sheet = new Sheet(table, choices.roles);
  const styles = settleStyles(sheet, choices);
  const { read, books, remarks, matches } = readRows(sheet, styles, library, choices.addsRow);
  const countOf = (key: string): number =>
    remarks.filter(({ causes }) => causes[0]?.key === key).length;
  const lacksTitles = read.length === 0 && countOf('lists.noTitle') === remarks.length;
  const bare = lacksTitles ? findBareIsbns(readTable(text, false).rows) : null;
  const endsInTotal = countOf('lists.isTotal') > 0;
  const flawed = table.rows.slice(0, endsInTotal ? -1 : undefined).filter(({ flaw }) => flaw);
  const preview: ListPreview = {
    app: sheet.app.name,
    encoding: choices.encoding ?? 'utf-8',
    columns: columnsOf(sheet),
    hasKnownTitle: rolesOf(table.header).includes('title'),
    obstacle: bare && !bare.hasWords ? null : obstacleOf(sheet, library.length + books.length),
    warnings: bare ? [] : warningsOf(flawed, table.isTooWide),
    isbns: bare?.isbns ?? null,
    counts: {
      fresh: books.length,
      alreadyHere: read.length - books.length,
      unusable: table.rows.length - read.length,
    },
    otherItemCount: countOf('lists.isNoBook'),
    ...settlePossession(sheet, read, choices),
    ...overviewOf(books),
    remarks: bare?.others.map((row) => remarkOn(row, [{ key: 'lists.noIsbn' }])) ?? remarks,
    matches,
    ambiguousDate: styles.ambiguousDate,
    ratingScale: styles.ratingScale,
    currency: styles.currency,
    crowded: styles.crowded,
    damage: findGarbledCells(sheet, text),
  };
  return { books, preview };
}
