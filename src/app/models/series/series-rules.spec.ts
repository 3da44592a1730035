import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { groupSeries, mainAuthor, seriesPath } from './series-groups';
import { seriesInTitle } from './series-in-title';
import { seriesKey } from './series-name';
import { numberOrder, readNumber, seriesOrder } from './series-number';

describe('names', () => {
  it.each([
    ['The Tide Cycle', 'tide cycle'],
    ['Tide Cycle, The', 'Tide-Cycle'],
    ['L’Été rouge', 'ete rouge'],
    ['Die Straße', 'STRASSE'],
  ])('%s matches %s', (a, b) => expect(seriesKey(a)).toBe(seriesKey(b)));

  it('keeps names apart that are only an article or signs', () => {
    expect(new Set(['The', 'A', '???', '!!!'].map(seriesKey)).size).toBe(4);
  });
});

describe('numbers', () => {
  it.each([
    ['3', 3, 3],
    ['03', 3, 3],
    ['0.5', 0.5, 0.5],
    ['1,5', 1.5, 1.5],
    ['1-3', 1, 3],
    ['1 – 3', 1, 3],
    ['2024', 2024, 2024],
    ['IV', 4, 4],
    ['Band 2', 2, 2],
    ['#7', 7, 7],
  ])('reads %s', (text, from, to) => expect(readNumber(text)).toEqual({ from, to }));

  it.each([undefined, '', 'Prequel', '3-1', '1-9999', '2024-05', '-1', '1e9', '9'.repeat(20)])(
    'takes %s for text',
    (text) => expect(readNumber(text)).toBeNull(),
  );

  it('orders by value, then text, then none', () => {
    const orders = ['0.5', '1', '1-3', '6', '12', '15.5', '17', '2024', 'Extra', undefined].map(
      numberOrder,
    );
    expect(orders.toSorted()).toEqual(orders);
  });

  it('orders any two numbers as their values', () => {
    const tenths = fc.nat(99_999).map((value) => value / 10);
    const property = fc.property(tenths, tenths, (a, b) => {
      expect(numberOrder(String(a)) < numberOrder(String(b))).toBe(a < b);
    });
    fc.assert(property, { seed: 1 });
  });

  it('keeps a series ahead of one with a longer name', () => {
    expect(seriesOrder({ name: 'The Tide' }) < seriesOrder({ name: 'Tide 2', number: '1' })).toBe(
      true,
    );
  });
});

describe('a series in a title', () => {
  it.each([
    ['Ebb (Tides, #1)', 'Ebb', 'Tides|1'],
    ['Ebb (Tides #5)', 'Ebb', 'Tides|5'],
    ['Ebb(Tides 2.0,  #0.5)', 'Ebb', 'Tides 2.0|0.5'],
    ['Ebb (Tides, #1-3)', 'Ebb', 'Tides|1-3'],
    ['Ebb (Tides, #4; Moon, Sun, #1)', 'Ebb', 'Tides|4 Moon, Sun|1'],
    ['Ebb (Tides, #4, Part 2)', 'Ebb (Part 2)', 'Tides|4'],
    ['Ebb (and Flow) (Tides (Collected), #2)', 'Ebb (and Flow)', 'Tides (Collected)|2'],
    ['Ebb (Tides, #4; Large Print)', 'Ebb (Large Print)', 'Tides|4'],
  ])('reads %s', (text, title, places) => {
    const found = seriesInTitle(text);
    expect(found?.title).toBe(title);
    expect(found?.series.map(({ name, number }) => `${name}|${number}`).join(' ')).toBe(places);
  });

  it.each(['Ebb (Russian Edition)', 'Ebb (#1)', '(Tides, #1)', 'Pro (C# 10)', 'A (B, #1) c'])(
    'finds none in %s',
    (text) => expect(seriesInTitle(text)).toBeNull(),
  );
});

describe('grouping', () => {
  const grouped = (...books: [authors: string, number?: string, name?: string][]) =>
    groupSeries(
      books.map(([authors, number, name = 'Legacy'], at) => ({
        id: String(at),
        authors: authors.split('&').filter(Boolean),
        series: [{ name, number }],
      })),
    );
  const ids = (...books: Parameters<typeof grouped>) =>
    grouped(...books).map(({ members }) => members.map(({ book }) => book.id).join(''));

  it('keeps two unrelated authors apart', () => {
    expect(ids(['Ida Venn', '1'], ['Tom Roe', '2'], ['Ida Venn', '3'])).toEqual(['02', '1']);
  });

  it('joins spellings, co-authors and books without an author', () => {
    expect(ids(['Ida Venn'], ['Tom Roe'], ['Venn, I.&Tom Roe'], [''])).toEqual(['0123']);
  });

  it('takes many hands for one series, unless a number comes twice', () => {
    expect(ids(['Ida Venn', '1'], ['Tom Roe', '2'], ['Al Fox', '4'])).toEqual(['012']);
    expect(ids(['Ida Venn', '1'], ['Tom Roe', '1'], ['Al Fox', '4'])).toEqual(['2', '0', '1']);
  });

  it('goes by the commonest spelling and author', () => {
    const [series] = grouped(['I. Venn', '1', 'the legacy'], ['Ida Venn'], ['Ida Venn']);
    expect([series.name, mainAuthor(series)]).toEqual(['Legacy', 'Ida Venn']);
    expect(seriesPath(series.members[1])).toBe('/books/1/series/0');
  });
});
