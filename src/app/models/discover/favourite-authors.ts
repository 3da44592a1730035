import { isOnlyWished } from '#models/book/book';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { byFrequency } from '#models/catalog/shelves';
import { addToGroup } from '#models/storage/groups';

export interface FavouriteAuthor {
  /** Equal for all the books that are counted as theirs. */
  key: string;
  name: string;
  /** The language of most of their books, if any has one. */
  language: string | null;
  /** How many of their books the reader has. One that is only wished for does not count. */
  count: number;
  /** Their best liked book, which tells them from a namesake. */
  book: CatalogEntry;
}

interface Group {
  books: CatalogEntry[];
  score: number;
}

const NEUTRAL_RATING = 3;
const BAD_RATING = 2;
const NOBODY =
  /^(?:an[oó]nym\w*|anónimo|various|unknown|unbekannt|collectif|varios(?: autores)?)$/i;

function liking({ owned, status, rating }: CatalogEntry): number {
  const stars = (rating ?? NEUTRAL_RATING) - NEUTRAL_RATING;
  return (owned ? 1 : 0.5) + Number(status === 'read') + 2 * stars;
}

function isRatedBadly(books: CatalogEntry[]): boolean {
  const ratings = books.flatMap(({ rating }) => rating ?? []);
  return ratings.length > 0 && ratings.reduce((a, b) => a + b) <= BAD_RATING * ratings.length;
}

/** Authors are many and their scores few, so only the scores are sorted. */
function* bestFirst(groups: Iterable<Group>): Generator<CatalogEntry[]> {
  const byScore = new Map<number, CatalogEntry[][]>();
  for (const { books, score } of groups) addToGroup(byScore, score, books);
  for (const [, equals] of [...byScore].sort(([a], [b]) => b - a)) yield* equals;
}

/** The first authors of the library's books, best liked first. Lazy, since few are ever needed. */
export function* favouriteAuthors(entries: readonly CatalogEntry[]): Generator<FavouriteAuthor> {
  const groups = new Map<string, Group>();
  for (const entry of entries) {
    if (entry.authorKey === null) continue;
    const group = groups.get(entry.authorKey) ?? { books: [], score: 0 };
    if (group.books.push(entry) === 1) groups.set(entry.authorKey, group);
    group.score += liking(entry);
  }
  for (const books of bestFirst(groups.values())) {
    const book = books.reduce((best, other) => (liking(other) > liking(best) ? other : best));
    const [name = ''] = book.authors;
    if (NOBODY.test(name) || isRatedBadly(books)) continue;
    const count = books.filter((entry) => !isOnlyWished(entry)).length;
    const language = byFrequency(books, (entry) => entry.language)[0]?.[0] ?? null;
    yield { key: book.authorKey ?? '', name, language, count, book };
  }
}

export function booksByAny(
  entries: readonly CatalogEntry[],
  keys: Iterable<string | null>,
): CatalogEntry[] {
  const wanted = new Set(keys);
  return wanted.size === 0 ? [] : entries.filter(({ authorKey }) => wanted.has(authorKey));
}

/** The names that `favouriteAuthors` leaves out for their ratings. */
export function badlyRatedAuthors(entries: readonly CatalogEntry[]): string[] {
  const rated = entries.filter(({ rating, authorKey }) => rating !== null && authorKey !== null);
  const disliked = rated.filter(({ rating }) => (rating ?? Infinity) <= BAD_RATING);
  const groups = new Map<string | null, CatalogEntry[]>();
  for (const entry of booksByAny(
    rated,
    disliked.map(({ authorKey }) => authorKey),
  ))
    addToGroup(groups, entry.authorKey, entry);
  return [...groups.values()]
    .filter(isRatedBadly)
    .flatMap(([book]) => book?.authors[0] ?? [])
    .filter((name) => !NOBODY.test(name));
}
