import * as v from 'valibot';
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
  title: texts,
  subtitle: texts,
  author: people,
  editor: people,
  publisher: text,
  language: text,
  abstract: text,
  issued: loose(v.object({ 'date-parts': v.array(v.array(v.number())) })),
});
const replySchema = v.object({ message: v.object({ items: v.array(loose(workSchema)) }) });

function toEdition(work: v.InferOutput<typeof workSchema>, isbn13: string | null): Edition[] {
  if (PART_TYPE.test(work.type ?? '')) return [];
  const names = (work.author?.length ? work.author : (work.editor ?? [])).map(
    ({ given, family, suffix, name }) => name ?? [given, family, suffix].join(' '),
  );
  const fields = toEditionFields({
    title: plainText(work.title?.[0] ?? ''),
    subtitle: plainText(work.subtitle?.[0] ?? ''),
    authors: names.map(plainText),
    isbn13: isbn13 ?? firstIsbn(work.ISBN),
    publisher: plainText(work.publisher ?? ''),
    publishedYear: work.issued?.['date-parts'][0]?.[0] ?? null,
    language: work.language,
    description: plainText(work.abstract ?? ''),
    sourceRef: work.DOI,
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
