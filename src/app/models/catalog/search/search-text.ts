import { fold } from '#models/text/text';

const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Parts that readers also type as one word: A. A., 20 000, Le Guin. */
const LOOSE_PARTS =
  /(?<!\S)(?:\p{L}\.(?: \p{L}\.)+|\d{1,3}(?: \d{3})+|(?:L[ae]|D[aeiu]|Del|V[ao]n|Ma?c|St\.?) \p{Lu}\p{L}+)/gu;
/** A word with an umlaut, or with punctuation inside it. */
const HAS_OTHER_SPELLING = /[äöü]|[^\s\p{P}]\p{P}+[^\s\p{P}]/iu;
/** A sign that is read as a word, which is then typed in any of the app's languages. */
const AND_SIGN = /&| \+ /;
const AND_WORDS = ['and', 'und', 'et', 'y'];

/** A word folded, then run together (E-Mail as email), then with its umlauts spelt out. */
export function spellingsOf(word: string): string[] {
  const speltOut = word
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöü]/g, (letter) => UMLAUTS[letter] ?? letter);
  const spellings = [fold(word), fold(speltOut)].flatMap((form) => [
    form,
    form.replaceAll(' ', ''),
  ]);
  return [...new Set(spellings)];
}

/** The text folded, followed by the other ways in which readers type its words. */
export function searchableText(text: string): string {
  const words = text.split(/\s+/).filter((word) => HAS_OTHER_SPELLING.test(word));
  const others = [...words, ...(text.match(LOOSE_PARTS) ?? [])].flatMap((word) =>
    spellingsOf(word).slice(1),
  );
  if (AND_SIGN.test(text)) others.push(...AND_WORDS);
  return [fold(text), ...new Set(others)].join(' ');
}
