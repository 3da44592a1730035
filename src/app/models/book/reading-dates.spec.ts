import { afterEach, expect, it, vi } from 'vitest';
import { localDay, timeOnDay, withStatus } from './reading-dates';

afterEach(() => vi.unstubAllEnvs());

it.each([
  [['unread', null, null], 'reading', ['now', null]],
  [['unread', null, null], 'read', [null, 'now']],
  [['reading', 'start', null], 'read', ['start', 'now']],
  [['read', 'start', 'end'], 'reading', ['start', 'end']],
  [['read', 'start', 'end'], 'read', ['start', 'end']],
  [['read', 'start', 'end'], 'unread', [null, null]],
])('%j set to %s has the dates %j', ([readingStatus, startedAt, finishedAt], status, dates) => {
  const next = withStatus({ readingStatus, startedAt, finishedAt }, status, 'now');
  expect([next.readingStatus, next.startedAt, next.finishedAt]).toEqual([status, ...dates]);
});

it.each(['America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'keeps a picked day in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(localDay(timeOnDay('2026-03-08'))).toBe('2026-03-08');
  },
);

it('refuses a day whose year is only half typed', () => expect(timeOnDay('0020-03-08')).toBeNull());
