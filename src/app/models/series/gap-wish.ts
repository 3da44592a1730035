import { type Book, BOOK_LIMITS, type BookFields, isOnlyWished } from '#models/book/book';
import { clip } from '#models/text/text';
import { mainAuthor, type Series, type SeriesBook } from './series-groups';
import { placeLine, seriesOrder } from './series-number';

type Wish = Pick<Book, 'title' | 'isbn13' | 'owned' | 'wishlist' | 'series'>;

const NAME_IN_TITLE = BOOK_LIMITS.title - BOOK_LIMITS.seriesNumber;

/** The missing volume's title is not known, so its place stands for it. */
export function gapWish(series: Series<SeriesBook>, number: string): Partial<BookFields> {
  const [place, author] = [{ name: series.name, number }, mainAuthor(series)];
  return {
    title: placeLine({ name: clip(series.name, NAME_IN_TITLE), number }),
    authors: author ? [author] : [],
    series: [place],
    owned: false,
    wishlist: true,
  };
}

/** Whether a wish still has no title but its place. */
export function isGapWish(wish: Wish): boolean {
  const number = wish.series?.[0]?.number;
  return isOnlyWished(wish) && !wish.isbn13 && !!number && wish.title.endsWith(` #${number}`);
}

/** Whether a wish for a gap names one of the book's places. */
export function standsFor(wish: Wish, { series = [] }: Pick<Book, 'series'>): boolean {
  const place = isGapWish(wish) && wish.series?.[0];
  return !!place && series.some((other) => seriesOrder(other) === seriesOrder(place));
}
