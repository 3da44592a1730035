import { BLANK_BOOK, type BookFields } from '#models/book/book';
import { entriesOf, fieldsToFill } from '#models/book/book-change';
import type { Edition } from './edition';

/** Where the parts of an edition are that its card lacks. */
export type EditionLinks = Pick<Edition, 'cover' | 'detailsUrl'>;

/** What the reply to `detailsUrl` may hold. */
export const LATE_FIELDS = ['pageCount', 'description', 'format', 'contributors'] as const;
export type LateField = (typeof LATE_FIELDS)[number];
export type LatePart = 'cover' | LateField;

/** One request that a saved book still waits for. */
export type Debt = { bookId: string; failures: number } & (
  | { kind: 'cover'; urls: NonNullable<Edition['cover']> }
  | { kind: 'details'; url: string; fields: LatePart[] }
);

export const debtId = ({ bookId, kind }: Debt): string => `${bookId}:${kind}`;

/** A part is settled if it came before the save, or if the reader has set or cleared it. */
export function debtsFor(
  bookId: string,
  { cover, detailsUrl }: EditionLinks,
  settled: readonly LatePart[] = [],
): Debt[] {
  const debts: Debt[] = [];
  const fields = LATE_FIELDS.filter((key) => !settled.includes(key));
  if (cover && !settled.includes('cover')) {
    debts.push({ bookId, failures: 0, kind: 'cover', urls: cover });
  }
  if (detailsUrl && fields.length > 0) {
    debts.push({ bookId, failures: 0, kind: 'details', url: detailsUrl, fields });
  }
  return debts;
}

/** What comes late replaces what a card said, but not what a national library said. */
export function detailsBeside(card: Edition, late: Partial<BookFields>): Partial<BookFields> {
  return card.isCatalogued ? fieldsToFill({ ...BLANK_BOOK, ...card.fields }, late) : late;
}

/** Of the details that came, those that are owed and overwrite nothing. */
export function owedDetails(
  book: BookFields,
  details: Partial<BookFields>,
  owed: readonly string[],
): Partial<BookFields> {
  const offered = entriesOf(details).filter(([key, value]) => owed.includes(key) && value !== null);
  return fieldsToFill(book, Object.fromEntries(offered));
}

/** What has failed goes last, so that it cannot block the others. */
export function nextDebt(debts: readonly Debt[]): Debt | undefined {
  return debts.toSorted((a, b) => a.failures - b.failures)[0];
}
