import type { Edition } from './edition';

export interface TitleQuery {
  title: string;
  /** May be empty. */
  author: string;
  /** The book's, if it is known. It picks the national library, and is not sent. */
  language?: string | null;
}

/** A source whose reader is loaded on demand gives a promise. */
export interface BookSource<Editions = Edition[]> {
  name: string;
  searchUrl(isbn13: string): string;
  titleUrl(query: TitleQuery): string;
  /**
   * Each edition gets the ISBN that was asked for, or else its own. Throws if the reply is not of
   * the shape that the source documents.
   */
  readEditions(reply: unknown, isbn13: string | null): Editions;
}
