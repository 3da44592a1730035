import { Copy, libraryIn } from '#testing/merging';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { device, picture } from '#testing/node-app';
import { BOOK_CHANGES, OTHER_CHANGES } from '#testing/random-changes';
import { book, collection, cover, link, manyBooks, uuid } from '#testing/records';

const red = await picture();
const START = {
  books: manyBooks(4),
  collections: [collection(11, 'Crime')],
  bookCollections: [link(1, 11), link(2, 11)],
  covers: [cover(21, 1, red), cover(22, 2, red)],
};
const CHANGES = [
  ...Object.values(BOOK_CHANGES).map(
    (change) => (given) => given.app.books.update(given.book.id, change(given)),
  ),
  ...Object.values(OTHER_CHANGES),
  ...Array(6).fill(({ app, book: { id } }) => app.books.deleteAll([id])),
];

afterEach(() => vi.useRealTimers());

/** Badges are never revoked, and the other device's deletions stay true. */
const held = (file) => ({ ...libraryIn(file), badges: [], deletions: [] });

async function changeAtRandom(copy, pick, first) {
  for (let number = first; number < first + 8; number++) {
    const file = await copy.file();
    const one = pick(file.books);
    const covers = file.covers.filter(({ bookId }) => bookId === one?.id);
    const typed = { text: `Text ${number}`, year: String(1000 + number), photoId: uuid(number) };
    if (one) await pick(CHANGES)({ app: copy.app, file, book: one, covers, pick, typed });
  }
}

it.each([...Array(10).keys()])(
  'takes a merge back as if it had never been, in history %i',
  async (seed) => {
    const [dice] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 });
    const pick = (list) => list[dice.next().value % list.length];
    const [here, there] = [await Copy.of(START), await Copy.of(START)];
    await changeAtRandom(here, pick, 100);
    await changeAtRandom(there, pick, 200);
    await there.app.books.create({ fields: { title: 'Theirs' } });
    const [before, theirs] = [await here.file(), await there.file()];

    await here.merge(theirs);
    const merged = await here.file();
    await here.takeBackLastStep();
    const after = await here.file();
    expect(held(after)).toEqual(held(before));
    const idsOf = ({ deletions }) => deletions.map(({ id }) => id);
    expect(idsOf(after)).toEqual(expect.arrayContaining(idsOf(before)));
    expect([...idsOf(before), ...idsOf(theirs)]).toEqual(expect.arrayContaining(idsOf(after)));
    expect(await here.app.catalog()).toHaveLength(before.books.length);

    await here.app.deleted.empty();
    expect(await here.count('images')).toBe(before.covers.length);
    await here.merge(theirs);
    expect(idsOf(await here.file()).sort()).toEqual(idsOf(merged).sort());
    expect((await here.file()).books).toHaveLength(merged.books.length);
  },
);

it('leaves a book that was changed since, with the collection that it came with', async () => {
  const here = await Copy.of({ books: [book(1)] });
  const there = await Copy.of(START);
  await here.mergeFrom(there);
  await here.edit(uuid(2), { notes: 'Mine' });
  await here.takeBackLastStep();
  expect(await here.file()).toMatchObject({
    books: [{ id: uuid(1), mainCoverId: null }, { notes: 'Mine' }],
    covers: [{ id: uuid(22) }],
    bookCollections: [link(2, 11)],
    deletions: [],
  });
});

it('takes a merge out of the safety copy too, and records no deletion there', async () => {
  const here = await Copy.of({ books: [book(1)] });
  await here.mergeFrom(await Copy.of(START));
  await here.app.updateCopy();
  await here.takeBackLastStep();
  await here.app.updateCopy();
  const restored = await new Copy().file();
  expect(restored).toMatchObject({ books: [book(1)], covers: [], collections: [], deletions: [] });
});

it('changes nothing when the storage fills up while a merge is taken back', async () => {
  const [here, there] = [await Copy.of(START), await Copy.of(START)];
  await there.edit(uuid(1), { rating: 3 });
  await there.app.books.create({ fields: { title: 'Theirs' } });
  await here.mergeFrom(there);
  const merged = libraryIn(await here.file());
  device.isFull = (table) => table === 'head';
  await expect(here.takeBackLastStep()).rejects.toThrow();
  device.isFull = () => false;
  expect(libraryIn(await here.file())).toEqual(merged);
  expect(await here.count('steps')).toBe(1);
});
