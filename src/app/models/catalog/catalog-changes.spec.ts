import { expect, it } from 'vitest';
import { book } from '#testing/records';
import { CatalogChanges } from './catalog-changes';
import { toCatalogEntry } from './catalog-entry';
import { CatalogIndex } from './catalog-index';

const entry = (number, revision, fields = {}) => toCatalogEntry(book(number, fields), [], revision);

it('tells a changed, a new and a deleted book from an unchanged one', () => {
  const known = [entry(1, 0), entry(2, 0), entry(3, 0)];
  const stored = [entry(1, 0), entry(2, 1), entry(4, 1)];
  const changes = new CatalogChanges();
  expect(changes.withEntries(known, stored)[0]).toBe(known[0]);
  expect(changes).toMatchObject({ removed: known.slice(1), added: stored.slice(1) });
});

it('gives a book its new standing in its old place, where a later change finds it', () => {
  const known = [entry(1, 0), entry(2, 0), entry(3, 0)];
  const [index, changes] = [new CatalogIndex('en'), new CatalogChanges()];
  const sort = { sortKey: 'title', sortDir: 'desc' };
  index.change([], known);
  index.list(sort);
  const stored = known.with(1, entry(2, 1, { shelfLocation: 'Hall' }));
  const after = changes.withStandings(known, stored);
  index.replace(changes.replaced);
  expect(index.list(sort)).toEqual(stored.toReversed());
  index.change([after[1]], []);
  expect(index.list(sort)).toEqual([known[2], known[0]]);
});
