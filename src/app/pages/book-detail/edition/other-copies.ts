import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import { type Book, isOnlyWished } from '#models/book/book';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { OwnEditions } from '#services/authors/own-editions';
import { Language } from '#services/settings/language';

const MOST_SHOWN = 50;

/** The other books that are this work. A doubt is no link. */
@Component({
  selector: 'app-other-copies',
  imports: [RouterLink, TranslatePipe],
  template: `
    <h2>{{ 'detail.otherCopies' | translate }}</h2>
    <ul>
      @for (copy of copies(); track copy.id) {
        <li>
          <a [routerLink]="['/books', copy.id]">
            <strong>{{ copy.format ? ('formats.' + copy.format | translate) : copy.title }}</strong>
            {{ ' ' }}<span class="hint">{{ factsOf(copy) }}</span>
          </a>
        </li>
      }
    </ul>
  `,
  styles: `
    :host {
      --gap: 4px;
    }
    ul {
      margin: 0;
      padding: 0;
      list-style: none;
    }
    a {
      display: grid;
      align-content: center;
      min-height: 44px;
      padding-block: 6px;
      text-decoration: none;
      overflow-wrap: anywhere;
    }
    a:active {
      background: var(--wash);
    }
    strong {
      color: var(--accent);
      font-weight: 600;
      text-decoration: underline 1px;
      text-underline-offset: 0.2em;
    }
  `,
  host: { class: 'stack ruled', '[style.display]': 'copies().length > 0 ? null : "none"' },
})
export class OtherCopies {
  private readonly ownEditions = inject(OwnEditions);
  private readonly language = inject(Language);

  readonly book = input.required<Book>();

  protected readonly copies = computed(() =>
    this.ownEditions
      .of(this.book())
      .filter(({ item, sameness }) => sameness === 'same' && item.id !== this.book().id)
      .slice(0, MOST_SHOWN)
      .map(({ item }) => item),
  );

  protected factsOf(copy: CatalogEntry): string {
    const wish = isOnlyWished(copy) && this.language.text('book.wishlist');
    return [copy.publisher, copy.year, copy.shelfLocation, wish].filter(Boolean).join(' · ');
  }
}
