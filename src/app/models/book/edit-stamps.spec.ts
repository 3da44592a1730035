import fc from 'fast-check';
import { expect, it } from 'vitest';
import { book, TIME } from '#testing/records';
import { stamped } from './edit-stamps';

const NOW = Date.parse(TIME);
const editsOf = (before, change) => stamped(before, { ...before, ...change }, NOW).edits;

it('stamps what changed, be it filled in or cleared, and nothing else', () => {
  const before = book(1, { format: 'ebook' });
  expect(editsOf(before, { authors: [], updatedAt: 'later' })).toBeUndefined();
  expect(editsOf(before, { format: undefined, minutes: 5 })).toEqual({
    format: [TIME],
    minutes: [TIME],
  });
});

it('stamps the items of a list apart', () => {
  const before = { collectionIds: ['a', 'b'], quotes: [{ id: 'q', text: 'One' }] };
  const edits = editsOf(before, { collectionIds: ['b', 'c'], quotes: [{ id: 'q', text: 'Two' }] });
  expect(Object.keys(edits)).toEqual(['collectionIds.a', 'collectionIds.c', 'quotes.q']);
});

it('takes a first cover for no edit, and the choice of another for one', () => {
  expect(editsOf({ mainCoverId: null }, { mainCoverId: 'a' })).toBeUndefined();
  expect(editsOf({ mainCoverId: 'a' }, { mainCoverId: 'b' })).toEqual({ mainCoverId: [TIME] });
});

it('keeps the last few stamps in rising order, however wrong the clock is', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 1 }), (offsets) => {
      const edit = (before, offset, notes) => stamped(before, { ...before, notes }, NOW + offset);
      const { notes } = offsets.reduce(edit, { notes: null }).edits;
      expect(notes).toEqual([...new Set(notes)].sort());
      expect(notes).toHaveLength(Math.min(8, offsets.length));
    }),
  );
});
