import { Component, computed, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { claimAbout, type Holding } from '#models/authors/own/claims';
import { fullTitle } from '#models/authors/same-book/title-parts';
import { type Book, type Format, isOnlyWished, type Loan } from '#models/book/book';
import { loanNote, openLoan } from '#models/loans/open-loan';
import { MessagePipe } from '#shared/tasks/message-pipe';

/** A book has all its loans, and a catalog entry the open one. */
type Named = Holding &
  Pick<Book, 'id' | 'title' | 'subtitle' | 'shelfLocation' | 'loans'> & {
    format?: Format | null;
    loan?: Loan | null;
  };

/** Names a book of the library that is the one in question, or may be, and where it stands. */
@Component({
  selector: 'app-own-book',
  imports: [IonButton, MessagePipe, RouterLink, TranslatePipe],
  template: `
    <p>
      {{ claimAbout(book(), isDoubt() ? 'doubt' : 'copy') | translate }}
      <a [routerLink]="['/books', book().id]">{{ fullTitle(book()) }}</a>
      @if (book().format; as format) {
        {{ 'formats.' + format | translate }}{{ book().shelfLocation ? ' · ' : '' }}
      }
      @if (book().shelfLocation; as shelf) {
        <strong>{{ shelf }}</strong>
      }
      @if (loan(); as loan) {
        <strong class="loan">{{ loanNote(loan) | message }}</strong>
      }
    </p>
    @if (offersBuying() && isOnlyWished(book())) {
      <ion-button fill="outline" (click)="bought.emit()">{{
        'copies.bought' | translate
      }}</ion-button>
    }
  `,
  styles: `
    :host(.callout) {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      justify-content: space-between;
      gap: 8px 16px;
      border-color: var(--accent);
    }
    .loan {
      display: block;
    }
    a {
      display: block;
      align-content: center;
      min-height: 44px;
      color: var(--accent);
      font: 600 1.125rem / 1.25 var(--serif);
    }
  `,
  host: { class: 'callout', role: 'status' },
})
export class OwnBook {
  readonly book = input.required<Named>();
  readonly isDoubt = input(false);
  readonly offersBuying = input(false);
  readonly bought = output();

  protected readonly loan = computed(() => this.book().loan ?? openLoan(this.book()));
  protected readonly loanNote = loanNote;
  protected readonly claimAbout = claimAbout;
  protected readonly fullTitle = fullTitle;
  protected readonly isOnlyWished = isOnlyWished;
}
