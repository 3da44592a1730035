import { expect, it } from 'vitest';
import { formatterFor } from './message-format';

const books = { one: '{{count}} book', other: '{{count}} books' };

it.each([
  ['en', 0, '0 books'],
  ['fr', 0, '0 book'],
  ['de', 1, '1 book'],
  ['de', 12_000, '12.000 books'],
  ['fr', 1_000_000, '1\u202f000\u202f000 books'],
])('in %s, %i reads %j', (language, count, text) =>
  expect(formatterFor(language)(books, { count })).toBe(text),
);

it('takes a value as plain text', () => {
  expect(formatterFor('en')('“{{title}}”', { title: '{{title}} $&' })).toBe('“{{title}} $&”');
});
