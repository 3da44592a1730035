/** Leaves the app, and deletes its databases as a system that is short of space does. */
export async function evict(page) {
  await page.goto('/icon.svg');
  await deleteDatabases(page);
}

export function deleteDatabases(page, prefix = '') {
  return page.evaluate(async (start) => {
    for (const { name } of await indexedDB.databases()) {
      if (!name.startsWith(start)) continue;
      await new Promise((resolve) => (indexedDB.deleteDatabase(name).onsuccess = resolve));
    }
  }, prefix);
}

/** The names of the databases, but for replaced libraries that wait in Recently deleted. */
function databasesInUse(page) {
  return page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const names = (await indexedDB.databases()).map(({ name }) => name);
    if (!names.includes('personal-book-library')) return names;
    const registry = await result(indexedDB.open('personal-book-library'));
    const listed = await result(
      registry.transaction('libraries').objectStore('libraries').getAll(),
    );
    registry.close();
    return names.filter((name) => !listed.some(({ id, keptAt }) => keptAt && name.endsWith(id)));
  });
}

const isLibrary = (name) => name.startsWith('personal-book-library-');
const libraryName = async (page) => (await databasesInUse(page)).find(isLibrary);

/** Does to the library what a later release might. Gives its name and new version. */
export function changeSchema(page, { drop }) {
  return page.evaluate(async (table) => {
    const databases = await indexedDB.databases();
    const { name, version } = databases.find((db) => db.name.startsWith('personal-book-library-'));
    const opening = indexedDB.open(name, version + 10);
    opening.onupgradeneeded = () => {
      opening.result.deleteObjectStore(table);
      const head = opening.transaction.objectStore('head');
      head.get(0).onsuccess = ({ target: { result } }) =>
        head.put({ ...result, formatVersion: result.formatVersion + 1 }, 0);
    };
    await new Promise((resolve) => (opening.onsuccess = resolve));
    opening.result.close();
    return { name, version: version + 10 };
  }, drop);
}

/** Replaces a row of the library, or deletes it if there is no value, behind the app's back. */
export async function damageRow(page, table, key, value) {
  return page.evaluate(
    async ({ library, table, key, value }) => {
      const opening = indexedDB.open(library);
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const writing = opening.result.transaction(table, 'readwrite');
      const store = writing.objectStore(table);
      const keyFields = [store.keyPath].flat().map((name, at) => [name, [key].flat()[at]]);
      if (value === undefined) store.delete(key);
      else if (store.keyPath) store.put({ ...value, ...Object.fromEntries(keyFields) });
      else store.put(value, key);
      await new Promise((resolve) => (writing.oncomplete = resolve));
      opening.result.close();
    },
    { library: await libraryName(page), table, key, value },
  );
}

/** The keys in each of the library's tables. */
export async function storedKeys(page) {
  return page.evaluate(
    async (library) => {
      const result = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const db = await result(indexedDB.open(library));
      const keys = {};
      for (const table of db.objectStoreNames) {
        keys[table] = await result(db.transaction(table).objectStore(table).getAllKeys());
      }
      db.close();
      return keys;
    },
    await libraryName(page),
  );
}

export async function countLibraries(page) {
  return (await databasesInUse(page)).filter(isLibrary).length;
}

const without = (row, ...names) =>
  Object.fromEntries(Object.entries(row).filter(([name]) => !names.includes(name)));

/** The rows of any version, with the books and their links as a backup has them, but for stamps. */
export function withWholeBooks(rows) {
  if (rows.standings) return withStandings(rows);
  if (!rows.deletions) return rows;
  const bookCollections = rows.books.flatMap(({ id: bookId, collectionIds }) =>
    rows.collections
      .filter(({ id }) => collectionIds?.includes(id))
      .map(({ id }) => ({ bookId, collectionId: id })),
  );
  const plain = ['books', 'collections', 'covers', 'dismissedWorks'].map((kind) => [
    kind,
    rows[kind]?.map((row) => without(row, 'collectionIds', 'revision', 'edits')),
  ]);
  return { ...rows, ...Object.fromEntries(plain), bookCollections };
}

/** Version 5 stored a book's standing and its links apart from its row. */
function withStandings(rows) {
  const standings = new Map(
    rows.standings.flatMap(({ lines }) => JSON.parse(`[${lines}]`)).map((one) => [one[0], one]),
  );
  const books = rows.books.map(({ json, ...row }) => {
    const [, , updatedAt, shelfLocation, owned, wishlist, readingStatus] = standings.get(row.id);
    return {
      ...row,
      ...JSON.parse(json),
      updatedAt,
      shelfLocation,
      owned,
      wishlist,
      readingStatus,
    };
  });
  const bookCollections = books.flatMap(({ id: bookId }) =>
    rows.collections
      .filter(({ id }) => standings.get(bookId).at(-1).includes(id))
      .map(({ id }) => ({ bookId, collectionId: id })),
  );
  return { ...rows, books, bookCollections };
}

/** The rows of every table, by the table's name. */
export async function storedRows(page) {
  const stored = await page.evaluate(
    async (inUse) => {
      const result = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const rows = {};
      for (const { name } of await indexedDB.databases()) {
        if (!inUse.includes(name)) continue;
        const db = await result(indexedDB.open(name));
        // One transaction, so that the tables agree with each other.
        const tables = [...db.objectStoreNames];
        const reading = db.transaction(tables);
        const contents = tables.map((table) => result(reading.objectStore(table).getAll()));
        for (const [index, content] of (await Promise.all(contents)).entries()) {
          rows[tables[index]] = [...(rows[tables[index]] ?? []), ...content];
        }
        db.close();
      }
      return JSON.parse(JSON.stringify(rows));
    },
    await databasesInUse(page),
  );
  return withWholeBooks(stored);
}

/** Makes the writes to a table fail or hang, once `after` of them have passed. */
function interceptWrites(page, fault, table, after = 0, { fromStart = false } = {}) {
  return page[fromStart ? 'addInitScript' : 'evaluate'](
    ({ table, after, fault }) => {
      for (const method of ['add', 'put']) {
        const write = IDBObjectStore.prototype[method];
        IDBObjectStore.prototype[method] = function (...args) {
          if (this.name !== table || after-- > 0 || window.isMended) return write.apply(this, args);
          if (fault === 'full') throw new DOMException('No room', 'QuotaExceededError');
          console.log('stalled');
          // A chain of reads keeps the transaction open until the page is closed.
          const stall = () => (this.count().onsuccess = stall);
          stall();
          this.transaction.commit = () => undefined;
          return write.apply(this, args);
        };
      }
    },
    { table, after, fault },
  );
}

export const fillStorage = (page, ...where) => interceptWrites(page, 'full', ...where);
export const stallWrite = (page, ...where) => interceptWrites(page, 'stall', ...where);
export const freeStorage = (page) => page.evaluate(() => (window.isMended = true));
