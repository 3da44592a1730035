import { expect, test } from './support/app';
import { colourAt, paint, picture, withExif } from './support/images';
import { book, collection, cover, manyBooks, uuid } from './support/records';
import { fillStorage, storedRows } from './support/storage';

const EDIT = `/books/${uuid(1)}/edit`;
const image = (app) => app.screen.locator('app-book-cover img');

test('check 10: the main cover chosen in Edit shows in the grid at once', async ({ app, page }) => {
  await app.seed({ books: [book(1)] });
  await app.books.click();
  await app.edit();
  await app.addPhoto(await paint(page, { colour: 'red' }));
  await app.addPhoto(await paint(page, { colour: 'lime' }));
  await expect(image(app)).toHaveCount(2);
  await app.save();
  for (const [action, colour] of [
    ['Set as main cover', 'lime'],
    ['Remove cover 2', 'red'],
  ]) {
    await app.edit();
    await app.button(action).click();
    await app.save();
    await app.back();
    await expect.poll(() => colourAt(image(app))).toBe(colour);
    await app.books.click();
  }
});

test('a photo is stored upright, at 1600 px, without its EXIF data', async ({ app, page }) => {
  await app.seed({ books: [book(1)] }, EDIT);
  await app.addPhoto(withExif(await paint(page, { width: 3000, height: 2000 }), 'Secret Street'));
  await expect(image(app)).toBeVisible();
  await app.save();
  await expect.poll(() => colourAt(image(app), 0.8, 0.2)).toBe('red');
  expect(await colourAt(image(app), 0.2, 0.8)).toBe('blue');
  const [stored] = (await app.exportBackup()).covers;
  expect(stored).toMatchObject({ width: 1067, height: 1600, kind: 'user_photo' });
  expect(Buffer.from(stored.jpeg, 'base64').toString('latin1')).not.toMatch(/Exif|Secret/);
  await page.goto('/library');
  await expect(image(app)).toHaveJSProperty('naturalHeight', 600);
});

test('a small transparent PNG gets a light ground and is not enlarged', async ({ app, page }) => {
  await app.seed({ books: [book(1)] }, EDIT);
  await app.addPhoto(await paint(page, { type: 'image/png' }), 'image/png');
  await expect(image(app)).toBeVisible();
  await app.save();
  await expect.poll(() => colourAt(image(app), 0.8, 0.5)).toBe('white');
  await expect(image(app)).toHaveJSProperty('naturalWidth', 60);
});

test('a bad file gets a message that names the cause, with the form intact @long', async ({
  app,
  page,
}) => {
  await page.goto('/books/new');
  await app.fill({ Title: 'Kept' });
  const jpeg = await paint(page, { width: 600, height: 900 });
  for (const [buffer, type, message] of [
    [Buffer.from('%PDF'), 'application/pdf', 'not an image'],
    [Buffer.from('nonsense'), 'image/jpeg', 'damaged'],
    [Buffer.alloc(50_000_001), 'image/jpeg', 'larger than 50 MB'],
    [jpeg.subarray(0, jpeg.length / 2), 'image/jpeg', 'damaged'],
  ]) {
    await app.addPhoto(buffer, type);
    await expect(app.screen.getByRole('alert')).toContainText(message);
  }
  const chooser = page.waitForEvent('filechooser');
  await app.button('Add photo').click();
  await (await chooser).element().dispatchEvent('cancel');
  await expect(app.screen.getByRole('alert')).toHaveCount(0);
  await expect(app.field('Title')).toHaveValue('Kept');
});

test('an eleventh cover is refused, and Cancel leaves the ten untouched', async ({ app, page }) => {
  const red = await picture(page);
  const covers = Array.from({ length: 10 }, (_, index) => cover(10 + index, 1, red));
  await app.seed({ books: [book(1, { mainCoverId: uuid(10) })], covers }, EDIT);
  await app.button('Add photo').click();
  await expect(app.screen.getByRole('alert')).toContainText('at most 10 covers');
  await app.button('Remove cover 1').click();
  await app.button('Cancel').click();
  await app.answer('Discard');
  expect((await app.exportBackup()).covers).toEqual(covers);
});

test('a book, its covers and its links are saved together or not at all', async ({ app, page }) => {
  await app.seed({ collections: [collection(2, 'A')] }, '/books/new');
  await app.fill({ Title: 'Whole' });
  await app.field('A').check();
  await app.addPhoto(await paint(page));
  await expect(image(app)).toBeVisible();
  await fillStorage(page, 'books');
  await app.button('Save').click();
  await expect(app.text('storage is full')).toBeVisible();
  expect(await storedRows(page)).toMatchObject({
    books: [],
    covers: [],
    images: [],
    thumbnails: [],
    tally: [{ books: 0 }],
  });
});

test('the grid holds only the thumbnails in view', async ({ app, page }) => {
  const red = await picture(page);
  await app.seed({
    books: manyBooks(150),
    covers: manyBooks(150).map((_, index) => cover(1000 + index, index + 1, red)),
  });
  for (let top = 0; top < 12_000; top += 1500) {
    await app.screen
      .locator('app-row-scroller')
      .evaluate((element, y) => (element.scrollTop = y), top);
    await expect(image(app).nth(6)).toBeInViewport();
  }
  expect(await page.locator('app-book-cover img').count()).toBeLessThan(30);
});

test('a resizer that cannot be loaded says so, and the next photo starts another', async ({
  app,
  page,
  context,
}) => {
  await context.route('**/worker-*.js', (route) => route.abort());
  await app.seed({ books: [book(1)] }, EDIT);
  await app.addPhoto(await paint(page));
  await expect(app.text('could not be loaded')).toBeVisible();
  await context.unroute('**/worker-*.js');
  await app.addPhoto(await paint(page));
  await expect(app.button('Main cover')).toBeVisible();
});

test('a save that waits for a photo says so, and Discard calls it off', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (job) {
      window.resize = () =>
        new Promise((done) => {
          this.addEventListener('message', () => setTimeout(done));
          postMessage.call(this, job);
        });
    };
  });
  await app.seed({ books: [book(1)] }, EDIT);
  await app.fill({ Title: 'Changed' });
  await app.addPhoto(await paint(page));
  await expect(app.text('Getting the cover')).toBeVisible();
  await app.button('Save').click();
  await expect(app.text('Saving as soon as')).toBeInViewport();
  await app.button('Cancel').click();
  await expect(app.dialog).toBeVisible();
  await page.evaluate(() => window.resize());
  await app.answer('Discard');
  expect(await app.exportBackup()).toMatchObject({ books: [{ title: 'Book 1' }], covers: [] });
});
