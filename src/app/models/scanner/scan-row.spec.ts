import { expect, it } from 'vitest';
import { describeCopies, newRow, withCopies, withResult } from './scan-row';

const ISBN = '9780306406157';
const copy = (fields) => ({ shelfLocation: null, owned: true, wishlist: false, ...fields });
const resultOf = (parts) =>
  withResult(newRow(ISBN, []), { editions: [], failures: [], isOffline: false, ...parts });

it('tells no match from a failure and from being offline', () => {
  const failures = [{ key: 'lookup.busy' }];
  expect(resultOf({}).state).toBe('noMatch');
  expect(resultOf({ failures }).state).toBe('failed');
  expect(resultOf({ failures, isOffline: true }).state).toBe('offline');
  expect(resultOf({ failures, editions: [{}] }).state).toBe('found');
});

it('chooses an edition with a cover, and keeps the others', () => {
  const [bare, covered] = [{ cover: null }, { cover: {} }];
  expect(resultOf({ editions: [bare, covered] }).editions).toEqual([covered, bare]);
});

it('is done with a row once the library has gained a copy, or lost the one it named', () => {
  const known = newRow(ISBN, [copy()]);
  const moved = [copy({ shelfLocation: 'Attic' })];
  expect(withCopies(newRow(ISBN, []), [copy()])).toBeNull();
  expect(withCopies(known, [])).toBeNull();
  expect(withCopies(known, moved)?.copies).toEqual(moved);
  expect(withCopies({ ...known, state: 'found' }, [])?.state).toBe('found');
});

it('names each shelf once, and a wish as a wish', () => {
  const shelved = ['Hall', null, 'Attic', 'Hall'].map((shelfLocation) => copy({ shelfLocation }));
  const wish = copy({ owned: false, wishlist: true });
  expect(describeCopies(shelved)?.params).toEqual({ shelf: 'Hall · Attic' });
  expect(describeCopies([wish])?.key).toBe('scan.onWishlist');
  expect(describeCopies([wish, copy()])?.key).toBe('scan.inLibrary');
});
