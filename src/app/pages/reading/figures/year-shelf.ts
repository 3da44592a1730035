import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslatePipe } from '@ngx-translate/core';
import { authorLine } from '#models/catalog/entry-values';
import { BookCover } from '#shared/book/book-cover';
import { Almanac } from '../almanac';

/** The Library shows the rest. */
const MAX_COVERS = 120;

@Component({
  selector: 'app-year-shelf',
  imports: [BookCover, IonButton, RouterLink, TranslatePipe],
  template: `
    <h2>{{ 'year.shelf' | translate }}</h2>
    <ul>
      @for (book of shown(); track book.id) {
        <li>
          <a [routerLink]="['/books', book.id]" [attr.aria-label]="book.title">
            <app-book-cover
              [bookTitle]="book.title"
              [authors]="authorLine(book.authors)"
              [image]="book.coverId"
            />
          </a>
        </li>
      }
    </ul>
    @if (almanac.books().length > shown().length) {
      <ion-button fill="outline" expand="block" (click)="almanac.open(almanac.finishes())">{{
        'year.allBooks' | translate: { count: almanac.books().length }
      }}</ion-button>
    }
  `,
  styleUrl: './year-shelf.scss',
})
export class YearShelf {
  protected readonly almanac = inject(Almanac);
  protected readonly authorLine = authorLine;
  protected readonly shown = computed(() => this.almanac.books().slice(0, MAX_COVERS));
}
