import { Component, computed, input, output } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import { type Edition, imprintOf } from '../models/lookup/edition';
import { authorLine } from '../models/catalog/catalog-entry';
import { BookCover } from './book-cover';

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
  readonly edition = input.required<Edition>();
  readonly picked = output();

  protected readonly authors = computed(() => authorLine(this.edition().fields.authors));
  protected readonly imprint = computed(() => imprintOf(this.edition()));
}
