import { Component, computed, inject, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { Book } from '#models/book/book';
import { languageName } from '#models/settings/language';
import { Language } from '#services/settings/language';

@Component({
  selector: 'app-edition-details',
  imports: [TranslatePipe],
  template: `
    <h2>{{ 'book.edition' | translate }}</h2>
    <dl>
      @for (fact of facts(); track fact.label) {
        <div>
          <dt>{{ fact.label | translate }}</dt>
          <dd>{{ fact.value }}</dd>
        </div>
      }
    </dl>
  `,
  styles: `
    dl {
      display: grid;
      gap: 8px;
      margin: 0;
    }
    div {
      display: flex;
      flex-wrap: wrap;
    }
    dt {
      flex: 0 0 7.5rem;
      color: var(--ink-soft);
    }
    dd {
      flex: 1 1 9rem;
      margin: 0;
      overflow-wrap: anywhere;
    }
  `,
})
export class EditionDetails {
  private readonly language = inject(Language);

  readonly book = input.required<Book>();

  protected readonly facts = computed(() => {
    const { publisher, publishedYear, language, pageCount, isbn13, createdAt } = this.book();
    const locale = this.language.locale();
    return [
      { label: 'book.publisher', value: publisher },
      { label: 'book.year', value: publishedYear },
      { label: 'book.language', value: language && languageName(language, locale) },
      { label: 'book.pages', value: pageCount?.toLocaleString(locale) },
      { label: 'book.isbn', value: isbn13 },
      { label: 'detail.added', value: this.language.day(createdAt) },
    ].filter(({ value }) => value);
  });
}
