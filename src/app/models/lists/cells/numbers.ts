import { BOOK_LIMITS } from '#models/book/book';
import { parseWholeNumber } from '#models/book/book-schema';
import { parseIsbn } from '#models/book/isbn';
import { readDay } from './days';

// Each reader gives null for a cell that says "none", and undefined for one that it cannot read.

const ZERO_DECIMALS = /[.,]00?$/;
/** A spreadsheet took the ISBN for a number, and kept only its first digits. */
export const ROUNDED_ISBN = /^\d[.,]\d{1,11}E\+?\d+$|^97\d{5}0{6}$/i;
const BEFORE_CHRIST = /^[-−]\d|\d\s*(?:B\.?C|v\. ?Chr|av\. ?J|a\. ?C)/;
const OTHER_BARCODE = /^(?!97[89])\d{13}$/;

function wholeNumber(text: string, max: number): number | null | undefined {
  const number = parseWholeNumber(text.replace(ZERO_DECIMALS, '').replace(/['’]/g, ' '));
  return number ? (number <= max ? number : undefined) : number === 0 ? null : undefined;
}

export function readPages(text: string): number | null | undefined {
  return wholeNumber(text.replace(/(?<=\d)\s*[ps]\p{L}*\.?$/iu, ''), BOOK_LIMITS.pageCount);
}

export function readCount(text: string): number | null | undefined {
  return wholeNumber(text, BOOK_LIMITS.earlierReadings);
}

export function readPercent(text: string): number | undefined {
  const percent = Number(text.replace(/\s*%$/, '').replace(',', '.') || NaN);
  return percent >= 0 && percent <= 100 ? percent : undefined;
}

/** A year, or the year of a date. */
export function readYear(text: string): number | null | undefined {
  if (BEFORE_CHRIST.test(text) || text.startsWith('(')) return undefined;
  const year = /(?<!\d)[12]\d{3}(?!\d)/.exec(text)?.[0];
  if (year) return Number(year);
  // The date may be a spreadsheet's count of days, or have a year of two digits.
  const day = readDay(text, 'dayFirst') ?? readDay(text, 'monthFirst');
  return day ? new Date(day).getFullYear() : wholeNumber(text, BOOK_LIMITS.publishedYear);
}

/** "-700" and "700 BC" too. */
export function readOriginalYear(text: string): number | null | undefined {
  if (!BEFORE_CHRIST.test(text)) return readYear(text);
  const year = wholeNumber(/\d[\d.,]*/.exec(text)?.[0] ?? '', BOOK_LIMITS.publishedYear);
  return year ? -year : undefined;
}

/** Apps wrap an ISBN, as in `="0300220111"`, so that a spreadsheet leaves it alone. */
export function readIsbn(text: string): string | null | undefined {
  const bare = text.replace(/[="'[\]]/g, '').replace(ZERO_DECIMALS, '');
  if (!bare) return null;
  if (ROUNDED_ISBN.test(bare) || OTHER_BARCODE.test(bare)) return undefined;
  const whole = bare.replace(/E\+?12$|,|\(.*\)/gi, '');
  return (
    parseIsbn(whole) ??
    bare
      .split(/[,;/|\s]+/)
      .map(parseIsbn)
      .find(Boolean) ??
    undefined
  );
}
