import { memoized } from './memoized';
import { fold, tidyLine } from './text';

const BRACKETS = /\s*\([^()]*\)/g;
const HONOURS = /^(?:sir|dr|prof)\.?\s+|[,\s]+(?:jr|père|ph\.?\s?d|et al)\.?$/giu;
/** Unlike "Jr." and "père", these are not left out, since they tell two relatives apart. */
const GENERATION = /[,\s]+(sr|fils|ii|iii|iv)\.?$/iu;
const PARTICLE = /^(?:de|del|della|di|du|da|la|le|van|von|der|st)$/;
const NAMES_KEPT = 5000;

interface Name {
  /** Folded, given names first. */
  words: readonly string[];
  /** For "Cervantes Saavedra, Miguel de", who is mostly called by his first surname alone. */
  shortWords: readonly string[];
  generation: string;
}

function split(name: string): { given: string; family: string; generation: string } {
  const line = name.replace(BRACKETS, '').replace(HONOURS, '');
  // What follows a second comma is a title: "Tolstoy, Leo, graf".
  const [family = '', given = ''] = line.replace(GENERATION, '').split(',');
  return { given, family, generation: GENERATION.exec(line)?.[1] ?? '' };
}

/** "Zola, Émile" as "Émile Zola", with a space after each initial. */
export function naturalName(name: string): string {
  const { given, family } = split(name);
  return tidyLine(`${given} ${family}`.replace(/\.(?=\p{L})/gu, '. ')) || name;
}

function wordsOf(text: string): string[] {
  const spaced = /\p{Ll}/u.test(text)
    ? text.replace(/(?<!\p{L})\p{Lu}{2,3}(?= )/gu, (initials) => [...initials].join(' '))
    : text;
  return fold(spaced).split(' ').filter(Boolean);
}

function takeApart(name: string): Name {
  const { given, family, generation } = split(name);
  const words = wordsOf(naturalName(name));
  const [first = '', ...others] = wordsOf(family);
  const hasTwoSurnames = given !== '' && others.length > 0 && !PARTICLE.test(first);
  return {
    words: words.length > 0 ? words : [name],
    shortWords: hasTwoSurnames ? words.slice(0, -others.length) : [],
    generation: fold(generation),
  };
}

/** A search for duplicates asks about each name a dozen times for every book that it compares. */
const parse = memoized(takeApart, NAMES_KEPT);

/** Equal for spellings that differ only in order, case, accents and punctuation. */
export function personKey(name: string): string {
  const { words, generation } = parse(name);
  return [...words, generation].join(' ').trim();
}

/** A folded word that the name holds in nearly every spelling. */
export function surnameOf(name: string): string {
  const { words, shortWords } = parse(name);
  return shortWords.at(-1) ?? words.at(-1) ?? '';
}

export function nameWords(name: string): readonly string[] {
  return parse(name).words;
}

/** Any other spelling of the name has one of these among its `nameWords`. */
export function lastNamesOf(name: string): string[] {
  const { words, shortWords } = parse(name);
  return [...words.slice(-1), ...shortWords.slice(-1)];
}

function wordsAgree(a = '', b = ''): boolean {
  return a === b || a === b[0] || b === a[0];
}

function namesAgree(a: readonly string[], b: readonly string[]): boolean {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  if (shorter.length === 0 || shorter.at(-1) !== longer.at(-1)) return false;
  if (shorter.length === 1) return longer.length === 1;
  const missing = shorter.slice(1, -1);
  for (const word of longer.slice(1, -1)) if (wordsAgree(word, missing[0])) missing.shift();
  return wordsAgree(shorter[0], longer[0]) && missing.length === 0;
}

/** Whether two names can be one person's: initials may stand for names, and middle names lack. */
export function samePerson(a: string, b: string): boolean {
  const [one, other] = [parse(a), parse(b)];
  return (
    one.generation === other.generation &&
    (namesAgree(one.words, other.words) ||
      namesAgree(one.shortWords, other.words) ||
      namesAgree(one.words, other.shortWords))
  );
}
