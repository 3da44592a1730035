import { appWith, device, evict, NodeApp, picture, restart, rows } from '#testing/node-app';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyStoredBook } from '#testing/arbitraries';
import { backup, book, collection, cover, link, manyBooks, uuid } from '#testing/records';

const red = await picture();
const byId = (all) => all.toSorted((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));

async function storedLibrary() {
  const { books, collections, bookCollections, covers, images, kept } = await rows();
  const waits = ({ id }) => kept.some((one) => one.covers.some((cover) => cover.id === id));
  return [books, collections, bookCollections, covers, images.filter((one) => !waits(one))].map(
    byId,
  );
}

async function restored() {
  await evict();
  const app = new NodeApp();
  await app.info();
  return app;
}

/** The ids of the books in the newest readable file of each pack, but for those deleted there. */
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

it('returns every surviving book however it is broken, and calls only a whole copy whole', async () => {
  const { phone } = device;
  const drawn = fc.sample(anyStoredBook, 9);
  const books = drawn.map((record, index) => ({ ...record, id: uuid(index + 1) }));
  const libraryOf = (some, name, first) =>
    backup({
      books: some,
      collections: [collection(first, name)],
      bookCollections: some.slice(1).map(({ id }) => ({ bookId: id, collectionId: uuid(first) })),
      covers: some.slice(1, 3).map(({ id }, at) => ({ ...cover(first + at, 0, red), bookId: id })),
    });

  // Every state that the files pass through while a reader imports, edits, adds and deletes.
  const app = new NodeApp();
  const stops = [];
  let before = null;
  for (const act of [
    () => app.import(libraryOf(books.slice(0, 3), 'A', 100)),
    () => app.import(libraryOf(books.slice(3), 'B', 200)),
    async () => {
      const joinCollectionIds = [await app.collections.create('C')];
      await app.books.create({ fields: { title: 'Typed' }, joinCollectionIds });
    },
    () => app.books.deleteAll([books[4].id]),
  ]) {
    const states = [];
    phone.onChange = () => states.push([new Map(phone.files), new Set(phone.folders)]);
    await act();
    await app.updateCopy();
    const after = await storedLibrary();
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
        [phone.files, phone.folders] = [new Map(state[0]), new Set(state[1])];
        phone.unreadable.clear();
        for (const [pick, kind] of harms) {
          const [path, content] = [...phone.files][pick % phone.files.size];
          if (kind === 'missing') phone.files.delete(path);
          else if (kind === 'unreadable') phone.unreadable.add(path);
          else phone.files.set(path, content.subarray(0, kind === 'cut' ? 100 : 0));
        }
        const surviving = survivingIds(phone.files, phone.unreadable);

        const { key, params } = (await restored()).notice();
        const library = await storedLibrary();
        const isWhole = key === 'safetyCopy.restored';
        verdicts.add(isWhole);
        expect(params.count).toBe(library[0].length);
        if (isWhole) expect(wholeStates).toContainEqual(library);
        const found = [...library[0], ...(await rows()).kept].map(({ id }) => id);
        if (!isWhole) expect(found).toEqual(expect.arrayContaining(surviving));
      },
    ),
  );
  expect(verdicts.size).toBe(2);
});

it('keeps what was copied of a first import, and finishes the copy at the next start', async () => {
  const { phone } = device;
  let stop;
  phone.onChange = () => {
    if (!stop && phone.paths(/\/\d+\/\d+\.json$/).length === 50) stop = new Map(phone.files);
  };
  await (await appWith({ books: manyBooks(300) })).updateCopy();
  phone.files = new Map(stop);
  await restart().updateCopy();
  expect(phone.copiedBooks()).toHaveLength(300);

  phone.files = stop;
  const count = survivingIds(stop, new Set()).length;
  const app = await restored();
  expect(app.notice()).toEqual({ key: 'safetyCopy.restoredInPart', params: { count } });
  await app.updateCopy();
  expect(phone.copiedBooks()).toHaveLength(count);
});

it('lets the books of a replaced library wait, and mixes none into an unfinished copy', async () => {
  const { phone } = device;
  const app = await appWith({
    books: manyBooks(3),
    collections: [collection(11, 'Old')],
    bookCollections: [link(1, 11)],
    covers: [cover(21, 1, red)],
  });
  await app.books.deleteAll([uuid(3)]);
  await app.updateCopy();
  const oldFiles = phone.paths(/\/\d+\/\d+\.json$/).length;
  let stop;
  phone.onChange = () => {
    const isDue = phone.paths(/\/\d+\/\d+\.json$/).length === oldFiles + 5;
    if (!stop && isDue) stop = [new Map(phone.files), new Set(phone.folders)];
  };
  await app.import(backup({ books: manyBooks(20, 100) }));
  await app.updateCopy();
  [phone.files, phone.folders] = stop;

  const next = await restored();
  const file = await next.export();
  const params = { count: file.books.length, waiting: 2 };
  expect(next.notice()).toEqual({ key: 'safetyCopy.restoredMixed', params });
  expect(file.books.every(({ id }) => id >= uuid(100))).toBe(true);
  expect(file).toMatchObject({ collections: [], covers: [], deletions: [] });

  await next.deleted.putBack('collections');
  expect(await next.deleted.putBack('books')).toBe(2);
  expect(await next.export()).toMatchObject({ bookCollections: [link(1, 11)], covers: [red] });
});

it('mends a copy that lacks files while the database lives', async () => {
  const { phone } = device;
  let app = await appWith({ books: manyBooks(3), covers: [cover(5, 1, red)] });
  await app.updateCopy();
  const paths = phone.paths(/./).sort();
  for (const [pattern, look] of [
    [/\.jpg$|head/, () => (app = restart()).updateCopy()],
    [/\/\d+\/\d+\.json$/, () => app.updateCopy(true)],
  ]) {
    for (const path of phone.paths(pattern)) phone.files.delete(path);
    await look();
    expect(phone.paths(/./).sort()).toEqual(paths);
  }
});

it('rewrites one pack for a save, and all of that pack if its file is lost', async () => {
  const { phone } = device;
  const app = await appWith({ books: manyBooks(600) });
  await app.updateCopy();
  const [path] = phone
    .paths(/\d\/0\.json/)
    .filter((one) => JSON.parse(phone.files.get(one)).records[1]);
  const { id } = JSON.parse(phone.files.get(path)).records[0].book;
  phone.files.delete(path);
  phone.calls = [];
  await app.books.update(id, { fields: { rating: 1 } });
  await app.updateCopy();
  expect(phone.callsTo('writeFile')).toHaveLength(2);
  expect(phone.copiedBooks()).toHaveLength(600);
});

it('lets a bad record cost only its bad field', async () => {
  await (await appWith({ books: [book(1, { rating: 4, notes: 'Kept' }), book(2)] })).updateCopy();
  const { files } = device.phone;
  for (const [path, content] of files) {
    files.set(path, Buffer.from(String(content).replace('"rating":4', '"rating":44')));
  }
  expect((await restored()).notice()).toEqual({
    key: 'safetyCopy.restoredInPart',
    params: { count: 2 },
  });
  expect((await rows()).books[0]).toMatchObject({ rating: null, notes: 'Kept' });
});

it('follows a bulk change, and restores no deleted collection', async () => {
  const app = await appWith({
    books: manyBooks(2),
    collections: [collection(11, 'A'), collection(12, 'B')],
    bookCollections: [link(1, 11), link(1, 12), link(2, 11)],
  });
  await app.updateCopy();
  await app.collections.deleteAll([uuid(11)]);
  await app.changeAll([uuid(1), uuid(2)], { shelfLocation: 'Attic' });
  await app.updateCopy();
  expect(await (await restored()).export()).toMatchObject({
    books: [{ shelfLocation: 'Attic' }, { shelfLocation: 'Attic' }],
    collections: [{ name: 'B' }],
    bookCollections: [link(1, 12)],
    deletions: [{ kind: 'collections', id: uuid(11) }],
  });
});

it.each([
  ['and a setting is changed later', true],
  ['which stays full', false],
])('restores no book that was deleted from a full storage, %s', async (_, isFreed) => {
  let app = await appWith({ books: manyBooks(150) });
  await app.updateCopy();
  device.isFull = () => true;
  await app.deleted.deleteAtOnce(
    'books',
    manyBooks(100).map(({ id }) => id),
  );
  app = restart();
  device.isFull = () => !isFreed;
  if (isFreed) await app.database.write((_, info) => (info.settings.viewMode = 'list'));
  await app.updateCopy();
  device.isFull = () => false;
  expect((await restored()).notice()).toEqual({
    key: 'safetyCopy.restored',
    params: { count: 50 },
  });
  expect((await rows()).deletions).toHaveLength(100);
});
