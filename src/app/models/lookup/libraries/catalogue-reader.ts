import { isSame } from '#models/book/book-change';
import { type Edition, toEditionFields } from '#models/lookup/edition';
import type { Description } from './catalogue-words';
import { readMarc21 } from './marc21';
import { type MarcRecord, readSruReply } from './sru-reply';
import { readUnimarc } from './unimarc';

const DIALECTS = { marc21: readMarc21, unimarc: readUnimarc };
/** By the leader: text, and neither an article nor a periodical. */
const BOOK = /^.{6}a[^abs]/;
const SPOKEN_WORD = /^.{6}i/;

export interface Catalogue {
  name: string;
  dialect: keyof typeof DIALECTS;
  sourceRef(recordId: string): string;
}

function describe(catalogue: Catalogue, record: MarcRecord): Description {
  const description = DIALECTS[catalogue.dialect](record);
  return SPOKEN_WORD.test(record.leader) ? { ...description, format: 'audiobook' } : description;
}

/** A series is the work's, and often only one of its editions names it. */
function seriesOf(book: Description, all: Description[]): Description['series'] {
  const editions = all.filter(
    ({ title, authors }) => title === book.title && isSame(authors, book.authors),
  );
  return [book, ...editions].find(({ series }) => series?.length)?.series;
}

/** A search by ISBN also finds other editions, and one by title also films and music. */
export function readCatalogue(catalogue: Catalogue, xml: string, isbn13: string | null): Edition[] {
  const records = readSruReply(xml).filter(({ leader }) => isbn13 ?? BOOK.test(leader));
  const books = records.map((record) => describe(catalogue, record));
  return books.flatMap((book) => {
    const wanted = isbn13 ?? book.isbns[0]?.isbn13 ?? null;
    const own = book.isbns.filter((number) => number.isbn13 === wanted);
    if (isbn13 && own.length === 0) return [];
    const fields = toEditionFields({
      ...book,
      isbn13: wanted,
      format: book.format ?? own.find(({ format }) => format)?.format,
      series: seriesOf(book, books),
      sourceRef: catalogue.sourceRef(book.id),
    });
    if (!fields) return [];
    return { fields, sources: [catalogue.name], cover: null, detailsUrl: null, isCatalogued: true };
  });
}
