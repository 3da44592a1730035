import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyBooks } from '#testing/arbitraries';
import { bookOf, rowOf } from '#models/book/standing';
import { toCatalogEntry } from './catalog-entry';
import { entriesIn, toTextPack } from './pack';
import { standingOf, standingsIn, toStandingPack, withReplaced } from './standing-pack';

it('gives back the entries and books that were packed', () => {
  fc.assert(
    fc.property(anyBooks, (books) => {
      const entries = books.map((book, at) => toCatalogEntry(book, [`c${at % 3}`], at));
      const standings = structuredClone(toStandingPack(0, 0, entries));
      expect(entriesIn(standings, structuredClone(toTextPack(0, entries)))).toStrictEqual(entries);
      const joined = standingsIn(standings).map((one, at) => bookOf(rowOf(books[at]), one));
      expect(joined).toEqual(books);
    }),
  );
});

it('finds and replaces the standings of the named books, and no others', () => {
  fc.assert(
    fc.property(anyBooks, (books) => {
      const pack = toStandingPack(
        0,
        0,
        books.map((book) => toCatalogEntry(book, [], 0)),
      );
      const ids = new Set(books.filter((_, at) => at % 2).map(({ id }) => id));
      const moved = (one) => ({ ...one, shelfLocation: 'Attic"],\n["', collectionIds: [one.id] });
      expect(books.map(({ id }) => standingOf(id, pack))).toEqual(standingsIn(pack));
      expect(standingsIn(withReplaced(pack, 1, ids, moved))).toEqual(
        standingsIn(pack).map((one) => (ids.has(one.id) ? moved(one) : one)),
      );
    }),
  );
});
