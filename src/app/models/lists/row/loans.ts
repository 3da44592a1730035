import { BOOK_LIMITS, type Loan } from '#models/book/book';
import { loanParts, splitItems } from '../cells/own-notation';
import { readYesOrNo } from '../cells/words';
import type { Cell } from '../columns/sheet';
import { readAnyDay, readPastDay } from './dates';
import type { RowCells } from './row-cells';

interface LoanCells {
  direction: Loan['direction'];
  person: Cell;
  since?: Cell;
  due?: Cell;
  returnedAt?: Cell;
}

/** A loan must begin on some day. Where the list names none, the reader is told. */
function latestPossibleStart(row: RowCells, person: Cell, ends: (string | null)[]): string {
  row.lose('lists.loanUndated', person);
  const now = new Date().toISOString();
  return ends.reduce<string>((first, end) => (end && end < first ? end : first), now);
}

function readLoan(row: RowCells, cells: LoanCells): Loan | null {
  const person = row.fit(cells.person, cells.person.text, BOOK_LIMITS.author);
  if (!person) return null;
  const returnText = cells.returnedAt?.text ?? '';
  const isReturned = /\d\d/.test(returnText) ? undefined : readYesOrNo(returnText);
  const hasReturnDay = returnText !== '' && isReturned === undefined;
  const returnedAt = hasReturnDay ? readPastDay(row, cells.returnedAt) : null;
  // Without its last day, a loan that is over would pass for an open one.
  if ((isReturned || hasReturnDay) && !returnedAt) return row.lose('lists.loanOver', cells.person);
  const due = readAnyDay(row, cells.due);
  const since =
    readPastDay(row, cells.since) ?? latestPossibleStart(row, cells.person, [due, returnedAt]);
  const loan: Loan = { id: crypto.randomUUID(), direction: cells.direction, person, since };
  if (due) loan.due = due;
  if (returnedAt) loan.returnedAt = returnedAt;
  return loan;
}

function earlierLoans(row: RowCells, { column, text: all }: Cell): LoanCells[] {
  const cell = (text = ''): Cell => ({ column, text });
  return splitItems(all).flatMap((item) => {
    const parts = loanParts(item);
    if (!parts) return row.lose('lists.badCell', cell(item)) ?? [];
    return {
      direction: parts.direction,
      person: cell(parts.person),
      since: cell(parts.since),
      due: cell(parts.due),
      returnedAt: cell(parts.returnedAt),
    };
  });
}

/** If a row has both, its one return belongs to the borrowing, and its due day to the lending. */
function presentLoans(row: RowCells): LoanCells[] {
  const isName = ({ text }: Cell): boolean => row.sheet.isOwnExport || readYesOrNo(text) !== false;
  const [lender, borrower] = [row.all('borrowedFrom').find(isName), row.all('lentTo').find(isName)];
  if (!lender && !borrower) return [];
  const [[lentAt], [borrowedAt]] = [row.all('lentAt'), row.all('borrowedAt')];
  const [[due], [returnedAt]] = [row.all('dueAt'), row.all('returnedAt')];
  const loans: LoanCells[] = [];
  if (lender) {
    const own = { since: borrowedAt ?? lentAt, due: borrower ? undefined : due, returnedAt };
    loans.push({ direction: 'borrowed', person: lender, ...own });
  }
  if (borrower) {
    const own = { since: lentAt ?? borrowedAt, due, returnedAt: lender ? undefined : returnedAt };
    loans.push({ direction: 'lent', person: borrower, ...own });
  }
  return loans;
}

export function readLoans(row: RowCells): Loan[] {
  const earlier = row.all('loans').flatMap((cell) => earlierLoans(row, cell));
  const newestFirst = [...earlier, ...presentLoans(row)].reverse();
  const kept = row.capped(newestFirst, BOOK_LIMITS.loans, 'lists.tooManyLoans');
  return kept.reverse().flatMap((cells) => readLoan(row, cells) ?? []);
}
