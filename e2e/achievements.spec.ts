import fc from 'fast-check';
import { expect, test } from './support/app';
import { backup, book, collection, manyBooks, uuid } from './support/records';
import { storedRows } from './support/storage';
import { unlock } from './support/store';

const badge = (app, name) => app.screen.getByRole('listitem').filter({ hasText: name });
const notices = (page) => page.locator('ion-toast');
const NINE_READ = manyBooks(9).map((record) => ({ ...record, readingStatus: 'read' }));

test('progress counts before the unlock, an import too, and nothing nags @long', async ({
  app,
  page,
}) => {
  const collections = [1, 2, 3, 4].map((number) => collection(number, `C${number}`));
  await app.importBackup(backup({ books: NINE_READ, collections }));
  await app.addBook({ Title: 'Tenth', Notes: 'Good', 'New collection': 'Fifth' });
  await page.waitForLoadState('networkidle');
  await expect(notices(page)).toHaveCount(0);
  await unlock(page);
  await page.goto('/achievements');
  await expect(app.screen.getByRole('listitem')).toHaveText([
    /First book.*Earned \w+ \d+, \d{4}/,
    /Shelf builder.*10 of 25/,
    /Finisher.*9 of 10/,
    /Collector.*Earned/,
    /Note keeper.*1 of 10/,
  ]);
  await expect(app.screen.getByRole('progressbar', { name: 'Finisher' })).toHaveJSProperty(
    'value',
    9,
  );
  await expect(notices(page)).toHaveCount(0);
});

test('a badge gets one notice, and outlasts a deletion and a backup @long', async ({
  app,
  page,
}) => {
  await unlock(page);
  await app.seed({ books: [...NINE_READ, book(10)] }, `/books/${uuid(10)}`);
  await app.field('Read').check();
  await expect(notices(page)).toHaveText(['New badge: Finisher']);
  await app.field('Unread').check();
  await app.field('Read').check();
  await expect(notices(page)).toHaveCount(0);
  await app.deleteBook(uuid(10));
  const exported = await app.exportBackup();
  expect(exported.badges.map(({ id }) => id)).toEqual(['finisher', 'firstBook']);
  exported.badges[0].earnedAt = '2020-02-03T12:00:00.000Z';
  await app.importBackup(exported);
  await app.menu('Achievements');
  await expect(badge(app, 'Finisher')).toContainText('Earned February 3, 2020');
});

test('after any changes, the counts equal a recount @long', async ({ app, page }) => {
  test.slow();
  const changes = {
    own: () => app.toggle('Owned').click(),
    read: () => app.field('Read').check(),
    unread: () => app.field('Unread').check(),
    note: () => app.edit().then(() => app.fill({ Notes: 'A' }).then(() => app.save())),
    unnote: () => app.edit().then(() => app.fill({ Notes: ' ' }).then(() => app.save())),
    add: () => app.addBook({ Title: crypto.randomUUID(), Notes: 'B' }),
    delete: (id) => app.deleteBook(id),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(changes)), fc.nat());
  const fields = fc.record({
    owned: fc.boolean(),
    readingStatus: fc.constantFrom('unread', 'reading', 'read'),
    notes: fc.constantFrom(null, 'C'),
  });
  const seven = { minLength: 7, maxLength: 7 };
  await fc.assert(
    fc.asyncProperty(fc.array(fields, seven), fc.array(step, seven), async (drawn, steps) => {
      let books = drawn.map((values, index) => book(index, values));
      await app.seed({ books });
      for (const [change, pick] of steps) {
        const { id } = books[pick % books.length];
        await page.goto(`/books/${id}`);
        await changes[change](id);
        const rows = await storedRows(page);
        books = rows.books;
        expect(rows.tally[0]).toEqual({
          books: books.length,
          owned: books.filter(({ owned }) => owned).length,
          read: books.filter(({ readingStatus }) => readingStatus === 'read').length,
          withNotes: books.filter(({ notes }) => notes).length,
        });
      }
    }),
    { seed: 1455, numRuns: 4, endOnFailure: true },
  );
});
