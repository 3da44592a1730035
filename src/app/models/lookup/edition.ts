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
import { areDoubles, standsFor } from './doubles';
import { withinRule } from './reply-schema';

export type EditionFields = Pick<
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
> &
  Partial<Pick<BookFields, 'pageCount'>>;

/** One card of a lookup. Its fields are always within a book's limits. */
export interface Edition {
  fields: EditionFields;
  sources: string[];
  cover: { cardUrl: string; fullUrl: string } | null;
  detailsUrl: string | null;
  /** It is a guess, which another pick may replace. One found by its ISBN is the book in hand. */
  isByTitle?: boolean;
  /** A national library has described it, whose word counts before the other sources'. */
  isCatalogued?: boolean;
  /** Of the latest printing, if the card stands for several. Its `publishedYear` is the first's. */
  lastYear?: number;
}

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
      pageCount: withinRule(bookFieldRules.pageCount, raw.pageCount),
    }),
  };
}

/** The second only fills the gaps of the first. */
function filledFrom(first: Edition, second: Edition): Edition {
  const fields = { ...second.fields, ...withoutBlanks(first.fields) };
  return {
    ...first,
    fields: toEditionFields(fields) ?? fields,
    sources: [...new Set([...first.sources, ...second.sources])],
    cover: first.cover ?? second.cover,
    detailsUrl: first.detailsUrl ?? second.detailsUrl,
  };
}

function merged(first: Edition, second: Edition): Edition {
  if (second.isCatalogued && !first.isCatalogued) return merged(second, first);
  const card = filledFrom(first, second);
  // Doubles agree on their people, so the longer list holds the shorter.
  if (second.fields.authors.length > card.fields.authors.length) {
    card.fields.authors = second.fields.authors;
  }
  const years = [first, second].flatMap((one) => [one.fields.publishedYear, one.lastYear]);
  const known = [...new Set(years)].filter((year) => typeof year === 'number');
  if (known.length < 2) return card;
  const fields = { ...card.fields, publishedYear: Math.min(...known) };
  return { ...card, fields, lastYear: Math.max(...known) };
}

/** Cards that are already shown keep their place, also where a library's record takes it over. */
export function addEditions(shown: readonly Edition[], arrived: readonly Edition[]): Edition[] {
  const all = [...shown];
  for (const edition of arrived) {
    const double = all.find((other) => areDoubles(other, edition));
    if (double) all[all.indexOf(double)] = merged(double, edition);
    else all.push(edition);
  }
  const cards = new Set(all.map((card) => all.find((record) => standsFor(record, card)) ?? card));
  return [...cards].map((card) =>
    all.filter((other) => standsFor(card, other)).reduce(filledFrom, card),
  );
}

export function imprintOf({ fields, lastYear }: Edition): string {
  const years = [fields.publishedYear, lastYear].filter(Boolean).join('–');
  return [fields.publisher, years].filter(Boolean).join(', ');
}
