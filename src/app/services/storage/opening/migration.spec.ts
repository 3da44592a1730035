import { device, evict, NodeApp, page, restart, rows } from '#testing/node-app';
import { readFileSync } from 'node:fs';
import Dexie from 'dexie';
import { describe, expect, it } from 'vitest';
import { DATABASE_VERSION } from '#models/storage/library-info';
import {
  contentOfVersion,
  frozen,
  tableOf,
  thawDatabases,
  thawSafetyCopy,
  wholeContentOf,
} from '#testing/frozen';
import { manyBooks } from '#testing/records';

process.env.TZ = 'America/New_York';

const VERSIONS = Array.from({ length: DATABASE_VERSION }, (_, index) => index + 1);

describe.each(VERSIONS)('what version %i stored', (version) => {
  it('opens whole from its backup', async () => {
    const text = readFileSync(`e2e/fixtures/backup-version-${version}.json`, 'utf8');
    const app = await new NodeApp().import(text);
    expect(wholeContentOf(await app.export())).toMatchObject(wholeContentOf(JSON.parse(text)));
  });

  it('opens whole from its database', async () => {
    await thawDatabases(page, frozen('database', version));
    const app = new NodeApp();
    expect(wholeContentOf(await app.export())).toMatchObject(contentOfVersion(version));
    expect(await app.catalog()).toHaveLength(6);
    expect((await app.info()).formatVersion).toBe(DATABASE_VERSION);
    expect(app.damage).toEqual([]);
    expect(await rows()).not.toHaveProperty('packs');
  });

  it('opens whole from its safety copy', async () => {
    thawSafetyCopy(device.phone, frozen('safety-copy', version));
    const app = new NodeApp();
    expect(wholeContentOf(await app.export())).toMatchObject(contentOfVersion(version));
    expect(app.notice()).toEqual({ key: 'safetyCopy.restored', params: { count: 6 } });
  });

  it('has its safety copy renewed, in the folder that iOS backs up', async () => {
    thawSafetyCopy(device.phone, frozen('safety-copy', version));
    await thawDatabases(page, frozen('database', version));
    await new NodeApp().updateCopy();
    expect(device.phone.paths(/^LIBRARY_NO_CLOUD/)).toEqual([]);
    await evict();
    const app = new NodeApp();
    expect(wholeContentOf(await app.export())).toMatchObject(contentOfVersion(version));
    expect(app.notice().key).toBe('safetyCopy.restored');
  });
});

it('puts back a book that version 6 kept in Recently deleted', async () => {
  await thawDatabases(page, frozen('database', 6));
  const app = new NodeApp();
  expect(await app.deleted.putBack('books')).toBe(1);
  expect((await app.export()).books.map(({ title }) => title)).toContain('Waiting');
});

it.each(VERSIONS.slice(0, -1))(
  'exports version %i when there is no room to migrate',
  async (version) => {
    await thawDatabases(page, frozen('database', version));
    const before = await rows();
    device.isFull = (table) => table === 'head';
    const app = new NodeApp();
    await expect(app.info()).rejects.toMatchObject({
      key: 'errors.noRoomToUpdate',
      params: { count: 1 },
    });
    const file = await app.export();
    expect(wholeContentOf(file)).toMatchObject(contentOfVersion(version));
    expect({ ...(await rows()), libraries: null }).toEqual({ ...before, libraries: null });

    device.isFull = () => false;
    app.database.recheck();
    expect((await app.export()).books).toEqual(file.books);
    await app.import(file);
  },
);

it('migrates a library of many pages', async () => {
  const databases = frozen('database', 1);
  tableOf(databases, 'books').rows.push(...manyBooks(744));
  await thawDatabases(page, databases);
  expect(await new NodeApp().catalog()).toHaveLength(750);
});

it('forgets a main cover that was deleted from a full storage', async () => {
  const databases = frozen('database', 4);
  for (const name of ['covers', 'images', 'thumbnails']) tableOf(databases, name).rows = [];
  await thawDatabases(page, databases);
  const { books } = await new NodeApp().export();
  expect(books.flatMap(({ mainCoverId }) => mainCoverId ?? [])).toEqual([]);
});

describe('a damaged library of version 5', () => {
  const whole = contentOfVersion(5);

  it('needs none of its packs', async () => {
    const databases = frozen('database', 5);
    tableOf(databases, 'packs').rows.length = 1;
    await thawDatabases(page, databases);
    expect(wholeContentOf(await new NodeApp().export())).toMatchObject(whole);
  });

  it.each([
    ['lost', () => []],
    ['garbled', (packs) => packs.map((pack) => ({ ...pack, lines: pack.lines.slice(0, 50) }))],
    ['emptied', (packs) => packs.map(({ number }) => ({ number }))],
  ])('keeps all that a row holds when its standing is %s', async (_, harmed) => {
    const databases = frozen('database', 5);
    const standings = tableOf(databases, 'standings');
    standings.rows = [...harmed(standings.rows.slice(0, 5)), ...standings.rows.slice(5)];
    await thawDatabases(page, databases);
    const app = new NodeApp();
    const { books, covers } = wholeContentOf(await app.export());
    const held = tableOf(databases, 'books').rows.map(({ json, ...row }) => ({
      ...row,
      ...JSON.parse(json),
    }));
    expect(books).toMatchObject(held);
    expect(covers).toEqual(whole.covers);
    expect(books).toContainEqual(
      whole.books.find(({ id }) => standings.rows.at(-1).lines.includes(id)),
    );
    expect(app.damage).toEqual([{ key: 'damage.migrated', params: { count: 5 } }]);
  });

  it('records what was deleted from a full storage, so that the safety copy lets it go', async () => {
    const databases = frozen('database', 5);
    const { id } = tableOf(databases, 'books').rows.pop();
    tableOf(databases, 'packsAreExact').rows = [];
    thawSafetyCopy(device.phone, frozen('safety-copy', 5));
    await thawDatabases(page, databases);
    await new NodeApp().updateCopy();
    expect(device.phone.copiedBooks().map((one) => one.id)).not.toContain(id);
    expect(device.phone.copiedBooks()).toHaveLength(5);
  });
});

it('is not locked by a window that still runs version 1, and adds its tables', async () => {
  const databases = frozen('database', DATABASE_VERSION);
  await thawDatabases(page, databases);
  const keysOf = ({ keyPath, indexes }) =>
    [keyPath ?? '', ...indexes.map(({ name }) => name)]
      .map((key) => (Array.isArray(key) ? `[${key.join('+')}]` : key))
      .join();
  const { stores } = frozen('database', 1).find(({ name }) => /library-\w/.test(name));
  const old = new Dexie(databases[1].name);
  old.version(1).stores(Object.fromEntries(stores.map((store) => [store.name, keysOf(store)])));
  await old.open();
  expect(old.backendDB().version).toBeGreaterThan(databases[1].version);
  old.close();
  expect(await restart().catalog()).toHaveLength(6);
});

it('refuses a newer safety copy, which outlasts an import', async () => {
  const newer = { 'LIBRARY/library-copy/a/head/9.json': '{"version":99,"savedAt":"2000"}' };
  thawSafetyCopy(device.phone, newer);
  const app = new NodeApp();
  await expect(app.info()).rejects.toThrow('errors.newerLibrary');
  await app.import(readFileSync('e2e/fixtures/backup-version-1.json', 'utf8'));
  await app.updateCopy();
  const { books } = await app.export();
  await evict();
  expect((await new NodeApp().export()).books).toEqual(books);
  expect(device.phone.paths(/\/a\//)).toEqual(Object.keys(newer));
});
