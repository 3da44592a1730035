import { expect, it } from 'vitest';
import { BLANK_BOOK } from '#models/book/book';
import { mayBeNewReading, withEnd, withStatus } from '#models/book/reading-dates';
import { parsePageCount, parseProgress, unitOf } from './progress';
import { shareRead } from './progress-share';

const NOW = '2026-05-05T12:00:00.000Z';
const IN_HAND = {
  ...BLANK_BOOK,
  readingStatus: 'reading',
  startedAt: '2026-03',
  progress: { page: 212 },
};

it.each([
  ['212', 'page', { page: 212 }],
  [' 1.200 ', 'page', { page: 1200 }],
  ['0', 'page', { page: 0 }],
  ['45 %', 'page', { percent: 45 }],
  ['42,5', 'percent', { percent: 42.5 }],
  ['１００', 'percent', { percent: 100 }],
  [' ', 'percent', undefined],
])('reads "%s" as a %s', (typed, unit, progress) => {
  expect(parseProgress(typed, unit)).toEqual(progress);
});

it.each([
  ['-3', 'page', 'invalid.wholeNumber'],
  ['12.5', 'page', 'invalid.wholeNumber'],
  ['100000', 'page', 'invalid.tooLarge'],
  ['101', 'percent', 'invalid.percent'],
  ['%', 'page', 'invalid.percent'],
  ['1e1', 'percent', 'invalid.percent'],
])('refuses "%s" as a %s', (typed, unit, key) => {
  expect(() => parseProgress(typed, unit)).toThrow(key);
});

it('takes a page count that reaches the page, or none', () => {
  expect([parsePageCount('400', 400), parsePageCount('', 400)]).toEqual([400, null]);
  expect(() => parsePageCount('352', 400)).toThrow('invalid.tooSmall');
});

it('offers the last unit, and else the one that suits the format', () => {
  const books = [{}, { format: 'audiobook' }, { format: 'ebook', progress: { page: 1 } }];
  expect(books.map(unitOf)).toEqual(['page', 'percent', 'page']);
});

it('knows the share of a page only with a page count', () => {
  expect(shareRead({ page: 50 }, 200)).toBe(0.25);
  expect(shareRead({ page: 50 }, null)).toBeNull();
  expect(shareRead({ percent: 100 }, null)).toBe(1);
});

it('keeps the start and the page of a book that is given up, and goes on from there', () => {
  const givenUp = { ...IN_HAND, ...withEnd(IN_HAND, 'stopped', NOW) };
  expect(givenUp).toEqual({ ...IN_HAND, readingStatus: 'stopped', stoppedAt: NOW });
  expect(mayBeNewReading(givenUp, 'reading', NOW)).toBe(true);
  expect({ ...givenUp, ...withStatus(givenUp, 'reading', NOW) }).toEqual(IN_HAND);
});

it('keeps an old finish as an earlier reading when the book in hand ends', () => {
  expect(withEnd({ ...IN_HAND, finishedAt: '2019' }, 'read', NOW)).toMatchObject({
    finishedAt: NOW,
    earlierReadings: [{ startedAt: null, finishedAt: '2019' }],
  });
});

it('sets aside a finished reading without a date, but makes none of one that was given up', () => {
  const [read, givenUp] = ['read', 'stopped'].map((readingStatus) => ({
    ...BLANK_BOOK,
    readingStatus,
  }));
  expect(mayBeNewReading(read, 'reading', NOW)).toBe(true);
  expect(withStatus(read, 'reading', NOW, true).earlierReadings).toHaveLength(1);
  expect(withStatus(givenUp, 'reading', NOW, true).earlierReadings).toEqual([]);
});
