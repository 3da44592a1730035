import { expect, it } from 'vitest';
import { BLANK_BOOK } from './book';
import { boughtWith } from './book-change';

const WISH = { ...BLANK_BOOK, title: 'Old', owned: false, wishlist: true };
const bought = (wish, typed) => {
  const stored = { ...WISH, ...wish };
  return { ...stored, ...boughtWith(stored, { ...BLANK_BOOK, title: 'New', ...typed }) };
};

it('buys a wish as the form shows it, and keeps what only the wish has', () => {
  const own = { authors: ['Mira Kel'], publisher: 'Gull', series: [{ name: 'Tides' }] };
  const typed = { publishedYear: 2004, mainCoverId: 'new', rating: 0, notes: 'Signed' };
  const wish = { ...own, publishedYear: 1931, mainCoverId: 'old', rating: 4, notes: 'Heard of it' };
  expect(bought(wish, typed)).toMatchObject({
    ...own,
    ...typed,
    title: 'New',
    owned: true,
    wishlist: false,
    notes: 'Heard of it\n\nSigned',
  });
});

const [THEN, NOW] = ['2019-07-24T12:00:00Z', '2026-03-01T12:00:00Z'];
const dates = (startedAt, finishedAt) => ({ startedAt, finishedAt });
const reading = (readingStatus, startedAt, finishedAt, earlierReadings = []) => ({
  readingStatus,
  ...dates(startedAt, finishedAt),
  earlierReadings,
});

it.each([
  [reading('read', null, THEN), reading('unread', null, null), reading('read', null, THEN)],
  [reading('read', null, THEN), reading('read', null, THEN), reading('read', null, THEN)],
  [reading('reading', THEN, null), reading('read', null, NOW), reading('read', THEN, NOW)],
  [
    reading('read', null, THEN),
    reading('read', null, NOW),
    reading('read', null, NOW, [dates(null, THEN)]),
  ],
  [
    reading('read', null, THEN),
    reading('reading', NOW, null),
    reading('reading', NOW, null, [dates(null, THEN)]),
  ],
  [
    reading('reading', NOW, null),
    reading('read', null, THEN),
    reading('read', null, THEN, [dates(NOW, null)]),
  ],
])('loses no date of the wish %j or the form %j', (wish, typed, joined) => {
  expect(bought(wish, typed)).toMatchObject(joined);
});
