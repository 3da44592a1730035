import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BOOK_LIMITS, CONTRIBUTOR_ROLES, FORMATS } from '../book';
import { formatOfBinding } from './binding';
import { roleOfWord } from './contributor-role';
import { lengthText, parseLength } from './length';

describe('a word for a binding', () => {
  it.each([
    ['hardcover', 'Hardback|Library Binding|Gebundene Ausgabe|Festeinband|Relié|Tapa dura'],
    ['paperback', 'Mass Market Paperback|Taschenbuch|Klappenbroschur|Broché|Poche|Rústica'],
    [
      'ebook',
      'kindle_edition|E-Book|digital|epub, original_epub|Livre numérique|Libro electrónico',
    ],
    ['audiobook', 'Audible Audio|Audio CD|Digital Audio|Hörbuch|Hoerbuch|Livre audio|Audiolibro'],
    ['hardcover', 'HC|Lw.|Pp.|geb.|rel.|cart.'],
    ['paperback', 'TB|Grand format|kart.|br.|rúst.'],
    [undefined, '320 pp.|2 TB|Unknown Binding|Book|DVD|Music CD|Spiral-bound|'],
  ])('is read as %s', (format, words) => {
    for (const word of words.split('|')) expect(formatOfBinding(word), word).toBe(format);
  });

  it('may be the stored name', () => {
    expect(FORMATS.map(formatOfBinding)).toEqual(FORMATS);
  });
});

describe('a word for a role', () => {
  it.each([
    ['translator', 'Translated by|Übersetzerin|Traduction|Traductora|trans.'],
    ['illustrator', 'Illustrations|Illustratrice|Ilustrador'],
    ['narrator', 'Reader|Read by|Sprecherin|Narrateur|Narradora'],
    ['editor', 'Ed.|Hrsg.|Herausgeberin|Éditeur'],
    [undefined, 'Author|Foreword|Cover Design|Edward|'],
  ])('is read as %s', (role, words) => {
    for (const word of words.split('|')) expect(roleOfWord(word), word).toBe(role);
  });

  it('may be the stored name', () => {
    expect(CONTRIBUTOR_ROLES.map(roleOfWord)).toEqual(CONTRIBUTOR_ROLES);
  });
});

describe('a length', () => {
  it.each([
    '545',
    '9:05',
    '09:04:46',
    '9 h 5 min',
    '9h05',
    '545 min',
    '9 hrs and 5 mins',
    '9 Std. 5 Min.',
    '9 heures et 5 minutes',
    '9 horas, 5 minutos',
    ' ９：０５ ',
  ])('%s is 545 minutes', (typed) => {
    expect(parseLength(typed)).toBe(545);
  });

  it('may be hours alone', () => {
    expect(['9 h', '9,5 Stunden', '9.25h'].map(parseLength)).toEqual([540, 570, 555]);
  });

  it.each(['long', '9:5', '9:75', '9.05', '-5', '9 5', 'h', '5 min 9 h'])('%s is none', (typed) => {
    expect(parseLength(typed)).toBeNaN();
  });

  it('is null when nothing is typed', () => {
    expect(parseLength(' ')).toBeNull();
  });

  it('is read back as it is written', () => {
    const minutes = fc.integer({ min: 1, max: BOOK_LIMITS.minutes });
    fc.assert(fc.property(minutes, (length) => parseLength(lengthText(length)) === length));
  });
});
