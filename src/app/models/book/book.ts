import type { Cover } from '#models/covers/cover';

/** Each has a button and a chip. Giving up is an action, so `stopped` has neither. */
export const READING_STATUSES = ['unread', 'reading', 'read'] as const;
export const ALL_STATUSES = [...READING_STATUSES, 'stopped'] as const;
export type ReadingStatus = (typeof ALL_STATUSES)[number];

export const FORMATS = ['hardcover', 'paperback', 'ebook', 'audiobook'] as const;
export type Format = (typeof FORMATS)[number];
export const CONTRIBUTOR_ROLES = ['translator', 'illustrator', 'narrator', 'editor'] as const;
export type ContributorRole = (typeof CONTRIBUTOR_ROLES)[number];
export const LOAN_DIRECTIONS = ['lent', 'borrowed'] as const;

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
  series: 5,
  seriesName: 300,
  seriesNumber: 20,
  minutes: 99_999,
  contributors: 50,
  quotes: 1000,
  quote: 5000,
  loans: 1000,
  price: 1_000_000_000,
} as const;

export const MAX_BOOKS = 200_000;

/** Each is a time, or only a month (`2019-05`) or a year (`2019`). */
export interface ReadingDates {
  startedAt: string | null;
  finishedAt: string | null;
  /** Ends a reading that was given up, in place of `finishedAt`. */
  stoppedAt?: string;
}

export interface SeriesPlace {
  name: string;
  /** Text such as `3`, `0.5` or `1-3`. */
  number?: string;
}

export interface Contributor {
  name: string;
  role: ContributorRole;
}

export interface Quote {
  id: string;
  text: string;
  page?: number;
  addedAt: string;
}

export interface Loan {
  id: string;
  direction: (typeof LOAN_DIRECTIONS)[number];
  person: string;
  since: string;
  due?: string;
  returnedAt?: string;
}

/** What a reader can set. Times are ISO 8601. An optional field is absent until it is filled. */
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
  series?: SeriesPlace[];
  format?: Format;
  /** An audiobook's length. */
  minutes?: number;
  contributors?: Contributor[];
  /** Of the first publication. It may be negative. */
  originalYear?: number;
  /** Of the present reading. */
  progress?: { page: number } | { percent: number };
  quotes?: Quote[];
  loans?: Loan[];
  price?: { amount: number; currency: string };
  acquiredAt?: string;
}

export interface Book extends BookFields {
  id: string;
  createdAt: string;
  updatedAt: string;
  edits?: Record<string, string[]>;
}

/** A book as its row holds it. It may still name a deleted collection, which matches nothing. */
export interface StoredBook extends Book {
  collectionIds: string[];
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
