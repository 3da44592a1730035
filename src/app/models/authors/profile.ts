import { type AuthorQuery, type Findings, hasWritten, type Person } from './findings';
import type { Life } from './life';
import { personKey } from './same-person';
import { identitiesOf, indexOfWorks, withoutDoubles, type Work } from './work';

interface Profile {
  life: Life | null;
  works: Work[];
  /** The works may be those of several people with one name. */
  isAmbiguous: boolean;
}

/** Catalogues disagree a little about early births. */
const BIRTH_TOLERANCE = 3;

/** Null where the years do not tell. */
function yearsAgree(a: Life, b: Life): boolean | null {
  if (a.born === null || b.born === null) return null;
  return Math.abs(a.born - b.born) <= BIRTH_TOLERANCE;
}

function areOne(a: Person, b: Person): boolean {
  const shareAWork = (): boolean => {
    const index = indexOfWorks(a.works);
    return b.works.some((work) => index.find(...identitiesOf(work)));
  };
  return a === b || (yearsAgree(a, b) ?? shareAWork());
}

function beganAfterDeathOf({ works }: Person, { died }: Life): boolean {
  const years = works.flatMap(({ fields }) => fields.publishedYear ?? []);
  return died !== null && years.length > 0 && Math.min(...years) > died;
}

/** For two records that are not known to be one person. */
function areTwo(a: Person, b: Person): boolean {
  return yearsAgree(a, b) === false || beganAfterDeathOf(a, b) || beganAfterDeathOf(b, a);
}

/** The people of one source who can be meant, the likeliest spelling only. */
function candidates({ people }: Findings, { name, book }: AuthorQuery): Person[] {
  const possible = people
    .filter(({ born }) => (born ?? -Infinity) < (book.publishedYear ?? Infinity))
    .filter(({ born, died, works }) => works.length > 0 || (born ?? died) !== null);
  const exact = possible.filter((person) => personKey(person.name) === personKey(name));
  return exact.length > 0 ? exact : possible;
}

function authorOfBook({ people, match }: Findings, { book }: AuthorQuery): Person[] {
  return people.filter((person) => match !== null || hasWritten(person, book.title));
}

function lifeOf(people: Person[]): Life | null {
  const known =
    people.find(({ born, died }) => born !== null && died !== null) ??
    people.find(({ born, died }) => (born ?? died) !== null);
  return known ? { born: known.born, died: known.died } : null;
}

function worksOf(people: Person[], { name }: AuthorQuery): Work[] {
  return withoutDoubles(people.flatMap(({ works }) => works)).map((work) => ({
    ...work,
    // In the reader's own spelling, so that a book made from it joins the others.
    fields: { ...work.fields, authors: [name, ...work.fields.authors.slice(1)] },
  }));
}

function profileAround(author: Person, sources: Findings[], query: AuthorQuery): Profile {
  const certain = sources.flatMap(({ people }) => people).filter((one) => areOne(author, one));
  // Another source's only person of that name is the author, unless something speaks against it.
  const likely = sources
    .filter(({ people }) => !people.some((one) => certain.includes(one)))
    .map((source) => candidates(source, query))
    .flatMap((people) => (people.length === 1 ? people : []))
    .filter((one) => personKey(one.name) === personKey(query.name) && !areTwo(author, one));
  return {
    life: lifeOf([author, ...certain]),
    works: worksOf([...certain, ...likely], query),
    isAmbiguous: false,
  };
}

function profileByName(sources: Findings[], query: AuthorQuery, isFinal: boolean): Profile {
  const bySource = sources.map((source) => candidates(source, query));
  const people = bySource.flat();
  const inOneSource = (a: Person, b: Person): boolean =>
    bySource.some((group) => group.includes(a) && group.includes(b));
  const isAmbiguous = people.some((a) =>
    people.some((b) => !areOne(a, b) && (inOneSource(a, b) || areTwo(a, b))),
  );
  const exact = people.filter(({ name }) => personKey(name) === personKey(query.name));
  return {
    life: isFinal && !isAmbiguous ? lifeOf(exact) : null,
    works: worksOf(people, query),
    isAmbiguous,
  };
}

/**
 * Decides who is meant. Whoever wrote the reader's book is certain. Failing that, a name counts
 * only if one person has it, which is open until every source has had its say (`isFinal`).
 */
export function toProfile(found: Findings[], query: AuthorQuery, isFinal: boolean): Profile {
  const sources = found.toSorted((a, b) => Number(b.match !== null) - Number(a.match !== null));
  const authors = sources.flatMap((source) => authorOfBook(source, query));
  const [author] = authors;
  // Namesakes can share a plain title, such as "Poems".
  const isTied = !sources[0]?.match && authors.some((one) => author && !areOne(author, one));
  return author && !isTied
    ? profileAround(author, sources, query)
    : profileByName(sources, query, isFinal);
}
