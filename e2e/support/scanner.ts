import { expect } from '@playwright/test';
import { installCamera } from './camera';
import { fakeSources, openLibraryReply } from './sources';
import { storedRows } from './storage';
import { unlock } from './store';

export const PRICE_CODE = '1920055025004';

export const hold = (page, ...codes) => page.evaluate((codes) => camera.show({ codes }), codes);

export const runningCameras = (page) =>
  page.evaluate(() => camera.tracks.filter(({ readyState }) => readyState === 'live').length);

export const rowsOf = (app) => app.screen.locator('app-scanned-book');

export const captionOf = (app) => app.screen.locator('.caption');

/** Unlocks the app, and opens the scanner from Add book with the fake camera. */
export async function openScanner(app, options) {
  await app.page.context().addInitScript(installCamera, options);
  await unlock(app.page);
  await app.page.goto('/add');
  await app.screen.locator('ion-button.scan').click();
  await expect(app.screen.locator('app-viewfinder')).toBeVisible();
}

export async function openMany(app) {
  await openScanner(app);
  await app.button('Scan many').click();
}

export const savedBooks = async (page) =>
  (await storedRows(page)).books.toSorted((a, b) => `${a.isbn13}`.localeCompare(`${b.isbn13}`));

/** Holds up one book after another, each until it is on the list. */
export async function scanAll(app, isbns) {
  for (const isbn of isbns) {
    const before = await rowsOf(app).count();
    await hold(app.page, isbn);
    await expect(rowsOf(app)).toHaveCount(before + 1);
  }
}

/** Makes Open Library know each ISBN under the titles of its editions. */
export function fakeShelf(page, titlesByIsbn, replies) {
  const openLibrary = async (url) => {
    const isbn = new URL(url).searchParams.get('isbn');
    const editions = ((await titlesByIsbn[isbn]) ?? []).map((title, index) => ({
      key: `/books/OL${isbn}${index}M`,
      title,
      publisher: ['Acme'],
      publish_date: ['2004'],
      isbn: [isbn],
      cover_i: replies?.cover ? 1 + index : undefined,
    }));
    return openLibraryReply(...editions);
  };
  return fakeSources(page, { openLibrary, ...replies });
}

/** Counts the frames that the decoder answers, so that a test can see it pass a code by. */
export function countFrames(page) {
  return page.addInitScript(() => {
    window.framesRead = 0;
    window.Worker = class extends Worker {
      constructor(...options) {
        super(...options);
        this.addEventListener(
          'message',
          ({ data }) => (window.framesRead += +Array.isArray(data.value)),
        );
      }
    };
  });
}

/** That many frames take longer than the scanner remembers a code that has gone. */
export async function afterFrames(page, count = 64) {
  const start = await page.evaluate(() => window.framesRead);
  await page.waitForFunction((end) => window.framesRead >= end, start + count);
}
