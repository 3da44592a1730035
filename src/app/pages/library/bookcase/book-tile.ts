import { Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { authorLine } from '#models/catalog/entry-values';
import { BookCover } from '#shared/book/book-cover';
import { BookMarks } from './book-marks';
import { LoanLine } from './loan-line';

@Component({
  selector: 'app-book-tile',
  imports: [BookCover, BookMarks, LoanLine, RouterLink],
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
        @if (book.loan; as loan) {
          <app-loan-line [loan]="loan" />
        }
        @if (book.series[0]?.number; as number) {
          <span class="number">#{{ number }}</span>
        }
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
    /* The label on a library book's spine. */
    .number {
      position: absolute;
      bottom: 3px;
      left: -3px;
      max-width: 72%;
      padding: 0 5px;
      overflow: clip;
      border: 1px solid var(--accent);
      border-radius: 3px;
      background: var(--leaf);
      font: 600 min(0.8125rem, 18px) / 1.3 var(--serif);
      text-overflow: ellipsis;
      white-space: nowrap;
    }
    /* A paper band around the book, above the slips at its foot. */
    app-loan-line {
      position: absolute;
      inset: auto -2px calc(6% + 34px);
      padding: 1px 5px;
      overflow: clip;
      border: 1px solid var(--accent);
      border-radius: 1px;
      background: var(--leaf);
      font: 600 min(0.75rem, 16px) / 1.4 var(--serif);
      text-align: center;
      text-overflow: ellipsis;
      white-space: nowrap;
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
