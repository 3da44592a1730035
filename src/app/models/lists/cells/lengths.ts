import { BOOK_LIMITS } from '#models/book/book';
import { parseLength } from '#models/book/words/length';
import { fold } from '#models/text/text';

const UNITS = [
  { word: /\b(?:sec|sek|seg)/, minutes: 1 / 60 },
  { word: /\bmin/, minutes: 1 },
  { word: /\b(?:h|hrs|hours|std|stunden|heures|horas)\b/, minutes: 60 },
];
const BARE_NUMBER = /^\d+(?:[.,]\d{1,2})?$/;
const GROUPED_NUMBER = /^\d{1,3}(?:[., \u00a0\u202f'’]\d{3})+$/;

/** The minutes that 1 stands for under this column name. Null if it names no unit. */
export function unitInName(name: string): number | null {
  const words = fold(name.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '));
  return UNITS.find(({ word }) => word.test(words))?.minutes ?? null;
}

/** A number alone may be hours or minutes, so it takes a column that says which. */
function lengthIn(text: string, unit: number | null): number {
  if (GROUPED_NUMBER.test(text)) return Number(text.replace(/\D/g, '')) * (unit ?? NaN);
  if (!BARE_NUMBER.test(text)) return parseLength(text) ?? NaN;
  const number = Number(text.replace(',', '.'));
  return number && number * (unit ?? NaN);
}

export const isBareNumber = (text: string): boolean => BARE_NUMBER.test(text);

/** Null for a length of nothing, and undefined for one that cannot be read. */
export function readMinutes(text: string, unit: number | null): number | null | undefined {
  const minutes = Math.round(lengthIn(text, unit));
  return minutes <= BOOK_LIMITS.minutes ? minutes || null : undefined;
}
