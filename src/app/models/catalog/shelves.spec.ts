import fc from 'fast-check';
import { expect, it } from 'vitest';
import { book } from '#testing/records';
import { toCatalogEntry } from './catalog-entry';
import { filterTest } from './filter';
import { presentName, shelvesNamed, shelvesOf } from './shelves';

const entriesOf = (books) => books.map((record) => toCatalogEntry(record, []));
const onShelves = (...names) => entriesOf(names.map((shelfLocation) => book(1, { shelfLocation })));

it.each([
  [['Hall', 'Attic'], 'Hall'],
  [['Attic', 'Study'], 'Attic'],
  [['Cellar'], 'Cellar'],
  [[], 'Cellar'],
])('with books on %j, a shelf that was renamed twice is %j', (inUse, name) => {
  expect(presentName(['Hall', 'Attic', 'Cellar'], onShelves(...inUse))).toBe(name);
});

it('lists shelves in natural order, whatever their case and spacing', () => {
  const entries = onShelves('Room 10', 'room7', 'Room 7', 'Room 7', 'A 1 12', 'A 11 2', null);
  expect(shelvesOf(entries, 'en')).toEqual([
    { name: 'A 1 12', count: 1 },
    { name: 'A 11 2', count: 1 },
    { name: 'Room 7', count: 3 },
    { name: 'Room 10', count: 1 },
  ]);
});

it('opens exactly as many books as a shelf counts', () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^[aA1][aA12 ]{0,3}$/)), (names) => {
      const entries = onShelves(...names);
      for (const { name, count } of shelvesOf(entries, 'en')) {
        expect(entries.filter(filterTest({ shelf: name }))).toHaveLength(count);
      }
    }),
  );
});

it.each([
  ['living room 7', ['Living room 7']],
  ['liv', ['Living room 7', 'Living room 70']],
  ['buro', ['Büro']],
  ['oom', []],
])('%j offers %j', (query, names) => {
  const shelves = shelvesOf(onShelves('Living room 7', 'Living room 70', 'Büro'), 'en');
  expect(shelvesNamed(query, shelves).map(({ name }) => name)).toEqual(names);
});
