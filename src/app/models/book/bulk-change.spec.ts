import fc from 'fast-check';
import { expect, it } from 'vitest';
import { checkBulkChange, standingAfter, undoOf } from './bulk-change';

const fields = {
  shelfLocation: fc.constantFrom(null, 'Hall', 'Attic'),
  status: fc.constantFrom('unread', 'reading', 'read'),
  owned: fc.boolean(),
  wishlist: fc.boolean(),
};
const collections = fc.subarray(['a', 'b', 'c']);
const anyStanding = fc.record({ ...fields, collectionIds: collections });
const anyChange = fc.oneof(
  fc.record({ fields: fc.record(fields, { requiredKeys: [] }) }),
  fc.record({ joinCollectionIds: collections }),
  fc.record({ leaveCollectionIds: collections }),
);
const after = (standing, change) => standingAfter(standing, change) ?? standing;

it('undoes any change, and finds nothing to do in making it twice', () => {
  fc.assert(
    fc.property(anyStanding, anyChange, (before, change) => {
      const changed = after(before, change);
      expect(standingAfter(changed, change)).toBeNull();
      const undone = after(changed, undoOf(change, before, changed));
      expect({ ...undone, collectionIds: undone.collectionIds.toSorted() }).toEqual(before);
    }),
  );
});

it('leaves what was changed again before the undo', () => {
  const before = { owned: false, wishlist: true, collectionIds: [] };
  const now = { owned: true, wishlist: true, collectionIds: [] };
  const undo = undoOf({ fields: { owned: true, wishlist: false } }, before, now);
  expect(undo.fields).toEqual({ owned: false });
});

it('holds a shelf to the rule of a single book', () => {
  const shelfOf = (shelfLocation) => checkBulkChange({ fields: { shelfLocation } }).fields;
  expect(shelfOf('  Hall   2 ')).toEqual({ shelfLocation: 'Hall 2' });
  expect(shelfOf(' ')).toEqual({ shelfLocation: null });
  expect(() => shelfOf('x'.repeat(101))).toThrow('invalid.tooLong');
});
