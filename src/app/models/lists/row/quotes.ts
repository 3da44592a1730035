import { BOOK_LIMITS, type Quote } from '#models/book/book';
import { tidyParagraphs } from '#models/text/text';
import { quoteParts, splitItems } from '../cells/own-notation';
import { withoutTags } from '../cells/wrappers';
import { readAnyDay } from './dates';
import type { RowCells } from './row-cells';

/** Only our own export tells its quotes apart. Any other cell is one quote. */
export function readQuotes(row: RowCells): Quote[] {
  const [cell] = row.all('quotes');
  if (!cell) return [];
  const all: ReturnType<typeof quoteParts>[] = row.sheet.isOwnExport
    ? splitItems(cell.text).map(quoteParts)
    : [{ text: withoutTags(cell.text) }];
  return row.capped(all, BOOK_LIMITS.quotes, 'lists.tooManyQuotes').flatMap((parts) => {
    const text = row.clipped(cell, tidyParagraphs(parts.text), BOOK_LIMITS.quote);
    if (!text.trim()) return [];
    const day = readAnyDay(row, { column: cell.column, text: parts.addedAt ?? '' });
    const quote: Quote = {
      id: crypto.randomUUID(),
      text,
      addedAt: day ?? new Date().toISOString(),
    };
    if (parts.page) quote.page = Number(parts.page);
    return quote;
  });
}
