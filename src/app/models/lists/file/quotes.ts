import { BOOK_LIMITS } from '#models/book/book';

/** Stands before a quote that is text, so that the parser opens no cell there. It is no character. */
export const STRAY = '\ufdd0';

interface Layout {
  delimiter: string;
  /** The number of columns. Unknown while the header is sought. */
  width?: number;
}

/** The first quote that is not doubled, or -1. */
function closingQuote(text: string, opening: number): number {
  let at = text.indexOf('"', opening + 1);
  while (at >= 0 && text[at + 1] === '"') at = text.indexOf('"', at + 2);
  return at;
}

/** Whether the lines of a cell are rows in truth. Prose has a space after each comma. */
function holdsRows(cell: string, { delimiter, width }: Layout): boolean {
  if (!width || !cell.includes('\n')) return false;
  const breaks = cell.split('\n').filter(Boolean).length - 1;
  const gaps = cell.split(delimiter).filter((next, at) => at > 0 && !next.startsWith(' ')).length;
  return width === 1 || gaps >= Math.max(2, ((width - 1) * breaks) / 2);
}

/** Whether the file ends within a cell, and not merely after a quote that was never closed. */
function endsInCell(rest: string, layout: Layout): boolean {
  return rest.length <= BOOK_LIMITS.notes && !rest.endsWith('\n') && !holdsRows(rest, layout);
}

/**
 * Marks each quote that opens a cell by mistake, so that it swallows no other cell. One pass does
 * it: a parser that meets such quotes looks through the rest of the file for each of them.
 */
export function markStrayQuotes(text: string, layout: Layout): string {
  const opening = new RegExp(`(^|[${layout.delimiter}\\n]) {0,3}"`, 'g');
  const cellEnd = new RegExp(` *(?:[${layout.delimiter}\\n]|$)`, 'y');
  const parts = [];
  let copied = 0;
  for (let found = opening.exec(text); found; found = opening.exec(text)) {
    const cellStart = found.index + (found[1]?.length ?? 0);
    const quote = opening.lastIndex - 1;
    const closing = closingQuote(text, quote);
    cellEnd.lastIndex = closing + 1;
    const isCell =
      closing < 0
        ? endsInCell(text.slice(quote), layout)
        : cellEnd.test(text) && !holdsRows(text.slice(quote, closing), layout);
    if (isCell) opening.lastIndex = closing < 0 ? text.length : closing + 1;
    if (isCell && cellStart === quote) continue;
    parts.push(text.slice(copied, cellStart), isCell ? '' : STRAY);
    copied = quote;
  }
  return parts.join('') + text.slice(copied);
}

/** A spreadsheet adds quotes to a file that had none, but only around whole cells. */
export function hasBareQuotes(text: string): boolean {
  const quotedCell = /^"[^"]*(?:""[^"]*)*"$/;
  return text.split(/[\t\n]/).some((cell) => cell.includes('"') && !quotedCell.test(cell));
}
