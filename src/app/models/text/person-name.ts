import { fold, tidyLine } from './text';

const BRACKETS = /\s*\([^()]*\)/g;
const HONOURS = /^(?:sir|dr|prof)\.?\s+|[,\s]+(?:jr|père|ph\.?\s?d|et al)\.?$/giu;
/** Unlike "Jr." and "père", these are not left out, since they tell two relatives apart. */
const GENERATION = /[,\s]+(sr|fils|ii|iii|iv)\.?$/iu;
const PARTICLE = /^(?:de|del|della|di|du|da|la|le|van|von|der|st)$/;

interface Name {
  /** Folded, given names first. */
  words: string[];
  /** For "Cervantes Saavedra, Miguel de", who is mostly called by his first surname alone. */
  shortWords: string[];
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

export function parseName(name: string): Name {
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

/** Equal for spellings that differ only in order, case, accents and punctuation. */
export function personKey(name: string): string {
  const { words, generation } = parseName(name);
  return [...words, generation].join(' ').trim();
}
