import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import type { Book } from '#models/book/book';
import { neighboursOf } from '#models/series/places';
import { placeLine } from '#models/series/series-number';
import { bookAt } from '#models/series/standing';
import { LibrarySeries } from '#services/series/library-series';

/** A book's series, each with the reader's volumes before and after it. */
@Component({
  selector: 'app-book-series',
  imports: [RouterLink, TranslatePipe],
  template: `
    @for (one of series(); track $index) {
      <nav [attr.aria-label]="one.line">
        <a class="name" [routerLink]="['/books', book().id, 'series', $index]">{{ one.line }}</a>
        @for (side of one.sides; track side.rel) {
          <a class="side" [rel]="side.rel" [routerLink]="['/books', side.book.id]">
            <span class="hint">{{ side.text | translate: { number: side.label } }}</span>&ngsp;
            <span class="title">{{ side.book.title }}</span>
          </a>
        }
      </nav>
    }
  `,
  styleUrl: './book-series.scss',
})
export class BookSeries {
  private readonly library = inject(LibrarySeries);

  readonly book = input.required<Pick<Book, 'id' | 'series'>>();

  protected readonly series = computed(() => {
    const { id, series = [] } = this.book();
    return series.map((place) => {
      const places = this.library.withBook(place.name, id)?.places ?? [];
      const { before, after } = neighboursOf(places, id);
      const sides = [
        { rel: 'prev', text: 'series.before', at: before },
        { rel: 'next', text: 'series.after', at: after },
      ].flatMap(({ rel, text, at }) => {
        const book = at && bookAt(at);
        return book ? { rel, text, book, label: at.label } : [];
      });
      return { line: placeLine(place), sides };
    });
  });
}
