import { test as base, contentOf, expect } from './support/app';
import { colourAt, paint, picture } from './support/images';
import { FakePhone, pause, pressBack, refuse, share } from './support/phone';
import { backup, book, collection, cover, link, uuid } from './support/records';
import { deleteDatabases, evict } from './support/storage';

const test = base.extend({
  phone: [({ context }, use) => new FakePhone().install(context).then(use), { auto: true }],
  library: async ({ app, page, phone }, use) => {
    const library = backup({
      settings: { language: 'en', viewMode: 'list', sortKey: 'year', sortDir: 'desc' },
      books: [book(1, { mainCoverId: uuid(5), notes: 'Été' }), book(2)],
      collections: [collection(3, 'A')],
      bookCollections: [link(1, 3)],
      covers: [cover(5, 1, await picture(page)), cover(6, 1, await picture(page, 'lime'))],
    });
    await app.importBackup(library);
    await phone.hasCopied(2);
    await use(library);
  },
});

test('export goes to the share sheet, and Clear cache removes its file @long', async ({
  app,
  phone,
  library,
}) => {
  expect(contentOf(await share(app, phone))).toEqual(contentOf(library));
  await app.button('Clear cache').click();
  await expect(app.text('Cache cleared')).toBeVisible();
  expect(phone.paths(/^CACHE/)).toEqual([]);
  expect(phone.paths(/\.jpg$/)).toHaveLength(2);
});

test('a cancelled share does not count as an export', async ({ app, page, phone }) => {
  phone.refuse('share', undefined, 'Share canceled');
  await page.goto('/settings');
  await app.button('Export backup').click();
  await expect.poll(() => phone.callsTo('share')).toHaveLength(1);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.text('No export yet')).toBeVisible();
  await expect(app.screen.locator('.callout')).toHaveCount(0);
});

test('Android saves a backup and a list on the device, and never half of one', async ({
  app,
  phone,
}) => {
  const save = (section) =>
    app.screen.locator(section).getByRole('button', { name: 'Save on this device' }).click();
  await app.seed({ books: [book(1)] }, '/settings');
  phone.overrides.mkdir = (options) =>
    options.directory === 'DOCUMENTS'
      ? refuse('OS-PLUG-FILE-0007')
      : phone.plugins.Filesystem.mkdir(options);
  await save('app-backup-section');
  await expect(app.text('may not write to this device’s storage')).toBeVisible();

  phone.overrides = {
    copy: (options) => (phone.plugins.Filesystem.copy(options), refuse('OS-PLUG-FILE-0013')),
  };
  await save('app-backup-section');
  await expect(app.text('could not be read or written')).toBeVisible();
  expect(phone.paths(/^DOCUMENTS/)).toEqual([]);
  await expect(app.text('No export yet')).toBeVisible();

  phone.overrides = {};
  await save('app-backup-section');
  await expect(app.text('Saved as Documents/Book Library/book-library-')).toBeVisible();
  await expect(app.text('Last export')).toBeVisible();
  await save('app-lists-section');
  await expect(app.text('Saved as Documents/Book Library/book-list-')).toBeVisible();
  const [json, csv] = phone.paths(/^DOCUMENTS/).map((path) => String(phone.files.get(path)));
  expect(JSON.parse(json).books).toHaveLength(1);
  expect(csv).toContain('Book 1');
  expect(phone.callsTo('share')).toEqual([]);
});

test('a share that Android only claims does not count either', async ({ app, page }) => {
  await page.goto('/settings');
  await app.button('Export backup').click();
  await app.answer('No');
  await page.reload();
  await expect(app.text('No export yet')).toBeVisible();
});

test('an evicted database is restored from the safety copy, again and again', async ({
  app,
  page,
  phone,
  library,
}) => {
  await evict(page);
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('restored from its safety copy: 2 books');
  expect(contentOf(await share(app, phone))).toEqual(contentOf(library));

  await app.addBook({ Title: 'Later' });
  await phone.hasCopied(3);
  await evict(page);
  await page.goto('/');
  await expect(app.books).toHaveCount(3);
  expect(phone.callsTo('writeFile').filter(({ path }) => path.includes('.jpg'))).toHaveLength(2);
});

test('an eviction while the app runs does not overwrite the copy @long', async ({
  app,
  page,
  phone,
  library,
}) => {
  await page.goto('/books/new');
  await app.fill({ Title: 'Typed meanwhile' });
  await deleteDatabases(page);
  await pause(page);
  await app.save();
  await phone.hasCopied(3);
  expect((await share(app, phone)).books).toEqual(expect.arrayContaining(library.books));
});

test('a copy that cannot be read is left alone until it can @long', async ({
  app,
  page,
  phone,
  library,
}) => {
  await evict(page);
  const before = phone.text();
  for (const method of ['readdir', 'readFile']) {
    phone.overrides = {};
    phone.refuse(method, 'OS-PLUG-FILE-0013');
    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText('could not be opened');
    await expect(app.heading('Your library is empty')).toHaveCount(0);
    expect(phone.text()).toBe(before);
  }
  phone.overrides = {};
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(app.books).toHaveCount(library.books.length);
});

test('an unreadable image in the copy costs only that image @long', async ({
  app,
  page,
  phone,
  library,
}) => {
  await evict(page);
  phone.unreadable.add(phone.paths(new RegExp(uuid(5)))[0]);
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('incomplete');
  expect(await share(app, phone)).toMatchObject({
    books: [{ mainCoverId: uuid(6) }, {}],
    covers: [library.covers[1]],
  });
});

test('what the reader deletes leaves the copy @long', async ({ app, page, phone, library }) => {
  await page.goto(`/books/${library.books[0].id}/edit`);
  await app.button('Remove cover 1').click();
  await app.save();
  await expect.poll(() => phone.paths(/\.jpg$/)).toEqual([expect.stringContaining(uuid(6))]);
  await app.button('Delete').click();
  await app.answer('Delete');
  await expect.poll(() => phone.paths(/\.jpg$/)).toEqual([]);
  expect(phone.text()).not.toContain('Book 1');

  await app.importBackup(backup({ books: [book(9)] }));
  await expect.poll(phone.text).not.toContain('Book 2');
  expect(phone.text()).toContain('Book 9');
});

test('a pause updates the copy at once', async ({ app, page, phone }) => {
  await page.clock.install();
  await app.addBook({ Title: 'First' });
  await phone.hasCopied(1);
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.field('Reading').dispatchEvent('change');
  await pause(page);
  await expect.poll(phone.text).toContain('"readingStatus":"reading"');
});

test('a copy that cannot be written is reported', async ({ app, page, phone }) => {
  phone.refuse('writeFile', 'OS-PLUG-FILE-0013');
  await app.addBook({ Title: 'Saved anyway' });
  await expect(page.getByRole('alert')).toContainText('safety copy could not be updated');
});

test('the back button closes a dialog, asks the guard, and leaves from the Library', async ({
  app,
  page,
  phone,
}) => {
  await app.seed({ books: [book(1)] });
  await app.books.click();
  await app.edit();
  await app.fill({ Title: 'Changed' });
  await pressBack(page);
  await expect(app.dialog).toBeVisible();
  await pressBack(page);
  await expect(app.dialog).toHaveCount(0);
  await expect(app.field('Title')).toHaveValue('Changed');
  await pressBack(page);
  await app.answer('Discard');
  await expect(app.heading('Book 1')).toBeVisible();
  await pressBack(page);
  await expect(app.heading('Library')).toBeVisible();
  expect(phone.callsTo('exitApp')).toEqual([]);
  await pressBack(page);
  await expect.poll(() => phone.callsTo('exitApp')).toHaveLength(1);
});

test('the back button goes where the reader came from', async ({ app, page, phone }) => {
  await app.seed({
    books: [book(1)],
    collections: [collection(3, 'A')],
    bookCollections: [link(1, 3)],
  });
  await app.menu('Collections');
  await app.button('A 1 book').click();
  await app.books.click();
  await expect(app.heading('Book 1')).toBeVisible();
  for (const heading of ['Library', 'Collections', 'Library']) {
    await pressBack(page);
    await expect(app.heading(heading)).toBeVisible();
  }
  expect(phone.callsTo('exitApp')).toEqual([]);
  await pressBack(page);
  await expect.poll(() => phone.callsTo('exitApp')).toHaveLength(1);
});

test('a HEIC photo comes through its thumbnail, and only a cached copy is deleted', async ({
  app,
  page,
  phone,
}) => {
  await page.goto('/books/new');
  const thumbnail = (await paint(page)).toString('base64');
  await page.route('/photo', (route) => route.fulfill({ body: '\0\0\0\x18ftypheic' }));
  for (const [index, path] of [
    'DCIM/own.heic',
    'CACHE/../DCIM/own.heic',
    'CACHE/a b.heic',
  ].entries()) {
    phone.files.set(path, Buffer.from('photo'));
    const results = [{ uri: `/${path}`, webPath: '/photo', thumbnail }];
    phone.overrides.chooseFromGallery = () => ({ results });
    await app.button('Add photo').click();
    await expect.poll(() => colourAt(app.screen.locator('img').nth(index))).toBe('red');
  }
  await expect
    .poll(() => phone.paths(/heic$/))
    .toEqual(['DCIM/own.heic', 'CACHE/../DCIM/own.heic']);
});

test('the photo picker is silent when cancelled, and explains a refusal', async ({
  app,
  page,
  phone,
}) => {
  await page.goto('/books/new');
  await app.button('Add photo').click();
  await expect.poll(() => phone.callsTo('chooseFromGallery')).toHaveLength(1);
  await expect(app.screen.getByRole('alert')).toHaveCount(0);
  phone.refuse('chooseFromGallery', 'OS-PLUG-CAMR-0005');
  await app.button('Add photo').click();
  await expect(app.screen.getByRole('alert')).toContainText('may not open your photos');
});

test('the system bars follow the paper', async ({ app, phone }) => {
  await app.page.goto('/');
  await expect.poll(() => phone.callsTo('setBackgroundColor')).toEqual([{ color: '#f6efe2' }]);
  await app.page.emulateMedia({ colorScheme: 'dark' });
  const styles = () =>
    phone.calls.flatMap(({ plugin, options }) =>
      options.style ? `${plugin} ${options.style}` : [],
    );
  await expect
    .poll(styles)
    .toEqual(['SystemBars LIGHT', 'StatusBar LIGHT', 'SystemBars DARK', 'StatusBar DARK']);
});

test('a cache that cannot be cleared says just that', async ({ app, page, phone }) => {
  await page.goto('/settings');
  await phone.hasCopied(0);
  phone.refuse('readdir', 'OS-PLUG-FILE-0013');
  phone.refuse('mkdir', 'OS-PLUG-FILE-0013');
  await app.button('Clear cache').click();
  await expect(app.screen.getByRole('alert')).toContainText('The cache could not be cleared');
});
