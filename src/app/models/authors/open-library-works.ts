import * as v from 'valibot';
import { coverId, coverUrls, openLibraryUrl } from '#models/lookup/open-library';
import { loose, records, text, texts } from '#models/lookup/reply-schema';
import { toIso6391 } from '#models/settings/language';
import { type AuthorQuery, type Findings, type Page, pageAfter, type Person } from './findings';
import { toMarc } from './marc-languages';
import { sameBook } from './same-book/same-book';
import { fullTitle } from './same-book/title-parts';
import { naturalName, personKey } from './same-person';
import { toWork, type Work } from './work';

const PAGE_SIZE = 36;
const FIELDS =
  'key,title,subtitle,author_key,author_name,first_publish_year,cover_i,' +
  'editions,editions.title,editions.subtitle,editions.language,editions.cover_i';
const RECORDING = /\b(?:audio ?books?|audio (?:cd|collection)|cassettes?|hörbuch|audiolibro)\b/i;
const BOX_SET = /\b(?:box(?:ed)? ?set|(?:volumes?|books?) set|coffret|schuber)\b| \/ .+ \/ /i;

const workSchema = v.object({
  key: v.string(),
  title: text,
  subtitle: text,
  author_key: texts,
  author_name: texts,
  first_publish_year: loose(v.number()),
  cover_i: coverId,
  editions: loose(
    v.object({
      docs: v.array(v.object({ title: text, subtitle: text, language: texts, cover_i: coverId })),
    }),
  ),
});
const replySchema = v.object({
  numFound: loose(v.number()),
  start: loose(v.number()),
  docs: records(workSchema),
});
type WorkRecord = v.InferOutput<typeof workSchema>;

/** While several people can be meant, the works of all of them show who wrote the reader's book. */
export function worksUrl({ people }: Findings, { name, language }: AuthorQuery): string | null {
  const [person] = people;
  const marc = toMarc(language);
  if (!person || !marc) return null;
  return openLibraryUrl('/search.json', {
    ...(people.length === 1 ? { author_key: person.id } : { author: naturalName(name) }),
    language: marc,
    sort: 'readinglog',
    limit: String(PAGE_SIZE),
    fields: FIELDS,
  });
}

function isABookBy({ name }: Person, title: string): boolean {
  // A title that is the author's name belongs to a book about them.
  return !RECORDING.test(title) && !BOX_SET.test(title) && personKey(title) !== personKey(name);
}

function readWork(record: WorkRecord, person: Person, language: string, page: Page): Work | null {
  const edition = record.editions?.docs[0];
  // A work with no edition escapes the filter of the request.
  if (!edition?.language?.some((code) => toIso6391(code) === language)) return null;
  const names = [edition, record].flatMap(({ title, subtitle }) =>
    title === null ? [] : { title, subtitle },
  );
  const [name] = names;
  if (!name || !names.every(({ title }) => isABookBy(person, title))) return null;
  // A title that only lacks the subtitle may be that of another work.
  const titles = names.filter((other) => sameBook(name, other) !== 'perhaps').map(fullTitle);
  const others = record.author_name?.filter((_, at) => record.author_key?.[at] !== person.id);
  const year = record.first_publish_year;
  return toWork({
    id: record.key,
    ...name,
    authors: [person.name, ...(others ?? [])],
    publishedYear: year !== null && year > (person.born ?? 0) ? year : null,
    language,
    titles,
    cover: coverUrls(edition.cover_i ?? record.cover_i),
    arrivedAt: page.arrivedAt,
  });
}

/** Throws if the reply is not of the shape that Open Library documents. */
export function addOpenLibraryPage(known: Findings, page: Page, query: AuthorQuery): Findings {
  const { numFound, start, docs } = v.parse(replySchema, page.reply);
  const worksBy = (person: Person): Work[] =>
    docs.flatMap((record) => {
      const isTheirs = known.people.length === 1 || record.author_key?.includes(person.id);
      const work = isTheirs ? readWork(record, person, query.language, page) : null;
      // The reader's edition may have a title that the source does not show.
      if (work && work.id === known.match?.workId) work.titles.push(known.match.title);
      return work ?? [];
    });
  const hasMore = docs.length > 0 && (start ?? 0) + docs.length < (numFound ?? 0);
  return {
    ...known,
    people: known.people.map((one) => ({ ...one, works: [...one.works, ...worksBy(one)] })),
    nextUrl: hasMore ? pageAfter(page.url) : null,
  };
}
