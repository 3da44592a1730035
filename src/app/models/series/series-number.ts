import type { SeriesPlace } from '#models/book/book';
import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';
import { seriesKey } from './series-name';
import { inDigits } from './volumes';

/** The numbers that a book stands for. They differ only in an omnibus. */
export interface Span {
  from: number;
  to: number;
}

const DECIMAL = String.raw`\d{1,6}(?:[.,]\d{1,3})?`;
const SPAN = new RegExp(String.raw`^(${DECIMAL})(?:\s*[-–—]\s*(${DECIMAL}))?\.?$`);
/** No book holds more volumes, so `1-9999` is only text. */
const LONGEST_SPAN = 100;

const spanOf = memoized((number): Span | null => {
  const found = SPAN.exec(number) ?? SPAN.exec(inDigits(number));
  if (!found) return null;
  const [from, to] = [found[1], found[2] ?? found[1]].map((digits = '') =>
    Number(digits.replace(',', '.')),
  ) as [number, number];
  return from <= to && to - from < LONGEST_SPAN ? { from, to } : null;
});

const orderOf = memoized((number) => {
  const span = spanOf(number);
  if (!span) return `a${fold(number)}`;
  return [span.from, span.to].map((value) => value.toFixed(3).padStart(10, '0')).join('-');
});

/** Reads `3`, `0.5`, `1-3`, `2024`, `IV` and `Vol. 2`. Null for other text. */
export function readNumber(number: string | undefined): Span | null {
  return number ? spanOf(number) : null;
}

/** Text that sorts right with `<`: numbers by their value, then other text, then none. */
export function numberOrder(number: string | undefined): string {
  return number ? orderOf(number) : 'b';
}

/** Text that, sorted with `<`, keeps a series' books together and in order. */
export function seriesOrder({ name, number }: SeriesPlace): string {
  return `${seriesKey(name)}  ${numberOrder(number)}`;
}

/** "Culture #3", or only the name. */
export function placeLine({ name, number }: SeriesPlace): string {
  return number ? `${name} #${number}` : name;
}
