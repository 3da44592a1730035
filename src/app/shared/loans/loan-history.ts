import { Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Loan } from '#models/book/book';
import { loanNote } from '#models/loans/open-loan';
import { Language } from '#services/settings/language';
import { MessagePipe } from '#shared/tasks/message-pipe';

/** A book's returned loans under a fold, the latest first. */
@Component({
  selector: 'app-loan-history',
  imports: [IonButton, MessagePipe, TranslatePipe],
  template: `
    <details>
      <summary>{{ 'loans.earlier' | translate: { count: loans().length } }}</summary>
      <ul>
        @for (line of lines(); track line.id) {
          <li>
            <p>{{ line.note | message }}</p>
            <p class="hint">{{ line.period }}</p>
          </li>
        }
      </ul>
      <ion-button fill="outline" (click)="erase.emit()">{{ 'loans.erase' | translate }}</ion-button>
    </details>
  `,
  styles: `
    summary {
      padding-block: 12px;
      color: var(--accent);
      cursor: pointer;
    }
    summary:active {
      background: var(--wash);
    }
    ul {
      margin: 0 0 12px;
      padding: 0;
      list-style: none;
      overflow-wrap: anywhere;
    }
    li {
      padding-block: 8px;
      border-bottom: 1px solid var(--rule);
    }
  `,
})
export class LoanHistory {
  readonly loans = input.required<Loan[]>();
  readonly erase = output();

  private readonly locale = inject(Language).locale;

  protected readonly lines = computed(() => {
    const days = new Intl.DateTimeFormat(this.locale(), { dateStyle: 'long' });
    return this.loans()
      .toReversed()
      .map((loan) => ({
        id: loan.id,
        note: loanNote(loan),
        period: days.formatRange(new Date(loan.since), new Date(loan.returnedAt ?? loan.since)),
      }));
  });
}
