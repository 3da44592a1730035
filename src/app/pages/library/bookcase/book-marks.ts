import { Component, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';

/** Lies on a cover: a ribbon while the book is being read, a paper slip while it is wished for. */
@Component({
  selector: 'app-book-marks',
  imports: [TranslatePipe],
  template: `
    @if (entry().status === 'reading') {
      <svg class="ribbon" viewBox="0 0 16 34" role="img">
        <title>{{ 'status.reading' | translate }}</title>
        <path d="M1 0h14v32l-7-6-7 6z" />
      </svg>
    }
    @if (entry().wishlist) {
      <svg class="wish" viewBox="0 0 24 24" role="img">
        <title>{{ 'book.wishlist' | translate }}</title>
        <path d="M12 19l-6-6.2a3.9 3.9 0 116-4.9 3.9 3.9 0 116 4.9z" />
      </svg>
    }
  `,
  styles: `
    svg {
      position: absolute;
    }
    .ribbon {
      top: -3px;
      right: 10%;
      width: max(14%, 11px);
      fill: var(--accent);
      stroke: var(--leaf);
      stroke-width: 1.5;
    }
    .wish {
      right: -3px;
      bottom: 6%;
      width: max(24%, 20px);
      border: 1px solid var(--accent);
      border-radius: 3px;
      background: var(--leaf);
      fill: var(--accent);
    }
  `,
})
export class BookMarks {
  readonly entry = input.required<CatalogEntry>();
}
