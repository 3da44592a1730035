import { Injectable } from '@angular/core';
import { deleteOldExports } from '../backup/export-target';
import { deviceDb } from './device-db';
import { deleteUnusedLibraries } from './registry';

@Injectable({ providedIn: 'root' })
export class Cache {
  /** Deletes what sources said, and what imports and exports left. It cannot reach a book or a cover. */
  async clear(): Promise<void> {
    await deviceDb.cache.clear();
    await deleteUnusedLibraries();
    await deleteOldExports();
  }
}
