/** Leaves the app, and deletes its databases as a system that is short of space does. */
export async function evict(page) {
  await page.goto('/icon.svg');
  await deleteDatabases(page);
}

export function deleteDatabases(page) {
  return page.evaluate(async () => {
    for (const { name } of await indexedDB.databases()) {
      await new Promise((resolve) => (indexedDB.deleteDatabase(name).onsuccess = resolve));
    }
  });
}

/** Does to the library what a later release might. Gives its name and new version. */
export function changeSchema(page, { drop }) {
  return page.evaluate(async (table) => {
    const databases = await indexedDB.databases();
    const { name, version } = databases.find((db) => db.name.startsWith('personal-book-library-'));
    const opening = indexedDB.open(name, version + 10);
    opening.onupgradeneeded = () => opening.result.deleteObjectStore(table);
    await new Promise((resolve) => (opening.onsuccess = resolve));
    opening.result.close();
    return { name, version: version + 10 };
  }, drop);
}

export async function countLibraries(page) {
  const databases = await page.evaluate(() => indexedDB.databases());
  return databases.filter(({ name }) => name.startsWith('personal-book-library-')).length;
}

/** From version 5 on, a book's standing and its links are stored apart from its row. */
export function withWholeBooks(rows) {
  if (!rows.standings) return rows;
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
  const stored = await page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const rows = {};
    for (const { name } of await indexedDB.databases()) {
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
  });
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
