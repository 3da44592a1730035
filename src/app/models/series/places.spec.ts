import fc from 'fast-check';
import { expect, it } from 'vitest';
import { gapWish, standsFor } from './gap-wish';
import { neighboursOf, numberRuns, placesOf } from './places';
import { groupSeries, seriesBy } from './series-groups';
import { standingOf } from './standing';

const MARKS = {
  read: { status: 'read' },
  reading: { status: 'reading' },
  wish: { owned: false, wishlist: true },
  borrowed: { owned: false, status: 'read' },
};

/** Each is a number, perhaps with a mark: `2 read`. */
function seriesOf(...volumes: string[]) {
  const books = volumes.map((volume) => {
    const [number, mark] = volume.split(' ');
    const series = [{ name: 'Tides', number: number || undefined }];
    const plain = { owned: true, wishlist: false, status: 'unread' };
    return { id: volume, title: volume, authors: ['Ida Venn'], series, ...plain, ...MARKS[mark] };
  });
  return groupSeries(books)[0];
}

const places = (...volumes: string[]) => placesOf(seriesOf(...volumes).members);
const standing = (...volumes: string[]) => standingOf(places(...volumes));
const shelf = (...volumes: string[]) =>
  places(...volumes)
    .map(({ label, books }) => (books.length > 0 ? label : `(${label})`))
    .join(' ');

it.each([
  [['4', '1', '2'], '1 2 (3) 4'],
  [['1-3', '5'], '1 2 3 (4) 5'],
  [['1', '1.5', '2', '0.5', '0'], '0 0.5 1 1.5 2'],
  [['1', '5.5'], '1 5.5'],
  [['2', 'II', '02'], '(1) 2'],
  [['', 'Prequel', '1'], '1 Prequel '],
  [['2024'], '2024'],
  [['1', '2022', '2024'], '1 2022 (2023) 2024'],
  [['1', '100'], '1 (2) (3–98) (99) 100'],
])('stands %j as %s', (volumes, expected) => expect(shelf(...volumes)).toBe(expected));

it('counts each number up to the highest once, as had, wished for or missing', () => {
  const numbers = fc.uniqueArray(fc.integer({ min: 1, max: 999 }), { minLength: 1 });
  const property = fc.property(numbers, (some) => {
    const { have, known, missing } = standing(...some.map(String));
    const gaps = missing.reduce((sum, { span }) => sum + span.to - span.from + 1, 0);
    expect([have, known, gaps]).toEqual([some.length, Math.max(...some), known - have]);
    expect(missing.length).toBeLessThanOrEqual(20 * some.length);
  });
  fc.assert(property, { seed: 1 });
});

it('counts neither a wish nor a half number as had', () =>
  expect(standing('1-3', '2', '3.5', '4 wish', '6')).toMatchObject({ have: 4, known: 6 }));

it.each([
  [['1 read', '2', '4'], '2', '3', true],
  [['1 read', '3'], '2', '2', true],
  [['1', '2 wish'], '1', '2', false],
  [['1 read', '2 read'], undefined, undefined, false],
  [['3 read', '4 read'], undefined, '1', false],
  [['2 read', '3 reading', '5'], '3', '4', true],
  [['1', '2 read', '3', '9.5 read'], '3', undefined, true],
  [['2 wish', '3 read'], undefined, '2', false],
  [[' read', ' wish'], undefined, undefined, false],
  [['1 borrowed', '2 read'], undefined, undefined, false],
])('of %j, reads %s and gets %s next', (volumes, toRead, toGet, isUnderWay) => {
  const found = standing(...volumes);
  expect([found.nextToRead?.label, found.nextToGet?.label]).toEqual([toRead, toGet]);
  expect(found.isUnderWay).toBe(isUnderWay);
});

it('finds the books on either side, past gaps and an omnibus’s own places', () => {
  const all = places('1', '2-4', '6', '');
  const sides = (id) => Object.values(neighboursOf(all, id)).map((place) => place?.label);
  expect(['1', '2-4', '6', ''].map(sides)).toEqual([
    [undefined, '2'],
    ['1', '6'],
    ['4', undefined],
    [],
  ]);
});

it('joins three or more numbers in a row', () => {
  const filled = places('1', '2', '4-6', '4.5', '7', 'Extra').filter(({ books }) => books.length);
  expect(numberRuns(filled)).toEqual(['1', '2', '4–7', '4.5']);
});

it('takes a book from elsewhere into its own author’s series only', () => {
  const series = seriesOf('1');
  expect(seriesBy(['Venn, I.'], [series])).toBe(series);
  expect(seriesBy(['Tom Roe'], [series])).toBeUndefined();
});

it('knows the wish for a gap again by its place', () => {
  const wish = gapWish(seriesOf('1', '3'), '2');
  expect(wish).toMatchObject({ title: 'Tides #2', authors: ['Ida Venn'], owned: false });
  expect(standsFor(wish, { series: [{ name: 'The tides', number: '02' }] })).toBe(true);
  expect(standsFor(wish, { series: [{ name: 'Tides', number: '3' }] })).toBe(false);
});
