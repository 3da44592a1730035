import { readFileSync } from 'node:fs';
import { posix } from 'node:path';

/** What a release stored: its `database` or `safety-copy`. */
export const frozen = (what, version) =>
  JSON.parse(readFileSync(`e2e/fixtures/${what}-version-${version}.json`, 'utf8'));

/** Puts the databases back with plain IndexedDB, and none of the app's code. */
export async function thawDatabases(page, databases) {
  await page.goto('/icon.svg');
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
