import fc from 'fast-check';
import { expect, test } from './support/app';
import { anyStoredBook } from './support/arbitraries';
import { picture } from './support/images';
import { FakePhone, pause } from './support/phone';
import { backup, book, collection, cover, manyBooks, uuid } from './support/records';
import { evict, storedRows } from './support/storage';

const SEED = 1455;
const byId = (rows) => rows.toSorted((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
const notice = (page) => page.getByRole('alert');

async function libraryIn(page) {
  const { books, collections, bookCollections, covers, images } = await storedRows(page);
  return [books, collections, bookCollections, covers, images].map(byId);
}

/** The ids of the books in the newest readable file of each pack. */
function survivingIds(files, unreadable) {
  const newest = new Map();
  for (const [path, content] of files) {
    const [, folder, revision] = path.match(/^(.*\/\d+)\/(\d+)\.json$/) ?? [];
    const isNewest = folder && Number(revision) > (newest.get(folder)?.revision ?? -1);
    if (!isNewest || unreadable.has(path) || !String(content).endsWith(']}')) continue;
    newest.set(folder, { revision: Number(revision), records: JSON.parse(content).records });
  }
  return [...newest.values()].flatMap(({ records }) => records.map((record) => record.book.id));
}

test('however the copy is broken, every surviving book returns, and "whole" is true', async ({
  app,
  page,
  context,
}) => {
  test.slow();
  const phone = await new FakePhone().install(context);
  const drawn = fc.sample(anyStoredBook, { seed: SEED, numRuns: 9 });
  const books = drawn.map((record, index) => ({ ...record, id: uuid(index + 1) }));
  const red = await picture(page);
  const libraryOf = (some, name, first) =>
    backup({
      books: some,
      collections: [collection(first, name)],
      bookCollections: some.slice(1).map(({ id }) => ({ bookId: id, collectionId: uuid(first) })),
      covers: some.slice(1, 3).map(({ id }, at) => ({ ...cover(first + at, 0, red), bookId: id })),
    });

  // Every state that the files pass through while a reader imports, edits, adds and deletes.
  const stops = [];
  let before = null;
  for (const [count, act] of [
    [3, () => app.importBackup(libraryOf(books.slice(0, 3), 'A', 100))],
    [6, () => app.importBackup(libraryOf(books.slice(3), 'B', 200))],
    [7, () => app.addBook({ Title: 'Typed', 'New collection': 'C' })],
    [6, () => app.deleteBook(books[4].id)],
  ]) {
    const states = [];
    phone.onChange = () => states.push([new Map(phone.files), new Set(phone.folders)]);
    await act();
    await phone.hasCopied(count);
    const after = await libraryIn(page);
    if (before) stops.push(...states.map((state) => ({ state, wholeStates: [before, after] })));
    before = after;
  }
  phone.onChange = undefined;

  const harm = fc.tuple(fc.nat(), fc.constantFrom('missing', 'unreadable', 'empty', 'cut'));
  const verdicts = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.constantFrom(...stops)),
      fc.noBias(fc.array(harm, { maxLength: 2 })),
      async ({ state, wholeStates }, harms) => {
        await evict(page);
        [phone.files, phone.folders] = [new Map(state[0]), new Set(state[1])];
        phone.unreadable.clear();
        for (const [pick, kind] of harms) {
          const [path, content] = [...phone.files][pick % phone.files.size];
          if (kind === 'missing') phone.files.delete(path);
          else if (kind === 'unreadable') phone.unreadable.add(path);
          else phone.files.set(path, content.subarray(0, kind === 'cut' ? 100 : 0));
        }
        const surviving = survivingIds(phone.files, phone.unreadable);

        await page.goto('/');
        await expect(notice(page)).toContainText('safety copy');
        const [said, library] = [await notice(page).textContent(), await libraryIn(page)];
        const isWhole = !said.includes('incomplete');
        verdicts.add(isWhole);
        expect(said).toMatch(new RegExp(`: ${library[0].length}\\b`));
        if (isWhole) expect(wholeStates).toContainEqual(library);
        else expect(library[0].map(({ id }) => id)).toEqual(expect.arrayContaining(surviving));
      },
    ),
    { seed: SEED, numRuns: 40, endOnFailure: true },
  );
  expect(verdicts.size).toBe(2);
});

test('leaving while a first import is copied keeps what was copied', async ({
  app,
  page,
  context,
}) => {
  const phone = await new FakePhone().install(context);
  let stop;
  phone.onChange = () => {
    if (!stop && phone.paths(/\/\d+\/\d+\.json$/).length === 50) stop = new Map(phone.files);
  };
  await app.importBackup(backup({ books: manyBooks(300) }));
  await expect.poll(() => stop).toBeTruthy();
  await evict(page);
  phone.files = stop;
  const count = survivingIds(stop, new Set()).length;
  await page.goto('/');
  await expect(notice(page)).toContainText(`incomplete. Books restored: ${count}.`);
  await phone.hasCopied(count);
});

test('a copy that lacks files is mended while the database lives', async ({
  app,
  page,
  context,
}) => {
  const phone = await new FakePhone().install(context);
  await app.seed({ books: manyBooks(3), covers: [cover(5, 1, await picture(page))] });
  await phone.hasCopied(3);
  const paths = phone.paths(/./).sort();
  for (const [pattern, look] of [
    [/\.jpg$|head/, () => page.reload()],
    [/\/\d+\/\d+\.json$/, () => pause(page)],
  ]) {
    for (const path of phone.paths(pattern)) phone.files.delete(path);
    await look();
    await expect.poll(() => phone.paths(/./).sort()).toEqual(paths);
  }
});

test('a bad record in the copy costs only its bad field', async ({ app, page, context }) => {
  const phone = await new FakePhone().install(context);
  await app.seed({ books: [book(1, { rating: 4, notes: 'Kept' }), book(2)] });
  await phone.hasCopied(2);
  await evict(page);
  for (const [path, content] of phone.files) {
    phone.files.set(path, Buffer.from(String(content).replace('"rating":4', '"rating":44')));
  }
  await page.goto('/');
  await expect(notice(page)).toContainText('incomplete. Books restored: 2.');
  expect((await storedRows(page)).books[0]).toMatchObject({ rating: null, notes: 'Kept' });
});
