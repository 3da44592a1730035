import { Component, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { Loan } from '#models/book/book';

/** Who has the book, or whose it is. */
@Component({
  selector: 'app-loan-line',
  imports: [TranslatePipe],
  template: `{{
    (loan().direction === 'lent' ? 'library.lentTo' : 'library.borrowedFrom') | translate: loan()
  }}`,
})
export class LoanLine {
  readonly loan = input.required<Loan>();
}
