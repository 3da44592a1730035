import { isMonthOrYear, timeOnDay } from '#models/book/reading-dates';
import { UI_LANGUAGES } from '#models/settings/language';
import { memoized } from '#models/text/memoized';
import { fold } from '#models/text/text';

export const DAY_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DayOrder = (typeof DAY_ORDERS)[number];

const TIME = /(?:T|,?\s{1,3})\d{1,2}:\d\d.*/;
const YEAR_FIRST = /^(\d{4})(?:[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d{1,2})([-/. ]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;
/** A date that lost its format in a spreadsheet is the count of days since this one. */
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const DAY_COUNT = /^([2-6]\d{4})([.,]\d+)?$/;
const DAY_MS = 24 * 3600 * 1000;

const MONTH_NAMES = UI_LANGUAGES.flatMap((language) => {
  const names = new Intl.DateTimeFormat(language, { month: 'long' });
  return Array.from({ length: 12 }, (_, month) => fold(names.format(new Date(2000, month))));
});

function monthOf(word: string): number {
  const start = word === 'mrz' ? 'marz' : word;
  const at = word.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(start));
  return at < 0 ? 0 : (at % 12) + 1;
}

/** A year of two digits is the latest such year that has begun. */
function fullYear(digits: string): number {
  const now = new Date().getFullYear();
  return digits.length === 2 ? now - ((now - Number(digits)) % 100) : Number(digits);
}

function withMonthName(text: string): number[] {
  // The last one, since a weekday comes first, and the French "mar." is not March.
  const month = fold(text)
    .match(/[a-z]+/g)
    ?.map(monthOf)
    .findLast(Boolean);
  const numbers = text.match(/\d+/g) ?? [];
  const [day, year] = numbers[0]?.length === 4 ? numbers.toReversed() : numbers;
  return month && year && numbers.length === 2 ? [fullYear(year), month, Number(day)] : [];
}

function partsOf(text: string, order: DayOrder): number[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return yearFirst.slice(1).filter(Boolean).map(Number);
  const [, first, , second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) {
    const [day, month] = order === 'dayFirst' ? [first, second] : [second, first];
    return [fullYear(year), Number(month), Number(day)];
  }
  const count = DAY_COUNT.exec(text)?.[1];
  if (!count) return withMonthName(text);
  const date = new Date(SPREADSHEET_EPOCH + Number(count) * DAY_MS);
  return [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
}

function withoutTime(text: string): string {
  return text.replace(TIME, '').replace(/^['[]|\]$/g, '');
}

function dayIn(text: string, order: DayOrder): string | null {
  const [year = 0, month = 0, day = 0] = partsOf(withoutTime(text), order);
  const date = new Date(Date.UTC(year, month - 1, day));
  if (year < 1000 || date.getUTCMonth() !== month - 1) return null;
  return timeOnDay(date.toISOString().slice(0, 10));
}

const DAY_READERS = {
  dayFirst: memoized((text) => dayIn(text, 'dayFirst')),
  monthFirst: memoized((text) => dayIn(text, 'monthFirst')),
};

/** The day as it is written, whatever time and zone follow. Nothing unless it names a real day. */
export function readDay(text: string, order: DayOrder): string | undefined {
  return DAY_READERS[order](text) ?? undefined;
}

/** "2019", "05/2019", "2019-05-00" or "May 2019", as `2019` or `2019-05`. No day is made up. */
export function readMonthOrYear(text: string): string | undefined {
  const parts = fold(withoutTime(text)).split(' ');
  const year = parts.find((part) => /^(?:19|20)\d\d$/.test(part));
  const others = parts.filter((part) => part !== year && !/^(?:0+|of|in|im|en|de)$/.test(part));
  const [month] = others.map((part) => Number(part) || monthOf(part));
  const time = month === undefined ? year : `${year}-${String(month).padStart(2, '0')}`;
  return time && others.length < 2 && isMonthOrYear(time) ? time : undefined;
}

interface OrderClues {
  /** The order that the dates show, if they show one. */
  order: DayOrder | null;
  /** A date that can be read both ways. */
  ambiguous: string | null;
}

/** Where a column shows both orders, the one that it shows more often counts. */
export function orderClues(texts: readonly string[]): OrderClues {
  let [lead, hasDots] = [0, false];
  let ambiguous: string | null = null;
  for (const text of texts) {
    const [, first, mark, second] = YEAR_LAST.exec(withoutTime(text)) ?? [];
    if (!mark) continue;
    const [a, b] = [Number(first), Number(second)];
    lead += Number(a > 12) - Number(b > 12);
    hasDots ||= mark === '.';
    if (a <= 12 && b <= 12 && a !== b) ambiguous ??= text;
  }
  // No country that writes dots puts the month first.
  return { order: lead < 0 ? 'monthFirst' : lead > 0 || hasDots ? 'dayFirst' : null, ambiguous };
}
