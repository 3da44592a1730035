import { inject, Injectable } from '@angular/core';
import { firstValueFrom, timer } from 'rxjs';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import {
  CATALOG_CACHE_VERSION,
  entriesIn,
  type EntryColumns,
  toColumns,
} from '#models/catalog/entry-columns';
import type { ReadingNow } from '#models/catalog/readings/reading-now';
import { batches } from '#models/storage/batches';
import { Database } from '#services/storage/database';

/** Every book's entry, as of some revision. */
export interface Snapshot {
  libraryId: string;
  revision: number;
  /** Rows that hold no book that can be read. */
  unreadable: number;
  entries: CatalogEntry[];
}

/** The entries that the Library shows first, and for which revision and order that holds. */
export interface SavedScreen {
  stamp: string;
  entries: CatalogEntry[];
  reading: ReadingNow;
}

interface SealedRow {
  json: Uint8Array<ArrayBuffer>;
  digest: string;
}

type Label = Omit<Snapshot, 'entries'> & { rows: number; snapshotId: string };

const FIRST_SCREEN_ROW = -1;
/** Few enough that the screen keeps answering while 100,000 books load. */
const ENTRIES_PER_ROW = 2000;

async function digestOf(json: SealedRow['json']): Promise<string> {
  const digest = new Uint32Array(await crypto.subtle.digest('SHA-256', json));
  return `${CATALOG_CACHE_VERSION}:${digest.join()}`;
}

/** Decoding is several times quicker for a text that is all ASCII. */
function asciiJson(value: unknown): string {
  const escaped = (unit: string): string =>
    `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(value).replace(/[\u0080-\uffff]/g, escaped);
}

async function sealed(label: unknown, entries: readonly CatalogEntry[]): Promise<SealedRow> {
  const json = new TextEncoder().encode(asciiJson([label, toColumns(entries)]));
  return { json, digest: await digestOf(json) };
}

/** Throws if the row is missing, garbled or of another version. */
async function opened<T>(row: unknown): Promise<[T, CatalogEntry[]]> {
  const { json, digest } = row as SealedRow;
  if (digest !== (await digestOf(json))) throw new Error('The catalog cache is not valid.');
  const [label, columns] = JSON.parse(new TextDecoder().decode(json)) as [T, EntryColumns];
  return [label, entriesIn(columns)];
}

/** Saves the work of making entries at each start. What cannot be read counts as absent. */
@Injectable({ providedIn: 'root' })
export class CatalogCache {
  private readonly database = inject(Database);
  private newestId = '';

  readFirstScreen(): Promise<SavedScreen | null> {
    return this.read<Omit<SavedScreen, 'entries'>>(FIRST_SCREEN_ROW).then(
      ([about, entries]) => ({ ...about, entries }),
      () => null,
    );
  }

  async writeFirstScreen({ entries, ...about }: SavedScreen): Promise<void> {
    const row = await sealed(about, entries);
    await this.database.withCatalogCache('rw', (cache) => cache.put(row, FIRST_SCREEN_ROW));
  }

  async readSnapshot(): Promise<Snapshot | null> {
    try {
      const [label, first] = await this.read<Label>(0);
      const keys = Array.from({ length: label.rows - 1 }, (_, at) => at + 1);
      const rest = await Promise.all(keys.map((key) => this.read<Label>(key)));
      // Another window may have renewed it meanwhile.
      if (rest.some(([{ snapshotId }]) => snapshotId !== label.snapshotId)) return null;
      return { ...label, entries: first.concat(...rest.map(([, entries]) => entries)) };
    } catch {
      return null;
    }
  }

  /** It rests `restPerWork` times as long as it works, and gives way to a newer one that begins meanwhile. */
  async writeSnapshot({ entries, ...about }: Snapshot, restPerWork = 0): Promise<void> {
    const parts = entries.length > 0 ? [...batches(entries, ENTRIES_PER_ROW)] : [[]];
    const label: Label = { ...about, rows: parts.length, snapshotId: crypto.randomUUID() };
    this.newestId = label.snapshotId;
    const rows: SealedRow[] = [];
    let workedMs = 0;
    for (const part of parts) {
      await firstValueFrom(timer(restPerWork * workedMs));
      const start = performance.now();
      const sealing = sealed(label, part);
      workedMs = performance.now() - start;
      rows.push(await sealing);
      if (this.newestId !== label.snapshotId) return;
    }
    await this.database.withCatalogCache('rw', async (cache) => {
      await cache.where(':id').above(FIRST_SCREEN_ROW).delete();
      await cache.bulkPut(rows, [...rows.keys()]);
    });
  }

  private async read<T>(key: number): Promise<[T, CatalogEntry[]]> {
    return opened<T>(await this.database.withCatalogCache('r', (cache) => cache.get(key)));
  }
}
