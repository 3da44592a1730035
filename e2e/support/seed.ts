import { newlyEarned } from '#models/achievements/badges';
import { EMPTY_TALLY, tallyAfter } from '#models/achievements/tally';
import { bookSchema } from '#models/book/book-schema';
import { checked } from '#models/book/field-rules';
import { mainCoverOf } from '#models/covers/cover';
import { DATABASE_VERSION, newLibraryInfo } from '#models/storage/library-info';
import { frozen, thawDatabases } from './frozen';
import { backup } from './records';
import { deleteDatabases } from './storage';

function rowsOf(id, file) {
  const linksOf = Map.groupBy(file.bookCollections, ({ bookId }) => bookId);
  const coversOf = Map.groupBy(file.covers, ({ bookId }) => bookId);
  const books = file.books.map((book) => ({
    ...checked(bookSchema, book),
    mainCoverId: mainCoverOf(book.mainCoverId, coversOf.get(book.id)?.map((one) => one.id) ?? []),
    collectionIds: linksOf.get(book.id)?.map(({ collectionId }) => collectionId) ?? [],
    revision: 0,
  }));
  const images = file.covers.map((cover) => ({ id: cover.id, jpeg: { base64: cover.jpeg } }));
  const tally = tallyAfter(EMPTY_TALLY, books);
  const counts = { ...tally, collections: file.collections.length };
  const { badges = [] } = file;
  return {
    ...file,
    libraries: [{ id, active: true }],
    head: [{ ...newLibraryInfo(id), settings: file.settings }],
    tally: [tally],
    books,
    covers: file.covers.map((cover) => ({ ...cover, jpeg: undefined })),
    images,
    thumbnails: images,
    badges: [...badges, ...newlyEarned(counts, badges, new Date().toISOString())],
  };
}

/** Leaves the app, and puts the parts of a backup straight into a new database. */
export async function seedLibrary(page, parts) {
  const id = crypto.randomUUID();
  const rows = rowsOf(id, backup(parts));
  const databases = frozen('database', DATABASE_VERSION).map(({ name, version, stores }) => ({
    name: name.replace(/(?<=library-).*/, id),
    version,
    stores: stores.map((store) => ({ ...store, rows: rows[store.name] ?? [] })),
  }));
  await page.goto('/icon.svg');
  await deleteDatabases(page, 'personal-book-library');
  await thawDatabases(page, databases);
}
