import { inject, Injectable } from '@angular/core';
import type { Counts } from '#models/backup/backup-checker';
import { BackupParser } from '#models/backup/backup-parser';
import { Problem } from '#models/failures/problem';
import { newLibraryInfo } from '#models/storage/library-info';
import { ImageResizer } from '#services/covers/image-resizer';
import type { OnProgress } from '#models/text/message';
import { Database } from '#services/storage/database';
import type { Reader } from '#services/storage/row-reads';
import { type FilePieces, openFile } from './file-pieces';
import { LibraryBuilder } from './library-builder';
import type { LibraryDb } from '#services/storage/tables';
import { LibrarySummary } from '#services/storage/library-summary';
import { hasRoomToKeep, switchToNewLibrary } from '#services/storage/opening/library-switch';

export interface Replacement {
  /** Null if the present library cannot be read. */
  current: Counts | null;
  incoming: Counts;
  exportedAt: string | null;
  /** What would become of the present library. */
  oldLibrary: 'empty' | 'kept' | 'noRoom';
  /** The checked file, for a merge. It lasts until `confirm` has answered. */
  backup: LibraryBuilder;
}

interface ImportSteps {
  onChecking: OnProgress;
  confirm: (replacement: Replacement) => Promise<boolean>;
  onWriting: OnProgress;
}

/** A file that is no backup. Its start comes along, since it cannot be read again. */
export class ForeignFile extends Problem {
  constructor(readonly start: Blob) {
    super('backup.notRecognized');
  }
}

async function check(
  pieces: FilePieces,
  builder: LibraryBuilder,
  onRead: (bytes: number) => void,
): Promise<void> {
  const parser = new BackupParser();
  const first = await pieces.next();
  // Until the format is known, a bad record may only mean another app's file or a newer version.
  const refuseBadRecord = (): void => {
    if (builder.problems[0] && parser.isRecognized) throw builder.problems[0];
  };
  try {
    let bytes = 0;
    for (let piece = first; piece; piece = await pieces.next()) {
      const items = parser.write(piece);
      if (builder.problems.length === 0) await builder.add(items);
      refuseBadRecord();
      onRead((bytes += piece.length));
    }
    await builder.imagesStored;
    refuseBadRecord();
    parser.end();
  } catch (error) {
    const isForeign = error instanceof Problem && error.key === 'backup.notRecognized';
    throw isForeign ? new ForeignFile(new Blob(first ? [first] : [])) : error;
  }
  builder.checker.checkReferences();
}

/** Recently deleted is part of a library, and goes with it. */
async function holdsNothing(db: LibraryDb): Promise<boolean> {
  const tables = [db.books, db.collections, db.goals, db.kept];
  const keys = await Promise.all(tables.map((table) => table.limit(1).primaryKeys()));
  return keys.every(({ length }) => length === 0);
}

@Injectable({ providedIn: 'root' })
export class BackupImport {
  private readonly database = inject(Database);
  private readonly summary = inject(LibrarySummary);
  private readonly images = inject(ImageResizer);

  /** Answers whether the library was replaced. If it throws, the library is unchanged. */
  async run(file: Blob, steps: ImportSteps): Promise<boolean> {
    const pieces = openFile(file);
    const isReplaced = await switchToNewLibrary(async (db, id) => {
      const present: Reader = (work) => this.database.read(work);
      const backup = new LibraryBuilder(
        db,
        this.images,
        this.summary.failure() ? undefined : present,
      );
      await check(pieces, backup, (bytes) => steps.onChecking(bytes / Math.max(bytes, file.size)));
      const { counts: incoming, exportedAt } = backup.checker;
      const current = await this.countCurrent();
      const oldLibrary = await this.fateOfOld(current, backup);
      if (!(await steps.confirm({ current, incoming, exportedAt, oldLibrary, backup })))
        return false;
      steps.onWriting(0);
      const lastExportAt = this.summary.info()?.lastExportAt ?? null;
      await backup.finish({ ...newLibraryInfo(id), lastExportAt }, steps.onWriting);
      return oldLibrary === 'kept' ? 'keepOld' : true;
    }).finally(pieces.close);
    if (isReplaced) await this.database.followSwitch();
    return isReplaced;
  }

  private async fateOfOld(
    current: Counts | null,
    { checker, images }: LibraryBuilder,
  ): Promise<Replacement['oldLibrary']> {
    const isEmpty = current && (await this.database.read(holdsNothing).catch(() => false));
    if (isEmpty) return 'empty';
    return (await hasRoomToKeep(checker.counts.books, images.knownBytes)) ? 'kept' : 'noRoom';
  }

  /** An import is the way out of a library that does not open, so it must not depend on it. */
  private async countCurrent(): Promise<Counts | null> {
    if (this.summary.failure()) return null;
    return this.database
      .read(async (db) => ({
        books: this.summary.bookCount(),
        collections: await db.collections.count(),
        covers: await db.covers.count(),
      }))
      .catch(() => null);
  }
}
