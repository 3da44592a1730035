import { Copy, libraryIn } from '#testing/merging';
import { afterEach, expect, it, vi } from 'vitest';
import { BOOK_CHANGES, OTHER_CHANGES } from '#testing/random-changes';
import { backup, book, collection, link, uuid } from '#testing/records';

const YEAR = 365 * 86_400_000;
const [ID, CRIME] = [uuid(1), uuid(5)];
const reading = (finishedAt) => ({ startedAt: null, finishedAt });
const names = (entries) => entries.map(({ name }) => name);

/** The tablet's clock is a year behind. */
async function pair(fields = {}) {
  const library = { books: [book(1, fields)], collections: [collection(5, 'Crime')] };
  return [await Copy.of(library), await Copy.of(library, -YEAR)];
}

afterEach(() => vi.useRealTimers());

it('takes each field from the side that changed it, however often and whatever the clocks', async () => {
  const [phone, tablet] = await pair();
  await phone.edit(ID, { shelfLocation: 'Hall' });
  await tablet.mergeFrom(phone);
  await phone.edit(ID, { rating: 4 });
  for (let count = 1; count <= 20; count++)
    await tablet.edit(ID, { shelfLocation: `Box ${count}` });
  const { conflicts, entries } = await phone.mergeFrom(tablet);
  expect(conflicts).toEqual([]);
  expect(entries.changed[0].fields).toEqual([
    { name: 'shelfLocation', values: ['Hall', 'Box 20'] },
  ]);
  expect(await phone.book(ID)).toMatchObject({ rating: 4, shelfLocation: 'Box 20' });
});

it('preselects the later value and both notes, and never asks twice', async () => {
  const [phone, tablet] = await pair({ notes: 'Shared' });
  await tablet.edit(ID, { rating: 1, publisher: 'Early', notes: 'Shared\n\nTablet' });
  await phone.edit(ID, { rating: 5, publisher: 'Late', notes: 'Shared\n\nPhone' });
  const choose = ({ name }) => (name === 'rating' ? 'right' : undefined);
  const { conflicts } = await phone.mergeFrom(tablet, { choose });
  expect(conflicts[0].fields).toMatchObject([
    { name: 'publisher', values: ['Late', 'Early'], choice: 'left' },
    { name: 'rating', values: [5, 1], choice: 'left' },
    { name: 'notes', choice: 'both' },
  ]);
  expect((await tablet.mergeFrom(phone)).conflicts).toEqual([]);
  const merged = { rating: 1, publisher: 'Late', notes: 'Shared\n\nTablet\n\nPhone' };
  expect(await tablet.book(ID)).toMatchObject(merged);
});

it('does not cut two notes that are too long together', async () => {
  const [phone, tablet] = await pair();
  await phone.edit(ID, { notes: 'a'.repeat(15_000) });
  await tablet.edit(ID, { notes: 'b'.repeat(15_000) });
  const { conflicts } = await phone.mergeFrom(tablet);
  expect(conflicts[0].fields).toMatchObject([{ choice: 'left', mayKeepBoth: false }]);
});

it('merges readings item by item, and a status only with its own dates', async () => {
  const [phone, tablet] = await pair({ earlierReadings: [reading('2010'), reading('2012')] });
  await phone.edit(ID, { earlierReadings: [reading('2012'), reading('2020')] });
  await tablet.edit(ID, { earlierReadings: ['2010', '2012', '2015'].map(reading) });
  await phone.edit(ID, { readingStatus: 'stopped', stoppedAt: '2025' });
  await tablet.edit(ID, { readingStatus: 'read', finishedAt: '2024' });
  const { conflicts } = await phone.mergeFrom(tablet, { choose: () => 'right' });
  expect(names(conflicts[0].fields)).toEqual(['reading']);
  const merged = await phone.book(ID);
  expect(merged.earlierReadings).toEqual(['2012', '2015', '2020'].map(reading));
  expect([merged.readingStatus, merged.finishedAt, merged.stoppedAt]).toEqual([
    'read',
    '2024',
    undefined,
  ]);
});

it('moves a book that is untouched but for a fetched cover to Recently deleted', async () => {
  const [phone, tablet] = await pair();
  await phone.edit(ID, { rating: 3 });
  await tablet.mergeFrom(phone);
  await tablet.app.books.deleteAll([ID]);
  await OTHER_CHANGES.fetchedCover({ app: phone.app, book: book(1), covers: [] });
  expect(names((await phone.mergeFrom(tablet)).entries.deleted)).toEqual(['Book 1']);
  expect(await phone.book(ID)).toBeUndefined();

  await phone.putBack(ID);
  expect(names((await tablet.mergeFrom(phone)).entries.returns)).toEqual(['Book 1']);
  expect((await tablet.file()).covers).toHaveLength(1);
});

it.each(['notes', 'photo'])(
  'keeps a deleted book that got %s elsewhere, with both sides’ edits',
  async (change) => {
    const [phone, tablet] = await pair();
    const typed = { text: 'Typed', photoId: uuid(9) };
    await tablet.app.books.update(ID, BOOK_CHANGES[change]({ typed }));
    await phone.edit(ID, { rating: 2 });
    await phone.app.books.deleteAll([ID]);
    expect(names((await tablet.mergeFrom(phone)).entries.stays)).toEqual(['Book 1']);
    await phone.mergeFrom(tablet);
    const file = await phone.file();
    expect(file).toMatchObject({ books: [{ rating: 2 }], deletions: [] });
    expect(JSON.stringify(file)).toContain(change === 'notes' ? typed.text : typed.photoId);
  },
);

it('keeps a deleted collection only if the other side has put books into it', async () => {
  for (const isFilled of [false, true]) {
    const [phone, tablet] = await pair();
    await phone.app.collections.deleteAll([CRIME]);
    if (isFilled) await tablet.app.books.update(ID, { joinCollectionIds: [CRIME] });
    await tablet.mergeFrom(phone);
    await phone.mergeFrom(tablet);
    const { collections, bookCollections } = await phone.file();
    expect([collections.length, bookCollections.length]).toEqual(isFilled ? [1, 1] : [0, 0]);
  }
});

it('joins two libraries that began apart, with one collection of a name and its own settings', async () => {
  const settings = { language: 'fr', viewMode: 'list', sortKey: 'year', sortDir: 'desc' };
  const hers = {
    books: [book(1)],
    collections: [collection(6, 'Crime')],
    bookCollections: [link(1, 6)],
  };
  const his = {
    books: [book(2)],
    collections: [collection(5, 'crime')],
    bookCollections: [link(2, 5)],
  };
  const [her, him] = [await Copy.of({ ...hers, settings }), await Copy.of(his)];
  const { entries, conflicts } = await her.mergeFrom(him);
  expect([names(entries.added), entries.deleted, conflicts]).toEqual([['Book 2'], [], []]);
  await him.mergeFrom(her);
  const file = await her.file();
  expect(file).toMatchObject({ settings, bookCollections: [link(1, 5), link(2, 5)] });
  expect(libraryIn(await him.file())).toEqual(libraryIn(file));

  await her.app.collections.rename(CRIME, 'Thrillers');
  await her.merge(backup(hers));
  expect(names((await her.file()).collections)).toEqual(['Thrillers']);
});

it('asks about what an old file changed, by the time of the books, and not about the rest', async () => {
  const [phone] = await pair({ rating: 1, format: 'ebook' });
  await phone.edit(ID, { rating: 2, notes: 'New' });
  for (const [updatedAt, choice] of [
    ['2020-01-01', 'left'],
    ['2090-01-01', 'right'],
  ]) {
    const old = backup({ books: [book(1, { rating: 1, notes: `Old, ${choice}`, updatedAt })] });
    expect((await phone.merge(old)).conflicts[0].fields).toMatchObject([{ name: 'notes', choice }]);
    expect((await phone.merge(old)).changesNothing).toBe(true);
  }
  expect(await phone.book(ID)).toMatchObject({ rating: 2, format: 'ebook', notes: 'Old, right' });
});

it('asks about a deleted book that an old file has otherwise', async () => {
  const [phone] = await pair();
  await phone.app.books.deleteAll([ID]);
  expect((await phone.merge(backup({ books: [book(1)] }))).changesNothing).toBe(true);
  const old = backup({ books: [book(1, { notes: 'Old' })] });
  expect((await phone.merge(old)).conflicts[0].fields).toMatchObject([
    { name: 'kept', choice: 'left' },
  ]);
  expect((await phone.merge(old)).changesNothing).toBe(true);
  expect(await phone.book(ID)).toBeUndefined();
});
