import * as v from 'valibot';
import type { Contributor, ContributorRole } from '#models/book/book';
import { parseIsbn } from '#models/book/isbn';
import type { BookSource } from './book-source';
import { type Edition, firstIsbn, toEditionFields } from './edition';
import { loose, text, texts } from './reply-schema';
import { plainText } from '#models/text/markup';

const NAME = 'Crossref';
const ROWS = 20;
const WORKS = 'https://api.crossref.org/works';
const BOOK_TYPES = 'type:book,type:monograph,type:edited-book,type:reference-book,type:book-set';
/** Parts of a book carry its ISBN too. */
const PART_TYPE = /^(?:book-(?:chapter|part|section|track)|reference-entry|.*-article|component)$/;

const people = loose(v.array(v.object({ given: text, family: text, suffix: text, name: text })));

const workSchema = v.object({
  DOI: text,
  type: text,
  ISBN: texts,
  'isbn-type': loose(v.array(v.object({ type: text, value: v.string() }))),
  title: texts,
  subtitle: texts,
  author: people,
  editor: people,
  translator: people,
  publisher: text,
  language: text,
  abstract: text,
  issued: loose(v.object({ 'date-parts': v.array(v.array(v.number())) })),
});
const replySchema = v.object({ message: v.object({ items: v.array(loose(workSchema)) }) });

type Work = v.InferOutput<typeof workSchema>;

function namesOf(group: Work['author']): string[] {
  return (group ?? []).map(({ given, family, suffix, name }) =>
    plainText(name ?? [given, family, suffix].join(' ')),
  );
}

function inRole(role: ContributorRole, group: Work['author']): Contributor[] {
  return namesOf(group).map((name) => ({ name, role }));
}

/** "Electronic" is trusted only where the printed book has another number. */
function isEbook(work: Work, isbn13: string): boolean {
  const numbersOf = (kind: string): (string | null)[] =>
    (work['isbn-type'] ?? [])
      .filter(({ type }) => type === kind)
      .map(({ value }) => parseIsbn(value));
  const printed = numbersOf('print');
  return (
    numbersOf('electronic').includes(isbn13) && printed.length > 0 && !printed.includes(isbn13)
  );
}

/** A book's `container-title` is a publisher's line, so it gives no series. */
function toEdition(work: Work, isbn13: string | null): Edition[] {
  if (PART_TYPE.test(work.type ?? '')) return [];
  // A book that has only editors is known by them.
  const [authors, editors] = work.author?.length ? [work.author, work.editor] : [work.editor, null];
  const fields = toEditionFields({
    title: plainText(work.title?.[0] ?? ''),
    subtitle: plainText(work.subtitle?.[0] ?? ''),
    authors: namesOf(authors),
    isbn13: isbn13 ?? firstIsbn(work.ISBN),
    publisher: plainText(work.publisher ?? ''),
    publishedYear: work.issued?.['date-parts'][0]?.[0] ?? null,
    language: work.language,
    description: plainText(work.abstract ?? ''),
    sourceRef: work.DOI,
    format: isbn13 && isEbook(work, isbn13) ? 'ebook' : undefined,
    contributors: [...inRole('translator', work.translator), ...inRole('editor', editors)],
  });
  return fields ? [{ fields, sources: [NAME], cover: null, detailsUrl: null }] : [];
}

export const crossref: BookSource = {
  name: NAME,
  searchUrl: (isbn13) => `${WORKS}?filter=isbn:${isbn13},${BOOK_TYPES}&rows=${ROWS}`,
  titleUrl({ title, author }) {
    const words = { 'query.bibliographic': title, ...(author && { 'query.author': author }) };
    return `${WORKS}?${new URLSearchParams(words)}&filter=${BOOK_TYPES}&rows=${ROWS}`;
  },
  readEditions(reply, isbn13) {
    const works = v.parse(replySchema, reply).message.items.slice(0, ROWS);
    return works.flatMap((work) => (work ? toEdition(work, isbn13) : []));
  },
};
