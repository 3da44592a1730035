import { BOOK_LIMITS, type SeriesPlace } from '#models/book/book';
import { tidyLine } from '#models/text/text';
import { readNumber } from './series-number';

/** The name may hold brackets of its own: "(Saga (Collected Editions), #2)". */
const LAST_BRACKETS = /\(((?:[^()]|\([^()]*\))+)\)\s*$/;
/** What may follow the number, as in "#4, Part 2", stays in the title. */
const PLACE = /^(.*?[^\s,])[\s,]+#(\d[\d.]*(?:\s?[-–]\s?\d[\d.]*)?)(?:[\s,]+(\p{L}[^#]*))?$/u;

/** Takes "Mort (Discworld, #4; Death, #1)" apart. Null if the title ends in no numbered series. */
export function seriesInTitle(text: string): { title: string; series: SeriesPlace[] } | null {
  const brackets = text.includes('#') ? LAST_BRACKETS.exec(text) : null;
  if (!brackets) return null;
  const series: SeriesPlace[] = [];
  const remarks: string[] = [];
  for (const part of (brackets[1] as string).split(';').map(tidyLine).filter(Boolean)) {
    const [, name, number, remark] = PLACE.exec(part) ?? [];
    const fits =
      series.length < BOOK_LIMITS.series && name && name.length <= BOOK_LIMITS.seriesName;
    const isPlace = fits && readNumber(number);
    if (isPlace) series.push({ name, number });
    remarks.push((isPlace ? remark : part) ?? '');
  }
  const title = text.slice(0, brackets.index).trim();
  if (!title || series.length === 0) return null;
  const kept = remarks.filter(Boolean).join('; ');
  return { title: kept ? `${title} (${kept})` : title, series };
}
