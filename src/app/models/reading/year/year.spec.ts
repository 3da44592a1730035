import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { localDay } from '#models/book/reading-dates';
import { finishesByYear, latestBooks, monthOf, yearOf } from './finishes';
import { paceOf } from './goal';
import {
  byRating,
  finishesIn,
  hoursIn,
  longestBook,
  meanRating,
  periodsOf,
  ranked,
  sumsOf,
} from './sums';

const book = (id, finishes, fields = {}) => ({
  id,
  finishes,
  format: null,
  pages: 100,
  minutes: null,
  rating: null,
  ...fields,
});
const finishesOf = (...books) => finishesIn(finishesByYear(books), 'all');

afterEach(() => vi.unstubAllEnvs());

describe.each(['America/New_York', 'Pacific/Kiritimati'])('in %s', (zone) => {
  it('counts a reading on the day that the reader is shown', () => {
    vi.stubEnv('TZ', zone);
    const nearNewYear = fc.date({
      min: new Date('2025-12-28'),
      max: new Date('2026-01-12'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(nearNewYear, (date) => {
        const [year, month] = localDay(date.toJSON()).split('-').map(Number);
        expect([yearOf(date.toJSON()), monthOf(date.toJSON())]).toEqual([year, month - 1]);
      }),
      { seed: 1 },
    );
    expect(yearOf('2026-01-01T04:30:00.000Z')).toBe(zone === 'America/New_York' ? 2025 : 2026);
    expect([yearOf('2026-01'), monthOf('2026-01'), monthOf('2026')]).toEqual([2026, 0, null]);
  });
});

describe('the sums', () => {
  const byYear = finishesByYear([
    book('again', ['2024-05', '2026-03']),
    book('heard', ['2026-03'], { format: 'audiobook', minutes: 90 }),
    book('vague', ['2026'], { minutes: 30 }),
    book('undated', ['']),
    book('unread', []),
  ]);
  const filled = (span) =>
    periodsOf(byYear, span).flatMap(({ at, books }) => (books ? [[at, books]] : []));

  it('give an audiobook hours and no pages', () => {
    expect(sumsOf(finishesIn(byYear, 2026))).toMatchObject({ books: 3, pages: 200, minutes: 90 });
    expect([0, 1, 90, 601].map(hoursIn)).toEqual([0, 0.1, 1.5, 10]);
  });

  it('keep a re-read in its first year, and make up no month or year', () => {
    expect(filled('all')).toEqual([
      [2024, 1],
      [2026, 3],
      [null, 1],
    ]);
    expect(filled(2026)).toEqual([
      [2, 2],
      [null, 1],
    ]);
    expect(periodsOf(byYear, 2024)).toHaveLength(12);
  });

  it('shelve each book once, the latest first', () => {
    const ids = latestBooks(finishesIn(byYear, 'all')).map(({ id }) => id);
    expect(ids).toEqual(['again', 'heard', 'vague', 'undated']);
  });
});

it('ranks the spellings of a name as one', () => {
  const finishes = finishesOf(book('b', ['']), book('A', ['']), book('a', ['']));
  const groups = ranked(
    finishes,
    ({ id }) => [id],
    (name) => name.toLowerCase(),
  );
  expect(groups.map(({ name, finishes }) => [name, finishes.length])).toEqual([
    ['A', 2],
    ['b', 1],
  ]);
});

it('averages only the rated readings', () => {
  const rated = [3, 3, 4.5, null].map((rating) => book('a', [''], { rating }));
  const groups = byRating(finishesOf(...rated));
  expect([groups.map(({ name }) => name), meanRating(groups)]).toEqual([[4.5, 3], 3.5]);
});

it('measures the longest book in pages, and by ear only among audiobooks', () => {
  const heard = book('heard', [''], { format: 'audiobook', pages: 900, minutes: 60 });
  expect(longestBook(finishesOf(heard, book('read', ['']))).id).toBe('read');
  expect(longestBook(finishesOf(heard))).toBe(heard);
  expect(longestBook(finishesOf(book('a', [''], { pages: null })))).toBeNull();
});

describe('the pace', () => {
  const goal = { year: 2026, books: 24, pages: 7300 };
  const midyear = new Date(2026, 6, 2, 12);

  it('says what is left, what it takes, and where the year is heading', () => {
    expect(paceOf(goal, 'books', 6, midyear)).toEqual({ left: 18, needed: 3, expected: 12 });
    expect(paceOf(goal, 'pages', 3650, midyear).needed).toBe(20);
  });

  it('forecasts nothing in January, and asks no more than is left in December', () => {
    expect(paceOf(goal, 'books', 1, new Date(2026, 0, 3)).expected).toBeNull();
    expect(paceOf(goal, 'books', 22, new Date(2026, 11, 31, 23)).needed).toBe(2);
  });

  it('is silent once the goal is reached or the year is over', () => {
    expect(paceOf(goal, 'books', 24, midyear)).toBeNull();
    expect(paceOf(goal, 'books', 3, new Date(2027, 0, 1))).toBeNull();
  });
});
