import { BOOK_LIMITS } from '#models/book/book';
import { memoized } from '#models/text/memoized';

export const RATING_SCALES = [5, 10, 20, 100];

const OUT_OF = '(?:/|of|out of|von|sur|sobre|de)';
const STARS = /^(?:[★⭐*½☆ ]\ufe0f?)+$/u;
const UNIT = '(?:stars?|sterne?n?|[ée]toiles?|estrellas?|points?|punkten?|puntos?|★|⭐\ufe0f?)';
const NUMBER = new RegExp(
  `^\\+?(\\d+|\\d*\\.\\d+)(?:E\\+0+)?\\s*(?:${OUT_OF}\\s*(\\d+)|(%))?\\s*${UNIT}?$`,
  'iu',
);
const UNRATED = /^(?:unrated|not rated|no rating|none|unbewertet|keine|non noté|sin valorar)$/i;
/** "Note /20", "Rating out of 10", "Bewertung (1-10)" */
export const SCALE_IN_NAME = new RegExp(
  `(?:${OUT_OF}|\\b[01]\\s*(?:[-–]|to|bis|à|a)|max\\.?)\\s*(\\d{1,3})\\b`,
  'i',
);

/** "4,25", "4 stars", "8/10" or "★★★½". Only some cells name their scale. */
export const parseRating = memoized((text): { value: number; scale?: number } | null => {
  if (STARS.test(text)) {
    const value = (text.match(/[★⭐*]/gu)?.length ?? 0) + (text.includes('½') ? 0.5 : 0);
    return { value, scale: BOOK_LIMITS.rating };
  }
  const plain = text.normalize('NFKC').replace(',', '.').replace(/ ?1⁄2/, '.5');
  const [, value, scale, percent] = NUMBER.exec(plain) ?? [];
  if (!value) return null;
  return { value: Number(value), scale: percent ? 100 : Number(scale) || undefined };
});

/** In stars, to the nearest half. Null for "unrated", and undefined for what is no rating. */
export function readRating(text: string, columnScale: number): number | null | undefined {
  const rating = parseRating(text);
  if (!rating) return UNRATED.test(text) ? null : undefined;
  const { value, scale = columnScale } = rating;
  return value <= scale ? Math.round((value * 2 * BOOK_LIMITS.rating) / scale) / 2 : undefined;
}

export function scaleInName(name: string): number | undefined {
  return name.includes('%') ? 100 : Number(SCALE_IN_NAME.exec(name)?.[1]) || undefined;
}

/** The scale that a column's numbers call for. A stray 45 among stars is a slip, not a scale. */
export function scaleOfValues(texts: readonly string[]): number {
  const values = texts.flatMap((text) => {
    const rating = parseRating(text);
    return rating?.value && !rating.scale ? rating.value : [];
  });
  const shareWithin = (low: number, high: number): number =>
    values.filter((value) => value > low && value <= high).length / values.length;
  if (shareWithin(20, 100) > 1 / 3) return 100;
  if (shareWithin(10, 20) > 1 / 4) return 20;
  return shareWithin(5, 10) > 1 / 20 ? 10 : BOOK_LIMITS.rating;
}

/** No reader gives 4.24 stars. */
export function isAverage(text: string): boolean {
  return /^[0-4][.,](?!25|75|\d0)\d\d/.test(text);
}
