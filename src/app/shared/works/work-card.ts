import { Component, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import { fullTitle } from '#models/authors/same-book/title-parts';
import type { Work } from '#models/authors/work';
import { isOnlyWished } from '#models/book/book';
import { authorLine, type CatalogEntry } from '#models/catalog/catalog-entry';
import { BookCover } from '#shared/book/book-cover';
import { WorkCover } from './work-cover';

/** A link to the reader's book, else a button for the work's preview. With both, it is marked. */
@Component({
  selector: 'app-work-card',
  imports: [BookCover, RouterLink, TranslatePipe, WorkCover],
  template: `
    @if (book(); as book) {
      <a [routerLink]="['/books', book.id]">
        <span class="stand">
          <app-book-cover
            [bookTitle]="book.title"
            [authors]="authorLine(book.authors)"
            [image]="book.coverId"
          />
        </span>
        <span class="title">{{ fullTitle(work()?.fields ?? book) }}</span>
        @if (isOnlyWished(book)) {
          <span class="mark">{{ 'author.onWishlist' | translate }}</span>
        } @else if (work()) {
          <span class="mark">{{ 'author.inLibrary' | translate }}</span>
        }
      </a>
    } @else if (work(); as work) {
      <button type="button" aria-haspopup="dialog" (click)="picked.emit()">
        <app-work-cover class="stand" [work]="work" [mayFetch]="mayFetch()" />
        <span class="title">{{ fullTitle(work.fields) }}</span>
        @if (doubt(); as doubt) {
          <span class="mark doubt">{{
            (isOnlyWished(doubt) ? 'author.perhapsOnWishlist' : 'author.perhapsInLibrary')
              | translate
          }}</span>
        }
      </button>
    }
  `,
  styleUrl: './work-card.scss',
})
export class WorkCard {
  readonly work = input<Work | null>(null);
  readonly book = input<CatalogEntry | null>(null);
  /** A book that may be this work. */
  readonly doubt = input<CatalogEntry | null>(null);
  readonly mayFetch = input(true);
  readonly picked = output();

  protected readonly authorLine = authorLine;
  protected readonly fullTitle = fullTitle;
  protected readonly isOnlyWished = isOnlyWished;
}
