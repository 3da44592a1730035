import { inject, Injectable } from '@angular/core';
import type { Book, Loan } from '#models/book/book';
import { Problem } from '#models/failures/problem';
import {
  beginning,
  correcting,
  erasingHistory,
  type LoanChange,
  type LoanPart,
  returning,
  returnNote,
  undone,
} from '#models/loans/loan-changes';
import type { LoanTerms } from '#models/loans/loan-terms';
import type { Message } from '#models/text/message';
import { changeBooks } from '#services/book/book-writes';
import { checkLibrary, Undo } from '#services/book/undo';
import { Database } from '#services/storage/database';

type Changed = Map<string, [before: LoanPart, after: LoanPart]>;

/** Writes loans. Each change is one transaction, and can be undone. */
@Injectable({ providedIn: 'root' })
export class Loans {
  private readonly database = inject(Database);
  private readonly undo = inject(Undo);

  /** Throws if all of the books are on loan already. */
  async begin(ids: readonly string[], terms: LoanTerms): Promise<void> {
    const key = terms.direction === 'lent' ? 'loans.lentMany' : 'loans.borrowedMany';
    const begun = await this.apply(ids, beginning(terms), (count) => {
      const done = { key, params: { count, person: terms.person.trim() } };
      const skipped = ids.length - count;
      return skipped > 0 ? { key: 'loans.someSkipped', params: { done, count: skipped } } : done;
    });
    if (begun === 0) throw new Problem('loans.allSkipped', { count: ids.length });
  }

  async correct(bookId: string, loanId: string, terms: LoanTerms): Promise<void> {
    await this.apply([bookId], correcting(loanId, terms), () => ({ key: 'loans.changed' }));
  }

  async end(book: Pick<Book, 'id' | 'title' | 'shelfLocation'>, loan: Loan): Promise<void> {
    const change = returning(loan.id, new Date().toISOString());
    await this.apply([book.id], change, () => returnNote(book, loan));
  }

  async eraseHistory(bookId: string): Promise<void> {
    await this.apply([bookId], erasingHistory, () => ({ key: 'loans.erased' }));
  }

  /** Gives the number of books that changed. */
  private async apply(
    ids: readonly string[],
    change: LoanChange,
    describe: (count: number) => Message,
  ): Promise<number> {
    const changed: Changed = new Map();
    const then = await this.database.write(async (db, info) => {
      await changeBooks(db, info, ids, (book) => {
        const after = change(book);
        if (after) changed.set(book.id, [{ loans: book.loans, owned: book.owned }, after]);
        return after && Object.assign({}, book, after);
      });
      return info;
    });
    const takeBack = (): Promise<void> =>
      this.database.write(async (db, info) => {
        checkLibrary(info, then);
        await changeBooks(db, info, [...changed.keys()], (book) => {
          const states = changed.get(book.id);
          return states ? Object.assign({}, book, undone(...states, book)) : null;
        });
      });
    if (changed.size > 0) this.undo.offer({ message: describe(changed.size), takeBack });
    return changed.size;
  }
}
