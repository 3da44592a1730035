import removeMarkdown from 'remove-markdown';
import * as v from 'valibot';
import type { BookFields } from '#models/book/book';
import { withoutBlanks } from '#models/book/book-change';
import { bookFieldRules } from '#models/book/book-schema';
import { formatOfBinding } from '#models/book/words/binding';
import { roleOfWord } from '#models/book/words/contributor-role';
import type { BookSource } from './book-source';
import type { LateField } from './debt';
import {
  type Edition,
  firstIsbn,
  fitContributors,
  fitDescription,
  toEditionFields,
} from './edition';
import { loose, text, texts, withinRule } from './reply-schema';

const NAME = 'Open Library';
const HOST = 'https://openlibrary.org';
const LIMITS = { byIsbn: 5, byTitle: 15 };
const FIELDS =
  'key,title,subtitle,author_name,description,editions,editions.key,editions.title,' +
  'editions.subtitle,editions.publisher,editions.publish_date,editions.language,' +
  'editions.isbn,editions.cover_i,editions.format,series_name,series_position,first_publish_year';

/** It goes into URLs, as an edition's key does, so nothing but its documented form is accepted. */
export const coverId = loose(v.pipe(v.number(), v.safeInteger(), v.minValue(1)));
const markdown = loose(v.union([v.string(), v.object({ value: v.string() })]));

const editionSchema = v.object({
  key: loose(v.pipe(v.string(), v.regex(/^\/books\/OL\d+M$/))),
  cover_i: coverId,
  title: text,
  subtitle: text,
  publisher: texts,
  publish_date: texts,
  isbn: texts,
  language: texts,
  format: texts,
});
const workSchema = v.object({
  title: text,
  author_name: texts,
  description: markdown,
  series_name: texts,
  series_position: texts,
  first_publish_year: loose(v.number()),
  editions: loose(v.object({ docs: v.array(editionSchema) })),
});
const replySchema = v.object({ docs: v.array(loose(workSchema)) });
/** An edition's own `series` is often a publisher's line, so it is not read. */
const detailsSchema = v.object({
  number_of_pages: loose(v.number()),
  description: markdown,
  physical_format: text,
  contributors: loose(v.array(v.object({ name: text, role: text }))),
});

const LINK_TARGET = /^ *\[\w+\]: \S+.*$/gm;
/** A link after the last sentence names the source. Without its address it is a stray word. */
const CLOSING_LINK = /(?<=[\n.!?…"”»])[\s(—–>-]{0,12}\[[^[\]\n]*\](?:\([^\s]*\)|\[\w*\])[\s).]*$/;

function readDescription(value: v.InferOutput<typeof markdown>): string | null {
  const source = fitDescription(typeof value === 'string' ? value : (value?.value ?? null));
  return (
    source &&
    fitDescription(removeMarkdown(source.replace(LINK_TARGET, '').replace(CLOSING_LINK, '')))
  );
}

export function openLibraryUrl(path: string, params: Record<string, string>): string {
  return `${HOST}${path}?${new URLSearchParams(params)}`;
}

export function coverUrls(id: number | null): Edition['cover'] {
  const url = (size: string): string =>
    `https://covers.openlibrary.org/b/id/${id}-${size}.jpg?default=false`;
  return id ? { cardUrl: url('M'), fullUrl: url('L') } : null;
}

function toEdition(work: v.InferOutput<typeof workSchema>, isbn13: string | null): Edition[] {
  // Without an edition, the work still gives a title and authors. Its cover may be another's.
  const edition = work.editions?.docs[0] ?? v.parse(editionSchema, {});
  const { key } = edition;
  const year = edition.publish_date?.[0]?.match(/(?<!\d)\d{4}/)?.[0];
  const fields = toEditionFields({
    title: edition.title ?? work.title ?? '',
    subtitle: edition.subtitle,
    authors: work.author_name ?? [],
    isbn13: isbn13 ?? firstIsbn(edition.isbn),
    publisher: edition.publisher?.[0] ?? null,
    publishedYear: year ? Number(year) : null,
    language: edition.language?.[0] ?? null,
    description: readDescription(work.description),
    sourceRef: key,
    series: work.series_name?.map((name, at) => ({ name, number: work.series_position?.[at] })),
    format: formatOfBinding(edition.format?.[0] ?? ''),
    originalYear: work.first_publish_year ?? undefined,
  });
  if (!fields) return [];
  const cover = coverUrls(edition.cover_i);
  return [{ fields, sources: [NAME], cover, detailsUrl: key && `${HOST}${key}.json` }];
}

export const openLibrary: BookSource = {
  name: NAME,
  searchUrl: (isbn13) =>
    `${HOST}/search.json?isbn=${isbn13}&limit=${LIMITS.byIsbn}&fields=${FIELDS}`,
  titleUrl: ({ title, author }) =>
    openLibraryUrl('/search.json', {
      title,
      ...(author && { author }),
      limit: String(LIMITS.byTitle),
      fields: FIELDS,
    }),
  readEditions(reply, isbn13) {
    const works = v.parse(replySchema, reply).docs.filter((work) => work !== null);
    const withEdition = works.filter((work) => work.editions?.docs.length);
    return (withEdition.length > 0 ? withEdition : works)
      .slice(0, isbn13 ? LIMITS.byIsbn : LIMITS.byTitle)
      .flatMap((work) => toEdition(work, isbn13));
  },
};

/** Reads the reply to an edition's `detailsUrl`. */
export function readEditionDetails(reply: unknown): Pick<BookFields, LateField> {
  const details = v.parse(detailsSchema, reply);
  const people = (details.contributors ?? []).flatMap((person) => {
    const role = roleOfWord(person.role ?? '');
    return role ? { name: person.name ?? '', role } : [];
  });
  return {
    pageCount: withinRule(bookFieldRules.pageCount, details.number_of_pages),
    description: readDescription(details.description),
    ...withoutBlanks({
      format: formatOfBinding(details.physical_format ?? ''),
      contributors: fitContributors(people),
    }),
  };
}
