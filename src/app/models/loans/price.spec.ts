import fc from 'fast-check';
import { expect, it } from 'vitest';
import { amountText, likelyCurrency, parsePrice, priceText } from './price';
import { Totals } from './totals';

it.each([
  ['12,50', 'EUR', 12.5, 'EUR'],
  ['12.50', 'EUR', 12.5, 'EUR'],
  ['€12.50', 'USD', 12.5, 'EUR'],
  [' 12,5 € ', 'USD', 12.5, 'EUR'],
  ['12,- Euro', 'USD', 12, 'EUR'],
  ['.99', 'USD', 0.99, 'USD'],
  ['0', 'USD', 0, 'USD'],
  ['１２．５', 'USD', 12.5, 'USD'],
  ['1.200', 'EUR', 1200, 'EUR'],
  ['1.200', 'KWD', 1.2, 'KWD'],
  ['0.500', 'EUR', 0.5, 'EUR'],
  ['1.234,56', 'EUR', 1234.56, 'EUR'],
  ['1,234.56', 'EUR', 1234.56, 'EUR'],
  ['1\u202f234,56\u00a0€', 'USD', 1234.56, 'EUR'],
  ['chf 1’234.50', 'EUR', 1234.5, 'CHF'],
  ['₹1,23,456', 'EUR', 123_456, 'INR'],
  ['12.990000', 'USD', 12.99, 'USD'],
  ['$12', 'CAD', 12, 'CAD'],
  ['$12', 'EUR', 12, 'USD'],
  ['$12 CAD', 'EUR', 12, 'CAD'],
  ['£7.99', 'EUR', 7.99, 'GBP'],
  ['39 zł', 'EUR', 39, 'PLN'],
  ['99 kr.', 'DKK', 99, 'DKK'],
])('reads %j, where %s is usual', (typed, usual, amount, currency) =>
  expect(parsePrice(typed, usual)).toEqual({ amount, currency }),
);

it.each([
  '',
  'free',
  '€',
  '-5',
  '5-7',
  '1,2,3',
  '12.5.3',
  '12 50',
  '1e3',
  '99 kr',
  '€5 £',
  '5 ABC',
])('takes %j for no price', (typed) => expect(parsePrice(typed, 'EUR')).toBeNull());

it('reads back what it shows', () => {
  const price = fc.record({
    amount: fc.nat(1e9).map((cents) => cents / 100),
    currency: fc.constantFrom('EUR', 'USD', 'GBP', 'CHF', 'KWD'),
  });
  const locale = fc.constantFrom('en', 'de', 'de-CH', 'es', 'es-MX');
  fc.assert(
    fc.property(price, locale, (one, tag) => {
      expect(parsePrice(amountText(one, tag), one.currency)).toEqual(one);
      expect(parsePrice(priceText(one, tag), one.currency)).toEqual(one);
    }),
  );
});

it('offers the region’s currency at first', () => {
  const tags = ['en', 'en-GB', 'de', 'de-CH', 'es-MX', 'fr-CA'];
  expect(tags.map(likelyCurrency)).toEqual(['USD', 'GBP', 'EUR', 'CHF', 'MXN', 'CAD']);
});

it('sums each currency by itself, and counts the books without a price', () => {
  const totals = new Totals();
  for (const typed of ['£3', '€10', '', '€2,50', '€0']) totals.add(parsePrice(typed, 'EUR'));
  expect(totals.list()).toEqual([
    { currency: 'EUR', amount: 12.5, count: 3 },
    { currency: 'GBP', amount: 3, count: 1 },
  ]);
  expect(totals.unpriced).toBe(1);
});
