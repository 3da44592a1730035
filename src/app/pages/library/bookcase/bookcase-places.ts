import type { Place } from '#models/catalog/place';
import type { BookcaseRows } from './bookcase-rows';

/** Turns a position in pixels into a place, which outlasts another view or a turned device. */
export class BookcasePlaces {
  private readonly layout: string;

  constructor(
    private readonly rows: BookcaseRows,
    private readonly rowHeight: number,
  ) {
    this.layout = `${rows.columns} × ${rowHeight}`;
  }

  placeAt(offset: number): Place {
    const book = this.rows.at(Math.floor(offset / this.rowHeight)).start;
    return { book, within: { pixels: offset - this.topOf(book), layout: this.layout } };
  }

  /** In another layout the first book is at the top again, unless that hides the opened one. */
  offsetOf({ book, opened = book, within }: Place, screenHeight: number): number {
    if (within?.layout === this.layout) return this.topOf(book) + within.pixels;
    const roomAbove = Math.max(0, screenHeight - this.rowHeight);
    return Math.max(book === 0 ? 0 : this.topOf(book), this.topOf(opened) - roomAbove);
  }

  private topOf(book: number): number {
    return this.rows.rowOf(book) * this.rowHeight;
  }
}
