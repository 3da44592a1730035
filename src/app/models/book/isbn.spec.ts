import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mayEndInX, parseIsbn, toIsbn10 } from './isbn';

it.each([
  ['978-0-306-40615-7', '9780306406157'],
  ['ISBN-13: \u200e978-0-306-40615-7', '9780306406157'],
  ['ISBN-10 \u200f : \u200e 0306406152', '9780306406157'],
  ['isbn 0 306 40615 2\n', '9780306406157'],
  ['978‑0–306‐40615−7', '9780306406157'],
  ['９７８０３０６４０６１５７', '9780306406157'],
  ['340013818', '9780340013816'],
  ['٩٧٨٠٣٠٦٤٠٦١٥٧', '9780306406157'],
  ['۹۷۸۰۳۰۶۴۰۶۱۵۷', '9780306406157'],
  ['0-7434-1926-x', '9780743419260'],
  ['9791032305690', '9791032305690'],
  ['978030640615751299', '9780306406157'],
])('reads %j', (typed, isbn13) => expect(parseIsbn(typed)).toBe(isbn13));

it.each([
  '',
  '9780306406158',
  '0306406153',
  '030640615',
  'X306406152',
  '97803064061570',
  'Sea Glass',
])('refuses %j', (typed) => expect(parseIsbn(typed)).toBeNull());

it('accepts exactly one check character for any nine digits, and gives a valid ISBN-13', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{9}$/), (stem) => {
      const valid = [...'0123456789X'].flatMap((check) => parseIsbn(`ISBN ${stem}${check}`) ?? []);
      expect(valid).toEqual([expect.stringMatching(`^978${stem}\\d$`)]);
      expect(parseIsbn(valid[0])).toBe(valid[0]);
    }),
  );
});

it('gives the short form of an ISBN that has one', () => {
  expect(['9780743419260', '9791032305690'].map(toIsbn10)).toEqual(['074341926X', null]);
});

it.each([
  ['0-7434-1926-', true],
  ['07434192', false],
  ['074341926X', false],
  ['978030640', false],
])('after %j, an X may follow: %s', (typed, may) => expect(mayEndInX(typed)).toBe(may));
