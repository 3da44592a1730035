import * as v from 'valibot';
import { Problem } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { tidyLine, tidyParagraphs } from '#models/text/text';
import { isBlank } from './book-change';
import { isMonthOrYear, timeOnDay } from './reading-dates';

// What the schemas of all records are made of. Each message is a translation key.

export const idSchema = v.pipe(v.string(), v.uuid());

/** `Date` reads 30 February as a day in March. */
function isRealDay(time: string): boolean {
  const day = time.slice(0, 10);
  return day.slice(8) <= '28' || new Date(day).toJSON()?.startsWith(day);
}

export const timeSchema = v.pipe(
  v.string(),
  // Other programs write a space for the T, or an offset without its colon.
  v.transform((time) => time.replace(' ', 'T').replace(/(T.+[+-]\d\d)(\d\d)$/, '$1:$2')),
  v.regex(/^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?)?$/, 'invalid.date'),
  v.check((time) => !Number.isNaN(Date.parse(time)) && isRealDay(time), 'invalid.date'),
  // A bare day is the reader's own, and not midnight in Greenwich.
  v.transform((time) => timeOnDay(time) ?? time),
);

export type Rule<Output> = v.GenericSchema<unknown, Output>;

export function line(max: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.transform(tidyLine), v.maxCodePoints(max, 'invalid.tooLong'));
}

export function paragraphs(max: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.transform(tidyParagraphs), v.maxCodePoints(max, 'invalid.tooLong'));
}

export function wholeNumber(max: number, min = 1): v.GenericSchema<number> {
  return v.pipe(
    v.number('invalid.wholeNumber'),
    v.integer('invalid.wholeNumber'),
    v.minValue(min, 'invalid.tooSmall'),
    v.maxValue(max, 'invalid.tooLarge'),
  );
}

export function amount(max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(0, 'invalid.tooSmall'), v.maxValue(max, 'invalid.tooLarge'));
}

/** A time, or only a month or a year. No day is made up for those. */
export const roughTimeSchema = v.lazy((time) =>
  isMonthOrYear(String(time)) ? v.string() : timeSchema,
);

export function listOf<Item>(rule: Rule<Item>, max: number): Rule<Item[]> {
  return v.pipe(v.array(rule), v.maxLength(max, 'invalid.tooLarge'));
}

/** Merging tells the items apart by their ids. */
export function listWithIds<Item extends { id: string }>(
  rule: Rule<Item>,
  max: number,
): Rule<Item[]> {
  return v.pipe(
    listOf(rule, max),
    v.check((items) => new Set(items.map(({ id }) => id)).size === items.length, 'invalid.twice'),
  );
}

/** Missing, null and blank all become null. */
export function nullable<Output>(rule: Rule<Output>): v.OptionalSchema<Rule<Output | null>, null> {
  const blankAsNull = (value: unknown): unknown =>
    typeof value === 'string' && isBlank(value) ? null : value;
  return v.optional(v.pipe(v.unknown(), v.transform(blankAsNull), v.nullable(rule)), null);
}

/** Null, blank and an empty list all count as missing. Such a field needs no migration. */
export function optional<Output>(
  rule: Rule<Output>,
): v.OptionalSchema<Rule<Output | undefined>, undefined> {
  const blankAsMissing = (value: unknown): unknown => (isBlank(value) ? undefined : value);
  return v.optional(v.pipe(v.unknown(), v.transform(blankAsMissing), v.optional(rule)));
}

/** The value as it is stored. Throws if a restore would refuse it. */
export function checked<Output>(rule: Rule<Output>, value: unknown): Output {
  const { issues, output } = v.safeParse(rule, value, { abortEarly: true });
  if (!issues) return output;
  const { key, params } = describeIssue(issues[0]);
  throw new Problem(key, params);
}

export function describeIssue({ message, requirement }: v.BaseIssue<unknown>): Message {
  if (!message.startsWith('invalid.')) return { key: 'invalid.value' };
  return { key: message, params: typeof requirement === 'number' ? { limit: requirement } : {} };
}
