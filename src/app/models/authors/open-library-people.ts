import * as v from 'valibot';
import { openLibraryUrl } from '#models/lookup/open-library';
import { loose, records, text, texts } from '#models/lookup/reply-schema';
import { type AuthorQuery, type Findings, NOTHING_FOUND, type Person } from './findings';
import { toLife, yearIn } from './life';
import { naturalName, personKey, samePerson } from './same-person';
import { titlesMayAgree } from './work';

/** It goes into URLs, so nothing but its documented form is accepted. */
const authorKey = v.pipe(v.string(), v.regex(/^OL\d+A$/));

const creditsSchema = v.object({
  docs: v.array(v.object({ key: text, author_key: loose(v.array(authorKey)), author_name: texts })),
});
const authorSchema = v.object({
  key: authorKey,
  name: v.string(),
  alternate_names: texts,
  birth_date: text,
  death_date: text,
  top_work: text,
  work_count: loose(v.number()),
});
const authorsSchema = v.object({ docs: records(authorSchema) });
type Author = v.InferOutput<typeof authorSchema>;

/** One of the people whom Open Library names for the reader's own book. */
interface Credit {
  id: string;
  name: string;
  workId: string | null;
}

export function creditsUrl(isbn: string): string {
  return openLibraryUrl('/search.json', { isbn, limit: '5', fields: 'key,author_key,author_name' });
}

export function readCredits(reply: unknown): Credit[] {
  return v.parse(creditsSchema, reply).docs.flatMap(({ key, author_key, author_name }) => {
    const names = author_name ?? [];
    return (author_key ?? []).map((id, at) => ({ id, name: names[at] ?? '', workId: key }));
  });
}

function creditFor(name: string, credits: Credit[]): Credit | undefined {
  return credits.find((credit) => samePerson(credit.name, name));
}

/** In Open Library's own spelling where that is known, since it matches whole words. */
export function peopleUrl({ name }: AuthorQuery, credits: Credit[]): string {
  const q = creditFor(name, credits)?.name ?? naturalName(name);
  return openLibraryUrl('/search/authors.json', { q });
}

function toPerson({ key, name, birth_date, death_date }: Author): Person {
  return { id: key, name, ...toLife(yearIn(birth_date), yearIn(death_date)), works: [] };
}

/** Other spellings ("Lew Tolstoi") are listed carelessly, so they count only if no name fits. */
function namedLike(name: string, authors: Author[]): Author[] {
  const named = authors.filter((author) => samePerson(author.name, name));
  if (named.length > 0) return named;
  return authors
    .filter((author) => author.alternate_names?.some((it) => personKey(it) === personKey(name)))
    .map((author) => ({ ...author, name }));
}

/** The author of the reader's book if its ISBN or title shows who, else all of that name. */
export function readPeople(reply: unknown, query: AuthorQuery, credits: Credit[]): Findings {
  const { title } = query.book;
  const authors = v.parse(authorsSchema, reply).docs;
  const named = namedLike(query.name, authors).filter(({ work_count }) => work_count !== 0);
  const credit =
    creditFor(query.name, credits) ?? credits.find(({ id }) => named.some(({ key }) => key === id));
  const [author] = credit
    ? [...authors.filter(({ key }) => key === credit.id), { key: credit.id, name: credit.name }]
    : named
        .filter(({ top_work }) => top_work && titlesMayAgree(top_work, title))
        .sort((a, b) => (b.work_count ?? 0) - (a.work_count ?? 0));
  if (!author) return { ...NOTHING_FOUND, people: named.map(toPerson) };
  const hasNamesakes = named.some(({ key }) => key !== author.key);
  return {
    people: [toPerson(v.parse(authorSchema, author))],
    match: { title, workId: credit?.workId ?? null, hasNamesakes },
    nextUrl: null,
  };
}
