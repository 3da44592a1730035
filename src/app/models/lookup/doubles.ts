import type { BookFields } from '#models/book/book';
import { surnameOf } from '#models/text/same-person';
import { fold } from '#models/text/text';
import type { Edition } from './edition';

type Naming = Pick<BookFields, 'title' | 'authors' | 'series'>;

const TELLING_FIELDS = [
  'subtitle',
  'isbn13',
  'authors',
  'language',
  'format',
  'pageCount',
] as const;
/** Shorter words are mostly articles. */
const TELLING_LENGTH = 4;

function wordsOf(value: string | number | string[] | null | undefined): string[] {
  return fold([value].flat().join(' ')).split(' ').filter(Boolean);
}

function agree(a: string[], b: string[]): boolean {
  return a.every((word) => b.includes(word)) || b.every((word) => a.includes(word));
}

export function translatorsOf({ contributors = [] }: Edition['fields']): string[] {
  return contributors.filter(({ role }) => role === 'translator').map(({ name }) => name);
}

function shareIsbn(a: Edition, b: Edition): boolean {
  return a.fields.isbn13 !== null && a.fields.isbn13 === b.fields.isbn13;
}

/** A library spells one publisher in several ways over the years. */
function havePublisherInCommon(a: Edition, b: Edition): boolean {
  if (a.isCatalogued && shareIsbn(a, b)) return true;
  return agree(wordsOf(a.fields.publisher), wordsOf(b.fields.publisher));
}

/** Another year is only another printing if the ISBN, or else the publisher, is the same. */
function mayBeReprints(a: Edition, b: Edition): boolean {
  const [one, other] = [a.fields, b.fields];
  if (agree(wordsOf(one.publishedYear), wordsOf(other.publishedYear))) return true;
  return one.isbn13 === other.isbn13 && Boolean(one.isbn13 ?? (one.publisher && other.publisher));
}

/** Records are doubles when they have one title and contradict each other in nothing but the year. */
export function areDoubles(a: Edition, b: Edition): boolean {
  if (a.isCatalogued !== b.isCatalogued && shareIsbn(a, b)) return false;
  return (
    fold(a.fields.title) === fold(b.fields.title) &&
    TELLING_FIELDS.every((key) => agree(wordsOf(a.fields[key]), wordsOf(b.fields[key]))) &&
    agree(translatorsOf(a.fields).map(surnameOf), translatorsOf(b.fields).map(surnameOf)) &&
    havePublisherInCommon(a, b) &&
    mayBeReprints(a, b)
  );
}

function marksOf({ title, authors, series = [] }: Naming): string[] {
  const words = wordsOf([title, ...series.map(({ name }) => name)]);
  const telling = words.filter(({ length }) => length >= TELLING_LENGTH);
  return [fold(title), ...telling, ...authors.map(surnameOf)];
}

/** For two books of one ISBN, which may have been mistyped or given out twice. */
export function haveNameInCommon(a: Naming, b: Naming): boolean {
  const marks = marksOf(a);
  return marksOf(b).some((mark) => marks.includes(mark));
}

/** Whether a library's record stands for another source's, however that words it. */
export function standsFor(record: Edition, other: Edition): boolean {
  if (!record.isCatalogued || other.isCatalogued) return false;
  return shareIsbn(record, other) && haveNameInCommon(record.fields, other.fields);
}
