import type { Contributor } from '#models/book/book';
import { authorSortKey } from '#models/catalog/sort-keys';
import { splitName } from '#models/catalog/surname';
import { batches } from '#models/storage/batches';
import { keyOf, meanings } from './keys';

/** "Ana Ruiz", "Ruiz, Ana" or "RUIZ Ana". */
export type NameOrder = 'givenFirst' | 'surnameAndComma' | 'surnameFirst';

const COMMA = /,(?!\s*(?:jr|sr|ii|iii|iv|ph\.?\s?d|m\.?d|inc|ltd)\.?\s*(?:,|$|\()|[^()]{0,40}\))/i;
const BETWEEN_PEOPLE = /[;|\n]|\s[&/]\s|(?<=\S \S{1,40})\s(?:and|und|et)\s(?=\S+ \S)/;
/** What stands only after the comma of "Surname, Given": a title, or a last initial or particle. */
const GIVEN_PART = /^(?:sir|dame|lord|lady) | (?:\p{L}\.?|de|du|von|van|zu)$/iu;
const PARTICLE_FIRST = /^(?:de|del|della|di|du|da|la|le|van|von) /i;
const CAPITALS_FIRST = /^((?:[\p{Lu}'’-]{2,} )+)(\p{Lu}\p{Ll}.*)$/u;
const SURNAME_AND_GIVEN = /^(.+?) (\S+(?: (?:\p{Lu}\.)+| de| du| von| van)*)$/u;
const ROLE_MARK = / ?\(([^()]{1,40})\)$| - ([^-]{1,40})$/;

const ROLES = meanings({
  author: 'author, co-author, goodreads author, writer, autor, autorin, autora, auteur, autrice',
  translator: `translator, translation, trans, übersetzer, übersetzerin, übersetzung, übers,
    traducteur, traductrice, traduction, trad, traductor, traductora, traducción`,
  illustrator: `illustrator, illustrations, illustration, ill, illustratorin, illustrateur,
    illustratrice, ilustrador, ilustradora`,
  narrator: `narrator, reader, sprecher, sprecherin, narrateur, narratrice, narrador, narradora`,
  editor: 'editor, ed, eds, herausgeber, herausgeberin, hrsg, hg, éditeur, dir, editora',
  other: `contributor, foreword, introduction, preface, afterword, cover artist, photographer,
    vorwort, nachwort, postface, prólogo`,
});
export type PersonRole = 'author' | Contributor['role'] | 'other';

export const personRole = (word: string): PersonRole | undefined => ROLES.get(keyOf(word));

/** "Ida Venn (Editor, Translator)". Brackets that name no role are a part of the name. */
export function withoutRoles(person: string): { name: string; roles: PersonRole[] } {
  const mark = ROLE_MARK.exec(person);
  const words = (mark?.[1] ?? mark?.[2])?.split(/[,/]/) ?? [];
  const roles = words.flatMap((word) => personRole(word) ?? []);
  return { name: roles.length > 0 ? person.slice(0, mark?.index) : person, roles };
}

/** For an app that never writes "Surname, Given". "King, Jr." is still one person. */
export function splitAtCommas(text: string): string[] {
  return text.split(COMMA).map((name) => name.trim());
}

/** Whether the two sides of a comma are one person by their own look. */
function isOnePerson([first = '', second = '', ...more]: string[]): boolean {
  const given = withoutRoles(second);
  if (more.length > 0 || withoutRoles(first).roles.length > 0) return false;
  if (!given.name.includes(' ') || GIVEN_PART.test(given.name)) return true;
  const isSurname = PARTICLE_FIRST.test(first) || splitName(`X ${first}`).surname === first;
  return isSurname && given.roles.length === 0;
}

function orderShownBy(person: string): NameOrder | undefined {
  const parts = splitAtCommas(person);
  if (parts.length === 2) return isOnePerson(parts) ? 'surnameAndComma' : undefined;
  // "JRR Tolkien" has initials, not a surname in capitals.
  if (/\p{Lu}{4}/u.test(person) && CAPITALS_FIRST.test(person)) return 'surnameFirst';
  return person.includes(' ') ? 'givenFirst' : undefined;
}

/** The order that most names of a column show. */
export function nameOrderOf(texts: readonly string[]): NameOrder {
  const shown = texts.flatMap((text) =>
    text.split(BETWEEN_PEOPLE).map((person) => orderShownBy(person.trim())),
  );
  const count = (order: NameOrder): number => shown.filter((other) => other === order).length;
  const orders: NameOrder[] = ['givenFirst', 'surnameAndComma', 'surnameFirst'];
  return orders.reduce((most, order) => (count(order) > count(most) ? order : most));
}

/** People as readers type them. "Ana Ruiz, Mira Kel" are two, unless the column says otherwise. */
export function splitPeople(text: string, order: NameOrder): string[] {
  return text.split(BETWEEN_PEOPLE).flatMap((part) => {
    const person = part.trim();
    const names = splitAtCommas(person);
    if (names.length === 1) return order === 'surnameFirst' ? fromSurnameFirst(person) : person;
    if (names.length === 2)
      return order === 'surnameAndComma' || isOnePerson(names) ? person : names;
    const pairs = [...batches(names, 2)];
    const arePairs = order === 'surnameAndComma' || names.some((name) => GIVEN_PART.test(name));
    if (arePairs && names.length % 2 === 0 && pairs.every(isOnePerson)) {
      return pairs.map((pair) => pair.join(', '));
    }
    return names.filter((name) => name.includes(' ')).length >= 2 ? names : person;
  });
}

/** "Gide, André" as "André Gide", unless the book would then sort under another name. */
export function givenNameFirst(name: string): string {
  const turned = name.trim().replace(/^([^,]+), ([^,]+)$/, '$2 $1');
  return authorSortKey(turned) === authorSortKey(name.trim()) ? turned : name;
}

/** "Hugo Victor". Capitals or a double space may end the surname, else the last word is given. */
export function fromSurnameFirst(name: string): string {
  const [, surname, given] =
    CAPITALS_FIRST.exec(name) ??
    /^(.+?) {2,}(.+)$/.exec(name) ??
    SURNAME_AND_GIVEN.exec(name) ??
    [];
  return surname && !name.includes(',') ? givenNameFirst(`${surname.trim()}, ${given}`) : name;
}
