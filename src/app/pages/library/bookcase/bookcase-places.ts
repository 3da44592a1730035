import type { Place } from '#models/catalog/place';
import type { BookcaseRows } from './bookcase-rows';

/** Turns a position in pixels into a place, which outlasts another view or a turned device. */
export class BookcasePlaces {
  private readonly layout: string;

  constructor(
    private readonly rows: BookcaseRows,
    private readonly rowHeight: number,
    /** The pixels above the first row. They may come and go without moving the books in view. */
    private readonly lead = 0,
  ) {
    this.layout = `${rows.columns} × ${rowHeight}`;
  }

  placeAt(offset: number): Place {
    const book = this.rows.at(Math.floor((offset - this.lead) / this.rowHeight)).start;
    return { book, within: { pixels: offset - this.anchorOf(book), layout: this.layout } };
  }

  /** In another layout the first book is at the top again, unless that hides the opened one. */
  offsetOf({ book, opened = book, within }: Place, screenHeight: number): number {
    if (within?.layout === this.layout) return this.anchorOf(book) + within.pixels;
    const roomAbove = Math.max(0, screenHeight - this.rowHeight);
    return Math.max(this.anchorOf(book), this.topOf(opened) - roomAbove);
  }

  /** The first book's place begins with whatever stands above it. */
  private anchorOf(book: number): number {
    return book === 0 ? 0 : this.topOf(book);
  }

  private topOf(book: number): number {
    return this.lead + this.rows.rowOf(book) * this.rowHeight;
  }
}
