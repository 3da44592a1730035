import fc from 'fast-check';
import { expect, it } from 'vitest';
import { book } from '#testing/records';
import { bulkPartOf, checkBulkChange, partAfter, partUndone } from './bulk-change';

const part = (fields) => bulkPartOf(book(1, { collectionIds: [], ...fields }));
const change = (action, from, name) => ({
  names: { action, name, isMeant: (other) => other.toLowerCase() === from },
});

it('renames each spelling of an author in its place, and names nobody twice', () => {
  const authors = ['Ann', 'BO', 'Cy', 'bo', 'Di'];
  const renamed = (name) =>
    partAfter(part({ authors }), change('renameAuthor', 'bo', name)).authors;
  expect(renamed('Bob')).toEqual(['Ann', 'Bob', 'Cy', 'Di']);
  expect(renamed('Ann')).toEqual(['Ann', 'Cy', 'Di']);
});

it('leaves a book alone that has another publisher by now', () => {
  const renamed = (publisher) =>
    partAfter(part({ publisher }), change('renamePublisher', 'tor', 'Tor Books')).publisher;
  expect(['TOR', 'Orbit', null].map(renamed)).toEqual(['Tor Books', 'Orbit', null]);
});

it('loses no number in merging two series', () => {
  const merged = (a, b) =>
    partAfter(
      part({
        series: [
          { name: 'A', number: a },
          { name: 'B', number: b },
        ],
      }),
      change('renameSeries', 'a', 'B'),
    ).series;
  expect(merged(undefined, '2')).toEqual([{ name: 'B', number: '2' }]);
  expect(merged('2', '2')).toEqual([{ name: 'B', number: '2' }]);
  expect(merged(undefined, undefined)).toEqual([{ name: 'B' }]);
  expect(merged('1', '2').map(({ number }) => number)).toEqual(['1', '2']);
});

it('puts a book into a series once, beside its others, and refuses a sixth', () => {
  const joined = (series) =>
    partAfter(part({ series }), change('joinSeries', 'dune', 'Dune')).series;
  expect(joined(undefined)).toEqual([{ name: 'Dune' }]);
  expect(joined([{ name: 'DUNE', number: '2' }])).toEqual([{ name: 'DUNE', number: '2' }]);
  expect(joined([{ name: 'A' }])).toEqual([{ name: 'A' }, { name: 'Dune' }]);
  expect(() => joined([...'ABCDE'].map((name) => ({ name })))).toThrow('bulk.tooManySeries');
});

it('holds a new name to the rule of a single book', () => {
  const checked = (name) => checkBulkChange(change('renameAuthor', 'a', name)).names.name;
  expect(checked(' Ann   Lee ')).toBe('Ann Lee');
  expect(() => checked(' ')).toThrow('invalid.nameRequired');
  expect(() => checked('x'.repeat(151))).toThrow('invalid.tooLong');
});

const name = fc.constantFrom('a', 'A', 'b', 'c');
const format = fc.constantFrom(undefined, 'ebook', 'hardcover');
const place = fc.record({ name, number: fc.constantFrom(undefined, '1', '2') });
const anyPart = fc
  .record({
    authors: fc.array(name, { maxLength: 3 }),
    publisher: fc.option(name),
    series: fc.option(fc.array(place, { minLength: 1, maxLength: 3 }), { nil: undefined }),
    format,
  })
  .map(part);
const action = fc.constantFrom('renameAuthor', 'renamePublisher', 'renameSeries', 'joinSeries');
const anyChange = fc.oneof(
  fc.tuple(action, name).map(([what, to]) => change(what, 'a', to)),
  fc.record({ fields: fc.record({ format }) }),
);

it('undoes any such change, but not in a field that was changed since', () => {
  const later = part({
    authors: ['x'],
    publisher: 'x',
    series: [{ name: 'x' }],
    format: 'audiobook',
  });
  fc.assert(
    fc.property(anyPart, anyChange, (before, made) => {
      expect(partUndone(before, made, partAfter(before, made))).toEqual(before);
      expect(partUndone(before, made, later)).toEqual(later);
    }),
  );
});
