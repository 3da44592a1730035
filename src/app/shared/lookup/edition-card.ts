import { Component, computed, inject, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { claimAbout } from '#models/authors/own/claims';
import { fullTitle } from '#models/authors/same-book/title-parts';
import { type Format, isOnlyWished } from '#models/book/book';
import { translatorsOf } from '#models/lookup/doubles';
import { type Edition, imprintOf } from '#models/lookup/edition';
import { retrievalOf } from '#models/lookup/libraries/national-libraries';
import { authorLine } from '#models/catalog/catalog-entry';
import { placeLine } from '#models/series/series-number';
import { OwnEditions } from '#services/authors/own-editions';
import { Language } from '#services/settings/language';
import { BookCover } from '#shared/book/book-cover';
import { OwnVolumes } from '#shared/series/own-volumes';
import { creditLine } from './credit-line';

function joined(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

@Component({
  selector: 'app-edition-card',
  imports: [BookCover, OwnVolumes, TranslatePipe],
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
        @if (translators(); as names) {
          <span class="hint">{{ 'lookup.translatedBy' | translate: { names } }}</span>
        }
        <span class="hint">{{ series() }}</span>
        <span class="hint">{{ binding() }}</span>
        <span class="hint">{{ imprint() }}</span>
        <span class="hint">{{ book.isbn13 }}</span>
        @if (ownEdition(); as own) {
          <strong class="source"> {{ own.claim | translate }} {{ own.details }} </strong>
        }
        <app-own-volumes [book]="seriesBook()" />
        <span class="source">{{ 'lookup.source' | translate: { source: sources() } }}</span>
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
      font-size: 0.9375rem;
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
      color: var(--ink-soft);
      font-size: 0.8125rem;
    }
    strong.source {
      color: var(--accent);
    }
  `,
})
export class EditionCard {
  private readonly ownEditions = inject(OwnEditions);
  private readonly language = inject(Language);

  readonly edition = input.required<Edition>();
  /** The book that is being edited is not another edition. */
  readonly exceptId = input<string>();
  readonly picked = output();

  private readonly match = computed(() =>
    this.ownEditions.of(this.edition().fields).find(({ item }) => item.id !== this.exceptId()),
  );
  protected readonly ownEdition = computed(() => {
    const [{ fields }, own] = [this.edition(), this.match()];
    // A copy with this very ISBN is named beside the ISBN's field.
    if (!own || (fields.isbn13 !== null && own.item.isbn13 === fields.isbn13)) return null;
    const { item, sameness } = own;
    const copy = [this.formatName(item.format), item.shelfLocation];
    if (sameness === 'perhaps') {
      return { claim: claimAbout(item, 'doubt'), details: joined(fullTitle(item), ...copy) };
    }
    const isForAnyEdition = isOnlyWished(item) && item.isbn13 === null;
    const claim = isForAnyEdition ? 'author.onWishlist' : claimAbout(item, 'otherEdition');
    return { claim, details: joined(...copy) };
  });
  /** Sources often name no series, but the reader's own edition may. */
  protected readonly seriesBook = computed(() => {
    const [{ fields }, own] = [this.edition(), this.match()];
    return !fields.series && own?.sameness === 'same' ? own.item : fields;
  });
  protected readonly series = computed(() =>
    joined(...(this.edition().fields.series ?? []).map(placeLine)),
  );
  protected readonly binding = computed(() => {
    const { format, pageCount: count } = this.edition().fields;
    const pages = count ? this.language.text({ key: 'library.pages', params: { count } }) : null;
    return joined(this.formatName(format), pages);
  });
  protected readonly translators = computed(() => authorLine(translatorsOf(this.edition().fields)));
  protected readonly sources = computed(() => {
    const { fields, sources } = this.edition();
    const credit = retrievalOf(fields.sourceRef);
    return sources
      .map((name) => (name === credit?.source ? creditLine(credit, this.language) : name))
      .join(', ');
  });
  protected readonly authors = computed(() => authorLine(this.edition().fields.authors));
  protected readonly imprint = computed(() => imprintOf(this.edition()));

  private formatName(format: Format | null | undefined): string {
    return format ? this.language.text(`formats.${format}`) : '';
  }
}
