import { appWith, device } from '#testing/node-app';
import { expect, it } from 'vitest';
import { Steps } from '#services/deleted/steps';
import { collection, link, manyBooks, uuid } from '#testing/records';

const [A, B, C] = [11, 12, 13].map(uuid);
const LIBRARY = {
  books: manyBooks(4),
  collections: ['A', 'B', 'C', 'D'].map((name, at) => collection(11 + at, name)),
  bookCollections: [link(1, 11), link(1, 12), link(2, 12), link(2, 14), link(3, 13), link(4, 14)],
};

/** Each collection's name with the titles in it, as a backup has them. */
async function contents(app) {
  const { books, collections, bookCollections } = await app.export();
  const titlesIn = ({ id }) =>
    bookCollections
      .filter(({ collectionId }) => collectionId === id)
      .map(({ bookId }) => books.find((one) => one.id === bookId).title);
  return Object.fromEntries(collections.map((one) => [one.name, titlesIn(one)]));
}

it.each([
  ['All', A],
  ['b', B],
])('merges into one collection named %j, with each book once', async (name, left) => {
  const app = await appWith(LIBRARY);
  expect((await app.collections.merge([C, B, A], ` ${name} `)).leftId).toBe(left);
  expect(await contents(app)).toEqual({
    [name]: ['Book 1', 'Book 2', 'Book 3'],
    D: ['Book 2', 'Book 4'],
  });
  const deleted = (await app.export()).deletions.map(({ id }) => id);
  expect(deleted).toEqual([A, B, C].filter((id) => id !== left));
});

it.each([
  [[A, B], 'd', 'invalid.nameTaken'],
  [[A, B], ' ', 'invalid.nameRequired'],
  [[uuid(98), uuid(99)], 'New', 'collections.gone'],
])('refuses to merge %j as %j', async (ids, name, key) => {
  const app = await appWith(LIBRARY);
  const before = await contents(app);
  await expect(app.collections.merge(ids, name)).rejects.toMatchObject({ key });
  expect(await contents(app)).toEqual(before);
});

it('takes a merge back, and returns a book that was changed since to its collection too', async () => {
  const app = await appWith(LIBRARY);
  const before = await contents(app);
  const { info } = await app.collections.merge([A, B, C], 'B');
  await app.books.update(uuid(3), { fields: { rating: 4 } });
  expect(await app.injector.get(Steps).takeBack(info)).toBe(1);
  expect(await contents(app)).toEqual({ ...before, B: ['Book 1', 'Book 2', 'Book 3'] });
  expect((await app.export()).deletions).toEqual([]);
});

it('changes nothing when the last write of a merge fails', async () => {
  const app = await appWith(LIBRARY);
  const before = await contents(app);
  device.isFull = (table) => table === 'deletions';
  await expect(app.collections.merge([A, B, C], 'All')).rejects.toThrow();
  device.isFull = () => false;
  expect(await contents(app)).toEqual(before);
});

it('deletes many collections on a full storage, and keeps their books', async () => {
  const app = await appWith(LIBRARY);
  device.isFull = () => true;
  await app.deleted.deleteAtOnce('collections', [A, B, C]);
  device.isFull = () => false;
  expect(await contents(app)).toEqual({ D: ['Book 2', 'Book 4'] });
  expect((await app.export()).books).toHaveLength(4);
});
