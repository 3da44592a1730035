import { Component, computed, inject, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { type Book, CONTRIBUTOR_ROLES, type ContributorRole } from '#models/book/book';
import { authorLine } from '#models/catalog/entry-values';
import { decadeOf, type Filter } from '#models/catalog/filter';
import { booksByPublisher } from '#models/catalog/named-books';
import { priceText } from '#models/loans/price';
import { languageName } from '#models/settings/language';
import { Language } from '#services/settings/language';
import { EditionTexts } from '#shared/book/edition-texts';

interface Fact {
  label: string;
  value: string | number | false | null | undefined;
  /** The books in the Library that it leads to. */
  filter?: Filter;
}

@Component({
  selector: 'app-edition-details',
  imports: [TranslatePipe],
  template: `
    <h2>{{ 'book.edition' | translate }}</h2>
    <dl>
      @for (fact of facts(); track fact.label) {
        <div>
          <dt>{{ fact.label | translate }}</dt>
          <dd>
            @if (fact.filter; as filter) {
              <button type="button" (click)="opened.emit(filter)">{{ fact.value }}</button>
            } @else {
              {{ fact.value }}
            }
          </dd>
        </div>
      }
    </dl>
  `,
  styles: `
    dl {
      display: grid;
      gap: 14px;
      margin: 0;
    }
    div {
      display: flex;
      flex-wrap: wrap;
      align-items: baseline;
      column-gap: 8px;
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
    button {
      min-width: 44px;
      min-height: 44px;
      margin-block: -7px;
      padding: 0;
      background: none;
      color: var(--accent);
      font: inherit;
      text-align: start;
      text-decoration: underline 1px;
      text-underline-offset: 0.2em;
    }
    button:active {
      opacity: 0.7;
    }
  `,
})
export class EditionDetails {
  private readonly language = inject(Language);
  private readonly edition = inject(EditionTexts);

  readonly book = input.required<Book>();
  readonly opened = output<Filter>();

  protected readonly facts = computed((): Fact[] => {
    const { publisher, publishedYear, originalYear, language, ...book } = this.book();
    const locale = this.language.locale();
    const facts: Fact[] = [
      { label: 'book.format', value: book.format && this.language.text(`formats.${book.format}`) },
      { label: 'book.minutes', value: book.minutes && this.edition.length(book.minutes) },
      ...CONTRIBUTOR_ROLES.map((role) => ({ label: `roles.${role}`, value: this.people(role) })),
      {
        label: 'book.publisher',
        value: publisher,
        filter: { publisher: booksByPublisher(publisher ?? '') },
      },
      {
        label: 'book.year',
        value: publishedYear,
        filter: { decade: decadeOf(publishedYear) ?? undefined },
      },
      {
        label: 'book.originalYear',
        value: originalYear !== undefined && this.edition.year(originalYear),
      },
      { label: 'book.language', value: language && languageName(language, locale) },
      { label: 'book.pages', value: book.pageCount?.toLocaleString(locale) },
      { label: 'book.isbn', value: book.isbn13 },
      { label: 'book.price', value: book.price && priceText(book.price, locale) },
      { label: 'book.acquiredAt', value: book.acquiredAt && this.language.day(book.acquiredAt) },
      { label: 'detail.added', value: this.language.day(book.createdAt) },
    ];
    return facts.filter(({ value }) => value);
  });

  private people(role: ContributorRole): string {
    const people = this.book().contributors?.filter((person) => person.role === role) ?? [];
    return authorLine(people.map(({ name }) => name));
  }
}
