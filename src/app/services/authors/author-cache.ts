import { liveQuery } from 'dexie';
import { catchError, from, map, type Observable, of } from 'rxjs';
import { appliesTo, type AuthorQuery, type Findings } from '#models/authors/findings';
import { personKey } from '#models/authors/same-person';
import { deviceDb } from '#services/storage/device-db';

const FRESH_MS = 7 * 24 * 60 * 60 * 1000;
/** One row for each source, author and language. The oldest go first. */
const MAX_ROWS = 400;

export interface Answer {
  findings: Findings;
  fetchedAt: number;
}

function isRecent(fetchedAt = -Infinity): boolean {
  // An answer from the future was stored under a wrong clock.
  const age = Date.now() - fetchedAt;
  return age >= 0 && age < FRESH_MS;
}

export function isFresh(answer: Answer | null): answer is Answer {
  return isRecent(answer?.fetchedAt);
}

function authorKey({ name, language }: AuthorQuery): string {
  return `${personKey(name)}/${language}`;
}

/** Whether any source's answer about an author is fresh. Undefined if there is none at all. */
type FreshnessTest = (query: AuthorQuery) => boolean | undefined;

/** Null if the cache is empty. */
export async function cachedAuthorTest(): Promise<FreshnessTest | null> {
  const freshness = new Map<string, boolean>();
  await deviceDb.cache
    .orderBy('fetchedAt')
    .eachKey((fetchedAt, { primaryKey }) => {
      freshness.set(primaryKey.slice(primaryKey.indexOf('/') + 1), isRecent(fetchedAt as number));
    })
    .catch(console.warn);
  return freshness.size === 0 ? null : (query) => freshness.get(authorKey(query));
}

/** One source's answer about one author. A cache that fails counts as empty. */
export class CachedAnswer {
  private readonly key: string;

  constructor(
    source: string,
    private readonly query: AuthorQuery,
  ) {
    this.key = `${source}/${authorKey(query)}`;
  }

  /** Emits again when another screen writes or clears it. */
  watch(): Observable<Answer | null> {
    return from(liveQuery(() => deviceDb.cache.get(this.key))).pipe(
      map((row) => row && { findings: row.payload as Findings, fetchedAt: row.fetchedAt }),
      map((answer) => (answer && appliesTo(answer.findings, this.query) ? answer : null)),
      catchError(() => of(null)),
    );
  }

  async write({ findings, fetchedAt }: Answer): Promise<void> {
    const { cache } = deviceDb;
    await deviceDb
      .transaction('rw', cache, async () => {
        await cache.put({ key: this.key, fetchedAt, payload: findings });
        const newestFirst = await cache.orderBy('fetchedAt').reverse().primaryKeys();
        await cache.bulkDelete(newestFirst.slice(MAX_ROWS));
      })
      .catch(console.warn);
  }
}
