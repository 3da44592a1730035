import { BOOK_LIMITS } from '#models/book/book';
import { parseWholeNumber } from '#models/book/book-schema';
import { parseIsbn } from '#models/book/isbn';

// Each reader gives null for a cell that says "none", and undefined for one that it cannot read.

const ZERO_DECIMALS = /[.,]00?$/;
/** A spreadsheet took the ISBN for a number, and kept only its first digits. */
export const ROUNDED_ISBN = /^\d[.,]\d{1,11}E\+?\d+$|^97\d{5}0{6}$/i;
const OTHER_BARCODE = /^(?!97[89])\d{13}$/;

function wholeNumber(text: string, max: number): number | null | undefined {
  const number = parseWholeNumber(text.replace(ZERO_DECIMALS, '').replace(/['’]/g, ' '));
  return number ? (number <= max ? number : undefined) : number === 0 ? null : undefined;
}

export function readPages(text: string): number | null | undefined {
  return wholeNumber(text.replace(/(?<=\d)\s*[ps]\p{L}*\.?$/iu, ''), BOOK_LIMITS.pageCount);
}

export function readYear(text: string): number | null | undefined {
  const inDate = /^[-−(]\d|\b(BCE?|v\. ?Chr)/.test(text)
    ? null
    : /(?<!\d)[12]\d{3}(?!\d)/.exec(text);
  return inDate ? Number(inDate[0]) : wholeNumber(text, BOOK_LIMITS.publishedYear);
}

/** "4,25", "4 stars", "8/10" or "★★★½", to the nearest half. */
export function readRating(text: string): number | undefined {
  const plain = /^(?:[★⭐*½☆ ]\ufe0f?)+$/u.test(text)
    ? String((text.match(/[★⭐*]/gu)?.length ?? 0) + (text.includes('½') ? 0.5 : 0))
    : text.normalize('NFKC').replace(',', '.').replace(/ ?1⁄2/, '.5');
  const [, value, scale = BOOK_LIMITS.rating] =
    /^\+?((?:\d+|\d*\.\d+)(?:E\+0+)?)(?:\s*(?:\/|of|out of|von|sur|de)\s*(\d+))?[\s\p{L}★]*$/u.exec(
      plain,
    ) ?? [];
  const share = Number(value) / Number(scale);
  return share <= 1
    ? Math.round((Number(value) * 2 * BOOK_LIMITS.rating) / Number(scale)) / 2
    : undefined;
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
