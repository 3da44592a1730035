import type { SeriesPlace } from '#models/book/book';
import { readNumber } from '#models/series/series-number';
import { inDigits, splitAtVolume } from '#models/series/volumes';
import { keyOf, meanings } from './keys';

const NO_SERIES = meanings({
  none: `none, no, standalone, one-shot, nein, keine, einzelband, non, aucune, tome unique, ninguna,
    autoconclusivo`,
});
/** A comma parts two series only after a number in brackets. */
const BETWEEN_SERIES = /[;|\n]|(?<=\d[)\]]),/;
/** "Coast (#2)", "Coast [2]", "Coast #2", "Coast, Band 2". In "Magic 2.0" it is part of the name. */
const LAST_BRACKETS = /^(.+?) ?[([]([^()[\]]+)[)\]]$/;
const SIGNED_NUMBER = /^(.+?)(?:,? (#\d\S*)|(?:,| [-–])? (\p{L}+\.? ?\d\S*))$/u;
const YEAR = /^\d{4}(?:[-–]\d*)?$/;
const SHORT_SIGN = /^(?:[tv]|n[°ºo]?)\.? ?(?=\d)/i;
const OF_TOTAL = / (?:of|von|sur|de) \d+$/i;
const NUMBER = /^(\d{1,6}(?:[.,]\d{1,3})?)\.?$/;
/** A spreadsheet took `1-3` or `1.5` for a day. */
export const VOLUME_AS_DATE = /^(?:\d\d\. |\d\d?-)\p{L}{3,5}\.?$|^\d+([-./])\d+\1\d+$/u;

/** "8.0", "Vol. 8", "T08" and "8 of 9" are 8. Other text, such as "1-3" or "HS 1", stays. */
export function plainVolume(text: string): string {
  const bare = text.replace(SHORT_SIGN, '').replace(OF_TOTAL, '');
  const split = splitAtVolume(bare);
  const number = split && !split.before && !split.after ? inDigits(bare) : bare;
  const digits = NUMBER.exec(number)?.[1];
  return digits ? String(Number(digits.replace(',', '.'))) : number;
}

function placeIn(text: string): SeriesPlace {
  const [, name, ...marks] = LAST_BRACKETS.exec(text) ?? SIGNED_NUMBER.exec(text) ?? [];
  const mark = marks.find(Boolean) ?? '';
  if (!name || YEAR.test(mark) || !readNumber(mark)) return { name: text };
  return { name, number: plainVolume(mark) };
}

/** The series that one cell names, each perhaps with its number. */
export function splitSeries(text: string): SeriesPlace[] {
  return text
    .split(BETWEEN_SERIES)
    .map((item) => item.trim())
    .filter((item) => item && !NO_SERIES.has(keyOf(item)))
    .map(placeIn);
}
