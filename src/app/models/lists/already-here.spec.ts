import { expect, it } from 'vitest';
import { book } from '#testing/records';
import { toCatalogEntry } from '#models/catalog/catalog-entry';
import { alreadyHereTest } from './already-here';

const [A, B] = ['9780306406157', '9791032305690'];
const saga = (fields) => book(1, { title: 'Saga', authors: ['Ana Ruiz'], ...fields });
const isHere = (stored, listed) =>
  alreadyHereTest([toCatalogEntry(saga(stored), [], 0)])(saga(listed));

it.each([
  [{ isbn13: A }, { isbn13: A, title: 'Other', authors: [] }],
  [{ isbn13: A }, {}],
  [{}, { isbn13: A, title: 'The SAGA (Sea, #3)', authors: ['Mira Kel', 'Ruiz, A.'] }],
  [{ authors: [] }, { authors: [] }],
  [{}, { title: 'Saga (Vol. 1)' }],
  [{ title: 'Saga (Vol. 2)' }, { title: 'Saga (Vol. 2)' }],
  [{ subtitle: 'Band 2' }, { subtitle: 'Band 2' }],
])('%j is %j', (stored, listed) => expect(isHere(stored, listed)).toBe(true));

it.each([
  [{ isbn13: A }, { isbn13: B }],
  [{}, { authors: ['Mira Kel'] }],
  [{}, { authors: [] }],
  [{ title: 'Saga (Vol. 1)' }, { title: 'Saga (Vol. 2)' }],
  [{ title: 'Saga (Sea, #1)' }, { title: 'Saga (Sea, #2)' }],
  [{ title: 'Saga [II]' }, { title: 'Saga [III]' }],
  [{}, { title: 'Saga: Part Two' }],
  [{ subtitle: 'Band 1' }, { subtitle: 'Band 2' }],
])('%j is not %j', (stored, listed) => expect(isHere(stored, listed)).toBe(false));
