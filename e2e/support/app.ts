import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { seedLibrary } from './seed';
import { countLibraries } from './storage';

export { expect };
export { contentOf } from './records';

/** The app as a reader uses it. */
export class App {
  constructor(readonly page) {}

  /** Ionic keeps earlier screens in the page, hidden. */
  get screen() {
    return this.page
      .locator('ion-router-outlet > .ion-page:not(.ion-page-hidden):not(.ion-page-invisible)')
      .last();
  }

  get dialog() {
    return this.page.getByRole('alertdialog');
  }

  get books() {
    return this.screen.locator('app-bookcase .cell a[href^="/books/"]');
  }

  get titles() {
    return this.books.locator('.title');
  }

  button = (name) => this.screen.getByRole('button', { name, exact: true });
  field = (label) => this.screen.getByLabel(label, { exact: true });
  text = (text) => this.screen.getByText(text);
  toggle = (name) => this.screen.getByRole('switch', { name });
  heading = (name) => this.screen.getByRole('heading', { name, exact: true });

  /**
   * The app's own files stay within reach, as they do on a phone. Cutting the real network would
   * fail whichever of them is still loading; offline.spec.ts does that, with the service worker.
   */
  setOffline(isOffline) {
    return this.page.evaluate((isOnline) => {
      Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
      dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
    }, !isOffline);
  }

  /** Fails the request for the file that holds this component. */
  failCodeOf(selector) {
    return this.page.route('**/chunk-*.js', (route) => {
      const code = readFileSync(`www${new URL(route.request().url()).pathname}`, 'utf8');
      return code.includes(selector) ? route.abort() : route.continue();
    });
  }

  async answer(name) {
    await expect(this.dialog).toBeVisible();
    // A question ignores taps at first, and no test has to sit that out.
    await this.page
      .locator('app-double-tap-guard')
      .evaluate((guard) => guard.getAnimations().forEach((timer) => timer.finish()));
    await this.dialog.getByRole('button', { name, exact: true }).click();
    await expect(this.page.locator('ion-alert')).toHaveCount(0);
  }

  async fill(fields) {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  async save() {
    await this.button('Save').click();
    await expect(this.button('Delete')).toBeVisible();
  }

  async addBook(fields) {
    await this.page.goto('/books/new');
    await this.fill(fields);
    await this.save();
  }

  async deleteBook(id) {
    await this.page.goto(`/books/${id}`);
    await this.button('Delete').click();
    await this.answer('Delete');
    await expect(this.heading('Library')).toBeVisible();
  }

  async deleteCollection(name) {
    await this.collectionMenu(name, 'Delete');
    await this.answer('Delete');
  }

  async collectionMenu(name, item) {
    await this.button(`Options for ${name}`).click();
    await this.page.locator('ion-action-sheet').getByRole('button', { name: item }).click();
    await expect(this.page.locator('ion-action-sheet')).toHaveCount(0);
  }

  async edit() {
    await this.screen.getByRole('link', { name: 'Edit' }).click();
    await expect(this.field('Title')).toBeVisible();
  }

  async back() {
    await this.button('Back').click();
    await expect(this.heading('Library')).toBeVisible();
  }

  async menu(name) {
    await this.button('Menu').click();
    await this.page.locator('ion-menu').getByRole('link', { name }).click();
    await expect(this.heading(name)).toBeVisible();
  }

  async lookUp(isbn) {
    await this.field('ISBN').fill(isbn);
    await this.button('Look up').click();
  }

  async addPhoto(buffer, mimeType = 'image/jpeg', button = 'Add photo') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button(button).click();
    await (await chooser).setFiles({ name: 'photo', mimeType, buffer });
  }

  /** Takes a backup as an object, as text, or as `{ path }`. */
  async chooseBackup(content) {
    if (!this.page.url().endsWith('/settings')) await this.page.goto('/settings');
    const text = typeof content === 'string' ? content : JSON.stringify(content);
    const file = content.path ?? {
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    };
    await this.screen.locator('input[type=file]').setInputFiles(file);
  }

  async importBackup(content) {
    await this.chooseBackup(content);
    await this.page.locator('.alert-button-role-destructive').click();
    await expect(this.screen.locator('app-backup-section [role=status]')).toBeVisible({
      timeout: 60_000,
    });
    // The old library is deleted after the outcome shows. No test must take that for its own.
    await expect.poll(() => countLibraries(this.page)).toBe(1);
  }

  async seed(parts, url = '/library') {
    await seedLibrary(this.page, parts);
    await this.page.goto(url);
  }

  async exportBackup() {
    if (!this.page.url().endsWith('/settings')) await this.page.goto('/settings');
    const download = this.page.waitForEvent('download');
    await this.button('Export backup').click();
    const path = await (await download).path();
    // The export is noted after the download. Until then a reader could start nothing else.
    await expect(this.page.locator('app-progress-dialog')).toHaveCount(0);
    return JSON.parse(readFileSync(path, 'utf8'));
  }
}

export const test = base.extend({
  app: async ({ page, context }, use) => {
    const errors = [];
    context.on('weberror', (error) => errors.push(error.error()));
    await use(new App(page));
    expect(errors).toEqual([]);
  },
});
