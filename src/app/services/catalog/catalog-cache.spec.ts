import { expect, it } from 'vitest';
import { appWith } from '#testing/node-app';
import { manyBooks } from '#testing/records';
import { CatalogCache } from './catalog-cache';

it('lets a snapshot that rests give way to a newer one, and reads that one whole', async () => {
  const app = await appWith({ books: manyBooks(1) });
  const [entry] = await app.catalog();
  const cache = app.injector.get(CatalogCache);
  const snapshot = (revision, length) => ({
    libraryId: 'library',
    revision,
    unreadable: 0,
    entries: Array.from({ length }, (_, at) => ({ ...entry, id: String(at) })),
  });
  const newer = snapshot(2, 2500);
  await Promise.all([cache.writeSnapshot(snapshot(1, 9000), 3), cache.writeSnapshot(newer)]);
  expect(await cache.readSnapshot()).toMatchObject(newer);
});
