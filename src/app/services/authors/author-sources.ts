import {
  type AuthorQuery,
  type Findings,
  isbnMayHelp,
  NOTHING_FOUND,
  type Page,
} from '#models/authors/findings';
import { addGutendexPage, gutendexUrls } from '#models/authors/gutendex';
import {
  creditsUrl,
  peopleUrl,
  readCredits,
  readPeople,
} from '#models/authors/open-library-people';
import { addOpenLibraryPage, worksUrl } from '#models/authors/open-library-works';

export type FetchPage = (url: string) => Promise<Page>;

/** Both methods throw if a call fails, or if its reply cannot be read. */
export interface AuthorSource {
  name: string;
  /** The people of that name, with the first page of their works. */
  find(query: AuthorQuery, fetchPage: FetchPage): Promise<Findings>;
  addPage(known: Findings, page: Page, query: AuthorQuery): Findings;
  /** Whether it may say more about this book's author than it did when asked for another. */
  mayKnowBetter?(known: Findings, query: AuthorQuery): boolean;
}

const gutendex: AuthorSource = {
  name: 'Gutendex',
  async find(query, fetchPage) {
    for (const url of gutendexUrls(query)) {
      const findings = addGutendexPage(NOTHING_FOUND, await fetchPage(url), query);
      if (findings.people.length > 0) return findings;
    }
    return NOTHING_FOUND;
  },
  addPage: addGutendexPage,
};

const openLibrary: AuthorSource = {
  name: 'Open Library',
  async find(query, fetchPage) {
    const { isbn13 } = query.book;
    const credits = isbn13 ? readCredits((await fetchPage(creditsUrl(isbn13))).reply) : [];
    const { reply } = await fetchPage(peopleUrl(query, credits));
    const known = { ...readPeople(reply, query, credits), isbn13 };
    const url = worksUrl(known, query);
    return url ? addOpenLibraryPage(known, await fetchPage(url), query) : known;
  },
  addPage: addOpenLibraryPage,
  mayKnowBetter: isbnMayHelp,
};

export const AUTHOR_SOURCES = [gutendex, openLibrary];
