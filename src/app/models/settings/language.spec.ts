import { expect, it } from 'vitest';
import { bookLanguages, matchUiLanguage, toIso6391 } from './language';

it.each([
  [['de-AT'], 'de'],
  [['fr-CA'], 'fr'],
  [['es-419'], 'es'],
  [['nb-NO'], 'en'],
  [['ca-ES', 'es-ES'], 'es'],
])('a device in %j gets %s', (tags, language) => expect(matchUiLanguage(tags)).toBe(language));

it('turns MARC codes into ISO 639-1', () => {
  const codes = ['eng', 'fre', 'ger', 'spa', 'dut', 'EN-gb', 'und', 'mul', '', '<b>'];
  expect(codes.map(toIso6391)).toEqual([
    'en',
    'fr',
    'de',
    'es',
    'nl',
    'en',
    null,
    null,
    null,
    null,
  ]);
});

it('lists each language once, by its name', () => {
  const languages = bookLanguages('fr');
  expect(languages).toContainEqual({ code: 'de', name: 'Allemand' });
  expect(new Set(languages.map(({ name }) => name)).size).toBe(languages.length);
});
