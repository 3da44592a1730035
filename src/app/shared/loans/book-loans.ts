import { Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import type { Book, Loan } from '#models/book/book';
import { loanNote, returnReminder } from '#models/loans/open-loan';
import { Loans } from '#services/loans/loans';
import { Dialogs } from '#shared/dialogs/dialogs';
import { MessagePipe } from '#shared/tasks/message-pipe';
import { LoanDays } from './loan-days';
import { LoanDialog } from './loan-dialog';
import { LoanHistory } from './loan-history';

/** On a book's page: who has it or the way to lend it, and its earlier loans. */
@Component({
  selector: 'app-book-loans',
  imports: [IonButton, LoanDays, LoanDialog, LoanHistory, MessagePipe, TranslatePipe],
  template: `
    @for (loan of open(); track loan.id) {
      <div class="slip">
        <h2>{{ loanNote(loan) | message }}</h2>
        <app-loan-days [loan]="loan" />
        @if (loan.direction === 'borrowed' && reminder(); as message) {
          <p role="status">{{ message | message }}</p>
        }
        <div class="actions">
          <ion-button (click)="end(loan)">{{ 'loans.returned' | translate }}</ion-button>
          <ion-button fill="clear" (click)="asking.set({ loan })">{{
            'loans.change' | translate
          }}</ion-button>
        </div>
      </div>
    } @empty {
      <div class="actions">
        <ion-button fill="outline" (click)="asking.set({})">{{
          (book().owned ? 'loans.lend' : 'loans.borrow') | translate
        }}</ion-button>
      </div>
    }
    @if (earlier().length > 0) {
      <app-loan-history [loans]="earlier()" (erase)="erase()" />
    }
    @if (asking(); as asked) {
      <app-loan-dialog
        [ids]="[book().id]"
        [heading]="book().title"
        [direction]="book().owned ? 'lent' : 'borrowed'"
        [loan]="asked.loan"
        (closed)="asking.set(null)"
      />
    }
  `,
  styleUrl: './book-loans.scss',
})
export class BookLoans {
  readonly book = input.required<Book>();

  private readonly loans = inject(Loans);
  private readonly dialogs = inject(Dialogs);
  private readonly all = computed(() => this.book().loans ?? []);

  protected readonly loanNote = loanNote;
  protected readonly asking = signal<{ loan?: Loan } | null>(null);
  protected readonly open = computed(() => this.all().filter(({ returnedAt }) => !returnedAt));
  protected readonly earlier = computed(() => this.all().filter(({ returnedAt }) => returnedAt));
  protected readonly reminder = computed(() =>
    this.book().readingStatus === 'read' ? returnReminder(this.book()) : null,
  );

  protected end(loan: Loan): void {
    void this.dialogs.attempt(this.loans.end(this.book(), loan));
  }

  protected erase(): void {
    void this.dialogs.attempt(this.loans.eraseHistory(this.book().id));
  }
}
