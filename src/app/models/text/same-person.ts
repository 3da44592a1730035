import { parseName } from './person-name';

/** A folded word that the name holds in nearly every spelling. */
export function surnameOf(name: string): string {
  const { words, shortWords } = parseName(name);
  return shortWords.at(-1) ?? words.at(-1) ?? '';
}

export function nameWords(name: string): string[] {
  return parseName(name).words;
}

/** Any other spelling of the name has one of these among its `nameWords`. */
export function lastNamesOf(name: string): string[] {
  const { words, shortWords } = parseName(name);
  return [...words.slice(-1), ...shortWords.slice(-1)];
}

function wordsAgree(a = '', b = ''): boolean {
  return a === b || a === b[0] || b === a[0];
}

function namesAgree(a: string[], b: string[]): boolean {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  if (shorter.length === 0 || shorter.at(-1) !== longer.at(-1)) return false;
  if (shorter.length === 1) return longer.length === 1;
  const missing = shorter.slice(1, -1);
  for (const word of longer.slice(1, -1)) if (wordsAgree(word, missing[0])) missing.shift();
  return wordsAgree(shorter[0], longer[0]) && missing.length === 0;
}

/** Whether two names can be one person's: initials may stand for names, and middle names lack. */
export function samePerson(a: string, b: string): boolean {
  const [one, other] = [parseName(a), parseName(b)];
  return (
    one.generation === other.generation &&
    (namesAgree(one.words, other.words) ||
      namesAgree(one.shortWords, other.words) ||
      namesAgree(one.words, other.shortWords))
  );
}
