import { expect, it } from 'vitest';
import { toLife, yearIn } from './life';
import { toProfile } from './profile';
import { toWork } from './work';

function person(born, died, titles, { name = 'Butler, Samuel', publishedYear = null } = {}) {
  const works = titles.map((title) =>
    toWork({ id: title, title, publishedYear, titles: [], cover: null, arrivedAt: 0 }),
  );
  return { id: String(born), name, born, died, works };
}
const source = (...people) => ({ people, match: null, nextUrl: null });
const matched = (one) => ({ ...source(one), match: { title: '', hasNamesakes: false } });

function profile(sources, title, { publishedYear = null, isFinal = true } = {}) {
  const query = { name: 'Samuel Butler', language: 'en', book: { title, publishedYear } };
  const { life, works, isAmbiguous } = toProfile(sources, query, isFinal);
  return [life?.born ?? null, works.map(({ id }) => id), isAmbiguous];
}

const poet = person(1612, 1680, ['Hudibras', 'Poems']);
const novelist = person(1835, 1902, ['Erewhon', 'Poems']);

it("picks the namesake who wrote the reader's book", () => {
  expect(profile([source(poet, novelist)], 'Erewhon')).toEqual([1835, ['Erewhon', 'Poems'], false]);
});

it.each(['Notes', 'Poems'])('gives no years where %s does not tell namesakes apart', (title) => {
  const expected = [null, ['Hudibras', 'Poems', 'Erewhon'], true];
  expect(profile([source(poet, novelist)], title)).toEqual(expected);
  expect(profile([source(poet), source(novelist)], title)).toEqual(expected);
});

it("gives the only person's years once every source has had its say", () => {
  expect(profile([source(poet)], 'Notes', { isFinal: false })[0]).toBeNull();
  expect(profile([source(poet)], 'Notes')[0]).toBe(1612);
});

it('gives no years for a name that only might be the same', () => {
  const other = person(1800, 1870, ['Atlas'], { name: 'Butler, Samuel Tom' });
  expect(profile([source(other)], 'Notes')[0]).toBeNull();
  expect(profile([source(other)], 'Atlas')[0]).toBe(1800);
});

it("rules out someone born after the reader's book came out", () => {
  expect(profile([source(poet, novelist)], 'Notes', { publishedYear: 1800 })[0]).toBe(1612);
});

it('leaves out the dead namesake of a living author whose years are unknown', () => {
  const living = person(null, null, ['Apps'], { publishedYear: 2015 });
  expect(profile([source(poet), matched(living)], 'Notes')).toEqual([null, ['Apps'], false]);
});

it('takes the years from a record that shares a work with the author', () => {
  const undated = person(null, null, ['Erewhon']);
  expect(profile([source(poet, novelist), matched(undated)], 'Notes')[0]).toBe(1835);
});

it.each([
  ['8 October 1920', '16.02.1954', 1920, 1954],
  ['1856?', null, 1856, null],
  ['1920-10-08', '', 1920, null],
  ['ca. 428', '348 B.C.', -428, -348],
  ['20 March 43 BC', '17 AD', -43, 17],
  ['8th century BC', null, null, null],
  ['1950', '1850', null, null],
])('reads the dates %s and %s', (birth, death, born, died) => {
  expect(toLife(yearIn(birth), yearIn(death))).toEqual({ born, died });
});
