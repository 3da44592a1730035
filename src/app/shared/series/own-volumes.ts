import { Component, computed, inject, input } from '@angular/core';
import type { Book } from '#models/book/book';
import { numberRuns } from '#models/series/places';
import { isOwned } from '#models/series/standing';
import type { Message } from '#models/text/message';
import { LibrarySeries } from '#services/series/library-series';
import { MessagePipe } from '#shared/tasks/message-pipe';

/** "1, 2 and 4". Empty without a number. */
function inWords(numbers: string[]): Message | string {
  const [first, last = ''] = [numbers.slice(0, -1).join(', '), numbers.at(-1)];
  return first ? { key: 'series.and', params: { first, last } } : last;
}

/** For a book in a shop: the volumes of its series that the reader owns. */
@Component({
  selector: 'app-own-volumes',
  imports: [MessagePipe],
  template: `
    @for (line of lines(); track $index) {
      <strong>{{ line | message }}</strong>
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

  readonly book = input.required<Pick<Book, 'authors' | 'series'>>();

  protected readonly lines = computed(() => {
    const { authors, series = [] } = this.book();
    return series.flatMap(({ name }) => {
      const owned = this.library.by(name, authors)?.places.filter(isOwned) ?? [];
      if (owned.length === 0) return [];
      const numbers = inWords(numberRuns(owned));
      const numbered = series.length > 1 ? 'series.ownedOfNamed' : 'series.owned';
      const params = { name, numbers, count: owned.length };
      return { key: numbers ? numbered : 'series.ownedCount', params };
    });
  });
}
