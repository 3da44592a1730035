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
  /** By how much their ratings are above a bad one, in sum. Null if none is rated. */
  surplus: number | null;
}

const NEUTRAL_RATING = 3;
const BAD_RATING = 2;
const NOBODY =
  /^(?:an[oó]nym\w*|anónimo|various|unknown|unbekannt|collectif|varios(?: autores)?)$/i;

function liking({ owned, status, rating }: CatalogEntry): number {
  const stars = (rating ?? NEUTRAL_RATING) - NEUTRAL_RATING;
  return (owned ? 1 : 0.5) + Number(status === 'read') + 2 * stars;
}

const isRatedBadly = ({ surplus }: Group): boolean => surplus !== null && surplus <= 0;

/** Authors are many and their scores few, so only the scores are sorted. */
function* bestFirst(groups: Group[]): Generator<Group> {
  const byScore = new Map<number, Group[]>();
  for (const group of groups) addToGroup(byScore, group.score, group);
  for (const [, equals] of [...byScore].sort(([a], [b]) => b - a)) yield* equals;
}

/** Ranks the first authors of some books. The work can be begun ahead of need, a part at a time. */
export class AuthorRanking {
  private readonly byKey = new Map<string, Group>();
  private next = 0;

  constructor(private readonly entries: readonly CatalogEntry[]) {}

  /** False once no book is left. */
  advance(count: number): boolean {
    for (const entry of this.entries.slice(this.next, (this.next += count))) this.add(entry);
    return this.next < this.entries.length;
  }

  /** Best liked first. Lazy, since few are ever needed. */
  *favourites(): Generator<FavouriteAuthor> {
    for (const group of bestFirst(this.groups())) {
      const { books } = group;
      const book = books.reduce((best, other) => (liking(other) > liking(best) ? other : best));
      const [name = ''] = book.authors;
      if (NOBODY.test(name) || isRatedBadly(group)) continue;
      const count = books.filter((entry) => !isOnlyWished(entry)).length;
      const language = byFrequency(books, (entry) => entry.language)[0]?.[0] ?? null;
      yield { key: book.authorKey ?? '', name, language, count, book };
    }
  }

  /** The names that `favourites` leaves out for their ratings. */
  badlyRated(): string[] {
    return this.groups()
      .filter(isRatedBadly)
      .flatMap(({ books }) => books[0]?.authors[0] ?? [])
      .filter((name) => !NOBODY.test(name));
  }

  private groups(): Group[] {
    this.advance(Infinity);
    return [...this.byKey.values()];
  }

  private add(entry: CatalogEntry): void {
    if (entry.authorKey === null) return;
    const group = this.byKey.get(entry.authorKey) ?? { books: [], score: 0, surplus: null };
    if (group.books.push(entry) === 1) this.byKey.set(entry.authorKey, group);
    group.score += liking(entry);
    if (entry.rating !== null) group.surplus = (group.surplus ?? 0) + entry.rating - BAD_RATING;
  }
}

export function booksByAny(
  entries: readonly CatalogEntry[],
  keys: Iterable<string | null>,
): CatalogEntry[] {
  const wanted = new Set(keys);
  return wanted.size === 0 ? [] : entries.filter(({ authorKey }) => wanted.has(authorKey));
}
