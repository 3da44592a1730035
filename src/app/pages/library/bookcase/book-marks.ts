import { Component, input } from '@angular/core';
import { TranslatePipe } from '@ngx-translate/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';

/** A reader's screen, and headphones. Printed books have no mark. */
const FORMAT_DRAWINGS: Partial<Record<string, string>> = {
  ebook: 'M6.5 4.5h11v15h-11zM9.5 8.5h5m-5 3h5m-3 5h1',
  audiobook: 'M5 14v-2a7 7 0 0114 0v2M5 14h3v5H5zm11 0h3v5h-3z',
};

/** Lies on a cover: a ribbon, torn off if the book was given up, and slips for a wish and a format. */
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
    @if (entry().status === 'stopped') {
      <svg class="ribbon torn" viewBox="0 0 16 34" role="img">
        <title>{{ 'status.stopped' | translate }}</title>
        <path d="M1 0h14v15l-3 5-3-3-3 6-2-3-3 5z" />
      </svg>
    }
    @if (entry().wishlist) {
      <svg class="wish" viewBox="0 0 24 24" role="img">
        <title>{{ 'book.wishlist' | translate }}</title>
        <path d="M12 19l-6-6.2a3.9 3.9 0 116-4.9 3.9 3.9 0 116 4.9z" />
      </svg>
    }
    @if (drawings[entry().format ?? '']; as drawing) {
      <svg class="format" viewBox="0 0 24 24" role="img">
        <title>{{ 'formats.' + entry().format | translate }}</title>
        <path [attr.d]="drawing" />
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
    .torn {
      fill: var(--outline);
    }
    .wish,
    .format {
      border: 1px solid var(--accent);
      border-radius: 3px;
      background: var(--leaf);
    }
    .wish {
      right: -3px;
      bottom: 6%;
      width: max(24%, 20px);
      fill: var(--accent);
    }
    .format {
      top: 2px;
      left: -3px;
      width: clamp(20px, 20%, 28px);
      fill: none;
      stroke: var(--accent);
      stroke-width: 1.6;
      stroke-linecap: round;
      stroke-linejoin: round;
    }
  `,
})
export class BookMarks {
  readonly entry = input.required<CatalogEntry>();

  protected readonly drawings = FORMAT_DRAWINGS;
}
