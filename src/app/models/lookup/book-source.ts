import type { Edition } from './edition';

export interface BookSource {
  name: string;
  searchUrl(isbn13: string): string;
  /** Throws if the reply is not of the shape that the source documents. */
  readEditions(reply: unknown, isbn13: string): Edition[];
}
