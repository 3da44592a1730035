import '#testing/node-app';
import { HttpClient, HttpErrorResponse } from '@angular/common/http';
import { Injector, signal, ɵINJECTOR_SCOPE } from '@angular/core';
import { defer, map, NEVER, tap, timer } from 'rxjs';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { OwnEditions } from '#services/authors/own-editions';
import { Books } from '#services/book/books';
import { Catalog } from '#services/catalog/catalog';
import { ImageResizer } from '#services/covers/image-resizer';
import { LOOKUPS_AT_ONCE, ScanLookups } from '#services/scanner/scan-lookups';
import { ScanRows } from '#services/scanner/scan-rows';
import { Language } from '#services/settings/language';
import { Debts } from './debts';
import { LateArrivals } from './late-arrivals';
import { MissingCovers } from './missing-covers';
import { Remote } from './remote';

const ISBNS = Array.from({ length: 8 }, (_, at) => `978000000000${at}`);
const NO_MATCH = { docs: [], message: { items: [] } };
const refusal = (status) => () =>
  timer(10).pipe(
    map(() => {
      throw new HttpErrorResponse({ status });
    }),
  );

/** The real services, between a network that answers with `reply` and books that lack a cover. */
function start(reply) {
  const asked = [];
  const get = (url) => defer(() => (asked.push(url), reply(url)));
  const entries = signal(ISBNS.map((isbn13) => ({ isbn13 })));
  const fakes = [
    [ɵINJECTOR_SCOPE, 'root'],
    [HttpClient, { get }],
    [Catalog, { entries, unsorted: entries }],
    [Books, { find: async () => ({ covers: [] }), withIsbn: async () => [{}] }],
    [Language, { current: () => 'en' }],
    [OwnEditions, {}],
    [ImageResizer, {}],
  ];
  const providers = fakes.map(([provide, useValue]) => ({ provide, useValue }));
  const injector = Injector.create({ providers });
  const askedAt = (host) => asked.filter((url) => new URL(url).host === host);
  return { get: (service) => injector.get(service), askedAt };
}

/** The database works in real time, between the steps of the clock. */
async function pass(seconds) {
  for (let step = 0; step < seconds * 10; step++) {
    await vi.advanceTimersByTimeAsync(100);
    await new Promise(setImmediate);
  }
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  vi.stubGlobal('navigator', { onLine: true });
  vi.stubGlobal('window', new EventTarget());
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

function scanAll(app) {
  const rows = app.get(ScanRows).add(ISBNS.map((isbn13) => ({ isbn13, copies: [] })));
  app.get(ScanLookups).start(rows);
}

it('waits for each reply of Crossref, however many books are scanned', async () => {
  const inFlight = { now: 0, most: 0 };
  const slowly = timer(3000).pipe(map(() => NO_MATCH));
  const app = start((url) => {
    if (!url.includes('crossref')) return slowly;
    inFlight.most = Math.max(inFlight.most, ++inFlight.now);
    return slowly.pipe(tap(() => inFlight.now--));
  });
  scanAll(app);
  await pass(30);
  expect(app.askedAt('api.crossref.org')).toHaveLength(ISBNS.length);
  expect(inFlight.most).toBe(1);
});

it('goes on when a request to Crossref is given up, or has had its 10 s', async () => {
  const app = start(() => NEVER);
  const ask = (name) =>
    app
      .get(Remote)
      .json(`https://api.crossref.org/${name}`, 'background')
      .subscribe({ error: vi.fn() });
  const [first] = ['a', 'b', 'c'].map(ask);
  await pass(2);
  first.unsubscribe();
  await pass(9);
  expect(app.askedAt('api.crossref.org')).toHaveLength(2);
  await pass(2);
  expect(app.askedAt('api.crossref.org')).toHaveLength(3);
});

it('rests for 30 s after a 429, and then looks up the other scans', async () => {
  const app = start(refusal(429));
  scanAll(app);
  await pass(29);
  expect(app.askedAt('openlibrary.org')).toHaveLength(LOOKUPS_AT_ONCE);
  await pass(10);
  expect(app.askedAt('openlibrary.org')).toHaveLength(ISBNS.length);
});

it.each([
  [429, 1],
  [503, 3],
])('ends the run for missing covers at status %i after %i', async (status, count) => {
  const app = start(refusal(status));
  const covers = app.get(MissingCovers);
  await vi.waitUntil(covers.wanted);
  void covers.start();
  await pass(20);
  expect(app.askedAt('openlibrary.org')).toHaveLength(count);
});

it('stops asking for owed covers after three failures, and tries the others next', async () => {
  const app = start(refusal(503));
  const late = app.get(LateArrivals);
  const cover = (id) => ({
    fullUrl: `https://large.test/${id}`,
    cardUrl: `https://card.test/${id}`,
  });
  const drafts = [...'abcde'].map((id) => [id, { links: { cover: cover(id), detailsUrl: null } }]);
  await late.completeAll(new Map(drafts));
  await pass(20);
  const asked = () => app.askedAt('large.test').map((url) => url.at(-1));
  expect(asked()).toEqual([...'abc']);
  expect([late.isStalled(), app.get(Debts).all().length]).toEqual([true, 5]);
  void late.retry();
  await pass(20);
  expect(asked()).toEqual([...'abcdea']);
});
