import type { SeriesPlace } from '#models/book/book';
import { memoized } from '#models/text/memoized';
import { samePerson, surnameOf } from '#models/text/same-person';
import { sortedByText } from '#models/text/sorted-by-text';
import { seriesKey } from './series-name';
import { numberOrder } from './series-number';

/** A catalog entry is one. */
export interface SeriesBook {
  id: string;
  authors: readonly string[];
  series: readonly SeriesPlace[];
}

export interface Member<B> {
  book: B;
  place: SeriesPlace;
}

export interface Series<B> {
  /** The `seriesKey` of its name. Another author's series may have the same. */
  key: string;
  /** The commonest spelling. */
  name: string;
  /** In no order, and never empty. */
  members: Member<B>[];
}

/** So many unrelated authors under one name, with no number twice, are writing one series. */
const SHARED_FROM = 3;
const surnameKey = memoized(surnameOf);

function commonest(texts: readonly string[]): string {
  const counts = new Map<string, number>();
  let best = texts[0] ?? '';
  if (texts.every((text) => text === best)) return best;
  for (const text of texts) counts.set(text, (counts.get(text) ?? 0) + 1);
  for (const [text, count] of counts) {
    const lead = count - (counts.get(best) as number);
    if (lead > 0 || (lead === 0 && text < best)) best = text;
  }
  return best;
}

function append<K, V>(lists: Map<K, V[]>, key: K, value: V): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Books that share an author belong together, also by way of a third book. */
function byAuthors<B extends SeriesBook>(members: Member<B>[]): Member<B>[][] {
  const leaders = new Map<string, string>();
  const leaderOf = (author: string): string => {
    let leader = author;
    while (leaders.has(leader)) leader = leaders.get(leader) as string;
    return leader;
  };
  const join = (a: string, b: string): void => {
    if (leaderOf(a) !== leaderOf(b)) leaders.set(leaderOf(b), leaderOf(a));
  };
  const bySurname = new Map<string, string[]>();
  for (const author of new Set(members.flatMap(({ book }) => book.authors))) {
    const namesakes = bySurname.get(surnameKey(author)) ?? [];
    for (const other of namesakes) if (samePerson(other, author)) join(other, author);
    append(bySurname, surnameKey(author), author);
  }
  for (const { book } of members) {
    for (const author of book.authors) join(book.authors[0] as string, author);
  }
  // A book without an author goes with the one who wrote most.
  const usual = commonest(members.flatMap(({ book }) => book.authors[0] ?? []));
  const groups = new Map<string, Member<B>[]>();
  for (const member of members) append(groups, leaderOf(member.book.authors[0] ?? usual), member);
  return [...groups.values()];
}

function shareNumber<B>(groups: Member<B>[][]): boolean {
  const numbers = groups.flatMap((members) => [
    ...new Set(members.flatMap(({ place }) => (place.number ? numberOrder(place.number) : []))),
  ]);
  return new Set(numbers).size < numbers.length;
}

function setApart<B extends SeriesBook>(members: Member<B>[]): Member<B>[][] {
  const author = members[0]?.book.authors[0];
  if (members.every(({ book }) => book.authors[0] === author)) return [members];
  const groups = byAuthors(members);
  return groups.length >= SHARED_FROM && !shareNumber(groups) ? [members] : groups;
}

/** The books under each `seriesKey`. A book that names a series twice counts once. */
export function membersByKey<B extends SeriesBook>(books: readonly B[]): Map<string, Member<B>[]> {
  const byKey = new Map<string, Member<B>[]>();
  const byName = memoized((name) => {
    const members = byKey.get(seriesKey(name)) ?? [];
    byKey.set(seriesKey(name), members);
    return members;
  });
  for (const book of books) {
    for (const place of book.series) {
      const members = byName(place.name);
      if (members.at(-1)?.book !== book) members.push({ book, place });
    }
  }
  return byKey;
}

/** The series of one name: one, unless unrelated authors use it. They come by author. */
export function seriesUnder<B extends SeriesBook>(key: string, all: Member<B>[]): Series<B>[] {
  if (all.length === 0) return [];
  const found = setApart(all).map((members) => ({
    key,
    name: commonest(members.map(({ place }) => place.name)),
    members,
  }));
  return found.length > 1 ? sortedByText(found, mainAuthor) : found;
}

export function groupSeries<B extends SeriesBook>(books: readonly B[]): Series<B>[] {
  return [...membersByKey(books)].flatMap(([key, members]) => seriesUnder(key, members));
}

/** Whoever wrote most of it. Empty if no book names an author. */
export function mainAuthor<B extends SeriesBook>({ members }: Series<B>): string {
  return commonest(members.flatMap(({ book }) => book.authors[0] ?? []));
}

/** Of the series of one name, the one that a book by these authors would be part of. */
export function seriesBy<B extends SeriesBook>(
  authors: readonly string[],
  namesakes: readonly Series<B>[],
): Series<B> | undefined {
  const isOneOfThem = memoized((name) => authors.some((author) => samePerson(author, name)));
  return (
    namesakes.find(({ members }) => members.some(({ book }) => book.authors.some(isOneOfThem))) ??
    namesakes.find(({ members }) => byAuthors(members).length >= SHARED_FROM)
  );
}

/** The way to a series' page, which no name may be part of. */
export function seriesPath<B extends SeriesBook>({ book, place }: Member<B>): string {
  return `/books/${book.id}/series/${book.series.indexOf(place)}`;
}
