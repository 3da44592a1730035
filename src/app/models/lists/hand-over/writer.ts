import type { Book } from '#models/book/book';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import type { Message } from '#models/text/message';

export const LIST_FORMS = ['table', 'message', 'catalogue'] as const;
export type ListForm = (typeof LIST_FORMS)[number];

/** What is handed over only if the reader asks for it. */
export const PRIVATE_PARTS = ['notes', 'quotes', 'prices', 'shelves', 'loans'] as const;
export type PrivatePart = (typeof PRIVATE_PARTS)[number];

const IS_FILLED: Record<PrivatePart, (entry: CatalogEntry) => unknown> = {
  notes: (entry) => entry.hasNotes,
  quotes: (entry) => entry.hasQuotes,
  prices: (entry) => entry.price,
  shelves: (entry) => entry.shelfLocation,
  loans: (entry) => entry.loanPeople.length,
};

/** The parts that are worth asking about for these books. */
export function filledParts(entries: readonly CatalogEntry[]): PrivatePart[] {
  return PRIVATE_PARTS.filter((part) => entries.some(IS_FILLED[part]));
}

export interface ExportedBook extends Book {
  collections: string[];
  /** A small cover, as a data URL. */
  cover?: string;
}

/** Makes the text of a file, piece by piece. */
export interface Writer {
  header(): string;
  rows(books: readonly ExportedBook[]): string;
  footer(): string;
}

/** The reader's language, for the forms that people read. */
export interface Wording {
  locale: string;
  text: (message: Message | string) => string;
}
