import type { BookFields, Loan } from '#models/book/book';
import type { Message } from '#models/text/message';
import { clip } from '#models/text/text';
import type { LoanTerms } from './loan-terms';
import { openLoan } from './open-loan';

/** All of a book that a loan can touch. It keeps its shelf. */
export type LoanPart = Pick<BookFields, 'loans' | 'owned'>;

/** Null if the book is left as it is. */
export type LoanChange = (book: LoanPart) => LoanPart | null;

const LONGEST_TITLE = 60;

function ownedUnder({ direction }: LoanTerms, owned: boolean): boolean {
  return direction === 'borrowed' ? false : owned;
}

/** A book that is on loan already is left alone. */
export function beginning(terms: LoanTerms): LoanChange {
  return (book) => {
    if (openLoan(book)) return null;
    const loans = [...(book.loans ?? []), { id: crypto.randomUUID(), ...terms }];
    return { loans, owned: ownedUnder(terms, book.owned) };
  };
}

export function correcting(id: string, terms: LoanTerms): LoanChange {
  return ({ loans = [], owned }) => {
    const old = loans.find((loan) => loan.id === id);
    if (!old) return null;
    // A book that turns out to be lent, not borrowed, is the reader's own after all.
    const isOwned = owned || old.direction !== terms.direction;
    return {
      loans: loans.map((loan) => (loan === old ? { ...old, due: undefined, ...terms } : loan)),
      owned: ownedUnder(terms, isOwned),
    };
  };
}

export function returning(id: string, returnedAt: string): LoanChange {
  return ({ loans = [], owned }) => {
    const open = loans.find((loan) => loan.id === id && !loan.returnedAt);
    if (!open) return null;
    return { loans: loans.map((loan) => (loan === open ? { ...loan, returnedAt } : loan)), owned };
  };
}

export const erasingHistory: LoanChange = ({ loans = [], owned }) => {
  const open = loans.filter(({ returnedAt }) => !returnedAt);
  return open.length < loans.length ? { loans: open, owned } : null;
};

/** Takes a change back. A loan that was added in another window since then stays. */
export function undone(before: LoanPart, after: LoanPart, now: LoanPart): LoanPart {
  const known = new Set([before, after].flatMap(({ loans = [] }) => loans.map(({ id }) => id)));
  const added = (now.loans ?? []).filter(({ id }) => !known.has(id));
  return {
    loans: [...(before.loans ?? []), ...added],
    owned: before.owned === after.owned ? now.owned : before.owned,
  };
}

/** Says where a book belongs once it is back. */
export function returnNote(
  { title, shelfLocation: shelf }: Pick<BookFields, 'title' | 'shelfLocation'>,
  { direction, person }: Pick<Loan, 'direction' | 'person'>,
): Message {
  const params = { title: clip(title, LONGEST_TITLE), person };
  if (direction === 'borrowed') return { key: 'loans.givenBack', params };
  if (!shelf) return { key: 'loans.back', params };
  return { key: 'loans.backOnShelf', params: { ...params, shelf } };
}
