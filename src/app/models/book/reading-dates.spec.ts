import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { ALL_STATUSES } from './book';
import {
  erasesDates,
  isDayBefore,
  localDay,
  mayBeNewReading,
  timeOnDay,
  withBulkStatus,
  withStatus,
} from './reading-dates';

afterEach(() => vi.unstubAllEnvs());

it.each([
  [['unread', null, null], 'reading', ['now', null]],
  [['unread', null, null], 'read', [null, 'now']],
  [['reading', 'start', null], 'read', ['start', 'now']],
  [['read', 'start', 'end'], 'reading', ['start', null]],
  [['read', 'start', 'end'], 'read', ['start', 'end']],
  [['read', 'start', 'end'], 'unread', [null, null]],
])('%j set to %s has the dates %j', ([readingStatus, startedAt, finishedAt], status, dates) => {
  const next = withStatus({ readingStatus, startedAt, finishedAt }, status, 'now');
  expect([next.readingStatus, next.startedAt, next.finishedAt]).toEqual([status, ...dates]);
});

const [THEN, NOW] = ['2019-07-24T12:00:00Z', '2026-03-01T12:00:00Z'];

const time = fc.constantFrom(null, THEN, NOW, '2026-03', '2026');
const status = fc.constantFrom(...ALL_STATUSES);
const reading = fc.record({
  readingStatus: status,
  startedAt: time,
  finishedAt: time,
  stoppedAt: time.map((at) => at ?? undefined),
  earlierReadings: fc.array(fc.record({ startedAt: time, finishedAt: time }), { maxLength: 2 }),
});
const datesIn = (book) =>
  [...book.earlierReadings, book].flatMap((one) =>
    ['startedAt', 'finishedAt', 'stoppedAt'].flatMap((key) =>
      one[key] ? `${key} ${one[key]}` : [],
    ),
  );
const oldDatesIn = (book) => datesIn(book).filter((date) => !date.endsWith(NOW));

it('never loses a date of an earlier day without a question', () => {
  fc.assert(
    fc.property(reading, status, (current, next) => {
      fc.pre(!erasesDates(current, next, NOW));
      const after = withStatus(current, next, NOW, mayBeNewReading(current, next, NOW));
      expect(oldDatesIn(after)).toEqual(oldDatesIn(current));
    }),
  );
});

it('neither makes up nor loses a date for many books, and leaves none that contradicts', () => {
  fc.assert(
    fc.property(reading, status, (current, next) => {
      const after = withBulkStatus(current, next);
      expect([after.readingStatus, datesIn(after)]).toEqual([next, datesIn(current)]);
      if (after.startedAt) expect(next).not.toBe('unread');
      if (after.finishedAt) expect(next).toBe('read');
      if (after.stoppedAt) expect(next).toBe('stopped');
      expect(withBulkStatus(after, next)).toEqual(after);
    }),
  );
});

it('takes up a book that was given up, from there or anew', () => {
  const dates = { startedAt: '2019', finishedAt: null, stoppedAt: THEN };
  const book = { readingStatus: 'stopped', ...dates, progress: { page: 9 }, earlierReadings: [] };
  const after = (...answer) => ({ ...book, ...withStatus(book, 'reading', NOW, ...answer) });
  const resumed = { ...book, readingStatus: 'reading', stoppedAt: undefined };
  expect(after(false)).toEqual(resumed);
  expect(after(true)).toEqual({
    ...resumed,
    startedAt: NOW,
    progress: undefined,
    earlierReadings: [dates],
  });
});

it('asks before Unread erases the progress', () => {
  const current = { readingStatus: 'reading', startedAt: NOW, progress: { percent: 40 } };
  expect(erasesDates(current, 'unread', NOW)).toBe(true);
});

it.each([
  ['2019-05', '2019-05-20T12:00:00Z', false],
  ['2019', '2019-05', false],
  ['2019-04', '2019-05-01T12:00:00Z', true],
  ['2019-05-20T11:00:00Z', '2019-05-20T11:30:00Z', false],
  ['2019-05-19T12:00:00Z', '2019-05-20T12:00:00Z', true],
  ['2020', '2019-05', false],
])('%s is before %s: %s', (one, other, isBefore) => expect(isDayBefore(one, other)).toBe(isBefore));

it('asks nothing about the dates of today', () => {
  const current = { readingStatus: 'read', startedAt: NOW, finishedAt: NOW, earlierReadings: [] };
  expect(erasesDates(current, 'unread', NOW) || mayBeNewReading(current, 'reading', NOW)).toBe(
    false,
  );
});

it.each(['America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'keeps a picked day in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(localDay(timeOnDay('2026-03-08'))).toBe('2026-03-08');
    expect(['2019-05', '2019'].map(localDay)).toEqual(['2019-05', '2019']);
  },
);

it('refuses a day whose year is only half typed', () => expect(timeOnDay('0020-03-08')).toBeNull());
