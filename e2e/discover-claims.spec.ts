import { expect, test } from './support/app';
import { austen, AUSTEN_SOURCES, EMMA, searchesTo } from './support/authors';
import { backup, book } from './support/records';
import {
  docsReply,
  fakeSources,
  gutendexBook,
  gutendexReply,
  ISBN,
  never,
  openLibraryAuthor,
} from './support/sources';
import { unlock } from './support/store';

const DOWN = { status: 503 };
const titles = (app) => app.screen.locator('app-suggestion-card .title');

async function find(app) {
  await expect(app.screen.getByRole('progressbar')).toHaveCount(0);
  await app.button('Find suggestions').click();
}

test.beforeEach(({ page }) => unlock(page));

test('a failed, missing or cleared answer is asked for again @long', async ({ app, page }) => {
  await fakeSources(page, { gutendex: DOWN, people: DOWN });
  await app.seed(EMMA, '/discover');
  await find(app);
  await expect(app.screen.getByRole('alert')).toContainText(/Gutendex.+Open Library/);
  await fakeSources(page, { ...AUSTEN_SOURCES, gutendex: DOWN });
  await find(app);
  await expect(titles(app)).toHaveText(['Persuasion']);

  const requests = await fakeSources(page, AUSTEN_SOURCES);
  await expect(app.button('Try again')).toBeVisible();
  await page.reload();
  await find(app);
  await expect(titles(app)).toHaveText(['Persuasion', 'Lady Susan']);
  expect(searchesTo(requests, 'openlibrary.org')).toEqual([]);

  await app.menu('Settings');
  await app.button('Clear cache').click();
  await expect(app.text('Cache cleared')).toBeVisible();
  await app.menu('Discover');
  await expect(titles(app)).toHaveCount(0);
  await find(app);
  await expect(titles(app)).toHaveCount(2);
});

test('a further page is tried again, and only the last ends the search @long', async ({
  app,
  page,
}) => {
  const pages = [gutendexReply([gutendexBook(1, 'Emma')], 'next'), DOWN];
  const gutendex = (url) => pages[url.includes('page=2') ? 1 : 0];
  await fakeSources(page, { gutendex });
  await app.seed(EMMA, '/discover');
  await find(app);
  await expect(app.text('Nothing new this time')).toBeVisible();
  await find(app);
  await expect(app.screen.getByRole('alert')).toContainText('Gutendex is not available');
  pages[1] = gutendexReply([gutendexBook(2, 'Sanditon')]);
  await app.button('Try again').click();
  await expect(titles(app)).toHaveText(['Sanditon']);
  await find(app);
  await expect(app.text('Nothing more to suggest')).toBeVisible();
});

test('a hanging source is named, holds up no other, and rests', async ({ app, page }) => {
  await page.clock.install();
  const requests = await fakeSources(page, { gutendex: never });
  const books = [...'abcde'].map((letter, at) => book(at, { authors: [`Ana Writer${letter}`] }));
  await app.seed({ books }, '/discover');
  await expect(app.button('Find suggestions')).toBeEnabled();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.button('Find suggestions').dispatchEvent('click');
  const passSeconds = async (seconds) => {
    for (let step = 0; step < seconds * 2; step++) await page.clock.runFor(500);
  };
  await passSeconds(9.5);
  expect(searchesTo(requests, 'openlibrary.org')).toHaveLength(5);
  await expect(app.text('Gutendex is slow to answer')).toBeInViewport();
  await passSeconds(3);
  await expect(app.button('Try again')).toBeInViewport();
  await page.clock.runFor(30_000);
  expect(searchesTo(requests, 'gutendex.com').length).toBeLessThan(5);
  await expect(app.text('Nothing more')).toBeHidden();
});

test('a return fetches no cover, and an import ends the cards @long', async ({ app, page }) => {
  const covers = app.screen.locator('app-suggestion-card img');
  const requests = await fakeSources(page, { ...AUSTEN_SOURCES, cover: never });
  await app.seed(EMMA, '/discover');
  await find(app);
  await expect(covers).toHaveCount(2);
  await app.menu('Settings');
  requests.length = 0;
  await app.menu('Discover');
  await expect(titles(app)).toHaveCount(2);
  await expect(covers).toHaveCount(0);

  await app.menu('Settings');
  const books = [book(1, { authors: ['Mira Kel'], rating: 1.5 })];
  await app.importBackup(backup({ books }));
  await app.menu('Discover');
  await expect(app.text('two stars or less')).toContainText('Mira Kel');
  await expect(titles(app)).toHaveCount(0);
  expect(requests).toEqual([]);
});

test("Discover's answer does not cost the author's page its years @long", async ({ app, page }) => {
  await fakeSources(page, {
    openLibrary: docsReply([{ author_key: ['OL2A'], author_name: ['Jane Austen'] }]),
    people: docsReply([
      openLibraryAuthor(),
      openLibraryAuthor({ key: 'OL2A', birth_date: '1969', death_date: null }),
    ]),
  });
  const own = austen(1, 'VAT', { isbn13: ISBN });
  await app.seed({ books: [own] }, '/discover');
  await find(app);
  await expect(app.text('Nothing more to suggest')).toBeVisible();
  await page.goto(`/books/${own.id}/authors/0`);
  await expect(app.text('Born 1969')).toBeVisible();
});
