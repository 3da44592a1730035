import { expect, it } from 'vitest';
import { appWith, picture } from '#testing/node-app';
import { book, collection, cover, link, uuid } from '#testing/records';
import { Steps } from '#services/deleted/steps';
import { BookJoiner } from './book-joiner';

const join = (app) => app.injector.get(BookJoiner).join(uuid(1), uuid(2), {});
const heldBy = ({ books, covers, bookCollections }) => ({
  books: books.map(({ id, notes }) => [id, notes]),
  covers: covers.map(({ bookId, jpeg }) => [bookId, jpeg]).sort(),
  links: bookCollections.map(Object.values).sort(),
});

it('keeps the covers and collections of both, an equal image once, and can be taken back', async () => {
  const [red, blue] = [await picture('red'), await picture('blue')];
  const app = await appWith({
    books: [
      book(1, { notes: 'Gift', mainCoverId: uuid(11) }),
      book(2, { notes: 'Signed', mainCoverId: uuid(13) }),
    ],
    covers: [cover(11, 1, red), cover(12, 2, red), cover(13, 2, blue)],
    collections: [collection(21, 'Sea'), collection(22, 'Club')],
    bookCollections: [link(1, 21), link(2, 21), link(2, 22)],
  });
  const before = heldBy(await app.export());

  const step = await join(app);
  expect(heldBy(await app.export())).toEqual({
    books: [[uuid(1), 'Gift\n\nSigned']],
    covers: [red, blue].map(({ jpeg }) => [uuid(1), jpeg]).sort(),
    links: [21, 22].map((number) => [uuid(1), uuid(number)]),
  });

  await app.injector.get(Steps).takeBack(step);
  expect(heldBy(await app.export())).toEqual(before);
});

it('changes nothing if one book could not hold all the covers', async () => {
  const covers = [];
  for (let at = 0; at < 11; at++) {
    covers.push(cover(100 + at, 1 + (at % 2), await picture({ r: at * 20, g: 0, b: 0 })));
  }
  const books = [book(1, { mainCoverId: uuid(100) }), book(2, { mainCoverId: uuid(101) })];
  const app = await appWith({ books, covers });
  await expect(join(app)).rejects.toThrow('duplicates.tooManyCovers');
  expect((await app.export()).books).toHaveLength(2);
});

it('refuses a book that another window has deleted', async () => {
  await expect(join(await appWith({ books: [book(2)] }))).rejects.toThrow('errors.bookGone');
});
