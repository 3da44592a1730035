import { globSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { BADGE_IDS } from '#models/achievements/badges';
import { ALL_STATUSES, FORMATS } from '#models/book/book';
import { FIXED_FILTERS } from '#models/catalog/filter';
import { UI_LANGUAGES } from '#models/settings/language';
import { SORT_DIRECTIONS, SORT_KEYS, VIEW_MODES } from '#models/settings/settings';
import { STORE_OUTCOMES } from '#models/unlock/store';

/** Each key with the values that its texts ask for. */
function holesByKey(node, key = '') {
  if (typeof node !== 'string' && !('other' in node)) {
    return Object.assign(
      {},
      ...Object.entries(node).map(([name, child]) =>
        holesByKey(child, key ? `${key}.${name}` : name),
      ),
    );
  }
  return { [key]: [...new Set(JSON.stringify(node).match(/\{\{\w+\}\}/g))].sort() };
}
const read = (language) =>
  holesByKey(JSON.parse(readFileSync(`public/i18n/${language}.json`, 'utf8')));

const english = read('en');
const source = globSync('src/app/**/*.{ts,html}')
  .filter((file) => !file.endsWith('.spec.ts'))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const sections = [...new Set(Object.keys(english).map((key) => key.split('.')[0]))].join('|');
const literalKey = new RegExp(
  `(?:'|\\s(?:\\w*[lL]abel|action|noMatch|heading|hint)=")((?:${sections})(?:\\.\\w+)+)['"]`,
  'g',
);
const computedKeys = Object.entries({
  'achievements.name': BADGE_IDS,
  'achievements.goal': BADGE_IDS,
  status: ALL_STATUSES,
  formats: FORMATS,
  filter: FIXED_FILTERS.map(({ value }) => value),
  view: VIEW_MODES,
  store: STORE_OUTCOMES,
  'library.show': VIEW_MODES,
  sort: SORT_KEYS.flatMap((key) => SORT_DIRECTIONS.map((direction) => `${key}.${direction}`)),
  actions: ['back', 'cancel'],
}).flatMap(([prefix, names]) => names.map((name) => `${prefix}.${name}`));

it.each(UI_LANGUAGES)('%s has the same keys and values as English', (language) => {
  expect(read(language)).toEqual(english);
});

it('has a text for every key in use, and uses every text', () => {
  const used = new Set([
    ...[...source.matchAll(literalKey)].map((match) => match[1]),
    ...computedKeys,
  ]);
  expect([...used].sort()).toEqual(Object.keys(english).sort());
});
