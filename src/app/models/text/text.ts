import { memoized } from './memoized';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
/** Accents, Hebrew points, and Arabic vowel signs and lengthening. Other scripts need theirs. */
const IGNORED_MARKS = /(?=\p{Mn})[\u0300-\u036f\u0591-\u06ff]|[\u0640\p{Cf}]/gu;
const INVISIBLE = /^[\p{Cf} ]*$/u;
const foldCharacter = memoized((character) =>
  character
    .replace(/['’‘ʼ´`]/, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(/[\s\p{P}]/gu, ' ')
    .replace(/./gu, (letter) => PLAIN_LETTERS[letter] ?? letter),
);

/** Text as search and sort compare it: no case, accents or punctuation. C# keeps its sign. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z0-9 #]|(?<![a-z])#|#(?=\d)/gu, foldCharacter)
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** One line of text as it is stored. A line with nothing visible on it is empty. */
export function tidyLine(text: string): string {
  const line = text
    .normalize('NFC')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
  return INVISIBLE.test(line) ? '' : line;
}

/** Several lines as they are stored. A pasted byte-order mark would not survive a backup. */
export function tidyParagraphs(text: string): string {
  return text.replaceAll('\ufeff', '').replace(/\r\n?/g, '\n').normalize('NFC');
}

/** Shortens text to a number of characters, with an ellipsis where it was cut. */
export function clip(text: string, max: number): string {
  if (text.length <= max) return text;
  const characters = [...text.slice(0, 2 * max + 1)];
  return characters.length <= max ? text : `${characters.slice(0, max - 1).join('')}…`;
}

/** FNV-1a. Stored data depends on its values, so they must never change. */
export function hash(text: string): number {
  let value = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) value = Math.imul(value ^ text.charCodeAt(i), 0x01000193);
  return (value ^ (value >>> 16)) >>> 0;
}
