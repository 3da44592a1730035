import { Directive, effect, inject, input, untracked } from '@angular/core';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { CoverImages } from '#services/covers/cover-images';
import type { BookcaseRows } from './bookcase-rows';
import type { RowRange } from './scrolling/recycled-rows';
import { RowScroller } from './scrolling/row-scroller';

/** So many books' thumbnails are read in one go. */
const BLOCK = 12;

/** Reads the thumbnails that a scroll is heading for, so that a row is drawn once, with its image. */
@Directive({ selector: '[appThumbnailsAhead]' })
export class ThumbnailsAhead {
  private readonly images = inject(CoverImages);

  readonly appThumbnailsAhead = input.required<readonly CatalogEntry[]>();
  readonly rows = input.required<BookcaseRows>();

  constructor() {
    const { drawn } = inject(RowScroller);
    let was = drawn();
    effect(() => {
      const now = drawn();
      untracked(() => this.readBeyond(was, now));
      was = now;
    });
  }

  /** After a jump, nothing tells where the reader goes next. */
  private readBeyond(was: RowRange, now: RowRange): void {
    if (now.start > was.start && now.start < was.end) this.readFrom(this.blockOf(was.end));
    if (now.start < was.start && now.end > was.start) this.readFrom(this.blockOf(was.start) - 1);
  }

  private blockOf(row: number): number {
    return Math.floor(this.rows().at(row).start / BLOCK);
  }

  private readFrom(block: number): void {
    const books = this.appThumbnailsAhead().slice(Math.max(0, block) * BLOCK, (block + 2) * BLOCK);
    this.images.readAhead(books.flatMap(({ coverId }) => coverId ?? []));
  }
}
