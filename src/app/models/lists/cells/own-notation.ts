import type { Loan, Quote, ReadingDates, SeriesPlace } from '#models/book/book';
import { localDay } from '#models/book/reading-dates';

// How our own export writes several values into one cell, and how they are read back.

/** A cell that a spreadsheet would run, or one that looks as if it had been guarded already. */
export const FORMULA = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Ends a series' name, as in "Culture (#3)". */
const SERIES_NUMBER = / \(#((?:(?! \(#).)*)\)$/;
const QUOTE_ITEM = /^(.*) \((?:p\. (\d{1,5}), )?([\d-]{10})\)$/s;
const LOAN_ITEM = /^(.*) \((lent|borrowed) ([\d-]+)\.\.([\d-]*)(?:, due ([\d-]+))?\)$/;

export const day = (time?: string | null): string => (time ? localDay(time) : '');

export function withoutFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

export function joinItems(items: string[]): string {
  return items.map((item) => item.replaceAll(';', ';;')).join('; ');
}

export function splitItems(text: string): string[] {
  const items = (text.match(/(?:;;|[^;])+/g) ?? []).map((item) => item.replaceAll(';;', ';'));
  return items.map((item, at) => (at > 0 ? item.replace(/^ /, '') : item));
}

export function periodItem({ startedAt, finishedAt, stoppedAt }: ReadingDates): string {
  return [startedAt, finishedAt, ...(stoppedAt ? [stoppedAt] : [])].map(day).join('..');
}

export function seriesItem({ name, number }: SeriesPlace): string {
  if (!number && !SERIES_NUMBER.test(name)) return name;
  return `${name} (#${number?.replaceAll('(#', '((#') ?? ''})`;
}

export function readSeriesPlace(item: string): SeriesPlace {
  const number = SERIES_NUMBER.exec(item)?.[1]?.replaceAll('((#', '(#');
  return { name: item.replace(SERIES_NUMBER, ''), number };
}

export function quoteItem({ text, page, addedAt }: Quote): string {
  return `${text} (${page === undefined ? '' : `p. ${page}, `}${day(addedAt)})`;
}

/** One that was typed into a spreadsheet has only its text. */
export function quoteParts(item: string): { text: string; page?: string; addedAt?: string } {
  const [, text = item, page, addedAt] = QUOTE_ITEM.exec(item) ?? [];
  return { text, page, addedAt };
}

export function loanItem({ person, direction, since, returnedAt, due }: Loan): string {
  return `${person} (${direction} ${day(since)}..${day(returnedAt)}${due ? `, due ${day(due)}` : ''})`;
}

/** The texts of a loan's parts. Null if the item is no loan. */
export function loanParts(item: string): Omit<Loan, 'id'> | null {
  const [, person, direction, since = '', returnedAt, due] = LOAN_ITEM.exec(item.trim()) ?? [];
  if (!person) return null;
  return { person, direction: direction as Loan['direction'], since, returnedAt, due };
}
