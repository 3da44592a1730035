import { Injectable } from '@angular/core';
import { deleteOldExports } from '../backup/export-target';
import { deleteUnusedLibraries } from './registry';

@Injectable({ providedIn: 'root' })
export class Cache {
  /** Deletes what imports and exports left behind. It has no way to reach a book or a cover. */
  async clear(): Promise<void> {
    await deleteUnusedLibraries();
    await deleteOldExports();
  }
}
