import fc from 'fast-check';
import { expect, it } from 'vitest';
import { NOWHERE } from '#models/lookup/placement';
import {
  isKnown,
  isReady,
  isWorthRetrying,
  newRow,
  withCopies,
  withResult,
  withWish,
} from './scan-row';
import { isUnplaced, planSave } from './scan-saving';
import { describeCopies, describeScan } from './scan-words';

const WISHED = { owned: false, wishlist: true };
const HALL = { shelfLocation: 'Hall', collectionIds: [] };
const FAILURES = [{ key: 'lookup.busy' }];

const copy = (fields) => ({
  id: 'copy',
  title: 'Salt',
  shelfLocation: null,
  owned: true,
  wishlist: false,
  mainCoverId: null,
  ...fields,
});
const edition = (title, cover = null) => ({ fields: { title, authors: [] }, sources: [], cover });
const wish = (id, isSure) => ({ id, title: 'Salt', mainCoverId: null, isSure });
const rowOf = (copies = [], placement = NOWHERE) =>
  newRow({ isbn13: '9780306406157', position: 1, placement, copies });
const resultOf = (parts, row = rowOf()) =>
  withResult(row, { editions: [], failures: [], isOffline: false, ...parts });
const found = () => resultOf({ editions: [edition('Salt')] });

it('tells no match from a failure and from being offline', () => {
  expect(resultOf({}).state).toBe('noMatch');
  expect(resultOf({ failures: FAILURES }).state).toBe('failed');
  expect(resultOf({ failures: FAILURES, isOffline: true }).state).toBe('offline');
});

it('chooses an edition with a cover, and keeps the others', () => {
  const [bare, covered] = [edition('Salt'), edition('Tide', {})];
  expect(resultOf({ editions: [bare, covered] }).editions).toEqual([covered, bare]);
});

it('keeps the failure of one source beside the other’s edition, until a retry works', () => {
  const half = resultOf({ editions: [edition('Salt')], failures: FAILURES });
  expect([isReady(half), isWorthRetrying(half)]).toEqual([true, true]);
  expect(resultOf({ isOffline: true }, half)).toEqual(half);
  expect(isWorthRetrying(resultOf({ editions: [edition('Salt')] }, half))).toBe(false);
});

it('is done with a row once the library has gained a copy, or lost the one it named', () => {
  const known = rowOf([copy()]);
  const moved = [copy({ shelfLocation: 'Attic' })];
  expect(withCopies(rowOf(), [copy()])).toBeNull();
  expect(withCopies(rowOf([copy(WISHED)]), [copy()])).toBeNull();
  expect(withCopies(known, [])).toBeNull();
  expect(withCopies(known, [copy()])).toBe(known);
  expect(withCopies(known, moved)?.copies).toEqual(moved);
  expect(withCopies({ ...known, state: 'found' }, [])?.state).toBe('found');
});

it('names the shelves of owned copies only, and claims no book that is not owned', () => {
  const shelved = ['Hall', null, 'Attic', 'Hall'].map((shelfLocation) => copy({ shelfLocation }));
  const said = (...copies) => describeScan(rowOf(copies), true).key;
  expect(describeCopies(shelved)?.params).toEqual({ shelf: 'Hall · Attic' });
  expect(said(copy({ ...WISHED, shelfLocation: 'Hall' }))).toBe('scan.wished');
  expect(said(copy({ owned: false, shelfLocation: 'Hall' }))).toBe('scan.notOwned');
  expect(said(copy(WISHED), copy())).toBe('scan.inLibrary');
  expect(said()).toBe('scan.added');
  expect(describeCopies([copy({ format: 'ebook' })])?.params.format.key).toBe('formats.ebook');
});

it('holds a wish back until it is answered, but not a doubt', () => {
  const byIsbn = rowOf([copy(WISHED)]);
  expect([isKnown(byIsbn), isReady(byIsbn)]).toEqual([false, false]);
  expect(isReady({ ...byIsbn, state: 'offline', answer: 'bought' })).toBe(true);
  expect(isReady(withWish(found(), wish('a', true)))).toBe(false);
  expect(isReady(withWish(found(), wish('a', false)))).toBe(true);
});

it('never carries an answer over to another wish', () => {
  const bought = { ...withWish(found(), wish('a', true)), answer: 'bought' };
  expect(withWish(bought, { ...wish('a', true), title: 'Renamed' }).answer).toBe('bought');
  expect(withWish(bought, wish('b', true)).answer).toBeNull();
  expect(withWish(bought).answer).toBeNull();
});

it('lets the fields place a list only if no book to save was scanned under a place', () => {
  expect(isUnplaced([rowOf(), rowOf([copy()], HALL)])).toBe(true);
  expect(isUnplaced([rowOf(), rowOf([], HALL)])).toBe(false);
});

it('saves each ready row once, and fulfils no wish twice or unasked', () => {
  const rows = fc
    .record({
      id: fc.constantFrom(null, 'a', 'b'),
      isSure: fc.boolean(),
      answer: fc.constantFrom(null, 'bought', 'otherCopy'),
    })
    .map(({ id, isSure, answer }) =>
      id ? { ...found(), wish: wish(id, isSure), answer } : found(),
    );
  fc.assert(
    fc.property(fc.array(rows), (all) => {
      const { fresh, boughtByWish } = planSave(all);
      const saved = [...fresh, ...boughtByWish.values()];
      expect(saved.map((row) => all.indexOf(row)).sort()).toEqual(
        all.flatMap((row, at) => (isReady(row) ? at : [])).sort(),
      );
      for (const [id, row] of boughtByWish) {
        expect(row).toMatchObject({ wish: { id }, answer: 'bought' });
      }
    }),
  );
});
