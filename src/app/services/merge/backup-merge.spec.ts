import { Copy, libraryIn } from '#testing/merging';
import { afterEach, expect, it, vi } from 'vitest';
import { BACKUP_VERSION } from '#models/backup/backup-schema';
import { ImageResizer } from '#services/covers/image-resizer';
import { frozen } from '#testing/frozen';
import { device, picture } from '#testing/node-app';
import { backup, book, collection, cover, link, manyBooks, uuid } from '#testing/records';

const [red, lime] = [await picture(), await picture('lime')];
const COMMON = {
  books: [book(1), book(2), book(3)],
  covers: [cover(11, 1, red), cover(12, 2, red), cover(13, 3, red)],
  collections: [collection(8, 'Crime')],
  bookCollections: [link(1, 8)],
};

/** A file that adds, changes and deletes something of each sort. */
async function busyFile() {
  const tablet = await Copy.of({
    books: [...COMMON.books, ...manyBooks(300, 100)],
    covers: [...COMMON.covers, cover(14, 1, lime), cover(15, 100, lime)],
    collections: [collection(7, 'Crime')],
  });
  await tablet.edit(uuid(1), { notes: 'Typed' });
  await tablet.app.books.deleteAll([uuid(2)]);
  await tablet.app.books.deleteCover(uuid(3), uuid(13));
  return tablet.file();
}

/** As Android hands over a file from a cloud drive. */
class FileForOneRead extends Blob {
  isRead = false;

  stream() {
    if (this.isRead) throw new DOMException('Gone', 'NotReadableError');
    this.isRead = true;
    return super.stream();
  }

  slice = () => this.refuse();
  arrayBuffer = () => this.refuse();
  text = () => this.refuse();

  refuse() {
    throw new DOMException('Gone', 'NotReadableError');
  }
}

afterEach(() => vi.useRealTimers());

it.each(Array.from({ length: BACKUP_VERSION }, (_, at) => at + 1))(
  'merges a backup of version %i',
  async (version) => {
    const file = frozen('backup', version);
    const [merged, replaced] = [await Copy.of({}), await Copy.of(file)];
    await merged.merge(file);
    const withoutBadges = async (copy) => ({ ...libraryIn(await copy.file()), badges: null });
    expect(await withoutBadges(merged)).toEqual(await withoutBadges(replaced));
    expect((await replaced.merge(file)).changesNothing).toBe(true);
  },
);

it('changes nothing unless the preview is applied', async () => {
  const [file, phone] = [await busyFile(), await Copy.of(COMMON)];
  const before = await phone.app.info();
  expect(await phone.merge(file, { onPreview: () => false })).toBeNull();
  expect(await phone.app.info()).toEqual(before);
});

it('shows a new preview if the library changes under the first', async () => {
  const [file, phone] = [await busyFile(), await Copy.of(COMMON)];
  const onPreview = vi.fn((_, earlier) => earlier || phone.edit(uuid(2), { rating: 5 }));
  const { entries } = await phone.merge(file, { onPreview });
  expect(onPreview).toHaveBeenCalledTimes(2);
  expect(entries).toMatchObject({ deleted: [], stays: [{ name: 'Book 2' }] });
});

it.each([
  ['collections', 0],
  ['books', 280],
  ['images', 3],
  ['deletions', 1],
  ['steps', 0],
  ['head', 0],
])('leaves the library as it was if the storage fills at %s', async (table, after) => {
  const [file, phone] = [await busyFile(), await Copy.of(COMMON)];
  const before = libraryIn(await phone.file());
  device.isFull = (name) => name === table && after-- <= 0;
  await expect(phone.merge(file)).rejects.toThrow('No room');
  device.isFull = () => false;
  expect(libraryIn(await phone.file())).toEqual(before);
  expect(await phone.count('images')).toBe(3);
});

it('is taken back as if it had never been, so that it can be done again', async () => {
  const [file, phone] = [await busyFile(), await Copy.of(COMMON)];
  const withoutBadges = async () => ({ ...libraryIn(await phone.file()), badges: null });
  const before = await withoutBadges();
  await phone.merge(file);
  const merged = await withoutBadges();
  expect(merged).toMatchObject({ books: { length: 302 }, covers: { length: 3 } });
  await phone.takeBackLastStep();
  expect(await withoutBadges()).toEqual(before);
  await phone.merge(file);
  expect(await withoutBadges()).toMatchObject({ books: merged.books, covers: merged.covers });
});

it('decodes and stores only the images that are new', async () => {
  const [file, phone] = [await busyFile(), await Copy.of(COMMON)];
  const decode = vi.spyOn(phone.app.injector.get(ImageResizer), 'makeThumbnail');
  const put = vi.spyOn(IDBObjectStore.prototype, 'put');
  await phone.merge(file);
  expect(decode).toHaveBeenCalledTimes(2);
  const stored = put.mock.calls.filter(([row]) => row.jpeg).map(([row]) => row.id);
  expect(new Set(stored)).toEqual(new Set([uuid(14), uuid(15)]));
  vi.restoreAllMocks();
});

it('replaces a library with whole images, be its own the same or damaged', async () => {
  const phone = await Copy.of(COMMON);
  await phone.app.database.writeCache((db) =>
    db.images.put({ id: uuid(12), jpeg: new ArrayBuffer(3) }),
  );
  await phone.app.import(backup(COMMON));
  expect((await phone.file()).covers).toEqual(COMMON.covers);
});

it('never gives up a cover of its own to make room, and says what does not fit', async () => {
  const covers = (first) => Array.from({ length: 7 }, (_, at) => cover(first + at, 1, red));
  const phone = await Copy.of({ books: [book(1)], covers: covers(10) });
  const preview = await phone.merge(backup({ books: [book(1)], covers: covers(20) }));
  expect(preview.coversLeftOut).toBe(4);
  expect((await phone.file()).covers).toEqual(expect.arrayContaining(covers(10)));
});

it('reads a file of several pieces only once, to merge it or to replace the library', async () => {
  const books = manyBooks(300).map((one) => ({ ...one, notes: 'ä'.repeat(8000) }));
  const file = () => new FileForOneRead([JSON.stringify(backup({ books }))]);
  const [merged, replaced] = [await Copy.of({}), await Copy.of({})];
  await merged.merge(file());
  await replaced.replace(file());
  expect((await merged.file()).books).toEqual(books);
  expect((await replaced.file()).books).toEqual(books);
});
