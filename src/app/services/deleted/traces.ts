import { inject, Injectable } from '@angular/core';
import { CacheCleaner } from '#services/backup/cache-cleaner';
import { CatalogLoader } from '#services/catalog/catalog-loader';
import { storedDebts } from '#services/lookup/debts';
import { Database } from '#services/storage/database';

/** What a deleted book may have left outside the library. The safety copy follows by itself. */
@Injectable({ providedIn: 'root' })
export class Traces {
  private readonly database = inject(Database);
  private readonly caches = inject(CacheCleaner);
  private readonly loader = inject(CatalogLoader);

  async wipe(bookIds: readonly string[]): Promise<void> {
    if (bookIds.length === 0) return;
    await this.database.withCatalogCache('rw', (cache) => cache.clear());
    if (this.loader.current) this.loader.current.staleEntries = Infinity;
    await this.caches.clear();
    const ids = new Set(bookIds);
    const debts = await storedDebts.readAll();
    await storedDebts.delete(debts.filter(({ bookId }) => ids.has(bookId)));
  }
}
