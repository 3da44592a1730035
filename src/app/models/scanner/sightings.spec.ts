import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Sightings } from './sightings';

const [BOOK, OTHER_BOOK, PRICE] = ['9780306406157', '9791032305690', '1920055025004'];

/** Shows frames a tenth of a second apart. */
function film(frames) {
  const sightings = new Sightings();
  const isbns = frames.flatMap((codes, index) => sightings.see(codes, 100 * index));
  return { isbns, isOnOtherCode: sightings.isOnOtherCode };
}
const frames = (count, ...codes) => Array(count).fill(codes);

it('ignores a misread in a single frame', () => {
  expect(film([[BOOK], [OTHER_BOOK, OTHER_BOOK], [BOOK]]).isbns).toEqual([BOOK]);
});

it('counts a book once, however its reads flicker', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(14), { minLength: 2 }), (gaps) => {
      const flickering = gaps.flatMap((gap) => [[BOOK], ...frames(gap)]);
      expect(film(flickering).isbns).toEqual([BOOK]);
    }),
  );
});

it('counts a book again after it was put away', () => {
  expect(film([...frames(2, BOOK), ...frames(16), ...frames(2, BOOK)]).isbns).toEqual([BOOK, BOOK]);
});

it('hints only at a code that stays, with no ISBN beside it', () => {
  expect(film(frames(11, PRICE))).toEqual({ isbns: [], isOnOtherCode: true });
  expect(film(frames(5, PRICE)).isOnOtherCode).toBe(false);
  expect(film(frames(11, PRICE, BOOK))).toEqual({ isbns: [BOOK], isOnOtherCode: false });
  expect(film([...frames(11, PRICE), ...frames(16)]).isOnOtherCode).toBe(false);
});
