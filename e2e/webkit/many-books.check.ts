import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Key } from 'selenium-webdriver';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { frozen, thawDatabases } from '../support/frozen';
import { startWebKit } from './browser';

const folder = mkdtempSync(join(tmpdir(), 'book-library-'));
let webKit;

beforeAll(async () => void (webKit = await startWebKit()));
afterAll(() => webKit?.stop().finally(() => rmSync(folder, { recursive: true })));

const click = async (selector) => (await webKit.onScreen(selector)).click();
const textOf = (selector) =>
  expect.poll(async () => (await webKit.onScreen(selector)).getText(), { timeout: 30_000 });

// Each of the three is one long transaction, which WebKit must not end early.
it('migrates a library, adds a long list to it, and moves all its books', async () => {
  const page = { goto: webKit.goto, evaluate: (...args) => webKit.driver.executeScript(...args) };
  await thawDatabases(page, frozen('database', 4));
  const rows = Array.from({ length: 5000 }, (_, at) => `Row ${at},Tag ${at % 7}`);
  writeFileSync(join(folder, 'list.csv'), ['Title,Tags', ...rows].join('\n'));

  await webKit.goto('/import');
  await (await webKit.onScreen('input[type=file]')).sendKeys(join(folder, 'list.csv'));
  await click('.foot ion-button');
  await textOf('.callout').toContain('5,000 books were added');

  await webKit.goto('/library');
  await textOf('.count').toContain('5,006 books');
  await click('.count + button');
  await click('app-selection-bar .state .chip');
  await click('app-selection-bar fieldset:enabled button');
  await (await webKit.onScreen('dialog input')).sendKeys('Attic', Key.ENTER);
  await webKit.find('.banner');

  await webKit.goto('/shelves');
  await textOf('.open').toMatch(/Attic\s+5,006/);
});
