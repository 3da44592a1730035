import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { READING_STATUSES } from './book';
import { erasesDates, localDay, mayBeNewReading, timeOnDay, withStatus } from './reading-dates';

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

it('never loses a date of an earlier day without a question', () => {
  const [time, status] = [fc.constantFrom(null, THEN, NOW), fc.constantFrom(...READING_STATUSES)];
  const reading = fc.record({ readingStatus: status, startedAt: time, finishedAt: time });
  fc.assert(
    fc.property(reading, status, (dates, next) => {
      const current = { ...dates, earlierReadings: [] };
      const after = withStatus(current, next, NOW);
      const loses = ['startedAt', 'finishedAt'].some(
        (key) => dates[key] === THEN && after[key] !== THEN,
      );
      expect(!loses || erasesDates(current, next, NOW) || mayBeNewReading(current, next, NOW)).toBe(
        true,
      );
    }),
  );
});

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
  },
);

it('refuses a day whose year is only half typed', () => expect(timeOnDay('0020-03-08')).toBeNull());
