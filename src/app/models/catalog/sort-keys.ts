import { fold } from '../text/text';

const ARTICLES: Record<string, RegExp> = {
  en: /^(?:the|an?)\s/iu,
  de: /^(?:der|die|das|eine?)\s/iu,
  fr: /^(?:(?:les?|la|une?)\s|l['’])/iu,
  es: /^(?:el|las?|los|una?|unos|unas)\s/iu,
  it: /^(?:(?:il|lo|la|i|gli|le|un[oa]?)\s|(?:l|un)['’])/iu,
  nl: /^(?:de|het|een)\s/iu,
  pt: /^(?:os?|as?|uma?)\s/iu,
};
const LEADING_SIGNS = /^[^\p{L}\p{N}]+/u;
const NAME_SUFFIX = /(?:[,\s]+(?:jr|sr|ii|iii|iv|ph\.?d|m\.d)\.?|\s+\([^()]*\))+$/iu;
/** Capitalised, these open the surname (Le Guin); in lower case they do not (van Gogh). */
const SURNAME_PARTICLE = /^(?:Le|La|De|Del|Della|Di|Du|Des|Van|Von|Mac|St\.?)$/;

/** Text that sorts right with `<`: folded, and each number behind its count of digits. */
function sortable(text: string): string {
  const key = fold(text)
    .replace(LEADING_SIGNS, '')
    .replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(2, '0') + digits);
  return key || text;
}

/** The title without the article that opens it in that language. */
export function withoutArticle(title: string, language: string): string {
  const article = ARTICLES[language];
  const words = title.replace(LEADING_SIGNS, '');
  return article?.test(words) ? words.replace(article, '') || title : title;
}

export function titleSortKey(title: string, language: string): string {
  return sortable(withoutArticle(title, language));
}

/** Surname first, for "Given Surname" as well as "Surname, Given". */
export function authorSortKey(author: string): string {
  const name = author.replace(NAME_SUFFIX, '') || author;
  const comma = name.indexOf(',');
  if (comma > 0) return surnameFirst(name.slice(0, comma), name.slice(comma + 1));
  const words = name.split(/\s+|(?<=\.)(?=\p{L})/u);
  let start = words.length - 1;
  while (start > 1 && SURNAME_PARTICLE.test(words[start - 1] ?? '')) start--;
  return surnameFirst(words.slice(start).join(' '), words.slice(0, start).join(' '));
}

function surnameFirst(surname: string, given: string): string {
  // Two spaces put every "García" ahead of "García Márquez".
  return `${sortable(surname)}  ${fold(given)}`;
}
