import type { Book, ReadingStatus } from './book';

/** Where a book stands with its reader: all that a change to many books can touch. */
export interface Standing {
  id: string;
  /** The library's revision when the book last changed. */
  revision: number;
  updatedAt: string;
  shelfLocation: string | null;
  owned: boolean;
  wishlist: boolean;
  status: ReadingStatus;
  /** May still name a deleted collection, which then matches nothing. */
  collectionIds: string[];
}

/** The rest of a book. The database copies one text faster than many fields. */
export interface BookRow extends Pick<Book, 'id' | 'isbn13'> {
  json: string;
}

export function rowOf(book: Book): BookRow {
  const { id, isbn13, updatedAt, shelfLocation, owned, wishlist, readingStatus, ...rest } = book;
  return { id, isbn13, json: JSON.stringify(rest) };
}

export function bookOf({ id, isbn13, json }: BookRow, standing: Standing): Book {
  const { updatedAt, shelfLocation, owned, wishlist, status } = standing;
  const known = { id, isbn13, updatedAt, shelfLocation, owned, wishlist, readingStatus: status };
  return Object.assign(known, JSON.parse(json) as Omit<Book, keyof typeof known>);
}
