import { toIsbn10 } from '#models/book/isbn';
import { localDay, timeOnDay } from '#models/book/reading-dates';
import { loaded } from '#models/failures/problem';
import { tidyLine } from '#models/text/text';
import type { BookSource } from '#models/lookup/book-source';
import type { Edition } from '#models/lookup/edition';
import type { Catalogue } from './catalogue-reader';

export interface NationalLibrary extends BookSource<Promise<Edition[]>> {
  language: string;
  /** How the ISBNs of its country begin. */
  isbnPrefixes: string[];
}

export interface Retrieval {
  source: string;
  time: string;
}

interface SruService extends Catalogue, Pick<NationalLibrary, 'language' | 'isbnPrefixes'> {
  address: string;
  isbnQuery(isbn13: string): string;
  /** The start of a clause in CQL, up to the quoted words. */
  clauses: { title: string; author: string };
}

const SEARCH = 'operation=searchRetrieve&maximumRecords=10';
const RETRIEVAL = /\(BnF, (\d{4}-\d\d-\d\d)\)$/;

/** Without the signs that would end the term, or mask a part of it. */
function quoted(words: string): string {
  return `"${tidyLine(words.replace(/["„“”«»\\*?^]/g, ' '))}"`;
}

function sruLibrary(service: SruService): NationalLibrary {
  const { name, language, isbnPrefixes, address, clauses } = service;
  const urlOf = (query: string): string =>
    `${address}&${SEARCH}&${new URLSearchParams({ query })}`.replaceAll('+', '%20');
  return {
    name,
    language,
    isbnPrefixes,
    searchUrl: (isbn13) => urlOf(service.isbnQuery(isbn13)),
    titleUrl({ title, author }) {
      const byAuthor = author && ` and ${clauses.author}${quoted(author)}`;
      return urlOf(`${clauses.title}${quoted(title)}${byAuthor}`);
    },
    async readEditions(reply, isbn13) {
      // The XML parser is large, and many readers never need it.
      const { readCatalogue } = await loaded(import('./catalogue-reader'));
      return readCatalogue(service, String(reply), isbn13);
    },
  };
}

export const dnb = sruLibrary({
  name: 'Deutsche Nationalbibliothek',
  language: 'de',
  isbnPrefixes: ['9783'],
  address: 'https://services.dnb.de/sru/dnb?version=1.1&recordSchema=MARC21-xml',
  isbnQuery: (isbn13) => `num=${isbn13}`,
  clauses: { title: 'tit=', author: 'per=' },
  dialect: 'marc21',
  sourceRef: (id) => `DNB ${id}`,
});

export const bnf = sruLibrary({
  name: 'Bibliothèque nationale de France',
  language: 'fr',
  isbnPrefixes: ['9782', '97910'],
  address: 'https://catalogue.bnf.fr/api/SRU?version=1.2&recordSchema=unimarcxchange',
  // Older records hold only the ISBN-10.
  isbnQuery: (isbn13) =>
    [isbn13, toIsbn10(isbn13)]
      .flatMap((isbn) => (isbn ? `bib.isbn all "${isbn}"` : []))
      .join(' or '),
  clauses: { title: 'bib.title all ', author: 'bib.author all ' },
  dialect: 'unimarc',
  sourceRef: (id) => `${id} (BnF, ${localDay(new Date().toISOString())})`,
});

export const bne = sruLibrary({
  name: 'Biblioteca Nacional de España',
  language: 'es',
  isbnPrefixes: ['97884', '97913'],
  address: 'https://catalogo.bne.es/view/sru/34BNE_INST?version=1.2&recordSchema=marcxml',
  isbnQuery: (isbn13) => `alma.isbn=${isbn13}`,
  clauses: { title: 'alma.title=', author: 'alma.creator=' },
  dialect: 'marc21',
  sourceRef: (id) => `BNE ${id}`,
});

const LIBRARIES = [dnb, bnf, bne];

export function libraryOfIsbn(isbn13: string): NationalLibrary | undefined {
  return LIBRARIES.find(({ isbnPrefixes }) => isbnPrefixes.some((one) => isbn13.startsWith(one)));
}

export function libraryOfLanguage(language: string): NationalLibrary | undefined {
  return LIBRARIES.find((library) => library.language === language);
}

/** BnF's terms ask that its data be shown with its name and the day of retrieval. */
export function retrievalOf(sourceRef: string | null): Retrieval | null {
  const time = timeOnDay(RETRIEVAL.exec(sourceRef ?? '')?.[1] ?? '');
  return time ? { source: bnf.name, time } : null;
}
