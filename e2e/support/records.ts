import { BLANK_BOOK } from '#models/book/book';
import { DEFAULT_SETTINGS } from '#models/settings/settings';

export const TIME = '2026-03-01T12:00:00.000Z';

export const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const book = (number, fields = {}) => ({
  ...BLANK_BOOK,
  id: uuid(number),
  title: `Book ${number}`,
  createdAt: TIME,
  updatedAt: TIME,
  ...fields,
});

export const manyBooks = (count, first = 1) =>
  Array.from({ length: count }, (_, index) => book(first + index));

export const collection = (number, name) => ({
  id: uuid(number),
  name,
  sortIndex: number,
  createdAt: TIME,
});

export const link = (bookNumber, collectionNumber) => ({
  bookId: uuid(bookNumber),
  collectionId: uuid(collectionNumber),
});

export const cover = (number, bookNumber, picture = { width: 2, height: 3, jpeg: '' }) => ({
  id: uuid(number),
  bookId: uuid(bookNumber),
  kind: 'user_photo',
  addedAt: TIME,
  ...picture,
});

export const backup = (parts = {}) => ({
  format: 'personal-book-library',
  version: 1,
  exportedAt: TIME,
  settings: DEFAULT_SETTINGS,
  books: [],
  collections: [],
  bookCollections: [],
  covers: [],
  ...parts,
});

/** What a backup holds, apart from when it was made and the order of its records. */
export function contentOf(file) {
  const sorted = (records) =>
    records.toSorted((a, b) =>
      (a.id ?? a.bookId + a.collectionId).localeCompare(b.id ?? b.bookId + b.collectionId),
    );
  const { settings, books, collections, bookCollections, covers } = file;
  return {
    settings,
    books: sorted(books),
    collections: sorted(collections),
    bookCollections: sorted(bookCollections),
    covers: sorted(covers),
  };
}
