import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ScrollMap } from './scroll-map';

const [CONTENT, SCROLLER] = [900_000, 200_000];
const anyStep = fc.integer({ min: -4000, max: 4000 });
const anyTop = fc.nat(SCROLLER);

function mapAfter(tops) {
  const map = new ScrollMap(CONTENT, SCROLLER);
  for (const top of tops) map.follow(top);
  return map;
}

/** A browser stops a scroller at its ends. */
function step(map, pixels) {
  map.follow(Math.max(0, Math.min(SCROLLER, map.top + pixels)));
}

it('moves the content by just as much as a step, wherever jumps have led', () => {
  fc.assert(
    fc.property(fc.array(anyTop), fc.array(anyStep), (tops, steps) => {
      const map = mapAfter(tops);
      for (const pixels of steps) {
        const expected = Math.max(0, Math.min(CONTENT, map.offset + pixels));
        step(map, pixels);
        expect(map.offset).toBe(expected);
      }
    }),
  );
});

it('goes through all of the content by steps alone, down and up, and seldom moves the scroller', () => {
  const map = mapAfter([]);
  let corrections = 0;
  for (const pixels of [500, -500]) {
    for (let count = 0; count < CONTENT / 500; count++) {
      const { top, offset } = map;
      step(map, pixels);
      expect(map.offset).toBe(offset + pixels);
      if (map.top !== top + pixels) corrections++;
    }
  }
  expect(corrections).toBeLessThan(40);
});

it('follows a jump in its direction, and to the very ends', () => {
  fc.assert(
    fc.property(fc.array(anyTop), anyTop, (tops, next) => {
      const map = mapAfter(tops);
      const { top, offset } = map;
      map.follow(next);
      expect(Math.sign(map.offset - offset)).toBe(Math.sign(next - top));
      expect(mapAfter([...tops, 0]).offset).toBe(0);
      expect(mapAfter([...tops, SCROLLER]).offset).toBe(CONTENT);
    }),
  );
});

it('goes to any offset, within the range of the scroller', () => {
  fc.assert(
    fc.property(fc.nat(CONTENT), (offset) => {
      const map = mapAfter([]);
      map.goTo(offset);
      expect(map.offset).toBe(offset);
      expect(map.top).toBeGreaterThanOrEqual(0);
      expect(map.top).toBeLessThanOrEqual(SCROLLER);
    }),
  );
});

it('skips nothing of content that fits', () => {
  const map = new ScrollMap(SCROLLER, SCROLLER);
  for (const top of [150_000, 3, 9000, SCROLLER]) {
    map.follow(top);
    expect([map.top, map.offset]).toEqual([top, top]);
  }
});
