import { Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import { authorLine, type CatalogEntry } from '../../models/catalog/catalog-entry';
import { BookCover } from '../../shared/book-cover';
import { Stars } from '../../shared/stars';
import { StatusBadge } from '../../shared/status-badge';

@Component({
  selector: 'app-book-row',
  imports: [BookCover, RouterLink, Stars, StatusBadge, TranslatePipe],
  template: `
    @let book = entry();
    <a [routerLink]="'/books/' + book.id">
      <app-book-cover [bookTitle]="book.title" [image]="book.coverId" />
      <span class="title line">{{ book.title }}</span>
      <span class="hint line">{{ authorLine(book.authors) }}</span>
      <span class="facts">
        <app-status-badge [status]="book.status" />
        <app-stars
          role="img"
          [class.unrated]="book.rating === null"
          [rating]="book.rating"
          [attr.aria-label]="'book.stars' | translate: { count: book.rating }"
        />
        <span class="shelf line">{{
          book.shelfLocation ?? (book.wishlist ? ('book.wishlist' | translate) : '')
        }}</span>
      </span>
    </a>
  `,
  styleUrl: './book-row.scss',
})
export class BookRow {
  readonly entry = input.required<CatalogEntry>();

  protected readonly authorLine = authorLine;
}
