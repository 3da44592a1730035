import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { fullTitle } from '#models/authors/same-book/title-parts';
import { isOnlyWished } from '#models/book/book';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { authorLine } from '#models/catalog/entry-values';
import { Language } from '#services/settings/language';
import { BookCover } from '#shared/book/book-cover';

/** One of a pair, with what tells two copies apart at a glance. */
@Component({
  selector: 'app-paired-book',
  imports: [BookCover, RouterLink],
  template: `
    <a [routerLink]="['/books', book().id]">
      <app-book-cover [bookTitle]="book().title" [image]="book().coverId" />
      <div>
        <p class="title">{{ fullTitle(book()) }}</p>
        <p>{{ authorLine(book().authors) }}</p>
        <p class="hint">{{ facts() }}</p>
      </div>
    </a>
  `,
  styles: `
    a {
      display: grid;
      grid-template-columns: 52px minmax(0, 1fr);
      align-items: start;
      gap: 12px;
      color: inherit;
      font-size: 0.9375rem;
      text-decoration: none;
    }
    a:active {
      background: var(--wash);
    }
    .title {
      font: 600 1.0625rem / 1.25 var(--serif);
    }
  `,
})
export class PairedBook {
  private readonly language = inject(Language);

  readonly book = input.required<CatalogEntry>();

  protected readonly fullTitle = fullTitle;
  protected readonly authorLine = authorLine;
  protected readonly facts = computed(() => {
    const { format, publisher, year, shelfLocation } = this.book();
    const wish = isOnlyWished(this.book()) && this.language.text('book.wishlist');
    const medium = format && this.language.text(`formats.${format}`);
    return [wish, medium, publisher, year, shelfLocation].filter(Boolean).join(' · ');
  });
}
