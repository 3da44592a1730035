import { BLANK_BOOK } from '#models/book/book';
import { type Edition, toEditionFields } from '#models/lookup/edition';
import { sameTitle, TitleIndex } from './same-work';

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
  const fullTitle = [fields.title, fields.subtitle].filter(Boolean).join(': ');
  return { id, fields, titles: [...new Set([fullTitle, ...titles])], cover, arrivedAt };
}

export function isEditionOf({ titles }: Work, title: string): boolean {
  return titles.some((other) => sameTitle(other, title));
}

/** Each work once, in the place of its first record. Later ones only fill its gaps. */
export function withoutDoubles(records: readonly Work[]): Work[] {
  const works: Work[] = [];
  const index = new TitleIndex<Work>();
  for (const record of records.toSorted((a, b) => a.arrivedAt - b.arrivedAt)) {
    let work = index.find(record.titles);
    if (work) fillGaps(work, record);
    else works.push((work = structuredClone(record)));
    index.add(work, record.titles);
  }
  return works;
}

function fillGaps(work: Work, double: Work): void {
  work.titles = [...new Set([...work.titles, ...double.titles])];
  work.fields.publishedYear ??= double.fields.publishedYear;
  if (!work.cover || (!work.cover.fullUrl && double.cover?.fullUrl)) work.cover = double.cover;
}
