import { Component, computed, ElementRef, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonHeader } from '@ionic/angular/ion-header';
import { TranslatePipe } from '@ngx-translate/core';
import { authorLine } from '#models/catalog/entry-values';
import { loanNote } from '#models/loans/open-loan';
import { byPerson, firstBooks } from '#models/loans/people';
import { LoanedBooks, type LoanedEntry } from '#services/loans/loaned-books';
import { Loans } from '#services/loans/loans';
import { Today } from '#services/loans/today';
import { BookCover } from '#shared/book/book-cover';
import { Dialogs } from '#shared/dialogs/dialogs';
import { LoanDays } from '#shared/loans/loan-days';
import { EmptyState } from '#shared/shell/empty-state';
import { TitleBar } from '#shared/shell/title-bar';
import { MessagePipe } from '#shared/tasks/message-pipe';

const BOOKS_AT_FIRST = 20;
const BOOKS_PER_STEP = 100;

@Component({
  selector: 'app-loans-page',
  imports: [
    BookCover,
    EmptyState,
    IonButton,
    IonContent,
    IonHeader,
    LoanDays,
    MessagePipe,
    RouterLink,
    TitleBar,
    TranslatePipe,
  ],
  templateUrl: './loans-page.html',
  styleUrl: './loans-page.scss',
})
export class LoansPage {
  private readonly loans = inject(Loans);
  private readonly dialogs = inject(Dialogs);
  private readonly now = inject(Today).now;
  private readonly page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  protected readonly loaned = inject(LoanedBooks);

  protected readonly authorLine = authorLine;
  protected readonly loanNote = loanNote;
  protected readonly limit = signal(BOOKS_AT_FIRST);
  private readonly everyone = computed(() => byPerson(this.loaned.open(), this.now()));
  protected readonly people = computed(() => firstBooks(this.everyone(), this.limit()));

  protected showMore(): void {
    this.limit.update((limit) => limit + BOOKS_PER_STEP);
  }

  protected async end(book: LoanedEntry, link: HTMLElement): Promise<void> {
    // The row is about to go, and the focus with it.
    const links = [...this.page.querySelectorAll<HTMLElement>('li a')];
    const neighbour = links[links.indexOf(link) + 1] ?? links[links.indexOf(link) - 1];
    if (await this.dialogs.attempt(this.loans.end(book, book.loan))) {
      (neighbour ?? this.page.querySelector('h1'))?.focus({ preventScroll: true });
    }
  }
}
