import { inject, Injectable } from '@angular/core';
import { EMPTY_TALLY, tallyAfter } from '#models/achievements/tally';
import { isSame } from '#models/book/book-change';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { CatalogIndex } from '#models/catalog/catalog-index';
import { loaded } from '#models/failures/problem';
import type { LibraryInfo } from '#models/storage/library-info';
import { Database, type Work } from '#services/storage/database';
import { changesSince } from '#services/storage/deletions';
import { ONLY_ROW } from '#services/storage/tables';
import { readTally } from '#services/storage/tally';
import { CatalogCache, type Snapshot } from './catalog-cache';
import type { EntryChanges } from './entries-from-rows';

export interface LoadedCatalog {
  libraryId: string;
  revision: number;
  index: CatalogIndex;
  unreadable: number;
  /** How many entries differ from the snapshot. Infinity if it is missing, or holds a deleted book. */
  staleEntries: number;
  isCounted: boolean;
}

/** Renewing a large snapshot for each saved book would cost more than it saves. */
const BOOKS_PER_STALE_ENTRY = 1000;

const fromRows = (): Promise<typeof import('./entries-from-rows')> =>
  loaded(import('./entries-from-rows'));

/** Keeps the catalog in step with the rows: a snapshot, plus what was written after it. */
@Injectable({ providedIn: 'root' })
export class CatalogLoader {
  private readonly database = inject(Database);
  private readonly cache = inject(CatalogCache);

  current: LoadedCatalog | null = null;

  /** Answers whether any entry changed. Calls to this class must not overlap. */
  async catchUp(info: LibraryInfo): Promise<boolean> {
    const isFirst = !this.current;
    const catalog = this.current ?? (await this.fromSnapshot(info));
    const read = this.database.readerOf(info, 'id');
    const { bookIds } = await read(async (db) =>
      // A deletion from a full storage raises no revision, but takes the tally.
      catalog && (catalog.revision < info.revision || !(await readTally(db)))
        ? changesSince(db, info, catalog.revision)
        : { bookIds: [] },
    );
    if (catalog && bookIds.length <= Math.max(BOOKS_PER_STALE_ENTRY, catalog.index.size)) {
      if (bookIds.length > 0)
        this.take(catalog, await (await fromRows()).readEntries(read, bookIds));
      this.current = Object.assign(catalog, { revision: info.revision });
      return isFirst || bookIds.length > 0;
    }
    const hasRows = (await read((db) => db.books.limit(1).count())) > 0;
    const entries = hasRows ? await (await fromRows()).readAllEntries(read) : [];
    this.current = this.catalogOf(info, entries, catalog?.unreadable ?? 0, Infinity);
    return true;
  }

  /**
   * Checks the catalog and the tally against the rows, and reads the doubted books anew. Answers
   * whether any entry changed.
   */
  async repair(info: LibraryInfo, doubtedIds: string[] = []): Promise<boolean> {
    const catalog = this.current;
    const read = this.database.readerOf(info, 'id', 'revision');
    const tally = await read(readTally);
    if (!catalog) return false;
    const hasDoubts = doubtedIds.length > 0;
    if (catalog.isCounted && tally?.books === catalog.index.size && !hasDoubts) return false;
    const rowCount = await read((db) => db.books.count());
    const isAtOdds = hasDoubts || rowCount !== catalog.index.size + catalog.unreadable;
    if (isAtOdds) await this.matchRows(catalog, info, doubtedIds);
    catalog.isCounted = true;
    const counted = tallyAfter(EMPTY_TALLY, catalog.index.all());
    const save: Work<void> = async (db, now) => {
      if (now.id === info.id && now.revision === info.revision)
        await db.tally.put(counted, ONLY_ROW);
    };
    if (!isSame(counted, tally))
      this.database.writeCache(save).then(() => this.database.recheck(), console.warn);
    return isAtOdds;
  }

  /** A new snapshot, if the stored one is stale. It is in title order, which every other starts from. */
  takeSnapshot(): Snapshot | null {
    const catalog = this.current;
    if (!catalog || catalog.staleEntries * BOOKS_PER_STALE_ENTRY <= catalog.index.size) return null;
    const { libraryId, revision, unreadable, index } = catalog;
    const entries = index.list({ sortKey: 'title', sortDir: 'asc' });
    catalog.staleEntries = 0;
    return { libraryId, revision, unreadable, entries };
  }

  private async fromSnapshot(info: LibraryInfo): Promise<LoadedCatalog | null> {
    const snapshot = await this.cache.readSnapshot();
    if (snapshot?.libraryId !== info.id || snapshot.revision > info.revision) return null;
    return this.catalogOf(
      { ...info, revision: snapshot.revision },
      snapshot.entries,
      snapshot.unreadable,
      0,
    );
  }

  private catalogOf(
    { id, revision }: LibraryInfo,
    entries: CatalogEntry[],
    unreadable: number,
    staleEntries: number,
  ): LoadedCatalog {
    const index = new CatalogIndex('en', entries);
    return { libraryId: id, revision, index, unreadable, staleEntries, isCounted: false };
  }

  private take(catalog: LoadedCatalog, changes: EntryChanges): void {
    const size = catalog.index.size;
    catalog.index.update(changes);
    const hasDeleted = [...changes.values()].includes(null) && catalog.index.size !== size;
    catalog.staleEntries += hasDeleted ? Infinity : changes.size;
  }

  /** Drops entries that have no row, and reads rows that have no entry. */
  private async matchRows(
    catalog: LoadedCatalog,
    info: LibraryInfo,
    doubtedIds: string[],
  ): Promise<void> {
    const read = this.database.readerOf(info, 'id', 'revision');
    const rowIds = new Set(await read((db) => db.books.toCollection().primaryKeys()));
    const entryIds = new Set(catalog.index.all().map(({ id }) => id));
    const lost = [...entryIds].filter((id) => !rowIds.has(id));
    const unknown = [...rowIds].filter((id) => !entryIds.has(id));
    this.take(
      catalog,
      await (await fromRows()).readEntries(read, [...lost, ...unknown, ...doubtedIds]),
    );
    const unreadable = rowIds.size - catalog.index.size;
    // A missing row may also be one that another window has just deleted from a full storage.
    const lostCount = catalog.isCounted && doubtedIds.length === 0 ? 0 : lost.length;
    const count = lostCount + Math.max(0, unreadable - catalog.unreadable);
    if (count > 0) this.database.damage$.next({ key: 'damage.books', params: { count } });
    Object.assign(catalog, { unreadable, staleEntries: Infinity });
  }
}
