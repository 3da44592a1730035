/** Where the reader is among the books in view, which are counted from 0. */
export interface Place {
  /** The first book on the screen. */
  book: number;
  /** The book that was opened from there. */
  opened?: number;
  /** The pixels of the first book's row that lie above the screen, and in which layout. */
  within?: { pixels: number; layout: string };
}
