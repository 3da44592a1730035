import { Component, inject, input } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { of, startWith, switchMap } from 'rxjs';
import { BOUGHT, isOnlyWished } from '#models/book/book';
import { Books } from '#services/book/books';
import { Dialogs } from '#shared/dialogs/dialogs';

/** Names the books that already have an ISBN, and where they stand. It needs no connection. */
@Component({
  selector: 'app-own-copies',
  imports: [IonButton, RouterLink, TranslatePipe],
  template: `
    @for (book of copies(); track book.id) {
      <div class="callout" role="status">
        <p>
          {{ (isOnlyWished(book) ? 'copies.wished' : 'copies.owned') | translate }}
          <a [routerLink]="['/books', book.id]">{{ book.title }}</a>
          @if (book.shelfLocation) {
            <strong>{{ book.shelfLocation }}</strong>
          }
        </p>
        @if (isOnlyWished(book) && offersBuying()) {
          <ion-button fill="outline" (click)="bought(book.id)">{{
            'copies.bought' | translate
          }}</ion-button>
        }
      </div>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    .callout {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      justify-content: space-between;
      gap: 8px 16px;
      border-color: var(--accent);
    }
    a {
      display: block;
      align-content: center;
      min-height: 44px;
      color: var(--accent);
      font: 600 1.125rem / 1.25 var(--serif);
    }
  `,
})
export class OwnCopies {
  private readonly books = inject(Books);
  private readonly dialogs = inject(Dialogs);

  readonly isbn13 = input.required<string | null>();
  /** A form offers it on saving instead, so that what was typed is not lost. */
  readonly offersBuying = input(true);

  protected readonly isOnlyWished = isOnlyWished;
  protected readonly copies = toSignal(
    toObservable(this.isbn13).pipe(
      switchMap((isbn13) => (isbn13 ? this.books.watchIsbn(isbn13).pipe(startWith([])) : of([]))),
    ),
  );

  protected bought(id: string): void {
    void this.dialogs.attempt(this.books.update(id, { fields: BOUGHT }));
  }
}
