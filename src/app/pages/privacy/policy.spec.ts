import { globSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { POLICIES } from './policy';

const distinct = (matches) => [...new Set([...matches].map((match) => match[1]))].sort();
const hostsIn = (code) => distinct(code.matchAll(/https:\/\/(?:\*\.)?([\w.-]+\.[a-z]+)/g));
const allowed = hostsIn(readFileSync('src/index.html', 'utf8'));

it.each(Object.keys(POLICIES))('%s names exactly the hosts that the page may reach', (language) => {
  const text = POLICIES[language].sections.flat().join(' ');
  expect(distinct(text.matchAll(/((?:[a-z]+\.)+[a-z]{2,3})\b/g))).toEqual(allowed);
});

// A phone's own HTTP call is not bound by the page's policy.
it('has every host that the source names', () => {
  const source = globSync('src/app/**/*.ts')
    .filter((file) => !file.endsWith('.spec.ts'))
    .map((file) => readFileSync(file, 'utf8'));
  expect(allowed).toEqual(expect.arrayContaining(hostsIn(source.join('\n'))));
});

it('says the same in every language, paragraph for paragraph', () => {
  const shapes = Object.values(POLICIES).map(({ sections }) => sections.map((one) => one.length));
  expect(shapes).toEqual(shapes.map(() => shapes[0]));
});
