import { readFileSync } from 'node:fs';
import { posix } from 'node:path';
import { contentOf } from './records';
import { withWholeBooks } from './storage';

/** What a release stored: its `database` or `safety-copy`. */
export const frozen = (what, version) =>
  JSON.parse(readFileSync(`e2e/fixtures/${what}-version-${version}.json`, 'utf8'));

/** Puts the databases back with plain IndexedDB, and none of the app's code. */
export async function thawDatabases(page, databases) {
  if (!page.url?.().endsWith('/icon.svg')) await page.goto('/icon.svg');
  await page.evaluate(async (json) => {
    const bytes = (base64) => Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
    const revive = (_, value) => (value?.base64 ? bytes(value.base64).buffer : value);
    for (const { name, version, stores } of JSON.parse(json, revive)) {
      const opening = indexedDB.open(name, version);
      opening.onupgradeneeded = () => {
        for (const { name, keyPath, autoIncrement, indexes, keys, rows } of stores) {
          const store = opening.result.createObjectStore(name, { keyPath, autoIncrement });
          for (const index of indexes) store.createIndex(index.name, index.keyPath);
          rows.forEach((row, at) => store.add(row, keys?.[at]));
        }
      };
      await new Promise((resolve) => (opening.onsuccess = resolve));
      opening.result.close();
    }
  }, JSON.stringify(databases));
}

export function thawSafetyCopy(phone, files) {
  for (const [path, content] of Object.entries(files)) {
    phone.makeFolder(posix.dirname(path));
    phone.files.set(path, Buffer.from(content, path.endsWith('.jpg') ? 'base64' : 'utf8'));
  }
}

export const tableOf = (databases, name) =>
  databases.flatMap(({ stores }) => stores).find((store) => store.name === name);

/** Badges are left out where the old data has none, since opening it earns some. */
export const wholeContentOf = ({
  badges,
  dismissedWorks = [],
  goals = [],
  keptPairs = [],
  deletions = [],
  ...file
}) => ({
  ...contentOf(file),
  dismissedWorks,
  goals,
  keptPairs,
  deletions: deletions.toSorted((a, b) => a.id.localeCompare(b.id)),
  ...(badges && { badges }),
});

const withoutRevision = (row) =>
  Object.fromEntries(Object.entries(row).filter(([key]) => key !== 'revision'));

/** What a frozen database and its safety copy hold, as an export must show it. */
export function contentOfVersion(version) {
  const stores = frozen('database', version).flatMap((database) => database.stores);
  const tables = withWholeBooks(Object.fromEntries(stores.map((one) => [one.name, one.rows])));
  const rows = (name) => tables[name] ?? [];
  const jpegOf = (id) => rows('images').find((image) => image.id === id).jpeg.base64;
  // Bare days become times, which the test of the old dates follows to the screen.
  const withTimes = (record) =>
    Object.fromEntries(
      Object.entries(record).filter(([, value]) => !/^\d{4}-\d\d-\d\d$/.test(value)),
    );
  return wholeContentOf({
    badges: tables.badges,
    dismissedWorks: rows('dismissedWorks'),
    goals: rows('goals'),
    keptPairs: rows('keptPairs').map(withoutRevision),
    deletions: rows('deletions').map(withoutRevision),
    settings: rows('head')[0].settings,
    books: rows('books').map(withTimes),
    collections: rows('collections'),
    bookCollections: rows('bookCollections'),
    covers: rows('covers').map((cover) => ({ ...cover, jpeg: jpegOf(cover.id) })),
  });
}
