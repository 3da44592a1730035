import { BLANK_BOOK } from '#models/book/book';
import { type Edition, toEditionFields } from '#models/lookup/edition';
import { BookIndex } from './same-book/book-index';
import { type BookIdentity, sameBook } from './same-book/same-book';
import { fullTitle } from './same-book/title-parts';

type WorkFields = Edition['fields'];

/** Something that an author wrote, as a source lists it. */
export interface Work {
  id: string;
  /** Within a book's limits. The author who was asked about comes first. */
  fields: WorkFields;
  /** All that it is known by, in other languages too. */
  titles: string[];
  /** `fullUrl` is null where the host lets a page show the image, but not read it. */
  cover: { cardUrl: string; fullUrl: string | null } | null;
  /** Works are listed as they arrived, so that a late reply moves no card. */
  arrivedAt: number;
}

/** Null if the source gave no title. */
export function toWork(
  given: Partial<WorkFields> & Pick<Work, 'id' | 'titles' | 'cover' | 'arrivedAt'>,
): Work | null {
  const { id, titles, cover, arrivedAt, ...known } = given;
  const fields = toEditionFields({
    ...BLANK_BOOK,
    ...known,
    sourceRef: id,
  });
  if (!fields) return null;
  return { id, fields, titles: [...new Set([fullTitle(fields), ...titles])], cover, arrivedAt };
}

/** Without `authors`, for comparing the works of one person with each other. */
export function identitiesOf({ titles }: Pick<Work, 'titles'>, authors?: string[]): BookIdentity[] {
  return titles.map((title) => ({ title, authors }));
}

export function indexOfWorks<Item extends Pick<Work, 'titles'>>(
  works: readonly Item[],
): BookIndex<Item> {
  const index = new BookIndex<Item>();
  for (const work of works) index.add(work, ...identitiesOf(work));
  return index;
}

/** Enough to tell who of two namesakes wrote a book, though not that the reader has a work. */
export function titlesMayAgree(a: string, b: string): boolean {
  return sameBook({ title: a }, { title: b }) !== 'different';
}

/** Each work once, in the place of its first record. Later ones only fill its gaps. */
export function withoutDoubles(records: readonly Work[]): Work[] {
  const works: Work[] = [];
  const index = new BookIndex<Work>();
  for (const record of records.toSorted((a, b) => a.arrivedAt - b.arrivedAt)) {
    const identities = identitiesOf(record);
    let work = index.findSame(...identities);
    if (work) fillGaps(work, record);
    else works.push((work = structuredClone(record)));
    index.add(work, ...identities);
  }
  return works;
}

function fillGaps(work: Work, double: Work): void {
  work.titles = [...new Set([...work.titles, ...double.titles])];
  work.fields.publishedYear ??= double.fields.publishedYear;
  if (!work.cover || (!work.cover.fullUrl && double.cover?.fullUrl)) work.cover = double.cover;
}
