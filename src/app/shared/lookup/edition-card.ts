import { Component, computed, inject, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { claimAbout } from '#models/authors/own/claims';
import { fullTitle } from '#models/authors/same-book/title-parts';
import { type Format, isOnlyWished } from '#models/book/book';
import { type Edition, imprintOf } from '#models/lookup/edition';
import { authorLine } from '#models/catalog/catalog-entry';
import { placeLine } from '#models/series/series-number';
import { OwnEditions } from '#services/authors/own-editions';
import { Language } from '#services/settings/language';
import { BookCover } from '#shared/book/book-cover';
import { OwnVolumes } from '#shared/series/own-volumes';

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
        <span class="hint">{{ seriesAndFormat() }}</span>
        <span class="hint">{{ imprint() }}</span>
        <span class="hint">{{ book.isbn13 }}</span>
        @if (ownEdition(); as own) {
          <strong class="source"> {{ own.claim | translate }} {{ own.details }} </strong>
        }
        <app-own-volumes [book]="seriesBook()" />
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
  protected readonly seriesAndFormat = computed(() => {
    const { series = [], format } = this.edition().fields;
    return joined(...series.map(placeLine), this.formatName(format));
  });
  protected readonly authors = computed(() => authorLine(this.edition().fields.authors));
  protected readonly imprint = computed(() => imprintOf(this.edition()));

  private formatName(format: Format | null | undefined): string {
    return format ? this.language.text(`formats.${format}`) : '';
  }
}
