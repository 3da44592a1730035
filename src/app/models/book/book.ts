import type { Cover } from '#models/covers/cover';

export const READING_STATUSES = ['unread', 'reading', 'read'] as const;
export type ReadingStatus = (typeof READING_STATUSES)[number];

export const BOOK_LIMITS = {
  title: 300,
  subtitle: 300,
  authors: 20,
  author: 150,
  publisher: 300,
  publishedYear: 9999,
  pageCount: 99_999,
  description: 20_000,
  rating: 5,
  shelfLocation: 100,
  notes: 20_000,
  sourceRef: 500,
  earlierReadings: 1000,
} as const;

export const MAX_BOOKS = 200_000;

export interface ReadingDates {
  startedAt: string | null;
  finishedAt: string | null;
}

/** What a reader can set. Times are ISO 8601. */
export interface BookFields extends ReadingDates {
  title: string;
  subtitle: string | null;
  authors: string[];
  isbn13: string | null;
  publisher: string | null;
  publishedYear: number | null;
  language: string | null;
  pageCount: number | null;
  description: string | null;
  owned: boolean;
  wishlist: boolean;
  readingStatus: ReadingStatus;
  rating: number | null;
  shelfLocation: string | null;
  notes: string | null;
  mainCoverId: string | null;
  sourceRef: string | null;
  /** The readings before the present one, oldest first. */
  earlierReadings: ReadingDates[];
}

export interface Book extends BookFields {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** A book with everything that is saved and deleted together with it. */
export interface BookRecord {
  book: Book;
  covers: Cover[];
  collectionIds: string[];
}

export const BLANK_BOOK: BookFields = {
  title: '',
  subtitle: null,
  authors: [],
  isbn13: null,
  publisher: null,
  publishedYear: null,
  language: null,
  pageCount: null,
  description: null,
  owned: true,
  wishlist: false,
  readingStatus: 'unread',
  rating: null,
  shelfLocation: null,
  notes: null,
  mainCoverId: null,
  sourceRef: null,
  startedAt: null,
  finishedAt: null,
  earlierReadings: [],
};

export const BOUGHT = { owned: true, wishlist: false } as const;

export function isOnlyWished({ owned, wishlist }: Pick<Book, 'owned' | 'wishlist'>): boolean {
  return wishlist && !owned;
}
