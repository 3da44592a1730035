import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sameTitle } from './same-work';
import { toWork, withoutDoubles } from './work';

const SAME = [
  ['Frankenstein', 'Frankenstein; Or, The Modern Prometheus'],
  ['Moby-Dick', 'Moby Dick, or The Whale'],
  ['The History of Tom Jones', 'History of Tom Jones'],
  ['Pride & Prejudice', 'PRIDE AND PREJUDICE (Penguin Classics)'],
  ['Chapterhouse: Dune', 'Chapterhouse Dune'],
  ['L’Écume des jours', "L'Ecume Des Jours"],
  ['Emma: A Novel', 'Emma. Roman'],
];
const DIFFERENT = [
  ['Dune', 'Dune Messiah'],
  ['Dune: House Atreides', 'Dune: House Corrino'],
  ['Saga, Volume 1', 'Saga, Volume 2'],
  ['?', '!'],
];

const work = (title, arrivedAt, rest = {}) =>
  toWork({ id: `${title} ${arrivedAt}`, title, titles: [], cover: null, arrivedAt, ...rest });

it.each(SAME)('%s is %s', (a, b) =>
  expect([sameTitle(a, b), sameTitle(b, a)]).toEqual([true, true]),
);

it.each(DIFFERENT)('%s is not %s', (a, b) => expect(sameTitle(a, b)).toBe(false));

it('takes the year, and a cover that can be stored, from a double', () => {
  const cover = { cardUrl: 'card', fullUrl: 'full' };
  const first = work('Sinsajo', 1, { cover: { cardUrl: 'shown only', fullUrl: null } });
  const second = work('Mockingjay', 2, { titles: ['Sinsajo'], cover, publishedYear: 2010 });
  expect(withoutDoubles([second, first])).toMatchObject([
    { id: first.id, cover, fields: { title: 'Sinsajo', publishedYear: 2010 } },
  ]);
});

it('lists no work twice, loses none, and moves none when more arrive', () => {
  const titles = fc.array(fc.constantFrom(...SAME.flat(), ...DIFFERENT.flat()));
  fc.assert(
    fc.property(titles, titles, (early, late) => {
      const shown = early.map((title) => work(title, 1));
      const all = withoutDoubles([...late.map((title) => work(title, 2)), ...shown]);
      const before = withoutDoubles(shown).map(({ id }) => id);
      expect(all.slice(0, before.length).map(({ id }) => id)).toEqual(before);
      for (const { fields } of all)
        expect(all.filter((other) => sameTitle(other.fields.title, fields.title))).toHaveLength(1);
      for (const title of [...early, ...late])
        expect(all.flatMap((one) => one.titles)).toContain(title);
    }),
  );
});
