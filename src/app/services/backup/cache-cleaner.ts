import { Injectable } from '@angular/core';
import { deleteExports } from './export-target';
import { deviceDb } from '#services/storage/device/device-db';
import { deleteUnusedLibraries } from '#services/storage/registry';

@Injectable({ providedIn: 'root' })
export class CacheCleaner {
  /** Deletes what sources said, and what imports and exports left. It cannot reach a book or a cover. */
  async clear(): Promise<void> {
    await deviceDb.cache.clear();
    await deleteUnusedLibraries();
    await deleteExports(() => false);
  }
}
