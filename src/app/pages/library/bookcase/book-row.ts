import { Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { authorLine } from '#models/catalog/entry-values';
import { BookCover } from '#shared/book/book-cover';
import { Stars } from '#shared/rating/stars';
import { StatusBadge } from '#shared/book/status-badge';
import { BookMarks } from './book-marks';
import { LoanLine } from './loan-line';

@Component({
  selector: 'app-book-row',
  imports: [BookCover, BookMarks, LoanLine, RouterLink, Stars, StatusBadge, TranslatePipe],
  template: `
    @let book = entry();
    <a [routerLink]="'/books/' + book.id">
      <span class="parts first">
        <span class="title line">{{ book.title }}</span>
        @if (book.series[0]; as place) {
          <span class="hint line series">{{ place.name }}</span>
          <span class="hint line number">{{ place.number && ' #' + place.number }}</span>
        }
      </span>
      <span class="hint parts">
        <span class="line">{{ authorLine(book.authors) }}</span>
        <span class="line imprint">{{ imprint() }}</span>
      </span>
      <span class="facts">
        <app-status-badge [status]="book.status" />
        <app-stars
          role="img"
          [class.unrated]="book.rating === null"
          [rating]="book.rating"
          [attr.aria-label]="'book.stars' | translate: { count: book.rating }"
        />
        <span class="shelf parts">
          @if (book.loan; as loan) {
            <app-loan-line class="line" [loan]="loan" />
          } @else {
            <span class="line">{{ shelf()[0] }}</span>
            <span class="line last-word">{{ shelf()[1] }}</span>
          }
        </span>
      </span>
      <span class="cover">
        <app-book-cover
          [class.wished]="book.wishlist && !book.owned"
          [bookTitle]="book.title"
          [image]="book.coverId"
        />
        <app-book-marks [entry]="book" />
      </span>
    </a>
  `,
  styleUrl: './book-row.scss',
})
export class BookRow {
  readonly entry = input.required<CatalogEntry>();

  protected readonly authorLine = authorLine;
  protected readonly imprint = computed(() =>
    [this.entry().year, this.entry().publisher].filter(Boolean).join(' '),
  );
  /** A shelf's name usually ends in its number, so a narrow row cuts what comes before. */
  protected readonly shelf = computed(() => (this.entry().shelfLocation ?? '').split(/(?= \S+$)/));
}
