import { Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { authorLine, type CatalogEntry } from '#models/catalog/catalog-entry';
import { BookCover } from '#shared/book/book-cover';
import { BookMarks } from './book-marks';

@Component({
  selector: 'app-book-tile',
  imports: [BookCover, BookMarks, RouterLink],
  template: `
    @let book = entry();
    <a [routerLink]="'/books/' + book.id">
      <span class="title">{{ book.title }}</span>
      <span class="cover">
        <app-book-cover
          [class.wished]="book.wishlist && !book.owned"
          [bookTitle]="book.title"
          [authors]="authorLine(book.authors)"
          [image]="book.coverId"
        />
        <app-book-marks [entry]="book" />
      </span>
    </a>
  `,
  styles: `
    a {
      display: flex;
      flex-direction: column-reverse;
      color: inherit;
      text-decoration: none;
    }
    a:active {
      opacity: 0.7;
    }
    .cover {
      position: relative;
    }
    app-book-cover {
      width: 100%;
      height: var(--cover-height);
    }
    .title {
      display: -webkit-box;
      margin-top: 15px;
      overflow: hidden;
      font: 500 0.875rem / 1.3 var(--serif);
      overflow-wrap: anywhere;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 2;
    }
  `,
})
export class BookTile {
  readonly entry = input.required<CatalogEntry>();

  protected readonly authorLine = authorLine;
}
