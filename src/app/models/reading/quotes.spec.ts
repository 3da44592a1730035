import { expect, it } from 'vitest';
import { BOOK_LIMITS } from '#models/book/book';
import { bareText, byPage, readQuoteText, withQuote } from './quotes';

const quote = (id, page) => ({ id, text: id, page, addedAt: '2026-05-05T12:00:00.000Z' });

it('orders quotes by page, with those that have none last', () => {
  const quotes = [quote('a'), quote('b', 100), quote('c', 0), quote('d', 9)];
  expect(byPage(quotes).map(({ id }) => id)).toEqual(['c', 'd', 'b', 'a']);
});

it('corrects a quote in a full book, but adds none', () => {
  const quotes = Array.from({ length: BOOK_LIMITS.quotes }, (_, at) => quote(`${at}`));
  expect(withQuote(quotes, quote('7', 12))).toEqual(quotes.with(7, quote('7', 12)));
  expect(() => withQuote(quotes, quote('new'))).toThrow('invalid.tooManyQuotes');
});

it('refuses a blank text and too long a one', () => {
  expect(() => readQuoteText(' \n')).toThrow('invalid.quoteRequired');
  expect(() => readQuoteText('a'.repeat(BOOK_LIMITS.quote + 1))).toThrow('invalid.tooLong');
});

it.each([
  ['„So ist es.“', 'So ist es.'],
  ['« Oui »', 'Oui'],
  ['"Go," she said. "Now."', '"Go," she said. "Now."'],
])('copies %s as %s', (text, bare) => {
  expect(bareText({ text })).toBe(bare);
});
