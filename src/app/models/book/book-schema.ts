import * as v from 'valibot';
import { BOOK_LIMITS, READING_STATUSES } from './book';
import { parseIsbn } from './isbn';
import { Problem } from '#models/failures/problem';
import type { Message } from '#models/text/message';
import { tidyLine, tidyParagraphs } from '#models/text/text';
import { timeOnDay } from './reading-dates';

// The rules of a book, for the form, every write and backups. Each message is a translation key.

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

type Rule<Output> = v.GenericSchema<unknown, Output>;

function line(max: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.transform(tidyLine), v.maxCodePoints(max, 'invalid.tooLong'));
}

function paragraphs(max: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.transform(tidyParagraphs), v.maxCodePoints(max, 'invalid.tooLong'));
}

function wholeNumber(max: number): v.GenericSchema<number> {
  return v.pipe(
    v.number('invalid.wholeNumber'),
    v.integer('invalid.wholeNumber'),
    v.minValue(1, 'invalid.tooSmall'),
    v.maxValue(max, 'invalid.tooLarge'),
  );
}

/** Missing, null and blank all mean "not given". */
function optional<Output>(rule: Rule<Output>): v.OptionalSchema<Rule<Output | null>, null> {
  const blankAsNull = (value: unknown): unknown =>
    typeof value === 'string' && !value.trim() ? null : value;
  return v.optional(v.pipe(v.unknown(), v.transform(blankAsNull), v.nullable(rule)), null);
}

const readingDateRules = { startedAt: optional(timeSchema), finishedAt: optional(timeSchema) };

export const bookFieldRules = {
  title: v.pipe(line(BOOK_LIMITS.title), v.nonEmpty('invalid.titleRequired')),
  subtitle: optional(line(BOOK_LIMITS.subtitle)),
  authors: v.pipe(
    v.array(line(BOOK_LIMITS.author)),
    v.filterItems((name) => name !== ''),
    v.maxLength(BOOK_LIMITS.authors, 'invalid.tooManyAuthors'),
  ),
  isbn13: optional(v.pipe(v.string(), v.transform(parseIsbn), v.string('invalid.isbn'))),
  publisher: optional(line(BOOK_LIMITS.publisher)),
  publishedYear: optional(wholeNumber(BOOK_LIMITS.publishedYear)),
  language: optional(v.pipe(v.string(), v.toLowerCase(), v.regex(/^[a-z]{2}$/))),
  pageCount: optional(wholeNumber(BOOK_LIMITS.pageCount)),
  description: optional(paragraphs(BOOK_LIMITS.description)),
  owned: v.boolean(),
  wishlist: v.boolean(),
  readingStatus: v.picklist(READING_STATUSES),
  rating: optional(
    v.pipe(
      v.number(),
      v.minValue(0, 'invalid.tooSmall'),
      v.maxValue(BOOK_LIMITS.rating, 'invalid.tooLarge'),
      v.multipleOf(0.5),
    ),
  ),
  shelfLocation: optional(line(BOOK_LIMITS.shelfLocation)),
  notes: optional(paragraphs(BOOK_LIMITS.notes)),
  mainCoverId: optional(idSchema),
  sourceRef: optional(line(BOOK_LIMITS.sourceRef)),
  ...readingDateRules,
  earlierReadings: v.pipe(
    v.array(v.object(readingDateRules)),
    v.maxLength(BOOK_LIMITS.earlierReadings, 'invalid.tooLarge'),
  ),
};

export const bookFieldsSchema = v.object(bookFieldRules);

export const bookSchema = v.object({
  id: idSchema,
  ...bookFieldRules,
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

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

/** Reads a whole number as people type it, "1.200" and "1 200" included. NaN if it is none. */
export function parseWholeNumber(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  if (!text) return null;
  return /^(\d+|\d{1,3}([., ]\d{3})+)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}
