import type { Edition } from './edition';

export interface TitleQuery {
  title: string;
  /** May be empty. */
  author: string;
}

export interface BookSource {
  name: string;
  searchUrl(isbn13: string): string;
  titleUrl(query: TitleQuery): string;
  /**
   * Each edition gets the ISBN that was asked for, or else its own. Throws if the reply is not of
   * the shape that the source documents.
   */
  readEditions(reply: unknown, isbn13: string | null): Edition[];
}
