import { BOOK_LIMITS, type Quote } from '#models/book/book';
import { checked, paragraphs } from '#models/book/field-rules';
import { Problem } from '#models/failures/problem';

/** A quote in its form. */
export type TypedQuote = Omit<Quote, 'page'> & { page: string };

/** The text as it is stored. Throws if there is none, or too much. */
export function readQuoteText(typed: string): string {
  const text = checked(paragraphs(BOOK_LIMITS.quote), typed).trim();
  if (!text) throw new Problem('invalid.quoteRequired');
  return text;
}

/** Puts a quote in the place of the one with its id, or adds it. Throws if there are too many. */
export function withQuote(quotes: readonly Quote[] = [], quote: Quote): Quote[] {
  if (quotes.some(({ id }) => id === quote.id))
    return quotes.map((other) => (other.id === quote.id ? quote : other));
  if (quotes.length < BOOK_LIMITS.quotes) return [...quotes, quote];
  throw new Problem('invalid.tooManyQuotes', { limit: BOOK_LIMITS.quotes });
}

export function withoutQuote(quotes: readonly Quote[] = [], { id }: Quote): Quote[] {
  return quotes.filter((other) => other.id !== id);
}

/** As they stand in the book. Those without a page come last. */
export function byPage(quotes: readonly Quote[] = []): Quote[] {
  const pageOf = ({ page }: Quote): number => page ?? BOOK_LIMITS.pageCount + 1;
  return quotes.toSorted((a, b) => pageOf(a) - pageOf(b) || a.addedAt.localeCompare(b.addedAt));
}

/** Without the quotation marks that were typed around all of it, since a copy adds its own. */
export function bareText({ text }: Pick<Quote, 'text'>): string {
  return /^["“„«»]([^"“”„«»]+)["“”«»]$/.exec(text.trim())?.[1]?.trim() ?? text.trim();
}
