import { authorSortKey } from '#models/catalog/sort-keys';

const COMMA = /,(?!\s*(?:jr|sr|ii|iii|iv|ph\.?\s?d|m\.?d|inc|ltd)\.?\s*(?:,|$))/i;
const BETWEEN_PEOPLE = /[;|\n]|\s[&/]\s|(?<=\S \S{1,40})\s(?:and|und|et)\s(?=\S+ \S)/;
const SURNAME_FIRST = /^(?:de|del|della|di|du|da|la|le|van|von) | \p{L}\.?$/iu;

/** For an app that never writes "Surname, Given". "King, Jr." is still one person. */
export function splitAtCommas(text: string): string[] {
  return text.split(COMMA);
}

/** Authors as people type them. A comma parts two people only if it stands between whole names. */
export function splitPeople(text: string): string[] {
  return text.split(BETWEEN_PEOPLE).flatMap((part) => {
    const names = splitAtCommas(part).map((name) => name.trim());
    const whole = names.filter((name) => name.includes(' ') && !SURNAME_FIRST.test(name));
    return whole.length >= 2 ? names : part;
  });
}

/** "Gide, André" as "André Gide", unless the book would then sort under another name. */
export function givenNameFirst(name: string): string {
  const turned = name.replace(/^([^,]+), ([^,]+)$/, '$2 $1');
  return authorSortKey(turned) === authorSortKey(name) ? turned : name;
}
