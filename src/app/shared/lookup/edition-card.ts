import { Component, computed, inject, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { claimAbout } from '#models/authors/own/claims';
import { fullTitle } from '#models/authors/same-book/title-parts';
import { isOnlyWished } from '#models/book/book';
import { type Edition, imprintOf } from '#models/lookup/edition';
import { authorLine } from '#models/catalog/catalog-entry';
import { OwnEditions } from '#services/authors/own-editions';
import { BookCover } from '#shared/book/book-cover';

@Component({
  selector: 'app-edition-card',
  imports: [BookCover, TranslatePipe],
  template: `
    @let book = edition().fields;
    <button type="button" (click)="picked.emit()">
      <app-book-cover
        [bookTitle]="book.title"
        [authors]="authors()"
        [remoteUrl]="edition().cover?.cardUrl ?? null"
      />
      <span class="text">
        <span class="title">{{ book.title }}</span>
        <span class="hint">{{ book.subtitle }}</span>
        <span>{{ authors() }}</span>
        <span class="hint">{{ imprint() }}</span>
        <span class="hint">{{ book.isbn13 }}</span>
        @if (ownEdition(); as own) {
          <strong class="source"> {{ own.claim | translate }} {{ own.details }} </strong>
        }
        <span class="source">{{
          'lookup.source' | translate: { source: edition().sources.join(', ') }
        }}</span>
      </span>
    </button>
  `,
  styles: `
    button {
      display: grid;
      grid-template-columns: 84px minmax(0, 1fr);
      align-items: start;
      gap: 14px;
      width: 100%;
      padding: 12px;
      border: 1px solid var(--rule);
      border-radius: var(--radius);
      background: var(--leaf);
      color: inherit;
      line-height: 1.35;
      text-align: start;
    }
    button:active {
      background: var(--wash);
    }
    .text {
      display: grid;
      gap: 1px;
      overflow-wrap: anywhere;
    }
    .title {
      font: 600 1.125rem / 1.25 var(--serif);
    }
    .source {
      margin-top: 4px;
      color: var(--accent);
      font-size: 0.8125rem;
    }
  `,
})
export class EditionCard {
  private readonly ownEditions = inject(OwnEditions);

  readonly edition = input.required<Edition>();
  /** The book that is being edited is not another edition. */
  readonly exceptId = input<string>();
  readonly picked = output();

  protected readonly ownEdition = computed(() => {
    const { fields } = this.edition();
    const own = this.ownEditions.of(fields).find(({ item }) => item.id !== this.exceptId());
    // A copy with this very ISBN is named beside the ISBN's field.
    if (!own || (fields.isbn13 !== null && own.item.isbn13 === fields.isbn13)) return null;
    const { item, sameness } = own;
    if (sameness === 'perhaps') {
      const details = [fullTitle(item), item.shelfLocation].filter(Boolean).join(' · ');
      return { claim: claimAbout(item, 'doubt'), details };
    }
    const isForAnyEdition = isOnlyWished(item) && item.isbn13 === null;
    const claim = isForAnyEdition ? 'author.onWishlist' : claimAbout(item, 'otherEdition');
    return { claim, details: item.shelfLocation };
  });
  protected readonly authors = computed(() => authorLine(this.edition().fields.authors));
  protected readonly imprint = computed(() => imprintOf(this.edition()));
}
