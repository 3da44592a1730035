import fc from 'fast-check';
import { expect, it } from 'vitest';
import { confirmed, missed } from './entitlement';

const at = (day, hour = 12) => new Date(2031, 2, day, hour).toISOString();

it('stays through any number of misses on one day, and goes on the next', () => {
  const doubted = missed(missed(confirmed(at(1)), at(5, 0)), at(5, 23));
  expect(doubted.active).toBe(true);
  expect(missed(doubted, at(6, 0)).active).toBe(false);
});

it('is active unless the store missed it on two days since it last confirmed it', () => {
  const answer = fc.record({
    day: fc.integer({ min: 1, max: 3 }),
    hour: fc.nat(23),
    isOwned: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(answer), (answers) => {
      let entitlement = confirmed(at(1));
      for (const { day, hour, isOwned } of answers) {
        entitlement = isOwned ? confirmed(at(day, hour)) : missed(entitlement, at(day, hour));
      }
      const misses = answers.slice(answers.findLastIndex(({ isOwned }) => isOwned) + 1);
      expect(entitlement.active).toBe(new Set(misses.map(({ day }) => day)).size < 2);
    }),
  );
});
