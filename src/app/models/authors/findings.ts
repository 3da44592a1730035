import type { Book } from '#models/book/book';
import type { Life } from './life';
import { titlesMayAgree, type Work } from './work';

/** Whom to ask about, and in which language. The reader's book tells namesakes apart. */
export interface AuthorQuery {
  name: string;
  language: string;
  /** The title includes the subtitle. */
  book: Pick<Book, 'title' | 'isbn13' | 'publishedYear'>;
}

export interface Person extends Life {
  id: string;
  name: string;
  works: Work[];
}

/** All that one source has said about the people of one name. */
export interface Findings {
  people: Person[];
  /** Set where the source tied a book of the reader's to its one person. */
  match: { title: string; workId: string | null; hasNamesakes: boolean } | null;
  nextUrl: string | null;
  /** The ISBN that the source was asked with. */
  isbn13?: string | null;
}

/** One reply with works. */
export interface Page {
  url: string;
  reply: unknown;
  arrivedAt: number;
}

export const NOTHING_FOUND: Findings = { people: [], match: null, nextUrl: null };

/** Bounds what one author takes in the cache. */
const MAX_PAGES = 15;

export function pageAfter(url: string): string | null {
  const next = new URL(url);
  const number = Number(next.searchParams.get('page') ?? 1) + 1;
  next.searchParams.set('page', String(number));
  return number <= MAX_PAGES ? next.href : null;
}

export function hasWritten({ works }: Person, title: string): boolean {
  return works.some(({ titles }) => titles.some((other) => titlesMayAgree(other, title)));
}

/** False for a person who was picked among namesakes for another book, and lacks this one. */
export function appliesTo({ people, match }: Findings, { book }: AuthorQuery): boolean {
  if (!match?.hasNamesakes || match.title === book.title) return true;
  return people.some((person) => hasWritten(person, book.title));
}

/** Whether asking anew, with this book's ISBN, may tell who is meant and when they lived. */
export function isbnMayHelp({ people, match, isbn13 }: Findings, { book }: AuthorQuery): boolean {
  if (!book.isbn13 || book.isbn13 === isbn13 || match?.workId) return false;
  const [author, ...namesakes] = match
    ? people
    : people.filter((one) => hasWritten(one, book.title));
  return !author || namesakes.length > 0 || (author.born ?? author.died) === null;
}
