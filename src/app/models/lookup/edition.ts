import {
  BOOK_LIMITS,
  type BookFields,
  type Contributor,
  type SeriesPlace,
} from '#models/book/book';
import { isSame, withoutBlanks } from '#models/book/book-change';
import { bookFieldRules } from '#models/book/book-schema';
import { parseIsbn } from '#models/book/isbn';
import { searchableText } from '#models/catalog/search/search-text';
import { withoutArticle } from '#models/text/articles';
import { toIso6391, UI_LANGUAGES } from '#models/settings/language';
import { clip, fold, tidyLine, tidyParagraphs } from '#models/text/text';
import { withinRule } from './reply-schema';

type EditionFields = Pick<
  BookFields,
  | 'title'
  | 'subtitle'
  | 'authors'
  | 'isbn13'
  | 'publisher'
  | 'publishedYear'
  | 'language'
  | 'description'
  | 'sourceRef'
  | 'series'
  | 'format'
  | 'contributors'
  | 'originalYear'
>;

/** One card of a lookup. Its fields are always within a book's limits. */
export interface Edition {
  fields: EditionFields;
  sources: string[];
  cover: { cardUrl: string; fullUrl: string } | null;
  detailsUrl: string | null;
  /** It is a guess, which another pick may replace. One found by its ISBN is the book in hand. */
  isByTitle?: boolean;
}

const TELLING_FIELDS = [
  'subtitle',
  'isbn13',
  'authors',
  'publisher',
  'publishedYear',
  'language',
  'format',
] as const;

/** How catalogues say that they do not know, folded. */
const NO_PUBLISHER = /^(?:sine nomine|s ?n|unknown(?: publisher)?|publisher not identified)$/;

/** Library catalogues end a field with the mark that leads to the next one. */
function catalogueLine(text: string | null, max: number): string | null {
  const line = tidyLine(text ?? '').replace(/(?: [/:;=]|,)$/, '');
  return clip(/^[^[]*\]$/.test(line) ? line.slice(0, -1) : line, max) || null;
}

export function firstIsbn(codes: string[] | null): string | null {
  return codes?.map(parseIsbn).find(Boolean) ?? null;
}

/** Crossref answers a title with whatever shares one word, or only the author. */
export function fitsTitle({ fields }: Edition, title: string): boolean {
  const known = searchableText(`${fields.title} ${fields.subtitle ?? ''}`);
  // Catalogues often leave out the article.
  return [...UI_LANGUAGES, fields.language ?? ''].some((language) => {
    const words = fold(withoutArticle(title, language)).split(' ');
    return words.filter((word) => known.includes(word)).length > words.length / 2;
  });
}

export function fitDescription(text: string | null): string | null {
  return clip(tidyParagraphs(text ?? '').trim(), BOOK_LIMITS.description) || null;
}

export function fitContributors(people: Contributor[] = []): Contributor[] {
  return people
    .map(({ name, role }) => ({ name: catalogueLine(name, BOOK_LIMITS.author) ?? '', role }))
    .filter((one, at, all) => one.name && all.findIndex((other) => isSame(one, other)) === at)
    .slice(0, BOOK_LIMITS.contributors);
}

function fitSeries(places: SeriesPlace[] = []): SeriesPlace[] {
  const fitted = places.flatMap((place) => {
    const name = catalogueLine(place.name, BOOK_LIMITS.seriesName);
    const number = catalogueLine(place.number ?? null, BOOK_LIMITS.seriesNumber);
    return name ? { name, ...(number && { number }) } : [];
  });
  return fitted.slice(0, BOOK_LIMITS.series);
}

/** It says something only if the edition is a later one. */
function fitOriginalYear({ originalYear, publishedYear }: EditionFields): number | undefined {
  const year = withinRule(bookFieldRules.originalYear, originalYear);
  return year && year < (publishedYear ?? Infinity) ? year : undefined;
}

/** Fits what a source said to the limits of a book. Null if it gave no title. */
export function toEditionFields(raw: EditionFields): EditionFields | null {
  const title = catalogueLine(raw.title, BOOK_LIMITS.title);
  if (!title) return null;
  const authors = raw.authors.flatMap((name) => catalogueLine(name, BOOK_LIMITS.author) ?? []);
  return {
    title,
    subtitle: catalogueLine(raw.subtitle, BOOK_LIMITS.subtitle),
    authors: [...new Set(authors)].slice(0, BOOK_LIMITS.authors),
    isbn13: raw.isbn13,
    publisher: NO_PUBLISHER.test(fold(raw.publisher ?? ''))
      ? null
      : catalogueLine(raw.publisher, BOOK_LIMITS.publisher),
    publishedYear: withinRule(bookFieldRules.publishedYear, raw.publishedYear),
    language: toIso6391(raw.language ?? ''),
    description: fitDescription(raw.description),
    sourceRef: withinRule(bookFieldRules.sourceRef, raw.sourceRef),
    ...withoutBlanks({
      series: fitSeries(raw.series),
      format: raw.format,
      contributors: fitContributors(raw.contributors),
      originalYear: fitOriginalYear(raw),
    }),
  };
}

/** Records are doubles when they have one title and contradict each other in nothing. */
function areDoubles({ fields: a }: Edition, { fields: b }: Edition): boolean {
  const words = (value: unknown[]): string[] => fold(value.join(' ')).split(' ').filter(Boolean);
  const agree = (key: keyof EditionFields): boolean => {
    const [ofA, ofB] = [words([a[key]].flat()), words([b[key]].flat())];
    return ofA.every((word) => ofB.includes(word)) || ofB.every((word) => ofA.includes(word));
  };
  return fold(a.title) === fold(b.title) && TELLING_FIELDS.every(agree);
}

function merged(first: Edition, second: Edition): Edition {
  // Doubles agree on their people, so the longer list holds the shorter.
  const { authors } = (second.fields.authors.length > first.fields.authors.length ? second : first)
    .fields;
  return {
    ...first,
    fields: { ...second.fields, ...withoutBlanks(first.fields), authors },
    sources: [...new Set([...first.sources, ...second.sources])],
    cover: first.cover ?? second.cover,
    detailsUrl: first.detailsUrl ?? second.detailsUrl,
  };
}

/** Cards that are already shown keep their place; a double only fills their gaps. */
export function addEditions(shown: readonly Edition[], arrived: readonly Edition[]): Edition[] {
  const editions = [...shown];
  for (const edition of arrived) {
    const double = editions.find((other) => areDoubles(other, edition));
    if (double) editions[editions.indexOf(double)] = merged(double, edition);
    else editions.push(edition);
  }
  return editions;
}

export function imprintOf({ fields }: Edition): string {
  return [fields.publisher, fields.publishedYear].filter(Boolean).join(', ');
}
