import type { SeriesPlace } from '#models/book/book';
import { readNumber } from '#models/series/series-number';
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

/** "8.0" and "Vol. 8" are 8. What is no plain number, such as "1-3", stays as it is. */
export function plainVolume(text: string): string {
  return text
    .replace(/^(?:#|\p{L}+[. ]#?)\s*(?=\d)/u, '')
    .replace(/[.,]00?$|(?<=^\d+[.,][1-9])0$/, '');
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
