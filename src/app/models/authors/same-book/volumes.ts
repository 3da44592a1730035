import { fold } from '#models/text/text';

const NUMBER_WORDS = [
  'one two three four five six seven eight nine ten eleven twelve',
  'eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf',
  'un deux trois quatre cinq six sept huit neuf dix onze douze',
  'uno dos tres cuatro cinco seis siete ocho nueve diez once doce',
  'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx',
].map((line) => line.split(' '));
const DIGITS_BY_WORD = new Map(
  NUMBER_WORDS.flatMap((words) => words.map((word, at) => [fold(word), String(at + 1)])),
);

const NUMBER = String.raw`\d+(?:[.,–-]\d+)?|${NUMBER_WORDS.flat().join('|')}`;
const WORD = 'vol(?:umen?)?|band|bd|tom[eo]|part(?:i?e)?|teil|book|buch|livre|libro|folge|nr';
const SIGN = String.raw`(?:(?<!\p{L})(?:${WORD})\.?\s*#?|#)`;
/** The number ends its phrase, so that "The Book I Wrote" has none. */
const SIGNED_NUMBER = new RegExp(String.raw`${SIGN}\s*(${NUMBER})\s*(?:$|[,.]\s|\.$)`, 'iu');
/** Four digits are a year. */
const BARE_NUMBER = /^(?:\d{1,3}|[IVX]+)$/;

/** Equal for `02`, `II`, `two` and `Vol. 2`. */
export function volumeKey(number: string): string {
  const bare = fold(SIGNED_NUMBER.exec(number)?.[1] ?? number);
  return DIGITS_BY_WORD.get(bare) ?? bare.replace(/^0+(?=\d)| 0$/g, '');
}

/** Cuts a phrase such as "Saga, Volume 2" at its number. Null if it has none. */
export function splitAtVolume(
  phrase: string,
): { before: string; volume: string; after: string } | null {
  if (BARE_NUMBER.test(phrase)) return { before: '', volume: volumeKey(phrase), after: '' };
  const found = SIGNED_NUMBER.exec(phrase);
  if (!found) return null;
  return {
    before: phrase.slice(0, found.index).replace(/[\s,.]+$/, ''),
    volume: volumeKey(found[1] as string),
    after: phrase.slice(found.index + found[0].length),
  };
}
