import { expect, test } from './support/app';
import { book, collection, manyBooks, uuid } from './support/records';
import { fillStorage, storedRows } from './support/storage';

test.use({ hasTouch: true });

/** Taps one spot twice, whatever is there the second time. */
async function tapTwice(page, target, pause = 400) {
  // A trial click could reach the guard, which would then cover the first tap.
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const spot = [x + width / 2, y + height / 2];
  // The pause runs in the page, so that a busy machine cannot stretch it past the guard.
  await page.evaluate(() =>
    addEventListener(
      'click',
      () => document.querySelector('app-double-tap-guard').getAnimations().at(-1).pause(),
      { once: true },
    ),
  );
  await page.touchscreen.tap(...spot);
  await page.waitForTimeout(pause);
  const guard = page.locator('app-double-tap-guard');
  await guard.evaluate((element, ms) => (element.getAnimations().at(-1).currentTime = ms), pause);
  await page.touchscreen.tap(...spot);
  await guard.evaluate((element) => element.getAnimations().forEach((timer) => timer.finish()));
}

test('on a cover, it only opens the book', async ({ app, page }) => {
  const books = manyBooks(9);
  await app.seed({ books });
  await tapTwice(page, app.books.nth(7));
  await expect(app.heading('Book 8')).toBeVisible();
  expect((await storedRows(page)).books).toEqual(books);
});

test('on Save, it does not reopen the form', async ({ app, page }) => {
  await app.seed({ books: [book(1)] }, `/books/${uuid(1)}/edit`);
  await tapTwice(page, app.button('Save'));
  await app.back();
});

test('on Owned, it leaves the offer open', async ({ app, page }) => {
  await app.seed({ books: [book(1, { owned: false, wishlist: true })] }, `/books/${uuid(1)}`);
  await tapTwice(page, app.toggle('Owned'));
  await app.answer('Remove');
  await expect(app.toggle('Owned')).toBeChecked();
});

test('the offer does not follow a write that failed', async ({ app, page }) => {
  await app.seed({ books: [book(1, { owned: false, wishlist: true })] }, `/books/${uuid(1)}`);
  await fillStorage(page, 'books');
  await app.toggle('Owned').click();
  await expect(app.dialog).toContainText('storage is full');
  await app.answer('OK');
});

test('in Collections, it neither complains nor opens the menu', async ({ app, page }) => {
  await app.seed({ collections: [collection(1, 'A')] }, '/collections');
  await app.fill({ 'New collection': 'B' });
  await tapTwice(page, app.button('Create'));
  await app.collectionMenu('A', 'Rename');
  await app.fill({ Name: 'C' });
  await tapTwice(page, app.button('Save'));
  await app.button('C 0 books').click({ trial: true });
  await expect(page.locator('ion-action-sheet, [role=alert]')).toHaveCount(0);
});

test('a question cannot be answered as it appears, whatever opened it', async ({ app, page }) => {
  const read = { readingStatus: 'read', finishedAt: '2019-07-24T12:00:00.000Z' };
  await app.seed({ books: [book(1, read)] }, `/books/${uuid(1)}`);
  await expect(app.field('Read')).toBeChecked();
  // Held, so that a busy machine cannot outlast the guard.
  await page.evaluate(() =>
    addEventListener('ionAlertWillPresent', () =>
      document.querySelector('app-double-tap-guard').getAnimations().at(-1).pause(),
    ),
  );
  await app.field('Reading').tap();
  await expect(app.dialog).toBeVisible();
  await app.dialog.getByRole('button', { name: 'Same reading' }).tap({ force: true });
  await page.locator('app-double-tap-guard').evaluate((guard) => guard.getAnimations()[0].finish());
  await app.answer('New reading');
  await expect(app.screen.locator('app-earlier-readings').getByText('July 24, 2019')).toBeVisible();
});

/** As a busy phone hands over what has piled up: one event after the other, with no frame between. */
async function inOneFrame(page, steps) {
  const handles = await Promise.all(steps.map(([target]) => target.elementHandle()));
  await page.evaluate(
    async ([elements, texts]) => {
      for (const [at, element] of elements.entries()) {
        if (texts[at]) Object.assign(element, { value: texts[at] });
        if (texts[at]) element.dispatchEvent(new Event('input', { bubbles: true }));
        else element.click();
        await Promise.resolve();
      }
    },
    [handles, steps.map(([, text]) => text)],
  );
}

test('two filters that are tapped within one frame both count', async ({ app, page }) => {
  const wish = { owned: false, wishlist: true };
  const read = { readingStatus: 'read' };
  await app.seed({ books: [book(1, wish), book(2, { ...wish, ...read }), book(3, read)] });
  await expect(app.titles).toHaveCount(3);
  await inOneFrame(page, [[app.button('Wishlist')], [app.button('Read')]]);
  await expect(app.titles).toHaveText(['Book 2']);
});

test('two fields that are typed in within one frame both count', async ({ app, page }) => {
  await app.seed({ books: [book(1, { series: [{ name: 'Tid' }] })] }, `/books/${uuid(1)}/edit`);
  await inOneFrame(page, [
    [app.field('Series'), 'Tides'],
    [app.field('Number'), '2'],
  ]);
  await app.save();
  expect((await storedRows(page)).books[0].series).toEqual([{ name: 'Tides', number: '2' }]);
});

test('a dialog opens again in the frame in which it closed', async ({ app, page }) => {
  await app.seed({ books: manyBooks(2) });
  await app.button('Filters').click();
  await page.locator('dialog[open]').evaluate(
    (dialog, opener) =>
      new Promise((done) => {
        // The listener of a later phase stands for a tap that was waiting its turn.
        const tapAfterwards = () => dialog.addEventListener('close', () => done(opener.click()));
        document.addEventListener('close', tapAfterwards, { capture: true, once: true });
        dialog.close();
      }),
    await app.button('Filters').and(page.locator('[aria-haspopup]')).elementHandle(),
  );
  await expect(app.button('Show 2 books')).toBeVisible();
});
