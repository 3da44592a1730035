import {
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  linkedSignal,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { type Loan, LOAN_DIRECTIONS } from '#models/book/book';
import { localDay } from '#models/book/reading-dates';
import { type LoanTerms, termErrors, type TermErrors } from '#models/loans/loan-terms';
import { suggestedPeople } from '#models/loans/people';
import { LoanedBooks } from '#services/loans/loaned-books';
import { Loans } from '#services/loans/loans';
import { Field } from '#shared/controls/field';
import { Modal } from '#shared/dialogs/modal';
import { Outcome } from '#shared/tasks/outcome';
import { Task } from '#shared/tasks/task';

const WORDS = {
  lent: { choice: 'loans.iLend', person: 'loans.lendTo', action: 'loans.lend' },
  borrowed: { choice: 'loans.iBorrow', person: 'loans.borrowFrom', action: 'loans.borrow' },
};

/** Stands in for a day that is only half typed, so that the rule refuses it. */
const UNFINISHED = 'unfinished';

/** Lends or borrows books, or corrects the loan of one. */
@Component({
  selector: 'app-loan-dialog',
  imports: [Field, IonButton, Modal, Outcome, TranslatePipe],
  templateUrl: './loan-dialog.html',
  styleUrl: './loan-dialog.scss',
})
export class LoanDialog {
  readonly ids = input.required<readonly string[]>();
  /** The book's title, or how many are selected. */
  readonly heading = input.required<string>();
  readonly direction = input<Loan['direction']>('lent');
  /** The loan to correct. */
  readonly loan = input<Loan>();
  readonly closed = output();

  private readonly loans = inject(Loans);
  private readonly people = inject(LoanedBooks).people;
  private readonly modal = viewChild.required(Modal);
  private readonly dueInput = viewChild.required<ElementRef<HTMLInputElement>>('dueInput');

  protected readonly directions = LOAN_DIRECTIONS;
  protected readonly words = WORDS;
  protected readonly today = localDay(new Date().toISOString());
  protected readonly task = new Task();
  protected readonly isBusy = signal(false);
  protected readonly errors = signal<TermErrors>({});
  protected readonly start = computed((): LoanTerms => {
    const loan = this.loan();
    if (!loan) return { direction: this.direction(), person: '', since: this.today };
    const { direction, person, since, due } = loan;
    return { direction, person, since: localDay(since), due: due && localDay(due) };
  });
  protected readonly terms = linkedSignal(this.start);
  protected readonly suggestions = computed(() =>
    suggestedPeople(this.people(), this.terms().person),
  );

  protected type(part: Partial<LoanTerms>): void {
    this.terms.update((terms) => ({ ...terms, ...part }));
    this.errors.set({});
  }

  protected save(): Promise<void> {
    const { value, validity } = this.dueInput().nativeElement;
    const terms = { ...this.terms(), due: validity.badInput ? UNFINISHED : value || undefined };
    this.errors.set(termErrors(terms, new Date().toISOString()));
    return this.task.run(async () => {
      if (Object.keys(this.errors()).length > 0) return;
      this.isBusy.set(true);
      await this.write(terms).finally(() => this.isBusy.set(false));
      this.modal().dialog.close();
    });
  }

  private write(terms: LoanTerms): Promise<void> {
    const [loan, [bookId]] = [this.loan(), this.ids()];
    if (loan && bookId) return this.loans.correct(bookId, loan.id, terms);
    return this.loans.begin(this.ids(), terms);
  }
}
