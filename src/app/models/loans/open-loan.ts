import type { BookFields, Loan } from '#models/book/book';
import { localDay } from '#models/book/reading-dates';
import type { Message } from '#models/text/message';

type Loans = Pick<BookFields, 'loans'>;
type Holder = Pick<Loan, 'direction' | 'person'>;

/** The latest one, since merging two libraries may leave a book with several. */
export function openLoan({ loans }: Loans): Loan | undefined {
  return loans?.findLast(({ returnedAt }) => !returnedAt);
}

/** A book is not late on the day that it is due. */
export function isOverdue({ due }: Pick<Loan, 'due'>, now: string): boolean {
  return due !== undefined && localDay(due) < localDay(now);
}

/** Who has the book, or whose it is. */
export function loanNote({ direction, person }: Holder): Message {
  return { key: direction === 'lent' ? 'loans.lentTo' : 'loans.borrowedFrom', params: { person } };
}

/** For the moment at which a book is finished. Null unless it is borrowed. */
export function returnReminder(book: Loans): Message | null {
  const loan = openLoan(book);
  if (loan?.direction !== 'borrowed') return null;
  return { key: 'loans.goesBack', params: { person: loan.person } };
}

/** For the question before a book is deleted. Null unless it is on loan. */
export function deletionWarning(book: Loans): Message | null {
  const loan = openLoan(book);
  if (!loan) return null;
  const key = loan.direction === 'lent' ? 'loans.stillLent' : 'loans.stillBorrowed';
  return { key, params: { person: loan.person } };
}
