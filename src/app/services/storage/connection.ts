import Dexie, { type DexieOptions } from 'dexie';

const running = new Set<IDBTransaction>();

// WebKit freezes a page that is left with its transactions open, and they then block the next visit.
addEventListener('pagehide', () => {
  for (const transaction of running) {
    try {
      transaction.abort();
    } catch {
      // It is already committing.
    }
  }
});

function tracked(transaction: IDBTransaction): IDBTransaction {
  running.add(transaction);
  for (const end of ['complete', 'abort']) {
    transaction.addEventListener(end, () => running.delete(transaction));
  }
  return transaction;
}

export function newConnection(name: string, options?: DexieOptions): Dexie {
  const db = new Dexie(name, {
    cache: 'disabled',
    chromeTransactionDurability: 'strict',
    ...options,
  });
  return db.use({
    stack: 'dbcore',
    create: (core) => ({
      ...core,
      transaction: (...args) => tracked(core.transaction(...args) as IDBTransaction),
    }),
  });
}
