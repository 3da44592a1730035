import { liveQuery } from 'dexie';
import { catchError, from, map, type Observable, of } from 'rxjs';
import { appliesTo, type AuthorQuery, type Findings } from '#models/authors/findings';
import { personKey } from '#models/text/same-person';
import { deviceDb } from '#services/storage/device/device-db';

const FRESH_MS = 7 * 24 * 60 * 60 * 1000;
/** One row for each source, author and language. The oldest go first. */
const MAX_ROWS = 400;

export interface Answer {
  findings: Findings;
  fetchedAt: number;
}

export function isFresh({ fetchedAt }: Answer): boolean {
  // An answer from the future was stored under a wrong clock.
  const age = Date.now() - fetchedAt;
  return age >= 0 && age < FRESH_MS;
}

function authorKey({ name, language }: AuthorQuery): string {
  return `${personKey(name)}/${language}`;
}

/** Tells whether any source's answer about an author is kept. Null if the cache is empty. */
export async function cachedAuthorTest(): Promise<((query: AuthorQuery) => boolean) | null> {
  const keys = await deviceDb.cache
    .toCollection()
    .primaryKeys()
    .catch(() => []);
  const authors = new Set(keys.map((key) => key.slice(key.indexOf('/') + 1)));
  return authors.size === 0 ? null : (query) => authors.has(authorKey(query));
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
