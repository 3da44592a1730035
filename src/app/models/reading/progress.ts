import { BOOK_LIMITS, type BookFields } from '#models/book/book';
import { bookFieldRules, parseWholeNumber } from '#models/book/book-schema';
import { checked, wholeNumber } from '#models/book/field-rules';
import { Problem } from '#models/failures/problem';

export type Bookmark = NonNullable<BookFields['progress']>;
export type ProgressUnit = 'page' | 'percent';

/** The unit that was used last. An audiobook has no pages, and an e-book's are not fixed. */
export function unitOf({
  progress,
  format,
}: Pick<BookFields, 'progress' | 'format'>): ProgressUnit {
  if (progress) return 'page' in progress ? 'page' : 'percent';
  return format === 'audiobook' || format === 'ebook' ? 'percent' : 'page';
}

export function numberOf(progress: Bookmark): number {
  return 'page' in progress ? progress.page : progress.percent;
}

function parsePercent(typed: string): number {
  const text = typed.normalize('NFKC').replace('%', '').trim();
  const percent = /^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (percent <= 100) return percent;
  throw new Problem('invalid.percent');
}

/** Nothing for a blank. Throws for what is no page. */
export function parsePage(typed: string): number | undefined {
  const page = parseWholeNumber(typed);
  return page === null ? undefined : checked(wholeNumber(BOOK_LIMITS.pageCount, 0), page);
}

/** A blank takes the progress away, and `45%` is a percentage in either unit. Throws for the rest. */
export function parseProgress(typed: string, unit: ProgressUnit): Bookmark | undefined {
  const isPercent = unit === 'percent' || typed.includes('%');
  if (isPercent && typed.trim()) return { percent: parsePercent(typed) };
  const page = parsePage(typed);
  return page === undefined ? undefined : { page };
}

/** The page count of a book in which the reader has got to that page. A blank is an unknown one. */
export function parsePageCount(typed: string, page: number): number | null {
  const pageCount = checked(bookFieldRules.pageCount, parseWholeNumber(typed));
  if (pageCount !== null && pageCount < page)
    throw new Problem('invalid.tooSmall', { limit: page });
  return pageCount;
}
