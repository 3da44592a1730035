import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mainCoverOf, storedSize, thumbnailSize } from './cover';

it('fits any image into 1600 px, and never enlarges it', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const size = storedSize({ width, height });
      expect(Math.max(size.width, size.height)).toBe(Math.min(1600, Math.max(width, height)));
      expect(Math.min(size.width, size.height)).toBeGreaterThan(0);
    }),
  );
});

it('makes a thumbnail that fills a tile', () => {
  expect(thumbnailSize({ width: 1600, height: 1200 })).toEqual({ width: 800, height: 600 });
  expect(thumbnailSize({ width: 300, height: 450 })).toEqual({ width: 300, height: 450 });
});

it('promotes another cover when the main one is gone', () => {
  expect([
    mainCoverOf('b', ['a', 'b']),
    mainCoverOf('c', ['a', 'b']),
    mainCoverOf('c', []),
  ]).toEqual(['b', 'a', null]);
});
