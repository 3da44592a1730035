import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it, vi } from 'vitest';
import { anyBook } from '#testing/arbitraries';
import { BLANK_BOOK } from './book';
import { bookFieldsSchema, parseWholeNumber, parseYear } from './book-schema';
import { describeIssue } from './field-rules';
import { localDay } from './reading-dates';

const check = (fields) => v.safeParse(bookFieldsSchema, { ...BLANK_BOOK, title: 'T', ...fields });

it.each([
  ['title', 300],
  ['shelfLocation', 100],
  ['notes', 20_000],
])('%s holds %i characters and no more', (field, limit) => {
  expect(check({ [field]: '😀'.repeat(limit) }).success).toBe(true);
  expect(describeIssue(check({ [field]: 'a'.repeat(limit + 1) }).issues[0])).toEqual({
    key: 'invalid.tooLong',
    params: { limit },
  });
});

it.each([
  [{ title: ' \u200b ' }, 'invalid.titleRequired'],
  [{ authors: Array(21).fill('A') }, 'invalid.tooManyAuthors'],
  [{ authors: ['a'.repeat(151)] }, 'invalid.tooLong'],
  [{ isbn13: '9780306406158' }, 'invalid.isbn'],
  [{ pageCount: NaN }, 'invalid.wholeNumber'],
  [{ publishedYear: 20_004 }, 'invalid.tooLarge'],
  [{ rating: 3.3 }, 'invalid.value'],
  [{ startedAt: '2026-13-01T00:00:00Z' }, 'invalid.date'],
  [{ startedAt: '2026-02-30' }, 'invalid.date'],
  [{ startedAt: '2026-02-32' }, 'invalid.date'],
])('refuses case %#', (fields, key) =>
  expect(describeIssue(check(fields).issues[0]).key).toBe(key),
);

it('stores typed input like clean input', () => {
  const typed = {
    title: '  Cafe\u0301\u00a0 Noir\n',
    isbn13: '0-306-40615-2',
    subtitle: ' ',
    notes: 'a\r\nb',
  };
  expect(check(typed).output).toMatchObject({
    title: 'Café Noir',
    isbn13: '9780306406157',
    subtitle: null,
    notes: 'a\nb',
  });
});

it('reads a time as other programs write it', () => {
  expect(check({ startedAt: '2026-03-01 23:30:00-0500' }).output.startedAt).toBe(
    '2026-03-01T23:30:00-05:00',
  );
});

it("reads a bare day as the reader's own", ({ onTestFinished }) => {
  onTestFinished(() => vi.unstubAllEnvs());
  vi.stubEnv('TZ', 'America/New_York');
  expect(localDay(check({ startedAt: '2026-03-01' }).output.startedAt)).toBe('2026-03-01');
});

it('leaves a stored book as it is', () => {
  fc.assert(fc.property(anyBook, (book) => void expect(book).toMatchObject(check(book).output)));
});

it('reads whole numbers as people type them', () => {
  const typed = [' 320 ', '1.200', '1,200', '1\u202f200', '', '12.5', '-3', '1e3'];
  expect(typed.map(parseWholeNumber)).toEqual([320, 1200, 1200, 1200, null, NaN, NaN, NaN]);
});

it('reads a year before the common era by its minus', () => {
  const typed = ['1963', '-700', ' − 1.200', '', '-', '-0', '--7', '7-'];
  expect(typed.map(parseYear)).toEqual([1963, -700, -1200, null, NaN, NaN, NaN, NaN]);
});
