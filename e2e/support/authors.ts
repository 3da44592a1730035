import { book, uuid } from './records';
import {
  docsReply,
  gutendexBook,
  gutendexReply,
  openLibraryAuthor,
  openLibraryWork,
} from './sources';

export const DETAIL = `/books/${uuid(1)}`;
export const AUTHOR = `${DETAIL}/authors/0`;

export const austen = (number, title, fields = {}) =>
  book(number, { title, authors: ['Jane Austen'], language: 'en', ...fields });

export const EMMA = { books: [austen(1, 'Emma')] };

/** Each source knows Emma, and one work that the other lacks. */
export const AUSTEN_SOURCES = {
  gutendex: gutendexReply([gutendexBook(1, 'Emma'), gutendexBook(2, 'Lady Susan')]),
  people: docsReply([openLibraryAuthor()]),
  works: docsReply([
    openLibraryWork(1, 'Emma'),
    openLibraryWork(2, 'Persuasion', { cover_i: 7 }, { first_publish_year: 1817 }),
  ]),
};

export const ownTitles = (app) => app.screen.locator('div.on-boards .title');
export const works = (app) => app.screen.locator('app-work-list .title');
export const sortedWorks = async (app) => (await works(app).allTextContents()).toSorted();
export const preview = (app) => app.page.locator('dialog[open]');

export const searchesTo = (requests, host) =>
  requests.map((request) => new URL(request.url())).filter((url) => url.host === host);
