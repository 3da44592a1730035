import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BookcasePlaces } from './bookcase-places';
import { BookcaseRows } from './bookcase-rows';

const YEARS = [
  { label: '2026', start: 0, count: 100 },
  { label: '2025', start: 100, count: 900 },
];
const grid = new BookcasePlaces(new BookcaseRows(1000, null, 3, false), 200);
const led = new BookcasePlaces(new BookcaseRows(1000, null, 3, false), 200, 100);
const list = new BookcasePlaces(new BookcaseRows(1000, YEARS, 1, true), 90);

it('finds its way back to the pixel in the same layout', () => {
  fc.assert(
    fc.property(fc.constantFrom(grid, list, led), fc.nat(60_000), (places, offset) => {
      expect(places.offsetOf(places.placeAt(offset), 600)).toBe(offset);
    }),
  );
});

it('keeps the first book at the top in another layout, and the very top as it is', () => {
  expect(list.offsetOf(grid.placeAt(2050), 600)).toBe(31 * 90);
  expect(list.offsetOf(grid.placeAt(0), 600)).toBe(0);
});

it('goes further down only if the opened book would be hidden', () => {
  expect(list.offsetOf({ ...grid.placeAt(2050), opened: 32 }, 600)).toBe(31 * 90);
  expect(list.offsetOf({ ...grid.placeAt(2050), opened: 38 }, 600)).toBe(40 * 90 - 600);
});

it('shows a new row above the books at the top, and moves nothing for it further down', () => {
  expect(led.offsetOf(grid.placeAt(0), 600)).toBe(0);
  expect(led.offsetOf(grid.placeAt(2050), 600)).toBe(2150);
});
