import { appWith, device, evict, NodeApp, page, picture, restart, wipe } from '#testing/node-app';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toCatalogEntry } from '#models/catalog/catalog-entry';
import { book, collection, contentOf, cover, link, manyBooks, uuid } from '#testing/records';
import { damageRow, storedKeys } from '#testing/storage';

const CACHES = ['catalogCache', 'tally', 'thumbnails'];
const red = await picture();
const START = {
  books: manyBooks(8).map((one, at) => ({ ...one, notes: `Note ${at}` })),
  collections: [collection(20, 'A'), collection(21, 'B')],
  bookCollections: [link(1, 20), link(2, 20), link(2, 21)],
  covers: [cover(30, 1, red), cover(31, 1, red), cover(32, 2, red)],
};

async function onFullStorage(work) {
  device.isFull = () => true;
  await work();
  device.isFull = () => false;
}

const expectNoneWaited = ({ key }) => expect(key).toBe('deleted.gone');

const CHANGES = {
  add: (app) => app.books.create({ fields: { title: 'New' } }),
  rate: (app, id) => app.books.update(id, { fields: { rating: 3 } }),
  shelve: (app, id) => app.changeAll([id, uuid(1), uuid(5)], { shelfLocation: 'Attic' }),
  delete: (app, id) => app.books.deleteAll([id]),
  deleteWhenFull: (app, id) => onFullStorage(() => app.deleted.deleteAtOnce('books', [id])),
  putBack: (app) => app.deleted.putBack('books').catch(expectNoneWaited),
  putBackCollection: (app) => app.deleted.putBack('collections').catch(expectNoneWaited),
  emptyWhenFull: (app) => onFullStorage(() => app.deleted.empty()),
  deleteCover: (app) => app.books.deleteCover(uuid(1), uuid(30)),
  deleteCoverWhenFull: (app) => onFullStorage(() => app.books.deleteCover(uuid(2), uuid(32))),
  deleteCollection: (app) => app.collections.deleteAll([uuid(20)]),
  copy: (app) => app.updateCopy(),
  load: (app) => app.catalog(),
};

const anyChanges = fc.array(fc.tuple(fc.constantFrom(...Object.keys(CHANGES)), fc.nat()), {
  maxLength: 8,
});
const anyHarm = fc.record({
  table: fc.nat(),
  row: fc.nat(),
  kind: fc.constantFrom('lose', 'replace', 'field'),
  field: fc.nat(),
  junk: fc.jsonValue({ maxDepth: 1 }),
});

async function play(app, changes) {
  for (const [name, pick] of changes) {
    const ids = await app.database.read((db) => db.books.toCollection().primaryKeys());
    if (ids.length > 0) await CHANGES[name](app, ids[pick % ids.length]);
  }
}

/** Gives the table and key of each row that it harmed. */
async function harm(app, harms, isAllowed) {
  const tables = Object.entries(await storedKeys(page)).filter(
    ([name, keys]) => keys.length > 0 && isAllowed(name),
  );
  const harmed = [];
  for (const { table, row, kind, field, junk } of harms) {
    const [name, keys] = tables[table % tables.length];
    const key = keys[row % keys.length];
    const old = Object(await (await app.database.connect()).table(name).get(key));
    const fields = Object.keys(old);
    const values = { replace: { junk }, field: { ...old, [fields[field % fields.length]]: junk } };
    await damageRow(page, name, key, values[kind]);
    harmed.push({ name, key });
  }
  return harmed;
}

function entriesOf(file) {
  const entries = file.books.map((one) => toCatalogEntry(one, []));
  return new Map(entries.map((entry) => [entry.id, entry]));
}

const catalogOf = async (app) =>
  new Map((await app.catalog()).map((entry) => [entry.id, { ...entry, collectionIds: [] }]));

it('loses nothing to a damaged cache, and keeps the catalog in step', async () => {
  const harms = fc.array(fc.noBias(anyHarm), { maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(anyChanges, harms, anyChanges, async (before, damage, after) => {
      await wipe();
      let app = await appWith(START);
      await play(app, before);
      expect(await catalogOf(app)).toEqual(entriesOf(await app.export()));
      const whole = contentOf(await app.export());
      await harm(app, damage, (name) => CACHES.includes(name));

      app = restart();
      expect(contentOf(await app.export())).toEqual(whole);
      await play(app, after);
      const file = await app.export();
      expect(await catalogOf(app)).toEqual(entriesOf(file));
      expect([app.damage, app.leftOut]).toEqual([[], { records: 0, images: 0 }]);
      await app.updateCopy();
      await evict();
      expect(contentOf(await new NodeApp().export())).toEqual(contentOf(file));
    }),
    { numRuns: 40 },
  );
});

it('loses only what is damaged, still exports, and keeps every book in the safety copy', async () => {
  const harms = fc.array(fc.noBias(anyHarm), { minLength: 1, maxLength: 5 });
  const withoutCover = (one) => ({ ...one, mainCoverId: null });
  await fc.assert(
    fc.asyncProperty(anyChanges, harms, async (changes, damage) => {
      await wipe();
      let app = await appWith(START);
      await play(app, changes);
      await app.catalog();
      const before = await app.export();
      await app.updateCopy();
      const harmed = await harm(app, damage, () => true);
      const isSpared = ({ id }) => !harmed.some(({ name, key }) => name === 'books' && key === id);
      const spared = before.books.filter(isSpared);

      app = restart();
      await app.changeAll(
        spared.map(({ id }) => id),
        { rating: 5 },
      );
      const listed = (await app.catalog()).map(({ id }) => id);
      expect(listed).toEqual(expect.arrayContaining(spared.map(({ id }) => id)));
      await app.updateCopy();
      const after = await app.export();
      const saved = spared.map((one) => ({
        ...withoutCover(one),
        rating: 5,
        updatedAt: expect.any(String),
        edits: expect.any(Object),
      }));
      expect(after.books.filter(isSpared).map(withoutCover)).toEqual(saved);

      await evict();
      app = new NodeApp();
      const restored = await app.export();
      const idsOf = (records) => records.map(({ id }) => id).sort();
      expect(idsOf(restored.books)).toEqual(idsOf(before.books));
      expect(idsOf(restored.collections)).toEqual(idsOf(before.collections));
      expect(restored.books.filter(isSpared).map(withoutCover)).toEqual(saved);
      await app.import(after);
    }),
    { numRuns: 80 },
  );
});

it('keeps the last good state of a book in the safety copy, and tells the reader', async () => {
  let app = await appWith(START);
  await app.catalog();
  await app.updateCopy();
  await damageRow(page, 'books', uuid(3));
  await damageRow(page, 'books', uuid(4), { junk: 1 });
  await damageRow(page, 'books', uuid(5), { ...START.books[4], collectionIds: [], notes: 7 });
  await damageRow(page, 'catalogCache', 0);
  app = restart();
  expect(await app.catalog()).toHaveLength(6);
  expect(app.damage).toEqual([{ key: 'damage.books', params: { count: 1 } }]);
  expect((await app.export()).books).toHaveLength(6);
  expect(app.leftOut).toEqual({ records: 2, images: 0 });

  for (const path of device.phone.paths(/head/)) device.phone.files.delete(path);
  await app.updateCopy();
  await evict();
  expect((await new NodeApp().export()).books.slice(2)).toEqual(START.books.slice(2));
});

it('tells of a lost row once', async () => {
  await (await appWith(START)).catalog();
  await damageRow(page, 'books', uuid(3));
  for (const damage of [[{ key: 'damage.books', params: { count: 1 } }], []]) {
    const app = restart();
    expect(await app.catalog()).toHaveLength(7);
    expect(app.damage).toEqual(damage);
  }
});

it('awards no badge on the word of a garbled tally', async () => {
  const app = await appWith({ books: [book(1)] });
  await damageRow(page, 'tally', 0, { books: 99, owned: 99, read: 99, withNotes: 99 });
  await app.books.update(uuid(1), { fields: { rating: 1 } });
  expect((await app.export()).badges).toMatchObject([{ id: 'firstBook' }]);
});

it('keeps the library when its row in the registry is garbled', async () => {
  const { id } = await (await appWith(START)).info();
  const { deleteUnusedLibraries, withRegistry } = await import('./registry');
  await withRegistry((table) => table.put({ id }));
  await deleteUnusedLibraries();
  expect(await restart().catalog()).toHaveLength(8);
});
