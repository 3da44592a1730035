import { resolve } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startWebKit } from './browser';

let webKit;

beforeAll(async () => void (webKit = await startWebKit()));
afterAll(() => webKit?.stop());

const click = async (selector) => (await webKit.onScreen(selector)).click();
const type = async (selector, text) => (await webKit.onScreen(selector)).sendKeys(text);

async function addBook(title, photo?) {
  await webKit.goto('/books/new');
  await type('app-text-field input', title);
  if (photo) {
    // WebDriver would cancel the file dialog. It hands the file to the input itself.
    await webKit.driver.executeScript(() => (HTMLInputElement.prototype.click = () => undefined));
    await click('app-cover-editor ion-button');
    await (await webKit.find('input[type=file]')).sendKeys(resolve(photo));
    await webKit.onScreen('app-cover-editor img');
  }
  await click('.bar-action');
  await webKit.onScreen('article');
}

it('adds a book with a photo, finds it, exports it, and still has it after a restart', async () => {
  await addBook('Sea Glass', 'docs/phone.jpg');
  await addBook('Other');

  await webKit.goto('/library');
  await type('input[type=search]', 'glass');
  await webKit.waitFor(() => document.querySelectorAll('app-book-tile').length === 1);
  const title = await webKit.onScreen('app-book-tile .title');
  expect(await title.getProperty('textContent')).toBe('Sea Glass');

  await webKit.goto('/settings');
  // WebDriver cannot reach a download, so the file is read where the app hands it over.
  await webKit.driver.executeScript(() => {
    HTMLAnchorElement.prototype.click = async function () {
      window.exported = await (await fetch(this.href)).text();
    };
  });
  await click('app-backup-section ion-button');
  expect(JSON.parse(await webKit.waitFor(() => window.exported))).toMatchObject({
    books: { length: 2 },
    covers: [{ width: 390, jpeg: expect.stringMatching(/^\/9j\//) }],
  });
  await webKit.onScreen('app-outcome[role=status]');

  await webKit.goto('/icon.svg');
  await webKit.goto('/library');
  expect(
    await webKit.waitFor(() => document.querySelector('app-book-tile img')?.naturalWidth),
  ).toBe(390);
});

it('starts again each time that it is left by its address', async () => {
  for (let visit = 0; visit < 30; visit++) {
    await webKit.goto(visit % 2 ? '/library' : '/collections');
    await webKit.onScreen(visit % 2 ? 'app-book-tile' : 'app-name-form');
  }
  expect(await (await webKit.onScreen('h1')).getText()).toBe('Library');
});
