import { Component, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import { isOnlyWished } from '#models/book/book';
import { authorLine, type CatalogEntry } from '#models/catalog/catalog-entry';
import { BookCover } from '#shared/book/book-cover';
import { StatusBadge } from '#shared/book/status-badge';

/** A place on a series' shelf, with its number on the board: a link to the book, or a gap. */
@Component({
  selector: 'app-volume-card',
  imports: [BookCover, RouterLink, StatusBadge, TranslatePipe],
  template: `
    @if (book(); as book) {
      <a class="place" [routerLink]="['/books', book.id]">
        <span class="stand">
          <app-book-cover
            [class.wished]="isOnlyWished(book)"
            [bookTitle]="book.title"
            [authors]="authorLine(book.authors)"
            [image]="book.coverId"
          />
          <span class="number">{{ label() }}</span> </span
        >&ngsp; <span class="title">{{ book.title }}</span>&ngsp;
        <span class="marks">
          @if (book.owned) {
            <span class="mark">{{ 'book.owned' | translate }}</span>&ngsp;
          }
          @if (book.wishlist) {
            <span class="mark wish">{{ 'book.wishlist' | translate }}</span>&ngsp;
          }
          @if (book.status !== 'unread') {
            <app-status-badge [status]="book.status" />
          }
        </span>
      </a>
    } @else {
      <button type="button" class="place" [disabled]="isLongGap()" (click)="wished.emit()">
        <span class="stand">
          <span class="number">{{ label() }}</span>&ngsp;
          <span class="gap">{{ 'series.missing' | translate }}</span> </span
        >&ngsp;
        @if (!isLongGap()) {
          <span class="title action">{{ 'author.addToWishlist' | translate }}</span>
        }
      </button>
    }
  `,
  styleUrl: './volume-card.scss',
})
export class VolumeCard {
  readonly label = input.required<string>();
  readonly book = input.required<CatalogEntry | null>();
  /** It stands for many volumes, so there is no one book to wish for. */
  readonly isLongGap = input(false);
  readonly wished = output();

  protected readonly authorLine = authorLine;
  protected readonly isOnlyWished = isOnlyWished;
}
