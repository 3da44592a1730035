import { Component, inject, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { Loan } from '#models/book/book';
import { isOverdue } from '#models/loans/open-loan';
import { Today } from '#services/loans/today';
import { Language } from '#services/settings/language';

/** Since when a book is on loan, and when it is due. */
@Component({
  selector: 'app-loan-days',
  imports: [TranslatePipe],
  template: `
    <span>{{ 'loans.since' | translate: { day: language.day(loan().since) } }}</span>
    @if (loan().due; as due) {
      @if (isOverdue(loan(), now())) {
        <strong class="error">{{ 'loans.wasDue' | translate: { day: language.day(due) } }}</strong>
      } @else {
        <span>{{ 'loans.due' | translate: { day: language.day(due) } }}</span>
      }
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      column-gap: 14px;
    }
  `,
  host: { class: 'hint' },
})
export class LoanDays {
  readonly loan = input.required<Pick<Loan, 'since' | 'due'>>();

  protected readonly language = inject(Language);
  protected readonly now = inject(Today).now;
  protected readonly isOverdue = isOverdue;
}
