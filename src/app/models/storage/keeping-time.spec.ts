import fc from 'fast-check';
import { expect, it } from 'vitest';
import { daysLeft, expiryTime, timeToKeepFrom, withDayOfUse } from './keeping-time';

const DAY = 24 * 60 * 60 * 1000;
const START = Date.parse('2027-01-01T12:00:00Z');
const on = (day) => START + day * DAY;

/** Whether what was kept on day 0 goes when the app is opened with the clock at those days. */
function goes(clockDays) {
  let days = [];
  return clockDays.some((day) => {
    days = withDayOfUse(days, on(day));
    return START < expiryTime(days, on(day));
  });
}

it.each([
  [Array.from({ length: 31 }, (_, day) => day), false],
  [Array.from({ length: 34 }, (_, day) => day), true],
  [[0, 1, 2, 400], false],
  [[0, 1, 2, 400, 400.1, 400.2, 400.9], false],
  [[0, 1, 2, 400, 401, 5, 400, 401, 8], false],
  [[0, 400, 401, 402], true],
  [[400, 800], false],
])('with the clock at the days %j, what was kept on day 0 goes: %j', (days, isGone) => {
  expect(goes(days)).toBe(isGone);
});

it('lets nothing go early while the clock is right on one of every three days of use', () => {
  const wrongDays = fc.array(fc.integer({ min: -20_000, max: 20_000 }), { maxLength: 2 });
  fc.assert(
    fc.property(fc.array(wrongDays, { maxLength: 30 }), (slips) => {
      expect(goes(slips.flatMap((wrong, day) => [day, ...wrong]))).toBe(false);
    }),
  );
});

it('does not take a deletion for old when the clock has fallen behind', () => {
  expect(timeToKeepFrom([on(0), on(1), on(-9000)], on(-9000))).toBe(on(0));
  expect(timeToKeepFrom([on(0), on(1), on(400)], on(3))).toBe(on(3));
});

it.each([
  [0.5, 30],
  [29.5, 1],
  [45, 0],
  [-400, 30],
])('after %j days, %j are left', (day, left) => {
  expect(daysLeft(START, on(day))).toBe(left);
});
