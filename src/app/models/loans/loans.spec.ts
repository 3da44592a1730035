import fc from 'fast-check';
import { expect, it } from 'vitest';
import { timeOnDay as noon } from '#models/book/reading-dates';
import { beginning, correcting, erasingHistory, returning, undone } from './loan-changes';
import { termErrors } from './loan-terms';
import { isOverdue, openLoan } from './open-loan';
import { byPerson, firstBooks, suggestedPeople } from './people';

const NOW = new Date('2026-03-10T23:30').toISOString();
const LENT = { direction: 'lent', person: 'Anna', since: noon('2026-03-01') };
const BORROWED = { ...LENT, direction: 'borrowed' };

it('calls a book overdue from the day after it was due, in the reader’s own days', () => {
  const dues = [undefined, noon('2026-03-09'), noon('2026-03-10'), noon('2026-03-11')];
  expect(dues.map((due) => isOverdue({ due }, NOW))).toEqual([false, true, false, false]);
});

it.each([
  [{}, {}],
  [{ since: '2026-03-10', due: '2026-03-10' }, {}],
  [{ person: ' \u200b' }, { person: 'invalid.nameRequired' }],
  [{ person: 'x'.repeat(151) }, { person: 'invalid.tooLong' }],
  [{ since: '' }, { since: 'invalid.date' }],
  [{ since: '2026-03-11' }, { since: 'invalid.future' }],
  [{ due: '2026-02-28' }, { due: 'invalid.dueBeforeLoan' }],
  [{ due: '2026-02-30' }, { due: 'invalid.date' }],
])('checks the terms %j', (typed, keys) => {
  const errors = Object.entries(termErrors({ ...LENT, ...typed }, NOW));
  expect(Object.fromEntries(errors.map(([field, { key }]) => [field, key]))).toEqual(keys);
});

it('does not count a borrowed book as owned, until its loan is turned round', () => {
  const borrowed = beginning(BORROWED)({ owned: true });
  expect(borrowed.owned).toBe(false);
  const { id } = borrowed.loans[0];
  expect(returning(id, NOW)(borrowed).owned).toBe(false);
  expect(correcting(id, LENT)(borrowed)).toEqual({ owned: true, loans: [{ id, ...LENT }] });
});

it('never opens a second loan, never erases an open one, and undoes each change', () => {
  const openId = (book) => openLoan(book)?.id;
  const changes = fc.constantFrom(
    () => beginning(LENT),
    () => beginning({ ...BORROWED, due: NOW }),
    (book) => correcting(openId(book), { ...LENT, person: 'Ben' }),
    (book) => returning(openId(book), NOW),
    () => erasingHistory,
  );
  fc.assert(
    fc.property(fc.boolean(), fc.array(changes), (owned, steps) => {
      let book = { owned, loans: [] };
      for (const step of steps) {
        const after = step(book)(book) ?? book;
        expect(after.loans.filter(({ returnedAt }) => !returnedAt).length).toBeLessThan(2);
        if (openId(book)) expect(after.loans.map(({ id }) => id)).toContain(openId(book));
        expect(undone(book, after, after)).toEqual(book);
        book = after;
      }
    }),
  );
});

it('keeps a loan that another window added before the undo', () => {
  const before = beginning(LENT)({ owned: true });
  const returned = returning(before.loans[0].id, NOW)(before);
  const since = beginning({ ...LENT, person: 'Ben' })(returned);
  expect(undone(before, returned, since).loans.map(({ person }) => person)).toEqual([
    'Anna',
    'Ben',
  ]);
});

it('lists the overdue first, then by name, and each person once', () => {
  const out = (titleKey, person, more) => ({ titleKey, loan: { ...LENT, person, ...more } });
  const books = [
    out('a', 'Zoe'),
    out('b', 'Abe', { direction: 'borrowed' }),
    out('c', 'Émile', { due: noon('2026-04-01') }),
    out('d', 'Zoe', { due: noon('2026-03-05') }),
    out('e', 'Max', { due: noon('2026-03-02'), direction: 'borrowed' }),
    out('f', 'Finn'),
    out('g', 'zoe'),
  ];
  const lines = (people) =>
    people.map(
      ({ person, count, books: own }) => `${person} ${count} ${own.map((one) => one.titleKey)}`,
    );
  const people = byPerson(books, NOW);
  expect(lines(people)).toEqual(['Max 1 e', 'Zoe 3 d,a,g', 'Émile 1 c', 'Finn 1 f', 'Abe 1 b']);
  expect(lines(firstBooks(people, 3))).toEqual(['Max 1 e', 'Zoe 3 d,a']);
});

it('suggests the most frequent names that hold what was typed', () => {
  const names = ['René', 'Anna', 'anna', 'Irene'];
  expect(suggestedPeople(names, '')).toEqual(['Anna', 'René', 'Irene']);
  expect(suggestedPeople(names, 'rene')).toEqual(['René', 'Irene']);
  expect(suggestedPeople(names, 'Anna')).toEqual([]);
});
