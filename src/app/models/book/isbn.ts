const LABEL = /^i?sbn(?:[\s\p{Pd}]?1[03](?=[\s:]))?\s*:?/u;
const SEPARATORS = /[\s\p{Pd}\u2212.]/gu;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** The ISBN's forerunner, printed until the 1970s. */
const SBN = /^\d{8}[\dx]$/;
/** A barcode on a book may go on with its price or issue. */
const ADD_ON = /(?<=^97[89]\d{10})(?:\d{2}|\d{5})$/;

function eanCheckDigit(digits: string): number {
  let sum = 0;
  for (let i = 0; i < 12; i++) sum += Number(digits[i]) * (i % 2 === 0 ? 1 : 3);
  return (10 - (sum % 10)) % 10;
}

function passesMod11(isbn10: string): boolean {
  let sum = 0;
  for (let i = 0; i < 10; i++) sum += (isbn10[i] === 'x' ? 10 : Number(isbn10[i])) * (10 - i);
  return sum % 11 === 0;
}

/** Reads an ISBN-10 or ISBN-13 as typed or pasted. Gives the ISBN-13, or null if it is invalid. */
export function parseIsbn(input: string): string | null {
  const code = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(LABEL, '')
    .replace(SEPARATORS, '')
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ADD_ON, '')
    .replace(SBN, '0$&');
  if (/^\d{13}$/.test(code)) return eanCheckDigit(code) === Number(code[12]) ? code : null;
  if (!/^\d{9}[\dx]$/.test(code) || !passesMod11(code)) return null;
  const stem = `978${code.slice(0, 9)}`;
  return `${stem}${eanCheckDigit(stem)}`;
}

/** Null for an ISBN that starts with 979, which has no short form. */
export function toIsbn10(isbn13: string): string | null {
  const candidates = [...'0123456789X'].map((check) => isbn13.slice(3, 12) + check);
  return candidates.find((isbn10) => parseIsbn(isbn10) === isbn13) ?? null;
}

/** Whether an X may come next. Nine digits of a longer number seldom pass for that. */
export function mayEndInX(typed: string): boolean {
  const digits = typed.replace(SEPARATORS, '');
  return /^(?!97[89])\d{9}$/.test(digits) || (digits.length === 9 && passesMod11(`${digits}x`));
}
