import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as v from 'valibot';
import { book, cover, TIME } from '#testing/records';
import { marksOf } from './edit-marks';
import { editStampsRule, fingerprint, stamped } from './edit-stamps';

const NOW = Date.parse(TIME);
const edited = (before, change) => stamped(before, { ...before, ...change }, NOW);
const editsOf = (before, change) => edited(before, change).edits;
const stamps = (from, to) => [fingerprint(from), TIME + fingerprint(to)];

it('keeps the fingerprints that files hold', () => {
  expect([null, undefined, [], 'a'].map(fingerprint)).toEqual([
    '#ztn3yx',
    '#ztn3yx',
    '#ztn3yx',
    '#r37pzf',
  ]);
});

it('stamps what changed, be it filled in or cleared, and nothing else', () => {
  const before = book(1, { format: 'ebook' });
  expect(editsOf(before, { authors: [], updatedAt: 'later' })).toBeUndefined();
  expect(editsOf(before, { format: undefined, minutes: 5 })).toEqual({
    format: stamps('ebook', null),
    minutes: stamps(null, 5),
  });
});

it('stamps the items of a list apart', () => {
  const before = { collectionIds: ['a', 'b'], quotes: [{ id: 'q', text: 'One' }] };
  const edits = editsOf(before, { collectionIds: ['b', 'c'], quotes: [{ id: 'q', text: 'Two' }] });
  expect(Object.keys(edits).sort()).toEqual(['collectionIds.a', 'collectionIds.c', 'quotes.q']);
});

it('stamps a reading that is added, even beside an equal one', () => {
  const undated = { startedAt: null, finishedAt: null };
  const edits = editsOf({ earlierReadings: [undated] }, { earlierReadings: [undated, undated] });
  expect(Object.values(edits)).toEqual([stamps(null, undated)]);
});

it('takes a first cover for no edit, and the choice of another for one', () => {
  expect(editsOf({ mainCoverId: null }, { mainCoverId: 'a' })).toBeUndefined();
  expect(editsOf({ mainCoverId: 'a' }, { mainCoverId: 'b' })).toEqual({
    mainCoverId: stamps('a', 'b'),
  });
});

it('keeps the first value and the last stamps in rising order, however wrong the clock is', () => {
  const offsets = fc.array(fc.integer({ min: -3, max: 3 }), {
    minLength: 1,
    maxLength: 120,
    size: 'max',
  });
  fc.assert(
    fc.property(offsets, (all) => {
      const edit = (before, offset, notes) => stamped(before, { ...before, notes }, NOW + offset);
      const { notes } = all.reduce(edit, { notes: null }).edits;
      expect(notes).toHaveLength(1 + Math.min(100, all.length));
      expect(notes[0]).toBe(fingerprint(null));
      expect(notes.at(-1)).toContain(fingerprint(all.length - 1));
    }),
    { seed: 27, numRuns: 20 },
  );
});

it('refuses a stamp that no later one could follow', () => {
  for (const stamp of ['2026-13-01T12:00:00.000Z#a', '9999-12-31T23:59:59.999Z#a', '', 'soon']) {
    expect(v.is(editStampsRule, { notes: [stamp] })).toBe(false);
  }
});

it('marks each edit and own photo, and no cover that arrived by itself', () => {
  const before = book(1);
  const fetched = { ...cover(2, 1), kind: 'fetched' };
  expect(marksOf(edited(before, { mainCoverId: fetched.id }), [fetched])).toEqual(marksOf(before));
  const marks = marksOf(edited(before, { notes: 'Typed' }), [cover(3, 1)]);
  expect(marks).toEqual(expect.arrayContaining(marksOf(before)));
  expect(marks).toHaveLength(3);
});
