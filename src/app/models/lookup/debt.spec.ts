import { expect, it } from 'vitest';
import { BLANK_BOOK } from '#models/book/book';
import { debtsFor, nextDebt, owedDetails } from './debt';

const LINKS = { cover: { cardUrl: 'small', fullUrl: 'large' }, detailsUrl: 'details' };
const kinds = (...args) => debtsFor('id', ...args).map(({ kind }) => kind);

it('owes only what the edition has and the form has not settled', () => {
  expect(kinds(LINKS)).toEqual(['cover', 'details']);
  expect(kinds({ cover: null, detailsUrl: null })).toEqual([]);
  expect(kinds(LINKS, ['pageCount', 'description'])).toEqual(['cover']);
  expect(debtsFor('id', LINKS, ['cover', 'description'])).toMatchObject([
    { fields: ['pageCount'] },
  ]);
});

it('fills neither a field that has a value nor one that the reader cleared', () => {
  const details = { pageCount: 212, description: 'Late' };
  const both = ['pageCount', 'description'];
  expect(owedDetails(BLANK_BOOK, details, ['pageCount'])).toEqual({ pageCount: 212 });
  expect(owedDetails({ ...BLANK_BOOK, pageCount: 9 }, details, both)).toEqual({
    description: 'Late',
  });
  expect(owedDetails(BLANK_BOOK, { pageCount: null }, both)).toEqual({});
});

it('asks last for what has failed', () => {
  const debts = [2, 0, 1, 0].map((failures) => ({ failures }));
  expect(nextDebt(debts)).toBe(debts[1]);
});
