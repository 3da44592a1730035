import * as v from 'valibot';
import {
  ALL_STATUSES,
  BOOK_LIMITS,
  type BookFields,
  CONTRIBUTOR_ROLES,
  FORMATS,
  LOAN_DIRECTIONS,
} from './book';
import {
  amount,
  idSchema,
  line,
  listOf,
  listWithIds,
  nullable,
  optional,
  paragraphs,
  roughTimeSchema,
  type Rule,
  timeSchema,
  wholeNumber,
} from './field-rules';
import { editStampsRule } from './edit-stamps';
import { parseIsbn } from './isbn';

// The rules of a book, for the form, every write and backups.

const readingDateRules = {
  startedAt: nullable(roughTimeSchema),
  finishedAt: nullable(roughTimeSchema),
  stoppedAt: optional(roughTimeSchema),
};

const required = v.nonEmpty<string, string>('invalid.nameRequired');
const person = v.pipe(line(BOOK_LIMITS.author), required);
const page = wholeNumber(BOOK_LIMITS.pageCount, 0);

const seriesPlace = v.object({
  name: v.pipe(line(BOOK_LIMITS.seriesName), required),
  number: optional(line(BOOK_LIMITS.seriesNumber)),
});

const contributor = v.object({ name: person, role: v.picklist(CONTRIBUTOR_ROLES) });

const quote = v.object({
  id: idSchema,
  text: v.pipe(paragraphs(BOOK_LIMITS.quote), v.nonEmpty()),
  page: optional(page),
  addedAt: timeSchema,
});

const loan = v.object({
  id: idSchema,
  direction: v.picklist(LOAN_DIRECTIONS),
  person,
  since: timeSchema,
  due: optional(timeSchema),
  returnedAt: optional(timeSchema),
});

const price = v.object({
  amount: amount(BOOK_LIMITS.price),
  currency: v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{3}$/)),
});

export const bookFieldRules = {
  title: v.pipe(line(BOOK_LIMITS.title), v.nonEmpty('invalid.titleRequired')),
  subtitle: nullable(line(BOOK_LIMITS.subtitle)),
  authors: v.pipe(
    v.array(line(BOOK_LIMITS.author)),
    v.filterItems((name) => name !== ''),
    v.maxLength(BOOK_LIMITS.authors, 'invalid.tooManyAuthors'),
  ),
  isbn13: nullable(v.pipe(v.string(), v.transform(parseIsbn), v.string('invalid.isbn'))),
  publisher: nullable(line(BOOK_LIMITS.publisher)),
  publishedYear: nullable(wholeNumber(BOOK_LIMITS.publishedYear)),
  language: nullable(v.pipe(v.string(), v.toLowerCase(), v.regex(/^[a-z]{2}$/))),
  pageCount: nullable(wholeNumber(BOOK_LIMITS.pageCount)),
  description: nullable(paragraphs(BOOK_LIMITS.description)),
  owned: v.boolean(),
  wishlist: v.boolean(),
  readingStatus: v.picklist(ALL_STATUSES),
  rating: nullable(v.pipe(amount(BOOK_LIMITS.rating), v.multipleOf(0.5))),
  shelfLocation: nullable(line(BOOK_LIMITS.shelfLocation)),
  notes: nullable(paragraphs(BOOK_LIMITS.notes)),
  mainCoverId: nullable(idSchema),
  sourceRef: nullable(line(BOOK_LIMITS.sourceRef)),
  ...readingDateRules,
  // Version 1 had none.
  earlierReadings: v.optional(
    listOf(v.object(readingDateRules), BOOK_LIMITS.earlierReadings),
    () => [],
  ),
  series: optional(listOf(seriesPlace, BOOK_LIMITS.series)),
  format: optional(v.picklist(FORMATS)),
  minutes: optional(wholeNumber(BOOK_LIMITS.minutes)),
  contributors: optional(listOf(contributor, BOOK_LIMITS.contributors)),
  originalYear: optional(wholeNumber(BOOK_LIMITS.publishedYear, -BOOK_LIMITS.publishedYear)),
  progress: optional(v.union([v.object({ page }), v.object({ percent: amount(100) })])),
  quotes: optional(listWithIds(quote, BOOK_LIMITS.quotes)),
  loans: optional(listWithIds(loan, BOOK_LIMITS.loans)),
  price: optional(price),
  acquiredAt: optional(roughTimeSchema),
} satisfies { [Field in keyof BookFields]-?: Rule<BookFields[Field]> };

export const bookFieldsSchema = v.object(bookFieldRules);

export const bookSchema = v.object({
  id: idSchema,
  ...bookFieldRules,
  createdAt: timeSchema,
  updatedAt: timeSchema,
  edits: editStampsRule,
});

export const storedBookSchema = v.object({
  ...bookSchema.entries,
  collectionIds: v.array(idSchema),
});

/** Reads a whole number as people type it, "1.200" and "1 200" included. NaN if it is none. */
export function parseWholeNumber(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  if (!text) return null;
  return /^(\d+|\d{1,3}([., ]\d{3})+)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** A year before the common era has a minus. */
export function parseYear(typed: string): number | null {
  const digits = /^\s*[-−–](.+)/.exec(typed)?.[1];
  return digits ? -(parseWholeNumber(digits) || NaN) : parseWholeNumber(typed);
}
