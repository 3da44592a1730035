import fc from 'fast-check';
import { expect, it } from 'vitest';
import { book, TIME } from '#testing/records';
import { bulkPartOf, checkBulkChange, partAfter, partUndone } from './bulk-change';

const fields = {
  shelfLocation: fc.constantFrom(null, 'Hall', 'Attic'),
  status: fc.constantFrom('unread', 'reading', 'read'),
  owned: fc.boolean(),
  wishlist: fc.boolean(),
};
const collections = fc.subarray(['a', 'b', 'c']);
const day = fc.constantFrom(null, TIME);
const anyPart = fc
  .record({
    ...fields,
    readingStatus: fields.status,
    startedAt: day,
    finishedAt: day,
    collectionIds: collections,
  })
  .map((some) => bulkPartOf(book(1, some)));
const anyChange = fc.oneof(
  fc.record({ fields: fc.record(fields, { requiredKeys: [] }) }),
  fc.record({ joinCollectionIds: collections }),
  fc.record({ leaveCollectionIds: collections }),
);

it('undoes any change, and finds nothing to do in making it twice', () => {
  fc.assert(
    fc.property(anyPart, anyChange, (before, change) => {
      const changed = partAfter(before, change);
      expect(partAfter(changed, change)).toEqual(changed);
      const undone = partUndone(before, change, changed);
      expect({ ...undone, collectionIds: undone.collectionIds.toSorted() }).toEqual(before);
    }),
  );
});

it('makes the dates of books marked as Unread an earlier reading', () => {
  const read = book(1, { readingStatus: 'read', finishedAt: TIME, collectionIds: [] });
  expect(partAfter(read, { fields: { status: 'unread' } })).toMatchObject({
    readingStatus: 'unread',
    finishedAt: null,
    earlierReadings: [{ startedAt: null, finishedAt: TIME }],
  });
});

it('leaves what was changed again before the undo', () => {
  const before = book(1, { owned: false, wishlist: true, collectionIds: [] });
  const now = { ...before, owned: true, readingStatus: 'read', finishedAt: TIME };
  const change = { fields: { owned: true, wishlist: false, status: 'read' } };
  expect(partUndone(before, change, now)).toEqual(bulkPartOf({ ...now, owned: false }));
});

it('holds a shelf to the rule of a single book', () => {
  const shelfOf = (shelfLocation) => checkBulkChange({ fields: { shelfLocation } }).fields;
  expect(shelfOf('  Hall   2 ')).toEqual({ shelfLocation: 'Hall 2' });
  expect(shelfOf(' ')).toEqual({ shelfLocation: null });
  expect(() => shelfOf('x'.repeat(101))).toThrow('invalid.tooLong');
});
