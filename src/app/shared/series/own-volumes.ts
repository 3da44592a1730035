import { Component, computed, inject, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { Book } from '#models/book/book';
import { numberRuns } from '#models/series/places';
import { isOwned } from '#models/series/standing';
import { LibrarySeries } from '#services/series/library-series';
import { Language } from '#services/settings/language';

/** For a book in a shop: the volumes of its series that the reader owns. */
@Component({
  selector: 'app-own-volumes',
  imports: [TranslatePipe],
  template: `
    @for (line of lines(); track $index) {
      <strong>{{ line.key | translate: line }}</strong>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    strong {
      display: block;
      margin-top: 4px;
      color: var(--accent);
      font-size: 0.8125rem;
    }
  `,
})
export class OwnVolumes {
  private readonly library = inject(LibrarySeries);
  private readonly locale = inject(Language).locale;

  readonly book = input.required<Pick<Book, 'authors' | 'series'>>();

  protected readonly lines = computed(() => {
    const { authors, series = [] } = this.book();
    return series.flatMap(({ name }) => {
      const owned = this.library.by(name, authors)?.places.filter(isOwned) ?? [];
      if (owned.length === 0) return [];
      const numbers = new Intl.ListFormat(this.locale()).format(numberRuns(owned));
      const numbered = series.length > 1 ? 'series.ownedOfNamed' : 'series.owned';
      return { key: numbers ? numbered : 'series.ownedCount', name, numbers, count: owned.length };
    });
  });
}
