import { fold } from '#models/text/text';
import { splitName } from './surname';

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
const GROUPED_NUMBER = /(?<![\d.,])\d{1,3}(?:[.,\s]\d{3})+(?!\d)/g;
/** Folding takes their mark, but they are letters of their own, after the plain one. */
const CYRILLIC_WITH_MARK = /[йїўѓќ]/giu;

/** Text that sorts right with `<`: folded, and each number behind its count of digits. */
function sortable(text: string): string {
  const plain = text
    .replace(GROUPED_NUMBER, (number) => number.replace(/\D/g, ''))
    .replace(CYRILLIC_WITH_MARK, '$&\uffff');
  const key = fold(plain)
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

export function authorSortKey(author: string): string {
  const { surname, given } = splitName(author);
  // Two spaces put every "García" ahead of "García Márquez".
  return `${sortable(surname)}  ${fold(given)}`;
}
