import { App, expect, test } from './support/app';
import { colourAt, paint, picture } from './support/images';
import { FakePhone, pressBack } from './support/phone';
import { book, cover, uuid } from './support/records';
import { fillStorage } from './support/storage';

const DETAIL = `/books/${uuid(1)}`;
const MEDIA = `${DETAIL}/media`;

const inView = (app) => app.screen.locator('.swiper-slide-active img');
const position = (app) => app.screen.getByRole('status');
const widthInView = async (app) => (await inView(app).boundingBox()).width;

async function seed(app, colours, url = MEDIA, main = 0) {
  const covers = [];
  for (const [at, colour] of colours.entries()) {
    const addedAt = `2026-03-0${at + 1}T12:00:00.000Z`;
    covers.push({ ...cover(21 + at, 1, await picture(app.page, colour)), addedAt });
  }
  await app.seed({ books: [book(1, { mainCoverId: covers[main]?.id ?? null })], covers }, url);
}

async function openViewer(app) {
  await app.books.click();
  await app.screen.getByRole('link', { name: 'View the covers' }).click();
  await expect(app.screen.locator('app-title-bar h1')).toBeFocused();
}

/** Real touch input: each finger goes from one x to another, and slows so as not to fling. */
async function drag(page, ...fingers) {
  const input = await page.context().newCDPSession(page);
  const at = (share) =>
    fingers.map(([from, to], id) => ({ id, x: from + (to - from) * share, y: 400 }));
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 10; step++)
    await input.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: at(1 - (1 - step / 10) ** 3),
    });
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('check 10: the second photo becomes the main cover, and the tile shows it', async ({
    app,
    page,
  }) => {
    await seed(app, ['red', 'lime'], '/library');
    await expect.poll(() => colourAt(app.books.locator('img'))).toBe('red');
    await openViewer(app);
    await expect(position(app)).toHaveText('1 of 2');
    await expect(inView(app)).toBeVisible();
    await drag(page, [340, 50]);
    await expect(position(app)).toHaveText('2 of 2');
    await app.button('Set as main cover').tap();
    await expect(app.button('Main cover')).toHaveAttribute('aria-pressed', 'true');
    await app.button('Back').press('Enter');
    await expect(app.button('Delete')).toBeVisible();
    await app.back();
    await expect.poll(() => colourAt(app.books.locator('img'))).toBe('lime');
  });

  test('a pinch zooms in and out, and a drag then moves the image', async ({ app, page }) => {
    await seed(app, ['red', 'lime']);
    const width = await widthInView(app);
    await drag(page, [170, 120], [220, 270]);
    await expect.poll(() => widthInView(app)).toBeGreaterThan(width * 2);
    const { x } = await inView(app).boundingBox();
    await drag(page, [240, 160]);
    await expect.poll(async () => (await inView(app).boundingBox()).x).toBeLessThan(x - 40);
    await expect(position(app)).toHaveText('1 of 2');
    await drag(page, [40, 180], [350, 210]);
    await expect.poll(() => widthInView(app)).toBeCloseTo(width, 0);
  });

  test('a double tap zooms, and the zoom ends with the image', async ({ app, page }) => {
    await seed(app, ['red', 'lime']);
    const width = await widthInView(app);
    await page.touchscreen.tap(195, 400);
    await page.touchscreen.tap(195, 400);
    await expect.poll(() => widthInView(app)).toBeGreaterThan(width * 2);
    await page.keyboard.press('ArrowRight');
    await expect(position(app)).toHaveText('2 of 2');
    await page.keyboard.press('ArrowLeft');
    await expect(position(app)).toHaveText('1 of 2');
    await expect.poll(() => widthInView(app)).toBeCloseTo(width, 0);
  });
});

test('it opens on the main cover, and holds only that and its neighbours', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    window.held = new Set();
    URL.createObjectURL = (blob) => [...window.held.add(createObjectURL(blob))].at(-1);
    URL.revokeObjectURL = (url) => window.held.delete(url) && revokeObjectURL(url);
  });
  const held = () => page.evaluate(() => window.held.size);
  await seed(app, ['red', 'red', 'lime', 'red', 'white'], MEDIA, 2);
  await expect(position(app)).toHaveText('3 of 5');
  await expect.poll(() => colourAt(inView(app))).toBe('lime');
  await expect.poll(held).toBe(3);
  await app.button('Next image').click();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowRight');
  await expect(position(app)).toHaveText('5 of 5');
  await expect.poll(() => colourAt(inView(app))).toBe('white');
  await expect.poll(held).toBe(2);
});

test('photos are deleted after a question, and the last one leads to the book', async ({
  app,
  page,
}) => {
  await seed(app, ['red', 'lime', 'white'], MEDIA, 1);
  await app.button('Delete photo').click();
  await expect(app.dialog).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await app.answer('Cancel');
  await expect(position(app)).toHaveText('2 of 3');
  for (const [text, colour] of [
    ['2 of 2', 'white'],
    ['1 of 1', 'red'],
  ]) {
    await app.button('Delete photo').click();
    await app.answer('Delete');
    await expect(position(app)).toHaveText(text);
    await expect.poll(() => colourAt(inView(app))).toBe(colour);
    await expect(inView(app)).toBeInViewport({ ratio: 0.9 });
  }
  await app.button('Delete photo').click();
  await app.answer('Delete');
  await expect(app.screen.getByRole('link', { name: 'Add a cover' })).toBeVisible();
  await expect(page).toHaveURL(DETAIL);
  await app.back();
});

test('it follows another window, and leaves when that deletes the book @long', async ({
  app,
  page,
  context,
}) => {
  await seed(app, ['red', 'lime', 'white'], '/library', 1);
  await openViewer(app);
  await expect(position(app)).toHaveText('2 of 3');
  const other = new App(await context.newPage());
  await other.page.goto(`${DETAIL}/edit`);
  await other.button('Remove cover 1').click();
  await other.save();
  await expect(position(app)).toHaveText('1 of 2');
  await expect.poll(() => colourAt(inView(app))).toBe('lime');
  await other.button('Delete').click();
  await other.answer('Delete');
  await expect(app.heading('Your library is empty')).toBeVisible();
  await expect(page).toHaveURL('/library');
});

test('a book with no image offers to add one, and says why a file is refused', async ({
  app,
  page,
}) => {
  await seed(app, [], DETAIL);
  await app.screen.getByRole('link', { name: 'Add a cover' }).click();
  await app.addPhoto(Buffer.from('no image'));
  await expect(app.screen.getByRole('alert')).toContainText('image');
  await app.addPhoto(await paint(page, { colour: 'lime' }));
  await expect.poll(() => colourAt(inView(app))).toBe('lime');
  await expect(app.button('Main cover')).toBeVisible();
});

test('a change that cannot be saved is shown, and changes nothing', async ({ app, page }) => {
  await seed(app, ['red', 'lime']);
  await app.button('Next image').click();
  await fillStorage(page, 'books');
  await app.button('Set as main cover').click();
  await expect(app.dialog).toContainText('storage is full');
  await app.answer('OK');
  await expect(app.button('Set as main cover')).toBeVisible();
});

test('it fills a tablet, and Back gives the menu its place again', async ({
  app,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await seed(app, ['red']);
  await new FakePhone().install(context);
  await page.goto('/library');
  await openViewer(app);
  await expect.poll(async () => (await app.screen.boundingBox()).width).toBe(1180);
  await expect(inView(app)).toBeVisible();
  await pressBack(page);
  await expect(page).toHaveURL(DETAIL);
  await expect(page.getByRole('link', { name: 'Settings' })).toBeVisible();
});
