import { appWith, device, evict, NodeApp, picture, restart, wipe } from '#testing/node-app';
import fc from 'fast-check';
import { firstValueFrom } from 'rxjs';
import { afterEach, expect, it, vi } from 'vitest';
import { asStep } from '#services/storage/kept/steps';
import { backup, book, collection, contentOf, cover, link, uuid } from '#testing/records';
import { ReplacedLibraries } from './replaced-libraries';
import { WaitingRecords } from './waiting-records';

const [red, blue] = [await picture(), await picture('blue')];
const SECRET = uuid(1);
const LIBRARY = {
  books: [
    book(1, { title: 'Secret', notes: 'Secret note', mainCoverId: uuid(31) }),
    book(2),
    book(3),
  ],
  collections: [collection(11, 'A'), collection(12, 'B')],
  bookCollections: [link(1, 11), link(1, 12), link(2, 11)],
  covers: [cover(30, 1, red), cover(31, 1, red), cover(32, 2, blue)],
};
const DAY = 24 * 60 * 60 * 1000;

afterEach(() => vi.useRealTimers());

const withoutStamps = (file) =>
  JSON.parse(
    JSON.stringify(contentOf(file), (key, value) => (key === 'edits' ? undefined : value)),
  );
const waiting = async (app, kind = 'books') =>
  (await firstValueFrom(app.injector.get(WaitingRecords).watch(kind, 100))).shown.map(
    ({ id }) => id,
  );
const replaced = (app) => app.injector.get(ReplacedLibraries);

/** Every value in every database, and every file but the exports that a test has asked for. */
async function everythingStored() {
  const result = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const values = [...device.phone.files.values()];
  for (const { name } of await indexedDB.databases()) {
    const db = await result(indexedDB.open(name));
    for (const table of db.objectStoreNames) {
      values.push(await result(db.transaction(table).objectStore(table).getAll()));
    }
    db.close();
  }
  const readable = (_, value) => {
    const isBytes =
      value instanceof ArrayBuffer || ArrayBuffer.isView(value) || value?.type === 'Buffer';
    const bytes = isBytes && Buffer.from(value.data ?? value);
    return bytes ? `${bytes.toString()} ${bytes.toString('base64')}` : value;
  };
  return JSON.stringify(values, readable);
}

it('returns whatever was deleted, in any order, whole and to the safety copy too', async () => {
  const targets = [1, 2, 3, 11, 12].map((n) => [n < 10 ? 'books' : 'collections', uuid(n)]);
  const order = fc.shuffledSubarray(targets, { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(order, fc.boolean(), fc.boolean(), async (gone, copiesBetween, isReversed) => {
      await wipe();
      const app = await appWith(LIBRARY);
      const before = await app.export();
      await app.updateCopy();
      for (const [kind, id] of gone) await app[kind].deleteAll([id]);
      const without = JSON.stringify({ ...(await app.export()), deletions: [] });
      for (const [, id] of gone) expect(without).not.toContain(id);
      if (copiesBetween) await app.updateCopy();
      await app.catalog();

      for (const [kind, id] of isReversed ? gone.toReversed() : gone)
        await app.deleted.putBack(kind, [id]);
      const after = await app.export();
      expect([withoutStamps(after), after.deletions]).toEqual([withoutStamps(before), []]);
      expect(await app.catalog()).toHaveLength(3);
      expect(await app.deleted.holdsAnything()).toBe(false);
      await app.updateCopy();
      await evict();
      const restored = await new NodeApp().export();
      expect([contentOf(restored), restored.deletions]).toEqual([contentOf(after), []]);
    }),
    { numRuns: 15 },
  );
});

it('gives a collection whose name is taken by now a number', async () => {
  const app = await appWith(LIBRARY);
  await app.collections.deleteAll([uuid(11)]);
  await app.collections.create('a');
  await app.deleted.putBack('collections');
  const names = (await app.export()).collections.map(({ name }) => name);
  expect(names.sort()).toEqual(['A (2)', 'B', 'a']);
});

it('keeps a book waiting when a second window deletes it again, and spares one that is back', async () => {
  const app = await appWith(LIBRARY);
  await app.books.deleteAll([SECRET]);
  const { deletions } = await app.export();
  await app.books.deleteAll([SECRET]);
  expect((await app.export()).deletions).toEqual(deletions);
  await app.deleted.putBack('books', [SECRET]);
  await expect(app.deleted.putBack('books', [SECRET])).rejects.toMatchObject({
    key: 'deleted.gone',
  });
  await app.deleted.deleteForGood('books', [SECRET]);
  expect((await app.export()).covers).toHaveLength(3);
});

it.each([
  ['from Recently deleted', false, false],
  ['from Recently deleted, on a full storage', false, true],
  ['at once, on a full storage', true, true],
])('leaves nothing of a book that is deleted for good %s', async (_, isAtOnce, isFull) => {
  const app = await appWith(LIBRARY);
  await app.catalog();
  await app.import(backup(LIBRARY));
  await app.database.write((db, info) =>
    asStep(db, info, 'merge', (step) => step.keep('books', [SECRET])),
  );
  await app.catalog();
  await app.updateCopy();
  await app.export();
  if (!isAtOnce) await app.books.deleteAll([SECRET]);
  expect(await replaced(app).all()).toMatchObject([{ books: 3 }]);
  expect(await everythingStored()).toContain(red.jpeg);

  device.isFull = () => isFull;
  await (isAtOnce
    ? app.deleted.deleteAtOnce('books', [SECRET])
    : app.deleted.deleteForGood('books', [SECRET]));
  await app.updateCopy();
  const stored = await everythingStored();
  expect([/secret/i.test(stored), stored.includes(red.jpeg)]).toEqual([false, false]);
  expect([stored.includes('Book 2'), stored.includes(blue.jpeg)]).toEqual([true, true]);
  device.isFull = () => false;
  expect(await replaced(app).all()).toMatchObject([{ books: 2 }]);
  expect((await app.export()).deletions).toMatchObject([{ kind: 'books', id: SECRET }]);
});

it('deletes nothing when there is no room to keep it, and empties itself all the same', async () => {
  const app = await appWith(LIBRARY);
  await app.books.deleteAll([SECRET]);
  device.isFull = () => true;
  await expect(app.books.deleteAll([uuid(2)])).rejects.toThrow();
  await expect(app.deleted.putBack('books')).rejects.toThrow();
  expect(await waiting(app)).toEqual([SECRET]);
  await app.deleted.empty();
  device.isFull = () => false;
  expect(await everythingStored()).not.toContain(red.jpeg);
  expect(await app.export()).toMatchObject({ books: { length: 2 }, covers: [blue] });
});

it('lets go after 30 days, but not for a clock that jumps ahead', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const start = Date.now();
  const app = await appWith(LIBRARY);
  await app.import(backup(LIBRARY));
  await app.books.deleteAll([SECRET]);
  await app.collections.merge([uuid(11), uuid(12)], 'A');
  const useOn = async (...days) => {
    for (const day of days) {
      vi.setSystemTime(start + day * DAY);
      await app.deleted.expire();
    }
  };
  await useOn(1, 2, 3, 3650, 3651, 20);
  await app.books.deleteAll([uuid(2)]);
  expect(await waiting(app)).toEqual([uuid(2), SECRET]);
  expect(await replaced(app).all()).toHaveLength(1);

  await useOn(31, 32, 33);
  expect(await waiting(app)).toEqual([uuid(2)]);
  expect(await replaced(app).all()).toEqual([]);
  expect(await app.database.read((db) => db.steps.count())).toBe(0);
  expect(await everythingStored()).not.toContain(red.jpeg);
});

it('keeps every replaced library, and swaps one with the present library', async () => {
  let app = await appWith(LIBRARY);
  const first = contentOf(await app.export());
  await app.updateCopy();
  await app.import(backup({ books: [book(7)] }));
  await app.import(backup({ books: [book(8), book(9)] }));
  await app.books.update(uuid(8), { fields: { rating: 2 } });
  await app.books.deleteAll([uuid(9)]);
  await app.updateCopy();
  const last = contentOf(await app.export());
  expect(await replaced(app).changesSince()).toBe(2);

  app = restart();
  const [, oldest] = await replaced(app).all();
  await replaced(app).takeBack(oldest.id);
  expect(contentOf(await app.export())).toEqual(first);
  expect(await replaced(app).changesSince()).toBe(0);
  await app.updateCopy();
  expect(device.phone.copiedBooks()).toHaveLength(3);

  await replaced(app).takeBack((await replaced(app).all())[0].id);
  expect(contentOf(await app.export())).toEqual(last);
  expect(await waiting(app)).toEqual([uuid(9)]);
});

it('finds the present and the replaced library again when the registry is lost', async () => {
  let app = await appWith(LIBRARY);
  await app.import(backup({ books: [book(7)] }));
  await replaced(app).takeBack((await replaced(app).all())[0].id);
  await new Promise(
    (resolve) => (indexedDB.deleteDatabase('personal-book-library').onsuccess = resolve),
  );
  app = restart();
  expect((await app.export()).books).toHaveLength(3);
  expect(await replaced(app).all()).toMatchObject([{ books: 1 }]);
});
