import { expect, test } from './support/app';
import { isbnOf } from './support/camera';
import { paint, picture } from './support/images';
import { GOODREADS, importList } from './support/lists';
import { book, cover, uuid } from './support/records';
import { fakeSources, never, openLibraryReply } from './support/sources';

const ISBNS = [1, 2, 3, 4].map(isbnOf);
const BOOKS = ISBNS.map((isbn13, at) => book(at + 1, { isbn13 }));
const FOUND = openLibraryReply({ title: 'Any', cover_i: 7 });
const jpeg = async (page) => ({ body: await paint(page), contentType: 'image/jpeg' });
const asked = (requests) =>
  requests.flatMap((request) => new URL(request.url()).searchParams.get('isbn') ?? []);
const fetchCovers = (app) => app.button('Fetch missing covers').click();

test('after an import, covers come on a tap, and one that does not exist is asked for once @long', async ({
  app,
  page,
}) => {
  const requests = await fakeSources(page, {
    openLibrary: (url) => (url.includes('9780306406157') ? FOUND : openLibraryReply()),
    cover: await jpeg(page),
  });
  await importList(app, GOODREADS);
  await expect(
    app.text('Sends the ISBN of each book without a cover to Open Library'),
  ).toBeVisible();
  expect(requests).toEqual([]);
  await fetchCovers(app);
  await expect(
    app.text('Fetched: 1. Not at Open Library: 1. Failed, to try again: 0.'),
  ).toBeVisible();
  await page.goto('/settings');
  await expect(app.text('There is nothing to fetch')).toBeVisible();
  expect(asked(requests)).toHaveLength(2);
  expect((await app.exportBackup()).covers).toMatchObject([{ kind: 'fetched' }]);
});

test('it stops, is taken up again, and serves two copies with one request @long', async ({
  app,
  page,
}) => {
  let isSlow = true;
  const requests = await fakeSources(page, {
    openLibrary: (url) => (isSlow && url.includes(ISBNS[1]) ? never() : FOUND),
    cover: await jpeg(page),
  });
  await app.seed({ books: [...BOOKS.slice(0, 3), book(5, { isbn13: ISBNS[0] })] }, '/settings');
  await fetchCovers(app);
  await expect(app.text('1 of 3 done')).toBeVisible();
  await expect.poll(() => asked(requests)).toHaveLength(2);
  await app.button('Stop').click();
  await expect(app.text('2 covers to look for')).toBeVisible();
  isSlow = false;
  await fetchCovers(app);
  await expect(app.text('Fetched: 2.')).toBeVisible();
  expect(asked(requests)).toEqual([0, 1, 1, 2].map((at) => ISBNS[at]));
  expect((await app.exportBackup()).covers).toHaveLength(4);
});

test('a photo is never replaced, not even one added while the reply was under way @long', async ({
  app,
  page,
}) => {
  const reply = Promise.withResolvers();
  const requests = await fakeSources(page, {
    openLibrary: () => reply.promise,
    cover: await jpeg(page),
  });
  const books = [BOOKS[0], { ...BOOKS[1], mainCoverId: uuid(9) }];
  await app.seed({ books, covers: [cover(9, 2, await picture(page))] }, '/settings');
  await fetchCovers(app);
  await app.menu('Library');
  await app.books.first().click();
  await app.edit();
  await app.addPhoto(await paint(page));
  await expect(app.button('Remove cover 1')).toBeVisible();
  await app.save();
  await app.back();
  await app.menu('Settings');
  reply.resolve(FOUND);
  await expect(app.text('There is nothing to fetch')).toBeVisible();
  expect(asked(requests)).toEqual([ISBNS[0]]);
  expect((await app.exportBackup()).covers).toMatchObject([
    { kind: 'user_photo' },
    { kind: 'user_photo' },
  ]);
});

test('a source that is down ends the run, and its books are asked for again, last @long', async ({
  app,
  page,
}) => {
  const [down, lastReply] = [{ status: 503 }, Promise.withResolvers()];
  const requests = await fakeSources(page, {
    openLibrary: (url) => (url.includes(ISBNS[3]) ? lastReply.promise : down),
  });
  await app.seed({ books: BOOKS }, '/settings');
  await fetchCovers(app);
  await expect(app.screen.getByRole('alert')).toContainText('Open Library is not available');
  await expect(app.text('4 covers to look for')).toBeVisible();
  await fetchCovers(app);
  await expect.poll(() => asked(requests).slice(0, 4)).toEqual(ISBNS);
  await app.setOffline(true);
  lastReply.resolve(down);
  await expect(app.screen.getByRole('alert')).toContainText('needs a connection');
});
