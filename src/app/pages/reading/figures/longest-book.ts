import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import { authorLine } from '#models/catalog/entry-values';
import { sumsOf } from '#models/reading/year/sums';
import { BookCover } from '#shared/book/book-cover';
import { Almanac } from '../almanac';
import { Wording } from '../wording';

@Component({
  selector: 'app-longest-book',
  imports: [BookCover, RouterLink, TranslatePipe],
  template: `
    @if (longest(); as book) {
      <h2>{{ 'year.longest' | translate }}</h2>
      <a [routerLink]="['/books', book.id]">
        <app-book-cover [bookTitle]="book.title" [authors]="book.by" [image]="book.coverId" />
        <div>
          <p class="title">{{ book.title }}</p>
          <p class="hint">{{ book.by }}</p>
          <p class="length">{{ book.length }}</p>
        </div>
      </a>
    }
  `,
  styleUrl: './longest-book.scss',
})
export class LongestBook {
  private readonly almanac = inject(Almanac);
  private readonly wording = inject(Wording);

  protected readonly longest = computed(() => {
    const book = this.almanac.longest();
    if (!book) return null;
    const length = this.wording.amountsOf(sumsOf([{ book, time: '' }])).at(-1);
    return { ...book, by: authorLine(book.authors), length };
  });
}
