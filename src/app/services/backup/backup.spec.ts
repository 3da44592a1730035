import { appWith, device, NodeApp, page, picture, restart, wipe } from '#testing/node-app';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { anyBooks, anyOptionalFields } from '#testing/arbitraries';
import {
  backup,
  book,
  collection,
  contentOf,
  cover,
  link,
  manyBooks,
  uuid,
} from '#testing/records';
import { damageRow } from '#testing/storage';

const red = await picture();
const OLD = backup({
  books: [book(1, { title: 'Old' })],
  collections: [collection(2, 'Old')],
  bookCollections: [link(1, 2)],
});

it('brings any library through export, wipe and import unchanged', async () => {
  const pictures = [red, await picture('lime')];
  const twelve = (arbitrary) => fc.array(arbitrary, { minLength: 12, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(
      anyBooks,
      twelve(fc.nat(2)),
      twelve(anyOptionalFields),
      async (books, counts, more) => {
        const covers = books.flatMap(({ id }, at) =>
          pictures
            .slice(0, counts[at])
            .map((image, index) => ({ ...cover(at * 2 + index, 0, image), bookId: id })),
        );
        const library = backup({
          books: books.map((record, at) => ({
            ...record,
            ...more[at],
            mainCoverId: covers.findLast(({ bookId }) => bookId === record.id)?.id ?? null,
          })),
          collections: [collection(0, 'A'), collection(1, 'B'), collection(2, 'C')],
          bookCollections: books.map(({ id }, at) => ({
            bookId: id,
            collectionId: uuid(counts[at]),
          })),
          covers,
        });
        const exported = await (await appWith(library)).export();
        await wipe();
        expect(contentOf(await (await appWith(exported)).export())).toEqual(contentOf(library));
        await wipe();
      },
    ),
    { numRuns: 20 },
  );
});

it('exports a library of many pieces whole', async () => {
  const books = manyBooks(1100);
  const covered = books.filter((_, at) => at % 25 === 0 || at % 25 === 24);
  const covers = covered.map((one, at) => ({ ...cover(at, 0, red), bookId: one.id }));
  covers.forEach(({ id }, at) => (covered[at].mainCoverId = id));
  const library = backup({
    books,
    covers,
    bookCollections: books.flatMap((_, at) => [1, 2, 3].map((number) => link(at + 1, number))),
    collections: [1, 2, 3].map((number) => collection(number, `C${number}`)),
  });
  expect(contentOf(await (await appWith(library)).export())).toEqual(contentOf(library));
});

it('carries edit stamps and deletions, and nothing of what was deleted', async () => {
  const app = await appWith({ ...OLD, books: [...OLD.books, book(3, { title: 'Secret' })] });
  await app.books.update(uuid(1), { fields: { rating: 2 }, leaveCollectionIds: [uuid(2)] });
  await app.books.deleteAll([uuid(3)]);
  await app.collections.rename(uuid(2), 'New');
  const file = await app.export();
  const stamp = [expect.any(String), expect.any(String)];
  expect(file.books[0].edits).toEqual({ rating: stamp, [`collectionIds.${uuid(2)}`]: stamp });
  expect(file.collections[0].edits).toEqual({ name: stamp });
  expect(file.deletions).toEqual([
    {
      kind: 'books',
      id: uuid(3),
      deletedAt: expect.any(String),
      seen: [expect.stringMatching(/^#\w{1,7}$/)],
    },
  ]);
  expect(JSON.stringify(file)).not.toContain('Secret');
  const again = await (await app.import(file)).export();
  expect({ ...again, exportedAt: null }).toEqual({ ...file, exportedAt: null });
});

it.each([
  ['lost', undefined],
  ['no JPEG', { jpeg: new ArrayBuffer(9) }],
])('exports without an image that is %s, and counts it', async (_, row) => {
  const covers = [cover(5, 1, red), cover(6, 1, red)];
  const app = await appWith({ books: [book(1, { mainCoverId: uuid(5) })], covers });
  await damageRow(page, 'images', uuid(5), row);
  const file = await app.export();
  expect(file).toMatchObject({ books: [{ mainCoverId: uuid(6) }], covers: [covers[1]] });
  expect(app.leftOut).toEqual({ records: 0, images: 1 });
});

it('exports without a cover whose row is garbled, and counts it', async () => {
  const app = await appWith({ books: [book(1)], covers: [cover(5, 1, red)] });
  await damageRow(page, 'covers', uuid(5), { bookId: uuid(1) });
  expect(await app.export()).toMatchObject({ books: [{ mainCoverId: null }], covers: [] });
  expect(app.leftOut).toEqual({ records: 1, images: 0 });
});

it('leaves an exported file alone while it may be read, and no longer', async () => {
  const app = await appWith(OLD);
  await app.export();
  await app.export();
  expect(device.phone.paths(/^CACHE/)).toHaveLength(2);
  const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
  await app.export();
  clock.mockRestore();
  expect(device.phone.paths(/^CACHE/)).toHaveLength(1);
});

it('stops an export if a collection is deleted from a full storage meanwhile', async () => {
  const app = await appWith(OLD);
  device.isFull = () => true;
  device.phone.overrides.appendFile = async (options) => {
    if (options.data.includes('"title"')) await app.deleted.deleteAtOnce('collections', [uuid(2)]);
    return device.phone.plugins.Filesystem.appendFile(options);
  };
  await expect(app.export()).rejects.toThrow('backup.changedMeanwhile');
});

it.each([
  ['images', 1],
  ['books', 25],
  ['tally', 0],
  ['head', 0],
  ['libraries', 1],
])('leaves the old library if the storage fills while %s is written', async (table, after) => {
  const app = await appWith(OLD);
  const covers = [0, 1, 2].map((at) => cover(at, at + 1, red));
  device.isFull = (name) => name === table && after-- <= 0;
  await expect(app.import(backup({ books: manyBooks(50), covers }))).rejects.toThrow('No room');
  device.isFull = () => false;
  expect(contentOf(await restart().export())).toEqual(contentOf(OLD));
});

it('names the field of a bad new value', async () => {
  for (const [field, fields] of [
    ['series', { series: Array(6).fill({ name: 'A' }) }],
    ['price.currency', { price: { amount: 1, currency: 'Euro' } }],
    ['finishedAt', { finishedAt: '2019-13' }],
    ['progress', { progress: { line: 4 } }],
  ]) {
    const importing = new NodeApp().import(backup({ books: [book(1, fields)] }));
    await expect(importing).rejects.toMatchObject({ key: 'backup.badRecord', params: { field } });
  }
});
