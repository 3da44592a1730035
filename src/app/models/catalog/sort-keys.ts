import { LEADING_SIGNS, withoutArticle } from '#models/text/articles';
import { fold } from '#models/text/text';
import { splitName } from './surname';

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

export function titleSortKey(title: string, language: string): string {
  return sortable(withoutArticle(title, language));
}

export function authorSortKey(author: string): string {
  const { surname, given } = splitName(author);
  // Two spaces put every "García" ahead of "García Márquez".
  return `${sortable(surname)}  ${fold(given)}`;
}
