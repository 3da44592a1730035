import fc from 'fast-check';
import { expect, it } from 'vitest';
import { book } from '#testing/records';
import { toWork } from '#models/authors/work';
import { toCatalogEntry } from '#models/catalog/catalog-entry';
import { AuthorRanking } from './favourite-authors';
import { mixed, unknownWorks, withCardsInPlace } from './suggestions';

const entry = (author, fields = {}) =>
  toCatalogEntry(book(1, { authors: [author], ...fields }), []);
const favouriteAuthors = (entries) => new AuthorRanking(entries).favourites();
const work = (title, ...titles) =>
  toWork({ id: title, title, titles, authors: ['Émile Zola'], cover: null, arrivedAt: 0 });

it('favours the well rated, the read and the owned, and leaves out the badly rated', () => {
  const authors = favouriteAuthors([
    entry('Only Wished', { owned: false, wishlist: true }),
    entry('One Owned'),
    entry('Émile Zola', { language: 'fr' }),
    entry('Zola, Emile', { language: 'de' }),
    entry('Emile Zola', { language: 'de' }),
    entry('One Read', { readingStatus: 'read' }),
    entry('Much Loved', { rating: 5 }),
    ...Array(9).fill(entry('Much Owned')),
    entry('Much Owned', { rating: 1.5 }),
    entry('Anonymous', { rating: 5 }),
  ]);
  expect([...authors].map(({ name, count, language }) => [name, count, language])).toEqual([
    ['Much Loved', 1, null],
    ['Émile Zola', 3, 'de'],
    ['One Read', 1, null],
    ['One Owned', 1, null],
    ['Only Wished', 0, null],
  ]);
});

it('offers no work that the reader has or has dismissed, under any of its titles', () => {
  const works = [work('Germinal'), work('The Earth', 'La Terre'), work('Nana'), work('Rome')];
  const dismissed = [
    { author: 'Zola, Emile', titles: ['Terre'] },
    { author: 'Another Writer', titles: ['Rome'] },
  ];
  const own = [entry('Émile Zola', { title: 'GERMINAL (Folio)' })];
  expect(unknownWorks(works, own, dismissed).map(({ work }) => work.id)).toEqual(['Nana', 'Rome']);
});

it('hides no work for a doubt', () => {
  const works = [work('Rome: The Return'), work('Nana: The Years After')];
  const dismissed = [{ author: 'Émile Zola', titles: ['Rome'] }];
  const own = entry('Émile Zola', { title: 'Nana' });
  expect(unknownWorks(works, [own], dismissed).map(({ doubt }) => doubt)).toEqual([null, own]);
});

it('names just the authors who are left out for their ratings', () => {
  const rating = fc.constantFrom(null, 0.5, 2, 2.5, 5);
  const books = fc.array(fc.tuple(fc.constantFrom('Ana Ruiz', 'Mira Kel', 'Luc Marin'), rating));
  fc.assert(
    fc.property(books, (pairs) => {
      const entries = pairs.map(([name, rating]) => entry(name, { rating }));
      const favoured = [...favouriteAuthors(entries)].map(({ name }) => name);
      expect([...favoured, ...new AuthorRanking(entries).badlyRated()].sort()).toEqual(
        [...new Set(pairs.map(([name]) => name))].sort(),
      );
    }),
  );
});

const cards = (ids) => ids.map((id) => ({ work: { id } }));
const idsOf = (list) => list.map(({ work }) => work.id);

it('takes the authors in turn', () => {
  const lists = [cards(['a1', 'a2', 'a3']), cards([]), cards(['b1', 'a1']), cards(['c1', 'c2'])];
  expect(idsOf(mixed(lists, 2))).toEqual(['a1', 'b1', 'c1', 'a2', 'c2']);
});

it('moves no card when others arrive', () => {
  const ids = fc.uniqueArray(fc.nat(20));
  fc.assert(
    fc.property(ids, ids, (shown, offered) => {
      const after = idsOf(withCardsInPlace(cards(shown), cards(offered), () => true));
      expect(after).toEqual([...shown, ...offered.filter((id) => !shown.includes(id))]);
    }),
  );
});

it('ranks the same when the books were grouped a part at a time', () => {
  const books = ['Kel', 'Ruiz', 'Kel', 'Dahl', 'Ruiz', 'Kel', 'Dahl'].map((name, at) =>
    entry(name, { rating: name === 'Dahl' ? 1 : at % 2 ? 3 : null }),
  );
  const inParts = new AuthorRanking(books);
  expect([inParts.advance(2), inParts.advance(3)]).toEqual([true, true]);
  expect([...inParts.favourites()]).toEqual([...favouriteAuthors(books)]);
  expect(inParts.badlyRated()).toEqual(['Dahl']);
});
