import { Component, inject, input, output } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { of, startWith, switchMap } from 'rxjs';
import type { Book } from '#models/book/book';
import { Books } from '#services/book/books';
import { OwnBook } from './own-book';

/** Names the books that have an ISBN, offline too. Its content shows once none is known to. */
@Component({
  selector: 'app-own-copies',
  imports: [OwnBook],
  template: `
    @for (book of copies(); track book.id) {
      <app-own-book [book]="book" [offersBuying]="offersBuying()" (bought)="bought.emit(book)" />
    }
    @if (copies()?.length === 0) {
      <ng-content />
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class OwnCopies {
  private readonly books = inject(Books);

  readonly isbn13 = input.required<string | null>();
  /** A form offers it on saving instead, so that what was typed is not lost. */
  readonly offersBuying = input(true);
  readonly bought = output<Book>();

  /** Null with no ISBN, and until the library has answered. */
  protected readonly copies = toSignal(
    toObservable(this.isbn13).pipe(
      switchMap((isbn13) =>
        isbn13 ? this.books.watchIsbn(isbn13).pipe(startWith(null)) : of(null),
      ),
    ),
  );
}
