import * as v from 'valibot';
import { loose, records } from '#models/lookup/reply-schema';
import { type AuthorQuery, type Findings, type Page, pageAfter } from './findings';
import { toLife } from './life';
import { naturalName, samePerson } from '#models/text/same-person';
import { toWork, type Work } from './work';

const COVER = /^https:\/\/www\.gutenberg\.org\/[\w./-]+$/;
/** Project Gutenberg splits long works, and lists each part as a book. */
const PART =
  /(?:[,.:;]\s|\s[—–-]\s|\s\()(?:(?:vol(?:ume|\.)?|v\.|part|tome|tomo|band)\s(?:\d+|[ivx]+)\b.*|complete$)/iu;

const year = loose(v.pipe(v.number(), v.integer()));
const bookSchema = v.object({
  id: v.number(),
  title: v.string(),
  authors: v.array(v.object({ name: v.string(), birth_year: year, death_year: year })),
  languages: v.array(v.string()),
  media_type: loose(v.string()),
  formats: loose(v.object({ 'image/jpeg': loose(v.pipe(v.string(), v.regex(COVER))) })),
});
const replySchema = v.object({ next: loose(v.string()), results: records(bookSchema) });
type GutendexBook = v.InferOutput<typeof bookSchema>;

/**
 * The searches to try, in order. Gutendex folds no accents, so where the reader's spelling finds
 * nobody, one of its words may: "zola" for Emile Zola, "emily" for Emily Bronte.
 */
export function gutendexUrls({ name, language }: AuthorQuery): string[] {
  const all = naturalName(name).toLowerCase().split(' ');
  const [first, last] = [all.find((word) => !/^\p{L}(?:\.|$)/u.test(word)), all.at(-1)];
  const words = [...new Set([first ?? last, last])];
  return [...new Set([words.join(' '), ...words.toReversed()])].map(
    (search = '') =>
      `https://gutendex.com/books/?${new URLSearchParams({ search, languages: language })}`,
  );
}

function readWork(book: GutendexBook, name: string, language: string, page: Page): Work | null {
  if ((book.media_type ?? 'Text') !== 'Text' || !book.languages.includes(language)) return null;
  const [title = '', ...subtitle] = book.title.replace(PART, '').split(/\s*:\s+(?:\$b )?|[\r\n]+/);
  const cardUrl = book.formats?.['image/jpeg'];
  return toWork({
    id: `gutenberg:${book.id}`,
    title,
    subtitle: subtitle.join(': '),
    authors: [name, ...book.authors.map((author) => author.name)].map(naturalName),
    language,
    titles: [],
    cover: cardUrl ? { cardUrl, fullUrl: null } : null,
    arrivedAt: page.arrivedAt,
  });
}

/** Throws if the reply is not of the shape that Gutendex documents. */
export function addGutendexPage(known: Findings, page: Page, query: AuthorQuery): Findings {
  const { next, results } = v.parse(replySchema, page.reply);
  const people = new Map(known.people.map((person) => [person.id, person]));
  for (const book of results) {
    for (const { name, birth_year: born, death_year: died } of book.authors) {
      const work = samePerson(name, query.name) && readWork(book, name, query.language, page);
      if (!work) continue;
      // People have no ids here, and only their years tell namesakes apart.
      const id = [name, born, died].join();
      const works = [...(people.get(id)?.works ?? []), work];
      people.set(id, { id, name, ...toLife(born, died), works });
    }
  }
  const hasMore = next !== null && people.size > 0;
  return { ...known, people: [...people.values()], nextUrl: hasMore ? pageAfter(page.url) : null };
}
